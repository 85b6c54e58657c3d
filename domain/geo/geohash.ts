import { clamp, range } from 'es-toolkit';
import { geohashForLocation } from 'geofire-common';

import type { Coordinates } from './coordinates';
import { calculateDistanceM, wrapLongitude } from './geodesy';

export const GEOHASH_PRECISION = 9;
/** Precision of `Position.geohashCell`. A cell is 4.9 km high. */
export const POSITION_CELL_PRECISION = 5;
/** Firestore's limit on the values of one `in` or `array-contains-any` filter. */
export const MAX_CELLS_PER_QUERY = 30;

const BITS_PER_CHARACTER = 5;
const METERS_PER_DEGREE_LATITUDE = 111_194;
/** Covers the difference between a cell's nearest point on the sphere and on the grid. */
const RADIUS_MARGIN = 1.001;

export function encodeGeohash({ lat, lon }: Coordinates, precision: number): string {
  return geohashForLocation([lat, lon], precision);
}

/** Returns, sorted, every geohash of length `precision` that intersects the circle. */
export function listCoveringCells(
  center: Coordinates,
  radiusM: number,
  precision: number = POSITION_CELL_PRECISION,
): string[] {
  const bitCount = precision * BITS_PER_CHARACTER;
  const rowCount = 2 ** Math.floor(bitCount / 2);
  const columnCount = 2 ** Math.ceil(bitCount / 2);
  const cellHeightDeg = 180 / rowCount;
  const cellWidthDeg = 360 / columnCount;
  const radiusDeg = radiusM / METERS_PER_DEGREE_LATITUDE;
  const firstRow = Math.max(Math.floor((center.lat + 90 - radiusDeg) / cellHeightDeg), 0);
  const lastRow = Math.min(Math.floor((center.lat + 90 + radiusDeg) / cellHeightDeg), rowCount - 1);
  const centerColumn = Math.floor((center.lon + 180) / cellWidthDeg);
  const cells = new Set<string>();

  for (const row of range(firstRow, lastRow + 1)) {
    const south = row * cellHeightDeg - 90;
    for (const direction of [-1, 1]) {
      for (let offset = 0; offset <= columnCount / 2; offset++) {
        const west = (centerColumn + direction * offset) * cellWidthDeg - 180;
        const nearestPoint = {
          lat: clamp(center.lat, south, south + cellHeightDeg),
          lon: wrapLongitude(clamp(center.lon, west, west + cellWidthDeg)),
        };
        if (calculateDistanceM(center, nearestPoint) > radiusM * RADIUS_MARGIN) {
          break;
        }
        const lat = south + cellHeightDeg / 2;
        cells.add(encodeGeohash({ lat, lon: wrapLongitude(west + cellWidthDeg / 2) }, precision));
      }
    }
  }
  return [...cells].sort();
}
