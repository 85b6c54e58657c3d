import type { CrewMember } from '../../../domain/crew/crew';
import type { Position } from '../../../domain/position/position';
import { RefusalError } from '../../../domain/refusal';
import { createSosAckPush } from '../../../domain/sos/sosMessages';
import { createSosAck } from '../../../domain/sos/sosRecipients';
import type { CallRequest, ServerContext } from '../core/context';
import { requireUser } from '../core/users';
import { runTransactionWithPushes } from '../push/runTransactionWithPushes';
import { getAlertCollection, getEntryReference } from './sosDocuments';

/** Records that a recipient has seen the alert. A repeat keeps the first acknowledgment. */
export async function acknowledgeSos(
  context: ServerContext,
  { userId, input: { alertId }, now }: CallRequest<{ alertId: string }>,
): Promise<void> {
  const { firestore } = context;
  const alertReference = getAlertCollection(firestore).doc(alertId);
  const entryReference = getEntryReference(firestore, userId, alertId);
  // The alert is read outside the transaction, whose lock would delay the sender's updates.
  const [user, alertSnapshot, positionSnapshot] = await Promise.all([
    requireUser(firestore, userId),
    alertReference.get(),
    firestore.doc(`positions/${userId}`).get(),
  ]);
  const alert = alertSnapshot.data();
  const position = (positionSnapshot.data() as Position) ?? null;

  await runTransactionWithPushes(context, now, async (transaction, queuePushes) => {
    const entrySnapshot = await transaction.get(entryReference);
    if (alert === undefined || !entrySnapshot.exists) {
      throw new RefusalError('not-recipient', 'This SOS is no longer available.');
    }
    if (entrySnapshot.get('ackAt') !== null) {
      return;
    }
    const memberSnapshot = await firestore.doc(`crews/${alert.senderId}/members/${userId}`).get();
    const crewMember = (memberSnapshot.data() as CrewMember) ?? null;
    const ack = createSosAck(alert, { user, position, crewMember }, now);

    transaction.set(alertReference.collection('acks').doc(userId), ack);
    transaction.update(entryReference, { ackAt: now });
    if (alert.state === 'active') {
      queuePushes([{ userIds: [alert.senderId], payload: createSosAckPush(alert, ack) }]);
    }
  });
}
