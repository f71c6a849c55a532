import { useController, type Control } from 'react-hook-form';
import type { LineForm } from '@/domain/sales/bill-forms';
import { withSerial } from '@/domain/sales/serials';
import { scanOneBarcode } from '@/features/scanning';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { useAction } from '@/ui/use-action';

export function NoteField({ control }: { control: Control<LineForm, unknown, unknown> }) {
  const { field } = useController({ control, name: 'note' });
  const scan = useAction(async () => {
    const serial = await scanOneBarcode(t('editor.scanSerial'));
    if (serial) field.onChange(withSerial(field.value, serial));
  });
  return (
    <TextField
      control={control}
      name="note"
      label={t('editor.lineNote')}
      placeholder={t('editor.lineNoteExample')}
      keypad="plain"
      optional
      right={<IconButton icon="barcode" color="primary" label={t('editor.scanSerial')} onPress={scan} />}
    />
  );
}
