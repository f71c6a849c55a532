import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { BillPayment } from '@/data/money/bill-payments';
import { newId } from '@/device/system/ids';
import { checkBookDay, formatDayFirst, type Day } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { totalOf } from '@/domain/money/bill-money';
import { tenderAmounts, tenderForm } from '@/domain/money/payment-forms';
import { checkTender, EVERYDAY_METHODS, isEveryday, METHODS, type Method } from '@/domain/money/payments';
import type { Role } from '@/domain/parties/role';
import type { Translate } from '@/i18n';
import { wordsFor } from '@/i18n/roles';
import { useToday } from '@/state/use-today';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import { present, type Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { NoteField, PaymentDayField } from './money-fields';

const OTHER_METHODS = METHODS.filter((method) => !isEveryday(method));

interface Props {
  /** A customer pays, unless it is given. */
  role?: Role;
  owed: number;
  day: Day;
  /** False leaves the sheet open, with all that was typed. */
  accept(payment: BillPayment): Promise<boolean>;
}

/** Asks how much came by each method. Resolves to the payment once `accept` has taken it. */
export function askForTender(props: Props): Promise<BillPayment | null> {
  return present<BillPayment>((onDone) => <TenderSheet {...props} onDone={onDone} />);
}

/** What a payment of `paise` leaves of a bill. */
export function restWords(owed: number, paise: number, t: Translate): string {
  if (paise === owed) return t('pay.paidInFull');
  return t(paise < owed ? 'pay.restDue' : 'pay.tooMuch', {
    amount: formatMoneyShort(Math.abs(owed - paise)),
  });
}

function TenderSheet({ role = 'customer', owed, day, accept, onDone }: Props & Answers<BillPayment>) {
  const t = wordsFor(role);
  const today = useToday();
  const [id] = useState(newId);
  const blank = { cash: '', upi: '', card: '', bank: '', cheque: '', note: '' };
  const form = useSchemaForm(tenderForm, { ...blank, date: formatDayFirst(day) });
  const { control, formState } = form;
  const total = totalOf(tenderAmounts.safeParse(useWatch({ control })).data ?? {});

  const submit = useSubmit(form, async ({ date, note, ...tender }) => {
    // The counter writes only after this sheet has closed, too late to show an error beside its field.
    checkTender(tender, owed);
    if (date !== day) checkBookDay(date, today);
    const payment = { id, tender, date, note };
    if (await accept(payment)) onDone(payment);
  });

  const fields = (methods: readonly Method[]) => (
    <Row wrap gap="m" style={layout.top}>
      {methods.map((method) => (
        <TextField
          key={method}
          control={control}
          name={method}
          label={t(`pay.${method}Part`)}
          keypad="number"
          placeholder="₹"
          autoFocus={method === 'cash'}
          onSubmitEditing={submit}
          style={layout.half}
        />
      ))}
    </Row>
  );

  return (
    <FormSheet
      title={t('pay.part')}
      dirty={formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={t('pay.record')}
    >
      {fields(EVERYDAY_METHODS)}
      <Text aria-live="polite" variant="label" color={total === owed ? 'primary' : 'warning'}>
        {restWords(owed, total, t)}
      </Text>
      <Fold
        label={t('pay.otherMethods')}
        forceOpen={[...OTHER_METHODS, 'note' as const].some(
          (name) => formState.errors[name] || formState.dirtyFields[name],
        )}
      >
        {fields(OTHER_METHODS)}
        <NoteField control={control} name="note" />
      </Fold>
      <PaymentDayField control={control} name="date" />
    </FormSheet>
  );
}
