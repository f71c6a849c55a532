import { checkQuantity } from '@/domain/base/typed-numbers';
import { convertUnit, worthOf, type Measure } from '@/domain/products/measure';
import { isPieces, itemOf, type Item } from '@/domain/products/product';
import { measuredItemOf, type TaxMode } from './draft';

/** A typed line at a product's own price, unit, GST rate and HSN code. As much of it is sold as was typed. */
export function asProduct<Line extends Item & Measure>(typed: Line, product: Item, mode: TaxMode): Line {
  const item = { ...itemOf(product), gstBp: product.gstBp ?? typed.gstBp };
  if (typed.worthPaise !== null)
    return { ...typed, ...item, ...worthOf(typed.worthPaise, measuredItemOf(item, mode)) };
  // Pieces are what the form starts with, so they say nothing of the unit.
  const unit = isPieces(typed.unit) ? item.unit : typed.unit;
  return { ...typed, ...item, qtyMilli: checkQuantity(convertUnit(typed.qtyMilli, unit, item.unit)) };
}
