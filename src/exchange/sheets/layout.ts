// Which row of a sheet has the headings, and what each column means.
import type { ErrorCode } from '@/domain/base/errors';
import { either, headingKey, isAmong } from '@/domain/scanning/price-list-headings';
import { HEADING_ROWS, MAX_COLUMNS, type Cell } from './sheet';

export type Columns<Role extends string> = Partial<Record<Role, number>>;

export interface Layout<Role extends string> {
  /** Counted from 0, or -1 where no row has headings that are known. */
  headingRow: number;
  /** Where they take several rows, these are joined, and `headingRow` is the last. */
  headings: Cell[];
  columns: Columns<Role>;
}

export interface SheetRow<Role extends string> {
  number: number;
  /** Null for an empty cell, or a column that the sheet lacks. A refusal by `parse` names the cell. */
  read<T>(role: Role, parse: (cell: Cell) => T): T | null;
  /** As `headingKey` gives it. */
  heading(role: Role): string;
}

/** What sets a list of products apart from one of customers. */
export interface ListKind<Role extends string, Entry> {
  /** For each role the headings that mean it, the surest first. Earlier roles take their column first. */
  headings: Record<Role, RegExp[]>;
  /** Headings that, among these, do not mean what they do alone. */
  misleading?(keys: string[]): RegExp[];
  /** Drops a column whose meaning another one changes. */
  settle?(columns: Columns<Role>, heading: (role: Role) => string): Columns<Role>;
  isUsable(columns: Columns<Role>): boolean;
  /** What to say when it is not. */
  unusable: ErrorCode;
  /** Starts on a sheet, and may look down a column first. The reader that it gives throws at a row with a problem. */
  reader(column: (role: Role) => Cell[]): (row: SheetRow<Role>) => Entry | null;
}

export type ListHeadings<Role extends string> = Pick<
  ListKind<Role, never>,
  'headings' | 'misleading' | 'settle' | 'isUsable'
>;

/** Where two columns have the same heading for one of these, the owner chooses, and no later one stands in. */
const NEVER_GUESSED = ['name', 'price', 'mrp'];

export const headingKeys = (cells: Cell[]): string[] => cells.slice(0, MAX_COLUMNS).map(headingKey);

export function matchColumns<Role extends string>(
  allKeys: string[],
  kind: ListHeadings<Role>,
): Columns<Role> {
  const misleading = kind.misleading?.(allKeys) ?? [];
  const keys = allKeys.map((key) => (isAmong(misleading, key) ? '' : key));
  const columns: Columns<Role> = {};
  let inDoubt = false;
  for (const [role, patterns] of Object.entries(kind.headings) as [Role, RegExp[]][]) {
    const pattern = patterns.find((candidate) => keys.some((key) => candidate.test(key)));
    const at = keys.findIndex((key) => pattern?.test(key));
    if (at < 0) continue;
    const key = keys[at]!;
    keys[at] = '';
    const vital = NEVER_GUESSED.includes(role);
    inDoubt ||= vital && keys.includes(key);
    if (!vital || !inDoubt) columns[role] = at;
  }
  return columns;
}

const hasWords = (cell: Cell) => /[\p{L}%]/u.test(String(cell));

/** Each heading after the one above it. A merged cell has its text in its first column only. */
function under(above: Cell[], cells: Cell[]): Cell[] {
  let group: Cell = '';
  return Array.from({ length: Math.min(MAX_COLUMNS, Math.max(above.length, cells.length)) }, (_, at) => {
    const [upper = '', lower = ''] = [above[at], cells[at]];
    if (upper !== '' || lower === '') group = upper;
    return `${group} ${lower}`.trim();
  });
}

/** A Rate under one of these is a cost, as it is in a stock summary. */
const BOUGHT = either('purchases?', 'cost', 'inwards?', '(opening|closing) (balance|stock)', 'खरीद');
const BARE_PRICE = either('rate', 'price', 'दाम', 'भाव', 'रेट');

function withBoughtGroups(above: Cell[], cells: Cell[]): Cell[] {
  let group: Cell = '';
  return cells.map((cell, at) => {
    group = above[at] || group;
    if (at >= MAX_COLUMNS) return cell;
    return BOUGHT.test(headingKey(group)) && BARE_PRICE.test(headingKey(cell)) ? `${group} ${cell}` : cell;
  });
}

export function findLayout<Role extends string>(
  rows: Cell[][],
  kind: ListHeadings<Role>,
): Layout<Role> & { merit: number } {
  function layoutOf(headingRow: number, headings: Cell[]) {
    const matched = matchColumns(headingKeys(headings), kind);
    const columns =
      kind.settle?.(matched, (role) => headingKey(headings[matched[role] ?? -1] ?? '')) ?? matched;
    const merit = Object.keys(columns).length + (kind.isUsable(columns) ? MAX_COLUMNS : 0);
    return { headingRow, headings, columns, merit };
  }

  let best = layoutOf(-1, []);
  for (const [at, cells] of rows.slice(0, HEADING_ROWS).entries()) {
    const layout = layoutOf(at, withBoughtGroups(rows[at - 1] ?? [], cells));
    if (layout.merit > best.merit) best = layout;
  }

  // Rows of words with no name go on with the headings: Debit and Credit under Closing Balance.
  const { headingRow: top, headings, columns } = best;
  const nameAt = (columns as Columns<string>).name;
  for (let at = top + 1; nameAt !== undefined && at < HEADING_ROWS; at++) {
    const cells = rows[at] ?? [];
    const filled = cells.filter((cell) => cell !== '');
    if (filled.length === 0 || cells[nameAt] || !filled.every(hasWords)) break;
    if (filled.length < 2 || filled.some((cell) => /\d/.test(String(cell)))) continue;
    const above = headings.map((cell, column) => rows[at - 1]![column] || cell);
    const joined = layoutOf(at, under(above, cells));
    const splitsOne = cells.some((cell, column) => cell !== '' && !above[column]);
    return splitsOne || joined.merit >= best.merit ? joined : best;
  }
  return best;
}
