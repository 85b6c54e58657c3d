import type { Firestore } from 'firebase-admin/firestore';

import { formatDuration } from '../../../domain/format/time';
import { RefusalError } from '../../../domain/refusal';

export interface RateLimit {
  /** Document id under `users/{uid}/rateLimits`. */
  name: string;
  maxAttempts: number;
  windowMs: number;
  /** First sentence of the refusal shown to the user. */
  message: string;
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
      const retryDelay = formatDuration(attemptTimes[0] + limit.windowMs - now);
      throw new RefusalError('rate-limited', `${limit.message} Try again in ${retryDelay}.`);
    }
    transaction.set(reference, { attemptTimes: [...attemptTimes, now] });
  });
}
