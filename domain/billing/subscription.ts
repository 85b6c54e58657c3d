import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import type { Endpoint } from '../endpoint';
import { DAY_MS, HOUR_MS, timestampSchema } from '../time';
import { purchaseProofSchema, storeNameSchema } from './purchaseProof';

/** Keeps a renewing plan active through a late renewal, a store outage or days without signal. */
export const RENEWAL_MARGIN_MS = 3 * DAY_MS;
/** Both stores can recover a failed payment for this long after the period ends. */
const RECOVERY_WINDOW_MS = 60 * DAY_MS;

const subscriptionSchema = z.object({
  store: storeNameSchema,
  /**
   * `cancelled`: paid until `periodEndsAt`, with renewal off. `gracePeriod`: the payment failed, and
   * the store grants access until `periodEndsAt`. `ended`: expired, refunded, paused or on hold.
   */
  state: z.enum(['renewing', 'cancelled', 'gracePeriod', 'ended']),
  periodEndsAt: timestampSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;
export type SubscriptionState = Subscription['state'];

/** The fields of `users/{uid}` that billing writes. */
const planSchema = z.object({
  plan: z.enum(['free', 'plus']),
  planExpiresAt: timestampSchema.nullable(),
  /** Absent before the first purchase. */
  subscription: subscriptionSchema.nullish(),
});
export type Plan = z.infer<typeof planSchema>;

export const FREE_PLAN: Plan = { plan: 'free', planExpiresAt: null, subscription: null };

export const verifyPurchaseEndpoint = {
  name: 'verifyPurchase',
  inputSchema: purchaseProofSchema,
  outputSchema: planSchema,
} satisfies Endpoint;

function calculateAccessEnd({ state, periodEndsAt }: Subscription, now: number): number {
  switch (state) {
    case 'renewing':
      return periodEndsAt + RENEWAL_MARGIN_MS;
    case 'ended':
      return Math.min(periodEndsAt, now);
    default:
      return periodEndsAt;
  }
}

/** Returns the plan that the longest-lasting of a user's `subscriptions` grants. */
export function calculatePlan(subscriptions: Subscription[], now: number): Plan {
  const subscription = maxBy(subscriptions, candidate => calculateAccessEnd(candidate, now));
  if (subscription === undefined) {
    return FREE_PLAN;
  }
  const planExpiresAt = calculateAccessEnd(subscription, now);
  return { plan: now < planExpiresAt ? 'plus' : 'free', planExpiresAt, subscription };
}

/**
 * Returns when to query the store again: daily, then continually from the period's last hour while
 * access lasts. Returns null once `subscription` can no longer recover.
 */
export function calculateNextCheckTime(subscription: Subscription, now: number): number | null {
  const { periodEndsAt } = subscription;
  if (now < calculateAccessEnd(subscription, now)) {
    return Math.min(now + DAY_MS, periodEndsAt - HOUR_MS);
  }
  return now < periodEndsAt + RECOVERY_WINDOW_MS ? now + DAY_MS : null;
}
