import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { AppError } from '@/domain/base/errors';
import type { Task } from '@/domain/base/long-work';
import { unescapeFormula } from './csv';
import { checkRowCount, HEADING_ROWS, isBlank, LAST_ROW, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const PIECE_BYTES = 16 * 1024;
/** The start of the file, which decides the separator. */
const FIRST_PIECE_BYTES = 64 * 1024;
/** A cell of Excel's holds an eighth of this. */
const LONGEST_ROW = 256 * 1024;
const EMPTY_ROW: string[] = [];

const parsing = (delimiter: string) => ({ delimiter, newline: '\n' as const, fastMode: false });

/** Makes a decoder for the file's pieces in order. Each text that it gives ends with a whole line. */
function newLineDecoder(start: Uint8Array) {
  const decoder = new TextDecoder(getBOMEncoding(start) ?? 'utf-8', { fatal: true });
  let rest = '';
  return (piece: Uint8Array, isLast: boolean): string => {
    try {
      rest += decoder.decode(piece, { stream: !isLast });
    } catch (cause) {
      throw new AppError('sheetUndecodable', { cause });
    }
    if (rest.includes('\0')) throw new AppError('sheetUndecodable');
    // A carriage return at the very end may be half of a line's end.
    const end = isLast
      ? rest.length
      : 1 + Math.max(rest.lastIndexOf('\n'), rest.lastIndexOf('\r', rest.length - 2));
    const lines = rest.slice(0, end);
    rest = rest.slice(end);
    if (rest.length > LONGEST_ROW) throw new AppError('sheetForeign');
    // People type a space after a comma, also before a quoted cell.
    return lines.replace(/\r\n?/g, '\n').replace(/([,;]) {1,9}(?="[^",;\t\n])/g, '$1');
  };
}

/** Each is tried and `score` picks the best, since a title or a decimal comma would mislead a simple count. */
async function separatorOf(text: string, score: (rows: string[][]) => number, task: Task): Promise<string> {
  const tried = [];
  for (const separator of SEPARATORS.filter((one) => text.includes(one))) {
    await task.progress(0);
    const { data } = Papa.parse<string[]>(text, { ...parsing(separator), preview: HEADING_ROWS });
    tried.push({ separator, score: score(data), split: data.filter((cells) => cells.length > 1).length });
  }
  return (
    tried.sort((a, b) => b.score - a.score || b.split - a.split).find(({ split }) => split > 0)?.separator ??
    ','
  );
}

/** Reads CSV and the like, a piece at a time. Empty rows take no memory of their own. */
export async function readTextSheet(
  bytes: Uint8Array,
  score: (rows: string[][]) => number,
  task: Task,
): Promise<Sheet> {
  const decode = newLineDecoder(bytes);
  const rows: string[][] = [];
  let [seen, filled] = [0, 0];
  function keep(cells: string[]) {
    seen++;
    if (isBlank(cells)) return;
    checkRowCount(++filled, HEADING_ROWS);
    if (seen > LAST_ROW) throw new AppError('sheetTooLong');
    while (rows.length < seen - 1) rows.push(EMPTY_ROW);
    rows.push(cells);
  }

  let separator: string | undefined;
  /** A row whose quoted cell goes on in the next piece. */
  let unfinished = '';
  for (let at = 0, size = FIRST_PIECE_BYTES; at < bytes.length; at += size, size = PIECE_BYTES) {
    await task.progress(at / bytes.length);
    const isLast = at + size >= bytes.length;
    let text = unfinished + decode(bytes.subarray(at, at + size), isLast);
    if (at === 0) {
      if (/^\s*<(\?xml|!doctype|html|table)/i.test(text)) throw new AppError('sheetOldExcel');
      // Excel obeys a first line such as "sep=;", and does not count it.
      text = text.replace(/^"?sep=."?\n/, '');
    }
    if (!/[^\n ,;\t|]/.test(text)) {
      seen += text.split('\n').length - 1;
      continue;
    }
    separator ??= await separatorOf(text, score, task);
    const { data, errors } = Papa.parse<string[]>(text, parsing(separator));
    const [{ code, row: faulty = data.length } = {}] = errors;
    const whole = data.slice(0, code ? faulty : text.endsWith('\n') ? -1 : undefined);
    for (const cells of whole) keep(cells.map((cell) => unescapeFormula(cell.trim())));
    unfinished = code ? text.slice(startOfRow(text, separator, faulty)) : '';
    // An open quotation mark swallows the rows after it, so none of them can be trusted.
    if (code && (code !== 'MissingQuotes' || isLast || unfinished.length > LONGEST_ROW))
      throw new AppError('sheetOpenQuote', { params: { row: seen + 1 } });
  }
  return { name: '', rows };
}

const startOfRow = (text: string, separator: string, row: number): number =>
  row && Papa.parse(text, { ...parsing(separator), preview: row }).meta.cursor;
