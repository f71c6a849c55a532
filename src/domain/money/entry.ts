import type { Day } from '@/domain/base/dates';
import type { Role } from '@/domain/parties/role';
import { METHODS } from './payments';

/** "Settle for less" is stored and corrected like money, but no sum of money counts it. */
export const ENTRY_METHODS = [...METHODS, 'settlement'] as const;
export type EntryMethod = (typeof ENTRY_METHODS)[number];

/** Which way an amount above zero moves money: in, or out. */
export type Direction = 1 | -1;

/** Money that has no party: an expense, the owner's own money, and cash taken to or from the bank. */
export const OWN_PURPOSES = ['expense', 'ownerIn', 'ownerOut', 'toBank', 'fromBank'] as const;
export type OwnPurpose = (typeof OWN_PURPOSES)[number];

export const DIRECTIONS: Record<Role | OwnPurpose, Direction> = {
  customer: 1,
  supplier: -1,
  expense: -1,
  ownerIn: 1,
  ownerOut: -1,
  toBank: -1,
  fromBank: 1,
};

/** What the money was for. A purchase counts as a bill, and a supplier has an account as a customer does. */
export const PURPOSES = ['bill', 'account', ...OWN_PURPOSES] as const;
export type Purpose = (typeof PURPOSES)[number];

export const isOwnPurpose = (purpose: Purpose): purpose is OwnPurpose =>
  purpose !== 'bill' && purpose !== 'account';

export const isBankMove = (purpose: Purpose): boolean => purpose === 'toBank' || purpose === 'fromBank';

/** The app keeps no bank balance, so a move to or from the bank is known only by its cash. */
export function checkMethodFits({ purpose, method }: Pick<Entry, 'purpose' | 'method'>): void {
  if (isBankMove(purpose) && method !== 'cash') throw new Error('Only cash goes to or from the bank');
}

/** What the entry adds to the day's money. */
export const flowOf = ({ amount, direction }: Pick<Entry, 'amount' | 'direction'>): number =>
  amount * direction;

/** For an entry on a bill or an account. */
export const roleOfEntry = ({ direction }: Pick<Entry, 'direction'>): Role =>
  direction === DIRECTIONS.customer ? 'customer' : 'supplier';

/** What the owner can put right on an entry. */
export interface EntryDetails {
  date: Day;
  /** Negative only for a refund. So a payment lowers a balance, whether a customer's or a supplier's. */
  amount: number;
  method: EntryMethod;
  /** Such as a cheque's number. */
  note: string;
  /** Null for money on a bill that names nobody, and for the business's own. */
  partyId: string | null;
  /** What an expense was for. Blank on any other entry. */
  category: string;
}

/** One real movement of money, or one settlement. The app never splits, moves or invents one. */
export interface Entry extends EntryDetails {
  id: string;
  businessId: string;
  purpose: Purpose;
  direction: Direction;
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

export function entryDetailsOf({
  date,
  amount,
  method,
  note,
  partyId,
  category,
}: EntryDetails): EntryDetails {
  return { date, amount, method, note, partyId, category };
}
