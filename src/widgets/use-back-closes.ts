import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useBrowserBack } from '@/device/leave-guard';

/** While a part of a screen is `open`, the phone's or the browser's Back closes that part and not the screen. */
export function useBackCloses(open: boolean, close: () => void): void {
  const onBack = useEffectEvent(close);
  useBrowserBack(open, close);
  useEffect(() => {
    if (!open || Platform.OS === 'web') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [open]);
}
