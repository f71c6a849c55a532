import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { receivePayment, refundAdvance, waive } from '@/data/money/receipts';
import { newId } from '@/device/system/ids';
import { formatForTyping, formatMoneyShort } from '@/domain/base/format';
import { isSmallRest, receiptForm } from '@/domain/money/payment-forms';
import { METHODS, type Method } from '@/domain/money/payments';
import type { Customer } from '@/domain/parties/customer';
import { t } from '@/i18n';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { SwitchField } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';

export type Purpose = 'receive' | 'refund' | 'waive';

interface Props extends Answers<never> {
  purpose: Purpose;
  customer: Customer;
}

/** Money taken from a customer, given back to them, or let go. */
export function ReceiptSheet({ purpose, customer, onDone }: Props) {
  const write = useWrite();
  const [[receiptId, waiverId]] = useState(() => [newId(), newId()] as const);
  const whole = purpose === 'refund' ? -customer.balance : customer.balance;
  const suggested = purpose === 'waive' ? isSmallRest(whole, whole) : whole > 0;
  const form = useSchemaForm(receiptForm, {
    amount: suggested ? formatForTyping(whole) : '',
    waiveRest: false,
  });
  const typed = receiptForm.safeParse(useWatch({ control: form.control })).data;
  const rest = typed ? customer.balance - typed.amount : null;
  const mayWaiveRest = purpose === 'receive' && rest !== null && isSmallRest(rest, whole);

  const submit = useSubmit(form, async ({ amount, waiveRest }, means?: Method) => {
    await write(async (tx, { now }) => {
      const receipt = { receiptId, customerId: customer.id, amount, now };
      if (!means) return waive(tx, receipt);
      if (purpose === 'refund') return refundAdvance(tx, receipt, means);
      await receivePayment(tx, receipt, means);
      if (waiveRest && mayWaiveRest) await waive(tx, { ...receipt, receiptId: waiverId, amount: rest });
    });
    onDone(null);
  });

  function outcome(): string | undefined {
    if (purpose === 'waive') return t('customers.waiveWhy');
    if (purpose === 'refund' || rest === null) return undefined;
    if (rest === 0 || (mayWaiveRest && typed?.waiveRest)) return t('customers.allSettled');
    return t(rest > 0 ? 'customers.stillDue' : 'customers.staysAsAdvance', {
      amount: formatMoneyShort(Math.abs(rest)),
    });
  }

  return (
    <Sheet
      title={t(`customers.${purpose}`)}
      onClose={() => onDone(null)}
      footer={
        <>
          {purpose === 'waive' ? (
            <Button label={t('customers.waiveIt')} onPress={() => submit()} />
          ) : (
            <Row wrap>
              {METHODS.map((means) => (
                <Button
                  key={means}
                  label={t(`pay.${means}`)}
                  onPress={() => submit(means)}
                  style={layout.fill}
                />
              ))}
            </Row>
          )}
          <DoubleTapShield />
        </>
      }
    >
      <TextField
        control={form.control}
        name="amount"
        label={t('customers.amount')}
        hint={outcome()}
        keypad="number"
        placeholder="₹"
        autoFocus
      />
      {mayWaiveRest && (
        <SwitchField
          control={form.control}
          name="waiveRest"
          label={t('customers.waiveRest', { amount: formatMoneyShort(rest) })}
        />
      )}
    </Sheet>
  );
}
