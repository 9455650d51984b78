import { useState, useSyncExternalStore } from 'react';

/** State that changes many times a second. A change re-renders its observers and not its owner. */
export interface ObservableValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const [observable] = useState(() => createObservableValue(initialValue));
  return observable;
}

/** Re-renders the caller when the result of selectResult changes. */
export function useObservedValue<Value, Result>(
  observable: ObservableValue<Value>,
  selectResult: (value: Value) => Result,
): Result {
  return useSyncExternalStore(observable.subscribe, () =>
    selectResult(observable.getValue()),
  );
}
