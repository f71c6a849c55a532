import { sumOf } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';

const FIGURES = [
  /** Without GST, with the round-off, and less returns. */
  'sales',
  /** What the goods that were sold had cost. */
  'cost',
  'expenses',
  /** Charges on purchases, and their lines that are no product. No sale's cost will ever hold them. */
  'extras',
  /** Customers' dues that were settled for less. */
  'settled',
  /** What suppliers settled for less. */
  'letOff',
  /** The part of `sales` that is of items without a cost. */
  'uncosted',
  /** How many of the lines that were sold or returned have a cost. */
  'costedLines',
  /** Lost stock, at cost. It stands beside the profit, and is not in it. */
  'lost',
] as const;

export type ProfitParts = Record<(typeof FIGURES)[number], number>;
export type Profit = ProfitParts & { profit: number };
export type DayProfit = Profit & { date: Day };

export function addProfit(parts: Partial<ProfitParts>[]): Profit {
  const sums = Object.fromEntries(
    FIGURES.map((figure) => [figure, sumOf(parts, (part) => part[figure] ?? 0)]),
  ) as ProfitParts;
  const { sales, cost, expenses, extras, settled, letOff } = sums;
  return { ...sums, profit: sales - cost - expenses - extras - settled + letOff };
}

/**
 * Where goods were sold and none of them has a cost, the sum is only sales less expenses, and is not called profit.
 * A day with no sale lacks no cost.
 */
export const isProfitKnown = ({ costedLines, uncosted }: ProfitParts): boolean =>
  costedLines > 0 || uncosted === 0;
