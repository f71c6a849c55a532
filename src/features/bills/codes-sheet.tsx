import type { Draft } from '@/domain/sales/bill';
import { correctionForm, type Correction } from '@/domain/sales/bill-forms';
import { confirmBuyerGstin } from '@/features/shared/buyer-gstin';
import { HsnField } from '@/features/shared/hsn-field';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Banner } from '@/ui/controls/status';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';

interface Props extends Answers<Correction> {
  title: string;
  explanation: string;
  submitLabel: string;
  bill: Pick<Draft, 'customerGstin' | 'lines'>;
  /** Asks only for the codes that are missing, and leaves the GSTIN out. */
  missingOnly?: boolean;
  /** If it fails or gives false, the sheet stays open with all that was typed. */
  onSubmit?(correction: Correction): Promise<boolean>;
}

/** The HSN/SAC codes of a bill's lines, and its buyer's GSTIN. */
export function CodesSheet({ title, explanation, submitLabel, bill, missingOnly, onSubmit, onDone }: Props) {
  const business = useBusiness();
  const form = useSchemaForm(correctionForm, {
    customerGstin: bill.customerGstin,
    codes: bill.lines.map(({ hsn }) => ({ hsn })),
  });
  const { control } = form;

  const submit = useSubmit(form, async (correction) => {
    if (!(await confirmBuyerGstin(correction.customerGstin, bill.customerGstin, business)))
      return form.setFocus('customerGstin');
    if ((await onSubmit?.(correction)) !== false) onDone(correction);
  });

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      <Banner tone="neutral" text={explanation} />
      {!missingOnly && bill.customerGstin !== '' && (
        <TextField control={control} name="customerGstin" label={t('editor.customerGstin')} keypad="code" />
      )}
      {bill.lines.map(
        ({ name, hsn, isCharge }, index) =>
          !isCharge &&
          !(missingOnly && hsn) && (
            <HsnField
              key={index}
              control={control}
              name={`codes.${index}.hsn`}
              label={t('item.hsnOf', { name })}
            />
          ),
      )}
    </FormSheet>
  );
}

/** Before a sale to a registered buyer. A code may be left blank. Null if the owner backs out. */
export function askForCodes(bill: Props['bill']): Promise<Correction | null> {
  return present<Correction>((onDone) => (
    <CodesSheet
      missingOnly
      title={t('editor.codesTitle')}
      explanation={t('editor.codesWhy')}
      submitLabel={t('common.done')}
      bill={bill}
      onDone={onDone}
    />
  ));
}
