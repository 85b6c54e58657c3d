import { groupBy, keyBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { ShareLink } from '../../domain/shareLinks/shareLink';
import type { ActiveViewerUpdate } from '../../domain/shareLinks/viewerUpdate';
import { HOUR_MS } from '../../domain/time';
import { getChunkIndex, type TrackPoint } from '../../domain/trips/track';
import type { Trip } from '../../domain/trips/trip';
import { buildFix, NOW } from './builders';

export const LINK_TOKEN = 'a'.repeat(32);

/** Returns a 1-hour link that was created at `NOW`, unless `createdAt` is given. */
export function buildShareLink({
  createdAt = NOW,
  ...overrides
}: Partial<ShareLink> = {}): ShareLink {
  return {
    id: 'link',
    userId: 'owner',
    token: LINK_TOKEN,
    url: `https://sternlight.test/trip/${LINK_TOKEN}/live`,
    createdAt,
    visibleFrom: createdAt,
    expiresAt: createdAt + HOUR_MS,
    revokedAt: null,
    ...overrides,
  };
}

export function buildViewerUpdate(overrides: Partial<ActiveViewerUpdate> = {}): ActiveViewerUpdate {
  return {
    state: 'active',
    serverTime: NOW,
    expiresAt: NOW + HOUR_MS,
    displayName: 'Sam Carter',
    boatName: 'Osprey',
    position: buildFix(),
    tracks: [],
    ...overrides,
  };
}

/** Stores `trip` and merges `points` into its chunks, as an upload does. */
export async function storeTripPoints(firestore: Firestore, trip: Trip, points: TrackPoint[]) {
  const tripReference = firestore.doc(`users/${trip.userId}/trips/${trip.id}`);
  const batch = firestore.batch().set(tripReference, trip);
  const pointsByChunk = groupBy(points, ({ seq }) => getChunkIndex(seq));
  for (const [chunkId, chunkPoints] of Object.entries(pointsByChunk)) {
    const chunk = {
      tripId: trip.id,
      chunkIndex: Number(chunkId),
      points: keyBy(chunkPoints, ({ seq }) => seq),
    };
    batch.set(tripReference.collection('trackChunks').doc(chunkId), chunk, { merge: true });
  }
  await batch.commit();
}
