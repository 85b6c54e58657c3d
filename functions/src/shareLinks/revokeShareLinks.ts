import type { CallRequest, ServerContext } from '../core/context';
import { getLinksCollection, queryUnrevokedLinks } from './linkStore';

/** Needs no plan. It ignores a link that is unknown, already revoked or another user's. */
export async function revokeShareLink(
  { firestore }: ServerContext,
  { userId, input, now }: CallRequest<{ linkId: string }>,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getLinksCollection(firestore).doc(input.linkId));
    if (snapshot.get('userId') === userId && snapshot.get('revokedAt') === null) {
      transaction.update(snapshot.ref, { revokedAt: now });
    }
  });
}

export async function revokeAllShareLinks(
  { firestore }: ServerContext,
  userId: string,
  now: number,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(queryUnrevokedLinks(firestore, userId));
    for (const { ref } of docs) {
      transaction.update(ref, { revokedAt: now });
    }
  });
}
