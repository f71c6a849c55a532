import type { Db } from '@/data/db/database';
import type { listFilings } from '@/data/reports/filers';
import { readGstReturn } from '@/data/reports/filings';
import { readRegister } from '@/data/reports/register';
import { monthOf, type Period } from '@/domain/base/dates';
import type { Task, WriteChunk } from '@/domain/base/long-work';
import type { Filing } from '@/domain/gst/gst-return';
import { csvForExcel, csvRupees, type CsvCell } from '@/exchange/sheets/csv';
import { zipWriter } from '@/exchange/zip/zip-writer';
import { gstr1CsvFiles } from './gstr1-csv';
import { gstr1Json } from './gstr1-json';
import { csvDate, returnMonth } from './portal-values';
import { FIGURES, registerCsv, turnoverCells } from './register';

/** A quarterly return has the same period code (`fp`) as its last month's, so its file name says "quarter". */
export function gstr1FileName(filing: Filing): string {
  const isQuarter = monthOf(filing.period.from) !== monthOf(filing.period.to);
  return `GSTR1_${filing.gstin}_${returnMonth(filing)}${isQuarter ? '_quarter' : ''}`;
}

/** 2026-12, or 2026-10 to 2026-12 */
export const monthsName = ({ from, to }: Period) => [...new Set([monthOf(from), monthOf(to)])].join(' to ');

const SUMMARY_HEADINGS = [
  'From',
  'To',
  'Bills',
  'Credit notes',
  ...Object.values({ ...FIGURES, taxable: 'Turnover (taxable value)' }),
  'Taxable value left out of the HSN summary',
];

interface Contents {
  businessId: string;
  filings: Awaited<ReturnType<typeof listFilings>>;
  now: number;
}

/**
 * Writes a sales register and a GSTR-1 for each period, and one turnover sheet. Only one period is in memory at
 * a time.
 */
export async function writeAccountantZip(
  db: Db,
  { businessId, filings, now }: Contents,
  write: WriteChunk,
  task: Task,
) {
  const zip = zipWriter(write, now);
  const summary: CsvCell[][] = [SUMMARY_HEADINGS];

  for (const [index, { period, gstins }] of filings.entries()) {
    const progress = (done: number) => task.progress((index + done) / filings.length);
    const folder = filings.length > 1 ? `${monthsName(period)}/` : '';
    const register = await readRegister(db, businessId, period);
    await progress(0.3);
    zip.add(`${folder}sales-register.csv`, registerCsv(register));
    await progress(0.7);

    let withoutHsn = 0;
    for (const gstin of gstins) {
      const gst = await readGstReturn(db, { gstin, period });
      withoutHsn += gst.withoutHsn.taxable;
      zip.add(`${folder}${gstr1FileName(gst)}.json`, gstr1Json(gst));
      for (const [name, text] of gstr1CsvFiles(gst)) zip.add(`${folder}${gstr1FileName(gst)}/${name}`, text);
    }
    summary.push([
      csvDate(period.from),
      csvDate(period.to),
      ...turnoverCells(register),
      gstins.length > 0 ? csvRupees(withoutHsn) : null,
    ]);
    await progress(1);
  }
  zip.add('turnover.csv', csvForExcel(summary));
  zip.end();
}
