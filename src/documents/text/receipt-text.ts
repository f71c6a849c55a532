import type { ReceiptView } from '@/documents/views/receipt-view';
import { isolate } from '@/domain/base/text';
import { message, rowText } from './message';

export function receiptText({ customer, ...view }: ReceiptView): string {
  return message(
    [isolate(view.seller.name), view.title, view.date],
    [
      rowText({ label: customer.label, value: customer.name }),
      `*${rowText(view.total)}*`,
      ...view.facts.map(rowText),
    ],
    [view.balance && rowText(view.balance)],
    [view.thanks],
  );
}
