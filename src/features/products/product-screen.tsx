import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { findNamesake } from '@/data/products/keep-as-product';
import { changeProduct, getProduct } from '@/data/products/products';
import { findTypedCost, saveStockedProduct } from '@/data/stock/save-stocked-product';
import { newId } from '@/device/system/ids';
import { chargesGst } from '@/domain/business/business';
import { productKey, type Product } from '@/domain/products/product';
import type { StockedProductInput } from '@/domain/stock/stock-forms';
import { HsnField } from '@/features/shared/hsn-field';
import { useFormGuard } from '@/features/shared/use-form-guard';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { ChoiceField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { useSubmit } from '@/ui/forms/form';
import { OpeningScreen } from '@/ui/opening-screen';
import { confirm } from '@/ui/overlays/dialog';
import { notify, showError } from '@/ui/overlays/notice';
import { FormScreen, goBack } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { BarcodeField } from './barcode-field';
import { CategoryField } from './category-field';
import { priceModeOptions, RATE_OPTIONS } from './item-options';
import { namesakeTitle } from './item-words';
import { NameAndPrice } from './name-and-price';
import { useProductForm } from './product-form';
import { StockFields } from './stock-fields';
import { acceptsUnit, askIfCostWasWrong } from './stock-questions';
import { TaxSuggestion } from './tax-suggestion';

export function ProductScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const existing = useReadOnce(async (db) => (id ? getProduct(db, id) : null));
  if (existing.data !== undefined) return <ProductEditor existing={existing.data} />;
  return <OpeningScreen title={t('products.edit')} {...existing} />;
}

function ProductEditor({ existing }: { existing: Product | null }) {
  const business = useBusiness();
  const [id] = useState(() => existing?.id ?? newId());
  const businessId = existing?.businessId ?? business.id;
  const { form, current } = useProductForm(existing);
  const today = useToday();
  const release = useFormGuard(form.formState.isDirty);
  const write = useWrite();
  const database = useDatabase();
  const { control } = form;

  function leave() {
    release();
    goBack();
  }

  async function acceptsName(name: string) {
    const namesake = await database.read((db) => findNamesake(db, businessId, name));
    return (
      !namesake ||
      confirm({ title: namesakeTitle(namesake), yes: t('namesake.second'), no: t('common.keepEditing') })
    );
  }

  async function askAboutCost({ name, costPaise }: StockedProductInput) {
    if (costPaise === undefined) return false;
    return askIfCostWasWrong(name, await database.read((db) => findTypedCost(db, id)), costPaise, today);
  }

  const save = useSubmit(form, async (item, also?: 'bringBack') => {
    const sameName = existing && productKey(existing.name) === productKey(item.name);
    if ((!sameName || also === 'bringBack') && !(await acceptsName(item.name))) return;
    if (business.keepsStock && current && !(await acceptsUnit(current, item.unit))) return;
    const costWasWrong = await askAboutCost(item);
    if (costWasWrong === null) return;
    const how = { costWasWrong, bringBack: also === 'bringBack' };
    await write((tx, moment) => saveStockedProduct(tx, { ...item, id, businessId }, moment, how));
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

  // They stand below the GST fields where those are needed, and above where those are folded away.
  const stockFields = business.keepsStock && <StockFields form={form} saved={current} />;
  const taxFields = (
    <>
      <ChoiceField
        control={control}
        name="gstBp"
        label={t('item.gstRate')}
        options={RATE_OPTIONS}
        optional={!chargesGst(business)}
      />
      <HsnField control={control} name="hsn" label={t('item.hsn')} optional />
      <TaxSuggestion form={form} />
    </>
  );

  return (
    <FormScreen
      title={t(existing ? 'products.edit' : 'products.new')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <NameAndPrice form={form} autoFocus={!existing} />
      {!business.gstin && stockFields}
      {Boolean(existing?.discountBp) && (
        <TextField
          control={control}
          name="discountBp"
          label={t('products.ownDiscount')}
          keypad="number"
          optional
        />
      )}
      {business.gstin ? (
        taxFields
      ) : (
        <Fold label={t('item.taxFields')} forceOpen={Boolean(form.formState.errors.hsn)}>
          {taxFields}
        </Fold>
      )}
      {chargesGst(business) && (
        <ChoiceField
          control={control}
          name="fixedInclusive"
          label={t('item.priceMode')}
          options={priceModeOptions()}
          optional
        />
      )}
      {Boolean(business.gstin) && stockFields}
      <BarcodeField form={form} />
      <CategoryField businessId={businessId} form={form} />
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
