import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { watchScannerKeys } from '@/device/system/scanner-keys';
import { mayBeCode } from '@/domain/products/barcode';
import { t } from '@/i18n';
import { notify } from '@/ui/overlays/notice';
import { useCovered } from '@/ui/overlays/overlay';

/** Takes a keyboard scanner's codes while no text box has the focus. It draws nothing. */
export function ScannerKeys({ onScan }: { onScan(code: string): void }) {
  const [inView, covered] = [useIsFocused(), useCovered()];
  const take = useEffectEvent((code: string) => {
    if (!mayBeCode(code)) return false;
    // Nothing may change behind a sheet, which may be showing a bill's total.
    if (covered) notify(t('barcode.notNow', { code }));
    else onScan(code);
    return true;
  });
  // Watching afresh on a redraw would drop the start of a code that is being typed.
  useEffect(() => (inView ? watchScannerKeys((code) => take(code)) : undefined), [inView]);
  return null;
}
