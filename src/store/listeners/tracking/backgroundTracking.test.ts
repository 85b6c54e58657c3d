import {
  advanceTime,
  emitFixes,
  launchPhone,
  resetTrackingEnvironment,
  type TrackingPhone,
} from '../../../../tests/support/trackingHarness';

import { DEFAULT_PERMISSIONS } from '../../../../dev/fakes/fakePermissions';
import { buildUser, PLUS_PLAN } from '../../../../tests/support/builders';
import { listElapsedSeconds } from '../../../../tests/support/tripBuilders';
import { splitSegments } from '../../../../domain/trips/track';
import { selectPendingCommands } from '../../slices/commandsSlice';
import { userReceived } from '../../slices/sessionSlice';
import { sosResolved, sosStarted } from '../../slices/sosSlice';
import { selectLatestToast } from '../../slices/toastSlice';
import { selectActiveLocalTrip, tripEnded } from '../../slices/tripsSlice';
import { startTrip } from '../../thunks/tripThunks';

let server: ReturnType<typeof resetTrackingEnvironment>;
let phone: TrackingPhone;

function getBackgroundPurpose() {
  return phone.services.location.backgroundPurpose.getValue();
}

async function startBackgroundTrip() {
  await phone.store.dispatch(startTrip('background'));
  await advanceTime(0);
}

beforeEach(async () => {
  server = resetTrackingEnvironment();
  phone = await launchPhone({ user: buildUser(PLUS_PLAN) });
});

it('does not request the background permission for a foreground trip', async () => {
  await phone.store.dispatch(startTrip('foreground'));

  expect(phone.services.permissions.requestedNames).toEqual([]);
});

describe('during a background trip', () => {
  beforeEach(startBackgroundTrip);

  it('uploads an unbroken track with the screen off', async () => {
    await emitFixes(phone, 20);

    phone.services.device.isForeground.setValue(false);
    await emitFixes(phone, 30);

    const [{ points }] = server.trips.values();
    expect(splitSegments(points).map(listElapsedSeconds)).toEqual([[0, 15, 30, 45]]);
  });

  it('asks the server to set the mode', () => {
    expect(selectPendingCommands(phone.store.getState())).toMatchObject([
      { endpointName: 'enableBackgroundTracking' },
    ]);
  });

  it('stops the service when the trip ends', () => {
    phone.store.dispatch(tripEnded(Date.now()));

    expect(getBackgroundPurpose()).toBeNull();
  });

  it('stops the service when sign-out stops the listeners', () => {
    phone.stopListeners();

    expect(getBackgroundPurpose()).toBeNull();
  });

  it('stops the service when the plan lapses', () => {
    phone.store.dispatch(userReceived(buildUser()));

    expect(getBackgroundPurpose()).toBeNull();
  });

  it('keeps uploading the track after the plan lapses', async () => {
    phone.store.dispatch(userReceived(buildUser()));

    await emitFixes(phone, 20);

    const [{ points }] = server.trips.values();
    expect(listElapsedSeconds(points)).toEqual([0, 15]);
  });

  it('does not stop the service when an SOS starts', () => {
    const stopSpy = jest.spyOn(phone.services.backgroundLocation, 'stop');

    phone.store.dispatch(sosStarted('public', ''));

    expect(stopSpy).not.toHaveBeenCalled();
  });
});

describe('when the background permission is denied', () => {
  beforeEach(() =>
    phone.services.permissions.statuses.setValue({
      ...DEFAULT_PERMISSIONS,
      backgroundLocation: 'blocked',
    }),
  );

  it('never starts the service', async () => {
    const startSpy = jest.spyOn(phone.services.backgroundLocation, 'start');

    await startBackgroundTrip();

    expect(startSpy).not.toHaveBeenCalled();
  });

  it('tells the user that the trip pauses', async () => {
    await startBackgroundTrip();

    expect(selectLatestToast(phone.store.getState())?.message).toMatch(
      /Background location.*pauses/,
    );
  });
});

it('runs the trip in the foreground when the service fails to start', async () => {
  jest.spyOn(phone.services.backgroundLocation, 'start').mockRejectedValue(new Error('No licence'));

  await startBackgroundTrip();

  expect(selectActiveLocalTrip(phone.store.getState())).toMatchObject({
    trip: { mode: 'foreground' },
    fallbackReason: 'serviceFailed',
  });
});

it('keeps publishing the position of a free user’s SOS with the screen off', async () => {
  phone.store.dispatch(userReceived(buildUser()));
  phone.store.dispatch(sosStarted('public', ''));

  phone.services.device.isForeground.setValue(false);
  await emitFixes(phone, 20);

  expect(listElapsedSeconds(server.positions)).toEqual([0, 15]);
});

it('stops the service when the SOS ends', () => {
  phone.store.dispatch(sosStarted('public', ''));

  phone.store.dispatch(sosResolved());

  expect(getBackgroundPurpose()).toBeNull();
});

it('retries a failed start for an SOS when the app returns to the foreground', async () => {
  jest.spyOn(phone.services.backgroundLocation, 'start').mockRejectedValueOnce(new Error('Denied'));
  phone.services.device.isForeground.setValue(false);
  phone.store.dispatch(sosStarted('public', ''));
  await advanceTime(0);

  phone.services.device.isForeground.setValue(true);

  expect(getBackgroundPurpose()).toBe('sos');
});
