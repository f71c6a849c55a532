import { useFieldArray, useWatch } from 'react-hook-form';
import { findByNames, savePriceList } from '@/data/price-list';
import { chargesGst } from '@/domain/company';
import type { ListedItem } from '@/domain/price-list';
import { productKey } from '@/domain/product';
import { BLANK_ROW, priceListForm, priceListFormOf, repeatsIn } from '@/domain/price-list-form';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button, IconButton } from '@/ui/button';
import { ChoiceField } from '@/ui/choice';
import { confirmDiscard, useSchemaForm, useSubmit } from '@/ui/form';
import { notify } from '@/ui/notice';
import { FormScreen, goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { RATE_OPTIONS } from '@/widgets/item-options';
import { useFormGuard } from '@/widgets/use-form-guard';
import { ItemRow } from './item-row';

/** What was read from the photo, to tick, correct and save. */
export function CheckList({ items, onRetake }: { items: ListedItem[]; onRetake(): void }) {
  const company = useCompany();
  const write = useWrite();
  const form = useSchemaForm(priceListForm, priceListFormOf(items));
  const { control, setValue } = form;
  const { isDirty } = form.formState;
  const release = useFormGuard(isDirty);
  const { fields, append } = useFieldArray({ control, name: 'rows' });
  const rows = useWatch({ control, name: 'rows' });
  const names = rows.map(({ name }) => name);
  const known = useRead(['knownNames', company.id, names], (db) => findByNames(db, company.id, names)).data;
  const repeats = repeatsIn(rows);

  const save = useSubmit(form, async (ticked) => {
    if (ticked.length === 0) return notify(t('priceList.noneTicked'));
    if (repeats.includes(true)) return form.setFocus(`rows.${repeats.indexOf(true)}.name`);
    const counts = await write((tx, moment) => savePriceList(tx, company.id, ticked, moment));
    notify(t('priceList.saved', counts));
    release();
    goBack();
  });

  const retake = useAction(async () => {
    if (!isDirty || (await confirmDiscard())) onRetake();
  });

  return (
    <FormScreen
      title={t('priceList.title')}
      actions={<IconButton icon="camera" color="primary" label={t('camera.retake')} onPress={retake} />}
      footer={
        <Button
          label={t('priceList.save', { count: rows.filter(({ ticked }) => ticked).length })}
          onPress={save}
        />
      }
    >
      <Text color="secondary">{t('priceList.check')}</Text>
      {fields.map(({ id }, index) => (
        <ItemRow
          key={id}
          control={control}
          setValue={setValue}
          index={index}
          read={items[index]}
          known={known?.get(productKey(names[index] ?? ''))}
          repeat={repeats[index] === true}
        />
      ))}
      <Button
        kind="tinted"
        icon="plus"
        label={t('priceList.addRow')}
        onPress={() => append(BLANK_ROW, { focusName: `rows.${fields.length}.name` })}
      />
      {chargesGst(company) && (
        <ChoiceField
          control={control}
          name="gstBp"
          label={t('priceList.gstRate')}
          options={RATE_OPTIONS}
          optional
        />
      )}
    </FormScreen>
  );
}
