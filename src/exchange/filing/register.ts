import type { RegisterRow } from '@/data/reports/register';
import { sumOf } from '@/domain/base/amounts';
import { addTax } from '@/domain/gst/tax';
import { rulesOf } from '@/domain/sales/kinds';
import { csvForExcel, csvRupees, type CsvCell } from '@/exchange/sheets/csv';
import { csvDate, csvPlace, percent } from './portal-values';

/** What the register and the turnover both add up, by heading. */
export const FIGURES = {
  taxable: 'Taxable value',
  igst: 'IGST',
  cgst: 'CGST',
  sgst: 'SGST/UTGST',
  refund: 'Refund that lowers no tax',
  roundOff: 'Round-off',
  total: 'Total',
};
const FIGURE_NAMES = Object.keys(FIGURES) as (keyof typeof FIGURES)[];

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
  ...Object.values(FIGURES),
  'Seller',
  'Seller GSTIN',
];

/** A document's own figures stand on its first row alone, so that every column can be summed. */
function withSummableFigures(rows: RegisterRow[]) {
  return rows.map((row, index) => {
    const sign = rulesOf(row).sales;
    const documentSign = row.status === 'final' && row.id !== rows[index - 1]?.id ? sign : 0;
    const { taxable, ...tax } = addTax(row.status === 'final' ? [row] : []);
    const refund = row.plainRefund ? taxable : 0;
    const figures = {
      ...tax,
      taxable: taxable - refund,
      refund,
      roundOff: documentSign * row.roundOff,
      total: documentSign * row.grandTotal,
    };
    return { row, documentSign, figures };
  });
}

export function registerCsv(rows: RegisterRow[]): string {
  const lines = withSummableFigures(rows).map(({ row, figures }): CsvCell[] => [
    csvDate(row.date),
    row.number,
    rulesOf(row).isReturn ? 'Credit note' : 'Bill',
    row.status === 'final' ? 'Issued' : 'Cancelled',
    row.against,
    row.customerName,
    row.customerGstin,
    csvPlace(row.placeOfSupply),
    row.gstBp === null ? null : percent(row.gstBp),
    ...FIGURE_NAMES.map((name) => csvRupees(figures[name])),
    row.sellerName,
    row.sellerGstin,
  ]);
  return csvForExcel([HEADINGS, ...lines]);
}

/** How many bills and notes the register has, and the sum of each of its figures. */
export function turnoverCells(rows: RegisterRow[]): CsvCell[] {
  const counted = withSummableFigures(rows);
  return [
    counted.filter(({ documentSign }) => documentSign > 0).length,
    counted.filter(({ documentSign }) => documentSign < 0).length,
    ...FIGURE_NAMES.map((name) => csvRupees(sumOf(counted, ({ figures }) => figures[name]))),
  ];
}
