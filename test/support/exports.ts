import { unzipSync } from 'fflate';
import { wholeMonths } from '@/domain/base/periods';
import { readWorkbook } from '@/exchange/sheets/workbook';
import { fileOf, unwatched } from './backups';

/** The files in the zip that `writeZip` makes for the months around the period. */
export async function exportedFiles(writeZip, shop, period, task = unwatched) {
  const chunks: Buffer[] = [];
  const books = { businessId: shop.businessId, period: wholeMonths(period), now: shop.now };
  await shop.read((db) => writeZip(db, books, (bytes) => chunks.push(Buffer.from(bytes)), task));
  return unzipSync(Buffer.concat(chunks));
}

/** Each sheet's rows, by the headings on that row. An empty cell is left out. */
export async function sheetRecords(bytes: Uint8Array, headingRow = 1) {
  const sheets = await readWorkbook(fileOf(bytes), unwatched);
  return Object.fromEntries(
    sheets.map(({ name, rows }) => {
      const [headings, ...data] = rows.slice(headingRow - 1);
      const named = (cells) => cells.flatMap((cell, at) => (cell === '' ? [] : [[headings[at], cell]]));
      return [name, data.map((cells) => Object.fromEntries(named(cells)))];
    }),
  );
}
