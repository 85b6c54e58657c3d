import type { SubscriptionState } from '../../domain/billing/subscription';
import { DAY_MS } from '../../domain/time';
import type {
  ReceiptVerifier,
  VerifiedPurchase,
} from '../../functions/src/billing/receiptVerifier';
import { parseFakeToken } from './fakeBilling';

const PERIOD_MS = 30 * DAY_MS;

function createVerifiedPurchase(accountToken: string, state: SubscriptionState): VerifiedPurchase {
  return {
    purchaseId: accountToken,
    isTestPurchase: true,
    subscription: { store: 'appStore', state, periodEndsAt: Date.now() + PERIOD_MS },
    accountToken,
    acknowledgePurchase: null,
  };
}

/** Accepts the proofs of `FakeBilling`. It holds no state, so a recheck keeps the stored period. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyProof(token) {
    const fields = parseFakeToken(token);
    return fields && createVerifiedPurchase(fields.accountToken, fields.state);
  },
  fetchPurchase: async () => null,
};
