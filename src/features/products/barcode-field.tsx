import type { ProductForm, ProductInput } from '@/domain/products/product';
import { scanOneBarcode } from '@/features/scanning';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import type { Form } from '@/ui/forms/form';
import { useAction } from '@/ui/use-action';

export function BarcodeField({ form }: { form: Form<ProductForm, ProductInput> }) {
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
