// The registers of sales and of purchases.
import type { RegisterRow } from '@/data/reports/register';
import { sumOf } from '@/domain/base/amounts';
import { addTax, type TaxParts } from '@/domain/gst/tax';
import { rulesOf } from '@/domain/sales/kinds';
import type { Columns } from './columns';
import { csvPlace, percent } from './portal-values';

/** A document's own figures stand on its first row alone, so that every column can be summed. */
export function summable(rows: RegisterRow[]) {
  return rows.map((row, index) => {
    const isCounted = row.status === 'final' && row.id !== rows[index - 1]?.id;
    const sign = isCounted ? rulesOf(row).balance : 0;
    const { taxable, ...tax } = addTax(row.status === 'final' ? [row] : []);
    const refund = row.plainRefund ? taxable : 0;
    return {
      row,
      ...tax,
      taxable: taxable - refund,
      refund,
      roundOff: sign * row.roundOff,
      total: sign * row.grandTotal,
      bills: Number(sign > 0),
      returns: Number(sign < 0),
    };
  });
}

type Line = ReturnType<typeof summable>[number];
export type Turnover = Omit<Line, 'row'>;

export function turnoverOf(parts: Turnover[]): Turnover {
  const sum = (figure: keyof Turnover) => sumOf(parts, (part) => part[figure]);
  return {
    ...addTax(parts),
    refund: sum('refund'),
    roundOff: sum('roundOff'),
    total: sum('total'),
    bills: sum('bills'),
    returns: sum('returns'),
  };
}

export const TAX: Columns<TaxParts> = {
  IGST: ({ igst }) => ({ paise: igst }),
  CGST: ({ cgst }) => ({ paise: cgst }),
  'SGST/UTGST': ({ sgst }) => ({ paise: sgst }),
};
export const TAXABLE: Columns<TaxParts> = { 'Taxable value': ({ taxable }) => ({ paise: taxable }) };
const REFUND: Columns<Turnover> = { 'Refund that lowers no tax': ({ refund }) => ({ paise: refund }) };
const TOTAL: Columns<Turnover> = {
  'Round-off': ({ roundOff }) => ({ paise: roundOff }),
  Total: ({ total }) => ({ paise: total }),
};
const NUMBER: Columns<Line> = { Date: ({ row }) => ({ day: row.date }), Number: ({ row }) => row.number };
const RATE: Columns<Line> = { 'GST %': ({ row }) => (row.gstBp === null ? null : percent(row.gstBp)) };

export const SALES: Columns<Line> = {
  ...NUMBER,
  Type: ({ row }) => (rulesOf(row).isReturn ? 'Credit note' : 'Bill'),
  Status: ({ row }) => (row.status === 'final' ? 'Issued' : 'Cancelled'),
  'Against bill': ({ row }) => row.against,
  Customer: ({ row }) => row.customerName,
  'Customer GSTIN': ({ row }) => row.customerGstin,
  'Place of supply': ({ row }) => csvPlace(row.placeOfSupply),
  ...RATE,
  ...TAXABLE,
  ...TAX,
  ...REFUND,
  ...TOTAL,
  Seller: ({ row }) => row.sellerName,
  'Seller GSTIN': ({ row }) => row.sellerGstin,
};

export const PURCHASES: Columns<Line> = {
  ...NUMBER,
  Type: ({ row }) => (rulesOf(row).isReturn ? 'Purchase return' : 'Purchase'),
  Status: ({ row }) => (row.status === 'final' ? 'Recorded' : 'Cancelled'),
  'Against purchase': ({ row }) => row.against,
  Supplier: ({ row }) => row.customerName,
  'Supplier GSTIN': ({ row }) => row.customerGstin,
  "Supplier's number": ({ row }) => row.supplierNumber,
  ...RATE,
  ...TAXABLE,
  ...TAX,
  ...TOTAL,
  'GST can be claimed': ({ row }) => (row.claimable ? 'Yes' : 'No'),
};

export const TURNOVER: Columns<Turnover> = {
  Bills: ({ bills }) => bills,
  'Credit notes': ({ returns }) => returns,
  'Turnover (taxable value)': ({ taxable }) => ({ paise: taxable }),
  ...TAX,
  ...REFUND,
  ...TOTAL,
};
