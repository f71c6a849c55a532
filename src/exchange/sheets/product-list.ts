import { spellingsOf } from '@/domain/barcode';
import { AppError } from '@/domain/errors';
import { within } from '@/domain/fields';
import { MAX_LENGTH } from '@/domain/limits';
import { changedFields, type ListedProduct } from '@/domain/list-import';
import { productKey } from '@/domain/product';
import {
  hasThreeDecimals,
  readAmount,
  readBarcode,
  readGstRate,
  readHsn,
  readInclusive,
  readName,
  readUnit,
  saysInclusive,
  saysNothing,
} from './cells';
import type { ListKind, SheetRow } from './layout';
import { PRODUCT_HEADINGS, type ProductRole } from './product-headings';

type Row = SheetRow<ProductRole>;

export const productList: ListKind<ProductRole, ListedProduct> = {
  headings: PRODUCT_HEADINGS,
  isUsable: ({ name, price, mrp }) => name !== undefined && (price ?? mrp) !== undefined,
  unusable: 'sheetNoProductColumns',
  reader(column) {
    const threeDecimals = { price: hasThreeDecimals(column('price')), mrp: hasThreeDecimals(column('mrp')) };
    const nameByHandle = new Map<string, string>();
    const isFirst = firstOfItsKind();
    return (row) => {
      const name = fullName(row, nameByHandle);
      const amount = (role: 'price' | 'mrp') =>
        row.read(role, (cell) => (saysNothing(cell) ? null : readAmount(cell, threeDecimals[role])));
      const price = amount('price');
      // Apps write 0 where no selling price was entered.
      const listedMrp = price ? null : amount('mrp');
      const mrp = price === 0 && !listedMrp ? null : listedMrp;
      const pricePaise = mrp ?? price;
      if (pricePaise === null) throw new AppError('rowNoPrice', { params: { name } });
      const product = {
        row: row.number,
        name,
        pricePaise,
        gstBp: gstRate(row),
        hsn: row.read('hsn', readHsn),
        inclusive: mrp === null ? isInclusive(row) : true,
        unit: row.read('unit', readUnit),
        barcode: row.read('barcode', readBarcode),
        archived: /^(inactive|archived|deleted)$/i.test(row.read('status', String) ?? ''),
      };
      return isFirst(product, row.read('code', String)) ? product : null;
    };
  },
};

function fullName(row: Row, nameByHandle: Map<string, string>): string {
  const handle = row.read('handle', String);
  const name = row.read('name', readName) || (handle && nameByHandle.get(handle));
  if (!name) throw new AppError('rowNoName');
  if (handle) nameByHandle.set(handle, name);
  const variants = (['variant', 'variant2', 'variant3'] as const)
    .map((role) => row.read(role, readName))
    .filter((variant) => variant && variant !== 'Default Title');
  return within(MAX_LENGTH.itemName, variants.length > 0 ? `${name} (${variants.join(', ')})` : name);
}

function gstRate(row: Row): number | null {
  const halves = (['cgst', 'sgst'] as const).map((role) => row.read(role, (cell) => readGstRate(cell, 2)));
  const whole = row.read('gst', readGstRate);
  // A sheet with all three columns has zeros on the side that does not apply.
  const rates = [whole || null, ...(halves.some(Boolean) ? halves : [])].filter((rate) => rate !== null);
  if (new Set(rates).size > 1) throw new AppError('rowRatesDiffer');
  return rates[0] ?? whole ?? halves[0] ?? halves[1] ?? null;
}

function isInclusive(row: Row): boolean | null {
  return (
    row.read('inclusive', (cell) => readInclusive(cell, row.heading('inclusive'))) ??
    saysInclusive(row.heading('price')) ??
    row.read('gst', saysInclusive)
  );
}

/** False for a row that only repeats an earlier one. One that contradicts it is a problem. */
function firstOfItsKind() {
  const seen = new Map<string, ListedProduct>();
  return (product: ListedProduct, code: string | null): boolean => {
    const { name, unit, barcode, row } = product;
    const key = barcode ? spellingsOf(barcode).sort()[0]! : JSON.stringify([productKey(name), unit, code]);
    const earlier = seen.get(key);
    if (!earlier) seen.set(key, product);
    else if (changedFields({ ...earlier, row }, product).length > 0) {
      throw new AppError(barcode ? 'rowSameBarcode' : 'rowSameName', { params: { name, row: earlier.row } });
    }
    return !earlier;
  };
}
