import { financialYearOf, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { MAX_LENGTH } from '@/domain/base/limits';
import { KIND_RULES, kindsWhere, type Kind } from '@/domain/sales/kinds';

export function parsePrefix(text: string): string {
  const prefix = text.trim().toUpperCase();
  if (!/^[A-Z0-9]{0,6}$/.test(prefix)) throw new AppError('prefixInvalid');
  return prefix;
}

/** The mark of a kind of document cannot become a prefix. A business that had it before that kind existed keeps it. */
export function checkPrefixChange(before: string | undefined, prefix: string): void {
  if (prefix !== before && kindsWhere(({ seriesMark }) => seriesMark === prefix).length > 0)
    throw new AppError('prefixReserved', { field: 'billPrefix' });
}

const yearMark = (day: Day) => String(financialYearOf(day)).slice(2);

/** Whether it is the series of that day's financial year, as `TC-27-` is. */
export const namesYearOf = (series: string, day: Day): boolean => series.split('-').at(-2) === yearMark(day);

/** A series is named by the text before its digits: `TC-`, `TC-27-`, `TC-CN-`, or nothing. */
export function seriesOf(
  business: { billPrefix: string; restartEachApril: boolean },
  kind: Kind,
  day: Day,
): string {
  const year = business.restartEachApril ? yearMark(day) : '';
  return [business.billPrefix, KIND_RULES[kind].seriesMark ?? year]
    .filter(Boolean)
    .map((part) => `${part}-`)
    .join('');
}

export function formatNumber(series: string, seq: number): string {
  const number = series + String(seq).padStart(4, '0');
  if (number.length > MAX_LENGTH.billNumber) throw new AppError('numberTooLong', { field: 'nextNumber' });
  return number;
}
