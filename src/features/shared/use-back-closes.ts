import { useBrowserBack } from '@/device/system/leave-guard';
import { useHardwareBack } from '@/ui/use-hardware-back';

/** While a part of a screen is `open`, the phone's or the browser's Back closes that part and not the screen. */
export function useBackCloses(open: boolean, close: () => void): void {
  useBrowserBack(open, close);
  useHardwareBack(close, open);
}
