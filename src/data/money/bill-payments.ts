import { and, eq, ne } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { refreshSearch } from '@/data/sales/bill-search';
import { bills, payments } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import {
  checkPayment,
  checkWithin,
  METHODS,
  tenderFor,
  type GiveBack,
  type Mark,
  type Method,
  type Tender,
} from '@/domain/money/payments';
import {
  actOf,
  changePaymentStatus,
  getPaymentStatus,
  holdingsOf,
  isPosted,
  post,
  rebalance,
  release,
  type Act,
  type BillPaymentStatus,
  type Entry,
} from './ledger';
import { reversalOf } from './receipts';

async function getLiveBill(tx: Tx, billId: string): Promise<BillPaymentStatus> {
  const bill = await getPaymentStatus(tx, billId);
  if (bill.status === 'cancelled') throw new AppError('billCancelled');
  return bill;
}

/** Takes money on a bill, where it stays. What is left becomes a due. A repeated `receiptId` changes nothing. */
export async function payBill(
  tx: Tx,
  billId: string,
  tender: Tender,
  { receiptId, now, day }: Omit<Act, 'businessId'> & { day?: Day },
): Promise<void> {
  if (await isPosted(tx, receiptId)) return;
  const bill = await getLiveBill(tx, billId);
  const entries: Entry[] = [];
  let rest = bill.owed;
  for (const means of METHODS) {
    const amount = tender[means];
    if (amount === undefined) continue;
    checkWithin(checkPayment(amount), rest, means);
    entries.push({ billId, reason: 'payment', means, amount, date: day ?? dayInIndia(now) });
    rest -= amount;
  }
  if (rest > 0) {
    if (!bill.customerId) throw new AppError('dueNeedsCustomer');
    await changePaymentStatus(tx, bill, { payLater: true });
  }
  await post(tx, { businessId: bill.businessId, receiptId, now }, entries);
  await rebalance(tx, bill.customerId);
}

/** Marks all that is owed on the bill, as taken today unless `day` says otherwise. A second time changes nothing. */
export async function markBill(
  tx: Tx,
  billId: string,
  mark: Mark,
  { now, newId }: Moment,
  day?: Day,
): Promise<void> {
  const { owed } = await getPaymentStatus(tx, billId);
  await payBill(tx, billId, tenderFor(mark, owed), { receiptId: newId(), now, day });
}

/** One payment, or without a `receiptId` the sum of several entries. */
interface Held {
  receiptId?: string;
  followsOthers?: boolean;
  held: Pick<Entry, 'date' | 'means' | 'amount'>[];
}

/**
 * What a wrong tap put on the bill: its latest payment that stands. Once money has moved to or from the bill,
 * payments can no longer be told apart, and it is all the bill's money.
 */
export async function latestPayment(db: Db, billId: string): Promise<Held> {
  const rows = await db
    .select()
    .from(payments)
    .where(and(eq(payments.billId, billId), ne(payments.means, 'waiver'), ne(payments.reason, 'refund')))
    .orderBy(payments.entry);
  const standing = new Set(rows.map((row) => row.receiptId));
  for (const id of standing) if (standing.delete(reversalOf(id))) standing.delete(id);
  const receiptId = [...standing].at(-1);
  const held = rows.filter((row) => row.receiptId === receiptId);
  return receiptId && held.every(({ reason }) => reason === 'payment')
    ? { receiptId, held, followsOthers: amountOf(rows) > amountOf(held) }
    : allMoney(db, billId);
}

const amountOf = (entries: Held['held']) => sumOf(entries, ({ amount }) => amount);

async function allMoney(db: Db, billId: string): Promise<Held> {
  const all = await holdingsOf(db, billId);
  return { held: all.filter(({ means, amount }) => means !== 'waiver' && amount !== 0) };
}

/** Gives what it has taken off the bill. */
async function reverse(
  tx: Tx,
  bill: BillPaymentStatus,
  { receiptId, held }: Held,
  { now, newId }: Moment,
): Promise<Entry[]> {
  const taken = held.map(({ date, means, amount }) => ({ date, means, amount, billId: bill.id }));
  await post(
    tx,
    { businessId: bill.businessId, receiptId: receiptId ? reversalOf(receiptId) : newId(), now },
    taken.map((entry) => ({ ...entry, reason: 'reversal', amount: -entry.amount })),
  );
  return taken.map((entry) => ({ ...entry, reason: 'payment' }));
}

/** The latest payment really came by `means`. It stays in the takings of the day on which it came. */
export async function switchMeans(tx: Tx, billId: string, means: Method, moment: Moment): Promise<void> {
  const bill = await getLiveBill(tx, billId);
  const taken = await reverse(tx, bill, await latestPayment(tx, billId), moment);
  await post(
    tx,
    actOf(bill.businessId, moment),
    taken.map((entry) => ({ ...entry, means })),
  );
}

/**
 * What Undo would do. Money that never came cannot have gone back, so its refund is undone too. After other
 * payments that is refused, since part of the refund may have been of real money.
 */
export function undoOf({ paidCash, paidUpi }: Pick<BillPaymentStatus, 'paidCash' | 'paidUpi'>, latest: Held) {
  const [taken, paid] = [amountOf(latest.held), paidCash + paidUpi];
  const withRefund = taken > paid;
  return {
    paise: Math.min(taken, paid),
    withRefund,
    refused: withRefund && paid > 0 && latest.followsOthers,
  };
}

/** One step back: the latest payment or, with none left, Pay later. */
export async function undoPayment(tx: Tx, billId: string, moment: Moment): Promise<void> {
  const bill = await getLiveBill(tx, billId);
  if (bill.paidCash + bill.paidUpi === 0) return unmarkBill(tx, billId, moment);
  const latest = await latestPayment(tx, billId);
  const { withRefund, refused } = undoOf(bill, latest);
  if (refused) throw new AppError('paymentRefunded');
  await reverse(tx, bill, withRefund ? await allMoney(tx, billId) : latest, moment);
  await rebalance(tx, bill.customerId);
}

/** Reverses all that was taken on the bill and leaves it unmarked. Receipts set against it return to the customer. */
export async function unmarkBill(tx: Tx, billId: string, moment: Moment): Promise<void> {
  const bill = await getLiveBill(tx, billId);
  await release(tx, bill, bill.settled);
  await reverse(tx, bill, { held: await holdingsOf(tx, billId) }, moment);
  await changePaymentStatus(tx, await getPaymentStatus(tx, billId), { payLater: false });
  await rebalance(tx, bill.customerId);
}

/** Puts the bill, with its credit notes, on a customer's page. What is printed on it does not change. */
export async function attachCustomer(tx: Tx, billId: string, customerId: string): Promise<void> {
  const bill = await getLiveBill(tx, billId);
  await release(tx, bill, bill.settled);
  for (const these of [eq(bills.id, billId), eq(bills.parentId, billId)]) {
    await tx.update(bills).set({ customerId }).where(these);
    await refreshSearch(tx, these);
  }
  await rebalance(tx, bill.customerId);
  await rebalance(tx, customerId);
}

/** The money on a bill that is being replaced goes to the new one, and no day's takings change. */
export async function movePayments(tx: Tx, from: BillPaymentStatus, toId: string, act: Act): Promise<void> {
  const moves = (await holdingsOf(tx, from.id)).flatMap((held): Entry[] => [
    { ...held, reason: 'move', billId: from.id, amount: -held.amount },
    { ...held, reason: 'move', billId: toId },
  ]);
  await post(tx, act, moves);
  const to = await getPaymentStatus(tx, toId);
  if (from.payLater && !to.customerId) throw new AppError('dueNeedsCustomer');
  // Later receipts are the customer's own, so they follow only to the same customer.
  const settled = to.customerId === from.customerId ? from.settled : 0;
  await changePaymentStatus(tx, to, { payLater: from.payLater, settled });
  await changePaymentStatus(tx, await getPaymentStatus(tx, from.id), { settled: from.settled - settled });
}

/** Once a bill has been lowered, credited or cancelled, sends back whatever it holds beyond what it now comes to. */
export async function giveBackExcess(tx: Tx, billId: string, how: GiveBack | null, act: Act): Promise<void> {
  const bill = await getPaymentStatus(tx, billId);
  const { customerId } = bill;
  let excess = Math.max(0, -bill.owed);
  function take(available: number): number {
    const paise = Math.min(excess, Math.max(0, available));
    excess -= paise;
    return paise;
  }

  const entries: Entry[] = [{ billId, reason: 'reversal', means: 'waiver', amount: -take(bill.waived) }];
  if (excess > 0) {
    if (!how)
      throw new AppError('refundUndecided', { params: { paise: excess, customerId: customerId ?? '' } });
    if (how === 'advance' && !customerId) throw new AppError('dueNeedsCustomer');
    const fromReceipts = take(bill.settled);
    await release(tx, bill, fromReceipts);
    if (how === 'advance') {
      for (const [means, amount] of [
        ['cash', take(bill.paidCash)],
        ['upi', take(bill.paidUpi)],
      ] as const) {
        entries.push(
          { billId, reason: 'move', means, amount: -amount },
          { customerId, reason: 'move', means, amount },
        );
      }
    } else {
      entries.push(
        { customerId, reason: 'refund', means: how, amount: -fromReceipts },
        { billId, reason: 'refund', means: how, amount: -excess },
      );
    }
  }
  await post(tx, act, entries);
  await rebalance(tx, customerId);
}
