import { labelled, letterheadHtml } from '@/documents/html/bill-parts';
import { html } from '@/documents/html/html';
import { inTwos, referenceOf } from '@/documents/views/reference';
import { againstHtml, inlineRow, partiesHtml, type SheetLayout } from './sheet-parts';

/** Open and airy, with one rule under the letterhead. */
export const standard: SheetLayout = {
  head: (view, copyLabel) =>
    html`<header class="split">
        ${letterheadHtml(view.seller, view.logo)}
        <div class="end">
          <h2>${view.title}</h2>
          ${copyLabel && html`<h3>${copyLabel}</h3>`}
          <div class="reference">${referenceOf(view).map(inlineRow)} ${againstHtml(view)}</div>
        </div>
      </header>
      <section class="split parties">
        ${partiesHtml(view)}
        ${inTwos(view.facts).map((facts) => html`<div class="end">${facts.map(labelled)}</div>`)}
      </section>`,
  style: html`<style>
    .reference {
      margin-top: 3pt;
    }
    .party {
      flex: 1;
      min-width: 0;
    }
    .parties .end {
      max-width: 24%;
    }
  </style>`,
};
