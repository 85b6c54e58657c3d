import type { PurchaseProof } from '../../../domain/billing/purchaseProof';
import type { Plan } from '../../../domain/billing/subscription';
import { RefusalError } from '../../../domain/refusal';
import { MINUTE_MS } from '../../../domain/time';
import type { CallRequest } from '../core/context';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import type { BillingContext } from './dependencies';
import { applyPurchase } from './purchaseRecords';

export const VERIFICATION_RATE_LIMIT: RateLimit = {
  name: 'verifyPurchase',
  maxAttempts: 20,
  windowMs: 5 * MINUTE_MS,
  message: 'Too many purchase checks.',
};

export async function verifyPurchase(
  context: BillingContext,
  { userId, input: proof, now }: CallRequest<PurchaseProof>,
): Promise<Plan> {
  await consumeRateLimit(context.firestore, userId, VERIFICATION_RATE_LIMIT, now);
  const verifier = await context.loadReceiptVerifier(proof.store);
  const purchase = await verifier.verifyProof(proof.token);
  if (purchase === null) {
    throw new RefusalError(
      'purchase-invalid',
      'The store couldn’t confirm this purchase. If you were charged, tap Restore purchase.',
    );
  }
  return applyPurchase(context, userId, purchase, now);
}
