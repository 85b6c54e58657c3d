import { clamp } from 'es-toolkit';

import { calculateDistanceM } from '../../../domain/geo/geodesy';
import { unprojectPoint } from '../units';
import type { PlacePoint } from './placeNames';

/** Equal names are one place within 15 cm on the paper chart, limited to this range on the ground. */
const DUPLICATE_CHART_DISTANCE_M = 0.15;
const MIN_DUPLICATE_DISTANCE_M = 8000;
const MAX_DUPLICATE_DISTANCE_M = 50_000;

/** A cell of a smaller scale draws several towns as one area. */
const MAX_ACCURATE_SCALE = 100_000;

function measureDistanceM(a: PlacePoint, b: PlacePoint): number {
  return calculateDistanceM(unprojectPoint(a.position), unprojectPoint(b.position));
}

/** A cell's edge can leave a sliver of an island or a city, which is no position for its name. */
function hasBetterPosition(copy: PlacePoint, place: PlacePoint, scale: number): boolean {
  const isPartial = ['island', 'town'].includes(place.feature.placeKind) && place.isCutByCellEdge;
  const isWhole = !copy.isCutByCellEdge && copy.rank <= place.rank;
  const isLargerPart = scale <= MAX_ACCURATE_SCALE && copy.areaZoom < place.areaZoom;
  return isPartial && (isWhole || isLargerPart);
}

function mergeCopy(place: PlacePoint, copy: PlacePoint, scale: number): PlacePoint {
  return {
    ...(hasBetterPosition(copy, place, scale) ? copy : place),
    rank: Math.min(place.rank, copy.rank),
    minZoom: Math.min(place.minZoom, copy.minZoom),
  };
}

/**
 * Merges the copies of each place in `cells`, which lists the most detailed first. A place keeps the
 * position of its most detailed copy and the prominence of its most prominent one.
 */
export function mergePlaceNames(
  cells: { scale: number; placeNames: PlacePoint[] }[],
): PlacePoint[] {
  const placesByName = new Map<string, PlacePoint[]>();
  for (const { scale, placeNames } of cells) {
    const maxDistanceM = clamp(
      scale * DUPLICATE_CHART_DISTANCE_M,
      MIN_DUPLICATE_DISTANCE_M,
      MAX_DUPLICATE_DISTANCE_M,
    );
    for (const copy of placeNames) {
      const key = copy.feature.name.toLowerCase();
      const places = placesByName.get(key) ?? [];
      const index = places.findIndex(place => measureDistanceM(place, copy) <= maxDistanceM);
      placesByName.set(
        key,
        index < 0 ? [...places, copy] : places.with(index, mergeCopy(places[index], copy, scale)),
      );
    }
  }
  return [...placesByName.values()].flat();
}
