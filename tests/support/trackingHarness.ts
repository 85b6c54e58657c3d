import { createFakeTrackingServer } from './fakeTrackingServer';

import { createFakeStorage, type FakeStorage } from '../../dev/fakes/fakeStorage';
import { SECOND_MS } from '../../domain/time';
import { startConnectivityListeners } from '../../src/store/listeners/connectivityListeners';
import { startDeviceListeners } from '../../src/store/listeners/deviceListeners';
import { startTrackingListeners } from '../../src/store/listeners/trackingListeners';
import { listenerSyncChanged } from '../../src/store/slices/connectivitySlice';
import { combineSubscriptions } from '../../src/utils/subscription';
import { NOW } from './builders';
import { createTestRuntime, type TestRuntimeOptions } from './testRuntime';
import { buildMovingFix } from './tripBuilders';

jest.mock('../../src/utils/log');

export type TrackingPhone = Awaited<ReturnType<typeof launchPhone>>;

/** Resets the fake clock to `NOW`, and returns an empty server. */
export function resetTrackingEnvironment() {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  return createFakeTrackingServer();
}

/** Starts the tracking listeners on a runtime whose requests reach the fake server. */
export async function launchPhone(options?: TestRuntimeOptions) {
  const runtime = await createTestRuntime(options);
  runtime.store.dispatch(listenerSyncChanged(true));
  const stopListeners = combineSubscriptions([
    startDeviceListeners(runtime),
    startConnectivityListeners(runtime),
    startTrackingListeners(runtime),
  ]);
  await advanceTime(0);
  return { ...runtime, stopListeners };
}

/** Ends the process without warning, so that only what is already in storage survives. */
export function restartPhone({ services, stopListeners }: TrackingPhone) {
  const storage = createFakeStorage();
  (services.storage as FakeStorage).values.forEach((value, key) => storage.values.set(key, value));
  stopListeners();
  return launchPhone({ services: { storage } });
}

export function advanceTime(durationS: number) {
  return jest.advanceTimersByTimeAsync(durationS * SECOND_MS);
}

/** Emits a fix now, and every `intervalS` until just before `durationS` has passed. */
export async function emitFixes(
  { services }: TrackingPhone,
  durationS: number,
  { intervalS = 5, speedMps = 2.6 } = {},
) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += intervalS) {
    services.location.emitFix(buildMovingFix((Date.now() - NOW) / SECOND_MS, speedMps));
    await advanceTime(intervalS);
  }
}
