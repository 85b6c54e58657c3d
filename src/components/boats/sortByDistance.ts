import { sortBy } from 'es-toolkit';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { calculateDistanceM } from '../../../domain/geo/geodesy';

/** Returns `items` from nearest to farthest, or unchanged when `origin` is null. */
export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates | null,
): Item[] {
  return origin ? sortBy(items, [item => calculateDistanceM(origin, item)]) : items;
}
