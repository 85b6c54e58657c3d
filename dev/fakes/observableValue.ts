import type { Unsubscribe } from '../../src/utils/subscription';

/** A value that a fake reads, and that a test or the preview's controls change. */
export interface ObservableValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  /** Calls `handler` with the current value, then on each change. */
  subscribe: (handler: (value: Value) => void) => Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  let currentValue = initialValue;
  const handlers = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      handlers.forEach(handler => handler(value));
    },
    subscribe(handler) {
      handlers.add(handler);
      handler(currentValue);
      return () => handlers.delete(handler);
    },
  };
}
