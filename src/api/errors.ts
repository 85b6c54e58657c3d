import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

import { isRefusal, RefusalError } from '../../domain/refusal';
import { logWarning } from '../utils/log';

/** The request got no definite answer. The server may still have applied it. */
export class ConnectionError extends Error {
  constructor(cause: unknown) {
    super(`Request did not complete: ${String(cause)}`);
    this.name = 'ConnectionError';
  }
}

/** The server was reached and failed. The request is retried, but the phone is not offline. */
export class ServerError extends ConnectionError {
  constructor(cause: unknown) {
    super(cause);
    this.name = 'ServerError';
  }
}

/**
 * The Functions SDK gives a network failure and a server fault the same code, `internal`. Only the
 * HTTP status that ends its message differs: it is 0 without a response.
 */
const HTTP_ERROR_SUFFIX = /\[[45]\d\d\]$/;
const FIRESTORE_REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found'];

const callableRefusalSchema = z.object({
  details: z.object({ reason: z.string(), message: z.string() }),
});

/** Classifies a failed request. Timeouts, expired tokens and server faults can be retried. */
export function classifyRequestError(error: unknown): RefusalError | ConnectionError {
  const refusal = callableRefusalSchema.safeParse(error).data?.details;
  if (refusal) {
    return new RefusalError(refusal.reason, refusal.message);
  }
  if (error instanceof FirebaseError && FIRESTORE_REFUSAL_CODES.includes(error.code)) {
    return new RefusalError(error.code, 'Sternlight could not accept this change.');
  }
  if (error instanceof FirebaseError && HTTP_ERROR_SUFFIX.test(error.message)) {
    return new ServerError(error);
  }
  return new ConnectionError(error);
}

/** Returns the text that tells the user why an action failed. */
export function describeError(error: unknown): string {
  if (isRefusal(error)) {
    return error.message;
  }
  if (error instanceof ServerError) {
    return 'Sternlight is having a problem. Try again in a moment.';
  }
  if (error instanceof ConnectionError) {
    return 'Can’t reach Sternlight. Check your signal and try again.';
  }
  logWarning('Unexpected error in a user action', error);
  return 'Something went wrong. Try again.';
}
