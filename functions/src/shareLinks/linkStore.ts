import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import { linkTokenSchema, type ShareLink } from '../../../domain/shareLinks/shareLink';
import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';

export function getLinksCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('shareLinks');
}

export function queryUserLinks(firestore: Firestore, userId: string): Query {
  return getLinksCollection(firestore).where('userId', '==', userId);
}

/** Includes expired links that `deleteExpiredShareLinks` has not reached. */
export function queryUnrevokedLinks(firestore: Firestore, userId: string): Query {
  return queryUserLinks(firestore, userId).where('revokedAt', '==', null);
}

export async function findLink(firestore: Firestore, token: string): Promise<ShareLink | null> {
  if (!linkTokenSchema.safeParse(token).success) {
    return null;
  }
  const { docs } = await getLinksCollection(firestore).where('token', '==', token).limit(1).get();
  return (docs.at(0)?.data() as ShareLink | undefined) ?? null;
}

export function deleteExpiredShareLinks({ firestore }: ServerContext, now: number): Promise<void> {
  return deleteQueryResults(getLinksCollection(firestore).where('expiresAt', '<=', now));
}
