import { AppError, attempt } from '@/domain/errors';
import type { Task } from '@/domain/long-work';
import { tidyLine } from '@/domain/text';
import { headingKey, type Layout, type ListKind, type SheetRow } from './layout';
import { checkRowCount, isBlank, type Cell, type Sheet } from './sheet';

export interface RowProblem {
  row: number;
  /** The start of its name, which is easier to find than its number. */
  name: string;
  /** The start of the cell at fault, or blank where it is the whole row. */
  text: string;
  error: AppError;
}

export interface ReadList<Entry> {
  entries: Entry[];
  problems: RowProblem[];
}

const QUOTED_LENGTH = 40;
const quoted = (cell: Cell) => tidyLine(String(cell).slice(0, QUOTED_LENGTH));
const TOTAL = /^(grand |sub ?)?total( \w+)?$|^कुल( योग)?$|^योग$/;

export async function readRows<Role extends string, Entry>(
  sheet: Sheet,
  { headingRow, headings, columns }: Layout<Role | 'name'>,
  kind: ListKind<Role | 'name', Entry>,
  task: Task,
): Promise<ReadList<Entry>> {
  if (!kind.isUsable(columns)) throw new AppError(kind.unusable);
  const printed = sheet.rows[headingRow] ?? [];
  const keys = new Map(
    Object.entries<number | undefined>(columns).map(([role, at = -1]) => [
      role,
      headingKey(headings[at] ?? ''),
    ]),
  );
  const cellOf = (cells: Cell[], role: Role | 'name') => cells[columns[role] ?? -1] ?? '';
  const rows = sheet.rows
    .map((cells, index) => ({ cells, number: index + 1 }))
    .slice(headingRow + 1)
    // Printed reports repeat their headings on each page.
    .filter(({ cells }) => !isBlank(cells) && !cells.every((cell, at) => cell === (printed[at] ?? '')));
  if (isTotal(rows.at(-1)?.cells ?? [])) rows.pop();
  checkRowCount(rows.length);

  const readEntry = kind.reader((role) => rows.map(({ cells }) => cellOf(cells, role)));
  const list: ReadList<Entry> = { entries: [], problems: [] };
  for (const [index, { cells, number }] of rows.entries()) {
    if (index % 100 === 0) await task.progress(index / rows.length);
    let atFault: Cell = '';
    const row: SheetRow<Role | 'name'> = {
      number,
      heading: (role) => keys.get(role) ?? '',
      read(role, parse) {
        atFault = cellOf(cells, role);
        const value = atFault === '' ? null : parse(atFault);
        atFault = '';
        return value;
      },
    };
    const entry = attempt(() => {
      if (headingRow >= 0 && isShifted(cells, headings.length)) throw new AppError('rowShifted');
      return readEntry(row);
    });
    if (entry instanceof AppError) {
      list.problems.push({
        row: number,
        name: quoted(cellOf(cells, 'name')),
        text: quoted(atFault),
        error: entry,
      });
    } else if (entry) list.entries.push(entry);
  }
  return list;
}

/** "Total", and nothing else but figures, such as 20 kg or 1,200 Dr. */
function isTotal(cells: Cell[]): boolean {
  const words = cells.map(headingKey).filter((key) => /^\p{L}/u.test(key));
  return words.length === 1 && TOTAL.test(words[0]!);
}

/** A comma that was typed inside a name or a figure, such as 1,250, moves every cell after it. */
function isShifted(cells: Cell[], width: number): boolean {
  const splitsFigure = (cell: Cell, at: number) =>
    /^\d{3}(\.\d+)?$/.test(String(cell)) && /^\D{0,4}\d{1,3}$/.test(String(cells[at - 1] ?? ''));
  return cells.length > width && (!isBlank(cells.slice(width)) || cells.some(splitsFigure));
}
