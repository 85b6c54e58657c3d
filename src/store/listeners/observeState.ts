import type { Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import type { AppStore } from '../store';

/**
 * The store's counterpart of `useEffect`: runs `effect` with the selected value now and after each
 * change, and runs the cleanup that it returned before the next run and on unsubscribe.
 */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
  isEqual: (left: Value, right: Value) => boolean = Object.is,
): Unsubscribe {
  let applied: { value: Value; cleanup: Unsubscribe | void } | null = null;
  let isApplying = false;
  let isStopped = false;

  function applyChange(): void {
    // An effect may dispatch. That change is applied after the effect has returned its cleanup.
    if (isApplying || isStopped) {
      return;
    }
    const value = selectValue(store.getState());
    if (applied !== null && isEqual(applied.value, value)) {
      return;
    }
    isApplying = true;
    try {
      applied?.cleanup?.();
      applied = { value, cleanup: undefined };
      applied.cleanup = effect(value);
    } finally {
      isApplying = false;
    }
    applyChange();
  }

  const unsubscribeFromStore = store.subscribe(applyChange);
  applyChange();
  return () => {
    isStopped = true;
    unsubscribeFromStore();
    applied?.cleanup?.();
  };
}
