import { formatForTyping } from '@/domain/base/format';
import { chargesGst } from '@/domain/business/business';
import type { DraftLine } from '@/domain/sales/bill';
import { chargeForm } from '@/domain/sales/bill-forms';
import { billWords, t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Button } from '@/ui/controls/button';
import { ChoiceField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import type { Answers } from '@/ui/overlays/present';

type Charge = Pick<DraftLine, 'name' | 'ratePaise'>;
export type ChargeAnswer = Charge | 'remove';

/** Adds a charge when given none. */
export function ChargeSheet({ charge, onDone }: { charge?: Charge } & Answers<ChargeAnswer>) {
  const business = useBusiness();
  const printed = billWords(business);
  const usual = (['delivery', 'packing', 'other'] as const).map((name) => ({
    value: printed(`document.charge.${name}`),
    label: t(`document.charge.${name}`),
  }));
  const form = useSchemaForm(chargeForm, {
    name: charge?.name ?? printed('document.charge.delivery'),
    ratePaise: charge ? formatForTyping(charge.ratePaise) : '',
  });
  const { control } = form;
  const submit = useSubmit(form, (typed) => onDone(typed));

  return (
    <FormSheet
      title={t(charge ? 'editor.editCharge' : 'editor.addCharge')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={charge ? undefined : t('editor.addToBill')}
      secondary={
        charge && <Button kind="danger" label={t('common.remove')} onPress={() => onDone('remove')} />
      }
    >
      <ChoiceField control={control} name="name" label={t('editor.chargeFor')} options={usual} />
      <TextField
        control={control}
        name="ratePaise"
        label={t('editor.amount')}
        hint={chargesGst(business) ? t('editor.chargeGstHint') : undefined}
        placeholder="₹"
        keypad="number"
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
