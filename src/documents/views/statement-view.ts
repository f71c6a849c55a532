import { sumOf } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';
import { formatAmount, formatMoney, formatMoneyShort } from '@/domain/base/format';
import type { Business, Payee } from '@/domain/business/business';
import type { AccountLine, FullStatement } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';
import { billWords, t as appLanguage, type Translate } from '@/i18n';
import { formatDay, formatDayShort, formatPeriod } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { hadView } from './had-view';
import { isolated } from './isolated';
import { buyerView, sellerView } from './party-view';
import { paymentView } from './payment-view';
import type { Table } from './types';

/** "Bill TC-0042", or "Payment, UPI". */
export function entryWords(
  { what, method, number }: Pick<AccountLine, 'what' | 'method' | 'number'>,
  t: Translate = appLanguage,
): string {
  if (!method) return `${t(`account.what.${what}`)} ${number}`;
  return [t(`account.what.${what}`), method !== 'settlement' && t(`pay.${method}`), number]
    .filter(Boolean)
    .join(', ');
}

/** From the earlier balance to the closing one. What was billed is the total of what was had, so that the two agree. */
function summaryOf({ broughtForward, charged, paid, rows, hadTotal }: FullStatement, t: Translate) {
  const returned = sumOf(rows, ({ what, amount }) => (what === 'creditNote' ? -amount : 0));
  const notNoted = hadTotal - (charged - returned);
  return [
    { label: t('account.broughtForward'), paise: broughtForward },
    { label: t(returned === 0 ? 'account.charged' : 'account.chargedLessReturns'), paise: hadTotal },
    ...(notNoted === 0 ? [] : [{ label: t('account.notNoted'), paise: notNoted }]),
    { label: t(returned === 0 ? 'account.paid' : 'account.paidOrSettled'), paise: paid - returned },
  ].map(({ label, paise }) => ({ label, value: formatMoney(paise) }));
}

export type StatementView = ReturnType<typeof statementView>;

export function statementView(
  statement: FullStatement,
  customer: Customer,
  business: Business,
  payee: Payee,
) {
  const t = wordsFor(customer.role, billWords(business));
  const { rows, closing, had, hadTotal, unmarked } = isolated(statement);
  const { balance } = customer;
  const title = t('account.statement');
  const figure = (paise: number) => ({ text: paise === 0 ? '' : formatAmount(paise) });
  const day = (date: Day) => ({ text: formatDay(date, t).replaceAll(' ', '\u00a0') });
  const table: Table = {
    columns: [
      { heading: t('account.date'), kind: 'label' },
      { heading: t('account.entry'), kind: 'name' },
      ...(['charged', 'paid', 'balance'] as const).map((name) => ({
        heading: t(`account.${name}`),
        kind: 'figure' as const,
      })),
    ],
    rows: [
      [
        day(statement.period.from),
        { text: t('account.broughtForward') },
        figure(0),
        figure(0),
        { text: formatAmount(statement.broughtForward) },
      ],
      ...rows.map((row) => [
        day(row.date),
        { text: entryWords(row, t), note: row.items ?? undefined },
        figure(row.what === 'bill' ? row.amount : 0),
        figure(row.what === 'bill' ? 0 : -row.amount),
        { text: formatAmount(row.balance) },
      ]),
    ],
  };
  return {
    language: t.tag(),
    colour: business.colour,
    title,
    fileName: `${title} ${customer.name} ${formatDay(statement.period.to, t)}`,
    period: formatPeriod(statement.period, t),
    seller: sellerView(isolated(business), t),
    customer: buyerView(isolated(customer.name), isolated(customer), t),
    had: hadView({ had, hadTotal }, t),
    entriesHeading: t('account.entries'),
    table,
    unmarked: unmarked.length > 0 && {
      caption: t('account.unmarked'),
      rows: unmarked.map(({ date, number, owed }) => ({
        label: `${formatDayShort(date, t)}, ${entryWords({ what: 'bill', method: null, number }, t)}`,
        value: formatMoneyShort(owed),
      })),
    },
    /** For a message, in place of the table. */
    entries: rows.map((row) => ({
      label: `${formatDayShort(row.date, t)}, ${entryWords(row, t)}`,
      value: formatMoneyShort(row.amount),
    })),
    summary: summaryOf(statement, t),
    closing: {
      label: t(closing < 0 ? 'account.advance' : 'account.due'),
      value: formatMoney(Math.abs(closing)),
    },
    // Without it, last month's statement would ask again for what has been paid since.
    today:
      balance !== closing &&
      t(balance < 0 ? 'account.advanceToday' : 'account.dueToday', {
        amount: formatMoney(Math.abs(balance)),
      }),
    payment: balance > 0 && customer.role === 'customer' ? paymentView(payee, balance, undefined, t) : null,
  };
}
