// How long a product's stock will last, and how much of it to order.
import { ONE_UNIT } from '@/domain/base/amounts';
import { addDays, daysBetween, type Day } from '@/domain/base/dates';
import { isLow, type Stock } from '@/domain/stock/stock';

/** A product's rate is that of its last two weeks, today included. */
export const RECENT_DAYS = 14;
/** What will run out within these days is listed before it is low. */
export const SOON_DAYS = 3;
const WEEK = 7;

export const recentFrom = (today: Day): Day => addDays(today, 1 - RECENT_DAYS);

/** A product's sales and challans of the recent days, less returns. */
export interface RecentSales {
  qtyMilli: number;
  firstSoldOn: Day;
  lastSoldOn: Day;
  /** The day from which the business has both had the product and made bills. */
  offeredFrom: Day;
}

type Level = Pick<Stock, 'inStock' | 'warnAt'>;

/** How much sells in a day. Days on which it could not have sold are left out. */
export function dailyRate({ inStock }: Pick<Stock, 'inStock'>, sales: RecentSales, today: Day): number {
  const began = sales.firstSoldOn < sales.offeredFrom ? sales.firstSoldOn : sales.offeredFrom;
  const offered = Math.max(1, Math.min(RECENT_DAYS, daysBetween(began, today) + 1));
  const soldOutFor = (inStock ?? 0) > 0 ? 0 : daysBetween(sales.lastSoldOn, today);
  // A day or two before it sold out would make one large sale look like a habit.
  const days = Math.max(offered - soldOutFor, Math.min(offered, WEEK));
  return Math.max(0, sales.qtyMilli) / days;
}

/** Not rounded. Null where some is left and none has sold lately. */
export function daysLeft({ inStock }: Pick<Stock, 'inStock'>, rate: number): number | null {
  if (inStock === null) return null;
  if (inStock <= 0) return 0;
  return rate > 0 ? inStock / rate : null;
}

export const needsOrdering = (level: Level, rate: number): boolean =>
  isLow(level) || (daysLeft(level, rate) ?? Infinity) <= SOON_DAYS;

/**
 * As much as was bought last time, which suits both milk and rice, or else a week's sales. It is always enough to end
 * the warning, and comes in whole packs or whole units.
 */
export function suggestedQuantity(
  { inStock, warnAt, packMilli }: Level & Pick<Stock, 'packMilli'>,
  rate: number,
  lastBoughtMilli: number | null,
): number {
  const usual = lastBoughtMilli ?? Math.max(Math.round(rate * WEEK), warnAt ?? 0);
  const endsWarning = (warnAt ?? 0) - Math.max(0, inStock ?? 0) + 1;
  const step = packMilli ?? ONE_UNIT;
  return Math.ceil(Math.max(usual, endsWarning, 1) / step) * step;
}
