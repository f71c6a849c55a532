import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getReturnable, saveCreditNote } from '@/data/sales/credit-notes';
import { newId } from '@/device/system/ids';
import { AppError, attempt } from '@/domain/base/errors';
import { formatMoneyShort, formatQuantity } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import {
  isTooLateForTax,
  NO_CREDIT,
  priceReturn,
  remainderOf,
  returnForm,
  type Credited,
} from '@/domain/sales/credit-note';
import { withGiveBack } from '@/features/payments';
import { openBill } from '@/features/shared/navigation';
import { useFormGuard } from '@/features/shared/use-form-guard';
import { t } from '@/i18n';
import { useReadOnce } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Banner, Pending } from '@/ui/controls/status';
import { Choices } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row, Stack } from '@/ui/layout';
import { FormScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ReturnLine } from './return-line';

export function ReturnScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const sale = useReadOnce((db) => getReturnable(db, id));
  if (sale.data) return <ReturnForm {...sale.data} />;
  return (
    <Screen title={t('returns.items')}>
      <Pending {...sale} />
    </Screen>
  );
}

/** Where the credit goes, when all of it goes one way. */
function creditOutcome(credit: number, { owed, payLater, settled }: Bill) {
  if (payLater && owed > 0 && credit <= owed) return 'offDue';
  return owed === 0 && settled === 0 ? 'toGiveBack' : 'credit';
}

function ReturnForm({ bill, soFar }: { bill: Bill; soFar: Credited }) {
  const write = useWrite();
  const today = useToday();
  const [{ id, schema, openedAt }] = useState(() => ({
    id: newId(),
    schema: returnForm(bill, soFar),
    openedAt: Date.now(),
  }));
  const blank = bill.lines.map(() => ({ typed: '' }));
  const form = useSchemaForm(schema, { byAmount: false, lines: blank, notes: '' });
  const { control } = form;
  const release = useFormGuard(form.formState.isDirty);
  const typed = useWatch({ control });
  const byAmount = typed.byAmount === true;
  const given = schema.safeParse(typed).data;
  const note = given && attempt(() => priceReturn(bill, soFar, { ...given, id }, openedAt));
  const left = bill.lines.map((line, position) => remainderOf(line, soFar[position]));
  const credit = !note || note instanceof AppError ? 0 : note.grandTotal;

  const fill = (lines: { typed: string }[], amounts: boolean) =>
    form.reset({ ...form.getValues(), lines, byAmount: amounts }, { keepDefaultValues: true });
  const everything = left.map(({ qtyMilli }) => ({ typed: formatQuantity(qtyMilli) }));

  // What was typed the other way waits here, so that a look at the other choice loses nothing.
  const [setAside, putAside] = useState(blank);
  function switchTo(amounts: boolean) {
    if (amounts === byAmount) return;
    putAside(form.getValues().lines.map((line) => ({ ...line })));
    fill(setAside, amounts);
  }

  const submit = useSubmit(form, async (values) => {
    const saved = await withGiveBack(bill.number, (how) =>
      write((tx, moment) => saveCreditNote(tx, bill.id, { ...values, id }, moment, how), { quiet: true }),
    );
    if (!saved) return;
    release();
    openBill(id, 'dismissTo');
  });

  return (
    <FormScreen
      title={t('returns.title', { number: bill.number })}
      footer={
        <Row wrap>
          <Stack aria-live="polite" style={layout.grow}>
            <Text variant="small">{t(`returns.${creditOutcome(credit, bill)}`)}</Text>
            <Text variant="total">{formatMoneyShort(credit)}</Text>
          </Stack>
          <Button label={t('returns.save')} onPress={submit} style={layout.grow} />
        </Row>
      }
    >
      {bill.seller.scheme === 'regular' && isTooLateForTax(bill.date, today) && (
        <Banner tone="warning" text={t('returns.late')} />
      )}
      <Choices
        label={t('returns.what')}
        options={[
          { value: false, label: t('returns.byQuantity') },
          { value: true, label: t('returns.byAmount') },
        ]}
        value={byAmount}
        onChange={switchTo}
      />
      {!byAmount && (
        <Button kind="tinted" label={t('returns.everything')} onPress={() => fill(everything, false)} />
      )}
      {bill.lines.map((line, position) => (
        <ReturnLine
          key={position}
          control={control}
          position={position}
          line={line}
          left={left[position] ?? NO_CREDIT}
          byAmount={byAmount}
        />
      ))}
      <TextField control={control} name="notes" label={t('returns.reason')} keypad="lines" optional />
    </FormScreen>
  );
}
