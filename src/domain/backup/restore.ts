import { z } from 'zod';
import type { Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { requiredField } from '@/domain/base/fields';
import { latinDigits } from '@/domain/base/text';
import { formatNumber } from '@/domain/business/numbering';
import type { Kind } from '@/domain/sales/kinds';

/** What a backup or a phone holds, for the owner to recognise. */
export interface DataSummary {
  businesses: string[];
  bills: number;
  products: number;
  customers: number;
  latest: { number: string; date: Day } | null;
}

/** The bills that a restore or its Undo would remove. */
export interface LostBills {
  count: number;
  /** The numbers of the newest few. */
  newest: string[];
}

/** A number series that may have gone on after the backup was made. Only the owner knows how far. */
export interface OpenSeries {
  businessId: string;
  businessName: string;
  kind: Kind;
  name: string;
  highestUsed: number;
  /** The date of the bill numbered `highestUsed`, or null if the backup has no such bill. */
  date: Day | null;
}

export type UsedNumber = Pick<OpenSeries, 'businessId' | 'name' | 'highestUsed'>;

/** Reads the last number that the owner used, typed as `105`, `0105` or `TC-0105`. */
export function parseLastNumber(text: string, { name, highestUsed }: OpenSeries): number {
  const typed = latinDigits(text).toUpperCase().replace(/[\s,]/g, '');
  const digits = typed.startsWith(name) ? typed.slice(name.length) : typed;
  if (!/^\d{1,9}$/.test(digits) || Number(digits) < highestUsed) {
    throw new AppError('lastNumberInvalid', { params: { least: highestUsed } });
  }
  formatNumber(name, Number(digits) + 1);
  return Number(digits);
}

/** One field for each series, named by `lastNumberField`. */
export function lastNumbersForm(asked: OpenSeries[]) {
  const field = (series: OpenSeries) =>
    requiredField((text): UsedNumber => ({ ...series, highestUsed: parseLastNumber(text, series) }));
  return z.object(Object.fromEntries(asked.map((series, index) => [lastNumberField(index), field(series)])));
}

export const lastNumberField = (index: number) => `last${index}`;
