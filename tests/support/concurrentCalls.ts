import { retry } from 'es-toolkit';

import { isRefusal } from '../../domain/refusal';

/**
 * Firestore reports a transaction that lost a lock conflict as aborted, which the SDK retries. The
 * emulator sometimes reports this error instead, which it does not.
 */
const LOCK_CONFLICT_MESSAGE = 'Transaction is invalid or closed';
const MAX_RETRIES = 5;

async function getOutcome(sendCall: () => Promise<unknown>): Promise<string> {
  try {
    await retry(sendCall, {
      retries: MAX_RETRIES,
      shouldRetry: error => String(error).includes(LOCK_CONFLICT_MESSAGE),
    });
    return 'accepted';
  } catch (error) {
    if (isRefusal(error)) {
      return error.reason;
    }
    throw error;
  }
}

/**
 * Calls `sendCall` with all of `inputs` at once. Returns `accepted` or a refusal's reason for each,
 * sorted, because any of the calls can be first.
 */
export async function sendConcurrentCalls<Input>(
  inputs: Input[],
  sendCall: (input: Input) => Promise<unknown>,
): Promise<string[]> {
  const outcomes = await Promise.all(inputs.map(input => getOutcome(() => sendCall(input))));
  return outcomes.sort();
}
