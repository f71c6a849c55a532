import { AppError } from '@/domain/base/errors';
import type { ReadableFile, Task } from '@/domain/base/long-work';
import { findLayout, type ListHeadings } from './layout';
import { isBlank, MAX_FILE_BYTES, type Sheet } from './sheet';
import { readTextSheet } from './text-sheet';
import { readWorkbook } from './workbook';

/** File types by their first bytes, in hex. A file's name and MIME type cannot be trusted. */
const SIGNATURES = {
  zip: /^504b0304/,
  /** An .xlsx with a password starts this way too. */
  oldExcel: /^d0cf11e0/,
  pdfOrPicture: /^(25504446|89504e47|ffd8ff)/,
};

/** The sheets that are not empty, starting with the one most likely to be the list. */
export async function readSheets<Role extends string>(
  file: ReadableFile,
  kind: ListHeadings<Role>,
  task: Task,
): Promise<[Sheet, ...Sheet[]]> {
  if (file.size > MAX_FILE_BYTES) throw new AppError('sheetTooLarge');
  const start = [...(await file.read(0, 4))].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  if (SIGNATURES.oldExcel.test(start)) throw new AppError('sheetOldExcel');
  if (SIGNATURES.pdfOrPicture.test(start)) throw new AppError('sheetForeign');

  const score = (rows: Sheet['rows']) => findLayout(rows, kind).score;
  const sheets = SIGNATURES.zip.test(start)
    ? await readWorkbook(file, task)
    : [await readTextSheet(await file.read(0, file.size), score, task)];
  const [first, ...others] = sheets
    .filter(({ rows }) => !rows.every(isBlank))
    .map((sheet) => ({ sheet, score: score(sheet.rows) }))
    .sort((a, b) => b.score - a.score || b.sheet.rows.length - a.sheet.rows.length)
    .map(({ sheet }) => sheet);
  if (!first) throw new AppError('sheetEmpty');
  return [first, ...others];
}
