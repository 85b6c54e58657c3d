import pLimit from 'p-limit';
import BackgroundGeolocation, { type Location } from 'react-native-background-geolocation';

import type { LocationFix } from '../../../domain/position/position';
import { logWarning } from '../../utils/log';
import type { BackgroundLocationService, BackgroundPurpose } from '../location';
import type { PermissionsService } from '../permissions';
import { createBackgroundLocationConfig } from './backgroundLocationConfig';
import type { ForegroundService } from './foregroundService';
import { createLocationFix } from './locationFix';

type FixHandler = (fix: LocationFix) => void;

export function createNativeBackgroundLocation(
  permissions: PermissionsService,
  foregroundService: ForegroundService,
): BackgroundLocationService {
  // Each operation is several native calls, and a `stop` must not overtake an earlier `start`.
  const runSerially = pLimit(1);
  let fixHandler: FixHandler | null = null;

  function handleLocation({ coords, timestamp, sample }: Location): void {
    // Samples are the library's provisional readings while it acquires its first fix.
    if (!sample) {
      fixHandler?.(createLocationFix(coords, new Date(timestamp).getTime()));
    }
  }

  /** Android 14 crashes an app that starts a location service without the permission. */
  async function assertPermission(purpose: BackgroundPurpose): Promise<void> {
    const name = purpose === 'trip' ? 'backgroundLocation' : 'location';
    const status = await permissions.getStatus(name);
    if (status !== 'granted') {
      throw new Error(`Purpose ${purpose} requires permission ${name}, which is ${status}`);
    }
  }

  async function stopTracking(): Promise<void> {
    fixHandler = null;
    try {
      await BackgroundGeolocation.stop();
      await BackgroundGeolocation.destroyLocations();
    } finally {
      await foregroundService.stop();
    }
  }

  async function startTracking(purpose: BackgroundPurpose, onFix: FixHandler): Promise<void> {
    await assertPermission(purpose);
    fixHandler = onFix;
    // First, and until `stop`, so that SOS retries continue even if the library fails to start.
    await foregroundService.start(purpose);
    await BackgroundGeolocation.setConfig(createBackgroundLocationConfig(purpose));
    await BackgroundGeolocation.start();
    // The library starts stationary. This call can wait for a fix, and must not delay a `stop`.
    BackgroundGeolocation.changePace(true).catch(error =>
      logWarning('BackgroundGeolocation.changePace(true) failed', error),
    );
  }

  async function initializeLibrary(): Promise<void> {
    // The SOS configuration needs the lowest permission level.
    const { enabled } = await BackgroundGeolocation.ready(createBackgroundLocationConfig('sos'));
    // The library resumes after the process is killed. The store decides whether tracking restarts.
    if (enabled) {
      await stopTracking();
    }
  }

  BackgroundGeolocation.onLocation(handleLocation, code =>
    logWarning(`BackgroundGeolocation reported location error ${code}`),
  );
  // Android delivers events here after it has destroyed the activity.
  BackgroundGeolocation.registerHeadlessTask(async ({ name, params }) => {
    if (name === BackgroundGeolocation.Event.Location) {
      handleLocation(params as Location);
    }
  });
  runSerially(initializeLibrary).catch(error =>
    logWarning('Failed to initialize BackgroundGeolocation', error),
  );

  return {
    start: (purpose, onFix) => runSerially(startTracking, purpose, onFix),
    stop: () => runSerially(stopTracking),
  };
}
