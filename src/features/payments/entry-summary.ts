import { entryWords } from '@/documents/views/statement-view';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { entryKindOf, type Entry } from '@/domain/money/entry';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';

/** "Payment, UPI: ₹500", and below it the day, the note and whether it counts. */
export function entrySummary(entry: Entry): { label: string; detail: string } {
  const words = entryWords({ what: entryKindOf(entry), method: entry.method, number: null });
  return {
    label: `${words}: ${formatMoneyShort(Math.abs(entry.amount))}`,
    detail: joinWithDots(entry.voidedAt !== null && t('entry.voided'), formatDay(entry.date), entry.note),
  };
}
