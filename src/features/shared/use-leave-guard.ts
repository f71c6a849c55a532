import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useBrowserBack } from '@/device/system/leave-guard';
import { showError } from '@/ui/overlays/notice';
import { goBack } from '@/ui/screen';

/**
 * While `unsaved`, leaving the screen waits for `mayLeave`. Call the returned function once the work is
 * saved, before leaving.
 */
export function useLeaveGuard(unsaved: boolean, mayLeave: () => Promise<boolean>): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  useBrowserBack(unsaved, goBack);
  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) return navigation.dispatch(action);
    mayLeave().then((leave) => leave && navigation.dispatch(action), showError);
  });

  return () => {
    released.current = true;
  };
}
