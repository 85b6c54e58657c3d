export interface BillingDependencies {}

export function createBillingDependencies(): BillingDependencies {
  return {};
}
