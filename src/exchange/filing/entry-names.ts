// What an accountant calls an entry.
import {
  entryKindOf,
  isOwnPurpose,
  roleOfEntry,
  type Entry,
  type EntryKind,
  type EntryMethod,
  type OwnPurpose,
} from '@/domain/money/entry';
import type { Role } from '@/domain/parties/role';

const OWN: Record<OwnPurpose, string> = {
  expense: 'Expense',
  ownerIn: 'Put in by the owner',
  ownerOut: 'Drawn by the owner',
  toBank: 'Cash paid into the bank',
  fromBank: 'Cash drawn from the bank',
};

const WITH_PARTY: Record<Role, Record<EntryKind, string>> = {
  customer: {
    payment: 'Received from customer',
    refund: 'Refund to customer',
    settlement: 'Discount allowed',
  },
  supplier: { payment: 'Paid to supplier', refund: 'Refund from supplier', settlement: 'Discount received' },
};

export const entryName = (entry: Entry): string =>
  isOwnPurpose(entry.purpose) ? OWN[entry.purpose] : WITH_PARTY[roleOfEntry(entry)][entryKindOf(entry)];

export const METHOD_NAMES: Record<EntryMethod, string | null> = {
  cash: 'Cash',
  upi: 'UPI',
  card: 'Card',
  bank: 'Bank',
  cheque: 'Cheque',
  settlement: null,
};

export const expenseName = ({ category }: Entry): string => category || 'Other';
