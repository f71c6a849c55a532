// The files that GSTN's offline tool imports. Its headings and spellings are its own, in any language.
import type { GstReturn, UnitCode } from '@/domain/gst/gst-return';
import { totalOf } from '@/domain/gst/tax';
import { KIND_RULES, type Kind } from '@/domain/sales/kinds';
import { csvRupees as rupees, csvText, type CsvCell } from '@/exchange/sheets/csv';
import {
  csvDate,
  csvPlace,
  description,
  NATURES,
  percent,
  quantity,
  supplyType,
  type Document,
} from './portal-values';

const UNITS: Record<UnitCode, string> = {
  PCS: 'PCS-PIECES',
  NOS: 'NOS-NUMBERS',
  KGS: 'KGS-KILOGRAMS',
  GMS: 'GMS-GRAMMES',
  LTR: 'LTR-LITRES',
  MLT: 'MLT-MILILITRE',
  MTR: 'MTR-METERS',
  BOX: 'BOX-BOX',
  PAC: 'PAC-PACKS',
  DOZ: 'DOZ-DOZENS',
  BTL: 'BTL-BOTTLES',
  BAG: 'BAG-BAGS',
  SET: 'SET-SETS',
  PRS: 'PRS-PAIRS',
  SQF: 'SQF-SQUARE FEET',
  OTH: 'OTH-OTHERS',
  NA: 'NA',
};

type Fields = Record<string, CsvCell>;

const rateAndValue = ({ gstBp, taxable }: { gstBp: number; taxable: number }) => ({
  Rate: percent(gstBp),
  'Taxable Value': rupees(taxable),
  'Cess Amount': rupees(0),
});
const NO_SPECIAL_RATE = { 'Applicable % of Tax Rate': null };
const NO_MARKETPLACE = { 'E-Commerce GSTIN': null };
const buyer = (document: Document) => ({
  'GSTIN/UIN of Recipient': document.customerGstin,
  'Receiver Name': document.customerName,
});
const invoice = (bill: Document) => ({
  'Invoice Number': bill.number,
  'Invoice date': csvDate(bill.date),
  'Invoice Value': rupees(bill.grandTotal),
  'Place Of Supply': csvPlace(bill.placeOfSupply),
});
const note = (credit: Document) => ({
  'Note Number': credit.number,
  'Note Date': csvDate(credit.date),
  'Note Type': 'C',
  'Place Of Supply': csvPlace(credit.placeOfSupply),
});

/** A row for each rate of each document. */
const byRate = (documents: Document[], before: (document: Document) => Fields, after: Fields = {}) =>
  documents.flatMap((document) =>
    document.rates.map((rate) => ({ ...before(document), ...rateAndValue(rate), ...after })),
  );

function natureOf(kind: Kind): string | null {
  const { issuedAs } = KIND_RULES[kind];
  return issuedAs && NATURES[issuedAs].name;
}

const hsnRow = (row: GstReturn['hsnB2b'][number]) => ({
  HSN: row.hsn,
  Description: description(row.name),
  UQC: UNITS[row.unitCode],
  'Total Quantity': quantity(row.qtyMilli),
  'Total Value': rupees(totalOf(row)),
  Rate: percent(row.gstBp),
  'Taxable Value': rupees(row.taxable),
  'Integrated Tax Amount': rupees(row.igst),
  'Central Tax Amount': rupees(row.cgst),
  'State/UT Tax Amount': rupees(row.sgst),
  'Cess Amount': rupees(0),
});

/** The CSV file of each section of the return. A section with no rows has no file. */
export function gstr1CsvFiles(gst: GstReturn): [name: string, text: string][] {
  const files: Record<string, Fields[]> = {
    b2b: byRate(gst.b2b, (bill) => ({
      ...buyer(bill),
      ...invoice(bill),
      'Reverse Charge': 'N',
      ...NO_SPECIAL_RATE,
      'Invoice Type': supplyType(bill).name,
      ...NO_MARKETPLACE,
    })),
    b2cl: byRate(gst.b2cl, (bill) => ({ ...invoice(bill), ...NO_SPECIAL_RATE }), NO_MARKETPLACE),
    b2cs: gst.b2cs.map((row) => ({
      Type: 'OE',
      'Place Of Supply': csvPlace(row.placeOfSupply),
      ...NO_SPECIAL_RATE,
      ...rateAndValue(row),
      ...NO_MARKETPLACE,
    })),
    cdnr: byRate(gst.cdnr, (credit) => ({
      ...buyer(credit),
      ...note(credit),
      'Reverse Charge': 'N',
      'Note Supply Type': supplyType(credit).name,
      'Note Value': rupees(credit.grandTotal),
      ...NO_SPECIAL_RATE,
    })),
    cdnur: byRate(gst.cdnur, (credit) => ({
      'UR Type': 'B2CL',
      ...note(credit),
      'Note Value': rupees(credit.grandTotal),
      ...NO_SPECIAL_RATE,
    })),
    exemp: gst.nil.map(({ interState, registered, amount }) => ({
      Description: `${interState ? 'Inter' : 'Intra'}-State supplies to ${registered ? '' : 'un'}registered persons`,
      'Nil Rated Supplies': rupees(amount),
      'Exempted(other than nil rated/non GST supply)': rupees(0),
      'Non-GST Supplies': rupees(0),
    })),
    'hsn(b2b)': gst.hsnB2b.map(hsnRow),
    'hsn(b2c)': gst.hsnB2c.map(hsnRow),
    docs: gst.series.map(({ kind, first, last, count, cancelled }) => ({
      'Nature of Document': natureOf(kind),
      'Sr. No. From': first,
      'Sr. No. To': last,
      'Total Number': count,
      Cancelled: cancelled,
    })),
  };
  return Object.entries(files).flatMap(([name, rows]): [string, string][] =>
    rows[0]
      ? [[`${name}.csv`, csvText([Object.keys(rows[0]), ...rows.map((row) => Object.values(row))])]]
      : [],
  );
}
