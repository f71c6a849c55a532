import type { Moment, Tx } from '@/data/db/database';
import { checkBookDay, dayInIndia } from '@/domain/base/dates';
import { unusedMoney } from '@/domain/money/bill-money';
import type { Entry } from '@/domain/money/entry';
import { checkPayment, checkWithin, type Method } from '@/domain/money/payments';
import { getBillMoney } from './bill-payments';
import { addEntries, findEntry, listEntriesOn } from './entries';
import { rebalance } from './ledger';

/** Gives back money that a bill holds and does not need. A cash customer has no account from which to refund it. */
export async function refundUnused(
  tx: Tx,
  billId: string,
  refund: Pick<Entry, 'id' | 'amount' | 'date' | 'note'> & { method: Method },
  { now }: Moment,
): Promise<void> {
  if (await findEntry(tx, refund.id)) return;
  const bill = await getBillMoney(tx, billId);
  checkWithin(checkPayment(refund.amount), unusedMoney(bill, await listEntriesOn(tx, billId)), 'amount');
  checkBookDay(refund.date, dayInIndia(now));
  const { businessId, customerId: partyId } = bill;
  await addEntries(tx, [{ ...refund, amount: -refund.amount, businessId, partyId, billId }], now);
  await rebalance(tx, [billId]);
}
