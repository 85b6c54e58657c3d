import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

const WINDOW_SECONDS = 60;

/** Each instance counts separately, so a function's `maxInstances` bounds the total rate. */
export const MAX_RATE_LIMITED_INSTANCES = 10;

/** Counts a request. Returns null within the limit, otherwise the milliseconds until it resets. */
export type CountRequest = (callerId: string) => Promise<number | null>;

/** Counts in memory, for requests that cost less than the write of `consumeRateLimit`. */
export function createInstanceRateLimit(maxRequestsPerMinute: number): CountRequest {
  const limiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: WINDOW_SECONDS });
  return callerId =>
    limiter.consume(callerId).then(
      () => null,
      ({ msBeforeNext }: RateLimiterRes) => msBeforeNext,
    );
}
