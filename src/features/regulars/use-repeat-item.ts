import { getCustomer } from '@/data/parties/customers';
import { monthsOwed, patternOf } from '@/data/regulars/ready-bills';
import { getRepeat, hasBill, listRepeats, startRepeat } from '@/data/regulars/repeats';
import { dayInIndia } from '@/domain/base/dates';
import { nextMonth } from '@/domain/regulars/repeat';
import { isLiveBill, type Bill } from '@/domain/sales/bill';
import { openMonthlyBills } from '@/features/shared/navigation';
import { orderWords } from '@/features/shared/order-words';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/overlays/dialog';
import type { MenuItem } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';

const ANOTHER = 'another';

/** Gives what a bill's menu says about repeating it. */
export function useRepeatItem(bill: Bill): () => Promise<MenuItem | false> {
  const [database, write] = [useDatabase(), useWrite()];

  /** The id of the customer's repeat that this bill takes the place of, or `ANOTHER`. Null if the owner backs out. */
  async function askWhich(customerId: string) {
    const { name, theirs } = await database.read(async (db) => {
      const all = await listRepeats(db, bill.businessId);
      const own = all.filter((repeat) => repeat.customerId === customerId);
      const patterns = await Promise.all(own.map((repeat) => patternOf(db, repeat)));
      return { name: (await getCustomer(db, customerId)).name, theirs: patterns };
    });
    if (theirs.length === 0) return ANOTHER;
    return ask({
      title: t('monthly.hasOneTitle', { name }),
      choices: [
        ...theirs.map((draft) => ({
          answer: draft.id,
          label: t('monthly.insteadOf', { items: orderWords(draft) }),
        })),
        { answer: ANOTHER, label: t('monthly.both') },
      ],
    });
  }

  async function start(customerId: string) {
    const which = await askWhich(customerId);
    if (!which) return;
    const month = await write(async (tx, moment) => {
      const repeat = await getRepeat(
        tx,
        await startRepeat(tx, bill.id, moment, which === ANOTHER ? null : which),
      );
      const today = dayInIndia(moment.now);
      return monthsOwed(repeat, today)[0] ?? nextMonth(repeat.firstMonth, today, repeat.done);
    });
    notify(t('monthly.started', { month: formatMonth(month) }));
  }

  return async () => {
    if (!isLiveBill(bill)) return false;
    const { customerId } = bill;
    const repeats = await database.read((db) => listRepeats(db, bill.businessId));
    if (repeats.some((repeat) => hasBill(repeat, bill.id)))
      return { label: t('monthly.change'), run: () => openMonthlyBills(customerId) };
    return customerId !== null && { label: t('monthly.repeat'), run: () => start(customerId) };
  };
}
