import { z } from 'zod';
import { amountField, lineField, nameField, optionalField, percentField } from '@/domain/base/fields';
import { formatForTyping } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { searchKey } from '@/domain/base/text';
import { gstRateField, hsnField } from '@/domain/gst/fields';
import type { Stock } from '@/domain/stock/stock';
import { parseBarcode } from './barcode';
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

export const itemForm = z.object({
  name: nameField(MAX_LENGTH.itemName),
  ratePaise: amountField,
  unit: lineField(MAX_LENGTH.unit).transform((unit) => unit || DEFAULT_UNIT),
  gstBp: gstRateField,
  hsn: hsnField,
  fixedInclusive: z.boolean().nullable(),
});

export type ItemForm = z.input<typeof itemForm>;

export const productForm = itemForm.extend({
  barcode: optionalField(parseBarcode, ''),
  category: lineField(MAX_LENGTH.category),
  discountBp: percentField,
});

export type ProductInput = z.output<typeof productForm>;

export const BLANK_ITEM_FORM: ItemForm = {
  name: '',
  ratePaise: '',
  unit: DEFAULT_UNIT,
  gstBp: null,
  hsn: '',
  fixedInclusive: null,
};

export function itemOf({ name, ratePaise, unit, gstBp, hsn, fixedInclusive }: Item): Item {
  return { name, ratePaise, unit, gstBp, hsn, fixedInclusive };
}

export function itemFormOf(item: Item): ItemForm {
  return { ...itemOf(item), ratePaise: formatForTyping(item.ratePaise) };
}
