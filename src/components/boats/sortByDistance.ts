import { sortBy } from 'es-toolkit';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { calculateDistanceM } from '../../../domain/geo/geodesy';
import type { Position } from '../../../domain/position/position';

/** Returns `positions` from nearest to farthest, or unchanged when `origin` is null. */
export function sortByDistance(positions: Position[], origin: Coordinates | null): Position[] {
  return origin ? sortBy(positions, [position => calculateDistanceM(origin, position)]) : positions;
}
