import type { Query } from 'firebase-admin/firestore';

import { processDocuments } from './paging';

/** Deletes every result of `query`. Rejects when any remains, so that the caller is retried. */
export async function deleteQueryResults(query: Query): Promise<void> {
  const failureCount = await processDocuments(query, ({ ref }) => ref.delete());
  if (failureCount > 0) {
    throw new Error(`Failed to delete ${failureCount} documents`);
  }
}
