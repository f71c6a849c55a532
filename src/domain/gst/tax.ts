import { sumOf } from '@/domain/base/amounts';
import { monthOf, type Day } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';

export const SCHEMES = ['unregistered', 'composition', 'regular'] as const;
/** Only the regular scheme charges GST. */
export type Scheme = (typeof SCHEMES)[number];

/** In basis points, in the order offered. */
const COMMON_GST_RATES = [0, 500, 1800, 4000];
export const GST_RATES = [...COMMON_GST_RATES, 25, 150, 300, 1200, 2800];

export interface TaxParts {
  taxable: number;
  cgst: number;
  sgst: number;
  igst: number;
}

export function taxOf(parts: Omit<TaxParts, 'taxable'>): number {
  return parts.cgst + parts.sgst + parts.igst;
}

/** The taxable value plus its tax. */
export const totalOf = (parts: TaxParts): number => parts.taxable + taxOf(parts);

/** A GST bill of an earlier month may be in a return that has been filed. */
export function mayBeFiled(scheme: Scheme, day: Day, today: Day): boolean {
  return scheme !== 'unregistered' && monthOf(day) < monthOf(today);
}

export function addTax(rows: readonly TaxParts[]): TaxParts {
  const sum = (part: keyof TaxParts) => sumOf(rows, (row) => row[part]);
  return { taxable: sum('taxable'), cgst: sum('cgst'), sgst: sum('sgst'), igst: sum('igst') };
}

export function lessTax(whole: TaxParts, taken: TaxParts): TaxParts {
  const rest = (part: keyof TaxParts) => whole[part] - taken[part];
  return { taxable: rest('taxable'), cgst: rest('cgst'), sgst: rest('sgst'), igst: rest('igst') };
}

/** Lowest rate first. Lines with no GST at all come before 0%. */
export function taxByRate<Row extends TaxParts & { gstBp: number | null }>(rows: readonly Row[]) {
  return groupsOf(rows, (row) => row.gstBp)
    .map((group) => ({ gstBp: group[0].gstBp as Row['gstBp'], ...addTax(group) }))
    .sort((a, b) => (a.gstBp ?? -1) - (b.gstBp ?? -1));
}
