import type { Firestore } from 'firebase-admin/firestore';

import type { SosAlert } from '../../../domain/sos/sosAlert';
import { expireSosAlertIfDue } from '../../../domain/sos/sosTransitions';
import { MINUTE_MS } from '../../../domain/time';
import type { ServerContext } from '../core/context';
import { processDocuments } from '../core/paging';
import { fanOutSos } from './fanOutSos';
import { sendSosEndNotice } from './sendSosEndNotice';
import { deleteRecipientRecords, getAlertCollection } from './sosDocuments';

/** A fan-out that started before its alert ended can add recipients for at most this long. */
const MAX_FAN_OUT_DURATION_MS = MINUTE_MS;

/** Alerts boats that have come into range, whether or not the sender's phone still works. */
export async function repeatSosFanOut(context: ServerContext, now: number): Promise<void> {
  const alerts = getAlertCollection(context.firestore);
  await processDocuments(
    alerts.where('state', '==', 'active').where('expiresAt', '>', now),
    snapshot => fanOutSos(context, snapshot.data() as SosAlert, now),
  );
}

function expireStoredAlert(firestore: Firestore, alertId: string, now: number): Promise<void> {
  const reference = getAlertCollection(firestore).doc(alertId);
  return firestore.runTransaction(async transaction => {
    const alert = (await transaction.get(reference)).data();
    if (alert !== undefined) {
      transaction.set(reference, expireSosAlertIfDue(alert, now));
    }
  });
}

/** Expires the alerts that are due, then sends every end notice that a recipient is missing. */
export async function endSosAlerts(context: ServerContext, now: number): Promise<void> {
  const alerts = getAlertCollection(context.firestore);
  await processDocuments(
    alerts.where('state', '==', 'active').where('expiresAt', '<=', now),
    ({ id }) => expireStoredAlert(context.firestore, id, now),
  );
  await processDocuments(alerts.where('isEndNoticePending', '==', true), async snapshot => {
    const alert = snapshot.data() as SosAlert;
    await sendSosEndNotice(context, alert, now);
    if (now - alert.updatedAt >= MAX_FAN_OUT_DURATION_MS) {
      await snapshot.ref.update({ isEndNoticePending: false });
    }
  });
}

/** Removes the recipients, position and note of old alerts. The id stays, to block a late retry. */
export async function purgeSosAlerts({ firestore }: ServerContext, now: number): Promise<void> {
  await processDocuments(
    getAlertCollection(firestore).where('purgeAt', '<=', now),
    async ({ id, ref }) => {
      await deleteRecipientRecords(firestore, id);
      const position = { lat: null, lon: null, accuracyM: null, recordedAt: null };
      await ref.update({ ...position, note: null, purgeAt: null });
    },
  );
}
