import { useRef } from 'react';
import { showError } from '@/ui/overlays/notice';
import { useLatest } from './use-latest';

/** Wraps what a tap does: a failure is shown, and a second tap is ignored until the first is done. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): (...args: Args) => Promise<void> {
  const running = useRef(false);
  return useLatest(async (...args: Args) => {
    if (running.current) return;
    running.current = true;
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
    }
  });
}
