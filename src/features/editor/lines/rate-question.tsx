import { RATE_OPTIONS } from '@/features/products';
import { t } from '@/i18n';
import { Choices } from '@/ui/forms/choice';
import { present } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';

/** A regular seller cannot sell what has no GST rate, and "not chosen" is not 0%. */
export function askForRate(name: string): Promise<number | null> {
  return present<number>((onDone) => (
    <Sheet title={t('item.gstRate')} onClose={() => onDone(null)}>
      <Text>{t('editor.whichRate', { name })}</Text>
      <Choices label={t('item.gstRate')} options={RATE_OPTIONS} value={undefined} onChange={onDone} />
    </Sheet>
  ));
}
