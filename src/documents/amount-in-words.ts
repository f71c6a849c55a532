import { toCurrency } from 'to-words/en-IN';
import { formatForTyping } from '@/domain/format';

/** In lakhs and crores, with the paise. The amount goes in as text, so that no float rounds it. */
export function amountInWords(paise: number): string {
  // The largest bill is exactly one arab, which India's accounts call a hundred crore.
  return toCurrency(formatForTyping(paise)).replace('One Arab', 'One Hundred Crore');
}
