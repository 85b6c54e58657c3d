import { difference, uniq } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';

import type { EncodedPolygon } from '../../../domain/alerts/outline';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { fetchFeed, resolveFeedLink } from './feedClient';
import { outlineSchema } from './geometry';

const CACHE_LIFETIME_MS = 30 * DAY_MS;
const MAX_CONCURRENT_REQUESTS = 8;
/** For all zone requests of one poll. The next poll continues with those still missing. */
const TOTAL_TIMEOUT_MS = MINUTE_MS;

const zoneFeatureSchema = z.object({ geometry: outlineSchema });

/** Outlines by zone URL. */
export type ZoneOutlines = Map<string, EncodedPolygon[]>;

/** `weatherZones/{percent-encoded url}`. */
interface CachedZone {
  url: string;
  outline: EncodedPolygon[];
  fetchedAt: number;
}

function getZoneReference(firestore: Firestore, zoneUrl: string): DocumentReference {
  return firestore.collection('weatherZones').doc(encodeURIComponent(zoneUrl));
}

/** Fetches zones from the host of `feedUrl`. A zone whose request fails is absent from the result. */
export async function fetchZones(zoneUrls: string[], feedUrl: string): Promise<ZoneOutlines> {
  const signal = AbortSignal.timeout(TOTAL_TIMEOUT_MS);
  const outlines: ZoneOutlines = new Map();
  const errors: unknown[] = [];

  async function fetchZone(zoneUrl: string): Promise<void> {
    try {
      const response = await fetchFeed(resolveFeedLink(zoneUrl, feedUrl), signal);
      outlines.set(zoneUrl, zoneFeatureSchema.parse(await response.json()).geometry);
    } catch (error) {
      errors.push(error);
    }
  }

  await pMap(uniq(zoneUrls), fetchZone, { concurrency: MAX_CONCURRENT_REQUESTS });
  if (errors.length > 0) {
    logger.warn(`Failed to fetch ${errors.length} zones. First error: ${String(errors[0])}`);
  }
  return outlines;
}

async function readCachedZones(firestore: Firestore, zoneUrls: string[]): Promise<CachedZone[]> {
  const references = uniq(zoneUrls).map(zoneUrl => getZoneReference(firestore, zoneUrl));
  // `getAll` rejects an empty list.
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  return snapshots.filter(({ exists }) => exists).map(snapshot => snapshot.data() as CachedZone);
}

async function cacheZones(firestore: Firestore, zones: ZoneOutlines, now: number): Promise<void> {
  const writer = firestore.bulkWriter();
  for (const [url, outline] of zones) {
    writer
      .set(getZoneReference(firestore, url), { url, outline, fetchedAt: now } satisfies CachedZone)
      .catch(error => logger.error(`Failed to cache zone ${url}`, error));
  }
  await writer.close();
}

/** Returns zones from the cache or the feed's host. A failed request leaves an expired entry in use. */
export async function resolveZones(
  firestore: Firestore,
  zoneUrls: string[],
  feedUrl: string,
  now: number,
): Promise<ZoneOutlines> {
  const cachedZones = await readCachedZones(firestore, zoneUrls);
  const freshUrls = cachedZones
    .filter(({ fetchedAt }) => now - fetchedAt <= CACHE_LIFETIME_MS)
    .map(({ url }) => url);
  const fetchedZones = await fetchZones(difference(zoneUrls, freshUrls), feedUrl);
  await cacheZones(firestore, fetchedZones, now);
  return new Map([
    ...cachedZones.map(({ url, outline }) => [url, outline] as const),
    ...fetchedZones,
  ]);
}
