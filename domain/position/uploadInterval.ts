import { SECOND_MS } from '../time';
import type { FilteredFix } from './position';

const MOVING_THRESHOLD_MPH = 1;
export const MOVING_INTERVAL_MS = 15 * SECOND_MS;
const STATIONARY_INTERVAL_MS = 60 * SECOND_MS;

export function isMoving(speedMph: number): boolean {
  return speedMph > MOVING_THRESHOLD_MPH;
}

/** The rate of both the live position and a trip's points. A clock set back makes `fix` due. */
export function isFixDue(fix: FilteredFix, previousRecordedAt: number): boolean {
  const intervalMs = isMoving(fix.speedMph) ? MOVING_INTERVAL_MS : STATIONARY_INTERVAL_MS;
  const elapsedMs = fix.recordedAt - previousRecordedAt;
  return elapsedMs >= intervalMs || elapsedMs < 0;
}
