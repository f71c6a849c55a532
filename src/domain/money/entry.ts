import type { Day } from '@/domain/base/dates';
import { METHODS } from './payments';

/** "Settle for less" is stored and corrected like money, but no sum of money counts it. */
export const ENTRY_METHODS = [...METHODS, 'settlement'] as const;
export type EntryMethod = (typeof ENTRY_METHODS)[number];

/** What the money was for: one bill, or a party's account. */
export const PURPOSES = ['bill', 'account'] as const;

/** What the owner can put right on an entry. */
export interface EntryDetails {
  date: Day;
  /** Positive when money comes in, and for a settlement. Negative for a refund. */
  amount: number;
  method: EntryMethod;
  /** Such as a cheque's number. */
  note: string;
  /** Null for money on a cash customer's bill. */
  partyId: string | null;
}

/** One real movement of money, or one settlement. The app never splits, moves or invents one. */
export interface Entry extends EntryDetails {
  id: string;
  businessId: string;
  purpose: (typeof PURPOSES)[number];
  /** The bill on which it was noted. It is remembered while the entry is on another party's account. */
  billId: string | null;
  /** On a refund, the credit note that caused it. */
  creditNoteId: string | null;
  /** On a settlement, the payment with which it was made. */
  madeWithId: string | null;
  recordedAt: number;
  /** Set once the owner has said that it never happened. It then counts nowhere. */
  voidedAt: number | null;
}

export type EntryKind = 'payment' | 'refund' | 'settlement';

export function entryKindOf({ method, amount }: Pick<Entry, 'method' | 'amount'>): EntryKind {
  if (method === 'settlement') return method;
  return amount < 0 ? 'refund' : 'payment';
}

export function entryDetailsOf({ date, amount, method, note, partyId }: EntryDetails): EntryDetails {
  return { date, amount, method, note, partyId };
}
