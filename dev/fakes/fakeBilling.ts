import type { SubscriptionState } from '../../domain/billing/subscription';
import type { Billing, PurchaseResult } from '../../src/services/billing';
import { createObservableValue, type ObservableValue } from './observableValue';

const TOKEN_PREFIX = 'fake-purchase';

/** How the store answers a purchase. With `failed`, `restore` rejects too. */
export type StoreOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface FakeBilling extends Billing {
  outcome: ObservableValue<StoreOutcome>;
  /** When false, every method rejects. */
  isStoreReachable: ObservableValue<boolean>;
  /** What the store account holds. */
  currentPurchase: ObservableValue<PurchaseResult>;
  /** Changes the latest purchase in the store. `renewing` also approves a pending one. */
  setSubscriptionState(state: SubscriptionState): void;
}

export function createFakePurchase(
  accountToken: string,
  state: SubscriptionState = 'renewing',
): PurchaseResult {
  return {
    state: 'purchased',
    proof: { store: 'appStore', token: `${TOKEN_PREFIX}:${accountToken}:${state}` },
  };
}

export function parseFakeToken(
  token: string,
): { accountToken: string; state: SubscriptionState } | null {
  const [prefix, accountToken, state] = token.split(':');
  return prefix === TOKEN_PREFIX ? { accountToken, state: state as SubscriptionState } : null;
}

export function createFakeBilling(): FakeBilling {
  const outcome = createObservableValue<StoreOutcome>('purchased');
  const isStoreReachable = createObservableValue(true);
  const currentPurchase = createObservableValue<PurchaseResult>({ state: 'none' });
  let lastAccountToken: string | null = null;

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
    setSubscriptionState(state) {
      if (lastAccountToken !== null) {
        currentPurchase.setValue(createFakePurchase(lastAccountToken, state));
      }
    },
    async getStatus() {
      assertReachable();
      return {
        offer: { priceText: '$4.99', period: { unit: 'month', count: 1 } },
        currentPurchase: currentPurchase.getValue(),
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
