import { SECOND_MS } from '../../../domain/time';

const FEED_TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects unless the response has a 2xx status. `signal` also limits reading the body. */
export async function fetchFeed(
  url: string,
  signal: AbortSignal = AbortSignal.timeout(FEED_TIMEOUT_MS),
): Promise<Response> {
  // The NWS API requires a User-Agent that identifies the application.
  const response = await fetch(url, { headers: { 'User-Agent': 'Sternlight' }, signal });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`GET ${new URL(url).pathname} returned status ${response.status}`);
  }
  return response;
}

/** Moves `linkUrl` to the origin of `feedUrl`, so that feed content cannot choose the host. */
export function resolveFeedLink(linkUrl: string, feedUrl: string): string {
  const { pathname, search } = new URL(linkUrl);
  const url = new URL(feedUrl);
  url.pathname = pathname;
  url.search = search;
  return url.href;
}
