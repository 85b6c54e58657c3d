import type { TripReference } from '../../../domain/trips/trip';
import type { CallRequest, ServerContext } from '../core/context';
import { assertPlus, requireUser } from '../core/users';

/** Sets `mode: background` on a Plus user's trip. A deleted trip stays deleted. */
export async function enableBackgroundTracking(
  { firestore }: ServerContext,
  { userId, input, now }: CallRequest<TripReference>,
): Promise<void> {
  assertPlus(await requireUser(firestore, userId), now);
  const reference = firestore.doc(`users/${userId}/trips/${input.tripId}`);
  await firestore.runTransaction(async transaction => {
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, { mode: 'background' });
    }
  });
}
