// The pieces of HTML that the A4 and A5 bill, the roll bill, the statement and the receipt share.
import type { Balance, BillView, BreakUp, Party, Payment, Qr, Row } from '@/documents/views/types';
import { html, type Markup } from './html';

export const mutedLine = (text: string) => html`<p class="quiet">${text}</p>`;

export const logoHtml = (logo: string | null) => logo && html`<img class="logo" src="${logo}" alt="" />`;

export function letterheadHtml(seller: Party, logo: string | null) {
  return html`<div class="letterhead">
    ${logoHtml(logo)}
    <div>
      <h1>${seller.name}</h1>
      ${seller.details.map(mutedLine)} ${seller.gstin && html`<p class="strong">${seller.gstin}</p>`}
    </div>
  </div>`;
}

export const labelled = ({ label, value }: Row) => [
  html`<h3>${label}</h3>`,
  html`<p class="prose">${value}</p>`,
];

export const noticesHtml = ({ declaration, stamp }: BillView) => [
  declaration && html`<p class="declaration">${declaration}</p>`,
  stamp && html`<p class="stamp">${stamp}</p>`,
];

export const footerHtml = ({ footer }: BillView) =>
  footer && html`<footer class="quiet prose">${footer}</footer>`;

export function stepsHtml(steps: Row[]) {
  const step = ({ label, value }: Row) =>
    html`<tr>
      <td class="label quiet">${label}</td>
      <td class="figure">${value}</td>
    </tr>`;
  return html`<table>
    ${steps.map(step)}
  </table>`;
}

const sumHtml = (kind: 'total' | 'due', { label, value }: Row) =>
  html`<p class="${kind}"><span>${label}</span> <span>${value}</span></p>`;

export function totalsHtml(steps: Row[], total: Row, below?: Markup | null) {
  return html`<div class="totals">${stepsHtml(steps)} ${sumHtml('total', total)} ${below}</div>`;
}

export const breakUpHtml = (breakUp: BreakUp | null) =>
  breakUp && html`<div class="break-up"><small>${breakUp.caption}</small> ${stepsHtml(breakUp.rows)}</div>`;

const balanceHtml = ({ steps, due }: Balance) => html`${stepsHtml(steps)} ${sumHtml('due', due)}`;

/** What is due on the bill, and then on the customer's whole account. */
export function duesHtml({ balance, tab }: Pick<BillView, 'balance' | 'tab'>) {
  return html`${balance && balanceHtml(balance)}
  ${tab && html`<div class="tab"><small>${tab.caption}</small> ${balanceHtml(tab)}</div>`}`;
}

function qrHtml(qr: Qr) {
  if ('image' in qr) return html`<img class="qr" src="${qr.image}" alt="" />`;
  return html`<svg class="qr" viewBox="${`0 0 ${qr.side} ${qr.side}`}"><path d="${qr.path}" /></svg>`;
}

export function payToHtml({ qr, caption, upiLine }: Payment, below?: Markup | null) {
  return [
    qr && qrHtml(qr),
    html`<div>
      ${caption && html`<p class="lead">${caption}</p>`} ${upiLine && html`<p>${upiLine}</p>`} ${below}
    </div>`,
  ];
}

export function signatoryHtml({ signedFor, signature, caption }: NonNullable<BillView['signatory']>) {
  return html`<div class="end signatory">
    <p>${signedFor}</p>
    <div class="autograph">${signature && html`<img src="${signature}" alt="" />`}</div>
    <p class="signature quiet">${caption}</p>
  </div>`;
}
