import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

/** The auto-renewing subscription's identifier in App Store Connect and in the Play Console. */
export const PLUS_PRODUCT_ID = 'app.sternlight.plus';

const MAX_TOKEN_LENGTH = 20_000;
/** The stores keep the tokens derived from this namespace, so it must never change. */
const ACCOUNT_TOKEN_NAMESPACE = '5d0c7a52-8f3b-4c1e-9b67-2e41a9d3c8f0';

export const storeNameSchema = z.enum(['appStore', 'playStore']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** What a device sends to the server, which asks the store before it grants the plan. */
export const purchaseProofSchema = z.object({
  store: storeNameSchema,
  /** The App Store's signed transaction (a JWS), or Google Play's purchase token. */
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

/** Returns the UUID that identifies `userId` to the stores. The App Store accepts no other format. */
export function deriveAccountToken(userId: string): string {
  return createNameBasedUuid(userId, ACCOUNT_TOKEN_NAMESPACE);
}
