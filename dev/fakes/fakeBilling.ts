import type { Billing } from '../../src/services/billing';

export interface FakeBilling extends Billing {}

export function createFakeBilling(): FakeBilling {
  return { getStatus: async () => null, purchase: async () => null, restore: async () => null };
}
