import { useWatch } from 'react-hook-form';
import type { SavedBill } from '@/data/sales/bills';
import { checkBookDay, formatDayFirst } from '@/domain/base/dates';
import { formatForTyping } from '@/domain/base/format';
import { hasOrder, type Draft, type Order, type SupplierBill } from '@/domain/sales/bill';
import { detailsForm } from '@/domain/sales/bill-forms';
import { checkRevisedDay } from '@/domain/sales/bill-rules';
import { taxingOf } from '@/domain/sales/draft';
import { becomesBill, isWithSupplier, TYPED_KINDS, type Kind } from '@/domain/sales/kinds';
import { chosenPlace, placeOfSupplyOf } from '@/domain/sales/place-of-supply';
import { DayField } from '@/features/shared/day-field';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Switch, type Option } from '@/ui/forms/choice';
import { ChoiceField, SwitchField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { pickState, StateField } from '@/ui/forms/state-field';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { OrderFields } from './order-fields';
import { SupplierFields } from './supplier-fields';

export interface DetailsAnswer {
  details: Order & SupplierBill & Pick<Draft, 'kind' | 'gstInclusive' | 'placeOfSupply' | 'notes' | 'date'>;
  /** The sheet was left by Add charge. */
  addCharge: boolean;
}

export function DetailsSheet({
  title,
  draft,
  revising,
  onDone,
}: { title: string; draft: Draft; revising: SavedBill | null } & Answers<DetailsAnswer>) {
  const business = useBusiness();
  const today = useToday();
  const { kind, gstInclusive, notes, poNumber, shipTo, supplierNumber = '', supplierTotal = null } = draft;
  const buying = isWithSupplier(draft);
  const { taxed } = taxingOf(draft, business);
  const hasPlace = business.gstin !== '' && !buying;
  const form = useSchemaForm(detailsForm, {
    kind,
    gstInclusive,
    placeOfSupply: placeOfSupplyOf(draft, business),
    notes,
    poNumber,
    creditDays: String(draft.creditDays ?? ''),
    shipTo,
    supplierNumber,
    supplierTotal: supplierTotal === null ? '' : formatForTyping(supplierTotal),
    date: formatDayFirst(draft.date ?? today),
  });
  const { control } = form;
  const [place, chosenKind] = useWatch({ control, name: ['placeOfSupply', 'kind'] });
  const elsewhere = place !== null && place !== business.stateCode;

  const submit = useSubmit(form, (details, then?: 'addCharge') => {
    if (revising) checkRevisedDay(revising, details.date, today);
    else checkBookDay(details.date, today);
    // A new bill for today is left undated, so that a draft that is saved tomorrow is tomorrow's bill.
    const date = details.date === today && !revising && draft.date !== today ? null : details.date;
    const placeOfSupply = hasPlace
      ? chosenPlace({ ...draft, placeOfSupply: place ?? business.stateCode }, business)
      : null;
    onDone({ details: { ...details, date, placeOfSupply }, addCharge: then === 'addCharge' });
  });

  return (
    <FormSheet
      title={title}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={() => submit()}
      secondary={<Button kind="outlined" label={t('editor.addCharge')} onPress={() => submit('addCharge')} />}
    >
      {buying && <SupplierFields control={control} draft={draft} />}
      <DayField control={control} name="date" label={t('editor.date')} />
      {buying && !taxed && <Text variant="small">{t('purchases.noGstin')}</Text>}
      {taxed && <SwitchField control={control} name="gstInclusive" label={t('business.pricesInclude')} />}
      {hasPlace && (
        <Switch
          label={t('editor.otherState')}
          value={elsewhere}
          onChange={async (on) =>
            form.setValue('placeOfSupply', on ? await pickState() : null, { shouldDirty: true })
          }
        />
      )}
      {hasPlace && elsewhere && (
        <StateField control={control} name="placeOfSupply" label={t('document.placeOfSupply')} />
      )}
      <TextField control={control} name="notes" label={t('editor.notes')} keypad="lines" optional />
      {!revising && !buying && draft.parentId === null && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('kinds.label')}
          hint={becomesBill(chosenKind) ? t(`kinds.hint.${chosenKind}`) : undefined}
          options={TYPED_KINDS.map((value): Option<Kind> => ({ value, label: t(`kinds.name.${value}`) }))}
        />
      )}
      {buying ? (
        <TextField
          control={control}
          name="creditDays"
          label={t('document.creditDays')}
          keypad="digits"
          optional
        />
      ) : (
        <OrderFields control={control} open={hasOrder(draft)} />
      )}
    </FormSheet>
  );
}
