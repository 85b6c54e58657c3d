import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { fetchFeed, resolveFeedLink } from './feedClient';
import { nwsMessageSchema, type NwsMessage } from './nwsMessage';

const MAX_PAGE_COUNT = 10;

const pageSchema = z.object({
  features: z.array(z.unknown()),
  pagination: z.object({ next: z.url().optional() }).optional(),
});

interface FeedResult<Item> {
  items: Item[];
  /** False when the feed holds items that could not be read. */
  isComplete: boolean;
}

/** Fetches the page at `url` and those after it. Only a failure of the first page rejects. */
async function fetchFeatures(url: string, pageNumber = 1): Promise<FeedResult<unknown>> {
  const { features, pagination } = pageSchema.parse(await (await fetchFeed(url)).json());
  if (!pagination?.next || features.length === 0) {
    return { items: features, isComplete: true };
  }
  if (pageNumber === MAX_PAGE_COUNT) {
    logger.warn(`The alert feed has more than ${MAX_PAGE_COUNT} pages`);
    return { items: features, isComplete: false };
  }
  try {
    const remainder = await fetchFeatures(resolveFeedLink(pagination.next, url), pageNumber + 1);
    return { ...remainder, items: [...features, ...remainder.items] };
  } catch (error) {
    logger.warn(`Failed to fetch page ${pageNumber + 1} of the alert feed: ${String(error)}`);
    return { items: features, isComplete: false };
  }
}

export async function fetchAlertFeed(feedUrl: string): Promise<FeedResult<NwsMessage>> {
  const { items: features, isComplete } = await fetchFeatures(feedUrl);
  const messages = features.flatMap((feature, index) => {
    const { data: message, error } = nwsMessageSchema.safeParse(feature);
    if (error) {
      logger.warn(`Skipped the alert feed's feature at index ${index}: ${z.prettifyError(error)}`);
    }
    return message ?? [];
  });
  return { items: messages, isComplete: isComplete && messages.length === features.length };
}
