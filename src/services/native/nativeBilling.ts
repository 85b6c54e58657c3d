import { Platform } from 'react-native';
import { z } from 'zod';

import { PLUS_PRODUCT_ID, type StoreName } from '../../../domain/billing/purchaseProof';
import type { Billing, BillingPeriod, PurchaseResult } from '../billing';
import NativeStoreBilling, { type StorePurchase } from './specs/NativeStoreBilling';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

const storePurchaseSchema = z.union([
  z.object({ state: z.literal('purchased'), token: z.string() }),
  z.object({ state: z.enum(['pending', 'cancelled', 'none']) }),
]);

function getStore(): StoreName {
  return Platform.OS === 'ios' ? 'appStore' : 'playStore';
}

function parsePeriod(isoPeriod: string): BillingPeriod {
  const match = /^P(\d+)([DWMY])$/.exec(isoPeriod);
  if (match === null) {
    throw new Error(`isoPeriod must be an ISO 8601 duration with one unit, received ${isoPeriod}`);
  }
  return { unit: PERIOD_UNITS[match[2]], count: Number(match[1]) };
}

function parsePurchase(storePurchase: StorePurchase): PurchaseResult {
  const purchase = storePurchaseSchema.parse(storePurchase);
  return purchase.state === 'purchased'
    ? { state: 'purchased', proof: { store: getStore(), token: purchase.token } }
    : purchase;
}

export const nativeBilling: Billing = {
  async getStatus() {
    const [{ priceText, isoPeriod }, storePurchase] = await Promise.all([
      NativeStoreBilling.getOffer(PLUS_PRODUCT_ID),
      NativeStoreBilling.getPurchase(PLUS_PRODUCT_ID),
    ]);
    return {
      offer: { priceText, period: parsePeriod(isoPeriod) },
      currentPurchase: parsePurchase(storePurchase),
    };
  },
  purchase: async accountToken =>
    parsePurchase(await NativeStoreBilling.startPurchase(PLUS_PRODUCT_ID, accountToken)),
  restore: async () => parsePurchase(await NativeStoreBilling.restorePurchase(PLUS_PRODUCT_ID)),
};
