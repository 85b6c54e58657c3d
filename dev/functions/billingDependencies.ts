import type { BillingDependencies } from '../../functions/src/billing/dependencies';

export function createDevBillingDependencies(): BillingDependencies {
  return {};
}
