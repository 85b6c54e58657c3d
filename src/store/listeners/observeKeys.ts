import { isEqual } from 'es-toolkit';

import type { Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import type { AppStore } from '../store';
import { observeState } from './observeState';

/** Keeps one subscription open for each selected key. A key that stays is not resubscribed. */
export function observeKeys(
  store: AppStore,
  selectKeys: (state: RootState) => string[],
  subscribe: (key: string) => Unsubscribe,
): Unsubscribe {
  const subscriptions = new Map<string, Unsubscribe>();

  function applyKeys(keys: string[]): void {
    for (const [key, unsubscribe] of subscriptions) {
      if (!keys.includes(key)) {
        subscriptions.delete(key);
        unsubscribe();
      }
    }
    for (const key of keys) {
      if (!subscriptions.has(key)) {
        subscriptions.set(key, subscribe(key));
      }
    }
  }

  const stopObserving = observeState(store, selectKeys, applyKeys, isEqual);
  return () => {
    stopObserving();
    applyKeys([]);
  };
}
