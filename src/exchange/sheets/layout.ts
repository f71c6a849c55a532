// Which row of a sheet has the headings, and what each column means.
import type { ErrorCode } from '@/domain/base/errors';
import type { Task } from '@/domain/base/long-work';
import type { Ask } from '@/domain/importing/questions';
import { anyHeading, headingKey, matchesAny } from '@/domain/scanning/price-list-headings';
import { HEADING_ROWS, isBlank, isFigure, MAX_COLUMNS, type Cell } from './sheet';

export type Columns<Role extends string> = Partial<Record<Role, number>>;

export interface Layout<Role extends string> {
  /** Counted from 0, or -1 where no row looks like headings. */
  headingRow: number;
  /** Headings that take several rows are joined, and `headingRow` is then the last of those rows. */
  headings: Cell[];
  columns: Columns<Role>;
}

export interface SheetRow<Role extends string> {
  number: number;
  /**
   * Null for an empty cell, or a column that the sheet lacks. If `parse` throws, the row's problem quotes this
   * cell.
   */
  read<T>(role: Role, parse: (cell: Cell) => T): T | null;
  /** Like `read`, but a cell that `parse` refuses is named as a problem, and the rest of the row stands. */
  optional<T>(role: Role, parse: (cell: Cell) => T): T | null;
  /** The column's heading, in the form that `headingKey` gives. */
  heading(role: Role): string;
}

/** Gives null for a row that adds nothing. */
type RowReader<Role extends string, Entry> = (row: SheetRow<Role>) => Entry | null;

/** How to read one kind of list: products or customers. A role is what a column means, such as `name` or `price`. */
export interface ListKind<Role extends string, Entry> {
  /** For each role the headings that mean it, the most reliable first. Earlier roles take their column first. */
  headings: Record<Role, RegExp[]>;
  /** The headings to ignore in a sheet with these `keys`, because the other headings change their meaning. */
  misleading?(keys: string[]): RegExp[];
  /** Adjusts the matched columns, dropping any whose meaning another column changes. */
  settle?(columns: Columns<Role>, heading: (role: Role) => string): Columns<Role>;
  isUsable(columns: Columns<Role>): boolean;
  /** The error for a sheet whose columns are not usable. */
  unusable: ErrorCode;
  /**
   * Makes the reader of a sheet's rows, and may inspect whole columns first. The reader throws for a row with a
   * problem.
   */
  reader(
    column: (role: Role) => Cell[],
    ask: Ask,
    task: Task,
  ): RowReader<Role, Entry> | Promise<RowReader<Role, Entry>>;
}

export type ListHeadings<Role extends string> = Pick<
  ListKind<Role, never>,
  'headings' | 'misleading' | 'settle' | 'isUsable'
>;

/**
 * If two columns have the same heading for one of these roles, it and those after it here are left for the owner
 * to choose.
 */
const ROLES_NEVER_GUESSED = ['name', 'price', 'mrp'];

export const headingKeys = (cells: Cell[]): string[] => cells.slice(0, MAX_COLUMNS).map(headingKey);

export function matchColumns<Role extends string>(
  allKeys: string[],
  kind: ListHeadings<Role>,
): Columns<Role> {
  const misleading = kind.misleading?.(allKeys) ?? [];
  const keys = allKeys.map((key) => (matchesAny(misleading, key) ? '' : key));
  const columns: Columns<Role> = {};
  let inDoubt = false;
  for (const [role, patterns] of Object.entries(kind.headings) as [Role, RegExp[]][]) {
    const pattern = patterns.find((candidate) => keys.some((key) => candidate.test(key)));
    const at = keys.findIndex((key) => pattern?.test(key));
    if (at < 0) continue;
    const key = keys[at]!;
    keys[at] = '';
    const neverGuessed = ROLES_NEVER_GUESSED.includes(role);
    inDoubt ||= neverGuessed && keys.includes(key);
    if (!neverGuessed || !inDoubt) columns[role] = at;
  }
  return columns;
}

const hasWords = (cell: Cell) => /[\p{L}%]/u.test(String(cell));

/** Joins two rows of headings, column by column. A merged cell has its text in its first column only. */
function joinHeadingRows(above: Cell[], cells: Cell[]): Cell[] {
  let group: Cell = '';
  return Array.from({ length: Math.min(MAX_COLUMNS, Math.max(above.length, cells.length)) }, (_, at) => {
    const [upper = '', lower = ''] = [above[at], cells[at]];
    if (upper !== '' || lower === '') group = upper;
    return `${group} ${lower}`.trim();
  });
}

/** A "Rate" under one of these headings is a cost, as in a stock summary. */
const COST_GROUP = anyHeading('purchases?', 'cost', 'inwards?', '(opening|closing) (balance|stock)', 'खरीद');
const BARE_PRICE = anyHeading('rate', 'price', 'दाम', 'भाव', 'रेट');

function withCostGroups(above: Cell[], cells: Cell[]): Cell[] {
  let group: Cell = '';
  return cells.map((cell, at) => {
    group = above[at] || group;
    if (at >= MAX_COLUMNS) return cell;
    return COST_GROUP.test(headingKey(group)) && BARE_PRICE.test(headingKey(cell))
      ? `${group} ${cell}`
      : cell;
  });
}

/** After this many rows with figures, better headings would be those of another table. */
const TABLE_ROWS = 16;

/** Headings in words that are not known still show by their place. */
function standsOverFigures(cells: Cell[], below: Cell[][]): boolean {
  const filled = cells.filter((cell) => cell !== '');
  return (
    filled.length > 1 &&
    !filled.some(isFigure) &&
    below.some((row) => row.some((cell, at) => cells[at] && isFigure(cell)))
  );
}

export function findLayout<Role extends string>(
  rows: Cell[][],
  kind: ListHeadings<Role>,
): Layout<Role> & { score: number } {
  function layoutOf(headingRow: number, headings: Cell[]) {
    const matched = matchColumns(headingKeys(headings), kind);
    const columns =
      kind.settle?.(matched, (role) => headingKey(headings[matched[role] ?? -1] ?? '')) ?? matched;
    const score = Object.keys(columns).length + (kind.isUsable(columns) ? MAX_COLUMNS : 0);
    return { headingRow, headings, columns, score };
  }

  let best = layoutOf(-1, []);
  let rowsOfFigures = 0;
  for (const [at, cells] of rows.slice(0, HEADING_ROWS).entries()) {
    if (isBlank(cells)) continue;
    const layout = layoutOf(at, withCostGroups(rows[at - 1] ?? [], cells));
    if (rowsOfFigures < TABLE_ROWS / 2 && standsOverFigures(cells, rows.slice(at + 1, at + 4)))
      layout.score += 1.5;
    if (layout.score > best.score) [best, rowsOfFigures] = [layout, 0];
    else if (cells.some(isFigure) && ++rowsOfFigures > TABLE_ROWS && best.score > 1) break;
  }

  // A following row that has only words, and no name, continues the headings: Debit and Credit under Closing Balance.
  const { headingRow: top, headings, columns } = best;
  const nameAt = (columns as Columns<string>).name;
  for (let at = top + 1; nameAt !== undefined && at < HEADING_ROWS; at++) {
    const cells = rows[at] ?? [];
    const filled = cells.filter((cell) => cell !== '');
    if (filled.length === 0 || cells[nameAt] || !filled.every(hasWords)) break;
    if (filled.length < 2 || filled.some((cell) => /\d/.test(String(cell)))) continue;
    const above = headings.map((cell, column) => rows[at - 1]![column] || cell);
    const joined = layoutOf(at, joinHeadingRows(above, cells));
    const splitsOne = cells.some((cell, column) => cell !== '' && !above[column]);
    return splitsOne || joined.score >= layoutOf(top, headings).score ? joined : best;
  }
  return best;
}
