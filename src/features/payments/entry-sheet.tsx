import { useState } from 'react';
import { correctSplit, restoreEntry } from '@/data/money/correct-entry';
import { formatDayFirst } from '@/domain/base/dates';
import { formatForTyping, formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { entryKindOf, isBankMove, isOwnPurpose, roleOfEntry, type EntryMethod } from '@/domain/money/entry';
import { entryForm } from '@/domain/money/payment-forms';
import { METHODS } from '@/domain/money/payments';
import { openBill } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { wordsFor } from '@/i18n/roles';
import { useReadOnce } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { Banner, Pending } from '@/ui/controls/status';
import { ChoiceField } from '@/ui/forms/choice-field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import { notify } from '@/ui/overlays/notice';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { EarlierVersions } from './earlier-versions';
import { EntryCategory } from './entry-category';
import { EntryCustomer } from './entry-customer';
import { entryName, entrySubject, entrySummary } from './entry-summary';
import { AmountField, NoteField, PaymentDayField } from './money-fields';
import { askWhichPartsMove } from './payment-day';
import { readEntry, type EntryPage } from './read-entry';
import { showReceipt } from './receipt-sheet';
import { useVoidEntries } from './use-void-entries';

/** Where the owner goes once the sheet has closed. */
type Next = 'receipt' | { billId: string };

/** Opens an entry, to be put right. `billInView` needs no button to open it. */
export async function openEntry(id: string, billInView?: string): Promise<void> {
  const next = await present<Next>((onDone) => (
    <EntrySheet id={id} billInView={billInView} onDone={onDone} />
  ));
  if (next === 'receipt') await showReceipt(id);
  else if (next) openBill(next.billId, 'push');
}

function EntrySheet({ id, billInView, onDone }: { id: string; billInView?: string } & Answers<Next>) {
  const read = useReadOnce((db) => readEntry(db, id));
  if (!read.data) {
    return read.error ? (
      <Sheet title={t('pay.payment')} onClose={() => onDone(null)}>
        <Pending {...read} />
      </Sheet>
    ) : null;
  }
  const Contents = read.data.entry.voidedAt === null ? LiveEntry : VoidedEntry;
  return <Contents page={read.data} billInView={billInView} onDone={onDone} />;
}

interface Props extends Answers<Next> {
  page: EntryPage;
  billInView?: string;
}

function LiveEntry({ page, billInView, onDone }: Props) {
  const { entry } = page;
  const [write, voidEntries] = [useWrite(), useVoidEntries()];
  const kind = entryKindOf(entry);
  const [customer, setCustomer] = useState(page.customer);
  const [category, setCategory] = useState(entry.category);
  const hasParty = !isOwnPurpose(entry.purpose);
  const partyId = customer?.id ?? null;
  const form = useSchemaForm(entryForm, {
    amount: formatForTyping(Math.abs(entry.amount)),
    date: formatDayFirst(entry.date),
    method: entry.method,
    note: entry.note,
  });
  const { control } = form;
  const dirty = form.formState.isDirty || partyId !== entry.partyId || category !== entry.category;

  const save = useSubmit(form, async (typed, next?: Next) => {
    const details = { ...typed, amount: typed.amount * Math.sign(entry.amount), partyId, category };
    const others = await askWhichPartsMove(page, typed.date);
    if (!others) return;
    if (dirty) await write((tx, { now }) => correctSplit(tx, entry.id, details, others, now));
    onDone(next ?? null);
  });

  const neverHappened = useAction(async () => {
    if (!(await voidEntries([entry]))) return;
    onDone(null);
    notify(t('entry.nowVoided', { amount: formatMoneyShort(Math.abs(entry.amount)) }));
  });

  return (
    <FormSheet
      title={entryName(entry)}
      dirty={dirty}
      onClose={() => onDone(null)}
      onSubmit={() => save()}
      submitLabel={t('common.save')}
      secondary={
        <Row style={[layout.grow, layout.stretch]}>
          <Button kind="danger" label={t('entry.void')} onPress={neverHappened} style={layout.grow} />
          <DoubleTapShield />
        </Row>
      }
    >
      <AmountField control={control} name="amount" />
      <PaymentDayField control={control} name="date" />
      {kind !== 'settlement' && !isBankMove(entry.purpose) && (
        <ChoiceField
          control={control}
          name="method"
          label={t('receipt.method')}
          options={METHODS.map((value) => ({ value: value as EntryMethod, label: t(`pay.${value}`) }))}
        />
      )}
      {hasParty && <EntryCustomer page={page} value={customer} onChange={setCustomer} />}
      {page.categories && <EntryCategory offered={page.categories} value={category} onChange={setCategory} />}
      <NoteField control={control} name="note" />
      {hasParty && (
        <Row wrap style={layout.stretch}>
          {kind !== 'settlement' && (
            <Button
              kind="tinted"
              label={wordsFor(roleOfEntry(entry))('entry.sendReceipt')}
              onPress={() => save('receipt')}
              style={layout.grow}
            />
          )}
          <BillButton page={page} billInView={billInView} onDone={(next) => next && save(next)} />
        </Row>
      )}
      <EarlierVersions versions={page.versions} />
    </FormSheet>
  );
}

function VoidedEntry({ page, billInView, onDone }: Props) {
  const { entry } = page;
  const write = useWrite();
  const { label, detail } = entrySummary({ ...entry, voidedAt: null });
  const restore = useAction(async () => {
    await write((tx, { now }) => restoreEntry(tx, entry.id, now));
    onDone(null);
    notify(t('entry.nowRestored', { amount: formatMoneyShort(Math.abs(entry.amount)) }));
  });
  return (
    <Sheet
      title={label}
      onClose={() => onDone(null)}
      footer={
        <>
          <Button label={t('entry.restore')} onPress={restore} />
          <DoubleTapShield />
        </>
      }
    >
      <Text color="secondary">{joinWithDots(entrySubject(entry), detail)}</Text>
      <Banner tone="bad" text={t('entry.voidedWhy')} />
      <BillButton page={page} billInView={billInView} onDone={onDone} />
      <EarlierVersions versions={page.versions} />
    </Sheet>
  );
}

function BillButton({ page: { entry, bill }, billInView, onDone }: Props) {
  if (!bill || entry.purpose !== 'bill' || bill.id === billInView) return null;
  return (
    <Button
      kind="tinted"
      label={wordsFor(roleOfEntry(entry))('returns.openBill', { number: bill.number })}
      onPress={() => onDone({ billId: bill.id })}
      style={layout.grow}
    />
  );
}
