/**
 * A definite rejection of a request: repeating the same request gives the same result.
 * `reason` is for code to branch on, and `message` is shown to the user.
 */
export class RefusalError extends Error {
  readonly reason: string;

  constructor(reason: string, message: string) {
    super(message);
    this.name = 'RefusalError';
    this.reason = reason;
  }
}

/** The `reason` of every refusal that an upgrade to Plus removes. */
export const PLUS_REQUIRED = 'plus-required';

/** Returns whether `error` is a refusal, with the given `reason` when one is passed. */
export function isRefusal(error: unknown, reason?: string): error is RefusalError {
  return error instanceof RefusalError && (reason === undefined || error.reason === reason);
}
