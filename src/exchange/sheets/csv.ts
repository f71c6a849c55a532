import Papa from 'papaparse';

export type CsvCell = string | number | null;

/**
 * Cells that get an apostrophe in front: those that a spreadsheet would run as a formula, and those that already
 * look escaped. A plain negative number is safe.
 */
const FORMULA = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** Takes off the apostrophe that keeps a cell from being a formula. */
export const unescapeFormula = (cell: string): string =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;

export function csvText(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8, and garbles Hindi. */
export const csvForExcel = (rows: CsvCell[][]): string => Papa.BYTE_ORDER_MARK + csvText(rows);

/** 1250.50, with nothing that a spreadsheet would take for text. */
export const csvRupees = (paise: number): string => (paise / 100).toFixed(2);
