import { chunk, keyBy } from 'es-toolkit';
import { set, subDays } from 'date-fns';
import type { Firestore } from 'firebase-admin/firestore';

import { replayFixes } from '../../domain/trips/replayFixes';
import { encodeThumbnailPath } from '../../domain/trips/thumbnail';
import { POINTS_PER_CHUNK, type TrackChunk } from '../../domain/trips/track';
import { createTrip, markTripEnded, type Trip } from '../../domain/trips/trip';
import type { ServerContext } from '../../functions/src/core/context';
import { FREE_BOATER, PLUS_BOATER } from './accounts';
import { KAYAK_TRIPS, SAILING_TRIPS, simulateFixes, type SampleTrip } from './sampleTrips';

/** Stores `sample` as the app would have recorded and uploaded it. */
export async function storeSampleTrip(
  firestore: Firestore,
  userId: string,
  sample: SampleTrip,
  now: number,
): Promise<void> {
  const { id, title, mode, ageDays, departure } = sample;
  const startedAt = set(subDays(now, ageDays), departure).getTime();
  const { totals, points } = replayFixes(simulateFixes(sample, startedAt));
  const endedAt = points[points.length - 1].recordedAt;
  const trip: Trip = {
    ...markTripEnded(createTrip({ id, userId, mode, startedAt }), endedAt),
    ...totals,
    title,
    thumbnailPath: encodeThumbnailPath(points),
  };

  const tripReference = firestore.doc(`users/${userId}/trips/${id}`);
  const batch = firestore.batch().set(tripReference, trip);
  chunk(points, POINTS_PER_CHUNK).forEach((chunkPoints, chunkIndex) => {
    const trackChunk: TrackChunk = {
      tripId: id,
      chunkIndex,
      points: keyBy(chunkPoints, ({ seq }) => seq),
    };
    batch.set(tripReference.collection('trackChunks').doc(String(chunkIndex)), trackChunk);
  });
  await batch.commit();
}

export async function seedTrips({ firestore }: ServerContext, now: number): Promise<void> {
  await Promise.all([
    ...SAILING_TRIPS.map(sample => storeSampleTrip(firestore, PLUS_BOATER.id, sample, now)),
    ...KAYAK_TRIPS.map(sample => storeSampleTrip(firestore, FREE_BOATER.id, sample, now)),
  ]);
}
