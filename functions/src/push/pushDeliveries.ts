import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';

import { getPushDevicePath, type PushPayload } from '../../../domain/push/push';
import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../core/context';

/** Below the app's request timeout, so that one stalled device does not fail a callable. */
const SEND_TIMEOUT_MS = 4 * SECOND_MS;
/** Above `SEND_TIMEOUT_MS`, so that a retry never overlaps the previous attempt. */
export const PUSH_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * `.../pushDevices/{deviceToken}/pushDeliveries/{eventId}`. It is stored before the first attempt,
 * so that a crash leads to a retry, and kept after the send, so that a repeat is recognized.
 */
export interface PushDelivery {
  deviceToken: string;
  payload: PushPayload;
  /** Null once sent. */
  retryAt: number | null;
}

export function getDeliveryReference(
  firestore: Firestore,
  { deviceToken, payload }: PushDelivery,
): DocumentReference {
  return firestore.doc(`${getPushDevicePath(deviceToken)}/pushDeliveries/${payload.eventId}`);
}

/** Sends stored `deliveries` concurrently. A failed one keeps its `retryAt`. */
export async function sendDeliveries(
  { firestore, pushSender }: ServerContext,
  deliveries: PushDelivery[],
): Promise<void> {
  if (deliveries.length === 0) {
    return;
  }
  const batch = firestore.batch();
  await Promise.all(
    deliveries.map(async delivery => {
      const { deviceToken, payload } = delivery;
      try {
        await pTimeout(pushSender.send(deviceToken, payload), { milliseconds: SEND_TIMEOUT_MS });
        batch.update(getDeliveryReference(firestore, delivery), { retryAt: null });
      } catch (error) {
        logger.warn(`Failed to send event ${payload.eventId} to device ${deviceToken}: ${error}`);
      }
    }),
  );
  await batch.commit();
}
