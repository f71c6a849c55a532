import { z } from 'zod';
import { lineField } from '@/domain/base/fields';
import { formatForTyping } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { productKey, type Item } from '@/domain/products/product';
import { itemForm } from '@/domain/products/product-form';
import { unitKey } from '@/domain/products/units';
import type { ListedItem } from './price-list';
import { findPrices } from './price-list-words';

const typedRow = z.object({
  ticked: z.boolean(),
  name: z.string(),
  ratePaise: z.string(),
  unit: z.string(),
  /** An MRP includes GST, whatever is chosen for the other prices. */
  isMrp: z.boolean(),
});

/** A row that is not ticked may hold anything. */
const checkedRow = z.discriminatedUnion('ticked', [
  typedRow.extend({ ticked: z.literal(false) }),
  typedRow.extend({
    ticked: z.literal(true),
    name: itemForm.shape.name,
    ratePaise: itemForm.shape.ratePaise,
    unit: lineField(MAX_LENGTH.unit),
  }),
]);

export const priceListForm = z
  .object({
    rows: z.array(typedRow.transform((row) => row as z.input<typeof checkedRow>).pipe(checkedRow)),
    gstBp: itemForm.shape.gstBp,
    fixedInclusive: itemForm.shape.fixedInclusive,
  })
  .transform(({ rows, gstBp, fixedInclusive }) =>
    rows.flatMap((row) =>
      row.ticked
        ? {
            name: row.name,
            ratePaise: row.ratePaise,
            unit: row.unit,
            gstBp,
            fixedInclusive: row.isMrp || fixedInclusive,
          }
        : [],
    ),
  );

export type PriceListForm = z.input<typeof priceListForm>;
export type PriceListRow = PriceListForm['rows'][number];
export type TickedItem = z.output<typeof priceListForm>[number];

export const BLANK_ROW: PriceListRow = { ticked: false, name: '', ratePaise: '', unit: '', isMrp: false };

export function priceListFormOf(items: ListedItem[]): PriceListForm {
  const allMrp = items.every(({ isMrp, ratePaise }) => isMrp || ratePaise === null);
  const rows = items.map(({ name, ratePaise, unit, isMrp, doubt }) => ({
    ticked: doubt === null,
    name,
    ratePaise: ratePaise === null ? '' : formatForTyping(ratePaise),
    unit: unit ?? '',
    isMrp,
  }));
  return { rows, gstBp: null, fixedInclusive: allMrp || null };
}

/** A row to begin from a line that was skipped: its words as the name, and the price that it ends in, with its pack or unit. */
export function rowFromSkipped(line: string): PriceListRow {
  const last = findPrices(line).find(({ to }) => to === line.length);
  const ratePaise = last ? formatForTyping(last.price.paise) : '';
  const words = line.slice(0, last?.from).trim();
  const { size, unit } = last?.price ?? {};
  return {
    ...BLANK_ROW,
    ticked: true,
    name: size ? `${words} (${size})` : words,
    ratePaise,
    unit: unit ?? '',
  };
}

/** The unit that a product has after the import: the listed one, unless that is blank or the same as its own. */
export const unitAfterImport = (product: Pick<Item, 'unit'>, listed: string): string =>
  listed && unitKey(listed) !== unitKey(product.unit) ? listed : product.unit;

/** For each row, whether it is ticked and has the name of a ticked row above it. */
export function findRepeatedRows(rows: PriceListRow[]): boolean[] {
  const keys = rows.map(({ ticked, name }) => (ticked ? productKey(name) : ''));
  return keys.map((key, index) => key !== '' && keys.indexOf(key) < index);
}
