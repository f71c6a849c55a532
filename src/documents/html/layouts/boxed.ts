import { labelled, letterheadHtml } from '@/documents/html/bill-parts';
import { html } from '@/documents/html/html';
import { inTwos, referenceOf } from '@/documents/views/reference';
import type { Row } from '@/documents/views/types';
import { againstHtml, partiesHtml, type SheetLayout } from './sheet-parts';

const cellsHtml = (rows: Row[]) =>
  html`<div class="cells">${rows.map((row) => html`<div class="cell">${labelled(row)}</div>`)}</div>`;

/** Every part in a ruled box, as accounting programs print. A rule is one box's right or bottom edge. */
export const boxed: SheetLayout = {
  head: (view, copyLabel) =>
    html`<div class="title">
        <h2>${view.title}</h2>
        ${copyLabel && html`<h3>${copyLabel}</h3>`} ${againstHtml(view)}
      </div>
      <section class="boxes">
        <div class="band">
          <div class="half cell">${letterheadHtml(view.seller, view.logo)}</div>
          <div class="half stack">${inTwos([...referenceOf(view), ...view.facts]).map(cellsHtml)}</div>
        </div>
        <div class="band">${partiesHtml(view)}</div>
      </section>`,
  style: html`<style>
    body {
      line-height: 1.4;
    }
    .title {
      margin-bottom: 6pt;
      text-align: center;
    }
    h1 {
      font-size: 15pt;
    }
    .logo {
      height: 44pt;
      max-width: 66pt;
    }
    .declaration,
    .stamp,
    .total {
      border-radius: 0;
    }
    .boxes {
      border-top: 0.75pt solid var(--primary);
      border-left: 0.75pt solid var(--primary);
    }
    .band,
    .cells,
    .stack {
      display: flex;
    }
    .stack {
      flex-direction: column;
    }
    .cells {
      flex-grow: 1;
    }
    .half {
      width: 50%;
    }
    .party,
    .cells .cell {
      flex: 1;
      min-width: 0;
    }
    .cell,
    .party {
      padding: 5pt 7pt;
      border-right: 0.75pt solid var(--primary);
      border-bottom: 0.75pt solid var(--primary);
    }
    .cells .prose {
      font-weight: 700;
    }
    .grid th,
    .grid td {
      border-right: 0.75pt solid var(--primary);
    }
    .grid th {
      border-bottom: 0.75pt solid var(--primary);
      font-weight: 700;
    }
    .items {
      margin-top: 6pt;
    }
    .items th,
    .items td {
      padding-top: 3pt;
      padding-bottom: 3pt;
    }
    .items th {
      border-top: 0.75pt solid var(--primary);
    }
    .items .first {
      border-left: 0.75pt solid var(--primary);
    }
    .items .final td,
    .figures .grid .final td {
      border-bottom: 0.75pt solid var(--primary);
    }
    .figures .grid .last {
      border-right: 0;
    }
    .closing {
      padding-top: 6pt;
    }
    .figures {
      gap: 0;
      border: 0.75pt solid var(--primary);
    }
    .figures > .totals {
      border-left: 0.75pt solid var(--primary);
    }
    .in-words,
    .words,
    .payment,
    .signatory {
      padding: 5pt 7pt;
    }
    table + .in-words {
      margin-top: 0;
    }
    .column > .payment,
    .column > .signatory {
      margin-top: 4pt;
      border-top: 0.75pt solid var(--primary);
    }
    .total {
      margin-top: 0;
    }
    .notes {
      margin-top: 6pt;
    }
    .words {
      border: 0.75pt solid var(--primary);
    }
    footer {
      margin-top: 0;
      border-top: 0;
    }
  </style>`,
};
