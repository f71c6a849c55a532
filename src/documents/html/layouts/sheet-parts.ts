// The pieces that the layouts of a bill on A4 and A5 share.
import {
  breakUpHtml,
  duesHtml,
  footerHtml,
  labelled,
  mutedLine,
  payToHtml,
  signatoryHtml,
  totalsHtml,
} from '@/documents/html/bill-parts';
import { html, type Markup } from '@/documents/html/html';
import { tableHtml } from '@/documents/html/table-html';
import type { BillView, Row } from '@/documents/views/types';

/** What sets one layout apart. The items and all below them are the same markup in each. */
export interface SheetLayout {
  /** Everything above the items. */
  head(view: BillView, copyLabel: string | null): Markup;
  /** Goes after the page's own style. */
  style: Markup;
}

export const inlineRow = ({ label, value }: Row) =>
  html`<p><span class="quiet">${label}</span> <span class="strong">${value}</span></p>`;

export const againstHtml = ({ against }: BillView) => against && html`<p class="strong">${against}</p>`;

/** The buyer, and where the goods go if that is elsewhere. */
export const partiesHtml = ({ buyer, shipTo, labels }: BillView) => [
  html`<div class="party">
    <h3>${labels.buyer}</h3>
    <p class="lead">${buyer.name}</p>
    ${buyer.details.map(mutedLine)}
  </div>`,
  shipTo &&
    html`<div class="party">
      <h3>${shipTo.label}</h3>
      ${shipTo.details.map(mutedLine)}
    </div>`,
];

/** The totals and the QR are never split. Notes and terms can be too long to share their page, so they run on below. */
export function bodyHtml(view: BillView) {
  const { notes, terms, labels } = view;
  const prose = [
    notes && labelled({ label: labels.notes, value: notes }),
    terms && labelled({ label: terms.label, value: terms.lines.join('\n') }),
  ];
  const hasProse = prose.some(Boolean);
  return html`<section class="items">${tableHtml(view.wide.items)}</section>
    <section class="closing">${figuresHtml(view)} ${!hasProse && footerHtml(view)}</section>
    ${
      hasProse &&
      html`<section class="notes">
        <div class="words">${prose}</div>
        ${footerHtml(view)}
      </section>`
    }`;
}

/** The QR stands below the amount in words, so that a tall one shares its height with the totals and the signature. */
function figuresHtml(view: BillView) {
  const { wide, total, amountInWords, labels, payment, bank, signatory } = view;
  const bankHtml =
    bank &&
    html`<div class="bank">
      <h3>${bank.label}</h3>
      ${bank.rows.map(inlineRow)}
    </div>`;
  return html`<div class="split figures">
    <div class="column">
      <div>
        ${wide.taxes && tableHtml(wide.taxes, 0.6)}
        <div class="in-words">${labelled({ label: labels.amountInWords, value: amountInWords })}</div>
      </div>
      ${(payment || bank) && html`<div class="payment">${payment ? payToHtml(payment, bankHtml) : bankHtml}</div>`}
    </div>
    <div class="column totals">
      ${totalsHtml(wide.summary, total, html`${breakUpHtml(wide.breakUp)} ${duesHtml(view)}`)}
      ${signatory && signatoryHtml(signatory)}
    </div>
  </div>`;
}
