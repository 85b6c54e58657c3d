import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getPushDevicePath } from '../../../domain/push/push';
import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';
import { processDocuments } from '../core/paging';
import { PUSH_RETRY_DELAY_MS, sendDeliveries, type PushDelivery } from './pushDeliveries';

/** Returns null when an overlapping run has the delivery, or it is no longer to be sent. */
function claimRetry(
  firestore: Firestore,
  reference: DocumentReference,
  now: number,
): Promise<PushDelivery | null> {
  return firestore.runTransaction(async transaction => {
    const delivery = (await transaction.get(reference)).data() as PushDelivery | undefined;
    if (delivery === undefined || delivery.retryAt === null || delivery.retryAt > now) {
      return null;
    }
    const device = await transaction.get(firestore.doc(getPushDevicePath(delivery.deviceToken)));
    if (!device.exists || now >= delivery.payload.expiresAt) {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, { retryAt: now + PUSH_RETRY_DELAY_MS });
    return delivery;
  });
}

export async function retryPushDeliveries(context: ServerContext, now: number): Promise<void> {
  const { firestore } = context;
  await processDocuments(
    firestore.collectionGroup('pushDeliveries').where('retryAt', '<=', now),
    async ({ ref }) => {
      const delivery = await claimRetry(firestore, ref, now);
      if (delivery !== null) {
        await sendDeliveries(context, [delivery]);
      }
    },
  );
}

export async function deleteExpiredPushes(
  { firestore }: ServerContext,
  now: number,
): Promise<void> {
  await deleteQueryResults(firestore.collectionGroup('pushMessages').where('expiresAt', '<=', now));
  await deleteQueryResults(
    firestore.collectionGroup('pushDeliveries').where('payload.expiresAt', '<=', now),
  );
}
