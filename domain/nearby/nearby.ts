import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceM } from '../geo/geodesy';
import { listCoveringCells } from '../geo/geohash';
import { NEARBY_RADIUS_M, type Position } from '../position/position';
import { MINUTE_MS } from '../time';

const STALE_POSITION_AGE_MS = 5 * MINUTE_MS;
const NEARBY_MAX_AGE_MS = 10 * MINUTE_MS;
/** The limit of one cell's query. A cell that reaches it is reported as crowded. */
export const MAX_BOATS_PER_CELL = 30;
/** Cells narrow towards the poles: beyond this latitude the radius needs over 100 listeners. */
const MAX_NEARBY_LATITUDE = 82;

/** Returns whether the marker of `position` is greyed. */
export function isPositionStale(position: Pick<Position, 'recordedAt'>, now: number): boolean {
  return now - position.recordedAt > STALE_POSITION_AGE_MS;
}

/** Returns the oldest `recordedAt` of a nearby boat. */
export function calculateNearbyCutoff(now: number): number {
  return now - NEARBY_MAX_AGE_MS;
}

export function isNearby(position: Position, center: Coordinates, now: number): boolean {
  return (
    position.visibility === 'visible' &&
    position.recordedAt >= calculateNearbyCutoff(now) &&
    calculateDistanceM(center, position) <= NEARBY_RADIUS_M
  );
}

/** Returns the `geohashCell` values that can hold a boat near `center`. */
export function listNearbyCells(center: Coordinates): string[] {
  return Math.abs(center.lat) > MAX_NEARBY_LATITUDE
    ? []
    : listCoveringCells(center, NEARBY_RADIUS_M);
}
