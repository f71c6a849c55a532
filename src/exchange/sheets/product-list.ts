import { isEan, spellingsOf } from '@/domain/barcode';
import { AppError, attempt } from '@/domain/errors';
import { within } from '@/domain/fields';
import { MAX_LENGTH } from '@/domain/limits';
import { changedFields, type ListedProduct } from '@/domain/list-import';
import { productKey } from '@/domain/product';
import { gstUnitOf } from '@/domain/units';
import {
  hasThreeDecimals,
  holdsTaxAmounts,
  isNoCode,
  readAmount,
  readBarcode,
  readGstRate,
  readHsn,
  readInclusive,
  readName,
  readUnit,
  saysInclusive,
  saysNothing,
  splitUnit,
} from './cells';
import type { ListKind, SheetRow } from './layout';
import { PRODUCT_HEADINGS, type ProductRole } from './product-headings';
import type { Cell } from './sheet';

type Row = SheetRow<ProductRole>;

/** A row's price is the first of these that it has. */
const PRICES = ['variantPrice', 'price', 'regularPrice', 'mrp'] as const;
const TAXES = ['gst', 'cgst', 'sgst'] as const;

export const productList: ListKind<ProductRole, ListedProduct> = {
  headings: PRODUCT_HEADINGS,
  isUsable: ({ name, price, mrp }) => name !== undefined && (price ?? mrp) !== undefined,
  unusable: 'sheetNoProductColumns',
  reader(column) {
    const inThousandths = new Set(PRICES.filter((role) => hasThreeDecimals(column(role))));
    const inRupees = new Set(TAXES.filter((role) => holdsTaxAmounts(column(role), role === 'gst' ? 1 : 2)));
    const nameByHandle = new Map<string, string>();
    const isFirst = firstOfItsKind();
    return (row) => {
      if (isFurtherPicture(row)) return null;
      const name = fullName(row, nameByHandle);
      const price = sellingPrice(row, inThousandths);
      if (!price) throw new AppError('rowNoPrice', { params: { name } });
      const code = row.read('code', String);
      const product = {
        row: row.number,
        name,
        pricePaise: price.paise,
        gstBp: gstRate(row, inRupees),
        hsn: row.read('hsn', readHsn),
        inclusive: price.role === 'mrp' || isInclusive(row, price.paise),
        unit: price.unit ?? row.read('unit', readUnit) ?? unitInHeading(row.heading(price.role)),
        barcode: row.read('barcode', readBarcode) ?? (code && isEan(code) ? code : null),
        archived: /^(inactive|archived|deleted)$/i.test(row.read('status', String) ?? ''),
      };
      return isFirst(product, code) ? product : null;
    };
  },
};

function sellingPrice(row: Row, inThousandths: Set<ProductRole>) {
  let free = null;
  for (const role of PRICES) {
    const price = row.read(role, (cell) => {
      if (saysNothing(cell)) return null;
      const [figure, unit] = splitUnit(cell);
      return { role, paise: readAmount(figure, inThousandths.has(role)), unit: unit && readUnit(unit) };
    });
    if (price?.paise) return price;
    // Apps write 0 where no price was entered, so it counts only if there is no other.
    free ??= price;
  }
  return free;
}

/** As in "Rate/Kg" and "Price per dozen". */
function unitInHeading(heading: string): string | null {
  return heading.split(' ').find((word, at) => at > 0 && !['OTH', 'NOS'].includes(gstUnitOf(word))) ?? null;
}

/** A web shop gives each further picture of a product a row with only its handle. */
const isFurtherPicture = (row: Row): boolean =>
  row.read('handle', String) !== null &&
  (['name', 'variant', 'code', ...PRICES] as const).every((role) => row.read(role, String) === null);

function fullName(row: Row, nameByHandle: Map<string, string>): string {
  const handle = row.read('handle', String);
  const name = row.read('name', readName) || (handle && nameByHandle.get(handle));
  if (!name) throw new AppError('rowNoName');
  if (handle) nameByHandle.set(handle, name);
  const variants = (['variant', 'variant2', 'variant3'] as const)
    .map((role) => row.read(role, (cell) => (isNoCode(cell) ? null : readName(cell))))
    .filter((variant) => variant && variant !== 'Default Title' && !endsWithSize(name, variant));
  return within(MAX_LENGTH.itemName, variants.length > 0 ? `${name} (${variants.join(', ')})` : name);
}

/** "Tea 250g" has its pack of 250 g in its name already. */
function endsWithSize(name: string, size: string): boolean {
  const words = name.slice(0, MAX_LENGTH.itemName).split(' ');
  return words.some((_, at) => at > 0 && productKey(words.slice(at).join('')) === productKey(size));
}

function gstRate(row: Row, inRupees: Set<ProductRole>): number | null {
  const rate = (role: ProductRole, share: number) =>
    row.read(role, (cell) => {
      if (inRupees.has(role)) throw new AppError('rowTaxAmount');
      return readGstRate(cell, share);
    });
  const halves = [rate('cgst', 2), rate('sgst', 2)];
  const whole = rate('gst', 1);
  // A sheet with all three columns has zeros on the side that does not apply.
  const rates = [whole || null, ...(halves.some(Boolean) ? halves : [])].filter((one) => one !== null);
  if (new Set(rates).size > 1) throw new AppError('rowRatesDiffer');
  return rates[0] ?? whole ?? halves[0] ?? halves[1] ?? null;
}

function isInclusive(row: Row, pricePaise: number): boolean | null {
  const heading = row.heading('inclusive');
  function read(cell: Cell) {
    // "Price with tax" can also head a second price, and the one that was taken is then of the other kind.
    const other =
      /price/.test(heading) && !/^[01]$/.test(String(cell)) && attempt(() => readAmount(cell, false));
    if (typeof other !== 'number') return readInclusive(cell, heading);
    return other === pricePaise ? saysInclusive(heading) : other < pricePaise;
  }
  return row.read('inclusive', read) ?? saysInclusive(row.heading('price')) ?? row.read('gst', saysInclusive);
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
