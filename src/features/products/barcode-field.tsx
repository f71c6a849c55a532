import { scanOneBarcode } from '@/features/scanning';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { useAction } from '@/ui/use-action';
import type { ProductForm } from './product-form';

export function BarcodeField({ form }: { form: ProductForm }) {
  const scan = useAction(async () => {
    const code = await scanOneBarcode(t('barcode.scan'));
    if (code) form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
  });
  return (
    <TextField
      control={form.control}
      name="barcode"
      label={t('barcode.label')}
      keypad="plain"
      optional
      right={<IconButton icon="barcode" color="primary" label={t('barcode.scan')} onPress={scan} />}
    />
  );
}
