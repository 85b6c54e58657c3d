import { chunk, difference, union } from 'es-toolkit';
import pMap from 'p-map';

import type { IncomingSosEntry, SosAlert } from '../../../domain/sos/sosAlert';
import { createSosPush } from '../../../domain/sos/sosMessages';
import type { ServerContext } from '../core/context';
import { notifyUsers } from '../push/notifyUsers';
import { findSosAudience } from './sosAudience';
import { getAlertCollection, getEntryReference, listEntries } from './sosDocuments';

/** Chunks are processed concurrently, so that the first pushes do not wait for the last write. */
const RECIPIENTS_PER_CHUNK = 120;

/** The entries are written first, so that a recipient can read the alert when its push arrives. */
async function alertRecipients(
  context: ServerContext,
  alert: SosAlert,
  entries: IncomingSosEntry[],
  now: number,
): Promise<void> {
  const { firestore } = context;
  const entryBatch = firestore.batch();
  const completionBatch = firestore.batch();
  for (const entry of entries) {
    const reference = getEntryReference(firestore, entry.recipientId, alert.id);
    entryBatch.set(reference, entry);
    completionBatch.update(reference, { isNotified: true });
  }
  const recipientIds = entries.map(({ recipientId }) => recipientId);

  await entryBatch.commit();
  await notifyUsers(context, recipientIds, createSosPush(alert), now);
  await completionBatch.commit();
}

/**
 * Alerts each user in the audience of the active `alert` once, and completes an interrupted earlier
 * run. Returns `alert` with its current counts.
 */
export async function fanOutSos(
  context: ServerContext,
  alert: SosAlert,
  now: number,
): Promise<SosAlert> {
  const { firestore } = context;
  const [{ inRangeIds, contactIds }, storedEntries] = await Promise.all([
    findSosAudience(firestore, alert, now),
    listEntries(firestore, alert.id),
  ]);
  const newRecipientIds = difference(
    union(contactIds ?? [], inRangeIds ?? []),
    storedEntries.map(({ recipientId }) => recipientId),
  );
  const newEntries = newRecipientIds.map(recipientId => ({
    alertId: alert.id,
    recipientId,
    isTrustedContact: contactIds?.includes(recipientId) ?? false,
    isNotified: false,
    ackAt: null,
  }));
  const pendingEntries = [...storedEntries.filter(({ isNotified }) => !isNotified), ...newEntries];

  await pMap(
    chunk(pendingEntries, RECIPIENTS_PER_CHUNK),
    entries => alertRecipients(context, alert, entries, now),
    { stopOnError: false },
  );

  const inRangeCount = inRangeIds?.length ?? null;
  const contactCount = contactIds?.length ?? null;
  if (inRangeCount !== alert.inRangeCount || contactCount !== alert.contactCount) {
    await getAlertCollection(firestore).doc(alert.id).update({ inRangeCount, contactCount });
  }
  return { ...alert, inRangeCount, contactCount };
}
