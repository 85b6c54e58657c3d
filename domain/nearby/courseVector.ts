import type { Coordinates } from '../geo/coordinates';
import { calculateDestination } from '../geo/geodesy';
import type { FilteredFix } from '../position/position';
import { isMoving } from '../position/uploadInterval';
import { MPH_PER_MPS } from '../units';
import { isPositionStale } from './nearby';

/** Six minutes is a tenth of an hour, the usual vector length on a marine radar. */
export const COURSE_VECTOR_MINUTES = 6;

/** Returns the end of the boat's course vector, or null when it has no current course. */
export function predictPosition(fix: FilteredFix, now: number): Coordinates | null {
  if (fix.headingDeg === null || !isMoving(fix.speedMph) || isPositionStale(fix, now)) {
    return null;
  }
  const distanceM = (fix.speedMph / MPH_PER_MPS) * COURSE_VECTOR_MINUTES * 60;
  return calculateDestination(fix, distanceM, fix.headingDeg);
}
