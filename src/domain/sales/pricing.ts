import { chargesGst, type Business } from '@/domain/business/business';
import type { Draft } from './bill';
import { taxingOf, type TaxMode } from './draft';
import { isWithSupplier } from './kinds';

/** All that decides the price and the GST of a line that is added to a draft. */
export interface Pricing extends TaxMode {
  /** Prices are what the business pays, and not what it sells at. */
  buying: boolean;
  /** The business claims back the GST that it pays, so its costs leave that out. */
  claimsGst: boolean;
  /** A line must have a GST rate, since that changes an amount or a return. */
  needsRate: boolean;
}

export function pricingOf(draft: Draft, business: Business): Pricing {
  const { gstInclusive } = draft;
  const { taxed } = taxingOf(draft, business);
  const claimsGst = taxed && chargesGst(business);
  const needsRate = claimsGst || (taxed && !gstInclusive);
  return { taxed, gstInclusive, buying: isWithSupplier(draft), claimsGst, needsRate };
}
