import { t } from '@/i18n';
import { Choices } from '@/ui/choice';
import { present } from '@/ui/present';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RATE_OPTIONS } from '@/widgets/item-options';

/** A regular seller cannot sell what has no GST rate, and "not chosen" is not 0%. */
export function askForRate(name: string): Promise<number | null> {
  return present<number>((onDone) => (
    <Sheet title={t('item.gstRate')} onClose={() => onDone(null)}>
      <Text>{t('editor.whichRate', { name })}</Text>
      <Choices label={t('item.gstRate')} options={RATE_OPTIONS} value={undefined} onChange={onDone} />
    </Sheet>
  ));
}
