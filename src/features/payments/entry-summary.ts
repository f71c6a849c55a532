import type { NamedEntry } from '@/data/money/entries';
import { entryWords } from '@/documents/views/statement-view';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { entryKindOf, isBankMove, isOwnPurpose, roleOfEntry, type Entry } from '@/domain/money/entry';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { categoryName } from '@/i18n/expense-categories';
import { wordsFor } from '@/i18n/roles';

/** "Payment", "Payment to supplier" or "Cash to the bank": what it is, among money of every kind. */
export function entryName(entry: Entry): string {
  if (isOwnPurpose(entry.purpose)) return t(`cashBook.own.what.${entry.purpose}`);
  const kind = entryKindOf(entry);
  return roleOfEntry(entry) === 'supplier' && kind !== 'settlement'
    ? t(`entry.withSupplier.${kind}`)
    : t(`account.what.${kind}`);
}

/** Its method, unless its name says that already. */
export const entryMethod = ({ purpose, method }: Entry): string =>
  method === 'settlement' || isBankMove(purpose) ? '' : t(`pay.${method}`);

/** Whose money it is, or what an expense was for. */
export function entrySubject(entry: Entry & Pick<NamedEntry, 'partyName'>): string {
  if (isOwnPurpose(entry.purpose)) return entry.purpose === 'expense' ? categoryName(entry.category) : '';
  return entry.partyName ?? wordsFor(roleOfEntry(entry))('common.cashCustomer');
}

/** "Payment, UPI: ₹500", and below it the day, the note and whether it counts. */
export function entrySummary(entry: Entry): { label: string; detail: string } {
  const words = isOwnPurpose(entry.purpose)
    ? [entryName(entry), entryMethod(entry)].filter(Boolean).join(', ')
    : entryWords(
        { what: entryKindOf(entry), method: entry.method, number: null },
        wordsFor(roleOfEntry(entry)),
      );
  return {
    label: `${words}: ${formatMoneyShort(Math.abs(entry.amount))}`,
    detail: joinWithDots(entry.voidedAt !== null && t('entry.voided'), formatDay(entry.date), entry.note),
  };
}
