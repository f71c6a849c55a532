import { z } from 'zod';
import { formatForTyping } from '@/domain/base/format';
import { productKey } from '@/domain/products/product';
import type { Item } from '@/domain/products/product';
import { itemForm } from '@/domain/products/product-form';
import { unitKey } from '@/domain/products/units';
import type { ListedItem } from './price-list';

const typedRow = z.object({ ticked: z.boolean(), name: z.string(), ratePaise: z.string(), unit: z.string() });

/** A row that is not ticked may hold anything. */
const checkedRow = z.discriminatedUnion('ticked', [
  typedRow.extend({ ticked: z.literal(false) }),
  typedRow.extend({
    ticked: z.literal(true),
    name: itemForm.shape.name,
    ratePaise: itemForm.shape.ratePaise,
  }),
]);

export const priceListForm = z
  .object({
    rows: z.array(typedRow.transform((row) => row as z.input<typeof checkedRow>).pipe(checkedRow)),
    gstBp: itemForm.shape.gstBp,
  })
  .transform(({ rows, gstBp }) =>
    rows.flatMap((row) =>
      row.ticked ? { name: row.name, ratePaise: row.ratePaise, unit: row.unit, gstBp } : [],
    ),
  );

export type PriceListForm = z.input<typeof priceListForm>;
export type PriceListRow = PriceListForm['rows'][number];
export type TickedItem = z.output<typeof priceListForm>[number];

export const BLANK_ROW: PriceListRow = { ticked: false, name: '', ratePaise: '', unit: '' };

export function priceListFormOf(items: ListedItem[]): PriceListForm {
  const rows = items.map(({ name, ratePaise, unit }) => ({
    ticked: true,
    name,
    ratePaise: formatForTyping(ratePaise),
    unit: unit ?? '',
  }));
  return { rows, gstBp: null };
}

/** The unit that a product has after the import: the listed one, unless that is blank or the same as its own. */
export const unitAfterImport = (product: Pick<Item, 'unit'>, listed: string): string =>
  listed && unitKey(listed) !== unitKey(product.unit) ? listed : product.unit;

/** For each row, whether it is ticked and has the name of a ticked row above it. */
export function findRepeatedRows(rows: PriceListRow[]): boolean[] {
  const keys = rows.map(({ ticked, name }) => (ticked ? productKey(name) : ''));
  return keys.map((key, index) => key !== '' && keys.indexOf(key) < index);
}
