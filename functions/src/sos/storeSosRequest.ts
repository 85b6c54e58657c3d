import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../../../domain/refusal';
import type { SosAlert } from '../../../domain/sos/sosAlert';
import type { SosRequest } from '../../../domain/sos/sosEndpoints';
import {
  applySosRequest,
  createSosAlert,
  resolveSosAlert,
  supersedeSosAlert,
} from '../../../domain/sos/sosTransitions';
import { MINUTE_MS } from '../../../domain/time';
import type { User } from '../../../domain/user/user';
import { getAlertCollection } from './sosDocuments';

/** Only a script reaches this: the 3-second hold allows a person at most 20. */
export const MAX_NEW_ALERTS_PER_MINUTE = 30;

/** Counts stored alerts, not attempts, so that retries never use up the limit. */
async function assertWithinAlertRate(
  firestore: Firestore,
  transaction: Transaction,
  senderId: string,
  now: number,
): Promise<void> {
  const recentAlerts = await transaction.get(
    getAlertCollection(firestore)
      .where('senderId', '==', senderId)
      .where('createdAt', '>', now - MINUTE_MS)
      .limit(MAX_NEW_ALERTS_PER_MINUTE)
      .select(),
  );
  if (recentAlerts.size === MAX_NEW_ALERTS_PER_MINUTE) {
    throw new RefusalError('rate-limited', 'This account sent too many SOS alerts in one minute.');
  }
}

/** Returns the new state of the sender's earlier alerts, which the unknown id of `request` ends. */
async function endEarlierAlerts(
  firestore: Firestore,
  transaction: Transaction,
  sender: User,
  request: SosRequest,
  now: number,
): Promise<SosAlert[]> {
  const alerts = getAlertCollection(firestore);
  const [activeSnapshots, replacedSnapshots] = await Promise.all([
    transaction.get(alerts.where('senderId', '==', sender.id).where('state', '==', 'active')),
    Promise.all(request.replacedAlertIds.map(id => transaction.get(alerts.doc(id)))),
  ]);
  const activeAlerts = activeSnapshots.docs.map(snapshot => snapshot.data());
  const endedAlerts =
    request.state === 'active'
      ? activeAlerts.map(alert => supersedeSosAlert(alert, request.alertId, now))
      : activeAlerts
          .filter(({ id }) => request.replacedAlertIds.includes(id))
          .map(alert => resolveSosAlert(alert, now));
  // The first request of a replaced alert can still be in transit. It must not end this one.
  const undeliveredAlerts = replacedSnapshots
    .filter(({ exists }) => !exists)
    .map(({ id }) => createSosAlert(sender, { ...request, alertId: id, state: 'resolved' }, now));
  return [...endedAlerts, ...undeliveredAlerts];
}

/** Applies `request` in one transaction, which leaves the sender at most one active alert. */
export function storeSosRequest(
  firestore: Firestore,
  sender: User,
  request: SosRequest,
  now: number,
): Promise<SosAlert> {
  const alerts = getAlertCollection(firestore);
  return firestore.runTransaction(async transaction => {
    const storedAlert = (await transaction.get(alerts.doc(request.alertId))).data();
    if (storedAlert === undefined) {
      const [earlierAlerts] = await Promise.all([
        endEarlierAlerts(firestore, transaction, sender, request, now),
        request.state === 'active' && assertWithinAlertRate(firestore, transaction, sender.id, now),
      ]);
      const newAlert = createSosAlert(sender, request, now);
      for (const alert of [...earlierAlerts, newAlert]) {
        transaction.set(alerts.doc(alert.id), alert);
      }
      return newAlert;
    }
    if (storedAlert.senderId !== sender.id) {
      throw new RefusalError('not-sender', 'This SOS belongs to another account.');
    }
    const alert = applySosRequest(storedAlert, request, now);
    if (alert !== storedAlert) {
      transaction.set(alerts.doc(alert.id), alert);
    }
    return alert;
  });
}
