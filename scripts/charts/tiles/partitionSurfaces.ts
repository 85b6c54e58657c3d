import { getBounds, simplifyPaths } from 'clipper2-ts';

import { FIRST_DEPTH_INDEX, LAND_INDEX } from '../features/chartContent';
import {
  closeRing,
  measureArea,
  measureLength,
  splitIntoPolygons,
  subtractRegion,
  uniteRegions,
} from '../geometry';
import type { Polygon, Region } from '../geometry';
import { UNITS_PER_POINT } from '../units';

const MIN_DEEP_AREA = 150 * UNITS_PER_POINT ** 2;
const MIN_DEEP_WIDTH = 2 * UNITS_PER_POINT;

/** The shallowest water can only merge into the shore, so it is kept down to a smaller size. */
const MIN_SHALLOW_AREA = 20 * UNITS_PER_POINT ** 2;
const MIN_SHALLOW_WIDTH = 0.9 * UNITS_PER_POINT;

/** Intersections are rounded to integers, which leaves slivers up to this wide. */
const ROUNDING_ERROR = 1.5;

function measureMeanWidth(polygon: Polygon): number {
  const perimeter = polygon.reduce((sum, ring) => sum + measureLength(closeRing(ring)), 0);
  return (2 * Math.abs(measureArea(polygon))) / perimeter;
}

function removeRoundingSlivers(region: Region): Region {
  return simplifyPaths(region, ROUNDING_ERROR, true).filter(
    ring => ring.length >= 3 && measureMeanWidth([ring]) > ROUNDING_ERROR,
  );
}

function isLegible(polygon: Polygon, surfaceIndex: number): boolean {
  return surfaceIndex > FIRST_DEPTH_INDEX
    ? measureArea(polygon) >= MIN_DEEP_AREA && measureMeanWidth(polygon) >= MIN_DEEP_WIDTH
    : measureArea(polygon) >= MIN_SHALLOW_AREA && measureMeanWidth(polygon) >= MIN_SHALLOW_WIDTH;
}

function getPolygonKey(polygon: Polygon): string {
  return JSON.stringify([getBounds(polygon[0]), measureArea(polygon)]);
}

/**
 * Turns overlapping regions, one for each entry of `SURFACES`, into regions that tile their union.
 *
 * The shallower surface wins an overlap. Surfaces take their polygons from the deepest up, and each
 * leaves a polygon that is too small to read to the shallower surface beside it. A small polygon
 * with nothing shallower beside it is a shoal, and stays.
 */
export function partitionSurfaces(surfaces: Region[]): Region[] {
  const shallowerRegions: Region[] = [];
  let unassigned: Region = [];
  for (const region of surfaces) {
    shallowerRegions.push(unassigned);
    unassigned = region.length > 0 ? uniteRegions(unassigned, region) : unassigned;
  }

  const partition = surfaces.map((): Region => []);
  for (let index = surfaces.length - 1; index > LAND_INDEX; index--) {
    if (surfaces[index].length > 0) {
      const shoalKeys = new Set(splitIntoPolygons(unassigned).map(getPolygonKey));
      const polygons = splitIntoPolygons(
        subtractRegion(unassigned, shallowerRegions[index]),
      ).filter(polygon => isLegible(polygon, index) || shoalKeys.has(getPolygonKey(polygon)));
      partition[index] = removeRoundingSlivers(polygons.flat());
      unassigned = removeRoundingSlivers(subtractRegion(unassigned, polygons.flat()));
    }
  }
  partition[LAND_INDEX] = unassigned;
  return partition;
}
