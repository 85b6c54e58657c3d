import type { TileAddress } from '../charts/tileFormat';

/** The viewer's coastline has one file for every tile of this zoom. */
export const COASTLINE_TILE_ZOOM = 4;

/** Land outlines and their holes as encoded polylines. They extend slightly past the tile. */
export type CoastlineTile = string[];

/** Relative to the viewer's directory. `x` may be outside the world's columns. */
export function getCoastlineTilePath({ x, y }: Pick<TileAddress, 'x' | 'y'>): string {
  const columnCount = 2 ** COASTLINE_TILE_ZOOM;
  return `coastline/${((x % columnCount) + columnCount) % columnCount}-${y}.json`;
}
