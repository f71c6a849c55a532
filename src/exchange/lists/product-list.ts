import { AppError } from '@/domain/base/errors';
import { MAX_LENGTH } from '@/domain/base/limits';
import { firstCharacters, tidyLine } from '@/domain/base/text';
import { changedFields, type ListedProduct } from '@/domain/importing/plan-changes';
import { isEan, equivalentBarcodes } from '@/domain/products/barcode';
import { productKey } from '@/domain/products/product';
import { priceBasisIn, type PriceBasis } from '@/domain/scanning/price-list-headings';
import {
  tryReadAmount,
  hasThreeDecimals,
  readAmount,
  readBarcode,
  readHsn,
  readInclusive,
  readUnit,
  saysInclusive,
  meansEmpty,
  splitUnit,
  unformatted,
} from '@/exchange/sheets/cells';
import type { ListKind, SheetRow } from '@/exchange/sheets/layout';
import type { Cell } from '@/exchange/sheets/sheet';
import { gstReader } from './product-gst';
import { misleadingHeadings, PRODUCT_HEADINGS, type ProductRole } from './product-headings';
import { nameReader, packSize } from './product-name';

type Row = SheetRow<ProductRole>;

/** A row's price is the first of these that it has. */
const PRICES = ['variantPrice', 'price', 'regularPrice', 'mrp'] as const;

export const productList: ListKind<ProductRole, ListedProduct> = {
  headings: PRODUCT_HEADINGS,
  misleading: misleadingHeadings,
  isUsable: ({ name, price, mrp }) => name !== undefined && (price ?? mrp) !== undefined,
  unusable: 'sheetNoProductColumns',
  reader(column) {
    const inThousandths = new Set(PRICES.filter((role) => hasThreeDecimals(column(role))));
    const [readFullName, readGst] = [nameReader(column), gstReader(column)];
    const isFirst = newDuplicateCheck();
    return (row) => {
      if (isExtraPictureRow(row)) return null;
      const price = sellingPrice(row, inThousandths);
      const basis = priceBasisIn(price ? row.heading(price.role) : '');
      const name = readFullName(row, price?.unit ? undefined : basis.size);
      if (!price) throw new AppError('rowNoPrice', { params: { name } });
      const { gstBp, isExtra } = readGst(row);
      const code = row.read('code', unformatted);
      const product = {
        row: row.number,
        name,
        pricePaise: price.paise,
        mrpPaise:
          row.read('mrp', (cell) => tryReadAmount(splitUnit(cell)[0], inThousandths.has('mrp'))) || null,
        gstBp,
        hsn: row.read('hsn', readHsn),
        inclusive: price.role === 'mrp' || (!isExtra && isInclusive(row, price.paise)),
        unit: price.unit ?? unitSold(row, basis),
        barcode: row.read('barcode', readBarcode) ?? (code && isEan(code) ? code : null),
        category: row.read('category', readCategory),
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
      if (meansEmpty(cell)) return null;
      const [figure, unit] = splitUnit(cell);
      return { role, paise: readAmount(figure, inThousandths.has(role)), unit: unit && readUnit(unit) };
    });
    if (price?.paise) return price;
    // Apps write 0 where no price was entered, so it counts only if there is no other.
    free ??= price;
  }
  return free;
}

/** A product that has its pack size in its name is sold by the piece. */
function unitSold(row: Row, basis: PriceBasis): string | null {
  const written = basis.size || packSize(row) ? null : row.read('unit', readUnit);
  return written ?? readUnit(basis.unit ?? '');
}

/** A web shop's word for none, a formula's error, or letters that Excel's plain CSV lost. */
const NO_CATEGORY = /^uncategori[sz]ed$|^#(n\/a|[a-z\d/]+[!?])$|\?\?/i;

/** A web shop writes a path, as in "Food > Snacks". Only tiles depend on it, so a long one is cut and stops no row. */
function readCategory(cell: Cell): string | null {
  const name = tidyLine(String(cell).split('>').at(-1)!);
  if (meansEmpty(name) || NO_CATEGORY.test(name)) return null;
  return firstCharacters(name, MAX_LENGTH.category).trim();
}

/** A web shop gives each further picture of a product a row with only its handle. */
const isExtraPictureRow = (row: Row): boolean =>
  row.read('handle', String) !== null &&
  (['name', 'variant', 'code', ...PRICES] as const).every((role) => row.read(role, String) === null);

function isInclusive(row: Row, pricePaise: number): boolean | null {
  const heading = row.heading('inclusive');
  function read(cell: Cell) {
    // "Price with tax" may head a second price and not a Yes or No. Comparing the two prices then tells which includes
    // GST.
    const other = /price/.test(heading) && !/^[01]$/.test(String(cell)) && tryReadAmount(cell, false);
    if (typeof other !== 'number') return readInclusive(cell, heading);
    return other === pricePaise ? saysInclusive(heading) : other < pricePaise;
  }
  return row.read('inclusive', read) ?? saysInclusive(row.heading('price')) ?? row.read('gst', saysInclusive);
}

/** Makes a check that is false for a row that repeats an earlier one, and throws for a row that contradicts one. */
function newDuplicateCheck() {
  const seen = new Map<string, ListedProduct>();
  return (product: ListedProduct, code: string | null): boolean => {
    // A menu lists a dish under two headings, and the first stands.
    const { name, unit, barcode, row, mrpPaise, category } = product;
    const key = barcode
      ? equivalentBarcodes(barcode).sort()[0]!
      : JSON.stringify([productKey(name), unit, code]);
    const earlier = seen.get(key);
    if (!earlier) seen.set(key, product);
    else if (changedFields({ ...earlier, row, mrpPaise, category }, product).length > 0) {
      throw new AppError(barcode ? 'rowSameBarcode' : 'rowSameName', { params: { name, row: earlier.row } });
    }
    return !earlier;
  };
}
