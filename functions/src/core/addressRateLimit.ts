import type { RequestHandler } from 'express';

import { SECOND_MS } from '../../../domain/time';
import { createInstanceRateLimit } from './instanceRateLimit';

/** Returns middleware that responds with 429 when one IP address exceeds the limit. */
export function createAddressRateLimit(maxRequestsPerMinute: number): RequestHandler {
  const countRequest = createInstanceRateLimit(maxRequestsPerMinute);
  return async (request, response, next) => {
    // A client can prepend any address, so only the whole list cannot name another client.
    const retryDelayMs = await countRequest(request.get('X-Forwarded-For') ?? '');
    if (retryDelayMs === null) {
      next();
      return;
    }
    response
      .status(429)
      .set('Retry-After', String(Math.ceil(retryDelayMs / SECOND_MS)))
      .json({ error: `More than ${maxRequestsPerMinute} requests a minute from this address` });
  };
}
