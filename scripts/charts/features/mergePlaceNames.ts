import { calculateDistanceM } from '../../../domain/geo/geodesy';
import { unprojectPoint } from '../units';
import type { PlacePoint } from './placeNames';

/** Equal names this close together are one place. */
const MAX_DUPLICATE_DISTANCE_M = 8000;

function isNearby(a: PlacePoint, b: PlacePoint): boolean {
  const distanceM = calculateDistanceM(unprojectPoint(a.position), unprojectPoint(b.position));
  return distanceM <= MAX_DUPLICATE_DISTANCE_M;
}

/**
 * Merges the copies of a place in `placeNames`, which lists the most detailed cells first. A place
 * keeps the position of its first copy and the prominence of its most prominent one.
 */
export function mergePlaceNames(placeNames: PlacePoint[]): PlacePoint[] {
  const placesByName = new Map<string, PlacePoint[]>();
  for (const place of placeNames) {
    const key = place.feature.name.toLowerCase();
    const namesakes = placesByName.get(key) ?? [];
    const original = namesakes.find(namesake => isNearby(namesake, place));
    if (original) {
      original.rank = Math.min(original.rank, place.rank);
      original.minZoom = Math.min(original.minZoom, place.minZoom);
    } else {
      placesByName.set(key, [...namesakes, { ...place }]);
    }
  }
  return [...placesByName.values()].flat();
}
