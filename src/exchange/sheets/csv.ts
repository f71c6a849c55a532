import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** What a spreadsheet would run as a formula, or `unescaped` would shorten. A plain negative figure is neither. */
const FORMULA = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** Takes off the apostrophe that keeps a cell from being a formula. */
export const unescaped = (cell: string): string =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;

export function csvText(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** Without the mark at the start, Excel does not read it as UTF-8, and garbles Hindi. */
export const csvForExcel = (rows: CsvCell[][]): string => Papa.BYTE_ORDER_MARK + csvText(rows);

/** 1250.50, with nothing that a spreadsheet would take for text. */
export const csvRupees = (paise: number): string => (paise / 100).toFixed(2);
