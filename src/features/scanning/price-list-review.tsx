import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { findByNames, savePriceList } from '@/data/scanning/price-list';
import { chargesGst } from '@/domain/business/business';
import { productKey } from '@/domain/products/product';
import type { PriceList } from '@/domain/scanning/price-list';
import {
  BLANK_ROW,
  priceListForm,
  priceListFormOf,
  findRepeatedRows,
  rowFromSkipped,
} from '@/domain/scanning/price-list-form';
import { priceModeOptions, RATE_OPTIONS } from '@/features/products';
import { useFormGuard } from '@/features/shared/use-form-guard';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button, IconButton } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Switch } from '@/ui/forms/choice';
import { ChoiceField } from '@/ui/forms/choice-field';
import { confirmDiscard, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { notify } from '@/ui/overlays/notice';
import { FormScreen, goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { ItemRow } from './item-row';
import { ListPhoto, type Photo } from './list-photo';
import { SkippedLines } from './skipped-lines';

export type ReadList = PriceList & { photo: Photo };

/** What was read from the photo, to tick, correct and save. */
export function PriceListReview({ items, skipped, photo, onRetake }: ReadList & { onRetake(): void }) {
  const business = useBusiness();
  const write = useWrite();
  const form = useSchemaForm(priceListForm, priceListFormOf(items));
  const { control, setValue } = form;
  const { isDirty } = form.formState;
  const release = useFormGuard(isDirty);
  const { fields, append } = useFieldArray({ control, name: 'rows' });
  const rows = useWatch({ control, name: 'rows' });
  const names = rows.map(({ name }) => name);
  const known = useRead(['knownNames', business.id, names], (db) => findByNames(db, business.id, names)).data;
  const repeats = findRepeatedRows(rows);

  const [withUnits, setWithUnits] = useState(items.some(({ unit }) => unit !== null));
  const [linesLeft, setLinesLeft] = useState(skipped);
  const doubtful = items.filter(({ doubt }, index) => doubt && !rows[index]?.ticked).length;

  function takeLine(line: string) {
    const row = rowFromSkipped(line);
    setLinesLeft(linesLeft.filter((other) => other !== line));
    append(row, { focusName: `rows.${fields.length}.${row.name ? 'ratePaise' : 'name'}` });
  }

  const save = useSubmit(form, async (ticked) => {
    if (ticked.length === 0) return notify(t('priceList.noneTicked'));
    if (repeats.includes(true)) return form.setFocus(`rows.${repeats.indexOf(true)}.name`);
    const counts = await write((tx, moment) => savePriceList(tx, business.id, ticked, moment));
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
      <ListPhoto photo={photo} />
      <Text color="secondary">{t('priceList.check')}</Text>
      {doubtful > 0 && <Banner tone="warning" text={t('priceList.doubtful', { count: doubtful })} />}
      <Switch label={t('priceList.showUnits')} value={withUnits} onChange={setWithUnits} />
      {fields.map(({ id }, index) => (
        <ItemRow
          key={id}
          control={control}
          setValue={setValue}
          index={index}
          read={items[index]}
          known={known?.get(productKey(names[index] ?? ''))}
          repeat={repeats[index] === true}
          withUnit={withUnits}
        />
      ))}
      <Button
        kind="tinted"
        icon="plus"
        label={t('priceList.addRow')}
        onPress={() => append(BLANK_ROW, { focusName: `rows.${fields.length}.name` })}
      />
      {chargesGst(business) && (
        <>
          {rows.some(({ isMrp, ticked }) => ticked && !isMrp) && (
            <ChoiceField
              control={control}
              name="fixedInclusive"
              label={t('priceList.gstMode')}
              options={priceModeOptions()}
            />
          )}
          <ChoiceField
            control={control}
            name="gstBp"
            label={t('priceList.gstRate')}
            options={RATE_OPTIONS}
            optional
          />
        </>
      )}
      <SkippedLines lines={linesLeft} onTake={takeLine} />
    </FormScreen>
  );
}
