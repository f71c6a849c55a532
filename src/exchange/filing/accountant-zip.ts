import { strToU8 } from 'fflate';
import type { Db } from '@/data/db/database';
import { listFilings } from '@/data/reports/filers';
import { readGstReturn } from '@/data/reports/filings';
import { openRegister } from '@/data/reports/register';
import { addDays, monthOf, type Day, type Period } from '@/domain/base/dates';
import { inSteps, partOf, type Task, type WriteChunk } from '@/domain/base/long-work';
import type { Filing, GstReturn } from '@/domain/gst/gst-return';
import { csvForExcel, csvText } from '@/exchange/sheets/csv';
import { zipWriter, type ZipWriter } from '@/exchange/zip/zip-writer';
import { writeBooks, type Books } from './books';
import { cellsOf, forCsv, type Columns } from './columns';
import { gstr1Json } from './gstr1-json';
import { gstr1CsvFiles, writeGstr1Workbook } from './offline-tool';
import { returnMonth } from './portal-values';
import { SALES, summable, TURNOVER, turnoverOf, type Turnover } from './register';
import { PERIOD } from './tax-sheets';

/** A quarterly return has the same period code (`fp`) as its last month's, so its file name says "quarter". */
export function gstr1FileName(filing: Filing): string {
  const isQuarter = monthOf(filing.period.from) !== monthOf(filing.period.to);
  return `GSTR1_${filing.gstin}_${returnMonth(filing)}${isQuarter ? '_quarter' : ''}`;
}

/** 2026-12, or 2026-10 to 2026-12 */
export const monthsName = ({ from, to }: Period) => [...new Set([monthOf(from), monthOf(to)])].join(' to ');

type Summary = Turnover & { period: Period; withoutHsn: number | null };

const SUMMARY: Columns<Summary> = {
  ...PERIOD,
  ...TURNOVER,
  'Taxable value left out of the HSN summary': ({ withoutHsn: paise }) => (paise === null ? null : { paise }),
};

/** The share of the work that comes before the books. */
const RETURNS_SHARE = 0.4;

/** Gives the register's sums. */
async function writeRegister(db: Db, businessId: string, period: Period, write: WriteChunk, task: Task) {
  const readDay = await openRegister(db, businessId, period);
  const days: Day[] = [];
  for (let day = period.from; day <= period.to; day = addDays(day, 1)) days.push(day);
  const sums: Turnover[] = [];
  write(strToU8(csvForExcel([Object.keys(SALES)])));
  await inSteps(days, task, async (day) => {
    const lines = summable(await readDay(day));
    if (lines.length > 0) write(strToU8(csvText(forCsv(cellsOf(lines, SALES)))));
    sums.push(turnoverOf(lines));
  });
  return turnoverOf(sums);
}

async function addReturn(zip: ZipWriter, name: string, gst: GstReturn, now: number, task: Task) {
  zip.add(`${name}.json`, gstr1Json(gst));
  await task.progress(0.1);
  await zip.stream(`${name}.xlsx`, (put) => writeGstr1Workbook(gst, put, now, partOf(task, 0.1, 0.8)), 0);
  await task.progress(0.8);
  for (const [section, text] of gstr1CsvFiles(gst)) zip.add(`${name}/${section}`, text);
}

/** Writes a sales register and a GSTR-1 for each return period, and one turnover sheet and one workbook of the books. */
export async function writeAccountantZip(db: Db, books: Books, write: WriteChunk, task: Task): Promise<void> {
  const zip = zipWriter(write, books.now);
  const filings = await listFilings(db, books.businessId, books.period);
  const summaries: Summary[] = [];

  await inSteps(filings, partOf(task, 0, RETURNS_SHARE), async ({ period, gstins }, step) => {
    const folder = filings.length > 1 ? `${monthsName(period)}/` : '';
    const turnover = await zip.stream(`${folder}sales-register.csv`, (put) =>
      writeRegister(db, books.businessId, period, put, partOf(step, 0, 0.7)),
    );
    let withoutHsn: number | null = null;
    await inSteps(gstins, partOf(step, 0.7, 1), async (gstin, ofReturn) => {
      const gst = await readGstReturn(db, { gstin, period });
      withoutHsn = (withoutHsn ?? 0) + gst.withoutHsn.taxable;
      await addReturn(zip, folder + gstr1FileName(gst), gst, books.now, ofReturn);
    });
    summaries.push({ ...turnover, period, withoutHsn });
  });
  zip.add('turnover.csv', csvForExcel([Object.keys(SUMMARY), ...forCsv(cellsOf(summaries, SUMMARY))]));
  await zip.stream('books.xlsx', (put) => writeBooks(db, books, put, partOf(task, RETURNS_SHARE, 1)), 0);
  zip.end();
  await task.progress(1);
}
