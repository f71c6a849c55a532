import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back calls `onBack` and does nothing else. Of several handlers, the latest one gets it. */
export function useHardwareBack(onBack: () => void, active = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS === 'web') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
