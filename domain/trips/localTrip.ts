import { intersectionBy } from 'es-toolkit';

import { calculateTrackTotals, getChunkIndex, POINTS_PER_CHUNK, type TrackPoint } from './track';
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
  /**
   * Points that were uploaded while storage was failing, and that a restart then lost from this
   * device. A queued point's `seq` on the server is its local `seq` plus this count.
   */
  serverOnlyPointCount: number;
  /** The end of the track. Earlier points are archived: each chunk has its own storage key. */
  recentPoints: TrackPoint[];
}

export type UploadStep = 'create' | 'points' | 'end';

export function createLocalTrip(trip: Trip): LocalTrip {
  return {
    trip,
    fallbackReason: null,
    isCreated: false,
    syncedPointCount: 0,
    serverOnlyPointCount: 0,
    recentPoints: [],
  };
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

/** Returns the `seq` that the oldest queued point gets on the server. */
export function getNextServerSeq({ syncedPointCount, serverOnlyPointCount }: LocalTrip): number {
  return syncedPointCount + serverOnlyPointCount;
}

/** Returns the queued points of `chunkPoints` that fit in one write, each with its server `seq`. */
export function listNextUploadPoints(
  localTrip: LocalTrip,
  chunkPoints: TrackPoint[],
): TrackPoint[] {
  const firstSeq = getNextServerSeq(localTrip);
  return chunkPoints
    .map(point => ({ ...point, seq: point.seq + localTrip.serverOnlyPointCount }))
    .filter(({ seq }) => seq >= firstSeq && getChunkIndex(seq) === getChunkIndex(firstSeq));
}

/**
 * Accounts for `serverPoints`, which the server holds from `getNextServerSeq` on. They begin with
 * any of `queuedPoints` that were uploaded; the rest are no longer on this device.
 */
export function applyServerPoints(
  localTrip: LocalTrip,
  queuedPoints: TrackPoint[],
  serverPoints: TrackPoint[],
): LocalTrip {
  const { trip, syncedPointCount, serverOnlyPointCount } = localTrip;
  const uploadedCount = intersectionBy(
    serverPoints,
    queuedPoints,
    point => point.recordedAt,
  ).length;
  // The distance to the first server-only point is measured from the point before it.
  const lostTotals = calculateTrackTotals(serverPoints.slice(Math.max(uploadedCount - 1, 0)));
  return {
    ...localTrip,
    syncedPointCount: syncedPointCount + uploadedCount,
    serverOnlyPointCount: serverOnlyPointCount + serverPoints.length - uploadedCount,
    trip: { ...trip, distanceNm: trip.distanceNm + lostTotals.distanceNm },
  };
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
