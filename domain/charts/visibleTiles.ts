import { uniqBy } from 'es-toolkit';

import type { Box } from './box';
import type { ChartBounds, ChartViewport } from './chartScene';
import type { ChartTile } from './chartTile';
import { projectLatitude, projectLongitude } from './mercator';
import type { LoadTile } from './tileCache';
import { MIN_TILE_ZOOM, TILE_EXTENT, TILE_SIZE } from './tileFormat';
import type { TileAddress } from './tileFormat';

export interface VisibleTile {
  tile: ChartTile;
  /** The viewport in this tile's units. */
  viewBox: Box;
  /** Screen points for each tile unit. */
  scale: number;
}

/** Across the antimeridian, `right` is greater than 1. */
function projectBounds({ west, south, east, north }: ChartBounds): Box {
  return {
    left: projectLongitude(west),
    top: projectLatitude(north),
    right: projectLongitude(east < west ? east + 360 : east),
    bottom: projectLatitude(south),
  };
}

/** Across the antimeridian, `x` continues past the last column. */
export function listTileAddresses(bounds: ChartBounds, zoom: number): TileAddress[] {
  const { left, top, right, bottom } = projectBounds(bounds);
  const tileCount = 2 ** zoom;
  const addresses: TileAddress[] = [];
  for (let y = Math.floor(top * tileCount); y < bottom * tileCount; y++) {
    for (let x = Math.floor(left * tileCount); x < right * tileCount; x++) {
      addresses.push({ zoom, x, y });
    }
  }
  return addresses;
}

function wrapAddress({ zoom, x, y }: TileAddress): TileAddress {
  const tileCount = 2 ** zoom;
  return { zoom, x: ((x % tileCount) + tileCount) % tileCount, y };
}

function getParentAddress({ zoom, x, y }: TileAddress): TileAddress {
  return { zoom: zoom - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

function locateTile(tile: ChartTile, address: TileAddress, viewport: ChartViewport): VisibleTile {
  const { left, top, right, bottom } = projectBounds(viewport.bounds);
  const tileCount = 2 ** address.zoom;
  return {
    tile,
    viewBox: {
      left: (left * tileCount - address.x) * TILE_EXTENT,
      top: (top * tileCount - address.y) * TILE_EXTENT,
      right: (right * tileCount - address.x) * TILE_EXTENT,
      bottom: (bottom * tileCount - address.y) * TILE_EXTENT,
    },
    scale: (2 ** (viewport.zoom - address.zoom) * TILE_SIZE) / TILE_EXTENT,
  };
}

/**
 * Loads the tiles under `viewport`, taking an ancestor where the chart ends before `tileZoom`. A
 * tile has all four children or none, so the results never overlap.
 */
export async function loadVisibleTiles(
  loadTile: LoadTile,
  viewport: ChartViewport,
  tileZoom: number,
): Promise<VisibleTile[]> {
  const visibleTiles: VisibleTile[] = [];
  let addresses = listTileAddresses(viewport.bounds, tileZoom);
  for (let zoom = tileZoom; zoom >= MIN_TILE_ZOOM && addresses.length > 0; zoom--) {
    // The first tile caches the archive's directory, which concurrent loads would each read.
    await loadTile(wrapAddress(addresses[0]));
    const tiles = await Promise.all(addresses.map(address => loadTile(wrapAddress(address))));
    const parentAddresses: TileAddress[] = [];
    addresses.forEach((address, index) => {
      const tile = tiles[index];
      if (tile) {
        visibleTiles.push(locateTile(tile, address, viewport));
      } else {
        parentAddresses.push(getParentAddress(address));
      }
    });
    addresses = uniqBy(parentAddresses, ({ x, y }) => `${x}/${y}`);
  }
  return visibleTiles;
}
