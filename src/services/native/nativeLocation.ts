import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { debounce } from 'es-toolkit';
import { Platform } from 'react-native';

import type { LocationFix } from '../../../domain/position/position';
import { SECOND_MS } from '../../../domain/time';
import type { Unsubscribe } from '../../utils/subscription';
import type { LocationService } from '../location';
import { createLocationFix, FIX_INTERVAL_MS, type DeviceCoordinates } from './locationFix';

export const WATCH_RESTART_DELAY_MS = 10 * SECOND_MS;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // With the default of 100 m, an anchored boat would get no fixes.
  distanceFilter: 0,
  // By default, Android begins with a cached fix of any age.
  maximumAge: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
};

/** Android reports an unknown value as 0, so a speed of 0 is a measurement only with a heading. */
function clearUnknownValues(coordinates: DeviceCoordinates): DeviceCoordinates {
  if (coordinates.heading !== 0) {
    return coordinates;
  }
  return { ...coordinates, heading: null, speed: coordinates.speed || null };
}

function parsePosition({ coords, timestamp }: GeolocationResponse): LocationFix {
  const coordinates = Platform.OS === 'android' ? clearUnknownValues(coords) : coords;
  return createLocationFix(coordinates, timestamp);
}

function watchFixes(
  onFix: (fix: LocationFix) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  let watchId = startWatch();

  // An Android watch that starts while the system's Location switch is off never recovers.
  const scheduleRestart = debounce(() => {
    Geolocation.clearWatch(watchId);
    watchId = startWatch();
  }, WATCH_RESTART_DELAY_MS);

  function startWatch(): number {
    return Geolocation.watchPosition(
      position => {
        scheduleRestart.cancel();
        onFix(parsePosition(position));
      },
      ({ code, message }) => {
        scheduleRestart();
        onError(new Error(`Geolocation error ${code}: ${message}`));
      },
      WATCH_OPTIONS,
    );
  }

  return () => {
    scheduleRestart.cancel();
    Geolocation.clearWatch(watchId);
  };
}

export function createNativeLocation(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  return { watchFixes };
}
