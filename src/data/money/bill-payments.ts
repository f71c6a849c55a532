// Noting how a bill was paid, and whose it is.
import { and, eq, exists, isNotNull, or } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { found, param, prepared } from '@/data/db/statements';
import { checkPartyFits, getCustomer } from '@/data/parties/customers';
import { refreshSearch } from '@/data/sales/bill-search';
import { repointDrafts } from '@/data/sales/drafts';
import { isReturn } from '@/data/sales/kind-sql';
import { bills, entries } from '@/data/schema';
import { checkBookDay, dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import {
  checkTender,
  likelyPaymentDay,
  METHODS,
  tenderFor,
  type Mark,
  type Tender,
} from '@/domain/money/payments';
import { isLiveBill } from '@/domain/sales/bill';
import { rulesOf } from '@/domain/sales/kinds';
import {
  addEntries,
  findEntry,
  isLive,
  listLiveEntries,
  onBill,
  reviseEntry,
  type NewEntry,
} from './entries';
import { readItems } from './items';
import { rebalance, replaceItem } from './ledger';

const { id, businessId, customerId, kind, status, date, issuedAt, paid, owed, payLater } = bills;

const moneyById = prepared((db) =>
  db
    .select({ id, businessId, customerId, kind, status, date, issuedAt, paid, owed, payLater })
    .from(bills)
    .where(eq(id, param('id'))),
);

export type BillMoney = Awaited<ReturnType<typeof getBillMoney>>;

/** What the ledger needs of a bill, without its lines. */
export async function getBillMoney(db: Db, billId: string) {
  return found(await moneyById(db).get({ id: billId }));
}

async function getLiveBill(tx: Tx, billId: string): Promise<BillMoney> {
  const bill = await getBillMoney(tx, billId);
  if (!isLiveBill(bill)) throw new AppError('billCancelled');
  return bill;
}

export interface BillPayment {
  /** Made when the form opens, so that a double tap records one payment. */
  id: string;
  tender: Tender;
  /** Without it, the likely day, or else today. */
  date?: Day;
  note?: string;
}

/** Takes money on a bill, an entry for each method. What is left goes on the customer's tab. */
export async function payBill(tx: Tx, billId: string, payment: BillPayment, moment: Moment): Promise<void> {
  if (!(await findEntry(tx, payment.id))) await take(tx, await getLiveBill(tx, billId), payment, moment);
}

/** Marks all that is owed on the bill. A second time changes nothing. */
export async function markBill(tx: Tx, billId: string, mark: Mark, moment: Moment, day?: Day): Promise<void> {
  const bill = await getLiveBill(tx, billId);
  await take(tx, bill, { id: moment.newId(), tender: tenderFor(mark, bill.owed), date: day }, moment);
}

/** Taps that were forgotten. The money is not in today's drawer, so each payment takes its bill's day. */
export async function markForgottenBills(
  tx: Tx,
  marks: { id: string; mark: Mark }[],
  moment: Moment,
): Promise<void> {
  for (const each of marks)
    await markBill(tx, each.id, each.mark, moment, (await getBillMoney(tx, each.id)).date);
}

async function take(tx: Tx, bill: BillMoney, payment: BillPayment, { now, newId }: Moment): Promise<void> {
  const today = dayInIndia(now);
  const day = payment.date ?? likelyPaymentDay(bill, today) ?? today;
  if (day !== bill.date) checkBookDay(day, today);
  const taken: NewEntry[] = [];
  const rest = checkTender(payment.tender, bill.owed);
  for (const method of METHODS) {
    const amount = payment.tender[method];
    if (amount === undefined) continue;
    taken.push({
      id: taken.length === 0 ? payment.id : newId(),
      businessId: bill.businessId,
      partyId: bill.customerId,
      billId: bill.id,
      date: day,
      note: payment.note,
      method,
      amount,
    });
  }
  const goesOnTab = rest > 0 && !bill.payLater;
  if (goesOnTab && !bill.customerId) throw new AppError('dueNeedsCustomer');
  if (goesOnTab) await tx.update(bills).set({ payLater: true }).where(eq(id, bill.id));
  await addEntries(tx, taken, now);
  await rebalance(tx, [bill.id]);
  if (goesOnTab) await noteTabBalance(tx, bill.id, today);
}

/** Keeps the customer's balance as it now stands, for the bill to print. Without an earlier due there is none to print. */
export async function noteTabBalance(tx: Tx, billId: string, today: Day): Promise<void> {
  const bill = await getBillMoney(tx, billId);
  if (!bill.payLater || !bill.customerId) return;
  const totalDue = (await getCustomer(tx, bill.customerId)).balance;
  const earlierDue = totalDue - bill.owed;
  await tx
    .update(bills)
    .set({ tabBalance: earlierDue > 0 ? { date: today, earlierDue, totalDue } : null })
    .where(eq(id, billId));
}

/** Takes back Pay later. Whatever the customer's account had paid of the bill returns to that account. */
export async function undoPayLater(tx: Tx, billId: string): Promise<void> {
  await getLiveBill(tx, billId);
  await tx.update(bills).set({ payLater: false, tabBalance: null }).where(eq(id, billId));
  await rebalance(tx, [billId]);
}

/** A correction can turn a full payment into a part payment, whose rest is a due like any other's. */
export async function keepRestAsDue(tx: Tx, billId: string): Promise<void> {
  const [item] = await readItems(tx, [billId]);
  if (!item || item.payable <= item.ownMoney) return;
  const hasMoney = exists(
    tx
      .select({ id: entries.id })
      .from(entries)
      .where(and(onBill(billId), isLive)),
  );
  await tx
    .update(bills)
    .set({ payLater: true })
    .where(and(eq(id, billId), isNotNull(customerId), hasMoney));
}

/** The money that was noted on a bill is always that of the bill's customer. */
export async function moveEntriesOn(tx: Tx, billId: string, partyId: string | null): Promise<void> {
  await tx.update(entries).set({ partyId }).where(onBill(billId));
}

/**
 * Puts the bill on a customer's page, or on nobody's, with its credit notes and the money noted on it. The buyer
 * who is printed on it does not change. The earlier customer keeps their own payments and settlements.
 */
export async function moveBill(tx: Tx, billId: string, to: string | null): Promise<void> {
  const bill = await getLiveBill(tx, billId);
  if (to === bill.customerId) return;
  if (bill.payLater && !to) throw new AppError('dueNeedsCustomer');
  if (to) await checkPartyFits(tx, to, bill.businessId, rulesOf(bill).role);
  const these = or(eq(id, billId), and(eq(bills.parentId, billId), isReturn))!;
  await tx.update(bills).set({ customerId: to, tabBalance: null }).where(these);
  await refreshSearch(tx, these);
  await repointDrafts(tx, bill.customerId, to, billId);
  await moveEntriesOn(tx, billId, to);
  await rebalance(tx, [billId]);
}

/** Money that was noted with the sale took the bill's day, so it follows when that day is put right. */
export async function followBillDay(tx: Tx, bill: BillMoney, day: Day, now: number): Promise<void> {
  if (day === bill.date) return;
  for (const entry of await listLiveEntries(tx, onBill(bill.id))) {
    if (entry.date === bill.date && entry.amount > 0) await reviseEntry(tx, entry, { date: day }, now);
  }
}

/** A bill that replaces another takes over its entries, and is on the tab if that one was. */
export async function takeOverPayments(
  tx: Tx,
  old: BillMoney,
  replacement: Pick<BillMoney, 'id' | 'customerId'>,
): Promise<void> {
  if (old.payLater && !replacement.customerId) throw new AppError('dueNeedsCustomer');
  await tx.update(bills).set({ payLater: old.payLater }).where(eq(id, replacement.id));
  await tx.update(entries).set({ billId: replacement.id }).where(eq(entries.billId, old.id));
  await moveEntriesOn(tx, replacement.id, replacement.customerId);
  await replaceItem(tx, old.id, replacement.id);
}
