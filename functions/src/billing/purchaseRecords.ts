import { createHash } from 'node:crypto';

import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { deriveAccountToken } from '../../../domain/billing/purchaseProof';
import {
  calculateNextCheckTime,
  calculatePlan,
  type Plan,
  type Subscription,
} from '../../../domain/billing/subscription';
import { RefusalError } from '../../../domain/refusal';
import type { ServerContext } from '../core/context';
import { requireUser } from '../core/users';
import { syncCrewSharing } from '../crew/syncCrewSharing';
import type { PurchaseKey, VerifiedPurchase } from './receiptVerifier';

/** `purchases/{hash of store and purchaseId}`. Only the server reads or writes it. */
export interface PurchaseRecord extends PurchaseKey {
  userId: string;
  subscription: Subscription;
  nextCheckAt: number | null;
}

export function queryPurchases(firestore: Firestore, userId: string): Query {
  return firestore.collection('purchases').where('userId', '==', userId);
}

function getPurchaseReference(
  firestore: Firestore,
  { subscription, purchaseId }: VerifiedPurchase,
): DocumentReference {
  const hash = createHash('sha256').update(`${subscription.store}:${purchaseId}`).digest('hex');
  return firestore.doc(`purchases/${hash}`);
}

async function readOtherSubscriptions(
  transaction: Transaction,
  purchaseReference: DocumentReference,
  userId: string,
): Promise<Subscription[]> {
  const { docs } = await transaction.get(queryPurchases(purchaseReference.firestore, userId));
  return docs
    .filter(snapshot => snapshot.id !== purchaseReference.id)
    .map(snapshot => (snapshot.data() as PurchaseRecord).subscription);
}

/** Returns the purchase's owner, or null when that is `userId`, a deleted account or nobody. */
async function readOtherOwnerId(
  transaction: Transaction,
  purchaseReference: DocumentReference,
  userId: string,
): Promise<string | null> {
  const record = (await transaction.get(purchaseReference)).data() as PurchaseRecord | undefined;
  if (record === undefined || record.userId === userId) {
    return null;
  }
  const owner = await transaction.get(purchaseReference.firestore.doc(`users/${record.userId}`));
  return owner.exists ? record.userId : null;
}

/**
 * Assigns `purchase` to `userId` and rewrites the affected plans. Only the account that paid can
 * take a purchase from another: the App Store reuses `purchaseId` when a customer subscribes again.
 */
function assignPurchase(
  firestore: Firestore,
  userId: string,
  purchase: VerifiedPurchase,
  now: number,
): Promise<{ plan: Plan; previousOwnerId: string | null }> {
  const { purchaseId, isTestPurchase, subscription, accountToken, acknowledgePurchase } = purchase;
  const reference = getPurchaseReference(firestore, purchase);
  // An unacknowledged purchase stays due until the store reports it as acknowledged.
  const nextCheckAt = acknowledgePurchase ? 0 : calculateNextCheckTime(subscription, now);
  const record: PurchaseRecord = { userId, purchaseId, isTestPurchase, subscription, nextCheckAt };

  return firestore.runTransaction(async transaction => {
    await requireUser(firestore, userId, transaction);
    const otherSubscriptions = await readOtherSubscriptions(transaction, reference, userId);
    const previousOwnerId = await readOtherOwnerId(transaction, reference, userId);
    if (previousOwnerId !== null) {
      if (accountToken !== deriveAccountToken(userId)) {
        throw new RefusalError(
          'purchase-owned',
          'This subscription belongs to another Sternlight account. Sign in to that one to use it.',
        );
      }
      const remainingSubscriptions = await readOtherSubscriptions(
        transaction,
        reference,
        previousOwnerId,
      );
      transaction.update(
        firestore.doc(`users/${previousOwnerId}`),
        calculatePlan(remainingSubscriptions, now),
      );
    }
    const plan = calculatePlan([subscription, ...otherSubscriptions], now);
    transaction.set(reference, record);
    transaction.update(firestore.doc(`users/${userId}`), plan);
    return { plan, previousOwnerId };
  });
}

/** Applies the store's report of `purchase` to the plan and the crew sharing of `userId`. */
export async function applyPurchase(
  context: ServerContext,
  userId: string,
  purchase: VerifiedPurchase,
  now: number,
): Promise<Plan> {
  const { plan, previousOwnerId } = await assignPurchase(context.firestore, userId, purchase, now);
  await syncCrewSharing(context, userId, now);
  if (previousOwnerId !== null) {
    await syncCrewSharing(context, previousOwnerId, now);
  }
  await purchase.acknowledgePurchase?.().catch(error => {
    logger.error('Failed to acknowledge a purchase; recheckPurchases will retry', error);
  });
  return plan;
}
