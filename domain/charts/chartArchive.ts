import { strFromU8 } from 'fflate';
import { PMTiles, ResolvedValueCache } from 'pmtiles';
import type { Source } from 'pmtiles';

import type { ChartBounds, ChartLayers, ChartScene, ChartViewport } from './chartScene';
import { loadScene } from './loadScene';
import { createCachedTileLoader } from './tileCache';

export type ReadRange = (offset: number, length: number) => Promise<ArrayBuffer>;

export interface ChartMetadata {
  /** Issue date of the newest cell or update, at 12:00 UTC. */
  issuedAt: number;
  /** The publisher of the source cells. */
  origin: string;
  bounds: ChartBounds;
}

export interface ChartArchive {
  metadata: ChartMetadata;
  loadScene(viewport: ChartViewport, layers: ChartLayers): Promise<ChartScene>;
}

export function createPmtiles(readRange: ReadRange): PMTiles {
  const source: Source = {
    getKey: () => 'chart',
    getBytes: async (offset, length) => ({ data: await readRange(offset, length) }),
  };
  // The default cache keeps a failed read of a directory, so one failure would be permanent.
  return new PMTiles(source, new ResolvedValueCache());
}

/** Rejects when the archive is missing or unreadable. */
export async function openChartArchive(readRange: ReadRange): Promise<ChartArchive> {
  const pmtiles = createPmtiles(readRange);
  // `PMTiles.getMetadata` needs TextDecoder, which React Native does not provide.
  const header = await pmtiles.getHeader();
  const bytes = await readRange(header.jsonMetadataOffset, header.jsonMetadataLength);
  const { issuedAt, origin, bounds }: ChartMetadata = JSON.parse(strFromU8(new Uint8Array(bytes)));
  const loadTile = createCachedTileLoader(pmtiles);
  return {
    metadata: { issuedAt, origin, bounds },
    loadScene: (viewport, layers) => loadScene(loadTile, viewport, layers),
  };
}
