import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { changeProduct, getProduct, saveProduct } from '@/data/products/products';
import { newId } from '@/device/system/ids';
import { chargesGst } from '@/domain/business/business';
import { BLANK_ITEM_FORM, itemFormOf, productForm, type Product } from '@/domain/products/product';
import { useFormGuard } from '@/features/shared/use-form-guard';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Pending } from '@/ui/controls/status';
import { ChoiceField } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { useSchemaForm, useSubmit } from '@/ui/forms/form';
import { notify, showError } from '@/ui/overlays/notice';
import { FormScreen, goBack, Screen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { BarcodeField } from './barcode-field';
import { priceModeOptions, RATE_OPTIONS } from './item-options';
import { NameAndPrice } from './name-and-price';
import { TaxSuggestion } from './tax-suggestion';

export function ProductScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const existing = useReadOnce(async (db) => (id ? getProduct(db, id) : null));
  if (existing.data !== undefined) return <ProductEditor existing={existing.data} />;
  return (
    <Screen title={t('products.edit')}>
      <Pending {...existing} />
    </Screen>
  );
}

function ProductEditor({ existing }: { existing: Product | null }) {
  const business = useBusiness();
  const [id] = useState(() => existing?.id ?? newId());
  const form = useSchemaForm(productForm, {
    ...(existing ? itemFormOf(existing) : BLANK_ITEM_FORM),
    barcode: existing?.barcode ?? '',
  });
  const release = useFormGuard(form.formState.isDirty);
  const write = useWrite();
  const { control } = form;

  function leave() {
    release();
    goBack();
  }

  const save = useSubmit(form, async (item, also?: 'bringBack') => {
    await write(async (tx, { now }) => {
      await saveProduct(tx, { ...item, id, businessId: existing?.businessId ?? business.id }, now);
      if (also === 'bringBack') await changeProduct(tx, id, { archived: false }, now);
    });
    leave();
  });

  const setArchived = (archived: boolean) => write((tx, { now }) => changeProduct(tx, id, { archived }, now));
  const archive = useAction(async ({ name }: Product) => {
    await setArchived(true);
    notify(t('products.wasArchived', { name }), {
      label: t('common.undo'),
      onPress: () => void setArchived(false).catch(showError),
    });
    leave();
  });

  return (
    <FormScreen
      title={t(existing ? 'products.edit' : 'products.new')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <NameAndPrice form={form} autoFocus={!existing} />
      <ChoiceField
        control={control}
        name="gstBp"
        label={t('item.gstRate')}
        options={RATE_OPTIONS}
        optional={!chargesGst(business)}
      />
      <TextField control={control} name="hsn" label={t('item.hsn')} keypad="digits" optional />
      <TaxSuggestion form={form} />
      {chargesGst(business) && (
        <ChoiceField
          control={control}
          name="fixedInclusive"
          label={t('item.priceMode')}
          options={priceModeOptions()}
          optional
        />
      )}
      <BarcodeField form={form} />
      {existing && (
        <Button
          kind={existing.archived ? 'tinted' : 'danger'}
          label={t(existing.archived ? 'products.restore' : 'products.archive')}
          onPress={() => (existing.archived ? save('bringBack') : archive(existing))}
        />
      )}
    </FormScreen>
  );
}
