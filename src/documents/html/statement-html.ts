import { rowText } from '@/documents/text/message';
import type { StatementView } from '@/documents/views/statement-view';
import { payToHtml, mutedLine, totalsHtml } from './bill-parts';
import { html } from './html';
import { pageHtml } from './page';
import { tableHtml } from './table-html';

export function statementHtml({ seller, customer, ...view }: StatementView): string {
  return pageHtml(
    { ...view, runningFoot: `${view.title} · ${customer.name}` },
    html`<header class="split">
        <div>
          <h1>${seller.name}</h1>
          ${seller.details.map(mutedLine)} ${seller.gstin && mutedLine(seller.gstin)}
        </div>
        <div class="end">
          <h2>${view.title}</h2>
          ${mutedLine(view.period)}
        </div>
      </header>
      <section class="split parties">
        <div>
          <p class="lead">${customer.name}</p>
          ${customer.details.map(mutedLine)}
        </div>
        <p class="end lead">${rowText(view.closing)}</p>
      </section>
      ${
        view.had &&
        html`${tableHtml(view.had.table)}
          <section class="notes"><h3>${view.entriesHeading}</h3></section>`
      }
      ${tableHtml(view.table)}
      <section class="closing split">
        <div>
          <p class="lead">${view.today}</p>
          ${
            view.unmarked &&
            html`<h3>${view.unmarked.caption}</h3>
              ${view.unmarked.rows.map((row) => mutedLine(rowText(row)))}`
          }
          ${view.payment && html`<div class="payment">${payToHtml(view.payment)}</div>`}
        </div>
        ${totalsHtml(view.summary, view.closing)}
      </section>`,
  );
}
