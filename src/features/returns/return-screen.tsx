import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Db } from '@/data/db/database';
import { getCustomer } from '@/data/parties/customers';
import { getReturnable, saveCreditNote } from '@/data/sales/credit-notes';
import { findKeptLines } from '@/data/stock/kept-lines';
import { newId } from '@/device/system/ids';
import { formatDayFirst, parseDay } from '@/domain/base/dates';
import { AppError, attempt } from '@/domain/base/errors';
import { formatQuantity } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import { isTooLateForTax, NO_CREDIT, priceReturn, remainderOf } from '@/domain/sales/credit-note';
import { isWithSupplier } from '@/domain/sales/kinds';
import { amountForQuantity, isBlankCredit, returnForm } from '@/domain/sales/return-form';
import { useMayNumber } from '@/features/backup';
import { acceptsFiledMonth } from '@/features/bills';
import { withGiveBack } from '@/features/payments';
import { DayField } from '@/features/shared/day-field';
import { openBill } from '@/features/shared/navigation';
import { useFormGuard } from '@/features/shared/use-form-guard';
import { t } from '@/i18n';
import { useReadOnce } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Choices } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { useSchemaForm, useSubmit } from '@/ui/forms/form';
import { OpeningScreen } from '@/ui/opening-screen';
import { confirm } from '@/ui/overlays/dialog';
import { FormScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { useLatest } from '@/ui/use-latest';
import { CreditTotal } from './credit-total';
import { ReturnLine } from './return-line';
import { returnWords } from './return-words';

async function readSale(db: Db, billId: string) {
  const { bill, soFar } = await getReturnable(db, billId);
  const balance = bill.customerId ? (await getCustomer(db, bill.customerId)).balance : 0;
  // Goods that go back to a supplier leave the stock, whatever state they are in.
  const restocks = isWithSupplier(bill) ? [] : await findKeptLines(db, bill);
  return { bill, soFar, restocks, otherDues: Math.max(0, balance - (bill.payLater ? bill.owed : 0)) };
}

export function ReturnScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const sale = useReadOnce((db) => readSale(db, id));
  if (sale.data) return <ReturnForm {...sale.data} />;
  return <OpeningScreen title={t('returns.items')} {...sale} />;
}

function ReturnForm({ bill, soFar, restocks, otherDues }: Awaited<ReturnType<typeof readSale>>) {
  const write = useWrite();
  const today = useToday();
  const [{ id, schema, openedAt }] = useState(() => ({
    id: newId(),
    schema: returnForm(bill, soFar),
    openedAt: Date.now(),
  }));
  const blank = { byAmount: false, lines: bill.lines.map(() => ({ typed: '' })), notes: '' };
  const form = useSchemaForm(schema, { ...blank, date: formatDayFirst(today) });
  const { control } = form;
  const release = useFormGuard(form.formState.isDirty);
  const words = returnWords(bill);
  const [spoiled, setSpoiled] = useState<number[]>([]);
  const setSellable = useLatest((position: number, sellable: boolean) =>
    setSpoiled(sellable ? spoiled.filter((each) => each !== position) : [...spoiled, position]),
  );
  const typed = useWatch({ control });
  const byAmount = typed.byAmount === true;
  const day = attempt(() => parseDay(typed.date ?? ''));
  // The total does not depend on the date, so it stays in view while one is half typed.
  const credits = schema.safeParse({ ...typed, date: formatDayFirst(today) }).data?.credits;
  const note = credits && attempt(() => priceReturn(bill, soFar, { id, credits, notes: '' }, openedAt));
  const left = useMemo(
    () => bill.lines.map((line, position) => remainderOf(line, soFar[position])),
    [bill, soFar],
  );

  const fill = (texts: string[], amounts: boolean) =>
    form.reset(
      { ...form.getValues(), lines: texts.map((text) => ({ typed: text })), byAmount: amounts },
      { keepDefaultValues: true },
    );
  const everything = left.map(({ qtyMilli }) => formatQuantity(qtyMilli));

  // A quantity carries over as its amount, and comes back if that amount is left alone.
  const [quantities, keepQuantities] = useState<string[]>([]);
  const switchTo = useAction(async (amounts: boolean) => {
    if (amounts === byAmount) return;
    const texts = form.getValues().lines.map((line) => line.typed);
    const carried = bill.lines.map((line, position) => {
      const quantity = (amounts ? texts : quantities)[position] ?? '';
      const amount = amountForQuantity(quantity, line, soFar[position]);
      return amounts ? amount : amount !== '' && amount === texts[position] ? quantity : '';
    });
    const lost = bill.lines.filter(
      (_, position) => !carried[position] && !isBlankCredit(texts[position] ?? ''),
    );
    if (
      lost.length > 0 &&
      !(await confirmClearing(
        bill,
        lost.map(({ name }) => name),
      ))
    )
      return;
    if (amounts) keepQuantities(texts);
    fill(carried, amounts);
  });

  const mayNumber = useMayNumber();
  const submit = useSubmit(form, async (values) => {
    if (!(await mayNumber())) return;
    const given = { ...values, id, spoiled: byAmount ? [] : spoiled };
    if (!(await acceptsFiledMonth(priceReturn(bill, soFar, given, Date.now())))) return;
    const saved = await withGiveBack(bill.number, (how) =>
      write((tx, moment) => saveCreditNote(tx, bill.id, given, moment, how), { quiet: true }),
    );
    if (!saved) return;
    release();
    openBill(id, 'dismissTo');
  });

  const credit = !note || note instanceof AppError ? 0 : note.grandTotal;
  return (
    <FormScreen
      title={t('returns.title', { number: bill.number })}
      footer={<CreditTotal bill={bill} credit={credit} otherDues={otherDues} onSave={submit} />}
    >
      {bill.seller.scheme === 'regular' &&
        !isWithSupplier(bill) &&
        isTooLateForTax(bill.date, day instanceof AppError ? today : day) && (
          <Banner tone="warning" text={t('returns.late')} />
        )}
      <Choices
        label={t(`${words}.what`)}
        options={[
          { value: false, label: t(`${words}.byQuantity`) },
          { value: true, label: t(`${words}.byAmount`) },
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
          bill={bill}
          sellable={restocks[position] ? !spoiled.includes(position) : null}
          setSellable={setSellable}
        />
      ))}
      <DayField control={control} name="date" label={t('returns.date')} />
      <TextField control={control} name="notes" label={t('returns.reason')} keypad="lines" optional />
    </FormScreen>
  );
}

function confirmClearing(bill: Bill, names: string[]): Promise<boolean> {
  return confirm({
    title: t('returns.clearTitle', { names: names.join(', ') }),
    body: t(`${returnWords(bill)}.clearBody`),
    yes: t('returns.clear'),
    no: t('common.keepIt'),
    danger: true,
  });
}
