import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { receivePayment, refundAdvance, settleForLess } from '@/data/money/receipts';
import { newId } from '@/device/system/ids';
import { formatForTyping, formatMoneyShort } from '@/domain/base/format';
import { isSmallRest, receiptForm } from '@/domain/money/payment-forms';
import { EVERYDAY_METHODS, type Method } from '@/domain/money/payments';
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
  const [id] = useState(newId);
  const whole = purpose === 'refund' ? -customer.balance : customer.balance;
  const suggested = purpose === 'waive' ? isSmallRest(whole, whole) : whole > 0;
  const form = useSchemaForm(receiptForm, {
    amount: suggested ? formatForTyping(whole) : '',
    waiveRest: false,
  });
  const typed = receiptForm.safeParse(useWatch({ control: form.control })).data;
  const rest = typed ? customer.balance - typed.amount : null;
  const mayWaiveRest = purpose === 'receive' && rest !== null && isSmallRest(rest, whole);

  const submit = useSubmit(form, async ({ amount, waiveRest }, method?: Method) => {
    const entry = { id, partyId: customer.id, amount };
    await write((tx, moment) => {
      if (!method) return settleForLess(tx, entry, moment);
      if (purpose === 'refund') return refundAdvance(tx, { ...entry, method }, moment);
      return receivePayment(tx, { ...entry, method, settleRest: waiveRest && mayWaiveRest }, moment);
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
              {EVERYDAY_METHODS.map((method) => (
                <Button
                  key={method}
                  label={t(`pay.${method}`)}
                  onPress={() => submit(method)}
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
