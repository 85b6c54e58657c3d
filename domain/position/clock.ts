import { z } from 'zod';

import { emptySchema, type Endpoint } from '../endpoint';
import { formatDuration } from '../format/time';
import { MINUTE_MS, timestampSchema } from '../time';

/** The security rules refuse a position dated further ahead of the server's clock. */
const MAX_CLOCK_ERROR_MS = 2 * MINUTE_MS;

export const getServerTimeEndpoint = {
  name: 'getServerTime',
  inputSchema: emptySchema,
  outputSchema: z.object({ serverTime: timestampSchema }),
} satisfies Endpoint;

/** Returns how far `now` is ahead of `serverTime`, to the minute, or null within tolerance. */
export function calculateClockErrorMs(serverTime: number, now: number): number | null {
  const errorMs = now - serverTime;
  return Math.abs(errorMs) > MAX_CLOCK_ERROR_MS
    ? Math.round(errorMs / MINUTE_MS) * MINUTE_MS
    : null;
}

export function describeClockError(clockErrorMs: number): string {
  const direction = clockErrorMs > 0 ? 'fast' : 'slow';
  return `This phone’s clock is ${formatDuration(Math.abs(clockErrorMs))} ${direction}.`;
}
