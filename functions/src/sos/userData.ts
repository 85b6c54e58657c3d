import type { Firestore, Query } from 'firebase-admin/firestore';

import { getPublicProfile, type User } from '../../../domain/user/user';
import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';
import { deleteRecipientRecords, getAlertCollection } from './sosDocuments';

function getSentAlertsQuery(firestore: Firestore, userId: string): Query {
  return getAlertCollection(firestore).where('senderId', '==', userId);
}

function getSentAcksQuery(firestore: Firestore, userId: string): Query {
  return firestore.collectionGroup('acks').where('userId', '==', userId);
}

/** Deletes the user's alerts, their recipients' entries, and the user's acknowledgments. */
export async function deleteSosData({ firestore }: ServerContext, userId: string): Promise<void> {
  const alerts = await getSentAlertsQuery(firestore, userId).get();
  for (const { id, ref } of alerts.docs) {
    await deleteRecipientRecords(firestore, id);
    await ref.delete();
  }
  await deleteQueryResults(getSentAcksQuery(firestore, userId));
}

/** A name that was withheld from an acknowledgment stays withheld. */
export async function updateSosProfileCopies(
  { firestore }: ServerContext,
  user: User,
): Promise<void> {
  const [alerts, acks] = await Promise.all([
    getSentAlertsQuery(firestore, user.id).get(),
    getSentAcksQuery(firestore, user.id).get(),
  ]);
  const batch = firestore.batch();
  for (const { ref } of alerts.docs) {
    batch.update(ref, { ...getPublicProfile(user) });
  }
  for (const { ref } of acks.docs.filter(ack => ack.get('displayName') !== null)) {
    batch.update(ref, { displayName: user.displayName });
  }
  await batch.commit();
}
