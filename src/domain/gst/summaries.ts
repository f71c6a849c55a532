// What is read off a GSTR-1: the outward supplies of GSTR-3B, and the rows that returns have made negative.
import { sumOf } from '@/domain/base/amounts';
import { groupsOf } from '@/domain/base/groups';
import type { GstReturn } from './gst-return';
import { isUin } from './gstin';
import type { StateCode } from './states';
import { addTax, lessTax, type TaxParts } from './tax';

type Sale = TaxParts & { placeOfSupply: StateCode | null };

function byPlace(sales: Sale[]): Sale[] {
  return groupsOf(sales, (sale) => sale.placeOfSupply)
    .map((group) => ({ placeOfSupply: group[0].placeOfSupply, ...addTax(group) }))
    .filter(({ taxable, igst }) => taxable !== 0 || igst !== 0)
    .sort((a, b) => Number(a.placeOfSupply) - Number(b.placeOfSupply));
}

/** All are less credit notes. */
export function outwardSupplies(gst: GstReturn) {
  const net = (bills: GstReturn['b2b'], notes: GstReturn['b2b']) => [
    ...bills.map((bill) => ({ ...bill, ...addTax(bill.rates) })),
    ...notes.map((note) => ({ ...note, ...lessTax(addTax([]), addTax(note.rates)) })),
  ];
  const [registered, large] = [net(gst.b2b, gst.cdnr), net(gst.b2cl, gst.cdnur)];
  return {
    /** 3.1(a) */
    taxed: addTax([...registered.filter(({ sez }) => !sez), ...large, ...gst.b2cs]),
    /** 3.1(b): a sale to an SEZ is zero-rated, although its IGST is paid. */
    zeroRated: addTax(registered.filter(({ sez }) => sez)),
    /** 3.1(c) */
    nil: sumOf(gst.nil, ({ amount }) => amount),
    /** 3.2: the parts of 3.1(a) that went to another state. */
    toUnregistered: byPlace([...gst.b2cs.filter(({ interState }) => interState), ...large]),
    toUinHolders: byPlace(
      registered.filter((sale) => !sale.sez && sale.igst !== 0 && isUin(sale.customerGstin)),
    ),
  };
}

export type NegativeRow = { taxable: number } & (
  | { section: 'b2cs'; placeOfSupply: StateCode | null; gstBp: number }
  | { section: 'nil' }
  | { section: 'hsn'; hsn: string; gstBp: number }
);

/** The rows in which more came back than was sold, as when last month's sale is returned in this one. */
export function negativeRows(gst: GstReturn): NegativeRow[] {
  const isNegative = ({ taxable, cgst, igst }: TaxParts) => Math.min(taxable, cgst, igst) < 0;
  return [
    ...gst.b2cs.filter(isNegative).map((row): NegativeRow => ({ ...row, section: 'b2cs' })),
    ...gst.nil
      .filter(({ amount }) => amount < 0)
      .map(({ amount }): NegativeRow => ({ section: 'nil', taxable: amount })),
    ...[...gst.hsnB2b, ...gst.hsnB2c]
      .filter((row) => isNegative(row) || row.qtyMilli < 0)
      .map((row): NegativeRow => ({ ...row, section: 'hsn' })),
  ];
}
