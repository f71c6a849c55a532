// Picks out the rows of a sheet that belong to the list, from among totals, repeated headings and other tables.
import type { Task } from '@/domain/base/long-work';
import { paced } from '@/domain/importing/paced';
import { anyHeading, headingKey } from '@/domain/scanning/price-list-headings';
import { headingKeys, matchColumns, type Columns, type Layout, type ListHeadings } from './layout';
import { isBlank, isFigure, type Cell } from './sheet';

export interface Table {
  /** The number of its heading row, as a spreadsheet shows it. */
  row: number;
  keys: string[];
  columns: Columns<string>;
  /** Its columns differ from the chosen ones, so its rows would be misread. */
  isOther: boolean;
}

export interface TableRow {
  number: number;
  cells: Cell[];
  table: Table;
  mayBeTotal: boolean;
}

const TOTAL_WORD = '((grand|sub|net|page|group) ?)?totals?';
const TOTAL = anyHeading(
  `${TOTAL_WORD}( (amount|value|items|qty|quantity|stock|due|balance))?`,
  'कुल( योग| जोड)?',
  '(उप ?|महा)?योग',
  'टोटल',
);
/** Counts as a total only in the last row. Further up, "Total Care" is a product. */
const LAST_TOTAL = anyHeading(`${TOTAL_WORD} \\w+`);
const FOOTER = /^((printed|generated) (on|by|at)\b|page \d+( of \d+)?$)/i;
const DITTO = /^(\p{Pd}+ ?(do|"|,,|वही) ?\p{Pd}+|ditto|same as above|["”〃]|''|,,)$/iu;
/** Words that look like a heading for names, but are also the values in a column of types. */
const KIND_OF_ROW = anyHeading('customer', 'party', 'client');

const NEAR_ROWS = 100;

const isFilled = (cell: Cell) => cell !== '';

export async function tableRows(
  sheetRows: Cell[][],
  layout: Layout<string>,
  kind: ListHeadings<string>,
  task: Task,
): Promise<TableRow[]> {
  const tableHeadedBy = tableFinder(sheetRows[layout.headingRow] ?? [], layout, kind);
  const chosen = chosenTable(layout);
  const rows: TableRow[] = [];
  let table = chosen;
  let lastFilled = 0;
  await paced(sheetRows, task, (cells, at) => {
    if (isBlank(cells)) return;
    const number = at + 1;
    // In a row that the app exported, "Total" and "-do-" are names.
    const isExported = at > layout.headingRow && Boolean(cells[layout.columns.appCode ?? -1]);
    if (!isExported && isFooter(cells)) return;
    lastFilled = isExported ? 0 : number;
    if (isExported) return rows.push({ number, cells, table: chosen, mayBeTotal: false });
    const headed = at === layout.headingRow ? chosen : tableHeadedBy(cells, number, rows);
    table = headed ?? table;
    const row = { number, cells: withoutDittos(cells, rows.at(-1)?.cells), table, mayBeTotal: false };
    if (!headed && !isTotalRow(cells) && (at > layout.headingRow || isInEarlierTable(row))) rows.push(row);
  });
  const final = rows.at(-1);
  if (final?.number === lastFilled) final.mayBeTotal = isTotal(final.cells, LAST_TOTAL);
  return rows;
}

/** Rows above the chosen headings are titles, unless they belong to a table with fewer known columns. */
const isInEarlierTable = ({ number, cells, table }: TableRow): boolean =>
  table.row < number && Object.keys(table.columns).length > 1 && Boolean(cells[table.columns.name ?? -1]);

export const isTotalRow = (cells: Cell[]): boolean => isTotal(cells, TOTAL);

/** "Total", and nothing else but figures, such as 20 kg or 1,200 Dr. */
function isTotal(cells: Cell[], wording: RegExp): boolean {
  if (!cells.some((cell) => /total|कुल|योग|टोटल/i.test(String(cell)))) return false;
  const words = cells.map(headingKey).filter((key) => /^\p{L}/u.test(key));
  return words.length === 1 && wording.test(words[0]!);
}

/**
 * A report's footer, such as "Printed on" with a date. "Printed by hand saree" with a figure beside it is a
 * product.
 */
function isFooter(cells: Cell[]): boolean {
  const [first, ...rest] = cells.filter(isFilled).map(String);
  return FOOTER.test(first!) && (!rest.some(isFigure) || /\b(on|by|at)\b\W*(\d|$)/i.test(first!));
}

const withoutDittos = (cells: Cell[], above: Cell[] = []): Cell[] =>
  cells.map((cell, at) => (DITTO.test(String(cell)) ? (above[at] ?? '') : cell));

function chosenTable({ headingRow, headings, columns }: Layout<string>): Table {
  return { row: headingRow + 1, keys: headingKeys(headings), columns, isOther: false };
}

/** Makes a function that gives the table whose headings a row holds, or null for any other row. */
function tableFinder(printed: Cell[], layout: Layout<string>, kind: ListHeadings<string>) {
  const chosen = chosenTable(layout);
  const uncorrected = matchColumns(chosen.keys, kind);
  const nameAt = chosen.columns.name ?? -1;

  return (cells: Cell[], row: number, above: TableRow[]): Table | null => {
    // Printed reports repeat their headings on each page.
    if (cells.every((cell, at) => cell === (printed[at] ?? ''))) return chosen;
    if (cells.some(isFigure) || cells.filter(isFilled).length < 2) return null;
    const keys = headingKeys(cells).map((key, at) => (at > nameAt && KIND_OF_ROW.test(key) ? '' : key));
    const columns = matchColumns(keys, kind);
    const repeated = keys.filter((key) => key && chosen.keys.includes(key));
    const isHeadings =
      repeated.length > 1 ||
      repeated.includes(chosen.keys[nameAt] ?? '') ||
      (kind.isUsable(columns) && Object.keys(columns).length > 1);
    // In "Cold drink, Product, MRP", Product is a type, as it is in the rows above.
    const isDataAbove = (at = -1) =>
      at >= 0 && above.slice(-NEAR_ROWS).some((other) => other.cells[at] === cells[at]);
    if (!isHeadings || isDataAbove(columns.name)) return null;

    const isInSameColumn = ([role, at]: [string, number | undefined]) =>
      at === undefined ||
      columns[role] === at ||
      (keys[at] === chosen.keys[at] && columns[role] === uncorrected[role]) ||
      // A section may lack a column, or have its own title, such as Fruits, above the names.
      (columns[role] === undefined && (!keys[at] || role === 'name'));
    return { row, keys, columns, isOther: !Object.entries(chosen.columns).every(isInSameColumn) };
  };
}
