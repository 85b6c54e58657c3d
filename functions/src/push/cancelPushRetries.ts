import type { Firestore } from 'firebase-admin/firestore';

import { processDocuments } from '../core/paging';

/** Stops the retries of an event that a later event has made untrue. */
export async function cancelPushRetries(firestore: Firestore, eventId: string): Promise<void> {
  await processDocuments(
    firestore
      .collectionGroup('pushDeliveries')
      .where('payload.eventId', '==', eventId)
      .where('retryAt', '>', 0),
    ({ ref }) => ref.update({ retryAt: null }),
  );
}
