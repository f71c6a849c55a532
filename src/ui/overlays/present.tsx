import { usePathname } from 'expo-router';
import { Fragment, useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from '@/ui/store';

/** What a sheet or a dialog calls to close: with its result, or with null when dismissed. */
export interface Answers<T> {
  onDone(result: T | null): void;
}

const presented = createStore<{ key: number; node: ReactNode; dismiss(): void }[]>([]);
let nextKey = 0;

/** Shows a sheet or a dialog and waits for its result, so that a flow with questions reads top to bottom. */
export function present<T = never>(render: (onDone: Answers<T>['onDone']) => ReactNode): Promise<T | null> {
  // The keyboard would go on typing into the field underneath.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = nextKey++;
    function onDone(result: T | null) {
      presented.set(presented.get().filter((entry) => entry.key !== key));
      resolve(result);
    }
    presented.set([...presented.get(), { key, node: render(onDone), dismiss: () => onDone(null) }]);
  });
}

export function PresentHost() {
  const pathname = usePathname();
  // A browser's Back button can change the screen under an open sheet.
  useEffect(() => () => presented.get().forEach((entry) => entry.dismiss()), [pathname]);
  return presented.useValue().map(({ key, node }) => <Fragment key={key}>{node}</Fragment>);
}
