import { sumOf } from '@/domain/base/amounts';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { roleOfEntry } from '@/domain/money/entry';
import { likelyPaymentDay } from '@/domain/money/payments';
import type { Bill } from '@/domain/sales/bill';
import { rulesOf } from '@/domain/sales/kinds';
import { formatDayShort } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { ask } from '@/ui/overlays/dialog';
import type { EntryPage } from './read-entry';

/** The day of money that is noted on the bill now. It asks only where it cannot tell. Null if the owner backs out. */
export async function askPaymentDay(bill: Bill): Promise<Day | null> {
  const t = wordsFor(rulesOf(bill).role);
  const today = dayInIndia(Date.now());
  const day = formatDayShort(bill.date);
  return (
    likelyPaymentDay(bill, today) ??
    ask({
      title: t('pay.whichDay', { day }),
      body: t('pay.whichDayBody', { amount: formatMoneyShort(bill.owed), number: bill.number }),
      choices: [
        { answer: bill.date, label: t('pay.paidOnDay', { day }), kind: 'tinted' },
        { answer: today, label: t('pay.paidToday') },
      ],
    })
  );
}

/** The ids of the other parts of a split payment that take this part's new day. Null if the owner backs out. */
export async function askWhichPartsMove(
  { entry, restOfSplit }: EntryPage,
  to: Day,
): Promise<string[] | null> {
  if (to === entry.date || restOfSplit.length === 0) return [];
  const t = wordsFor(roleOfEntry(entry));
  const amount = formatMoneyShort(sumOf(restOfSplit, (part) => part.amount));
  const [day, before] = [formatDayShort(to), formatDayShort(entry.date)];
  const answer = await ask({
    title: t('entry.splitTitle', { amount, day }),
    body: t('entry.splitBody'),
    choices: [
      { answer: 'all', label: t('entry.splitAll', { day }) },
      { answer: 'one', label: t('entry.splitOne', { amount, day: before }) },
    ],
  });
  return answer && (answer === 'all' ? restOfSplit.map(({ id }) => id) : []);
}
