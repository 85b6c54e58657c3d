import type { CrewMember } from '../../../domain/crew/crew';
import type { Position } from '../../../domain/position/position';
import { RefusalError } from '../../../domain/refusal';
import { createSosAckPush } from '../../../domain/sos/sosMessages';
import { createSosAck } from '../../../domain/sos/sosRecipients';
import type { CallRequest, ServerContext } from '../core/context';
import { requireUser } from '../core/users';
import { notifyUsers } from '../push/notifyUsers';
import { getAlertCollection, getEntryReference } from './sosDocuments';

/** Records that a recipient has seen the alert. A repeat keeps the first acknowledgment. */
export async function acknowledgeSos(
  context: ServerContext,
  { userId, input: { alertId }, now }: CallRequest<{ alertId: string }>,
): Promise<void> {
  const { firestore } = context;
  const alertReference = getAlertCollection(firestore).doc(alertId);
  const [user, alertSnapshot, entrySnapshot, positionSnapshot] = await Promise.all([
    requireUser(firestore, userId),
    alertReference.get(),
    getEntryReference(firestore, userId, alertId).get(),
    firestore.doc(`positions/${userId}`).get(),
  ]);
  const alert = alertSnapshot.data();
  if (alert === undefined || !entrySnapshot.exists) {
    throw new RefusalError('not-recipient', 'This SOS is no longer available.');
  }
  if (entrySnapshot.get('ackAt') !== null) {
    return;
  }

  const memberSnapshot = await firestore.doc(`crews/${alert.senderId}/members/${userId}`).get();
  const position = (positionSnapshot.data() as Position) ?? null;
  const crewMember = (memberSnapshot.data() as CrewMember) ?? null;
  const ack = createSosAck(alert, { user, position, crewMember }, now);
  await firestore
    .batch()
    .set(alertReference.collection('acks').doc(userId), ack)
    .update(entrySnapshot.ref, { ackAt: now })
    .commit();
  if (alert.state === 'active') {
    await notifyUsers(context, [alert.senderId], createSosAckPush(alert, ack), now);
  }
}
