import { z } from 'zod';
import { sumOf } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import { optionalField } from '@/domain/base/fields';
import { MAX_LINES } from '@/domain/base/limits';
import { parseAmount } from '@/domain/base/typed-numbers';
import type { Business } from '@/domain/business/business';
import { productKey } from '@/domain/products/product';
import type { Draft } from '@/domain/sales/bill';
import { isItem } from '@/domain/sales/charges';
import { priceDraft } from '@/domain/sales/draft';
import { agree, linesOf, netOfGoods, type MatchedGoods } from './listed-goods';

export interface Filling {
  rows: MatchedGoods[];
  /** The list's own row of totals. */
  total: number | null;
  gstInclusive: boolean;
}

/** What the list comes to by its own total, or else by its rows' amounts. Null if it has neither. */
export function listTotalOf({ rows, total }: Pick<Filling, 'rows' | 'total'>): number | null {
  const hasAmounts = rows.some(({ goods }) => goods.amountPaise !== null);
  return total ?? (hasAmounts ? sumOf(rows, ({ goods }) => goods.amountPaise ?? netOfGoods(goods)) : null);
}

/** The draft with the list's lines in place of its items. The list's total becomes the supplier's, unless it is before GST. */
export function filledPurchase(draft: Draft, filling: Filling, business: Business) {
  const { rows, total, gstInclusive } = filling;
  // One switch cannot speak for a list whose rows differ.
  const isMixed = [true, false].every((said) => rows.some(({ goods }) => goods.inclusive === said));
  const listed = rows.flatMap((row) =>
    linesOf(row).map((line) => ({ ...line, fixedInclusive: isMixed ? row.goods.inclusive : null })),
  );
  const lines = [...listed, ...draft.lines.filter((line) => !isItem(line))];
  if (lines.length > MAX_LINES) throw new AppError('tooManyLines');
  const filled = { ...draft, gstInclusive, lines };
  const priced = attempt(() => priceDraft({ ...filled, supplierTotal: null }, business, 0));
  const ours = priced instanceof AppError ? 0 : priced.grandTotal - priced.roundOff;
  const theirs = listTotalOf(filling);
  const beforeGst = priced instanceof AppError ? 0 : priced.taxableTotal;
  const standing =
    theirs === null
      ? 'unknown'
      : agree(theirs, ours)
        ? 'agrees'
        : agree(theirs, beforeGst)
          ? 'beforeGst'
          : 'differs';
  const supplierTotal = draft.supplierTotal ?? (standing === 'beforeGst' ? null : total);
  return { draft: { ...filled, supplierTotal }, ours, theirs, standing } as const;
}

/** A selling price for each row, which only a new one uses. Blank keeps it out of the products. */
export const sellingForm = z.object({ rows: z.array(z.object({ price: optionalField(parseAmount, null) })) });

/** The place of the first new row of these goods. Free ones may have a row of their own, and are the same product. */
export function firstNewRowLike(rows: MatchedGoods[], { goods }: MatchedGoods): number {
  return rows.findIndex(
    (other) =>
      !other.product &&
      (goods.barcode && other.goods.barcode
        ? goods.barcode === other.goods.barcode
        : productKey(other.goods.name) === productKey(goods.name)),
  );
}
