import { searchKey } from '@/domain/base/text';
import type { Stock } from '@/domain/stock/stock';
import { gstUnitOf } from './units';

export const DEFAULT_UNIT = 'pcs';

/** Whether the unit means pieces, in any spelling. Screens and bills leave that unit out. */
export const isPieces = (unit: string): boolean => unit === DEFAULT_UNIT || gstUnitOf(unit) === 'PCS';

/** What is sold: a product has these, and a bill's line copies them. */
export interface Item {
  name: string;
  ratePaise: number;
  unit: string;
  /** Null until chosen, which is not 0%. */
  gstBp: number | null;
  hsn: string;
  /** True for "MRP, includes GST", false for "GST extra", null to follow the bill. */
  fixedInclusive: boolean | null;
}

export interface Product extends Item, Stock {
  id: string;
  businessId: string;
  /** Blank when it has none. */
  barcode: string;
  /** Blank when it has none. Spellings that differ only in case are one category. */
  category: string;
  /** Its own discount, which its line on a sale starts with. */
  discountBp: number;
  archived: boolean;
}

/** Names that differ only in case or spacing, as 250g and 250 g do, are one product. */
export const productKey = (name: string): string => searchKey(name).replaceAll(' ', '');

export function itemOf({ name, ratePaise, unit, gstBp, hsn, fixedInclusive }: Item): Item {
  return { name, ratePaise, unit, gstBp, hsn, fixedInclusive };
}
