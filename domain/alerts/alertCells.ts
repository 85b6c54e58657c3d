import { uniq } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { listCoveringCells, MAX_CELLS_PER_QUERY } from '../geo/geohash';

/** A cell is 156 km high. */
const LOCAL_CELL_PRECISION = 3;
/** A cell is 625 km high. A zoomed-out map queries these. */
const REGIONAL_CELL_PRECISION = 2;
const MAX_LOCAL_RADIUS_M = 150_000;
/** A wider map shows alerts and stations only within this distance of its centre. */
const MAX_QUERY_RADIUS_M = 900_000;

/** Returns the `geohashCells` of an alert or observation that covers the circle. */
export function listStoredCells(center: Coordinates, radiusM: number): string[] {
  const localCells = listCoveringCells(center, radiusM, LOCAL_CELL_PRECISION);
  return [...localCells, ...uniq(localCells.map(cell => cell.slice(0, REGIONAL_CELL_PRECISION)))];
}

/** Returns the cells of one query for the alerts or observations that intersect the circle. */
export function listQueryCells(center: Coordinates, radiusM: number): string[] {
  const precision = radiusM <= MAX_LOCAL_RADIUS_M ? LOCAL_CELL_PRECISION : REGIONAL_CELL_PRECISION;
  const cells = listCoveringCells(center, Math.min(radiusM, MAX_QUERY_RADIUS_M), precision);
  // Only near the poles, where cells are narrow, does a circle cover more than the limit.
  return cells.slice(0, MAX_CELLS_PER_QUERY);
}
