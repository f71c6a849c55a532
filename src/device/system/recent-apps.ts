import { requireNativeModule } from 'expo';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

/** The app's own module, in modules/secure-window. */
interface SecureWindow {
  setSecure(secure: boolean): Promise<void>;
}

/**
 * Keeps the screen out of the phone's list of recent apps. Android takes its picture too early for the app to draw
 * anything, but leaves a secure window blank. iOS takes it later, so there the caller covers the screen while this
 * returns true.
 */
export function useHiddenFromRecentApps(hidden: boolean): boolean {
  const [away, setAway] = useState(false);
  useEffect(() => {
    if (!hidden) return;
    const android = Platform.OS === 'android';
    const setSecure = (secure: boolean) =>
      android && requireNativeModule<SecureWindow>('SecureWindow').setSecure(secure).catch(console.warn);
    void setSecure(true);
    const moving = AppState.addEventListener('change', (state) => {
      setAway(!android && state !== 'active');
      // The call fails while the app has no window, as when it starts in the background.
      if (state === 'active') void setSecure(true);
    });
    return () => {
      moving.remove();
      setAway(false);
      void setSecure(false);
    };
  }, [hidden]);
  return away;
}
