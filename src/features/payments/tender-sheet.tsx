import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '@/device/system/ids';
import { formatMoneyShort } from '@/domain/base/format';
import { tenderForm } from '@/domain/money/payment-forms';
import { EVERYDAY_METHODS, type Tender } from '@/domain/money/payments';
import { t } from '@/i18n';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';

interface Props extends Answers<never> {
  owed: number;
  /** False leaves the sheet open. */
  onSubmit(tender: Tender, receiptId: string): Promise<boolean>;
}

export function TenderSheet({ owed, onSubmit, onDone }: Props) {
  const form = useSchemaForm(tenderForm, { cash: '', upi: '' });
  const [receiptId] = useState(newId);
  const { cash = 0, upi = 0 } = tenderForm.safeParse(useWatch({ control: form.control })).data ?? {};
  const rest = owed - cash - upi;
  const submit = useSubmit(form, async (tender) => (await onSubmit(tender, receiptId)) && onDone(null));

  return (
    <FormSheet
      title={t('pay.part')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={t('pay.record')}
    >
      <Row gap="m" style={layout.top}>
        {EVERYDAY_METHODS.map((method) => (
          <TextField
            key={method}
            control={form.control}
            name={method}
            label={t(`pay.${method}Part`)}
            keypad="number"
            placeholder="₹"
            autoFocus={method === 'cash'}
            onSubmitEditing={submit}
            style={layout.fill}
          />
        ))}
      </Row>
      <Text aria-live="polite" variant="label" color={rest === 0 ? 'primary' : 'warning'}>
        {rest === 0
          ? t('pay.paidInFull')
          : t(rest > 0 ? 'pay.restDue' : 'pay.tooMuch', { amount: formatMoneyShort(Math.abs(rest)) })}
      </Text>
    </FormSheet>
  );
}
