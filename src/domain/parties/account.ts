// A customer's account: what was charged and paid, in order, with the balance after each.
import { sumOf } from '@/domain/base/amounts';
import type { Day, Period } from '@/domain/base/dates';
import type { EntryKind, EntryMethod } from '@/domain/money/entry';

/** A document or an entry, by its id. */
export interface AccountLine {
  id: string;
  date: Day;
  at: number;
  what: 'bill' | 'cancelled' | 'creditNote' | EntryKind;
  /** Null for a document. */
  method: EntryMethod | null;
  /** Of the document, or of the bill that the entry was noted on. */
  number: string | null;
  /** The first few things on a document, or an entry's note. */
  items: string | null;
  voided: boolean;
  /** Positive when the customer comes to owe more. */
  amount: number;
}

export type AccountRow = AccountLine & { balance: number };

/** Lines of one moment keep their order, so pass bills before their payments. */
export function withBalances(opening: number, lines: AccountLine[]): AccountRow[] {
  let balance = opening;
  return [...lines]
    .sort((a, b) => (a.date === b.date ? a.at - b.at : a.date < b.date ? -1 : 1))
    .map((line) => ({ ...line, balance: (balance += line.amount) }));
}

export interface Statement {
  period: Period;
  broughtForward: number;
  rows: AccountRow[];
  charged: number;
  /** All that lowered the balance, less refunds. */
  paid: number;
  closing: number;
}

export function statementOf(opening: number, account: AccountRow[], period: Period): Statement {
  const broughtForward = account.filter(({ date }) => date < period.from).at(-1)?.balance ?? opening;
  // A voided entry or a lapsed settlement is the owner's own trail, and is not sent to the customer.
  const counts = ({ method, amount }: AccountRow) => method === null || amount !== 0;
  const rows = account.filter((row) => row.date >= period.from && row.date <= period.to && counts(row));
  const charged = sumOf(rows, ({ what, amount }) => (what === 'bill' ? amount : 0));
  const paid = sumOf(rows, ({ what, amount }) => (what === 'bill' ? 0 : -amount));
  return { period, broughtForward, rows, charged, paid, closing: broughtForward + charged - paid };
}

/** One thing at one price, less what was returned of it. */
export interface Had {
  name: string;
  unit: string;
  ratePaise: number;
  qtyMilli: number;
  /** Before discounts, and before GST that is extra. */
  gross: number;
}

export interface FullStatement extends Statement {
  had: Had[];
  /** The period's bills, less its credit notes. */
  hadTotal: number;
  /** The bills with no payment noted, which the balance leaves out. */
  unmarked: { number: string; date: Day; owed: number }[];
}

/** A period that is still running ends today, so that a statement names no day in the future. */
export function upToToday({ from, to }: Period, today: Day): Period {
  return { from, to: to > today && from <= today ? today : to };
}
