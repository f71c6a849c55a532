import { sumOf } from '@/domain/base/amounts';
import { dayInIndia } from '@/domain/base/dates';
import { formatMoney, joinWithDots } from '@/domain/base/format';
import { DEFAULT_UNIT } from '@/domain/products/product';
import { type Bill, type BillLine } from '@/domain/sales/bill';
import { isItem } from '@/domain/sales/charges';
import { isWithSupplier, rulesOf } from '@/domain/sales/kinds';
import type { Translate } from '@/i18n';
import { formatTime } from '@/i18n/dates';
import { quantityWithUnit } from './line-view';
import type { BillView } from './types';

/** What a slip from a roll says beyond the other layouts. */
export function slipView(bill: Bill, t: Translate): BillView['slip'] {
  // A back-dated bill was saved on another day, so that time is not the sale's.
  const timed = bill.status !== 'draft' && dayInIndia(bill.issuedAt) === bill.date;
  const saved =
    bill.discountTotal > 0 && bill.status !== 'cancelled' && !rulesOf(bill).isReturn && !isWithSupplier(bill);
  const items = bill.lines.filter(isItem);
  return {
    time: timed ? formatTime(bill.issuedAt, t) : null,
    itemCount: joinWithDots(t('printing.slip.items', { count: items.length }), pieceCount(items, t)),
    saved: saved ? t('printing.slip.saved', { amount: formatMoney(bill.discountTotal) }) : null,
  };
}

/** For checking the bag. Pieces cannot be added to kilos, so a mixed bill has no such count. */
function pieceCount(lines: BillLine[], t: Translate): string | false {
  const inPieces = lines.every(({ unit, qtyMilli }) => unit === DEFAULT_UNIT && qtyMilli > 0);
  const qtyMilli = sumOf(lines, (line) => line.qtyMilli);
  return (
    inPieces && qtyMilli !== lines.length * 1000 && quantityWithUnit({ qtyMilli, unit: DEFAULT_UNIT }, t)
  );
}
