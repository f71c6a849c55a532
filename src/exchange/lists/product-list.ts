import { AppError } from '@/domain/base/errors';
import { checkLength } from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import { firstCharacters, tidyLine } from '@/domain/base/text';
import type { ListedProduct } from '@/domain/importing/listed';
import { changedFields, remembered } from '@/domain/importing/matching';
import { isEan, equivalentBarcodes } from '@/domain/products/barcode';
import { productKey } from '@/domain/products/product';
import { priceBasisIn, type PriceBasis } from '@/domain/scanning/price-list-headings';
import {
  tryReadAmount,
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
import type { SheetRow } from '@/exchange/sheets/layout';
import type { AskingKind } from '@/exchange/sheets/read-list';
import type { Cell } from '@/exchange/sheets/sheet';
import { readAppCode } from './app-code';
import { completeProductColumns, PRODUCT_LIST_HEADINGS, type ProductListRole } from './product-columns';
import { withDiscount } from './product-discount';
import { gstReader } from './product-gst';
import { misleadingHeadings } from './product-headings';
import { nameReader, packSize } from './product-name';
import { readStock, unitOfStock } from './product-stock';

type Row = SheetRow<ProductListRole>;

/** A row's price is the first of these that it has. */
const PRICES = ['variantPrice', 'price', 'regularPrice', 'mrp'] as const;

/** A row with a bad name, price or GST is left out, since its bills would be wrong. Any other cell costs only itself. */
export const productList: AskingKind<ProductListRole, ListedProduct> = {
  headings: PRODUCT_LIST_HEADINGS,
  misleading: misleadingHeadings,
  complete: completeProductColumns,
  isUsable: ({ name, price, mrp }) => name !== undefined && (price ?? mrp) !== undefined,
  unusable: 'sheetNoProductColumns',
  async reader(column, ask, task) {
    const [readFullName, readGst] = [await nameReader(column, task), gstReader(column)];
    const [basisIn, firstOnly] = [remembered(basisInHeading), newDuplicateCheck()];
    // A web shop's variants share a handle, and only the first has the category.
    const categories = new Map<string | null, string | null>();
    return (row) => {
      if (isExtraPictureRow(row)) return null;
      const exported = row.read('appCode', readAppCode);
      const price = sellingPrice(row);
      const basis = basisIn(price ? row.heading(price.role) : '');
      const name = exported
        ? row.read('name', asTyped(MAX_LENGTH.itemName))
        : readFullName(row, price?.unit ? undefined : basis.size);
      if (!name) throw new AppError('rowNoName');
      if (!price) throw new AppError('rowNoPrice', { params: { name } });
      const { gstBp, isExtra } = readGst(row);
      const code = row.read('code', unformatted);
      const hint = (role: 'mrp' | 'regularPrice') =>
        row.read(role, (cell) => tryReadAmount(splitUnit(cell)[0])) || null;
      const mrpPaise = hint('mrp');
      const unit = exported
        ? row.optional('unit', asTyped(MAX_LENGTH.unit))
        : (price.unit ?? unitSold(row, basis));
      const handle = row.read('handle', String);
      const category =
        row.optional('category', exported ? asTyped(MAX_LENGTH.category) : readCategory) ??
        categories.get(handle) ??
        null;
      if (handle) categories.set(handle, category);
      const product = {
        row: row.number,
        name,
        ...withDiscount(
          row,
          { name, pricePaise: price.paise, fullPaise: mrpPaise ?? hint('regularPrice') },
          ask,
        ),
        mrpPaise,
        gstBp,
        hsn: row.optional('hsn', readProductCode),
        inclusive: price.role === 'mrp' || (!isExtra && isInclusive(row, price.paise)),
        unit,
        barcode: row.optional('barcode', readBarcode) ?? (code && isEan(code) ? code : null),
        category,
        archived: /^(inactive|archived|deleted)$/i.test(row.read('status', String) ?? ''),
        ...readStock(row, unit, exported !== null),
        exported,
      };
      return firstOnly(row, product, exported?.id ?? code);
    };
  },
};

/** A list with a column for each pack heads its prices with nothing but the size. */
const basisInHeading = (key: string): PriceBasis => priceBasisIn(/^\d/.test(key) ? ` ${key}` : key);

/** A lone 0 is how apps say none, but 0000 was typed to stand for a code. */
function readProductCode(cell: Cell): string | null {
  if (/^0{4,}$/.test(String(cell))) throw new AppError('rowNoSuchCode');
  return readHsn(cell);
}

/** What the app exported was typed by the owner, and means just what it says. */
const asTyped = (most: number) => (cell: Cell) => {
  const text = tidyLine(String(cell));
  // Excel's plain CSV has lost these letters, and the product would be renamed.
  if (/^[?\s\d]*\?\?[?\s\d]*$/.test(text)) throw new AppError('rowLettersLost');
  return checkLength(most, text) || null;
};

function sellingPrice(row: Row) {
  let free = null;
  for (const role of PRICES) {
    const price = row.read(role, (cell) => {
      if (meansEmpty(cell)) return null;
      const [figure, unit] = splitUnit(cell);
      return { role, paise: readAmount(figure), unit: unit && readUnit(unit) };
    });
    if (price?.paise) return price;
    // Apps write 0 where no price was entered, so it counts only if there is no other.
    free ??= price;
  }
  return free;
}

/** A product that has its pack size in its name is sold by the piece. */
function unitSold(row: Row, basis: PriceBasis): string | null {
  if (basis.size || packSize(row)) return null;
  return row.optional('unit', readUnit) ?? readUnit(basis.unit ?? unitOfStock(row) ?? '');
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
    const other = /price/.test(heading) && !/^[01]$/.test(String(cell)) && tryReadAmount(cell);
    if (typeof other !== 'number') return readInclusive(cell, heading);
    return other === pricePaise ? saysInclusive(heading) : other < pricePaise;
  }
  return row.read('inclusive', read) ?? saysInclusive(row.heading('price')) ?? row.read('gst', saysInclusive);
}

/** Makes a filter that gives null for a row that repeats an earlier one, and throws for one that contradicts it. */
function newDuplicateCheck() {
  const [byBarcode, byName] = [new Map<string, ListedProduct>(), new Map<string, ListedProduct>()];
  return (row: Row, listed: ListedProduct, code: string | null): ListedProduct | null => {
    const { name, unit, mrpPaise, category, exported } = listed;
    let barcode = listed.barcode && equivalentBarcodes(listed.barcode).sort()[0]!;
    const holder = byBarcode.get(barcode ?? '');
    if (holder && productKey(holder.name) !== productKey(name)) {
      barcode = row.optional(row.read('barcode', String) ? 'barcode' : 'code', () => {
        throw new AppError('rowSameBarcode', { params: { name, row: holder.row } });
      });
    }
    const product = barcode ? listed : { ...listed, barcode: null };
    const [seen, key] = barcode ? [byBarcode, barcode] : [byName, `${productKey(name)}\n${unit}\n${code}`];
    const earlier = seen.get(key);
    if (!earlier) {
      seen.set(key, product);
      return product;
    }
    // A menu lists a dish under two headings, and the first stands. But the same stock twice may be two batches.
    const differs =
      changedFields({ ...earlier, row: listed.row, mrpPaise, category, exported }, product).length > 0;
    if (differs || product.inStock) throw new AppError('rowSameName', { params: { name, row: earlier.row } });
    return null;
  };
}
