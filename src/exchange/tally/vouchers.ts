// The books in double entry.
import type { NamedEntry } from '@/data/money/entries';
import type { PartyBalance } from '@/data/reports/books';
import type { RegisterRow } from '@/data/reports/register';
import { sumOf } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { totalOf } from '@/domain/gst/tax';
import {
  DIRECTIONS,
  flowOf,
  isBankMove,
  isOwnPurpose,
  roleOfEntry,
  type OwnPurpose,
} from '@/domain/money/entry';
import type { Role } from '@/domain/parties/role';
import { rulesOf } from '@/domain/sales/kinds';
import { entryName, expenseName, METHOD_NAMES } from '@/exchange/filing/entry-names';
import { expenseLedger, LEDGERS, taxLedger, tradeLedger, type Ledger } from './ledgers';

/** A debit is above zero, and a credit below. */
export interface Posting {
  ledger: Ledger;
  debit: number;
}

export interface Voucher {
  /** The same in every export, so that a second import replaces the voucher and does not double it. */
  id: string;
  type: 'Sales' | 'Credit Note' | 'Purchase' | 'Debit Note' | 'Receipt' | 'Payment' | 'Contra' | 'Journal';
  date: Day;
  reference: string | null;
  narration: string;
  /** On an invoice or a note, whose first posting is its party's. */
  document?: RegisterRow;
  postings: Posting[];
}

/** The ledger of a party, or of all who were not named. */
export type LedgerOf = (partyId: string | null, role: Role) => Ledger;

const TYPES = {
  customer: { sale: 'Sales', back: 'Credit Note' },
  supplier: { sale: 'Purchase', back: 'Debit Note' },
} as const;

const sentence = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(', ');

/** The debit comes first, whichever way the amount runs. */
function transfer(paise: number, debited: Ledger, credited: Ledger): Posting[] {
  if (paise < 0) return transfer(-paise, credited, debited);
  return [
    { ledger: debited, debit: paise },
    { ledger: credited, debit: -paise },
  ];
}

/** Where one rate of a document goes. GST that cannot be claimed is part of what the goods cost. */
function sharesOf(row: RegisterRow, role: Role): [Ledger, number][] {
  const { gstBp, taxable } = row;
  if (role === 'supplier' && (gstBp === null || !row.claimable)) return [[LEDGERS.purchases, totalOf(row)]];
  if (gstBp === null) return [[row.plainRefund ? LEDGERS.plainRefunds : LEDGERS.sales, taxable]];
  const heads = (['cgst', 'sgst', 'igst'] as const).filter((head) => row[head] !== 0);
  return [
    [tradeLedger(role, gstBp), taxable],
    ...heads.map((head): [Ledger, number] => [taxLedger(role, head, gstBp), row[head]]),
  ];
}

function invoice(rows: [RegisterRow, ...RegisterRow[]], party: Ledger): Voucher {
  const [document] = rows;
  const { id, date, number, supplierNumber, against, grandTotal, roundOff } = document;
  const { role, isReturn, balance: sign } = rulesOf(document);
  const side = DIRECTIONS[role];
  const shares = rows.flatMap((row) => sharesOf(row, role));
  const trade = groupsOf(shares, ([ledger]) => ledger.name).map((group) => ({
    ledger: group[0][0],
    debit: -side * sumOf(group, ([, paise]) => paise),
  }));
  return {
    id,
    type: TYPES[role][isReturn ? 'back' : 'sale'],
    date,
    // Tally's own numbering discards ours. On a purchase, the reference is what it matches with GSTR-2B.
    reference: (!isReturn && supplierNumber) || number,
    narration: sentence(number, against && `against ${against}`),
    document,
    postings: [
      { ledger: party, debit: side * sign * grandTotal },
      ...[
        ...trade.filter(({ ledger }) => !ledger.tax),
        ...trade.filter(({ ledger }) => ledger.tax),
        { ledger: LEDGERS.roundOff, debit: -side * sign * roundOff },
      ].filter(({ debit }) => debit !== 0),
    ],
  };
}

/** A document that was cancelled, or that moves nothing, has no voucher. */
export function documentVouchers(rows: RegisterRow[], ledgerOf: LedgerOf): Voucher[] {
  return groupsOf(rows, ({ id }) => id).flatMap((rates) => {
    const [{ id, date, number, status, partyId, unnoted }] = rates;
    const { role } = rulesOf(rates[0]);
    const party = ledgerOf(partyId, role);
    const vouchers = status === 'final' ? [invoice(rates, party)] : [];
    // The app neither assumes that it was paid nor counts it as a due, so it waits in suspense.
    if (partyId && unnoted !== 0)
      vouchers.push({
        id: `${id}-unnoted`,
        type: 'Journal',
        date,
        reference: number,
        narration: `No payment was noted on ${number}`,
        postings: transfer(DIRECTIONS[role] * unnoted, LEDGERS.unnoted, party),
      });
    return vouchers.filter(({ postings }) => postings.length > 1);
  });
}

const OWN_LEDGERS: Record<Exclude<OwnPurpose, 'expense'>, Ledger> = {
  ownerIn: LEDGERS.capital,
  ownerOut: LEDGERS.drawings,
  toBank: LEDGERS.bank,
  fromBank: LEDGERS.bank,
};

/** Where the entry's money came from, or went to. */
function otherSide(entry: NamedEntry, ledgerOf: LedgerOf): Ledger {
  if (!isOwnPurpose(entry.purpose)) return ledgerOf(entry.partyId, roleOfEntry(entry));
  return entry.purpose === 'expense' ? expenseLedger(expenseName(entry)) : OWN_LEDGERS[entry.purpose];
}

/** What the amount went into or out of. UPI, cards and cheques all end in the bank. */
function ownSide(entry: NamedEntry): Ledger {
  if (entry.method !== 'settlement') return entry.method === 'cash' ? LEDGERS.cash : LEDGERS.bank;
  return roleOfEntry(entry) === 'customer' ? LEDGERS.discountAllowed : LEDGERS.discountReceived;
}

function typeOf(entry: NamedEntry): Voucher['type'] {
  if (entry.method === 'settlement') return 'Journal';
  if (isBankMove(entry.purpose)) return 'Contra';
  return flowOf(entry) > 0 ? 'Receipt' : 'Payment';
}

export function entryVoucher(entry: NamedEntry, ledgerOf: LedgerOf): Voucher {
  const { id, date, method, billNumber, note } = entry;
  return {
    id: `${id}-money`,
    type: typeOf(entry),
    date,
    reference: billNumber,
    narration: sentence(entryName(entry), METHOD_NAMES[method], billNumber, note),
    postings: transfer(flowOf(entry), ownSide(entry), otherSide(entry, ledgerOf)),
  };
}

/** A master's opening balance would overwrite the one in Tally, so what stood before the period is a voucher. */
export function openingVoucher({ id, role, balance }: PartyBalance, date: Day, ledgerOf: LedgerOf): Voucher {
  return {
    id: `${id}-opening`,
    type: 'Journal',
    date,
    reference: null,
    narration: 'Balance brought forward',
    postings: transfer(DIRECTIONS[role] * balance, ledgerOf(id, role), LEDGERS.broughtForward),
  };
}
