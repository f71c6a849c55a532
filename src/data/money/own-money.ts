import type { Moment, Tx } from '@/data/db/database';
import { checkBookDay, dayInIndia, type Day } from '@/domain/base/dates';
import { checkMethodFits, type OwnPurpose } from '@/domain/money/entry';
import { checkPayment, type Method } from '@/domain/money/payments';
import { addEntries, findEntry } from './entries';

export interface OwnMoney {
  /** Made when the form opens, so that a double tap records one entry. */
  id: string;
  purpose: OwnPurpose;
  amount: number;
  method: Method;
  /** Today, unless it is given. */
  date?: Day;
  note?: string;
  category?: string;
}

/** Notes an expense, the owner's own money, or cash taken to or from the bank. It is corrected like any entry. */
export async function addOwnMoney(
  tx: Tx,
  businessId: string,
  money: OwnMoney,
  { now }: Moment,
): Promise<void> {
  if (await findEntry(tx, money.id)) return;
  checkMethodFits(money);
  const today = dayInIndia(now);
  const checked = { amount: checkPayment(money.amount), date: checkBookDay(money.date ?? today, today) };
  await addEntries(tx, [{ ...money, ...checked, businessId, partyId: null }], now);
}
