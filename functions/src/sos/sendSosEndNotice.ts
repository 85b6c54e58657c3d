import type { SosAlert } from '../../../domain/sos/sosAlert';
import {
  createOwnSosExpiryPush,
  createSosEndPush,
  createSosPush,
} from '../../../domain/sos/sosMessages';
import type { ServerContext } from '../core/context';
import { cancelPushRetries } from '../push/cancelPushRetries';
import { notifyUsers } from '../push/notifyUsers';
import { listEntries } from './sosDocuments';

/** Tells every recipient how `alert` ended, and its sender when it reached its time limit. */
export async function sendSosEndNotice(
  context: ServerContext,
  alert: SosAlert,
  now: number,
): Promise<void> {
  const { firestore } = context;
  const [entries] = await Promise.all([
    listEntries(firestore, alert.id),
    cancelPushRetries(firestore, createSosPush(alert).eventId),
  ]);
  const recipientIds = entries.map(({ recipientId }) => recipientId);
  await notifyUsers(context, recipientIds, createSosEndPush(alert), now);
  if (alert.state === 'expired' && alert.supersededBy === null) {
    await notifyUsers(context, [alert.senderId], createOwnSosExpiryPush(alert), now);
  }
}
