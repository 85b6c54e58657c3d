import { uniq } from 'es-toolkit';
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

/** `weatherZones/{encoded path of the zone's URL}`. */
interface CachedZone {
  outline: EncodedPolygon[];
  fetchedAt: number;
}

function getZoneReference(firestore: Firestore, zoneUrl: string): DocumentReference {
  return firestore.collection('weatherZones').doc(encodeURIComponent(new URL(zoneUrl).pathname));
}

export async function fetchZoneOutline(
  zoneUrl: string,
  feedUrl: string,
  signal?: AbortSignal,
): Promise<EncodedPolygon[]> {
  const response = await fetchFeed(resolveFeedLink(zoneUrl, feedUrl), signal);
  return zoneFeatureSchema.parse(await response.json()).geometry;
}

/**
 * Returns outlines by zone URL, from the cache or the feed's host. A zone that cannot be fetched
 * keeps its expired cache entry, and without one is absent from the result.
 */
export async function resolveZones(
  firestore: Firestore,
  zoneUrls: string[],
  feedUrl: string,
  now: number,
): Promise<Map<string, EncodedPolygon[]>> {
  const signal = AbortSignal.timeout(TOTAL_TIMEOUT_MS);
  const outlines = new Map<string, EncodedPolygon[]>();
  const errors: unknown[] = [];

  async function resolveZone(zoneUrl: string): Promise<void> {
    try {
      const reference = getZoneReference(firestore, zoneUrl);
      const cachedZone = (await reference.get()).data() as CachedZone | undefined;
      if (cachedZone) {
        outlines.set(zoneUrl, cachedZone.outline);
      }
      if (!cachedZone || now - cachedZone.fetchedAt > CACHE_LIFETIME_MS) {
        const outline = await fetchZoneOutline(zoneUrl, feedUrl, signal);
        outlines.set(zoneUrl, outline);
        await reference.set({ outline, fetchedAt: now } satisfies CachedZone);
      }
    } catch (error) {
      errors.push(error);
    }
  }

  await pMap(uniq(zoneUrls), resolveZone, { concurrency: MAX_CONCURRENT_REQUESTS });
  if (errors.length > 0) {
    logger.warn(`Failed to resolve ${errors.length} zones. First error: ${String(errors[0])}`);
  }
  return outlines;
}
