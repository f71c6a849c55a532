// Money that is taken from, or given to, a customer rather than on one bill.
import { eq } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { getCustomer } from '@/data/parties/customers';
import { payments } from '@/data/schema';
import { checkPayment, checkWithin, type Method } from '@/domain/money/payments';
import { duesOf, getPaymentStatus, isPosted, post, rebalance, type Entry } from './ledger';

export interface Receipt {
  /** Made when the form opens, so that a double tap records one payment. */
  receiptId: string;
  customerId: string;
  amount: number;
  now: number;
}

async function record(
  tx: Tx,
  receipt: Receipt,
  entriesFor: (balance: number) => Entry[] | Promise<Entry[]>,
): Promise<void> {
  const { receiptId, customerId, amount, now } = receipt;
  if (await isPosted(tx, receiptId)) return;
  checkPayment(amount);
  const { businessId, balance } = await getCustomer(tx, customerId);
  await post(tx, { businessId, receiptId, now }, await entriesFor(balance));
  await rebalance(tx, customerId);
}

/** Settles the oldest dues first. The excess is an advance. */
export function receivePayment(tx: Tx, receipt: Receipt, means: Method): Promise<void> {
  return record(tx, receipt, () => [
    { customerId: receipt.customerId, reason: 'payment', means, amount: receipt.amount },
  ]);
}

export function refundAdvance(tx: Tx, receipt: Receipt, means: Method): Promise<void> {
  return record(tx, receipt, (balance) => {
    checkWithin(receipt.amount, -balance, 'amount');
    return [{ customerId: receipt.customerId, reason: 'refund', means, amount: -receipt.amount }];
  });
}

/** It sits on the bills themselves, so that cancelling one cannot turn a waiver into money to refund. */
export function waive(tx: Tx, receipt: Receipt): Promise<void> {
  return record(tx, receipt, async (balance) => {
    checkWithin(receipt.amount, balance, 'amount');
    let rest = receipt.amount;
    const entries = (await duesOf(tx, receipt.customerId)).map((bill): Entry => {
      const amount = Math.min(rest, bill.owed);
      rest -= amount;
      return { billId: bill.id, reason: 'waiver', means: 'waiver', amount };
    });
    return [...entries, { customerId: receipt.customerId, reason: 'waiver', means: 'waiver', amount: rest }];
  });
}

export const reversalOf = (receiptId: string): string => `undo-${receiptId}`;

/** Undoes a receipt, a refund or a waiver by adding its opposite. A second time changes nothing. */
export async function reverseReceipt(tx: Tx, receiptId: string, now: number): Promise<void> {
  if (await isPosted(tx, reversalOf(receiptId))) return;
  const affected = new Set<string | null>();
  for (const { businessId, billId, customerId, means, amount, date } of await tx
    .select()
    .from(payments)
    .where(eq(payments.receiptId, receiptId))) {
    const bill = billId ? await getPaymentStatus(tx, billId) : null;
    // Part of a waiver may have lapsed since, with its bill.
    const standing = bill && means === 'waiver' ? Math.min(amount, bill.waived) : amount;
    await post(tx, { businessId, receiptId: reversalOf(receiptId), now }, [
      { billId, customerId, reason: 'reversal', means, amount: -standing, date },
    ]);
    affected.add(bill?.customerId ?? customerId);
  }
  for (const customerId of affected) await rebalance(tx, customerId);
}
