import { t } from '@/i18n';
import { present } from '@/ui/overlays/present';
import { CameraSheet } from './camera-sheet';

/** The first barcode that the camera sees. Null if the owner closes it. */
export function scanOneBarcode(title: string): Promise<string | null> {
  return present<string>((onDone) => (
    <CameraSheet title={title} hint={t('barcode.hint')} onBarcode={onDone} onClose={() => onDone(null)} />
  ));
}
