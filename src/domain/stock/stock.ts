import { ONE_UNIT, scale } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';

/** What a product has when stock is kept. Quantities are thousandths of its own unit. */
export interface Stock {
  /** Null for a product whose stock is not kept, such as a service. It can be below zero. */
  inStock: number | null;
  warnAt: number | null;
  /** Its latest cost, for `costPerMilli` of it. So ₹2,000 for 30 kg loses nothing to rounding. Null without one. */
  costPaise: number | null;
  costPerMilli: number;
  /** The larger pack that it was last bought in, such as "bag". Blank if it has none. */
  packUnit: string;
  packMilli: number | null;
}

/** What `qtyMilli` of the product costs today. Null if it has no cost. */
export function costOf(
  { costPaise, costPerMilli }: Pick<Stock, 'costPaise' | 'costPerMilli'>,
  qtyMilli = ONE_UNIT,
): number | null {
  return costPaise === null ? null : scale(costPaise, qtyMilli, costPerMilli);
}

/** Without Warn me at, a product is low once none is left. */
export const isLow = ({ inStock, warnAt }: Pick<Stock, 'inStock' | 'warnAt'>): boolean =>
  inStock !== null && inStock <= (warnAt ?? 0);

export const NOTE_KINDS = ['count', 'loss', 'cost'] as const;

/** What the owner says about a product, beside its documents. */
export interface StockNote {
  id: string;
  productId: string;
  kind: (typeof NOTE_KINDS)[number];
  date: Day;
  /** The quantity counted or lost, or the cost of one unit in paise. A count of null stops keeping the stock. */
  figure: number | null;
  note: string;
}
