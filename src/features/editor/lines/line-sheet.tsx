import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { savesToProducts } from '@/data/products/keep-as-product';
import { quantityWithUnit } from '@/documents/views/line-view';
import { AppError, attempt } from '@/domain/base/errors';
import { formatMoney } from '@/domain/base/format';
import { measureOf } from '@/domain/products/units';
import type { DraftLine } from '@/domain/sales/bill';
import { blankLineForm, lineForm, lineFormOf } from '@/domain/sales/bill-forms';
import type { TaxMode } from '@/domain/sales/draft';
import { grossOf } from '@/domain/totals';
import { priceModeOptions, RATE_OPTIONS } from '@/features/products';
import { billWords, t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { ChoiceField, Switch } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { MeasureKeys } from './measure-keys';
import { NoteField } from './note-field';

export type LineAnswer = 'done' | 'remove';

/** Save to Products. It is `turnedOff` when it started on. */
export type SaveToProducts = 'on' | 'off' | 'turnedOff';

type TypedLine = Omit<DraftLine, 'productId' | 'isCharge'>;

interface Props extends Answers<LineAnswer> {
  /** The line to change, or the name that a new one starts with. */
  line: DraftLine | string;
  taxMode: TaxMode;
  /** For a new line whose barcode was scanned, how many times. It is to be a product too. */
  scanned?: number;
  focus?: 'measure';
  /** If it fails or gives false, the sheet stays open with all that was typed. */
  onSubmit(line: TypedLine, saveToProducts: SaveToProducts): Promise<boolean> | void;
}

export function LineSheet({ line, taxMode, scanned, focus, onSubmit, onDone }: Props) {
  const business = useBusiness();
  const { taxed } = taxMode;
  const isNew = typeof line === 'string';
  const [schema] = useState(() => lineForm(taxMode));
  const form = useSchemaForm(
    schema,
    isNew ? { ...blankLineForm(line), measure: String(scanned ?? 1) } : lineFormOf(line),
  );
  const usual = useReadOnce(async (db) => isNew && !scanned && savesToProducts(db, business.id)).data;
  const [chosen, setKeep] = useState(scanned ? true : undefined);
  const keep = chosen ?? usual ?? false;
  // When the switch is only on from habit, a bare amount still goes on the bill.
  const needsName = chosen === true;
  const { control, formState } = form;
  const { errors } = formState;
  const typed = useWatch({ control });
  const understood = schema.safeParse(typed).data;

  const isPlainCount = /^\d+$/.test(typed.measure ?? '') && !measureOf(typed.unit ?? '');

  const submit = useSubmit(form, async (values) => {
    if (needsName && !values.name) throw new AppError('required', { field: 'name' });
    if (taxed && values.gstBp === null) throw new AppError('gstRateRequired', { field: 'gstBp' });
    const saveToProducts = keep && values.name ? 'on' : usual && !keep ? 'turnedOff' : 'off';
    const name = values.name || billWords(business)('editor.unnamed');
    if ((await onSubmit({ ...values, name }, saveToProducts)) !== false) onDone('done');
  });

  return (
    <FormSheet
      title={isNew ? t('editor.newItem') : t('editor.editItem')}
      dirty={formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={isNew ? t('editor.addToBill') : undefined}
      secondary={
        !isNew && <Button kind="danger" label={t('common.remove')} onPress={() => onDone('remove')} />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('item.name')}
        optional={!needsName}
        autoFocus={line === ''}
        onSubmitEditing={() => form.setFocus('ratePaise')}
      />
      <Row gap="m" style={layout.top}>
        <TextField
          control={control}
          name="ratePaise"
          label={t('item.price')}
          placeholder="₹"
          keypad="number"
          autoFocus={isNew && line !== ''}
          onSubmitEditing={submit}
          style={layout.fill}
        />
        <TextField
          control={control}
          name="measure"
          label={t('editor.quantity')}
          keypad="number"
          autoFocus={focus === 'measure'}
          onSubmitEditing={submit}
          style={layout.fill}
        />
      </Row>
      <MeasureKeys
        unit={typed.unit ?? ''}
        typed={typed.measure ?? ''}
        untouched={!formState.dirtyFields.measure}
        onType={(text) => {
          const awaitsFigure = text === '₹';
          form.setValue('measure', text, { shouldDirty: true, shouldValidate: !awaitsFigure });
          if (awaitsFigure) form.setFocus('measure');
        }}
      />
      {understood && !isPlainCount && <Understood line={understood} />}
      {taxed && (
        <ChoiceField control={control} name="gstBp" label={t('item.gstRate')} options={RATE_OPTIONS} />
      )}
      {isNew && <Switch label={t('editor.saveToProducts')} value={keep} onChange={setKeep} />}
      <Fold
        label={t(business.gstin ? 'editor.moreOfLineGst' : 'editor.moreOfLine')}
        forceOpen={
          (!isNew && focus !== 'measure') ||
          Boolean(errors.note ?? errors.discountBp ?? errors.discountPaise ?? errors.unit ?? errors.hsn)
        }
      >
        <NoteField control={control} />
        <Row gap="m" style={layout.top}>
          <TextField
            control={control}
            name="discountBp"
            label={t('editor.lineDiscount')}
            keypad="number"
            onSubmitEditing={submit}
            style={layout.fill}
          />
          <TextField
            control={control}
            name="discountPaise"
            label={t('editor.lineDiscountAmount')}
            keypad="number"
            onSubmitEditing={submit}
            style={layout.fill}
          />
        </Row>
        <Row gap="m" style={layout.top}>
          <TextField
            control={control}
            name="unit"
            label={t('item.unit')}
            keypad="plain"
            style={layout.fill}
          />
          {business.gstin !== '' && (
            <TextField
              control={control}
              name="hsn"
              label={t('item.hsn')}
              keypad="digits"
              style={layout.fill}
            />
          )}
        </Row>
        {taxed && (
          <ChoiceField
            control={control}
            name="fixedInclusive"
            label={t('item.priceMode')}
            options={priceModeOptions()}
          />
        )}
      </Fold>
    </FormSheet>
  );
}

/** Reads "250 g" back, so that a slip is seen before it is billed. */
function Understood({ line }: { line: TypedLine }) {
  const gross = attempt(() => grossOf(line));
  if (gross instanceof AppError) return null;

  return (
    <Text aria-live="polite" variant="label" color="primary">
      {t('editor.comesTo', { quantity: quantityWithUnit(line, t), amount: formatMoney(gross) })}
    </Text>
  );
}
