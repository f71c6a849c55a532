import type { Day } from '@/domain/base/dates';
import { formatMoney } from '@/domain/base/format';
import type { Business } from '@/domain/business/business';
import type { Entry } from '@/domain/money/entry';
import type { Method } from '@/domain/money/payments';
import type { Customer } from '@/domain/parties/customer';
import type { Role } from '@/domain/parties/role';
import type { Bill } from '@/domain/sales/bill';
import { billWords } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { isolated } from './isolated';
import { buyerView, sellerView } from './party-view';
import type { Row } from './types';

export interface Receipt {
  /** A customer's, unless it is given. A supplier is told what they were paid. */
  role?: Role;
  entry: Pick<Entry, 'date' | 'amount' | 'note'> & { method: Method };
  /** The bill that the money was noted on. Null for money on the customer's account. */
  bill: Pick<Bill, 'number' | 'date'> | null;
  /** Null for a cash customer. */
  customer: Pick<Customer, 'name' | 'address' | 'phone' | 'gstin' | 'balance'> | null;
}

export type ReceiptView = ReturnType<typeof receiptView>;

const NO_CONTACT = { address: '', phone: '', gstin: '' };

/** A payment or a refund as ready-to-print text. The balance is today's, so it names its own day. */
export function receiptView(
  { role = 'customer', entry, bill, customer }: Receipt,
  business: Business,
  today: Day,
) {
  const t = wordsFor(role, billWords(business));
  const kind = entry.amount < 0 ? 'refund' : 'payment';
  const paise = Math.abs(entry.amount);
  const [title, date] = [t(`receipt.title.${kind}`), formatDay(entry.date, t)];
  const name = customer?.name ?? t('common.cashCustomer');
  const facts: Row[] = [
    { label: t('receipt.method'), value: t(`pay.${entry.method}`) },
    { label: t('receipt.note'), value: isolated(entry.note) },
    {
      label: t('receipt.bill'),
      value: bill ? t('receipt.billOf', { number: bill.number, date: formatDay(bill.date, t) }) : '',
    },
  ];
  return {
    language: t.tag(),
    colour: business.colour,
    title,
    date,
    fileName: `${title} ${name} ${date}`,
    seller: sellerView(isolated(business), t),
    customer: {
      label: t(`receipt.party.${kind}`),
      ...buyerView(isolated(name), isolated(customer ?? NO_CONTACT), t),
    },
    facts: facts.filter(({ value }) => value !== ''),
    total: { label: t(`receipt.amount.${kind}`), value: formatMoney(paise) },
    inWords: { label: t('document.amountInWords'), value: t.amountInWords(paise) },
    balance: customer && {
      label: t(customer.balance < 0 ? 'receipt.advanceOn' : 'receipt.dueOn', { day: formatDay(today, t) }),
      value: formatMoney(Math.abs(customer.balance)),
    },
    signatory: {
      signedFor: t('document.signedFor', { name: isolated(business.name) }),
      caption: t('document.signatory'),
    },
    thanks: t('account.thanks'),
  };
}
