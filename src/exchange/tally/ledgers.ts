// The ledgers that vouchers name. Tally knows a ledger only by its name, so each must come out the same in every export.
import type { PartyBalance } from '@/data/reports/books';
import { searchKey, tidyLine } from '@/domain/base/text';
import type { Role } from '@/domain/parties/role';

/** The groups that every company in Tally starts with. */
const GROUPS = [
  'Bank Accounts',
  'Bank OD A/c',
  'Branch / Divisions',
  'Capital Account',
  'Cash-in-Hand',
  'Current Assets',
  'Current Liabilities',
  'Deposits (Asset)',
  'Direct Expenses',
  'Direct Incomes',
  'Duties & Taxes',
  'Fixed Assets',
  'Indirect Expenses',
  'Indirect Incomes',
  'Investments',
  'Loans & Advances (Asset)',
  'Loans (Liability)',
  'Misc. Expenses (ASSET)',
  'Provisions',
  'Purchase Accounts',
  'Reserves & Surplus',
  'Sales Accounts',
  'Secured Loans',
  'Stock-in-Hand',
  'Sundry Creditors',
  'Sundry Debtors',
  'Suspense A/c',
  'Unsecured Loans',
] as const;

export type TaxHead = 'cgst' | 'sgst' | 'igst';

export interface Ledger {
  name: string;
  group: (typeof GROUPS)[number];
  party?: Pick<PartyBalance, 'phone' | 'gstin' | 'address'>;
  /** On a ledger of GST. */
  tax?: { head: TaxHead; percent: number };
}

export const LEDGERS = {
  cash: { name: 'Cash', group: 'Cash-in-Hand' },
  bank: { name: 'Bank', group: 'Bank Accounts' },
  sales: { name: 'Sales', group: 'Sales Accounts' },
  plainRefunds: { name: 'Refunds that lower no tax', group: 'Sales Accounts' },
  purchases: { name: 'Purchases', group: 'Purchase Accounts' },
  roundOff: { name: 'Round Off', group: 'Indirect Expenses' },
  discountAllowed: { name: 'Discount Allowed', group: 'Indirect Expenses' },
  discountReceived: { name: 'Discount Received', group: 'Indirect Incomes' },
  capital: { name: 'Capital', group: 'Capital Account' },
  drawings: { name: 'Drawings', group: 'Capital Account' },
  unnoted: { name: 'Payment not noted', group: 'Suspense A/c' },
  broughtForward: { name: 'Balances brought forward', group: 'Suspense A/c' },
  customer: { name: 'Walk-in customers', group: 'Sundry Debtors' },
  supplier: { name: 'Unnamed suppliers', group: 'Sundry Creditors' },
} as const satisfies Record<string, Ledger>;

export function tradeLedger(role: Role, gstBp: number): Ledger {
  const { name, group } = role === 'customer' ? LEDGERS.sales : LEDGERS.purchases;
  return { name: `${name} ${gstBp / 100}%`, group };
}

export function taxLedger(role: Role, head: TaxHead, gstBp: number): Ledger {
  const percent = gstBp / (head === 'igst' ? 100 : 200);
  const name = `${role === 'customer' ? 'Output' : 'Input'} ${head.toUpperCase()} ${percent}%`;
  return { name, group: 'Duties & Taxes', tax: { head, percent } };
}

export const expenseLedger = (category: string): Ledger => ({
  name: `Expense - ${tidyLine(category)}`,
  group: 'Indirect Expenses',
});

/** Tally takes names that differ only in case, spaces or punctuation for one. */
const keyOf = (name: string) => searchKey(name).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** The keys of the names that the three functions above can make. */
const MADE_UP = /^((sales|purchases|(output|input)[csi]gst)\d+$|expense)/;
const RESERVED = [
  ...GROUPS,
  'Primary',
  'Profit & Loss A/c',
  ...Object.values(LEDGERS).map(({ name }) => name),
];
const ID_DIGITS = 4;

/**
 * By each party's id. Pass them oldest first: the first of a name keeps it, so that a newcomer renames nobody. The others
 * are told apart by what is their own, and not by a count, which a merge would shift.
 */
export function partyLedgers(parties: PartyBalance[]): Map<string, Ledger> {
  const taken = new Set(['', ...RESERVED.map(keyOf)]);
  const isFree = (name: string) => !taken.has(keyOf(name)) && !MADE_UP.test(keyOf(name));
  return new Map(
    parties.map((party) => {
      const [own, isCustomer] = [tidyLine(party.name), party.role === 'customer'];
      const marks = [!isCustomer && 'supplier', party.phone, party.gstin, party.id.slice(-ID_DIGITS)];
      const name =
        [own, ...marks.flatMap((mark) => (mark ? `${own} (${mark})` : []))].find(isFree) ??
        `${isCustomer ? 'Customer' : 'Supplier'} ${own} (${party.id})`;
      taken.add(keyOf(name));
      return [party.id, { name, group: LEDGERS[party.role].group, party }];
    }),
  );
}
