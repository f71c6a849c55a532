// Reads a product's stock, cost and pack.
import { ONE_UNIT, scale } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import type { ListedStock } from '@/domain/importing/listed';
import { DEFAULT_UNIT } from '@/domain/products/product';
import { isSameUnit } from '@/domain/products/units';
import { anyHeading, headingKey, PRICE, TAX, WITH } from '@/domain/scanning/price-list-headings';
import { packOf } from '@/domain/stock/packs';
import {
  meansEmpty,
  readAmount,
  readInclusive,
  readQuantity,
  readUnit,
  readYesOrNo,
  saysInclusive,
  splitUnit,
} from '@/exchange/sheets/cells';
import type { SheetRow } from '@/exchange/sheets/layout';
import type { Cell } from '@/exchange/sheets/sheet';
import type { ProductRole } from './product-headings';

export const QUANTITY = '(qty|qnty|quantity|मात्रा|संख्या)';
const STOCK = '(stock|stk|inventory|स्टॉक|स्टाक)';
const AMOUNT_OF_IT = `( (${QUANTITY}|count|level|units?))?( (in )?(pcs|nos|units))?`;
const BUYING =
  '(purchases?|purc?|p|cost|buy|buying|landing|landed|supplier|kharid|खरीदी?|क्रय|लागत)( का| की)?';
const AFTER_COST = `( (per )?(unit|item|pcs?|piece))?( ${WITH}( of)? ${TAX}| ${TAX} (${WITH}|सहित|अलग|रहित))?`;

export const STOCK_HEADINGS = {
  // What is there today is preferred to what the old book opened with.
  inStock: [
    anyHeading(
      `(current|closing|available|avl|balance|bal|total|मौजूदा|बचा|बाकी) (${STOCK}|${QUANTITY})${AMOUNT_OF_IT}`,
      `((${STOCK}|${QUANTITY}|units) )?(on|in) hand`,
      `(${STOCK}|${QUANTITY}) (available|left|balance)`,
      `(${QUANTITY}|units) in stock`,
      'closing|balance|शेष',
    ),
    anyHeading(`(variant )?${STOCK}${AMOUNT_OF_IT}`),
    anyHeading('in stock', 'स्टॉक में'),
    anyHeading(`(opening|op|initial|शुरुआती) (${STOCK}|${QUANTITY})${AMOUNT_OF_IT}`),
  ],
  warnAt: [
    anyHeading(
      'warn me at',
      `(min(imum)?|low|safety|न्यूनतम|कम) (${STOCK}|${QUANTITY})( (alert|warning|limit|threshold|amount))?${AMOUNT_OF_IT}`,
      `(re ?order|alert|min(imum)?) (point|level|at|threshold)`,
      `alert ${QUANTITY}|${STOCK} alert`,
    ),
  ],
  cost: [
    anyHeading(`((unit|item|last|latest) )?${BUYING} ?${PRICE}${AFTER_COST}`, `${PRICE} ${BUYING}`),
    anyHeading(`((unit|item|purchase|landed|landing|average|avg) )?(cost|लागत)${AFTER_COST}`, 'cp', 'ptr'),
    anyHeading(`(opening|closing) (balance|stock) ${PRICE}`),
  ],
  costInclusive: [anyHeading(`(is )?${BUYING}( ${PRICE})? (${TAX} (${WITH}|type|mode)|includes ${TAX})`)],
  /** Yes or No, or whether it is goods or a service. */
  tracked: [anyHeading(`(track|manage|maintain) ${STOCK}`), anyHeading('(item|product) type', 'type')],
  packUnit: [anyHeading('buying pack')],
  packHolds: [anyHeading('one pack holds')],
};

type Row = SheetRow<ProductRole | keyof typeof STOCK_HEADINGS>;

/** The unit in a cell such as "50 kg". */
export function unitOfStock(row: Row): string | null {
  const written = /\d ?([\p{L}\p{M}]{1,12})\.?$/u.exec(row.read('inStock', String) ?? '')?.[1];
  return written && !/^(left|only)$/i.test(written) ? written : null;
}

/** In thousandths of `unit`. */
function quantityIn(cell: Cell, unit: string): number | null {
  if (meansEmpty(cell)) return null;
  const { qtyMilli, unit: written } = readQuantity(cell);
  if (!written || /^(left|only)$/.test(written) || isSameUnit(written, unit)) return qtyMilli;
  const size = packOf(written, { unit, packUnit: '', packMilli: null });
  if (size === null) throw new AppError('rowOtherUnit', { params: { unit } });
  return Math.sign(qtyMilli) * scale(Math.abs(qtyMilli), size, ONE_UNIT);
}

function costIn(cell: Cell, unit: string): number | null {
  if (meansEmpty(cell)) return null;
  const [figure, per] = splitUnit(cell);
  if (per && !isSameUnit(per, unit)) throw new AppError('rowOtherUnit', { params: { unit } });
  // Apps write 0 where no cost was entered.
  return readAmount(figure) || null;
}

/** One "Inclusive of tax" covers both prices, unless its heading names the selling price. */
function costHasGst(row: Row): boolean | null {
  const said = (role: 'inclusive' | 'costInclusive') => (cell: Cell) =>
    readInclusive(cell, row.heading(role));
  const coversBoth = !/sale|sell|price|rate|दाम/.test(row.heading('inclusive'));
  return (
    row.optional('costInclusive', said('costInclusive')) ??
    saysInclusive(row.heading('cost')) ??
    (coversBoth ? row.read('inclusive', said('inclusive')) : null)
  );
}

export function readStock(row: Row, soldBy: string | null, isExported: boolean): ListedStock {
  const unit = soldBy ?? DEFAULT_UNIT;
  const isTracked = row.read('tracked', (cell) =>
    /^(services?|non inventory|सेवा)$/.test(headingKey(cell))
      ? false
      : /type/.test(row.heading('tracked'))
        ? null
        : readYesOrNo(cell),
  );
  const quantity = (role: 'inStock' | 'warnAt' | 'packHolds') =>
    isTracked === false ? null : row.optional(role, (cell) => quantityIn(cell, unit));
  const [warnAt, holds] = [quantity('warnAt'), quantity('packHolds')];
  const costPaise = row.optional('cost', (cell) => costIn(cell, unit));
  const warns = warnAt !== null && (warnAt > 0 || (isExported && warnAt === 0));
  return {
    inStock: quantity('inStock'),
    isKept: isExported || warns || isTracked === true,
    warnAt: warns ? warnAt : null,
    costPaise,
    costInclusive: costPaise === null ? null : costHasGst(row),
    packUnit: row.optional('packUnit', readUnit),
    packMilli: holds !== null && holds > 0 ? holds : null,
  };
}
