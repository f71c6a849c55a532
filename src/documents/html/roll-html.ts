import { rowText, smallPrint } from '@/documents/text/message';
import type { BillView, LineView } from '@/documents/views/types';
import { joinWithDots } from '@/domain/base/format';
import {
  breakUpHtml,
  duesHtml,
  footerHtml,
  logoHtml,
  noticesHtml,
  payToHtml,
  mutedLine,
  signatoryHtml,
  totalsHtml,
} from './bill-parts';
import { html } from './html';

const lineHtml = ({ name, quantityAndRate, detail, gross }: LineView) =>
  html`<div class="line">
    ${quantityAndRate && html`<p class="strong">${name}</p>`}
    <p class="ends"><span>${quantityAndRate || name}</span> <span>${gross}</span></p>
    ${detail && html`<small>${detail}</small>`}
  </div>`;

const labelledHtml = (label: string, lines: string[]) =>
  html`<section>
    <p class="strong">${label}</p>
    ${lines.map(mutedLine)}
  </section>`;

/** The bill in one column, for a receipt printer. */
export function rollHtml(view: BillView, copyLabel: string | null) {
  const { seller, buyer, shipTo, facts, payment, bank, terms, notes, signatory, slip } = view;
  return html`${noticesHtml(view)}
    <header>
      ${logoHtml(view.logo)}
      <h1>${seller.name}</h1>
      ${seller.details.map(mutedLine)} ${seller.gstin && html`<p class="strong">${seller.gstin}</p>`}
      <h2>${view.title}</h2>
      ${copyLabel && html`<h3>${copyLabel}</h3>`}
    </header>
    <section>
      <p class="ends strong"><span>${view.labels.number}</span> <span>${view.number}</span></p>
      <p class="ends"><span>${view.labels.date}</span> <span>${joinWithDots(view.date, slip.time)}</span></p>
      ${view.against && html`<p>${view.against}</p>`}
      <p>${buyer.name}</p>
      ${buyer.details.map(mutedLine)}
    </section>
    ${shipTo && labelledHtml(shipTo.label, shipTo.details)}
    <section>${view.lines.map(lineHtml)}</section>
    <section>
      <small>${slip.itemCount}</small>
      ${totalsHtml(view.summary, view.total, html`${breakUpHtml(view.breakUp)} ${duesHtml(view)}`)}
      ${slip.saved && html`<p class="saved strong">${slip.saved}</p>`}
    </section>
    ${
      facts.length > 0 &&
      html`<section>${smallPrint(view).map((fact) => html`<small>${fact}</small>`)}</section>`
    }
    ${notes && html`<section class="prose">${notes}</section>`}
    ${payment && html`<section class="payment">${payToHtml(payment)}</section>`}
    ${bank && labelledHtml(bank.label, bank.rows.map(rowText))}
    ${terms && labelledHtml(terms.label, terms.lines)}
    ${signatory && html`<section>${signatoryHtml(signatory)}</section>`} ${footerHtml(view)}`;
}
