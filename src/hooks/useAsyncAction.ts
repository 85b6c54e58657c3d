import { useState } from 'react';

import { describeError } from '../api/errors';

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects: a failure becomes `errorMessage`. */
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Tracks the progress and the user-facing error of a request that a control starts. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorMessage };
}
