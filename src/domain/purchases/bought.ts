// A product as a line of a purchase: at its last cost, and in the pack that it is bought in.
import { HUNDRED_PERCENT, ONE_UNIT, scale } from '@/domain/base/amounts';
import { convertUnit } from '@/domain/products/measure';
import { isPieces, type Product } from '@/domain/products/product';
import { isSameUnit } from '@/domain/products/units';
import type { DraftLine } from '@/domain/sales/bill';
import { lineFor } from '@/domain/sales/draft';
import type { Pricing } from '@/domain/sales/pricing';
import { packOf } from '@/domain/stock/packs';
import { costOf } from '@/domain/stock/stock';

/** The price that makes `cost` the line's cost again, whichever way this purchase states its GST. */
function priceAt(cost: number, gstBp: number | null, { taxed, gstInclusive, claimsGst }: Pricing): number {
  const withGst = HUNDRED_PERCENT + (taxed ? (gstBp ?? 0) : 0);
  if (claimsGst) return gstInclusive ? scale(cost, withGst, HUNDRED_PERCENT) : cost;
  return gstInclusive ? cost : scale(cost, HUNDRED_PERCENT, withGst);
}

/**
 * One pack of the product, or `qtyMilli` of it in its own unit, which goes in packs if it makes whole ones. The price
 * is zero while it has no cost.
 */
export function boughtLine(product: Product, pricing: Pricing, qtyMilli?: number): DraftLine {
  const { packUnit, packMilli: pack } = product;
  const packMilli = pack && packUnit && (qtyMilli ?? 0) % pack === 0 ? pack : null;
  const each = packMilli ?? ONE_UNIT;
  return {
    ...lineFor(product, product.id),
    ratePaise: priceAt(costOf(product, each) ?? 0, product.gstBp, pricing),
    // That says how it is sold, and nothing of the supplier's price.
    fixedInclusive: null,
    unit: packMilli ? packUnit : product.unit,
    qtyMilli: scale(qtyMilli ?? each, ONE_UNIT, each),
    packMilli,
  };
}

/** Nothing says how much of the product one of the line's units holds, so its stock cannot be counted. */
export const lacksPack = (line: DraftLine, product: Product): boolean =>
  !line.packMilli && !isSameUnit(line.unit, product.unit) && packOf(line.unit, product) === null;

/** It has no price, and is not the free part of a product that is paid for on another line. */
export const lacksPrice = (line: DraftLine, lines: DraftLine[]): boolean =>
  !lines.some(({ name, ratePaise }) => name === line.name && ratePaise > 0);

/** A typed line as a purchase of this product, at the price that was typed. `typedUnit` is what its pack was said to hold. */
export function boughtAs(product: Product, typed: DraftLine, typedUnit: string): DraftLine {
  // Pieces are what the form starts with, so they say nothing of the unit.
  const ownUnit = isPieces(typedUnit) ? product.unit : typedUnit;
  return {
    ...typed,
    productId: product.id,
    name: product.name,
    hsn: typed.hsn || product.hsn,
    gstBp: typed.gstBp ?? product.gstBp,
    unit: typed.packMilli ? typed.unit : ownUnit,
    packMilli: typed.packMilli ? Math.round(convertUnit(typed.packMilli, ownUnit, product.unit)) : null,
  };
}
