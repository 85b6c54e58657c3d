import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const PAGE_SIZE = 100;

/**
 * Runs `handleDocument` on every result of `query`, concurrently within each page. A failure is
 * logged and does not stop the other documents. Returns the number of failures.
 */
export async function processDocuments(
  query: Query,
  handleDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<number> {
  let failureCount = 0;
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map(async snapshot => {
        try {
          await handleDocument(snapshot);
        } catch (error) {
          failureCount++;
          logger.error(`Failed to process document ${snapshot.ref.path}`, error);
        }
      }),
    );
    if (docs.length < PAGE_SIZE) {
      return failureCount;
    }
    pageQuery = query.startAfter(docs[PAGE_SIZE - 1]).limit(PAGE_SIZE);
  }
}
