import { dotted } from '@/domain/format';
import { html } from './html';
import { pageHtml } from './page';
import { tableHtml } from './table-html';
import type { BillView, Payment, Row } from './view-types';

/** The bill as an A4 page. */
export function billHtml(view: BillView): string {
  return pageHtml(
    { ...view, runningFoot: dotted(view.number, view.stamp) },
    html`${view.declaration && html`<p class="declaration">${view.declaration}</p>`}
      ${view.stamp && html`<p class="stamp">${view.stamp}</p>`} ${heading(view)} ${parties(view)}
      ${tableHtml(view.wide.items)}
      <section class="closing">
        ${figures(view)} ${signing(view)}
        ${view.footer && html`<footer class="quiet prose">${view.footer}</footer>`}
      </section>`,
  );
}

export const quiet = (text: string) => html`<p class="quiet">${text}</p>`;
const labelled = ({ label, value }: Row) => [html`<h3>${label}</h3>`, html`<p class="prose">${value}</p>`];

function heading({ seller, title, copyLabel, number, date }: BillView) {
  return html`<header class="split">
    <div>
      <h1>${seller.name}</h1>
      ${seller.details.map(quiet)} ${seller.gstin && html`<p class="strong">${seller.gstin}</p>`}
    </div>
    <div class="end">
      <h2>${title}</h2>
      ${copyLabel && html`<h3>${copyLabel}</h3>`}
      <p class="lead">${number}</p>
      ${quiet(date)}
    </div>
  </header>`;
}

function parties({ buyer, facts, labels }: BillView) {
  return html`<section class="split parties">
    <div>
      <h3>${labels.buyer}</h3>
      <p class="lead">${buyer.name}</p>
      ${buyer.details.map(quiet)}
    </div>
    <div class="end">${facts.map(labelled)}</div>
  </section>`;
}

function figures({ wide, total, amountInWords, notes, labels }: BillView) {
  return html`<div class="split">
    <div>
      ${wide.taxes && tableHtml(wide.taxes)}
      ${labelled({ label: labels.amountInWords, value: amountInWords })}
      ${notes && labelled({ label: labels.notes, value: notes })}
    </div>
    ${totalsHtml(wide.summary, total)}
  </div>`;
}

export function totalsHtml(steps: Row[], total: Row) {
  const step = ({ label, value }: Row) =>
    html`<tr>
      <td class="label quiet">${label}</td>
      <td class="figure">${value}</td>
    </tr>`;
  return html`<div class="totals">
    <table>
      ${steps.map(step)}
    </table>
    <p class="total"><span>${total.label}</span> <span>${total.value}</span></p>
  </div>`;
}

function payTo({ qrImage, caption, upiLine }: Payment) {
  return [
    qrImage && html`<img src="${qrImage}" alt="" />`,
    html`<div>${caption && html`<p class="lead">${caption}</p>`} ${upiLine && html`<p>${upiLine}</p>`}</div>`,
  ];
}

function signing({ payment, signatory }: BillView) {
  if (!payment && !signatory) return null;
  return html`<div class="split signing">
    <div class="payment">${payment && payTo(payment)}</div>
    ${
      signatory &&
      html`<div class="end">
        <p>${signatory.signedFor}</p>
        <p class="signature quiet">${signatory.caption}</p>
      </div>`
    }
  </div>`;
}
