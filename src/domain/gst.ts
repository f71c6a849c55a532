import { monthOf, type Day } from './dates';

export const SCHEMES = ['unregistered', 'composition', 'regular'] as const;
/** Only the regular scheme charges GST. */
export type Scheme = (typeof SCHEMES)[number];

/** In basis points, in the order offered. */
export const COMMON_GST_RATES = [0, 500, 1800, 4000];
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

/** A GST bill of an earlier month may be in a return that has been filed. */
export function mayBeFiled(scheme: Scheme, day: Day, today: Day): boolean {
  return scheme !== 'unregistered' && monthOf(day) < monthOf(today);
}
