import { LRUCache } from 'lru-cache';
import { zxyToTileId } from 'pmtiles';
import type { PMTiles } from 'pmtiles';

import { ChartTile } from './chartTile';
import type { TileAddress } from './tileFormat';

const MAX_HEAP_BYTES = 20_000_000;

/** Heap estimate for a fully decoded tile. A vertex of about 3 bytes becomes an object of 80. */
const HEAP_BYTES_PER_ENCODED_BYTE = 30;
const HEAP_BYTES_PER_ENTRY = 2000;

/** Resolves to null when the archive has no tile at `address`. */
export type LoadTile = (address: TileAddress) => Promise<ChartTile | null>;

export function createCachedTileLoader(pmtiles: PMTiles): LoadTile {
  const cache = new LRUCache<number, { tile: ChartTile | null }>({ maxSize: MAX_HEAP_BYTES });

  return async address => {
    const tileId = zxyToTileId(address.zoom, address.x, address.y);
    const entry = cache.get(tileId);
    if (entry) {
      return entry.tile;
    }
    const bytes = (await pmtiles.getZxy(address.zoom, address.x, address.y))?.data;
    const tile = bytes ? new ChartTile(address, bytes) : null;
    const size = HEAP_BYTES_PER_ENTRY + (bytes?.byteLength ?? 0) * HEAP_BYTES_PER_ENCODED_BYTE;
    cache.set(tileId, { tile }, { size });
    return tile;
  };
}
