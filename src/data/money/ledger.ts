// The only code that writes payments or moves a balance. bill-payments.ts and receipts.ts build on it.
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { found, insertRows, param, prepared } from '@/data/db/statements';
import { isDue } from '@/data/sales/bill-sql';
import { bills, customers, payments, receivables } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { paidOn, paymentStatusOf, type PaymentStatus } from '@/domain/money/payments';
import { isLiveBill } from '@/domain/sales/bill';

type PaymentRow = typeof payments.$inferSelect;
export type Entry = Pick<PaymentRow, 'reason' | 'means' | 'amount'> &
  Partial<Pick<PaymentRow, 'billId' | 'customerId' | 'date'>>;

/** One act of the owner's, whose entries share a receipt. */
export interface Act {
  businessId: string;
  receiptId: string;
  now: number;
}

export const actOf = (business: string, { now, newId }: Moment): Act => ({
  businessId: business,
  receiptId: newId(),
  now,
});

const COLUMN_OF = { cash: 'paidCash', upi: 'paidUpi', waiver: 'waived' } as const;

const { paidCash, paidUpi, waived, settled, credited, payLater, owed } = bills;
export const paymentStatusColumns = { paidCash, paidUpi, waived, settled, credited, payLater, owed };

const { id, businessId, customerId, kind, status, grandTotal } = bills;
const ledgerColumns = { id, businessId, customerId, kind, status, grandTotal, ...paymentStatusColumns };

export type BillPaymentStatus = Pick<typeof bills.$inferSelect, keyof typeof ledgerColumns>;

const paymentStatusById = prepared((db) =>
  db
    .select(ledgerColumns)
    .from(bills)
    .where(eq(id, param('id'))),
);

export async function getPaymentStatus(db: Db, billId: string): Promise<BillPaymentStatus> {
  return found(await paymentStatusById(db).get({ id: billId }));
}

/** What is owed follows from the rest. */
export function owedOn(bill: Omit<BillPaymentStatus, 'owed'>): number {
  const payable = isLiveBill(bill) ? bill.grandTotal - bill.credited : 0;
  return payable - paidOn(bill) - bill.waived;
}

export async function changePaymentStatus(
  tx: Tx,
  bill: BillPaymentStatus,
  changes: Partial<Omit<PaymentStatus, 'owed'> & Pick<BillPaymentStatus, 'status'>>,
): Promise<void> {
  const after = { ...bill, ...changes };
  await tx
    .update(bills)
    .set({ ...paymentStatusOf({ ...after, owed: owedOn(after) }), status: after.status })
    .where(eq(id, bill.id));
}

export async function addToAccount(tx: Tx, customer: string, paise: number): Promise<void> {
  await tx
    .update(customers)
    .set({ account: sql`${customers.account} + ${paise}` })
    .where(eq(customers.id, customer));
}

/** Takes receipts off the bill and returns them to the customer's account. */
export async function release(tx: Tx, bill: BillPaymentStatus, paise: number): Promise<void> {
  if (paise === 0 || !bill.customerId) return;
  await changePaymentStatus(tx, bill, { settled: bill.settled - paise });
  await addToAccount(tx, bill.customerId, paise);
}

/** Records the entries on their bills and accounts. Call `rebalance` for the customer afterwards. */
export async function post(tx: Tx, { now, ...act }: Act, entries: Entry[]): Promise<void> {
  const rows = entries
    .filter(({ amount }) => amount !== 0)
    .map((entry) => ({ date: dayInIndia(now), ...entry, ...act, recordedAt: now }));
  await insertRows(tx, payments, rows);
  for (const { billId, customerId: account, means, amount } of rows) {
    if (account) await addToAccount(tx, account, amount);
    if (!billId) continue;
    const bill = await getPaymentStatus(tx, billId);
    await changePaymentStatus(tx, bill, { [COLUMN_OF[means]]: bill[COLUMN_OF[means]] + amount });
  }
}

export async function isPosted(db: Db, receiptId: string): Promise<boolean> {
  return (
    (
      await db
        .select({ entry: payments.entry })
        .from(payments)
        .where(eq(payments.receiptId, receiptId))
        .limit(1)
    ).length > 0
  );
}

/** What the bill holds, by the day on which it came in. */
export function holdingsOf(
  db: Db,
  billId: string,
): Promise<{ date: Day; means: PaymentRow['means']; amount: number }[]> {
  return db
    .select({ date: payments.date, means: payments.means, amount: sql<number>`sum(${payments.amount})` })
    .from(payments)
    .where(eq(payments.billId, billId))
    .groupBy(payments.date, payments.means);
}

/** Oldest first. */
export function duesOf(db: Db, customer: string) {
  return db
    .select({ ...ledgerColumns, number: bills.number, date: bills.date })
    .from(bills)
    .where(and(eq(customerId, customer), isDue))
    .orderBy(asc(bills.date), asc(bills.entry));
}

/**
 * Sets the money on a customer's account against their oldest dues, and brings their balance up to date.
 * An opening balance is a shortfall on the account, so it is met first.
 */
export async function rebalance(tx: Tx, customer: string | null): Promise<void> {
  if (!customer) return;
  const before = found(await tx.select().from(customers).where(eq(customers.id, customer)).get());
  let account = before.account < 0 ? await takeBackFromNewest(tx, customer, before.account) : before.account;

  const stillDue = [];
  for (const bill of await duesOf(tx, customer)) {
    const paise = Math.min(Math.max(account, 0), bill.owed);
    if (paise > 0) await changePaymentStatus(tx, bill, { settled: bill.settled + paise });
    account -= paise;
    if (paise < bill.owed) stillDue.push({ date: bill.date, owed: bill.owed - paise });
  }

  const balance = sumOf(stillDue, (bill) => bill.owed) - account;
  const [dueSince = null] = [stillDue[0]?.date, account < 0 ? dayInIndia(before.createdAt) : undefined]
    .filter(Boolean)
    .sort();
  await tx.update(customers).set({ account, balance, dueSince }).where(eq(customers.id, customer));
  await addToReceivables(tx, before.businessId, Math.max(balance, 0) - Math.max(before.balance, 0));
}

/** After a receipt is reversed, the bills that it settled fall due again. Gives what the account then holds. */
async function takeBackFromNewest(tx: Tx, customer: string, shortfall: number): Promise<number> {
  let account = shortfall;
  const settledBills = await tx
    .select(ledgerColumns)
    .from(bills)
    .where(and(eq(customerId, customer), sql`${settled} > 0`))
    .orderBy(desc(bills.date), desc(bills.entry));
  for (const bill of settledBills) {
    if (account === 0) break;
    const paise = Math.min(-account, bill.settled);
    await changePaymentStatus(tx, bill, { settled: bill.settled - paise });
    account += paise;
  }
  return account;
}

export async function addToReceivables(tx: Tx, business: string, paise: number): Promise<void> {
  if (paise === 0) return;
  await tx
    .insert(receivables)
    .values({ businessId: business, total: paise })
    .onConflictDoUpdate({
      target: receivables.businessId,
      set: { total: sql`${receivables.total} + ${paise}` },
    });
}
