import { useSyncExternalStore } from 'react';

/** A value outside React that any code may set, and that components subscribe to. */
export function createStore<T>(initial: T) {
  let value = initial;
  const listeners = new Set<() => void>();
  const get = () => value;

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      // Reset once nothing shows it, so that an old dialog does not reappear when the app starts over.
      if (listeners.size === 0) value = initial;
    };
  }

  return {
    get,
    subscribe,
    set(next: T) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
