import { AppError, attempt } from '@/domain/base/errors';
import type { Task } from '@/domain/base/long-work';
import { tidyLine } from '@/domain/base/text';
import type { Layout, ListKind, SheetRow } from './layout';
import { checkRowCount, isBlank, type Cell, type Sheet } from './sheet';
import { tableRows } from './table-rows';

export interface RowProblem {
  row: number;
  /** The start of the name in that row, which is easier for the owner to find than the row's number. */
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

export async function readRows<Role extends string, Entry>(
  sheet: Sheet,
  layout: Layout<Role | 'name'>,
  kind: ListKind<Role | 'name', Entry>,
  task: Task,
): Promise<ReadList<Entry>> {
  const { headingRow, headings, columns } = layout;
  if (!kind.isUsable(columns)) throw new AppError(kind.unusable);
  const cellOf = (cells: Cell[], role: Role | 'name') => cells[columns[role] ?? -1] ?? '';
  const rows = tableRows(sheet.rows, layout, kind);
  checkRowCount(rows.length);

  const readable = rows.filter(({ table }) => !table.isOther);
  const readEntry = kind.reader((role) => readable.map(({ cells }) => cellOf(cells, role)));
  const list: ReadList<Entry> = { entries: [], problems: [] };
  for (const [index, { cells, number, table, mayBeTotal }] of rows.entries()) {
    if (index % 100 === 0) await task.progress(index / rows.length);
    let atFault: Cell = '';
    const row: SheetRow<Role | 'name'> = {
      number,
      heading: (role) => table.keys[columns[role] ?? -1] ?? '',
      read(role, parse) {
        atFault = cellOf(cells, role);
        const value = atFault === '' ? null : parse(atFault);
        atFault = '';
        return value;
      },
    };
    const entry = attempt(() => {
      if (table.isOther) throw new AppError('rowOtherTable', { params: { row: table.row } });
      if (mayBeTotal) throw new AppError('rowMayBeTotal');
      if (headingRow >= 0 && isShifted(cells, headings.length)) throw new AppError('rowShifted');
      return readEntry(row);
    });
    if (entry instanceof AppError) {
      list.problems.push({
        row: number,
        name: quoted(cells[table.columns.name ?? -1] ?? cellOf(cells, 'name')),
        text: quoted(atFault),
        error: entry,
      });
    } else if (entry) list.entries.push(entry);
  }
  return list;
}

/** A comma that was typed inside a name or a figure, such as 1,250, moves every cell after it. */
function isShifted(cells: Cell[], width: number): boolean {
  const splitsFigure = (cell: Cell, at: number) =>
    /^\d{3}(\.\d+)?$/.test(String(cell)) && /^\D{0,4}\d{1,3}$/.test(String(cells[at - 1] ?? ''));
  return cells.length > width && (!isBlank(cells.slice(width)) || cells.some(splitsFigure));
}
