import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { watchScannerKeys } from '@/device/system/scanner-keys';
import { mayBeCode } from '@/domain/products/barcode';
import { t } from '@/i18n';
import { notify } from '@/ui/overlays/notice';
import { useCovered } from '@/ui/overlays/overlay';

/** Takes a keyboard scanner's codes while no text box has the focus. It draws nothing. */
export function ScannerKeys({ onScan }: { onScan(code: string): void }) {
  const [inView, covered] = [useIsFocused(), useCovered()];
  useEffect(() => {
    if (!inView) return;
    return watchScannerKeys((code) => {
      if (!mayBeCode(code)) return false;
      // Nothing may change behind a sheet, which may be showing a bill's total.
      if (covered) notify(t('barcode.notNow', { code }));
      else onScan(code);
      return true;
    });
  }, [inView, covered, onScan]);
  return null;
}
