import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import { getBounds, isPointInPolygon } from 'geolib';
import simplify from 'simplify-js';

import type { Coordinates } from '../geo/coordinates';

/**
 * One polygon of an alert's outline: the exterior ring, then its holes. Each ring is an encoded
 * polyline, because Firestore rejects nested arrays.
 */
export interface EncodedPolygon {
  rings: string[];
}

/** A closed ring: the last vertex repeats the first. */
export type Ring = Coordinates[];

export type Bounds = ReturnType<typeof getBounds>;

interface Polygon {
  rings: Ring[];
  bounds: Bounds;
}

/** Forecast zones follow a coarse shoreline, which leaves marinas and creek mouths just outside. */
export const OUTLINE_MARGIN_M = 500;

const MIN_RING_VERTEX_COUNT = 4;
const MIN_HOLE_SIZE_IN_TOLERANCES = 12;

const decodedPolygons = new WeakMap<EncodedPolygon, Polygon>();

export function encodePolygon(rings: Ring[]): EncodedPolygon {
  return { rings: rings.map(ring => polyline.encode(ring.map(({ lat, lon }) => [lat, lon]))) };
}

export function decodePolygon(encodedPolygon: EncodedPolygon): Polygon {
  let polygon = decodedPolygons.get(encodedPolygon);
  if (!polygon) {
    const rings = encodedPolygon.rings.map(ring =>
      polyline.decode(ring).map(([lat, lon]) => ({ lat, lon })),
    );
    polygon = { rings, bounds: getBounds(rings[0]) };
    decodedPolygons.set(encodedPolygon, polygon);
  }
  return polygon;
}

/** Removes vertices within `toleranceDeg` of the result. A ring that would collapse is unchanged. */
export function simplifyRing(ring: Ring, toleranceDeg: number): Ring {
  const points = ring.map(({ lat, lon }) => ({ x: lon, y: lat }));
  const simplifiedRing = simplify(points, toleranceDeg).map(({ x, y }) => ({ lat: y, lon: x }));
  return simplifiedRing.length < MIN_RING_VERTEX_COUNT ? ring : simplifiedRing;
}

export function isInsidePolygon({ rings, bounds }: Polygon, point: Coordinates): boolean {
  const [exterior, ...holes] = rings;
  const { lat, lon } = point;
  const isInBounds =
    lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLng && lon <= bounds.maxLng;
  return (
    isInBounds &&
    isPointInPolygon(point, exterior) &&
    !holes.some(hole => isPointInPolygon(point, hole))
  );
}

function isNearRing(ring: Ring, { lat, lon }: Coordinates): boolean {
  const ruler = new CheapRuler(lat, 'meters');
  const line = ring.map((vertex): [number, number] => [vertex.lon, vertex.lat]);
  return ruler.distance([lon, lat], ruler.pointOnLine(line, [lon, lat]).point) <= OUTLINE_MARGIN_M;
}

/** Returns whether `point` is inside `outline`, or within `OUTLINE_MARGIN_M` of its boundary. */
export function isWithinOutline(outline: EncodedPolygon[], point: Coordinates): boolean {
  return outline
    .map(decodePolygon)
    .some(
      polygon =>
        isInsidePolygon(polygon, point) || polygon.rings.some(ring => isNearRing(ring, point)),
    );
}

/** Returns the vertices of every exterior ring. */
export function listOutlineVertices(outline: EncodedPolygon[]): Coordinates[] {
  return outline.flatMap(polygon => decodePolygon(polygon).rings[0]);
}

/** Simplifies a polygon for drawing, and omits the holes that are too small to see. */
export function generalizePolygon(polygon: EncodedPolygon, toleranceDeg: number): Ring[] {
  const [exterior, ...holes] = decodePolygon(polygon).rings.map(ring =>
    simplifyRing(ring, toleranceDeg),
  );
  const visibleHoles = holes.filter(hole => {
    const { minLat, maxLat, minLng, maxLng } = getBounds(hole);
    return Math.max(maxLat - minLat, maxLng - minLng) >= MIN_HOLE_SIZE_IN_TOLERANCES * toleranceDeg;
  });
  return [exterior, ...visibleHoles];
}
