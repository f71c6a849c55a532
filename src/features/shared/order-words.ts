import { ONE_UNIT } from '@/domain/base/amounts';
import { formatQuantity } from '@/domain/base/format';
import { isPieces } from '@/domain/products/product';
import type { Draft } from '@/domain/sales/bill';

/** "2 Chai, Samosa, 0.5 kg Sugar" */
export function orderWords({ lines }: Pick<Draft, 'lines'>): string {
  return lines
    .map(({ name, qtyMilli, unit }) => {
      const counted = isPieces(unit);
      return [(!counted || qtyMilli !== ONE_UNIT) && formatQuantity(qtyMilli), !counted && unit, name]
        .filter(Boolean)
        .join(' ');
    })
    .join(', ');
}
