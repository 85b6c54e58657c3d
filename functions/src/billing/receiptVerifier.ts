import type { Subscription } from '../../../domain/billing/subscription';
import { SECOND_MS } from '../../../domain/time';

export const STORE_REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Identifies one subscription in its store across renewals. */
export interface PurchaseKey {
  /** The App Store's `originalTransactionId`, or Google Play's purchase token. */
  purchaseId: string;
  isTestPurchase: boolean;
}

export interface VerifiedPurchase extends PurchaseKey {
  subscription: Subscription;
  /** The buyer's `deriveAccountToken` value. Null for a purchase made outside the app. */
  accountToken: string | null;
  /** Confirms delivery to the store. Null when the store awaits no confirmation. */
  acknowledgePurchase: (() => Promise<unknown>) | null;
}

/**
 * One store's server API. Each method resolves to null when the store has no such purchase of
 * Plus, and rejects when the store gives no answer.
 */
export interface ReceiptVerifier {
  verifyProof(token: string): Promise<VerifiedPurchase | null>;
  fetchPurchase(key: PurchaseKey): Promise<VerifiedPurchase | null>;
}
