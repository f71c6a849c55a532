import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { newId } from '@/device/system/ids';
import { formatDayFirst, type Day } from '@/domain/base/dates';
import { formatForTyping } from '@/domain/base/format';
import type { Entry } from '@/domain/money/entry';
import { moneyForm } from '@/domain/money/payment-forms';
import { isEveryday, METHODS, type Method } from '@/domain/money/payments';
import { t } from '@/i18n';
import { Button, type ButtonKind } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { space } from '@/ui/theme';
import { AmountField, NoteField, PaymentDayField } from './money-fields';

export type TypedMoney = Pick<Entry, 'id' | 'amount' | 'date' | 'note'>;

interface Action<Value> {
  value: Value;
  label: string;
  kind: ButtonKind;
}

export const methodActions = (): Action<Method>[] =>
  METHODS.map((value) => ({ value, label: t(`pay.${value}`), kind: isEveryday(value) ? 'main' : 'tinted' }));

interface Props<Value> {
  title: string;
  /** Null leaves the amount blank. */
  suggested: number | null;
  day: Day;
  /** Each is a button that records the money. */
  actions: Action<Value>[];
  /** These two get the amount as it is typed, or null while it cannot be read. */
  hint?(amount: number | null): string | undefined;
  underAmount?(amount: number | null): ReactNode;
  onSubmit(money: TypedMoney, action: Value): Promise<unknown>;
  onClose(): void;
}

/** An amount, its day and a note, recorded by a tap on the method. */
export function MoneySheet<Value extends string>(props: Props<Value>) {
  const { title, suggested, day, actions, hint, underAmount, onSubmit, onClose } = props;
  const [id] = useState(newId);
  const form = useSchemaForm(moneyForm, {
    amount: suggested === null ? '' : formatForTyping(suggested),
    date: formatDayFirst(day),
    note: '',
  });
  const { control } = form;
  const amount = moneyForm.shape.amount.safeParse(useWatch({ control, name: 'amount' })).data ?? null;
  const submit = useSubmit(form, (typed, action?: Value) => action && onSubmit({ ...typed, id }, action));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Row wrap gap="xs" style={layout.stretch}>
            {actions.map(({ value, label, kind }) => (
              <Button
                key={value}
                kind={kind}
                label={label}
                onPress={() => submit(value)}
                style={styles.action}
              />
            ))}
          </Row>
          <DoubleTapShield />
        </>
      }
    >
      <AmountField control={control} name="amount" hint={hint?.(amount)} autoFocus />
      {underAmount?.(amount)}
      <PaymentDayField control={control} name="date" />
      <NoteField control={control} name="note" />
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.xs } });
