import type { ReceiptView } from '@/documents/views/receipt-view';
import type { Artwork } from '@/domain/business/business';
import { labelled, letterheadHtml, mutedLine, signatoryHtml, stepsHtml, totalsHtml } from './bill-parts';
import { html } from './html';
import { pageHtml } from './page';

export function receiptHtml({ customer, ...view }: ReceiptView, { logo, signature }: Artwork): string {
  return pageHtml(
    { ...view, runningFoot: null },
    html`<header class="split">
        ${letterheadHtml(view.seller, logo)}
        <div class="end">
          <h2>${view.title}</h2>
          ${mutedLine(view.date)}
        </div>
      </header>
      <section class="parties">
        <h3>${customer.label}</h3>
        <p class="lead">${customer.name}</p>
        ${customer.details.map(mutedLine)}
      </section>
      <section class="split">
        <div>${[...view.facts, view.inWords].map(labelled)}</div>
        <div class="column totals">
          ${totalsHtml([], view.total, view.balance && stepsHtml([view.balance]))}
          ${signatoryHtml({ ...view.signatory, signature })}
        </div>
      </section>
      <footer class="quiet">${view.thanks}</footer>`,
  );
}
