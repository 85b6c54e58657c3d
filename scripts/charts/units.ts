import type { Position } from 'geojson';

import type { Box } from '../../domain/charts/box';
import type { ChartBounds } from '../../domain/charts/chartScene';
import {
  projectLatitude,
  projectLongitude,
  unprojectLatitude,
  unprojectLongitude,
} from '../../domain/charts/mercator';
import { MAX_TILE_ZOOM, TILE_EXTENT, TILE_SIZE } from '../../domain/charts/tileFormat';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Point } from './geometry';

/** Tile units in one screen point, for a tile that is shown at its own zoom. */
export const UNITS_PER_POINT = TILE_EXTENT / TILE_SIZE;

/** Source geometry is in the tile units of the highest zoom, about 0.15 m at the equator. */
const WORLD_EXTENT = TILE_EXTENT * 2 ** MAX_TILE_ZOOM;

/** Returns how many source units make one tile unit at `zoom`. */
export function getZoomDivisor(zoom: number): number {
  return 2 ** (MAX_TILE_ZOOM - zoom);
}

export function projectPosition([lon, lat]: Position): Point {
  return {
    x: Math.round(projectLongitude(lon) * WORLD_EXTENT),
    y: Math.round(projectLatitude(lat) * WORLD_EXTENT),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return { lat: unprojectLatitude(y / WORLD_EXTENT), lon: unprojectLongitude(x / WORLD_EXTENT) };
}

export function convertBoundsToBox({ west, south, east, north }: ChartBounds): Box {
  const { x: left, y: top } = projectPosition([west, north]);
  const { x: right, y: bottom } = projectPosition([east, south]);
  return { left, top, right, bottom };
}

export function convertBoxToBounds({ left, top, right, bottom }: Box): ChartBounds {
  const { lat: north, lon: west } = unprojectPoint({ x: left, y: top });
  const { lat: south, lon: east } = unprojectPoint({ x: right, y: bottom });
  return { west, south, east, north };
}
