import { processDocuments } from '../core/paging';
import type { BillingContext } from './dependencies';
import { applyPurchase, type PurchaseRecord } from './purchaseRecords';

/**
 * Applies renewals, grace periods, refunds and expiries. A purchase whose check fails stays due,
 * and its plan is unchanged. Returns the number of failures.
 */
export function recheckPurchases(context: BillingContext, now: number): Promise<number> {
  const dueQuery = context.firestore.collection('purchases').where('nextCheckAt', '<=', now);
  return processDocuments(dueQuery, async snapshot => {
    const record = snapshot.data() as PurchaseRecord;
    const verifier = await context.loadReceiptVerifier(record.subscription.store);
    // A wrong setting also makes a store report no purchase, so the last known period still applies.
    const lastKnownPurchase = { ...record, accountToken: null, acknowledgePurchase: null };
    const purchase = (await verifier.fetchPurchase(record)) ?? lastKnownPurchase;
    await applyPurchase(context, record.userId, purchase, now);
  });
}
