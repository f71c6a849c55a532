// The return as GSTN's offline tool imports it: one workbook, or a CSV file for each section. The headings and
// spellings are the tool's own, in any language.
import { sumOf } from '@/domain/base/amounts';
import { inBatches, partOf, type Task, type WriteChunk } from '@/domain/base/long-work';
import type { GstReturn } from '@/domain/gst/gst-return';
import { totalOf } from '@/domain/gst/tax';
import { UNIT_NAMES } from '@/domain/gst/unit-codes';
import { rulesOf } from '@/domain/sales/kinds';
import { csvText } from '@/exchange/sheets/csv';
import {
  fittedColumns,
  ROWS_AT_ONE_GO,
  writeWorkbook,
  type SheetToWrite,
} from '@/exchange/sheets/write-workbook';
import { cellsOf, forCsv, type Columns } from './columns';
import {
  csvDate,
  csvPlace,
  description,
  NATURES,
  percent,
  quantity,
  receiverName,
  supplyType,
  type Document,
} from './portal-values';

const section = <Row>(name: string, rows: Row[], columns: Columns<Row>) => ({
  name,
  headings: Object.keys(columns),
  rows: cellsOf(rows, columns),
});

const NO_RUPEES = () => ({ paise: 0 });
const NO_SPECIAL_RATE = { 'Applicable % of Tax Rate': () => null };
const NO_MARKETPLACE = { 'E-Commerce GSTIN': () => null };
const NO_REVERSE_CHARGE = { 'Reverse Charge': () => 'N' };
const PLACE: Columns<Pick<Document, 'placeOfSupply'>> = {
  'Place Of Supply': (row) => csvPlace(row.placeOfSupply),
};
const RATE: Columns<{ gstBp: number; taxable: number }> = {
  Rate: (row) => percent(row.gstBp),
  'Taxable Value': (row) => ({ paise: row.taxable }),
};
const NO_CESS = { 'Cess Amount': NO_RUPEES };
const BUYER: Columns<Document> = {
  'GSTIN/UIN of Recipient': (row) => row.customerGstin,
  'Receiver Name': (row) => receiverName(row.customerName),
};
const INVOICE: Columns<Document> = {
  'Invoice Number': (row) => row.number,
  'Invoice date': (row) => csvDate(row.date),
  'Invoice Value': (row) => ({ paise: row.grandTotal }),
  ...PLACE,
};
const NOTE: Columns<Document> = {
  'Note Number': (row) => row.number,
  'Note Date': (row) => csvDate(row.date),
  'Note Type': () => 'C',
  ...PLACE,
};
const NOTE_VALUE: Columns<Document> = { 'Note Value': (row) => ({ paise: row.grandTotal }) };
const HSN: Columns<GstReturn['hsnB2b'][number]> = {
  HSN: (row) => row.hsn,
  Description: description,
  UQC: ({ unitCode }) => (unitCode === 'NA' ? unitCode : `${unitCode}-${UNIT_NAMES[unitCode]}`),
  'Total Quantity': (row) => quantity(row.qtyMilli),
  'Total Value': (row) => ({ paise: totalOf(row) }),
  ...RATE,
  'Integrated Tax Amount': (row) => ({ paise: row.igst }),
  'Central Tax Amount': (row) => ({ paise: row.cgst }),
  'State/UT Tax Amount': (row) => ({ paise: row.sgst }),
  ...NO_CESS,
};

/** A row for each rate of each document. */
const byRate = (documents: Document[]) =>
  documents.flatMap((document) => document.rates.map((rate) => ({ ...document, ...rate })));

const sectionsOf = (gst: GstReturn) => [
  section('b2b', byRate(gst.b2b), {
    ...BUYER,
    ...INVOICE,
    ...NO_REVERSE_CHARGE,
    ...NO_SPECIAL_RATE,
    'Invoice Type': (row) => supplyType(row).name,
    ...NO_MARKETPLACE,
    ...RATE,
    ...NO_CESS,
  }),
  section('b2cl', byRate(gst.b2cl), {
    ...INVOICE,
    ...NO_SPECIAL_RATE,
    ...RATE,
    ...NO_CESS,
    ...NO_MARKETPLACE,
  }),
  section('b2cs', gst.b2cs, {
    Type: () => 'OE',
    ...PLACE,
    ...NO_SPECIAL_RATE,
    ...RATE,
    ...NO_CESS,
    ...NO_MARKETPLACE,
  }),
  section('cdnr', byRate(gst.cdnr), {
    ...BUYER,
    ...NOTE,
    ...NO_REVERSE_CHARGE,
    'Note Supply Type': (row) => supplyType(row).name,
    ...NOTE_VALUE,
    ...NO_SPECIAL_RATE,
    ...RATE,
    ...NO_CESS,
  }),
  section('cdnur', byRate(gst.cdnur), {
    'UR Type': () => 'B2CL',
    ...NOTE,
    ...NOTE_VALUE,
    ...NO_SPECIAL_RATE,
    ...RATE,
    ...NO_CESS,
  }),
  section('exemp', gst.nil, {
    Description: ({ interState, registered }) =>
      `${interState ? 'Inter' : 'Intra'}-State supplies to ${registered ? '' : 'un'}registered persons`,
    'Nil Rated Supplies': (row) => ({ paise: row.amount }),
    'Exempted(other than nil rated/non GST supply)': NO_RUPEES,
    'Non-GST Supplies': NO_RUPEES,
  }),
  section('hsn(b2b)', gst.hsnB2b, HSN),
  section('hsn(b2c)', gst.hsnB2c, HSN),
  section('docs', gst.series, {
    'Nature of Document': (row) => NATURES[rulesOf(row).issuedAs!].name,
    'Sr. No. From': (row) => row.first,
    'Sr. No. To': (row) => row.last,
    'Total Number': (row) => row.count,
    Cancelled: (row) => row.cancelled,
  }),
];

/** A section with no rows has no file. */
export function gstr1CsvFiles(gst: GstReturn): [name: string, text: string][] {
  return sectionsOf(gst)
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, headings, rows }) => [`${name}.csv`, csvText([headings, ...forCsv(rows)])]);
}

/** Every section has its sheet, as in the tool's template, with the headings on row 4. */
export function writeGstr1Workbook(gst: GstReturn, write: WriteChunk, now: number, task: Task) {
  const sections = sectionsOf(gst);
  const total = Math.max(
    1,
    sumOf(sections, ({ rows }) => rows.length),
  );
  let done = 0;
  const sheets = sections.map(({ name, headings, rows }): SheetToWrite => {
    const step = partOf(task, done / total, (done += rows.length) / total);
    return {
      name: name === 'b2b' ? 'b2b,sez,de' : name,
      above: [
        [`Summary for ${name}`],
        [gst.gstin],
        [`${csvDate(gst.period.from)} to ${csvDate(gst.period.to)}`],
      ],
      columns: fittedColumns(headings, rows),
      fill: (add) => inBatches(rows, ROWS_AT_ONE_GO, step, add),
    };
  });
  return writeWorkbook(sheets, write, now);
}
