import { chunk } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { PushRequest } from '../../../domain/push/push';
import type { ServerContext } from '../core/context';
import { listDeviceTokens, MAX_USERS_PER_QUERY } from './deviceTokens';
import {
  getDeliveryReference,
  PUSH_RETRY_DELAY_MS,
  sendDeliveries,
  type PushDelivery,
} from './pushDeliveries';

type QueuePushes = (requests: PushRequest[]) => void;

async function createDeliveries(
  firestore: Firestore,
  { userIds, payload }: PushRequest,
  now: number,
): Promise<PushDelivery[]> {
  const retryAt = now + PUSH_RETRY_DELAY_MS;
  const tokenLists = await pMap(chunk(userIds, MAX_USERS_PER_QUERY), userIdChunk =>
    listDeviceTokens(firestore, userIdChunk),
  );
  return tokenLists.flat().map(deviceToken => ({ deviceToken, payload, retryAt }));
}

/**
 * Commits the writes of `update` together with the pushes that it queues, then sends them. After a
 * crash, either nothing is stored or `retryPushDeliveries` sends the pushes.
 */
export async function runTransactionWithPushes<Result>(
  context: ServerContext,
  now: number,
  update: (transaction: Transaction, queuePushes: QueuePushes) => Promise<Result>,
): Promise<Result> {
  const { firestore } = context;
  const committed = await firestore.runTransaction(async transaction => {
    const queue: PushRequest[] = [];
    const result = await update(transaction, requests => queue.push(...requests));
    const deliveryLists = await pMap(queue, request => createDeliveries(firestore, request, now));
    const deliveries = deliveryLists.flat();
    for (const delivery of deliveries) {
      transaction.set(getDeliveryReference(firestore, delivery), delivery);
    }
    return { result, deliveries };
  });
  await sendDeliveries(context, committed.deliveries);
  return committed.result;
}
