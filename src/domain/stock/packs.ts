import { ONE_UNIT, scale } from '@/domain/base/amounts';
import { gstUnitOf, isSameUnit, sizeOf } from '@/domain/products/units';
import type { Stock } from './stock';

type Packed = { unit: string } & Pick<Stock, 'packUnit' | 'packMilli'>;

const DOZEN = 12;

/** How much of the product one `unit` holds, as a gram holds a thousandth of sugar that is kept by the kg. Null for one, or where nothing says. */
export function packOf(unit: string, product: Packed): number | null {
  if (isSameUnit(unit, product.unit)) return null;
  if (product.packUnit && isSameUnit(unit, product.packUnit)) return product.packMilli;
  const [own, theirs] = [sizeOf(product.unit), sizeOf(unit)];
  if (own && own.small === theirs?.small) return scale(ONE_UNIT, theirs.size, own.size) || null;
  return gstUnitOf(unit) === 'DOZ' && isSameUnit(product.unit, 'pcs') ? DOZEN * ONE_UNIT : null;
}

export const NO_PACK = { packUnit: '', packMilli: null };

type Line = { unit: string; packMilli?: number | null };

/** The line is in bags or boxes, and not in a measure that converts by itself, such as grams or dozens. */
export const isPackOf = ({ unit, packMilli }: Line, product: Pick<Packed, 'unit'>): boolean =>
  Boolean(packMilli) && packMilli !== packOf(unit, { unit: product.unit, ...NO_PACK });

/** The line is in the pack that the product remembers. */
export const isUsualPack = (line: Line, { packUnit, packMilli }: Packed): boolean =>
  line.packMilli === packMilli && isSameUnit(line.unit, packUnit);
