import {
  joinWithDots,
  formatAmount,
  formatMoneyShort,
  formatPercent,
  formatQuantity,
} from '@/domain/base/format';
import { isolate } from '@/domain/base/text';
import { totalOf } from '@/domain/gst/tax';
import { DEFAULT_UNIT } from '@/domain/products/product';
import type { Bill, BillLine } from '@/domain/sales/bill';
import type { Translate } from '@/i18n';
import { includedTax, showsGst } from './summary-view';
import type { Cell, LineView, Table } from './types';

export function quantityWithUnit({ qtyMilli, unit }: Pick<BillLine, 'qtyMilli' | 'unit'>, t: Translate) {
  // Two figures side by side, as in "2.5 100 g", would read as one.
  const times = /^\p{Nd}/u.test(unit) ? '× ' : '';
  return `${formatQuantity(qtyMilli)} ${times}${unit === DEFAULT_UNIT ? t('document.pieces') : isolate(unit)}`;
}

/** The line's own discounts, in the order in which they come off. */
export function lineDiscounts(
  { discountBp, discountPaise }: Pick<BillLine, 'discountBp' | 'discountPaise'>,
  t: Translate,
): string {
  const off = (discount: string) => t('document.off', { discount });
  return joinWithDots(
    discountBp > 0 && off(formatPercent(discountBp)),
    discountPaise > 0 && off(formatMoneyShort(discountPaise)),
  );
}

function quantityAndRate(line: BillLine, t: Translate): string {
  if (line.qtyMilli === 0) return t('document.priceLowered');
  if (line.isCharge) return '';
  const quantity = line.unit === DEFAULT_UNIT ? formatQuantity(line.qtyMilli) : quantityWithUnit(line, t);
  const rate = formatMoneyShort(line.ratePaise);
  // No "×" where the amount was fixed first, since the product would miss it.
  if (line.worthPaise !== null)
    return t('document.worthAt', { amount: formatMoneyShort(line.gross), quantity, rate });
  return `${quantity} × ${rate}`;
}

export function lineViews(bill: Bill, t: Translate): LineView[] {
  // Where all lines are taxed alike, the rows below them say how.
  const varied =
    showsGst(bill) && new Set(bill.lines.map(({ gstBp, inclusive }) => `${gstBp} ${inclusive}`)).size > 1;
  const gst = ({ gstBp, inclusive }: BillLine) =>
    varied &&
    gstBp !== null &&
    t(inclusive && gstBp > 0 ? 'document.gstIncluded' : 'document.gst', { rate: formatPercent(gstBp) });
  return bill.lines.map((line) => ({
    name: line.name,
    quantityAndRate: quantityAndRate(line, t),
    detail:
      joinWithDots(
        line.note,
        line.hsn && t('document.hsn', { code: line.hsn }),
        gst(line),
        lineDiscounts(line, t),
      ) || null,
    gross: formatAmount(line.gross),
  }));
}

/**
 * With GST, a row runs from its rate to what is paid for it, and its discount includes its share of
 * the bill's. Without, its amount is quantity × rate and the discounts come off below.
 */
export function itemTable(bill: Bill, t: Translate): Table {
  const taxed = showsGst(bill);
  const figure = (paise: number): Cell => ({ text: formatAmount(paise) });
  const worth = (line: BillLine) =>
    line.qtyMilli === 0
      ? t('document.priceLowered')
      : line.worthPaise !== null && t('document.worth', { amount: formatMoneyShort(line.gross) });

  const column = (
    name: 'position' | 'item' | 'hsn' | 'quantity' | 'rate' | 'discount' | 'taxable' | 'gst' | 'amount',
    cell: (line: BillLine, index: number) => Cell,
    kind: Table['columns'][number]['kind'] = 'figure',
  ) => ({ heading: t(`document.column.${name}`), kind, cell });

  const columns = [
    column('position', (_, index) => ({ text: String(index + 1) }), 'label'),
    column(
      'item',
      (line) => ({ text: line.name, note: joinWithDots(line.note, worth(line), lineDiscounts(line, t)) }),
      'name',
    ),
    bill.lines.some((line) => line.hsn) && column('hsn', (line) => ({ text: line.hsn })),
    column('quantity', (line) => ({
      text: line.qtyMilli > 0 && !line.isCharge ? quantityWithUnit(line, t) : '',
    })),
    column('rate', (line) => ({
      ...figure(line.qtyMilli > 0 ? line.ratePaise : line.gross),
      note: line.inclusive && line.gstBp ? t('document.rateIncludesGst') : '',
    })),
    taxed &&
      bill.discountTotal > 0 &&
      column('discount', (line) => figure(line.gross - includedTax(line) - line.taxable)),
    taxed && column('taxable', (line) => figure(line.taxable)),
    taxed && column('gst', ({ gstBp }) => ({ text: gstBp === null ? '' : formatPercent(gstBp) })),
    column('amount', (line) => figure(taxed ? totalOf(line) : line.gross)),
  ].filter((shown) => shown !== false);

  return {
    columns: columns.map(({ heading, kind }) => ({ heading, kind })),
    rows: bill.lines.map((line, index) => columns.map(({ cell }) => cell(line, index))),
  };
}
