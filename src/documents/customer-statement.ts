// A customer's statement, as a page or a message.
import type { AccountEntry, Statement } from '@/domain/account';
import type { Company, Payee } from '@/domain/company';
import type { Customer } from '@/domain/customer';
import type { Day } from '@/domain/dates';
import { formatAmount, formatMoney, formatMoneyShort } from '@/domain/format';
import { sumOf } from '@/domain/money';
import { billWords, t as appLanguage, type Translate } from '@/i18n';
import { formatDay, formatDayShort, formatPeriod } from '@/i18n/dates';
import { payToHtml, quiet, totalsHtml } from './bill-parts';
import { html } from './html';
import { message, rowText } from './message';
import { pageHtml } from './page';
import { buyerView, sellerView } from './party-view';
import { paymentView } from './payment-view';
import { tableHtml } from './table-html';
import type { Table } from './view-types';

/** A message travels in a link, and is read on a small screen. */
const BRIEF_ENTRIES = 40;

/** "Bill TC-0042", or "Payment, UPI". */
export function entryWords(
  { what, means, number }: Pick<AccountEntry, 'what' | 'means' | 'number'>,
  t: Translate = appLanguage,
): string {
  if (!means) return `${t(`account.what.${what}`)} ${number}`;
  return [t(`account.what.${what}`), means !== 'waiver' && t(`pay.${means}`), number]
    .filter(Boolean)
    .join(', ');
}

export type StatementView = ReturnType<typeof statementView>;

export function statementView(statement: Statement, customer: Customer, company: Company, payee: Payee) {
  const t = billWords(company);
  const { rows, closing } = statement;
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
  const earlier = rows.length > BRIEF_ENTRIES + 1 ? rows.slice(0, -BRIEF_ENTRIES) : [];
  const amount = formatMoneyShort(sumOf(earlier, (row) => row.amount));
  return {
    language: t.tag(),
    title,
    fileName: `${title} ${customer.name} ${formatDay(statement.period.to, t)}`,
    period: formatPeriod(statement.period, t),
    seller: sellerView(company, t),
    customer: buyerView(customer.name, customer, t),
    table,
    brief: [
      ...(earlier.length > 0 ? [t('account.earlier', { entries: earlier.length, amount })] : []),
      ...rows
        .slice(earlier.length)
        .map(
          (row) => `${formatDayShort(row.date, t)}, ${entryWords(row, t)}: ${formatMoneyShort(row.amount)}`,
        ),
    ],
    summary: (['broughtForward', 'charged', 'paid'] as const).map((name) => ({
      label: t(`account.${name}`),
      value: formatMoney(statement[name]),
    })),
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
    payment: balance > 0 ? paymentView(payee, balance, undefined, t) : null,
  };
}

export function statementText(view: StatementView): string {
  return message(
    [view.seller.name, `${view.title}: ${view.customer.name}`, view.period],
    view.brief,
    [...view.summary.map(rowText), `*${rowText(view.closing)}*`],
    [view.today, view.payment?.upiLine],
  );
}

export function statementHtml({ seller, customer, ...view }: StatementView): string {
  return pageHtml(
    { ...view, runningFoot: `${view.title} · ${customer.name}` },
    html`<header class="split">
        <div>
          <h1>${seller.name}</h1>
          ${seller.details.map(quiet)} ${seller.gstin && quiet(seller.gstin)}
        </div>
        <div class="end">
          <h2>${view.title}</h2>
          ${quiet(view.period)}
        </div>
      </header>
      <section class="split parties">
        <div>
          <p class="lead">${customer.name}</p>
          ${customer.details.map(quiet)}
        </div>
        <p class="end lead">${rowText(view.closing)}</p>
      </section>
      ${tableHtml(view.table)}
      <section class="closing split">
        <div>
          <p class="lead">${view.today}</p>
          ${view.payment && html`<div class="payment">${payToHtml(view.payment)}</div>`}
        </div>
        ${totalsHtml(view.summary, view.closing)}
      </section>`,
  );
}
