import type { Firestore } from 'firebase-admin/firestore';

import { formatDuration } from '../../../domain/format/time';
import { RefusalError } from '../../../domain/refusal';
import { SECOND_MS } from '../../../domain/time';

export interface RateLimit {
  /** Document id under `users/{uid}/rateLimits`. */
  name: string;
  maxAttempts: number;
  windowMs: number;
  /** First sentence of the refusal shown to the user. */
  message: string;
}

/** `message` is the refusal's first sentence. */
export function createRateLimitRefusal(message: string, retryDelayMs: number): RefusalError {
  const retryDelay = formatDuration(Math.max(retryDelayMs, SECOND_MS));
  return new RefusalError('rate-limited', `${message} Try again in ${retryDelay}.`);
}

/** Records one attempt, or refuses when `limit.maxAttempts` fall within the sliding window. */
export async function consumeRateLimit(
  firestore: Firestore,
  userId: string,
  limit: RateLimit,
  now: number,
): Promise<void> {
  const reference = firestore.doc(`users/${userId}/rateLimits/${limit.name}`);
  await firestore.runTransaction(async transaction => {
    const storedTimes: number[] = (await transaction.get(reference)).get('attemptTimes') ?? [];
    const attemptTimes = storedTimes.filter(time => now - time < limit.windowMs);
    if (attemptTimes.length >= limit.maxAttempts) {
      throw createRateLimitRefusal(limit.message, attemptTimes[0] + limit.windowMs - now);
    }
    transaction.set(reference, { attemptTimes: [...attemptTimes, now] });
  });
}
