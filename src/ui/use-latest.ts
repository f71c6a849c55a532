import { useCallback, useInsertionEffect, useRef } from 'react';

/** A function that never changes and calls the latest `handler`, so that a control need not be drawn again to stay right. */
export function useLatest<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const latest = useRef(handler);
  useInsertionEffect(() => void (latest.current = handler));
  return useCallback((...args: Args) => latest.current(...args), []);
}
