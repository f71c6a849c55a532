interface KeyEvent {
  key?: string;
  preventDefault(): void;
  stopPropagation(): void;
}

/** Props for a view that answers one key. Only a browser sends these, and React Native's types lack them. */
export function onKey(key: string, handle: () => void): object {
  return {
    onKeyDown(event: KeyEvent) {
      if (event.key !== key) return;
      event.preventDefault();
      event.stopPropagation();
      handle();
    },
  };
}
