import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';

/** Deletes the messages that name the user, under every other user's devices. */
export async function deletePushData({ firestore }: ServerContext, userId: string): Promise<void> {
  // Deliveries go first, so that a retry cannot write a message again.
  await deleteQueryResults(
    firestore.collectionGroup('pushDeliveries').where('payload.subjectUserId', '==', userId),
  );
  await deleteQueryResults(
    firestore.collectionGroup('pushMessages').where('subjectUserId', '==', userId),
  );
}
