import { noop, retry } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../domain/time';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Returns the result of `loadValue`, which is retried until it succeeds. The previous result stays
 * while the next one loads.
 */
export function useLoadedValue<Value>(loadValue: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    retry(loadValue, { delay: RETRY_DELAY_MS, signal }).then(
      loadedValue => !signal.aborted && setValue(loadedValue),
      // `retry` rejects only after the abort.
      noop,
    );
    return () => controller.abort();
  }, [loadValue]);
  return value;
}
