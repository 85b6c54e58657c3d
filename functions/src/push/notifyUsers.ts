import { chunk, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { PushPayload } from '../../../domain/push/push';
import type { ServerContext } from '../core/context';
import { listDeviceTokens, MAX_USERS_PER_QUERY } from './deviceTokens';
import {
  getDeliveryReference,
  PUSH_RETRY_DELAY_MS,
  sendDeliveries,
  type PushDelivery,
} from './pushDeliveries';

/** Stores and returns those of `deliveries` that no earlier or concurrent call has stored. */
async function storeNewDeliveries(
  firestore: Firestore,
  deliveries: PushDelivery[],
): Promise<PushDelivery[]> {
  if (deliveries.length === 0) {
    return [];
  }
  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...deliveries.map(delivery => getDeliveryReference(firestore, delivery)),
    );
    const newDeliveries = deliveries.filter((_delivery, index) => !snapshots[index].exists);
    for (const delivery of newDeliveries) {
      transaction.set(getDeliveryReference(firestore, delivery), delivery);
    }
    return newDeliveries;
  });
}

/**
 * Sends `payload` to every device of `userIds` that has not had its `eventId`. A failed send is
 * stored for `retryPushDeliveries` and does not reject. A job must repeat an interrupted call; where
 * there is none, use `runTransactionWithPushes`.
 */
export async function notifyUsers(
  context: ServerContext,
  userIds: string[],
  payload: PushPayload,
  now: number,
): Promise<void> {
  const { firestore } = context;
  const retryAt = now + PUSH_RETRY_DELAY_MS;
  await pMap(
    chunk(uniq(userIds), MAX_USERS_PER_QUERY),
    async userIdChunk => {
      const deviceTokens = await listDeviceTokens(firestore, userIdChunk);
      const deliveries = deviceTokens.map(deviceToken => ({ deviceToken, payload, retryAt }));
      await sendDeliveries(context, await storeNewDeliveries(firestore, deliveries));
    },
    { stopOnError: false },
  );
}
