import type { PurchaseProof } from '../../domain/billing/purchaseProof';
import { verifyPurchaseEndpoint, type Plan } from '../../domain/billing/subscription';
import { SECOND_MS } from '../../domain/time';
import type { FirebaseServices } from './firebase';
import { callEndpoint } from './request';

/** Covers a cold start and the server's own requests to the store. */
export const VERIFICATION_TIMEOUT_MS = 30 * SECOND_MS;

export function verifyPurchase(firebase: FirebaseServices, proof: PurchaseProof): Promise<Plan> {
  return callEndpoint(firebase, verifyPurchaseEndpoint, proof, VERIFICATION_TIMEOUT_MS);
}
