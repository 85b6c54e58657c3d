import type { PurchaseProof } from '../../domain/billing/purchaseProof';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface SubscriptionOffer {
  /** The recurring price, formatted by the store in the user's currency. */
  priceText: string;
  period: BillingPeriod;
}

/**
 * `pending`: the store awaits payment or approval. `cancelled`: the user dismissed the store's
 * prompt. `none`: the store account has no current subscription.
 */
export type PurchaseResult =
  { state: 'purchased'; proof: PurchaseProof } | { state: 'pending' | 'cancelled' | 'none' };

export interface BillingStatus {
  offer: SubscriptionOffer;
  /** Never `cancelled`. The App Store reports a pending purchase as `none` until it is approved. */
  currentPurchase: PurchaseResult;
}

/** The device's store account. Each method rejects when the store fails or is unreachable. */
export interface Billing {
  /** Shows no prompt. */
  getStatus(): Promise<BillingStatus>;
  /** `accountToken` is a UUID for the user's account, which the store records with the purchase. */
  purchase(accountToken: string): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store, so only a button calls it. */
  restore(): Promise<PurchaseResult>;
}
