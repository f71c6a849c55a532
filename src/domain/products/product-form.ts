import { z } from 'zod';
import { amountField, lineField, nameField, optionalField, percentField } from '@/domain/base/fields';
import { formatForTyping } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { gstRateField, hsnField } from '@/domain/gst/fields';
import { parseBarcode } from './barcode';
import { DEFAULT_UNIT, type Item, itemOf } from './product';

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

export function itemFormOf(item: Item): ItemForm {
  return { ...itemOf(item), ratePaise: formatForTyping(item.ratePaise) };
}
