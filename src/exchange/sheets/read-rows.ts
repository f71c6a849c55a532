import { AppError, attempt } from '@/domain/base/errors';
import { partOf, type Task } from '@/domain/base/long-work';
import { remembered, type RowProblem } from '@/domain/importing/matching';
import { paced } from '@/domain/importing/paced';
import { newAsker, type Ask } from '@/domain/importing/questions';
import type { Layout, ListKind, SheetRow } from './layout';
import { newMarkSettler } from './marks';
import { checkRowCount, isBlank, quoted, type Cell, type Sheet } from './sheet';
import { tableRows, type TableRow } from './table-rows';

export interface ReadList<Entry> {
  entries: Entry[];
  problems: RowProblem[];
}

export async function readRows<Role extends string, Entry>(
  sheet: Sheet,
  layout: Layout<Role | 'name'>,
  kind: ListKind<Role | 'name', Entry>,
  task: Task,
  ask: Ask = newAsker({}).ask,
): Promise<ReadList<Entry>> {
  const { headingRow, headings, columns } = layout;
  if (!kind.isUsable(columns)) throw new AppError(kind.unusable);
  const cellOf = (cells: Cell[], role: Role | 'name') => cells[columns[role] ?? -1] ?? '';
  const rows = await tableRows(sheet.rows, layout, kind, partOf(task, 0, 0.2));
  checkRowCount(rows.length);

  const readable = rows.filter(({ table }) => !table.isOther);
  const column = remembered((role: Role | 'name') =>
    columns[role] === undefined ? [] : readable.map(({ cells }) => cellOf(cells, role)),
  );
  const parseFigure = newMarkSettler(column, ask);
  const readEntry = await kind.reader(column, ask, partOf(task, 0.2, 0.3));
  const list: ReadList<Entry> = { entries: [], problems: [] };

  function readRow({ cells, number, table, mayBeTotal }: TableRow) {
    const name = () => quoted(cells[table.columns.name ?? -1] ?? cellOf(cells, 'name'));
    const lostCells: RowProblem[] = [];
    let atFault: Cell = '';
    const problemOf = (error: AppError, cellOnly: boolean) => ({
      row: number,
      name: name(),
      text: quoted(atFault),
      error,
      cellOnly,
    });

    function read<T>(role: Role | 'name', parse: (cell: Cell) => T): T | null {
      const cell = cellOf(cells, role);
      if (cell === '') return null;
      const value = attempt(() => parseFigure(role, cell, parse, name));
      if (!(value instanceof AppError)) return value;
      atFault = cell;
      throw value;
    }
    const row: SheetRow<Role | 'name'> = {
      number,
      heading: (role) => table.keys[columns[role] ?? -1] ?? '',
      read,
      optional(role, parse) {
        const value = attempt(() => read(role, parse));
        if (!(value instanceof AppError)) return value;
        lostCells.push(problemOf(value, true));
        atFault = '';
        return null;
      },
    };

    const entry = attempt(() => {
      if (table.isOther) throw new AppError('rowOtherTable', { params: { row: table.row } });
      if (mayBeTotal && !isEntry(ask, name())) throw new AppError('rowMayBeTotal');
      if (headingRow >= 0 && isShifted(cells, headings.length)) throw new AppError('rowShifted');
      return readEntry(row);
    });
    if (entry instanceof AppError) return list.problems.push(problemOf(entry, false));
    list.problems.push(...lostCells);
    if (entry) list.entries.push(entry);
  }

  await paced(rows, partOf(task, 0.3, 1), readRow);
  return list;
}

const isEntry = (ask: Ask, about: string): boolean =>
  ask('lastRow', () => ({
    about,
    readings: [
      { answer: 'isTotal', example: '' },
      { answer: 'isEntry', example: about },
    ],
    usual: 'isTotal',
  })) === 'isEntry';

/** A comma that was typed inside a name or a figure, such as 1,250, moves every cell after it. */
function isShifted(cells: Cell[], width: number): boolean {
  const splitsFigure = (cell: Cell, at: number) =>
    /^\d{3}(\.\d+)?$/.test(String(cell)) && /^\D{0,4}\d{1,3}$/.test(String(cells[at - 1] ?? ''));
  return cells.length > width && (!isBlank(cells.slice(width)) || cells.some(splitsFigure));
}
