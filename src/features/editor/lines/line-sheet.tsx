import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { savesToProducts } from '@/data/products/keep-as-product';
import { quantityWithUnit } from '@/documents/views/line-view';
import { AppError, attempt } from '@/domain/base/errors';
import { formatMoney } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { sizeOf } from '@/domain/products/units';
import type { DraftLine } from '@/domain/sales/bill';
import { blankLineForm, lineForm, lineFormOf } from '@/domain/sales/bill-forms';
import type { Pricing } from '@/domain/sales/pricing';
import { grossOf } from '@/domain/totals';
import { priceModeOptions, RATE_OPTIONS } from '@/features/products';
import { HsnField } from '@/features/shared/hsn-field';
import { billWords, t } from '@/i18n';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { Switch } from '@/ui/forms/choice';
import { ChoiceField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { BoughtFields, packWords, priceIsFor } from './bought-fields';
import { MeasureKeys } from './measure-keys';
import { NoteField } from './note-field';

export type LineAnswer = 'done' | 'remove';

/** Save to Products. It is `turnedOff` when it started on. */
export type SaveToProducts = 'on' | 'off' | 'turnedOff';

type TypedLine = Omit<DraftLine, 'productId' | 'isCharge'>;

/** How something that is bought for the first time will be sold. */
export interface AsSold {
  unit: string;
  ratePaise: number | null;
}

interface Props extends Answers<LineAnswer> {
  /** The line to change, or the name that a new one starts with. */
  line: DraftLine | string;
  pricing: Pricing;
  /** On a purchase, the line's product. */
  bought?: Product;
  /** The line is not on the purchase yet, since its product has no cost. */
  awaitsCost?: boolean;
  /** For a new line whose barcode was scanned, how many times. It is to be a product too. */
  scanned?: number;
  focus?: 'measure';
  /** If it fails or gives false, the sheet stays open with all that was typed. */
  onSubmit(line: TypedLine, saveToProducts: SaveToProducts, asSold: AsSold): Promise<boolean> | void;
}

export function LineSheet({ line, pricing, bought, awaitsCost, scanned, focus, onSubmit, onDone }: Props) {
  const business = useBusiness();
  const { taxed, buying, needsRate } = pricing;
  const isNew = typeof line === 'string';
  const [schema] = useState(() => lineForm(pricing));
  const form = useSchemaForm(
    schema,
    isNew ? { ...blankLineForm(line), measure: String(scanned ?? 1) } : lineFormOf(line, bought),
  );
  const usual = useReadOnce(
    async (db) => isNew && !scanned && !buying && savesToProducts(db, business.id),
  ).data;
  const [chosen, setKeep] = useState(scanned ? true : undefined);
  const keep = chosen ?? (isNew && (buying || usual === true));
  // When the switch is only on from habit, a bare amount still goes on the bill.
  const needsName = chosen === true;
  const { control, formState } = form;
  const { errors } = formState;
  const typed = useWatch({ control });
  const understood = schema.safeParse(typed).data;

  const unit = (typed.inPacks ? typed.packUnit : typed.unit) ?? '';
  const isPlainCount = /^\d+$/.test(typed.measure ?? '') && !sizeOf(unit) && !typed.inPacks;

  function setPacked(inPacks: boolean) {
    form.setValue('inPacks', inPacks, { shouldDirty: true });
    if (!typed.packUnit) form.setValue('packUnit', t('purchases.pack.usual'));
    // The price that was filled in is for the other unit.
    if (!formState.dirtyFields.ratePaise) form.setValue('ratePaise', '');
  }

  const submit = useSubmit(form, async ({ asSold, ...values }) => {
    if (needsName && !values.name) throw new AppError('required', { field: 'name' });
    if (needsRate && values.gstBp === null) throw new AppError('gstRateRequired', { field: 'gstBp' });
    const saveToProducts = keep && values.name ? 'on' : usual && !keep ? 'turnedOff' : 'off';
    const name = values.name || billWords(business)('editor.unnamed');
    if ((await onSubmit({ ...values, name }, saveToProducts, asSold)) !== false) onDone('done');
  });

  return (
    <FormSheet
      title={
        isNew
          ? t('editor.newItem')
          : awaitsCost
            ? t('purchases.firstCost', { name: line.name })
            : t('editor.editItem')
      }
      dirty={formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={isNew || awaitsCost ? t('editor.addToBill') : undefined}
      secondary={
        !isNew &&
        !awaitsCost && <Button kind="danger" label={t('common.remove')} onPress={() => onDone('remove')} />
      }
    >
      {!awaitsCost && (
        <TextField
          control={control}
          name="name"
          label={t('item.name')}
          optional={!needsName}
          autoFocus={line === ''}
          onSubmitEditing={() => form.setFocus('ratePaise')}
        />
      )}
      <Row gap="m" style={layout.top}>
        <TextField
          control={control}
          name="ratePaise"
          label={t('item.price')}
          hint={buying ? priceIsFor('purchases.youPay', unit) : undefined}
          placeholder="₹"
          keypad="number"
          autoFocus={isNew ? line !== '' : awaitsCost}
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
      {!buying && (
        <MeasureKeys
          unit={unit}
          typed={typed.measure ?? ''}
          untouched={!formState.dirtyFields.measure}
          onType={(text) => {
            const awaitsFigure = text === '₹';
            form.setValue('measure', text, { shouldDirty: true, shouldValidate: !awaitsFigure });
            if (awaitsFigure) form.setFocus('measure');
          }}
        />
      )}
      {buying && (
        <BoughtFields
          control={control}
          hasProduct={Boolean(bought)}
          becomesProduct={keep}
          onPacked={setPacked}
        />
      )}
      {understood && !isPlainCount && <Understood line={understood} ownUnit={understood.asSold.unit} />}
      {taxed && (
        <ChoiceField control={control} name="gstBp" label={t('item.gstRate')} options={RATE_OPTIONS} />
      )}
      {isNew && <Switch label={t('editor.saveToProducts')} value={keep} onChange={setKeep} />}
      <Fold
        label={wordsFor(buying ? 'supplier' : 'customer')(
          business.gstin ? 'editor.moreOfLineGst' : 'editor.moreOfLine',
        )}
        forceOpen={
          (!isNew && !awaitsCost && focus !== 'measure') ||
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
          {!buying && (
            <TextField
              control={control}
              name="unit"
              label={t('item.unit')}
              keypad="plain"
              style={layout.fill}
            />
          )}
          {business.gstin !== '' && (
            <HsnField control={control} name="hsn" label={t('item.hsn')} style={layout.fill} />
          )}
        </Row>
        {taxed && !buying && (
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
function Understood({ line, ownUnit }: { line: TypedLine; ownUnit: string }) {
  const gross = attempt(() => grossOf(line));
  if (gross instanceof AppError) return null;

  return (
    <Text aria-live="polite" variant="label" color="primary">
      {[
        t('editor.comesTo', { quantity: quantityWithUnit(line, t), amount: formatMoney(gross) }),
        packWords(line, ownUnit),
      ]
        .filter(Boolean)
        .join('\n')}
    </Text>
  );
}
