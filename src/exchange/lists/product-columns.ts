// Settles the columns of a product list whose headings leave room for doubt.
import { AppError, attempt } from '@/domain/base/errors';
import { groupsOf } from '@/domain/base/groups';
import type { Reading } from '@/domain/importing/questions';
import { measureOf } from '@/domain/products/units';
import {
  anyHeading,
  headingContaining,
  isNeverSelling,
  matchesAny,
  MRP_HEADINGS,
  PRICE,
} from '@/domain/scanning/price-list-headings';
import {
  readGstRate,
  readInclusive,
  readQuantity,
  readYesOrNo,
  tryReadAmount,
} from '@/exchange/sheets/cells';
import type { ColumnTable } from '@/exchange/sheets/read-list';
import { quoted, type Cell } from '@/exchange/sheets/sheet';
import type { FilledColumn } from '@/exchange/sheets/survey';
import { DISCOUNT_HEADINGS } from './product-discount';
import { misleadingHeadings, PRODUCT_HEADINGS } from './product-headings';
import { QUANTITY, STOCK_HEADINGS } from './product-stock';

export const PRODUCT_LIST_HEADINGS = {
  ...PRODUCT_HEADINGS,
  ...STOCK_HEADINGS,
  ...DISCOUNT_HEADINGS,
  /** Only the app's own export has it. */
  appCode: [anyHeading('app code do not change')],
};

export type ProductListRole = keyof typeof PRODUCT_LIST_HEADINGS;

type Table = ColumnTable<ProductListRole>;

const LIKE_A_PRICE = headingContaining(`${PRICE}\\d?`, 'sp|mrp|offer|selling');
/** These do not say whose price it is. */
const BARE_PRICE = anyHeading(`((unit|item|product|list) )?${PRICE}`);
const MOST_READINGS = 4;
const PROFIT = headingContaining('profit|margin|markup|मुनाफा');
const BARE_QUANTITY = anyHeading(`(net )?${QUANTITY}`, 'units', 'pcs', 'nos');

export function completeProductColumns(table: Table): void {
  dropMisfits(table);
  if (!table.of('barcode')) table.assign('barcode', table.spare('barcodes')[0]);
  if (!table.isOwnersChoice('price') && !table.isOwnersChoice('mrp')) completePrice(table);
  completeQuantity(table);
  completeVariant(table);
}

/** "Tax" may head rupees, and "In stock" a Yes or No. Such a column is shown as not used, and stops no row. */
function dropMisfits(table: Table): void {
  function dropUnless(role: ProductListRole, fits: (cell: Cell) => boolean, least = 1) {
    const cells = table.isOwnersChoice(role) ? [] : (table.of(role)?.cells ?? []);
    const others = cells.filter((cell) => !fits(cell));
    if (others.length >= least && others.length * 2 > cells.length) table.assign(role, undefined);
  }
  const isRate = (share: number) => (cell: Cell) =>
    !(attempt(() => readGstRate(cell, share)) instanceof AppError);
  // A total shows what rate the rupees are.
  if (!table.of('total'))
    for (const role of ['gst', 'cgst', 'sgst'] as const) dropUnless(role, isRate(role === 'gst' ? 1 : 2), 3);
  dropUnless(
    'inclusive',
    (cell) => /\d/.test(String(cell)) || !(attempt(() => readInclusive(cell, '')) instanceof AppError),
    3,
  );
  // "Stock in" is what came in, and "In stock?" is answered with 1 or 0.
  const isNoCount = /\?$|\bin$/i.test(table.of('inStock')?.heading ?? '');
  dropUnless(
    'inStock',
    (cell) => !isNoCount && (/[\d०-९]/.test(String(cell)) || !/\p{L}/u.test(String(cell))),
  );
  // Any other "Type" is the owner's own, and may be their category.
  dropUnless(
    'tracked',
    (cell) => readYesOrNo(cell) !== null || /servic|goods|product|inventory|सेवा/i.test(String(cell)),
  );
  // "Units" may be how many there are.
  dropUnless('unit', (cell) => /\p{L}/u.test(String(cell)) || /^[01]$|^\W+$/.test(String(cell)));
}

/** Under whatever heading, a column that holds the MRP less the price may be the profit on a cost. */
function isGapBetween({ at, rows }: FilledColumn, price?: FilledColumn, mrp?: FilledColumn): boolean {
  if (!price || !mrp) return false;
  const paise = (cell: Cell = '') => tryReadAmount(cell) ?? NaN;
  return rows.every((cells) => paise(cells[mrp.at]) - paise(cells[price.at]) === paise(cells[at]));
}

function completePrice(table: Table): void {
  // Where the names have no heading, the other headings may not stand over their own cells.
  if (!table.of('name')?.key && table.spare('figures').length > 0)
    for (const role of ['price', 'mrp'] as const) table.assign(role, undefined);
  const [price, mrp, spare] = [table.of('price'), table.of('mrp'), table.spare('figures')];
  const rivals = spare.filter(
    ({ key }) =>
      table.of('name')?.key &&
      LIKE_A_PRICE.test(key) &&
      !isNeverSelling(key) &&
      !matchesAny(MRP_HEADINGS, key),
  );
  const showsProfit =
    !table.of('cost') && spare.some((column) => PROFIT.test(column.key) || isGapBetween(column, price, mrp));
  if (price && !(BARE_PRICE.test(price.key) && (rivals.length > 0 || (mrp && showsProfit)))) return;
  const misleading = misleadingHeadings(table.spare().map(({ key }) => key));
  const unsure = rivals.filter(({ key }) => matchesAny(misleading, key));
  if (!price && mrp && rivals.length === unsure.length) return;

  const others = [...spare, table.of('total')].filter((column) => !column || !isNeverSelling(column.key));
  // A menu may head its prices Cost.
  if (table.of('cost')?.key === 'cost' && !table.isOwnersChoice('cost')) others.push(table.of('cost'));
  const likely = [price, ...rivals, mrp];
  const candidates = (price || mrp || rivals.length > unsure.length ? likely : others).filter(
    (one) => one !== undefined,
  );
  const isPlain = !price && !mrp && rivals.length === 1 && unsure.length === 0;
  if (candidates.length === 0) return;
  const answer = isPlain
    ? rivals[0]!.at
    : table.ask('price', () => ({ readings: candidates.map(table.reading) }));
  const chosen = candidates.find(({ at }) => at === answer);
  if (chosen !== price) table.assign('price', undefined);
  if (!chosen) table.assign('mrp', undefined);
  else table.assign(chosen === mrp || /\bmrp\b/.test(chosen.key) ? 'mrp' : 'price', chosen);
}

/** "Quantity" is how many are in stock, or how much is in one pack, or what was once billed. */
function completeQuantity(table: Table): void {
  const column = table.spare('figures').find(({ key }) => BARE_QUANTITY.test(key));
  if (!column || (table.of('inStock') && table.of('variant'))) return;
  const cellIn = (cells: Cell[], role: ProductListRole) => quoted(cells[table.of(role)?.at ?? -1] ?? '');
  function unitIn(cells: Cell[]) {
    const quantity = attempt(() => readQuantity(cells[column!.at]!));
    return (!(quantity instanceof AppError) && quantity.unit) || cellIn(cells, 'unit');
  }
  const measures = column.rows.map((cells) => measureOf(unitIn(cells)));
  // Hardly anything is priced by the single gram.
  const isSize = !table.of('variant') && measures.some((measure) => measure?.size === 1);
  const isStock = !table.of('inStock') && Boolean(table.of('cost') ?? table.of('warnAt'));
  const mayBeSize = !table.of('variant') && !table.of('inStock') && measures.some(Boolean);

  const answer = table.ask('quantity', () => {
    const cells = column.rows.find((_, at) => measures[at]) ?? column.rows[0]!;
    const [name, cell] = [cellIn(cells, 'name'), quoted(cells[column.at]!)];
    const amount = /\p{L}/u.test(cell) ? cell : `${cell} ${cellIn(cells, 'unit')}`.trim();
    const readings: Reading<'quantity'>[] = [
      ...(table.of('inStock') ? [] : [{ answer: 'isStock', example: `${name}: ${amount}` } as const]),
      ...(table.of('variant') ? [] : [{ answer: 'isSize', example: `${name} (${amount})` } as const]),
      { answer: 'leaveOut', example: '' },
    ];
    const usual = isSize ? 'isSize' : isStock ? 'isStock' : mayBeSize ? undefined : 'leaveOut';
    return { about: column.heading, readings, usual };
  });
  if (answer === 'isStock' || answer === 'isSize')
    table.assign(answer === 'isStock' ? 'inStock' : 'variant', column);
}

/** Rows of one name at two prices are likely its sizes or kinds, which some other column names. */
function completeVariant(table: Table): void {
  const [name, price] = [table.of('name'), table.of('price') ?? table.of('mrp')];
  if (!name || !price || table.of('variant') || table.of('appCode')) return;
  const known = (['name', 'unit', 'barcode', 'code', 'brand', 'variant2'] as const).flatMap(
    (role) => table.of(role)?.at ?? [],
  );
  const pair = groupsOf(name.rows, (cells) => known.map((at) => cells[at]).join('\n'))
    .map(([first, ...others]) => [first, others.find((cells) => cells[price.at] !== first[price.at])])
    .find((rows): rows is [Cell[], Cell[]] => rows[1] !== undefined);
  if (!pair) return;
  const candidates = table
    .spare()
    .filter(({ at, shape }) => shape !== 'other' && pair[0][at] !== pair[1][at]);
  if (candidates.length === 0) return;
  const about = quoted(pair[0][name.at]!);
  const answer = table.ask('variant', () => ({
    about,
    readings: [
      ...candidates.slice(0, MOST_READINGS).map(({ at, heading }) => ({
        answer: at,
        heading,
        example: `${about} (${quoted(pair[1][at] || pair[0][at]!)})`,
      })),
      { answer: 'leaveRepeatsOut', example: '' },
    ],
    usual: 'leaveRepeatsOut',
  }));
  table.assign(
    'variant',
    candidates.find(({ at }) => at === answer),
  );
}
