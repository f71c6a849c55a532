// Reads a supplier's bill or list of goods, to fill a purchase.
import { HUNDRED_PERCENT, ONE_UNIT } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import type { ReadableFile, Task } from '@/domain/base/long-work';
import { searchKey, tidyLine } from '@/domain/base/text';
import { checkPercent, parseQuantity } from '@/domain/base/typed-numbers';
import {
  isOpen,
  moneyExample,
  newAsker,
  type Answers,
  type Ask,
  type Question,
} from '@/domain/importing/questions';
import { isEan } from '@/domain/products/barcode';
import { differsFromOurs, netOfGoods, type ListedGoods } from '@/domain/purchases/listed-goods';
import { anyHeading, headingKey, priceBasisIn, TAX } from '@/domain/scanning/price-list-headings';
import { grossOf } from '@/domain/totals';
import {
  meansEmpty,
  readAmount,
  readBarcode,
  readHsn,
  readInclusive,
  readUnit,
  saysInclusive,
  splitUnit,
  tryReadAmount,
  unformatted,
} from '@/exchange/sheets/cells';
import { findLayout, type Layout, type ListKind, type SheetRow } from '@/exchange/sheets/layout';
import { readRows, type ReadList } from '@/exchange/sheets/read-rows';
import { readSheets } from '@/exchange/sheets/read-sheets';
import type { Cell, Sheet } from '@/exchange/sheets/sheet';
import { samplesOf, surveyColumns, type FilledColumn } from '@/exchange/sheets/survey';
import { gstReader } from './product-gst';
import { nameReader, packSize } from './product-name';
import { PURCHASE_HEADINGS, PURCHASE_ROLES, type PurchaseRole } from './purchase-headings';

type Row = SheetRow<PurchaseRole>;

export interface SupplierList extends ReadList<ListedGoods> {
  /** The figure in its last row of totals. Null without one. */
  total: number | null;
  /** The headings of the columns that were not read. */
  unusedColumns: string[];
  /** The sheet that was read, where the file has several. */
  sheetName: string | null;
  /** What the owner has to say before the rest can be trusted. Read the file again with their answer. */
  question: Question | null;
}

const TOTAL_ROW = anyHeading(
  '((grand|net|bill|invoice) )?total( (amount|value|payable))?',
  '(net|bill|invoice) (amount|value|payable)',
  'कुल( योग| जोड| रकम| राशि)?|टोटल',
);
/** Rows below the goods that only work out the total. */
const SUM_ROW = anyHeading(
  `(add )?(output )?([csi]gst|utgst|${TAX})( [\\d ]+%?)?`,
  '(less )?round(ed|ing)? ?off',
);

const purchaseList: ListKind<PurchaseRole, ListedGoods> = {
  headings: PURCHASE_HEADINGS,
  // In a supplier's own bill, their sale rate is what the business pays.
  settle: ({ selling, ...columns }) =>
    selling === undefined
      ? columns
      : { ...columns, [columns.price === undefined ? 'price' : 'selling']: selling },
  isUsable: ({ name, quantity, price, total }) => ![name, quantity, price ?? total].includes(undefined),
  unusable: 'sheetNoPurchaseColumns',
  async reader(column, ask, task) {
    const [readFullName, readGst] = [await nameReader(column, task), gstReader(column)];
    const amountIn = (row: Row, role: PurchaseRole) =>
      row.read(role, (cell) => (meansEmpty(cell) ? null : readAmount(splitUnit(cell)[0])));
    const hintIn = (row: Row, role: PurchaseRole) =>
      row.read(role, (cell) => tryReadAmount(splitUnit(cell)[0]));

    return (row) => {
      const label = headingKey(row.read('name', String) ?? '');
      if (TOTAL_ROW.test(label) || (SUM_ROW.test(label) && row.read('quantity', String) === null))
        return null;
      const name = readFullName(row);
      const counted = row.read('quantity', readCounted);
      const freeMilli = (counted?.freeMilli ?? 0) + (row.read('free', readCounted)?.qtyMilli ?? 0);
      const qtyMilli = counted?.qtyMilli ?? 0;
      if (qtyMilli + freeMilli === 0) throw new AppError('rowNoQuantity');
      const [rate, amountPaise] = [amountIn(row, 'price'), amountIn(row, 'total')];
      if (qtyMilli > 0 && rate === null && amountPaise === null) throw new AppError('rowNoCost');
      const { gstBp, isExtra } = readGst(row);
      const code = row.read('code', unformatted);
      const [selling, mrp] = [hintIn(row, 'selling'), hintIn(row, 'mrp')];
      const priceHeading = row.heading(rate === null ? 'total' : 'price');
      const goods: ListedGoods = {
        row: row.number,
        name,
        qtyMilli,
        freeMilli,
        ...(rate === null
          ? sharedOut(amountPaise ?? 0, qtyMilli)
          : { ratePaise: rate, discountBp: 0, discountPaise: 0 }),
        unit: counted?.unit ?? unitOf(row),
        barcode: row.optional('barcode', readBarcode) ?? (code && isEan(code) ? code : null),
        hsn: row.optional('hsn', readHsn),
        gstBp,
        inclusive:
          isExtra && rate !== null
            ? false
            : (row.read('inclusive', (cell) => readInclusive(cell, row.heading('inclusive'))) ??
              saysInclusive(priceHeading)),
        amountPaise,
        selling: selling || mrp ? { paise: (selling || mrp)!, isMrp: !selling } : null,
      };
      // A price below the cost is that of one piece in a box, and would sell the whole box for it.
      if (goods.selling && goods.selling.paise < goods.ratePaise) goods.selling = null;
      const discounted = rate === null ? goods : withDiscounts(goods, row, ask);
      // Refuses a discount above the price, or a sum that is too large, as this row's problem.
      netOfGoods(discounted);
      return discounted;
    };
  },
};

const COUNTED = /^([\d.,]+)(?: ?\+ ?([\d.,]+))? ?([\p{L}\p{M}][\p{L}\p{M}. ]*)?$/u;

/** "12", "2.5 kg", or "10+1" where one came free. */
function readCounted(cell: Cell) {
  if (meansEmpty(cell)) return null;
  const [, paid, free = '0', unit] = COUNTED.exec(searchKey(String(cell))) ?? [];
  if (!paid) throw new AppError('rowNotQuantity');
  return { qtyMilli: milliOf(paid), freeMilli: milliOf(free), unit: unit ? readUnit(unit) : null };
}

function milliOf(figure: string): number {
  if (/^[0.,]+$/.test(figure)) return 0;
  // A comma before one or two digits is a decimal point, as it is in an amount.
  const plain = figure.replace(/^(\d+),(\d\d?)$/, '$1.$2').replace(/(\.\d{3})0+$/, '$1');
  const qtyMilli = attempt(() => parseQuantity(plain));
  if (qtyMilli instanceof AppError) throw new AppError('rowNotQuantity');
  return qtyMilli;
}

function unitOf(row: Row): string | null {
  const written = packSize(row) ? null : row.read('unit', readUnit);
  const ofPrice = row.read('price', (cell) => splitUnit(cell)[1]);
  const inHeadings = priceBasisIn(row.heading('quantity')).unit ?? priceBasisIn(row.heading('price')).unit;
  return written ?? readUnit(ofPrice ?? inHeadings ?? '');
}

/** A price for one, where the list has only the amount. The paise that do not divide come off as a discount. */
function sharedOut(amountPaise: number, qtyMilli: number) {
  const ratePaise = qtyMilli && Math.ceil((amountPaise * ONE_UNIT) / qtyMilli);
  const discountPaise = Math.max(0, grossOf({ ratePaise, qtyMilli, worthPaise: null }) - amountPaise);
  return { ratePaise, discountBp: 0, discountPaise };
}

/** A percent has two decimals, as an amount has. */
const readFigure = (cell: Cell) => (meansEmpty(cell) ? 0 : readAmount(String(cell).replace('%', '')));

/** A discount may be in rupees or a percent, and Excel keeps 5% as 0.05. The row's amount tells which. */
function withDiscounts(goods: ListedGoods, row: Row, ask: Ask): ListedGoods {
  const percent = row.read('discountPercent', readFigure);
  const figure = percent || row.read('discount', readFigure);
  if (!figure) return goods;
  const isPercent = Boolean(percent) || row.read('discount', String)!.includes('%');
  const asPercents = [figure, figure * 100]
    .filter((bp) => bp <= HUNDRED_PERCENT)
    .map((discountBp) => ({ ...goods, discountBp }));
  const inRupees = { ...goods, discountPaise: figure };
  const readings = isPercent ? asPercents : [inRupees, ...asPercents];
  const fitting = readings.find((reading) => attempt(() => differsFromOurs(reading)) === false);
  if (goods.amountPaise !== null && fitting) return fitting;
  if (isPercent) return { ...goods, discountBp: checkPercent(figure) };
  if (/amount|amt|value/.test(row.heading('discount'))) return inRupees;
  const asPercent = asPercents.find(({ discountBp }) => discountBp === figure);
  if (!asPercent) return inRupees;
  if (attempt(() => netOfGoods(inRupees)) instanceof AppError) return asPercent;
  const answer = ask('supplierDiscount', () => ({
    about: row.read('discount', String)!,
    readings: [
      { answer: 'percentOff', example: moneyExample(goods.name, netOfGoods(asPercent)) },
      { answer: 'rupeesOff', example: moneyExample(goods.name, netOfGoods(inRupees)) },
    ],
  }));
  return answer === 'percentOff' ? asPercent : inRupees;
}

function totalOf({ rows }: Sheet, { headingRow, columns }: Layout<PurchaseRole>): number | null {
  const totals = rows
    .slice(headingRow + 1)
    .filter((cells) => cells.some((cell) => typeof cell === 'string' && TOTAL_ROW.test(headingKey(cell))))
    // Without a column of amounts, the row's last figure may be a count.
    .map((cells) => tryReadAmount(cells[columns.total ?? -1] ?? ''));
  return totals.filter((total) => total !== null).at(-1) ?? null;
}

const NEEDED = [
  { role: 'name', topic: 'name', shape: 'words' },
  { role: 'quantity', topic: 'howMany', shape: 'figures' },
  { role: 'price', topic: 'paidForOne', shape: 'figures' },
] as const;

/** Asks which of the spare columns are the needed ones that no heading named. */
function completeColumns({ columns }: Layout<PurchaseRole>, filled: FilledColumn[], ask: Ask): void {
  for (const { role, topic, shape } of NEEDED) {
    if ((columns[role] ?? (role === 'price' ? columns.total : undefined)) !== undefined) continue;
    const spare = filled.filter(
      (column) => column.shape === shape && !Object.values(columns).includes(column.at),
    );
    if (spare.length === 0) return;
    const readings = spare.map((column) => ({
      answer: column.at,
      heading: column.heading,
      example: samplesOf(column),
    }));
    const at = ask(topic, () => ({ readings }));
    if (at === null) return;
    columns[role] = at;
  }
}

export async function readSupplierList(
  file: ReadableFile,
  task: Task,
  answers: Answers = {},
): Promise<SupplierList> {
  const sheets = await readSheets(file, purchaseList, task);
  const [sheet] = sheets;
  const layout = findLayout(sheet.rows, purchaseList);
  const { ask, questions } = newAsker(answers);
  if (!purchaseList.isUsable(layout.columns))
    completeColumns(layout, await surveyColumns(sheet, layout, task), ask);
  const rows = questions.some(isOpen)
    ? { entries: [], problems: [] }
    : await readRows(sheet, layout, purchaseList, task, ask);
  const used = new Set(PURCHASE_ROLES.map((role) => layout.columns[role]));
  return {
    ...rows,
    question: questions.find(isOpen) ?? null,
    total: totalOf(sheet, layout),
    unusedColumns: layout.headings.flatMap((heading, at) =>
      used.has(at) ? [] : tidyLine(String(heading)) || [],
    ),
    sheetName: sheets.length > 1 ? sheet.name : null,
  };
}
