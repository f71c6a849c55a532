import { ONE_UNIT } from '@/domain/base/amounts';
import { formatPercent } from '@/domain/base/format';
import { chargesGst, type Business } from '@/domain/business/business';
import type { Product } from '@/domain/products/product';
import { costOf } from '@/domain/stock/stock';
import { workbookBytes, type WorkbookCell } from '@/exchange/sheets/write-workbook';
import { appCodeOf } from './app-code';

type Column = [heading: string, cell: (product: Product) => WorkbookCell];

const money = (paise: number | null) => (paise === null ? null : { paise });
const quantity = (qtyMilli: number | null) => (qtyMilli === null ? null : qtyMilli / ONE_UNIT);

const DETAILS: Column[] = [
  ['Name', ({ name }) => name],
  ['Price', ({ ratePaise }) => money(ratePaise)],
  ['Unit', ({ unit }) => unit],
  ['GST', ({ gstBp }) => (gstBp === null ? '' : formatPercent(gstBp))],
  [
    'Price includes GST',
    ({ fixedInclusive }) => (fixedInclusive === null ? '' : fixedInclusive ? 'Yes' : 'No'),
  ],
  ['Sale discount %', ({ discountBp }) => (discountBp ? formatPercent(discountBp) : '')],
  ['HSN/SAC', ({ hsn }) => hsn],
  ['Barcode', ({ barcode }) => barcode],
  ['Category', ({ category }) => category],
  ['Status', ({ archived }) => (archived ? 'Archived' : 'Active')],
];

const STOCK: Column[] = [
  ['In stock', ({ inStock }) => quantity(inStock)],
  ['Warn me at', ({ warnAt }) => quantity(warnAt)],
  ['Buying pack', ({ packUnit }) => packUnit],
  ['One pack holds', ({ packMilli }) => quantity(packMilli)],
];

/** An .xlsx that imports back unchanged. It has stock only while the business keeps it. */
export function productsWorkbook(
  products: readonly Product[],
  business: Pick<Business, 'scheme' | 'keepsStock'>,
): Promise<Uint8Array> {
  const cost: Column = [
    `Cost price (${chargesGst(business) ? 'without' : 'with'} GST)`,
    (product) => money(costOf(product)),
  ];
  const hasCosts = business.keepsStock || products.some(({ costPaise }) => costPaise !== null);
  const columns: Column[] = [
    ...DETAILS,
    ...(hasCosts ? [cost] : []),
    ...(business.keepsStock ? STOCK : []),
    ['App code (do not change)', appCodeOf],
  ];
  const rows = products.map((product) => columns.map(([, cell]) => cell(product)));
  return workbookBytes(
    'Products',
    columns.map(([heading]) => heading),
    rows,
  );
}
