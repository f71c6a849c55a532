import { financialYearOf, type Day } from './dates';
import { AppError } from './errors';
import { MAX_LENGTH } from './limits';

export const KINDS = ['bill', 'creditNote', 'estimate'] as const;
export type Kind = (typeof KINDS)[number];

const KIND_MARKS = { creditNote: 'CN', estimate: 'ES' } as const;

export function parsePrefix(text: string): string {
  const prefix = text.trim().toUpperCase();
  if (!/^[A-Z0-9]{0,6}$/.test(prefix)) throw new AppError('prefixInvalid');
  if (Object.values<string>(KIND_MARKS).includes(prefix)) throw new AppError('prefixReserved');
  return prefix;
}

/** A series is named by the text before its digits: `TC-`, `TC-27-`, `TC-CN-`, or nothing. */
export function seriesOf(
  company: { billPrefix: string; restartEachApril: boolean },
  kind: Kind,
  day: Day,
): string {
  const year = company.restartEachApril ? String(financialYearOf(day)).slice(2) : '';
  return [company.billPrefix, kind === 'bill' ? year : KIND_MARKS[kind]]
    .filter(Boolean)
    .map((part) => `${part}-`)
    .join('');
}

export function formatNumber(series: string, seq: number): string {
  const number = series + String(seq).padStart(4, '0');
  if (number.length > MAX_LENGTH.billNumber) throw new AppError('numberTooLong', { field: 'nextNumber' });
  return number;
}
