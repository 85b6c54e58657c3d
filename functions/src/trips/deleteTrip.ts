import type { TripReference } from '../../../domain/trips/trip';
import type { CallRequest, ServerContext } from '../core/context';

/** Deletes the caller's trip and its points. An unknown `tripId` is not an error. */
export async function deleteTrip(
  { firestore }: ServerContext,
  { userId, input }: CallRequest<TripReference>,
): Promise<void> {
  const reference = firestore.doc(`users/${userId}/trips/${input.tripId}`);
  // Once the trip is gone, the rules refuse a chunk that is still in transit.
  await reference.delete();
  await firestore.recursiveDelete(reference.collection('trackChunks'));
}
