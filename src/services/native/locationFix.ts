import type { LocationFix } from '../../../domain/position/position';
import { SECOND_MS } from '../../../domain/time';

/** Android's interval between fixes. iOS has no such setting and reports about once a second. */
export const FIX_INTERVAL_MS = SECOND_MS;

export interface DeviceCoordinates {
  latitude: number;
  longitude: number;
  accuracy: number;
  speed?: number | null;
  heading?: number | null;
}

/** Both location libraries report an unknown speed or heading as -1. */
function parseMeasurement(value: number | null = null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function createLocationFix(coordinates: DeviceCoordinates, timestamp: number): LocationFix {
  return {
    lat: coordinates.latitude,
    lon: coordinates.longitude,
    speedMps: parseMeasurement(coordinates.speed),
    headingDeg: parseMeasurement(coordinates.heading),
    accuracyM: coordinates.accuracy,
    // iOS timestamps have a fractional part.
    recordedAt: Math.round(timestamp),
  };
}
