import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import type { IncomingSosEntry, SosAlert } from '../../../domain/sos/sosAlert';
import { deleteQueryResults } from '../core/deleteQueryResults';

export function getAlertCollection(firestore: Firestore): CollectionReference<SosAlert> {
  return firestore.collection('sosAlerts') as CollectionReference<SosAlert>;
}

export function getEntryReference(
  firestore: Firestore,
  recipientId: string,
  alertId: string,
): DocumentReference {
  return firestore.doc(`users/${recipientId}/incomingSosAlerts/${alertId}`);
}

/** Returns the query of one alert's entries, under all of its recipients. */
function getEntriesQuery(firestore: Firestore, alertId: string): Query<IncomingSosEntry> {
  const query = firestore.collectionGroup('incomingSosAlerts').where('alertId', '==', alertId);
  return query as Query<IncomingSosEntry>;
}

export async function listEntries(
  firestore: Firestore,
  alertId: string,
): Promise<IncomingSosEntry[]> {
  const { docs } = await getEntriesQuery(firestore, alertId).get();
  return docs.map(snapshot => snapshot.data());
}

/** Deletes the entries and acknowledgments of one alert. */
export async function deleteRecipientRecords(firestore: Firestore, alertId: string): Promise<void> {
  await deleteQueryResults(getEntriesQuery(firestore, alertId));
  await deleteQueryResults(getAlertCollection(firestore).doc(alertId).collection('acks'));
}
