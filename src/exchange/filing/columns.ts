import { csvRupees, type CsvCell } from '@/exchange/sheets/csv';
import type { WorkbookCell } from '@/exchange/sheets/write-workbook';
import { csvDate } from './portal-values';

/** A table's cells by heading, in order. One such table is written both as a CSV file and as a sheet. */
export type Columns<Row> = Record<string, (row: Row) => WorkbookCell>;

export function cellsOf<Row>(rows: readonly Row[], columns: Columns<Row>): WorkbookCell[][] {
  const cells = Object.values(columns);
  return rows.map((row) => cells.map((cell) => cell(row)));
}

function csvCell(cell: WorkbookCell): CsvCell {
  if (cell === null || typeof cell !== 'object') return cell;
  return 'paise' in cell ? csvRupees(cell.paise) : csvDate(cell.day);
}

export const forCsv = (rows: WorkbookCell[][]): CsvCell[][] => rows.map((cells) => cells.map(csvCell));
