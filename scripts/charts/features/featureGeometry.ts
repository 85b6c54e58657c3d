import { isPositive } from 'clipper2-ts';
import type { Geometry, Position } from 'geojson';
import { maxBy } from 'es-toolkit';
import polylabel from 'polylabel';

import { MAX_TILE_ZOOM } from '../../../domain/charts/tileFormat';
import { closeRing, measureArea, splitIntoPolygons } from '../geometry';
import type { Path, Point, Region } from '../geometry';
import type { ObjectClass, S57Feature } from '../source/s57';
import { projectPosition, UNITS_PER_POINT } from '../units';

/** The search for a label position stops within this share of the polygon's width. */
const LABEL_PRECISION = 0.02;

export function filterByClass(features: S57Feature[], ...classes: ObjectClass[]): S57Feature[] {
  return features.filter(({ objectClass }) => classes.includes(objectClass));
}

function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Empty unless the feature is an area. */
export function getRegion({ geometry }: S57Feature): Region {
  return listPolygons(geometry).flatMap(rings =>
    rings.map((positions, index) => {
      const ring = positions.slice(1).map(projectPosition);
      return isPositive(ring) === (index === 0) ? ring : ring.reverse();
    }),
  );
}

/** Empty unless the feature is a line. */
export function getLines({ geometry }: S57Feature): Path[] {
  if (geometry.type === 'LineString') {
    return [geometry.coordinates.map(projectPosition)];
  }
  return geometry.type === 'MultiLineString'
    ? geometry.coordinates.map(line => line.map(projectPosition))
    : [];
}

/** Returns the feature's lines, or the boundary of its area. */
export function getOutlines(feature: S57Feature): Path[] {
  return [...getLines(feature), ...getRegion(feature).map(closeRing)];
}

/** Returns the point of the largest polygon of `region` that is farthest from its boundary. */
export function findInteriorPoint(region: Region): Point | null {
  const polygon = maxBy(splitIntoPolygons(region), measureArea);
  if (!polygon) {
    return null;
  }
  const rings = polygon.map(ring => ring.map(({ x, y }): [number, number] => [x, y]));
  const [x, y] = polylabel(rings, Math.sqrt(measureArea(polygon)) * LABEL_PRECISION);
  return { x: Math.round(x), y: Math.round(y) };
}

/** Returns where the symbol of a point, line or area goes. */
export function findSymbolPoint(feature: S57Feature): Point | null {
  if (feature.geometry.type === 'Point') {
    return projectPosition(feature.geometry.coordinates);
  }
  const [line] = getLines(feature);
  return line ? line[Math.floor(line.length / 2)] : findInteriorPoint(getRegion(feature));
}

/** Returns the fractional zoom at which a square of the same area is `width` points wide. */
export function findZoomForWidth(region: Region, width: number): number {
  const maxZoomWidth = Math.sqrt(Math.max(measureArea(region), 1)) / UNITS_PER_POINT;
  return MAX_TILE_ZOOM + Math.log2(width / maxZoomWidth);
}
