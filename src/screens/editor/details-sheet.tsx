import { useWatch } from 'react-hook-form';
import { latestBill } from '@/data/bills';
import type { Draft } from '@/domain/bill';
import { detailsForm } from '@/domain/bill-forms';
import { checkBillDate } from '@/domain/bill-rules';
import { chargesGst } from '@/domain/company';
import { formatDayFirst } from '@/domain/dates';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Switch, SwitchField } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { TextField } from '@/ui/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/form';
import type { Answers } from '@/ui/present';
import { pickState, StateField } from '@/ui/state-field';

export type Details = Pick<Draft, 'kind' | 'gstInclusive' | 'placeOfSupply' | 'notes' | 'date'>;

export function DetailsSheet({
  title,
  draft,
  revising,
  onDone,
}: { title: string; draft: Draft; revising: boolean } & Answers<Details>) {
  const company = useCompany();
  const today = useToday();
  const previous = useRead(['latestBill', company.id], (db) => latestBill(db, company.id)).data;
  const { gstInclusive, placeOfSupply, notes } = draft;
  const form = useSchemaForm(detailsForm, {
    isEstimate: draft.kind === 'estimate',
    gstInclusive,
    placeOfSupply,
    notes,
    date: formatDayFirst(draft.date ?? today),
  });
  const { control } = form;
  const place = useWatch({ control, name: 'placeOfSupply' });
  const elsewhere = place !== null && place !== company.stateCode;

  const submit = useSubmit(form, ({ isEstimate, ...details }) => {
    if (!revising) checkBillDate(details.date, today, previous?.date);
    const date = revising ? draft.date : details.date === today ? null : details.date;
    onDone({
      ...details,
      kind: isEstimate ? 'estimate' : 'bill',
      date,
      placeOfSupply: elsewhere ? place : null,
    });
  });

  return (
    <FormSheet title={title} dirty={form.formState.isDirty} onClose={() => onDone(null)} onSubmit={submit}>
      {chargesGst(company) && (
        <SwitchField control={control} name="gstInclusive" label={t('company.pricesInclude')} />
      )}
      {company.gstin !== '' && (
        <Switch
          label={t('editor.otherState')}
          value={elsewhere}
          onChange={async (on) =>
            form.setValue('placeOfSupply', on ? await pickState() : null, { shouldDirty: true })
          }
        />
      )}
      {company.gstin !== '' && elsewhere && (
        <StateField control={control} name="placeOfSupply" label={t('document.placeOfSupply')} />
      )}
      <TextField control={control} name="notes" label={t('editor.notes')} keypad="lines" optional />
      {!revising && <DayField control={control} name="date" label={t('editor.date')} />}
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
