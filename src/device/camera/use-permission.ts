import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraAccess } from './camera-types';

/** Both functions resolve to whether the permission is granted. Only `request` may show a prompt. */
export interface Permission {
  request(): Promise<boolean>;
  check(): Promise<boolean>;
}

/** Asks on first use, and after a refusal looks again whenever the owner returns to the app. */
export function usePermission(permission: Permission): Omit<CameraAccess, 'openSettings'> {
  const [state, setState] = useState<CameraAccess['state']>('asking');

  useEffect(() => {
    const settle = (answer: Promise<boolean>) =>
      answer.then(
        (granted) => setState(granted ? 'granted' : 'denied'),
        () => setState('denied'),
      );
    if (state === 'asking') void settle(permission.request());
    if (state !== 'denied') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void settle(permission.check());
    });
    return () => subscription.remove();
  }, [permission, state]);

  return { state, ask: useCallback(() => setState('asking'), []) };
}
