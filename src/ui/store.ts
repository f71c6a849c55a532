import { useSyncExternalStore } from 'react';

/** A value that any code may set and components follow. */
export function createStore<T>(initial: T) {
  let value = initial;
  const listeners = new Set<() => void>();
  const get = () => value;

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      // With nothing left to show it, a question must not reappear when the app starts over.
      if (listeners.size === 0) value = initial;
    };
  }

  return {
    get,
    set(next: T) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
