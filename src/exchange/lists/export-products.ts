import { formatPercent } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { csvForExcel, csvRupees } from '@/exchange/sheets/csv';

const HEADINGS = [
  'Item code',
  'Name',
  'Price',
  'Unit',
  'GST',
  'Price includes GST',
  'HSN/SAC',
  'Barcode',
  'Status',
  'Category',
];

/** The item code is just the row's number. It keeps two products of one name apart when the file is imported again. */
export function productsCsv(products: readonly Product[]): string {
  const rows = products.map((product, index) => [
    index + 1,
    product.name,
    csvRupees(product.ratePaise),
    product.unit,
    product.gstBp === null ? '' : formatPercent(product.gstBp),
    product.fixedInclusive === null ? '' : product.fixedInclusive ? 'Yes' : 'No',
    product.hsn,
    product.barcode,
    product.archived ? 'Archived' : 'Active',
    product.category,
  ]);
  return csvForExcel([HEADINGS, ...rows]);
}
