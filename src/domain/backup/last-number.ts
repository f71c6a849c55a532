// After a restore, only the owner knows which numbers were given after the backup was made.
import type { Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { latinDigits } from '@/domain/base/text';
import { formatNumber } from '@/domain/business/numbering';
import type { HandedOutKind } from '@/domain/sales/kinds';

export interface AskedSeries {
  businessId: string;
  businessName: string;
  name: string;
  kind: HandedOutKind;
  /** The last number that the app knows to be used, or 0. */
  last: number;
  /** The date of the document with that number, if the books have it. */
  date: Day | null;
  /** The number that the books had next. It is not `last` + 1 where the owner had set it. */
  next: number;
  /** What "No, that was the last" keeps of an answer that came with the backup. */
  known: number;
  /** The owner's answer so far, or 0. */
  lastSaid: number;
}

/** The last number used, in each series that the owner says went further. */
export type LastNumbers = { businessId: string; name: string; last: number }[];

export const saidOf = (said: LastNumbers, series: AskedSeries): number | null =>
  said.find(({ businessId, name }) => businessId === series.businessId && name === series.name)?.last ?? null;

/** More than a busy day's bills. A slip of the thumb adds a digit or more. */
const LARGE_JUMP = 200;

/** The number that the series gives next, if the owner says `said`, or says that there were no more. */
export const nextAfter = ({ next, known }: AskedSeries, said: number | null): number =>
  Math.max(next, (said ?? known) + 1);

/** How many numbers the answer passes over, if that is enough to be queried. */
export function largeJumpOf(series: AskedSeries, said: number | null): number | null {
  const jump = nextAfter(series, said) - nextAfter(series, null);
  return jump > LARGE_JUMP ? jump : null;
}

/** Reads the last number that the owner used, typed as `105`, `0105` or `TC-0105`. */
export function parseLastNumber(text: string, { name, next }: AskedSeries): number {
  const typed = latinDigits(text).toUpperCase().replace(/[\s,]/g, '');
  const digits = typed.startsWith(name) ? typed.slice(name.length) : typed;
  const [said, first] = [Number(digits), formatNumber(name, next)];
  if (!/^\d{1,9}$/.test(digits) || (said === 0 && next > 1))
    throw new AppError('lastNumberInvalid', { params: { first, least: next } });
  // A lower one is most likely how many were made, and would let their numbers be given again.
  if (said < next - 1) {
    const last = next - 1 + said;
    const params = { first, said, last, lastNumber: formatNumber(name, last) };
    throw new AppError('lastNumberTooLow', { params });
  }
  // Throws if the next number would be too long.
  formatNumber(name, said + 1);
  return said;
}
