import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { AppError } from '@/domain/base/errors';
import { unescapeFormula } from './csv';
import { checkRowCount, HEADING_ROWS, isBlank, LAST_ROW, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];

/**
 * Reads CSV and the like. Each separator is tried and `score` picks the best, since a title or a decimal comma
 * would mislead a simple count.
 */
export function readTextSheet(bytes: Uint8Array, score: (rows: string[][]) => number): Sheet {
  const decoded = legacyHookDecode(bytes);
  if (/[\0\ufffd]/.test(decoded)) throw new AppError('sheetUndecodable');
  if (/^\s*<(\?xml|!doctype|html|table)/i.test(decoded)) throw new AppError('sheetOldExcel');
  // Excel obeys a first line such as "sep=;", and does not count it.
  const text = decoded
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/, '')
    // People type a space after a comma, also before a quoted cell.
    .replace(/([,;]) {1,9}(?="[^",;\t\n])/g, '$1');

  const parsing = (delimiter: string) => ({ delimiter, newline: '\n' as const, fastMode: false });
  const [best] = SEPARATORS.map((separator) => {
    const { data } = Papa.parse<string[]>(text, { ...parsing(separator), preview: HEADING_ROWS });
    return { separator, score: score(data), split: data.filter((cells) => cells.length > 1).length };
  }).sort((a, b) => b.score - a.score || b.split - a.split);

  const rows: string[][] = [];
  let filled = 0;
  Papa.parse<string[]>(text, {
    ...parsing(best!.separator),
    step({ data, errors }) {
      // An open quotation mark swallows the rows after it, so none of them can be trusted.
      if (errors.length > 0) throw new AppError('sheetOpenQuote', { params: { row: rows.length + 1 } });
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (!isBlank(cells)) checkRowCount(++filled, HEADING_ROWS);
      if (rows.push(cells) > LAST_ROW + 1) throw new AppError('sheetTooLong');
    },
  });
  return { name: '', rows };
}
