import type { StatementView } from '@/documents/views/statement-view';
import { message, rowText } from './message';

export function statementText(view: StatementView): string {
  return message(
    [view.seller.name, `${view.title}: ${view.customer.name}`, view.period],
    view.brief,
    [...view.summary.map(rowText), `*${rowText(view.closing)}*`],
    [view.today, view.payment?.upiLine],
  );
}
