// Money that has no customer or supplier: an expense, the owner's own, and cash to or from the bank.
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { readCategories } from '@/data/cash-book/expenses';
import { voidEntries } from '@/data/money/correct-entry';
import { addOwnMoney, type OwnMoney } from '@/data/money/own-money';
import { formatMoneyShort } from '@/domain/base/format';
import type { OwnPurpose } from '@/domain/money/entry';
import { EntryCategory, methodActions, MoneySheet } from '@/features/payments';
import { t } from '@/i18n';
import { categoryName } from '@/i18n/expense-categories';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button, type ButtonKind } from '@/ui/controls/button';
import { showMenu } from '@/ui/overlays/menu';
import { notify, showError, withdrawUndo } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';

interface Closes {
  onClose(): void;
}

/** Saves the money, closes its sheet, and offers Undo. */
function useNoteMoney(onClose: () => void) {
  const [write, { id: businessId }] = [useWrite(), useBusiness()];
  return async (money: OwnMoney, what: string) => {
    await write((tx, moment) => addOwnMoney(tx, businessId, money, moment));
    onClose();
    notify(t('cashBook.own.noted', { what, amount: formatMoneyShort(money.amount) }), {
      label: t('common.undo'),
      onPress: () => void write((tx, { now }) => voidEntries(tx, [money.id], now)).catch(showError),
    });
  };
}

export function AddExpenseButton({
  kind = 'outlined',
  style,
}: {
  kind?: ButtonKind;
  style?: StyleProp<ViewStyle>;
}) {
  const [database, { id }] = [useDatabase(), useBusiness()];
  const add = useAction(async () => {
    // With several to note, the last one's Undo would cover the next amount.
    withdrawUndo();
    const categories = await database.read((db) => readCategories(db, id));
    await present((onDone) => <ExpenseSheet {...categories} onClose={() => onDone(null)} />);
  });
  return <Button kind={kind} label={t('cashBook.expense.add')} onPress={add} style={style} />;
}

function ExpenseSheet({ last, offered, onClose }: { last: string; offered: string[] } & Closes) {
  const [note, today] = [useNoteMoney(onClose), useToday()];
  const [category, setCategory] = useState(last);
  const what = category ? categoryName(category) : t('cashBook.own.what.expense');
  return (
    <MoneySheet
      title={t('cashBook.expense.add')}
      suggested={null}
      day={today}
      actions={methodActions()}
      underAmount={() => <EntryCategory offered={offered} value={category} onChange={setCategory} />}
      onSubmit={(money, method) => note({ ...money, purpose: 'expense', method, category }, what)}
      onClose={onClose}
    />
  );
}

type Move = Exclude<OwnPurpose, 'expense'>;
const MOVES: Move[] = ['ownerIn', 'ownerOut', 'toBank', 'fromBank'];

export function showOwnMoneyMenu(): Promise<void> {
  return showMenu(
    t('cashBook.own.title'),
    MOVES.map((purpose) => ({
      label: t(`cashBook.own.did.${purpose}`),
      run: () => present((onDone) => <MoveSheet purpose={purpose} onClose={() => onDone(null)} />),
    })),
  );
}

function MoveSheet({ purpose, onClose }: { purpose: Move } & Closes) {
  const [note, today] = [useNoteMoney(onClose), useToday()];
  const what = t(`cashBook.own.what.${purpose}`);
  return (
    <MoneySheet
      title={what}
      suggested={null}
      day={today}
      actions={[{ value: 'cash', label: t('common.save'), kind: 'main' }]}
      hint={() => t('cashBook.own.notProfit')}
      onSubmit={(money, method) => note({ ...money, purpose, method }, what)}
      onClose={onClose}
    />
  );
}
