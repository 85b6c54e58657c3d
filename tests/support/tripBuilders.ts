import { range } from 'es-toolkit';

import { calculateDestination } from '../../domain/geo/geodesy';
import type { LocationFix } from '../../domain/position/position';
import { MOVING_INTERVAL_MS } from '../../domain/position/uploadInterval';
import { SECOND_MS } from '../../domain/time';
import type { TrackPoint } from '../../domain/trips/track';
import { createTrip, type Trip } from '../../domain/trips/trip';
import { NOW } from './builders';

const ORIGIN = { lat: 41, lon: -71 };
const SAILING_SPEED_MPS = 2.6;

/** Returns a reading `elapsedS` after `NOW`, with no speed or heading. */
export function buildLocationFix(elapsedS = 0, overrides: Partial<LocationFix> = {}): LocationFix {
  const recordedAt = NOW + elapsedS * SECOND_MS;
  return { ...ORIGIN, speedMps: null, headingDeg: null, accuracyM: 5, recordedAt, ...overrides };
}

/** Returns the reading of a boat that has held a course to the east since `NOW`. */
export function buildMovingFix(elapsedS: number, speedMps = SAILING_SPEED_MPS): LocationFix {
  const coordinates = calculateDestination(ORIGIN, speedMps * elapsedS, 90);
  return buildLocationFix(elapsedS, { ...coordinates, speedMps, headingDeg: 90 });
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const trip = createTrip({ id: 'trip', userId: 'owner', mode: 'foreground', startedAt: NOW });
  return { ...trip, ...overrides };
}

export function buildTrackPoint(seq: number, overrides: Partial<TrackPoint> = {}): TrackPoint {
  const { lat, lon, recordedAt } = buildMovingFix((seq * MOVING_INTERVAL_MS) / SECOND_MS);
  return { seq, lat, lon, speedMph: 5.8, recordedAt, isSegmentStart: seq === 0, ...overrides };
}

export function buildTrack(pointCount: number): TrackPoint[] {
  return range(pointCount).map(seq => buildTrackPoint(seq));
}

/** Returns the seconds from `NOW` to each `recordedAt`. */
export function listElapsedSeconds(records: { recordedAt: number }[]): number[] {
  return records.map(({ recordedAt }) => (recordedAt - NOW) / SECOND_MS);
}
