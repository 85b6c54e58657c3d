import type { ServerContext } from '../core/context';

/** Deletes the user's hazard reports with their alerts, whose notes the user wrote. */
export async function deleteAlertsData(
  { firestore }: ServerContext,
  userId: string,
): Promise<void> {
  const reports = await firestore
    .collection('hazardReports')
    .where('reporterId', '==', userId)
    .get();
  const batch = firestore.batch();
  for (const { id, ref } of reports.docs) {
    batch.delete(ref).delete(firestore.doc(`safetyAlerts/${id}`));
  }
  await batch.commit();
}
