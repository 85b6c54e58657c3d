/** Every URL is relative to the page, which is served at `{function}/{token}/live`. */
import { mapValues } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { FetchSource } from 'pmtiles';

import { openChartArchive, type ChartArchive } from '../domain/charts/chartArchive';
import type { TileAddress } from '../domain/charts/tileFormat';
import { RefusalError } from '../domain/refusal';
import { getCoastlineTilePath, type CoastlineTile } from '../domain/shareLinks/coastline';
import type { TrackCursor, ViewerUpdate } from '../domain/shareLinks/viewerUpdate';
import { SECOND_MS } from '../domain/time';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const CHART_URL = '../assets/charts/sternlight.pmtiles';
const HTTP_NOT_FOUND = 404;
const HTTP_TOO_MANY_REQUESTS = 429;

async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (response.status === HTTP_TOO_MANY_REQUESTS) {
    throw new RefusalError('rate-limited', 'Too many requests from your network.');
  }
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.json();
}

export function fetchUpdate(cursor: TrackCursor): Promise<ViewerUpdate> {
  return fetchJson(`updates?${new URLSearchParams(mapValues(cursor, String))}`);
}

const coastlineCache = new LRUCache<string, CoastlineTile>({
  max: 64,
  fetchMethod: tilePath => fetchJson<CoastlineTile>(`../assets/viewer/${tilePath}`),
});

export function fetchCoastlineTile(address: TileAddress): Promise<CoastlineTile> {
  return coastlineCache.forceFetch(getCoastlineTilePath(address));
}

/** Resolves to null when the deployment has no chart. */
export async function fetchChartArchive(): Promise<ChartArchive | null> {
  const { status } = await fetch(CHART_URL, { method: 'HEAD' });
  if (status === HTTP_NOT_FOUND) {
    return null;
  }
  const source = new FetchSource(CHART_URL);
  return openChartArchive(async (offset, length) => (await source.getBytes(offset, length)).data);
}
