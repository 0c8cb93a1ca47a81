import { useSyncExternalStore } from "react";

interface Observable<Value> {
  getValue: () => Value;
  /** Notifies every listener, also when `value` is unchanged. */
  setValue: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
