import { useState } from 'react';
import { makeMonthlyBills } from '@/data/regulars/make-monthly-bills';
import { stopRepeat } from '@/data/regulars/repeats';
import { dayInIndia, monthOf } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { groupsOf } from '@/domain/base/groups';
import { firstDayOf } from '@/domain/regulars/months';
import { useMayNumber } from '@/features/backup';
import { acceptsFiledMonths } from '@/features/bills';
import { billWords, t } from '@/i18n';
import { formatDayShort, formatMonth } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/overlays/dialog';
import { totalOf, type Offer } from './offer';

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

/** `own` are the repeat's ready bills, and `last` those of them that can still be made. */
function askToStop(name: string, own: Offer[], last: Offer[]) {
  const monthsOf = (offers: Offer[]) => offers.map(({ month }) => formatMonth(month)).join(', ');
  const billFirst = t('monthly.billThenStop', {
    months: monthsOf(last),
    amount: formatMoneyShort(totalOf(last)),
  });
  return ask({
    title: t('monthly.stopTitle', { name }),
    body: [own.length > 0 && t('monthly.notBilledYet', { months: monthsOf(own) }), t('monthly.stopBody')]
      .filter(Boolean)
      .join(' '),
    choices: [
      ...(last.length > 0 ? [{ answer: 'billFirst', label: billFirst } as const] : []),
      { answer: 'stop', label: t(own.length > 0 ? 'monthly.stopUnbilled' : 'monthly.stop'), kind: 'danger' },
      { answer: 'back', label: t('common.back') },
    ],
  });
}

export function useMakeBills() {
  const [business, write, mayNumber] = [useBusiness(), useWrite(), useMayNumber()];
  const [isMaking, setIsMaking] = useState(false);

  /** Asks what is left to ask, and makes the ticked bills. Gives how many, or null if the owner backs out. */
  async function make(offers: Offer[], stop?: string): Promise<number | null> {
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
      if (dates === 'inMonth') return { repeatId, month, figures, date: firstDayOf(month) };
      const monthNote = words('monthly.forMonth', { month: formatMonth(month, words) });
      return { repeatId, month, figures, monthNote };
    });
    const answer = { bill, skip: rest === 'skip' ? unticked : [], stop };
    setIsMaking(bill.length > 0);
    const made = write((tx, moment) => makeMonthlyBills(tx, business.id, answer, moment));
    return (await made.finally(() => setIsMaking(false))).length;
  }

  /** Stops the repeat at the offer's month, and offers to bill the months before. False if the owner backs out. */
  async function stopAt({ repeatId, name, month }: Offer, ready: Offer[]): Promise<boolean> {
    const own = ready.filter((offer) => offer.repeatId === repeatId);
    const last = own.filter((offer) => offer.ticked && offer.month < month);
    const answer = await askToStop(name, own, last);
    if (answer === 'billFirst') return (await make(last, repeatId)) !== null;
    if (answer === 'stop') await write((tx) => stopRepeat(tx, repeatId));
    return answer === 'stop';
  }

  return { isMaking, make, stopAt };
}
