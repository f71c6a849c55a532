import type { StatementView } from '@/documents/views/statement-view';
import { isolate } from '@/domain/base/text';
import { message, rowText } from './message';

export function statementText(view: StatementView): string {
  return message(
    [isolate(view.seller.name), rowText({ label: view.title, value: view.customer.name }), view.period],
    view.had?.lines ?? [],
    view.entries.map(rowText),
    [...view.summary.map(rowText), `*${rowText(view.closing)}*`],
    view.unmarked ? [`${view.unmarked.caption}:`, ...view.unmarked.rows.map(rowText)] : [],
    [view.today, view.payment?.upiLine],
  );
}
