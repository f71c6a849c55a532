import { RUPEE } from '@/domain/base/amounts';
import type { Product } from '@/domain/products/product';

/** Costs are of one of the product's own units. */
export interface CostRise {
  product: Product;
  was: number;
  now: number;
}

/** A paisa can come of rounding alone, as when a pack's price is shared out. */
export const hasRisen = ({ was, now }: Pick<CostRise, 'was' | 'now'>): boolean => now > was + 1;

/** The selling price that keeps the margin's share. A price in whole rupees goes up to the next one. */
export function priceKeepingMargin({ product: { ratePaise }, was, now }: CostRise): number {
  const step = ratePaise % RUPEE === 0 ? RUPEE : 1;
  return Math.ceil((ratePaise * now) / (was * step)) * step;
}
