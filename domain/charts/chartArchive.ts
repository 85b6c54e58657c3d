import { strFromU8 } from 'fflate';
import { PMTiles } from 'pmtiles';

import { EMPTY_CHART_SCENE } from './chartScene';
import type { ChartBounds, ChartLayers, ChartScene, ChartViewport } from './chartScene';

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

/** Rejects when the archive is missing or unreadable. */
export async function openChartArchive(readRange: ReadRange): Promise<ChartArchive> {
  const header = await new PMTiles({
    getKey: () => 'chart',
    getBytes: async (offset, length) => ({ data: await readRange(offset, length) }),
  }).getHeader();
  const bytes = await readRange(header.jsonMetadataOffset, header.jsonMetadataLength);
  return {
    metadata: JSON.parse(strFromU8(new Uint8Array(bytes))),
    loadScene: async () => EMPTY_CHART_SCENE,
  };
}
