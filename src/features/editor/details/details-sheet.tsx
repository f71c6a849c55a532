import { useWatch } from 'react-hook-form';
import type { SavedBill } from '@/data/sales/bills';
import { checkBookDay, formatDayFirst } from '@/domain/base/dates';
import { chargesGst } from '@/domain/business/business';
import { hasOrder, type Draft, type Order } from '@/domain/sales/bill';
import { detailsForm } from '@/domain/sales/bill-forms';
import { checkRevisedDay } from '@/domain/sales/bill-rules';
import { becomesBill, TYPED_KINDS, type Kind } from '@/domain/sales/kinds';
import { chosenPlace, placeOfSupplyOf } from '@/domain/sales/place-of-supply';
import { DayField } from '@/features/shared/day-field';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { ChoiceField, Switch, SwitchField, type Option } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { pickState, StateField } from '@/ui/forms/state-field';
import type { Answers } from '@/ui/overlays/present';
import { OrderFields } from './order-fields';

export interface DetailsAnswer {
  details: Order & Pick<Draft, 'kind' | 'gstInclusive' | 'placeOfSupply' | 'notes' | 'date'>;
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
  const { kind, gstInclusive, notes, poNumber, shipTo } = draft;
  const form = useSchemaForm(detailsForm, {
    kind,
    gstInclusive,
    placeOfSupply: placeOfSupplyOf(draft, business),
    notes,
    poNumber,
    creditDays: String(draft.creditDays ?? ''),
    shipTo,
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
    const placeOfSupply = business.gstin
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
      <DayField control={control} name="date" label={t('editor.date')} />
      {chargesGst(business) && (
        <SwitchField control={control} name="gstInclusive" label={t('business.pricesInclude')} />
      )}
      {business.gstin !== '' && (
        <Switch
          label={t('editor.otherState')}
          value={elsewhere}
          onChange={async (on) =>
            form.setValue('placeOfSupply', on ? await pickState() : null, { shouldDirty: true })
          }
        />
      )}
      {business.gstin !== '' && elsewhere && (
        <StateField control={control} name="placeOfSupply" label={t('document.placeOfSupply')} />
      )}
      <TextField control={control} name="notes" label={t('editor.notes')} keypad="lines" optional />
      {!revising && draft.parentId === null && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('kinds.label')}
          hint={becomesBill(chosenKind) ? t(`kinds.hint.${chosenKind}`) : undefined}
          options={TYPED_KINDS.map((value): Option<Kind> => ({ value, label: t(`kinds.name.${value}`) }))}
        />
      )}
      <OrderFields control={control} open={hasOrder(draft)} />
    </FormSheet>
  );
}
