import { range } from 'es-toolkit';

import {
  countArchivedChunks,
  listRecentChunkPoints,
  type LocalTrip,
} from '../../domain/trips/localTrip';
import { getChunkIndex, type TrackPoint } from '../../domain/trips/track';
import { ACCOUNT_KEY_PREFIX, type KeyValueStorage } from '../services/storage';

// A completed chunk has a storage key of its own. The cost of recording a fix then does not depend
// on the length of the queue, and no value nears Android's limit of 2 MB.
const ARCHIVE_KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}trackChunk:`;

function getTripKeyPrefix(tripId: string): string {
  return `${ARCHIVE_KEY_PREFIX}${tripId}:`;
}

async function readArchivedChunk(
  storage: KeyValueStorage,
  tripId: string,
  chunkIndex: number,
): Promise<TrackPoint[]> {
  return JSON.parse((await storage.getItem(getTripKeyPrefix(tripId) + chunkIndex)) ?? '[]');
}

export function archiveChunk(
  storage: KeyValueStorage,
  tripId: string,
  points: TrackPoint[],
): Promise<void> {
  const key = getTripKeyPrefix(tripId) + getChunkIndex(points[0].seq);
  return storage.setItem(key, JSON.stringify(points));
}

export async function readArchivedPoints(
  storage: KeyValueStorage,
  tripId: string,
  chunkCount: number,
): Promise<TrackPoint[]> {
  const chunks = await Promise.all(
    range(chunkCount).map(chunkIndex => readArchivedChunk(storage, tripId, chunkIndex)),
  );
  return chunks.flat();
}

export async function readLocalChunk(
  storage: KeyValueStorage,
  localTrip: LocalTrip,
  chunkIndex: number,
): Promise<TrackPoint[]> {
  return chunkIndex < countArchivedChunks(localTrip)
    ? readArchivedChunk(storage, localTrip.trip.id, chunkIndex)
    : listRecentChunkPoints(localTrip, chunkIndex);
}

export async function readLocalTrack(
  storage: KeyValueStorage,
  localTrip: LocalTrip,
): Promise<TrackPoint[]> {
  const chunkCount = countArchivedChunks(localTrip);
  const archivedPoints = await readArchivedPoints(storage, localTrip.trip.id, chunkCount);
  return [...archivedPoints, ...localTrip.recentPoints];
}

/** Returns the archive keys among `keys` that belong to none of `tripIds`. */
export function listUnusedArchiveKeys(keys: readonly string[], tripIds: string[]): string[] {
  const usedPrefixes = tripIds.map(getTripKeyPrefix);
  return keys.filter(
    key =>
      key.startsWith(ARCHIVE_KEY_PREFIX) && !usedPrefixes.some(prefix => key.startsWith(prefix)),
  );
}
