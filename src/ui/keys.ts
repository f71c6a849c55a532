import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

interface KeyEvent {
  key?: string;
  preventDefault(): void;
  stopPropagation(): void;
}

/** Props for a view that answers one key. Only a browser sends these, and React Native's types lack them. */
export function onKey(key: string, handle: () => void): object {
  return {
    // In the capture phase, because a text box does not let its key events bubble.
    onKeyDownCapture(event: KeyEvent) {
      if (event.key !== key) return;
      event.preventDefault();
      event.stopPropagation();
      handle();
    },
  };
}

/** Props for a view whose last used button gets the focus back once it is uncovered, so that Tab goes on from there. */
export function useFocusReturn(covered: boolean): object {
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    const button = last.current;
    if (covered || button?.tagName !== 'BUTTON') return;
    const { activeElement, body } = button.ownerDocument;
    if (activeElement === body || activeElement?.closest('[inert]')) button.focus({ preventScroll: true });
  }, [covered]);
  return Platform.OS === 'web'
    ? { onFocus: (event: FocusEvent) => (last.current = event.target as HTMLElement) }
    : {};
}

/** Props for a list under a text box. A click in it leaves the focus in the box, as a tap does on a phone. */
export const LEAVES_FOCUS: object = { onMouseDown: (event: KeyEvent) => event.preventDefault() };
