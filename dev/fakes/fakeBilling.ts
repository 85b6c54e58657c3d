import type { Billing, PurchaseResult } from '../../src/services/billing';
import { createObservableValue, type ObservableValue } from './observableValue';

/** A fake proof's token is this prefix followed by the purchase's `accountToken`. */
export const FAKE_PROOF_PREFIX = 'fake-purchase:';

/** How the store answers a purchase. With `failed`, `restore` rejects too. */
export type StoreOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface FakeBilling extends Billing {
  outcome: ObservableValue<StoreOutcome>;
  /** When false, every method rejects. */
  isStoreReachable: ObservableValue<boolean>;
  /** What the store account holds. */
  currentPurchase: ObservableValue<PurchaseResult>;
  /** Completes the pending purchase, as a parent's approval or a late payment does. */
  approvePendingPurchase(): void;
}

export function createFakePurchase(accountToken: string): PurchaseResult {
  return {
    state: 'purchased',
    proof: { store: 'appStore', token: `${FAKE_PROOF_PREFIX}${accountToken}` },
  };
}

export function createFakeBilling(): FakeBilling {
  const outcome = createObservableValue<StoreOutcome>('purchased');
  const isStoreReachable = createObservableValue(true);
  const currentPurchase = createObservableValue<PurchaseResult>({ state: 'none' });
  let lastAccountToken = '';

  function assertReachable(): void {
    if (!isStoreReachable.getValue()) {
      throw new Error('Store request failed because isStoreReachable is false');
    }
  }

  function assertNoFailure(): void {
    assertReachable();
    if (outcome.getValue() === 'failed') {
      throw new Error('Store request failed because outcome is "failed"');
    }
  }

  return {
    outcome,
    isStoreReachable,
    currentPurchase,
    approvePendingPurchase() {
      if (currentPurchase.getValue().state === 'pending') {
        currentPurchase.setValue(createFakePurchase(lastAccountToken));
      }
    },
    async getStatus() {
      assertReachable();
      return {
        offer: { priceText: '$4.99', period: { unit: 'month', count: 1 } },
        currentPurchase: currentPurchase.getValue(),
        managementUrl: 'https://sternlight.test/subscriptions',
      };
    },
    async purchase(accountToken) {
      assertNoFailure();
      if (outcome.getValue() === 'cancelled') {
        return { state: 'cancelled' };
      }
      lastAccountToken = accountToken;
      currentPurchase.setValue(
        outcome.getValue() === 'pending' ? { state: 'pending' } : createFakePurchase(accountToken),
      );
      return currentPurchase.getValue();
    },
    async restore() {
      assertNoFailure();
      return currentPurchase.getValue();
    },
  };
}
