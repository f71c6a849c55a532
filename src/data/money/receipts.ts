// Money that is taken from a customer or given to them on their account, rather than on one bill.
import type { Moment, Tx } from '@/data/db/database';
import { getCustomer } from '@/data/parties/customers';
import { checkBookDay, dayInIndia, type Day } from '@/domain/base/dates';
import { checkPayment, checkWithin, type Method } from '@/domain/money/payments';
import { addEntries, findEntry, type NewEntry } from './entries';
import { rebalance } from './ledger';
import { placeSettlement } from './settlements';

export interface OnAccount {
  /** Made when the form opens, so that a double tap records one entry. */
  id: string;
  partyId: string;
  amount: number;
  /** Today, unless it is given. */
  date?: Day;
  note?: string;
}

/** The entry to add, and the balance before it. Null if it has been recorded already. */
async function prepare(tx: Tx, { id, partyId, amount, date, note }: OnAccount, now: number) {
  if (await findEntry(tx, id)) return null;
  const today = dayInIndia(now);
  const { businessId, balance } = await getCustomer(tx, partyId);
  const entry = {
    id,
    businessId,
    partyId,
    note,
    amount: checkPayment(amount),
    date: checkBookDay(date ?? today, today),
  };
  return { entry, balance };
}

/** It meets the oldest dues first, and the excess is an advance. `settleRest` lets go of all that is still due. */
export async function receivePayment(
  tx: Tx,
  payment: OnAccount & { method: Method; settleRest?: boolean },
  { now, newId }: Moment,
): Promise<void> {
  const prepared = await prepare(tx, payment, now);
  if (!prepared) return;
  const { entry, balance } = prepared;
  await addEntries(tx, [{ ...entry, method: payment.method }], now);
  await rebalance(tx, [entry.id]);
  const rest = balance - entry.amount;
  if (payment.settleRest && rest > 0)
    await addSettlement(tx, { ...entry, id: newId(), amount: rest, note: '', madeWithId: entry.id }, now);
}

export async function refundAdvance(
  tx: Tx,
  refund: OnAccount & { method: Method },
  { now }: Moment,
): Promise<void> {
  const prepared = await prepare(tx, refund, now);
  if (!prepared) return;
  const { entry, balance } = prepared;
  checkWithin(entry.amount, -balance, 'amount');
  await addEntries(tx, [{ ...entry, method: refund.method, amount: -entry.amount }], now);
  await rebalance(tx, [entry.partyId]);
}

export async function settleForLess(tx: Tx, settlement: OnAccount, { now }: Moment): Promise<void> {
  const prepared = await prepare(tx, settlement, now);
  if (!prepared) return;
  checkWithin(prepared.entry.amount, prepared.balance, 'amount');
  await addSettlement(tx, prepared.entry, now);
}

async function addSettlement(tx: Tx, entry: Omit<NewEntry, 'method'>, now: number): Promise<void> {
  await addEntries(tx, [{ ...entry, method: 'settlement' }], now);
  await placeSettlement(tx, entry);
}
