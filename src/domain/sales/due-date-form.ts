import { AppError } from '@/domain/base/errors';
import { optionalField } from '@/domain/base/fields';
import { readCount } from '@/domain/base/typed-numbers';
import { MAX_CREDIT_DAYS } from './due-date';

function parseCreditDays(text: string): number {
  const days = readCount(text, MAX_CREDIT_DAYS);
  if (days === null) throw new AppError('creditDaysInvalid');
  return days;
}

export const creditDaysField = optionalField<number | null>(parseCreditDays, null);
