import type { BillView } from '@/documents/views/types';
import { joinWithDots } from '@/domain/base/format';
import { isRoll, type Copy, type Paper } from '@/domain/sales/paper';
import {
  breakUpHtml,
  duesHtml,
  footerHtml,
  labelled,
  letterheadHtml,
  noticesHtml,
  payToHtml,
  mutedLine,
  signatoryHtml,
  totalsHtml,
} from './bill-parts';
import { html } from './html';
import { pageHtml } from './page';
import { rollHtml } from './roll-html';
import { tableHtml } from './table-html';

export interface PrintChoice {
  paper: Paper;
  /** Each copy starts a new page. A bill that has no copy labels is printed once. */
  copies: readonly Copy[];
}

export function billHtml(
  view: BillView,
  { paper = 'a4', copies = ['original'] }: Partial<PrintChoice> = {},
): string {
  const { copyLabels } = view;
  const labels = copyLabels ? copies.map((copy) => copyLabels[copy]) : [null];
  const draw = isRoll(paper) ? rollHtml : sheetHtml;
  // Page numbers run through all the copies, so with several, "1 / 3" would make a complete copy look like a part.
  const runningFoot = labels.length === 1 ? joinWithDots(view.number, view.stamp) : null;
  return pageHtml(
    { ...view, paper, runningFoot },
    html`${labels.map((label) => html`<article>${draw(view, label)}</article>`)}`,
  );
}

/** The totals and the QR are never split. Notes can be too long to share their page, so they run on below. */
function sheetHtml(view: BillView, copyLabel: string | null) {
  const { notes, labels } = view;
  return html`${noticesHtml(view)} ${heading(view, copyLabel)} ${parties(view)} ${tableHtml(view.wide.items)}
    <section class="closing">${figures(view)} ${!notes && footerHtml(view)}</section>
    ${notes && html`<section class="notes">${labelled({ label: labels.notes, value: notes })} ${footerHtml(view)}</section>`}`;
}

function heading({ logo, seller, title, number, date, against }: BillView, copyLabel: string | null) {
  return html`<header class="split">
    ${letterheadHtml(seller, logo)}
    <div class="end">
      <h2>${title}</h2>
      ${copyLabel && html`<h3>${copyLabel}</h3>`}
      <p class="lead">${number}</p>
      ${mutedLine(date)} ${against && html`<p class="strong">${against}</p>`}
    </div>
  </header>`;
}

function parties({ buyer, facts, labels }: BillView) {
  return html`<section class="split parties">
    <div>
      <h3>${labels.buyer}</h3>
      <p class="lead">${buyer.name}</p>
      ${buyer.details.map(mutedLine)}
    </div>
    <div class="end">${facts.map(labelled)}</div>
  </section>`;
}

/** The QR stands below the amount in words, so that a tall one shares its height with the totals and the signature. */
function figures({ wide, total, balance, tab, amountInWords, labels, payment, signatory }: BillView) {
  return html`<div class="split">
    <div class="column">
      <div>
        ${wide.taxes && tableHtml(wide.taxes, 0.6)}
        ${labelled({ label: labels.amountInWords, value: amountInWords })}
      </div>
      ${payment && html`<div class="payment">${payToHtml(payment)}</div>`}
    </div>
    <div class="column totals">
      ${totalsHtml(wide.summary, total, html`${breakUpHtml(wide.breakUp)} ${duesHtml({ balance, tab })}`)}
      ${signatory && signatoryHtml(signatory)}
    </div>
  </div>`;
}
