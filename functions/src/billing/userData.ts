import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';
import { queryPurchases } from './purchaseRecords';

/** The subscription itself continues in its store, and another account can then restore it. */
export function deleteBillingData({ firestore }: ServerContext, userId: string): Promise<void> {
  return deleteQueryResults(queryPurchases(firestore, userId));
}
