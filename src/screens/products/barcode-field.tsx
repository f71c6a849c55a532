import type { ProductForm, ProductInput } from '@/domain/product';
import { t } from '@/i18n';
import { IconButton } from '@/ui/button';
import { TextField } from '@/ui/field';
import type { Form } from '@/ui/form';
import { present } from '@/ui/present';
import { useAction } from '@/ui/use-action';
import { CameraSheet } from '@/widgets/camera-sheet';

export function BarcodeField({ form }: { form: Form<ProductForm, ProductInput> }) {
  const scan = useAction(async () => {
    const code = await present<string>((onDone) => (
      <CameraSheet
        title={t('barcode.scan')}
        hint={t('barcode.hint')}
        onBarcode={onDone}
        onClose={() => onDone(null)}
      />
    ));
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
