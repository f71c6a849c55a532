import { logoHtml, mutedLine } from '@/documents/html/bill-parts';
import { html } from '@/documents/html/html';
import { partyLines, referenceOf } from '@/documents/views/reference';
import { joinWithDots } from '@/domain/base/format';
import { againstHtml, inlineRow, type SheetLayout } from './sheet-parts';

/** Small type, close rows and little ink. Addresses run along the line. */
export const compact: SheetLayout = {
  head: (view, copyLabel) =>
    html`<header class="split">
        <div class="letterhead">
          ${logoHtml(view.logo)}
          <div>
            <h1>${view.seller.name}</h1>
            ${mutedLine(joinWithDots(...view.seller.details))}
            ${view.seller.gstin && html`<p class="strong">${view.seller.gstin}</p>`}
          </div>
        </div>
        <div class="end">
          <h2>${view.title}</h2>
          ${copyLabel && html`<h3>${copyLabel}</h3>`}
          <div class="along reference">${referenceOf(view).map(inlineRow)}</div>
          ${againstHtml(view)}
        </div>
      </header>
      <section class="parties">
        ${partyLines(view).map(inlineRow)}
        <div class="along">${view.facts.map(inlineRow)}</div>
      </section>`,
  style: html`<style>
    body {
      font-size: 8.25pt;
      line-height: 1.35;
    }
    body.a5 {
      zoom: 0.9;
    }
    h1 {
      margin-bottom: 0;
      font-size: 13pt;
    }
    h2,
    .total {
      font-size: 11pt;
    }
    h3 {
      font-size: 7pt;
    }
    .lead,
    .due {
      font-size: 9pt;
    }
    .logo {
      height: 34pt;
      max-width: 56pt;
    }
    header {
      margin-bottom: 4pt;
      padding-bottom: 4pt;
      border-bottom-width: 1pt;
    }
    .along {
      display: flex;
      flex-wrap: wrap;
      gap: 0 10pt;
    }
    .reference {
      flex-wrap: nowrap;
      justify-content: flex-end;
    }
    .reference p {
      white-space: nowrap;
    }
    header .end {
      max-width: 60%;
    }
    .parties,
    .declaration,
    .stamp {
      margin-bottom: 4pt;
    }
    .parties .strong,
    td.name {
      font-weight: 500;
    }
    .grid th,
    .grid td,
    .closing .grid th,
    .closing .grid td,
    .totals td,
    .due {
      padding: 1.25pt 3pt;
    }
    .grid th {
      border-bottom: 0.75pt solid var(--primary);
      background: none;
      font-weight: 700;
    }
    .grid td {
      border-bottom-width: 0.4pt;
    }
    .grid small {
      display: inline;
    }
    .dense {
      font-size: 7.5pt;
    }
    .dense .figure small {
      display: block;
    }
    .total {
      margin-top: 2pt;
      padding: 2pt 3pt;
      border-top: 1pt solid var(--primary);
      border-bottom: 1pt solid var(--primary);
      border-radius: 0;
      background: none;
      color: var(--primary);
    }
    .break-up small,
    .tab small {
      padding: 0 3pt;
    }
    .closing {
      padding-top: 4pt;
    }
    .notes,
    table + .in-words,
    p + h3,
    .column > :nth-child(2) {
      margin-top: 4pt;
    }
    .qr {
      width: 88pt;
    }
    .autograph {
      height: 26pt;
    }
    .autograph img {
      height: 25pt;
    }
    footer {
      margin-top: 4pt;
      padding-top: 3pt;
    }
  </style>`,
};
