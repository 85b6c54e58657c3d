import { getChunkIndex, POINTS_PER_CHUNK, type TrackPoint } from './track';
import type { Trip } from './trip';

/** Why a trip that was started in background mode runs in the foreground. */
export type FallbackReason = 'permissionDenied' | 'planLapsed' | 'serviceFailed';

/** A trip that this device records or has yet to finish uploading: one entry of the offline queue. */
export interface LocalTrip {
  trip: Trip;
  fallbackReason: FallbackReason | null;
  /** Whether the server has answered the request that creates the trip. */
  isCreated: boolean;
  /** Points upload in order, so a point is synced when its `seq` is below this count. */
  syncedPointCount: number;
  /** The end of the track. Earlier points are archived: each chunk has its own storage key. */
  recentPoints: TrackPoint[];
}

export type UploadStep = 'create' | 'points' | 'end';

export function createLocalTrip(trip: Trip): LocalTrip {
  return { trip, fallbackReason: null, isCreated: false, syncedPointCount: 0, recentPoints: [] };
}

export function countQueuedPoints({ trip, syncedPointCount }: LocalTrip): number {
  return trip.pointCount - syncedPointCount;
}

export function countArchivedChunks({ trip, recentPoints }: LocalTrip): number {
  return Math.ceil((trip.pointCount - recentPoints.length) / POINTS_PER_CHUNK);
}

/** Returns whether `recentPoints` begins with a chunk that can no longer grow. */
export function hasArchivableChunk({ trip, recentPoints }: LocalTrip): boolean {
  return recentPoints.length >= (trip.state === 'ended' ? 1 : POINTS_PER_CHUNK);
}

export function listRecentChunkPoints(localTrip: LocalTrip, chunkIndex: number): TrackPoint[] {
  return localTrip.recentPoints.filter(({ seq }) => getChunkIndex(seq) === chunkIndex);
}

/** Returns null when the server is up to date with an active trip. */
export function getNextUploadStep(localTrip: LocalTrip): UploadStep | null {
  if (!localTrip.isCreated) {
    return 'create';
  }
  if (countQueuedPoints(localTrip) > 0) {
    return 'points';
  }
  return localTrip.trip.state === 'ended' ? 'end' : null;
}
