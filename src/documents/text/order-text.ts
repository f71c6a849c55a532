import { quantityWithUnit } from '@/documents/views/line-view';
import { isolate } from '@/domain/base/text';
import type { Business } from '@/domain/business/business';
import type { AskedFor } from '@/domain/orders/order';
import { billWords } from '@/i18n';
import { message } from './message';

/** What a supplier reads. A blank `supplier` is for a list that goes to nobody in particular. */
export function orderText(supplier: string, lines: AskedFor[], business: Business): string {
  const t = billWords(business);
  const names = { name: isolate(supplier), business: isolate(business.name) };
  return message(
    [t(supplier ? 'orders.message' : 'orders.messageToAnyone', names)],
    lines.map((line, index) => `${index + 1}. ${isolate(line.name)}: ${quantityWithUnit(line, t)}`),
    [t('account.thanks')],
  );
}
