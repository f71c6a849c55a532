import type { ClosingView } from '@/documents/views/closing-view';
import type { KitchenView } from '@/documents/views/kitchen-view';
import type { ReceiptView } from '@/documents/views/receipt-view';
import type { Artwork } from '@/domain/business/business';
import type { Bill } from '@/domain/sales/bill';
import { t } from '@/i18n';

/** Something for the receipt printer. A `bill` is any document, or a draft. */
export type Printable =
  | { bill: Bill }
  | { receipt: ReceiptView; entryId: string; artwork: Artwork }
  | { closing: ClosingView }
  | { kitchen: KitchenView }
  | { testFor: string };

/** `key` tells it from everything else that may be printing, and `name` is what the owner calls it. */
export function identify(what: Printable): { key: string; name: string } {
  if ('bill' in what) return { key: what.bill.id, name: what.bill.number ?? t('bills.draft') };
  if ('receipt' in what) return { key: what.entryId, name: what.receipt.title };
  if ('closing' in what) return { key: what.closing.period, name: what.closing.title };
  if ('kitchen' in what) return { key: 'kitchen', name: t('kitchen.title') };
  return { key: 'test', name: t('printing.slip.test') };
}
