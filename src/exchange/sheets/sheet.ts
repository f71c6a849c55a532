import { AppError } from '@/domain/base/errors';
import { tidyLine } from '@/domain/base/text';

/** Only a workbook's cells can be numbers; a text file's are all strings. An empty cell is an empty string. */
export type Cell = string | number;

export interface Sheet {
  /** Blank for a text file. */
  name: string;
  /** Includes empty rows, so that row numbers match those in a spreadsheet. */
  rows: Cell[][];
}

const MB = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * MB;
export const MAX_UNPACKED_BYTES = 100 * MB;
export const MAX_ROWS = 50_000;
/** How far down a sheet its headings may stand. */
export const HEADING_ROWS = 100;
/** Columns further right are never read. */
export const MAX_COLUMNS = 200;
/** The most rows that an Excel sheet can have. */
export const LAST_ROW = 1_048_576;

/** How many of a column's cells are looked at to tell what it holds. */
export const SAMPLED_ROWS = 100;
const QUOTED_LENGTH = 40;

/** The start of a cell, for showing to the owner. */
export const quoted = (cell: Cell): string => tidyLine(String(cell).slice(0, QUOTED_LENGTH));

export const isBlank = (cells: readonly Cell[]): boolean => cells.every((cell) => cell === '');

/** Whether it starts like a number, as ₹45 and Rs. 45/- do. */
export const isFigure = (cell: Cell): boolean => /^\D{0,4}[\d०-९]/.test(String(cell));

export function checkRowCount(filled: number, allowance = 0): void {
  if (filled > MAX_ROWS + allowance) throw new AppError('sheetTooLong');
}
