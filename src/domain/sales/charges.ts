// Delivery and packing are part of the value of the goods (CGST Act, sections 8 and 15), so they bear the tax of
// the principal supply. That is taken to be the item of the largest value.
import { DEFAULT_UNIT } from '@/domain/products/product';
import { netOf } from '@/domain/totals';
import type { DraftLine } from './bill';

export const isItem = (line: Pick<DraftLine, 'isCharge'>): boolean => !line.isCharge;

/** The first of equals. Undefined on a bill of charges alone. */
export function mainItemOf<Line extends DraftLine>(lines: Line[]): Line | undefined {
  return lines
    .filter(isItem)
    .reduce<Line | undefined>((main, line) => (main && netOf(main) >= netOf(line) ? main : line), undefined);
}

/** A charge takes the main item's unit too, so that a GST return has both in one row of its HSN summary. */
export function withChargesTaxed<Line extends DraftLine>(lines: Line[]): Line[] {
  if (lines.every(isItem)) return lines;
  const { gstBp = null, hsn = '', unit = DEFAULT_UNIT } = mainItemOf(lines) ?? {};
  return lines.map((line) => (line.isCharge ? { ...line, gstBp, hsn, unit } : line));
}
