import type { BillingDependencies } from '../../functions/src/billing/dependencies';
import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';

export function createDevBillingDependencies(): BillingDependencies {
  return { loadReceiptVerifier: async () => fakeReceiptVerifier, billingSecrets: [] };
}
