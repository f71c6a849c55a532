import { AppError } from '@/domain/base/errors';
import type { ReadableFile, Task } from '@/domain/base/long-work';
import { findLayout, type ListHeadings } from './layout';
import { isBlank, MAX_FILE_BYTES, type Sheet } from './sheet';
import { readTextSheet } from './text-sheet';
import { readWorkbook } from './workbook';

/** A file's first bytes, in hex. Its name and type cannot be trusted. */
const STARTS = {
  zip: /^504b0304/,
  /** Also an .xlsx with a password. */
  oldExcel: /^d0cf11e0/,
  pdfOrPicture: /^(25504446|89504e47|ffd8ff)/,
};

/** The sheets that hold anything, with the likeliest first. */
export async function readSheets<Role extends string>(
  file: ReadableFile,
  kind: ListHeadings<Role>,
  task: Task,
): Promise<[Sheet, ...Sheet[]]> {
  if (file.size > MAX_FILE_BYTES) throw new AppError('sheetTooLarge');
  const start = [...(await file.read(0, 4))].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  if (STARTS.oldExcel.test(start)) throw new AppError('sheetOldExcel');
  if (STARTS.pdfOrPicture.test(start)) throw new AppError('sheetForeign');

  const merit = (rows: Sheet['rows']) => findLayout(rows, kind).merit;
  const sheets = STARTS.zip.test(start)
    ? await readWorkbook(file, task)
    : [readTextSheet(await file.read(0, file.size), merit)];
  const [first, ...others] = sheets
    .filter(({ rows }) => !rows.every(isBlank))
    .map((sheet) => ({ sheet, merit: merit(sheet.rows) }))
    .sort((a, b) => b.merit - a.merit || b.sheet.rows.length - a.sheet.rows.length)
    .map(({ sheet }) => sheet);
  if (!first) throw new AppError('sheetEmpty');
  return [first, ...others];
}
