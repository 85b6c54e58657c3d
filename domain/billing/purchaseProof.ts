/** The auto-renewing subscription's identifier in App Store Connect and in the Play Console. */
export const PLUS_PRODUCT_ID = 'app.sternlight.plus';

/** What a device sends to the server, which asks the store before it grants the plan. */
export interface PurchaseProof {
  store: 'appStore' | 'playStore';
  /** The App Store's signed transaction (a JWS), or Google Play's purchase token. */
  token: string;
}
