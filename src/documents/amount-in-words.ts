import { toCurrency } from 'to-words/en-IN';
import { formatForTyping } from '@/domain/format';

/** In lakhs and crores, with the paise. The amount goes in as text, so that no float rounds it. */
export function amountInWords(paise: number): string {
  return toCurrency(formatForTyping(paise));
}
