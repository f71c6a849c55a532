import type { RegisterRow } from '@/data/register';
import { addTax, type TaxParts } from '@/domain/gst';
import { sumOf } from '@/domain/money';
import { csvForExcel, csvRupees, type CsvCell } from '../csv';
import { csvDate, csvPlace, percent } from './portal-values';

export const TAX_HEADINGS = ['Taxable value', 'IGST', 'CGST', 'SGST/UTGST'];
export const taxCells = ({ taxable, igst, cgst, sgst }: TaxParts) =>
  [taxable, igst, cgst, sgst].map(csvRupees);

const HEADINGS = [
  'Date',
  'Number',
  'Type',
  'Status',
  'Against bill',
  'Customer',
  'Customer GSTIN',
  'Place of supply',
  'GST %',
  ...TAX_HEADINGS,
  'Round-off',
  'Total',
  'Seller',
  'Seller GSTIN',
];

/** A document's own figures stand on its first row alone, so that every column can be summed. */
function counting(rows: RegisterRow[]) {
  return rows.map((row, index) => {
    const sign = row.kind === 'bill' ? 1 : -1;
    const own = row.status === 'final' && row.id !== rows[index - 1]?.id ? sign : 0;
    const parts = row.status === 'final' ? row : addTax([]);
    return { row, parts, own, roundOff: own * row.roundOff, total: own * row.grandTotal };
  });
}

export function registerCsv(rows: RegisterRow[]): string {
  const lines = counting(rows).map(({ row, parts, roundOff, total }): CsvCell[] => [
    csvDate(row.date),
    row.number,
    row.kind === 'bill' ? 'Bill' : 'Credit note',
    row.status === 'final' ? 'Issued' : 'Cancelled',
    row.against,
    row.customerName,
    row.customerGstin,
    csvPlace(row.placeOfSupply),
    row.gstBp === null ? null : percent(row.gstBp),
    ...taxCells(parts),
    csvRupees(roundOff),
    csvRupees(total),
    row.sellerName,
    row.sellerGstin,
  ]);
  return csvForExcel([HEADINGS, ...lines]);
}

/** The register's sums. */
export function turnoverOf(rows: RegisterRow[]) {
  const counted = counting(rows);
  return {
    ...addTax(counted.map(({ parts }) => parts)),
    bills: counted.filter(({ own }) => own > 0).length,
    notes: counted.filter(({ own }) => own < 0).length,
    roundOff: sumOf(counted, (line) => line.roundOff),
    total: sumOf(counted, (line) => line.total),
  };
}
