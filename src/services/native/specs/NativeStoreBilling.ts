import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type StoreOffer = {
  priceText: string;
  /** An ISO 8601 duration with one unit, such as `P1M`. */
  isoPeriod: string;
};

export type StorePurchase = {
  /** `purchased`, `pending`, `cancelled` or `none`. */
  state: string;
  /** Present when `state` is `purchased`. */
  token?: string;
};

/** Implemented by StoreBilling.swift and StoreBillingModule.kt. */
export interface Spec extends TurboModule {
  getOffer(productId: string): Promise<StoreOffer>;
  getPurchase(productId: string): Promise<StorePurchase>;
  startPurchase(productId: string, accountToken: string): Promise<StorePurchase>;
  restorePurchase(productId: string): Promise<StorePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
