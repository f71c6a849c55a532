// A customer's account: what was charged and paid, in order, with the balance after each.
import { sumOf } from '@/domain/base/amounts';
import type { Day, Period } from '@/domain/base/dates';
import type { Method } from '@/domain/money/payments';

export interface AccountEntry {
  id: string;
  date: Day;
  at: number;
  what: 'bill' | 'cancelled' | 'creditNote' | 'payment' | 'refund' | 'waiver' | 'reversal' | 'move';
  means: Method | 'waiver' | null;
  /** The bill or note that it is, or that it was taken on. */
  billId: string | null;
  number: string | null;
  /** The first few things on a bill or a note. */
  items: string | null;
  /** Set while it can be reversed. */
  receiptId: string | null;
  /** Positive when the customer comes to owe more. */
  amount: number;
}

export type AccountRow = AccountEntry & { balance: number };

/** Entries of one moment keep their order, so pass bills before their payments. */
export function withBalances(opening: number, entries: AccountEntry[]): AccountRow[] {
  let balance = opening;
  return [...entries]
    .sort((a, b) => (a.date === b.date ? a.at - b.at : a.date < b.date ? -1 : 1))
    .map((entry) => ({ ...entry, balance: (balance += entry.amount) }));
}

export interface Statement {
  period: Period;
  broughtForward: number;
  rows: AccountRow[];
  charged: number;
  /** All that lowered the balance, less reversals and refunds. */
  paid: number;
  closing: number;
}

export function statementOf(opening: number, account: AccountRow[], period: Period): Statement {
  const broughtForward = account.filter(({ date }) => date < period.from).at(-1)?.balance ?? opening;
  const rows = account.filter(({ date }) => date >= period.from && date <= period.to);
  const charged = sumOf(rows, ({ what, amount }) => (what === 'bill' ? amount : 0));
  const paid = sumOf(rows, ({ what, amount }) => (what === 'bill' ? 0 : -amount));
  return { period, broughtForward, rows, charged, paid, closing: broughtForward + charged - paid };
}
