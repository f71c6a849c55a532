import { useEffect, useEffectEvent } from 'react';

/** While active, the browser asks before the tab is closed or reloaded. */
export function useWarnBeforeUnload(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}

/** The active guards, topmost last: a sheet's guard comes after its screen's. */
let guards: { onBack(): void; undoing: boolean }[] = [];

/** A window's listeners run in the order they were added, so call this before the router starts. */
export function listenForBrowserBack(): void {
  window.addEventListener('popstate', (event) => {
    const guard = guards.at(-1);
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
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const guard = { onBack: () => back(), undoing: false };
    guards.push(guard);
    return () => {
      guards = guards.filter((other) => other !== guard);
    };
  }, [active]);
}
