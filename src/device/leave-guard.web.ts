import { useEffect } from 'react';

/** While active, the browser asks before the tab is closed or reloaded. */
export function useWarnBeforeUnload(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}

let guard: { onBack(): void; undoing: boolean } | null = null;

/** A window's listeners run in the order they were added, so call this before the router starts. */
export function listenForBrowserBack(): void {
  window.addEventListener('popstate', (event) => {
    if (!guard) return;
    event.stopImmediatePropagation();
    guard.undoing = !guard.undoing;
    if (guard.undoing) history.forward();
    else guard.onBack();
  });
}

/**
 * The router obeys the browser's Back without consulting the screen. While active, that step is undone
 * before the router hears of it, and `onBack` is called in its place.
 */
export function useBrowserBack(active: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!active) return;
    guard = { onBack, undoing: false };
    return () => {
      guard = null;
    };
  }, [active, onBack]);
}
