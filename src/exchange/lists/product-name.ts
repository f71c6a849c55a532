// A product's whole name, from the columns of its name, brand, variants and size.
import { AppError } from '@/domain/base/errors';
import { checkLength } from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import type { Task } from '@/domain/base/long-work';
import { paced } from '@/domain/importing/paced';
import { productKey } from '@/domain/products/product';
import { measureOf } from '@/domain/products/units';
import { meansEmptyOrZero, readName, sizeInUnit } from '@/exchange/sheets/cells';
import type { SheetRow } from '@/exchange/sheets/layout';
import type { Cell } from '@/exchange/sheets/sheet';
import type { ProductRole } from './product-headings';

type Row = SheetRow<ProductRole>;

const PLACEHOLDER = /^(default title|generic|unbranded|no brand)$/i;

const wordsOf = (row: Row, role: ProductRole) =>
  row.read(role, (cell) =>
    meansEmptyOrZero(cell) || PLACEHOLDER.test(String(cell)) ? null : readName(cell),
  );

/**
 * "5 KG" for size 5 and unit KG: a weight or volume describes the pack. Other units do not: size 1.5 wire is
 * sold by the metre.
 */
function sizeWithUnit(row: Row): string | null {
  const [size, unit] = [wordsOf(row, 'variant'), row.read('unit', String)];
  if (!size || !unit || !/^[\d०-९.,/½¼]+$/.test(size)) return null;
  return ['g', 'ml'].includes(measureOf(unit)?.small ?? '') ? `${size} ${unit}` : null;
}

/** The size that the column of units has a part in. The product is then sold by the piece. */
export const packSize = (row: Row): string | null => sizeWithUnit(row) ?? row.read('unit', sizeInUnit);

/** Makes a reader of names. Its `size` is the pack size in the price's heading, if there is one. */
export async function nameReader(
  column: (role: ProductRole) => Cell[],
  task: Task,
): Promise<(row: Row, size?: string) => string> {
  const nameByHandle = new Map<string, string>();
  const shared = await namesOfSeveralBrands(column('name'), column('brand'), task);
  return (row, size) => {
    const handle = row.read('handle', String);
    const name = row.read('name', readName) || (handle && nameByHandle.get(handle));
    if (!name) throw new AppError('rowNoName');
    if (handle) nameByHandle.set(handle, name);
    const branded =
      shared.size > 0 && shared.has(productKey(name)) ? withBrand(name, wordsOf(row, 'brand')) : name;
    const variants = [
      sizeWithUnit(row) ?? wordsOf(row, 'variant'),
      wordsOf(row, 'variant2'),
      wordsOf(row, 'variant3'),
      row.read('unit', sizeInUnit),
      size,
    ].filter((variant, at, all) => variant && all.indexOf(variant) === at && !endsWithSize(name, variant));
    return checkLength(
      MAX_LENGTH.itemName,
      variants.length > 0 ? `${branded} (${variants.join(', ')})` : branded,
    );
  };
}

async function namesOfSeveralBrands(names: Cell[], brands: Cell[], task: Task): Promise<Set<string>> {
  const brandByName = new Map<string, Cell>();
  const shared = new Set<string>();
  await paced(brands, task, (brand, at) => {
    if (brand === '') return;
    const key = productKey(String(names[at]));
    if ((brandByName.get(key) ?? brand) !== brand) shared.add(key);
    brandByName.set(key, brand);
  });
  return shared;
}

/** "Tata Salt" has the brand "Tata Consumer" in it already. */
function withBrand(name: string, brand: string | null): string {
  const firstWord = productKey(brand?.split(' ')[0] ?? '');
  return !brand || productKey(name).includes(firstWord) ? name : `${brand} ${name}`;
}

/** "Tea 250g" has its pack of 250 g in its name already. */
function endsWithSize(name: string, size: string): boolean {
  const words = name.slice(0, MAX_LENGTH.itemName).split(' ');
  return words.some((_, at) => at > 0 && productKey(words.slice(at).join('')) === productKey(size));
}
