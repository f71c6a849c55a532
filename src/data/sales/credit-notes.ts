import { getBusiness } from '@/data/business/businesses';
import type { Db, Moment, Tx } from '@/data/db/database';
import { giveBackExcess } from '@/data/money/bill-payments';
import { actOf, changePaymentStatus, getPaymentStatus, rebalance } from '@/data/money/ledger';
import { AppError } from '@/domain/base/errors';
import type { GiveBack } from '@/domain/money/payments';
import { creditedSoFar, priceReturn, type Return } from '@/domain/sales/credit-note';
import { findBill, getBill, listLiveNotes } from './bills';
import { issue } from './store-bill';

/** A bill, and what its notes have taken of each line. */
export async function getReturnable(db: Db, billId: string) {
  const bill = await getBill(db, billId);
  return { bill, soFar: creditedSoFar(bill, await listLiveNotes(db, billId)) };
}

/** The credit clears the bill's due first, and the rest goes as `giveBack` says. A second time changes nothing. */
export async function saveCreditNote(
  tx: Tx,
  billId: string,
  given: Return,
  moment: Moment,
  giveBack: GiveBack | null = null,
): Promise<void> {
  if (await findBill(tx, given.id)) return;
  const { bill, soFar } = await getReturnable(tx, billId);
  const note = priceReturn(bill, soFar, given, moment.now);
  await issue(tx, { ...note, sellerVersion: bill.sellerVersion }, await getBusiness(tx, bill.businessId));
  await changePaymentStatus(tx, bill, { credited: bill.credited + note.grandTotal });
  await giveBackExcess(tx, billId, giveBack, actOf(bill.businessId, moment));
}

/** Each note builds on those before it, so only the latest can go. Money that was refunded is owed again. */
export async function cancelCreditNote(tx: Tx, noteId: string): Promise<void> {
  const note = await getBill(tx, noteId);
  if (note.status === 'cancelled' || !note.parentId) return;
  if ((await listLiveNotes(tx, note.parentId)).at(-1)?.id !== noteId) throw new AppError('notLatestNote');
  await changePaymentStatus(tx, note, { status: 'cancelled' });
  const bill = await getPaymentStatus(tx, note.parentId);
  await changePaymentStatus(tx, bill, { credited: bill.credited - note.grandTotal });
  await rebalance(tx, bill.customerId);
}
