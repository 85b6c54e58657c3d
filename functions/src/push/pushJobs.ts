import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getPushDevicePath } from '../../../domain/push/push';
import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';
import { processDocuments } from '../core/paging';
import { PUSH_RETRY_DELAY_MS, sendDeliveries, type PushDelivery } from './pushDeliveries';

/** A float plan's message is outdated by its next one, as an overdue alert is by the all-clear. */
async function isOutdated(snapshot: QueryDocumentSnapshot): Promise<boolean> {
  const { target } = (snapshot.data() as PushDelivery).payload;
  if (target.type !== 'floatPlan') {
    return false;
  }
  const { docs } = await snapshot.ref.parent
    .where('payload.target.id', '==', target.id)
    .select()
    .get();
  return docs.some(({ createTime }) => createTime > snapshot.createTime);
}

/** Returns null when an overlapping run has the delivery, or it is no longer to be sent. */
function claimRetry(
  firestore: Firestore,
  snapshot: QueryDocumentSnapshot,
  now: number,
): Promise<PushDelivery | null> {
  return firestore.runTransaction(async transaction => {
    const delivery = (await transaction.get(snapshot.ref)).data() as PushDelivery | undefined;
    if (delivery === undefined || delivery.retryAt === null || delivery.retryAt > now) {
      return null;
    }
    const device = await transaction.get(firestore.doc(getPushDevicePath(delivery.deviceToken)));
    if (!device.exists || now >= delivery.payload.expiresAt || (await isOutdated(snapshot))) {
      transaction.delete(snapshot.ref);
      return null;
    }
    transaction.update(snapshot.ref, { retryAt: now + PUSH_RETRY_DELAY_MS });
    return delivery;
  });
}

export async function retryPushDeliveries(context: ServerContext, now: number): Promise<void> {
  const { firestore } = context;
  await processDocuments(
    firestore.collectionGroup('pushDeliveries').where('retryAt', '<=', now),
    async snapshot => {
      const delivery = await claimRetry(firestore, snapshot, now);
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
