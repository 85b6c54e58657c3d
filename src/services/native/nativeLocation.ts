import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFix } from '../../../domain/position/position';
import type { LocationService } from '../location';
import { createLocationFix, FIX_INTERVAL_MS, type DeviceCoordinates } from './locationFix';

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

export function createNativeLocation(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  return {
    watchFixes(onFix, onError) {
      const watchId = Geolocation.watchPosition(
        position => onFix(parsePosition(position)),
        ({ code, message }) => onError(new Error(`Geolocation error ${code}: ${message}`)),
        {
          enableHighAccuracy: true,
          // With the default of 100 m, an anchored boat would get no fixes.
          distanceFilter: 0,
          interval: FIX_INTERVAL_MS,
          fastestInterval: FIX_INTERVAL_MS,
        },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
