import { useWatch } from 'react-hook-form';
import type { SavedBill } from '@/data/sales/bills';
import { checkBookDay, formatDayFirst } from '@/domain/base/dates';
import { chargesGst } from '@/domain/business/business';
import type { Draft } from '@/domain/sales/bill';
import { detailsForm } from '@/domain/sales/bill-forms';
import { checkRevisedDay } from '@/domain/sales/bill-rules';
import { chosenPlace, placeOfSupplyOf } from '@/domain/sales/place-of-supply';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { Switch, SwitchField } from '@/ui/forms/choice';
import { DayField } from '@/ui/forms/day-field';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { pickState, StateField } from '@/ui/forms/state-field';
import type { Answers } from '@/ui/overlays/present';

export type Details = Pick<Draft, 'kind' | 'gstInclusive' | 'placeOfSupply' | 'notes' | 'date'>;

export function DetailsSheet({
  title,
  draft,
  revising,
  onDone,
}: { title: string; draft: Draft; revising: SavedBill | null } & Answers<Details>) {
  const business = useBusiness();
  const today = useToday();
  const { gstInclusive, notes } = draft;
  const form = useSchemaForm(detailsForm, {
    isEstimate: draft.kind === 'estimate',
    gstInclusive,
    placeOfSupply: placeOfSupplyOf(draft, business),
    notes,
    date: formatDayFirst(draft.date ?? today),
  });
  const { control } = form;
  const place = useWatch({ control, name: 'placeOfSupply' });
  const elsewhere = place !== null && place !== business.stateCode;

  const submit = useSubmit(form, ({ isEstimate, ...details }) => {
    if (revising) checkRevisedDay(revising, details.date, today);
    else checkBookDay(details.date, today);
    // A new bill for today is left undated, so that a draft that is saved tomorrow is tomorrow's bill.
    const date = details.date === today && !revising && draft.date !== today ? null : details.date;
    onDone({
      ...details,
      kind: isEstimate ? 'estimate' : 'bill',
      date,
      placeOfSupply: business.gstin
        ? chosenPlace({ ...draft, placeOfSupply: place ?? business.stateCode }, business)
        : null,
    });
  });

  return (
    <FormSheet title={title} dirty={form.formState.isDirty} onClose={() => onDone(null)} onSubmit={submit}>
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
        <SwitchField
          control={control}
          name="isEstimate"
          label={t('estimates.switch')}
          hint={t('estimates.hint')}
        />
      )}
    </FormSheet>
  );
}
