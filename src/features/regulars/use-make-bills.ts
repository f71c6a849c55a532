import { makeMonthlyBills } from '@/data/regulars/make-monthly-bills';
import { dayInIndia, monthOf } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { firstDayOf } from '@/domain/regulars/months';
import { useMayNumber } from '@/features/backup';
import { acceptsFiledMonths } from '@/features/bills';
import { billWords, t } from '@/i18n';
import { formatDayShort, formatMonth } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/overlays/dialog';
import type { Offer } from './offer';

/** Null if the owner backs out. */
function askAboutUnticked(unticked: Offer[]) {
  if (unticked.length === 0) return 'keep';
  const months = groupsOf(unticked, ({ month }) => month);
  return ask({
    title: t('monthly.untickedTitle', { count: unticked.length }),
    body: months
      .map((own) => `${formatMonth(own[0].month)}: ${own.map(({ name }) => name).join(', ')}`)
      .join('\n'),
    choices: [
      { answer: 'skip', label: t('monthly.skipThem'), kind: 'tinted' },
      { answer: 'keep', label: t('monthly.keepThem') },
    ],
  });
}

/** For bills of months that have passed. Null if the owner backs out. */
async function askForDates(late: Offer[], today: string) {
  if (late.length === 0) return 'today';
  const answer = await ask({
    title: t('monthly.lateTitle', { count: late.length }),
    choices: [
      { answer: 'today', label: t('monthly.dateToday', { day: formatDayShort(today) }) },
      { answer: 'inMonth', label: t('monthly.dateInMonth') },
    ],
  });
  const dated = late.flatMap(({ bill, month }) => (bill ? { ...bill, date: firstDayOf(month) } : []));
  return answer === 'inMonth' && !(await acceptsFiledMonths(dated)) ? null : answer;
}

/** Asks what is left to ask, and makes the ticked bills. Gives how many, or null if the owner backs out. */
export function useMakeBills(): (offers: Offer[]) => Promise<number | null> {
  const [business, write, mayNumber] = [useBusiness(), useWrite(), useMayNumber()];
  return async (offers) => {
    const today = dayInIndia(Date.now());
    const [ticked, unticked] = [offers.filter((each) => each.ticked), offers.filter((each) => !each.ticked)];
    const isLate = ({ month }: Offer) => month < monthOf(today);
    if (ticked.length > 0 && !(await mayNumber())) return null;
    const rest = await askAboutUnticked(unticked);
    const dates = rest && (await askForDates(ticked.filter(isLate), today));
    if (!dates) return null;

    const words = billWords(business);
    const bill = ticked.map((offer) => {
      const { repeatId, month, figures } = offer;
      if (!isLate(offer)) return { repeatId, month, figures };
      return dates === 'inMonth'
        ? { repeatId, month, figures, date: firstDayOf(month) }
        : { repeatId, month, figures, note: words('monthly.forMonth', { month: formatMonth(month, words) }) };
    });
    const skip = rest === 'skip' ? unticked : [];
    return (await write((tx, moment) => makeMonthlyBills(tx, business.id, { bill, skip }, moment))).length;
  };
}
