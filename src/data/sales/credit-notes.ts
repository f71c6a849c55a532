import { eq } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import type { Db, Moment, Tx } from '@/data/db/database';
import { keepRestAsDue } from '@/data/money/bill-payments';
import { listLiveEntries, reviseEntry } from '@/data/money/entries';
import { giveBackExcess } from '@/data/money/give-back';
import { rebalance } from '@/data/money/ledger';
import { entries } from '@/data/schema';
import { AppError } from '@/domain/base/errors';
import type { GiveBack } from '@/domain/money/overpayment';
import { creditedSoFar, priceReturn, type Return } from '@/domain/sales/credit-note';
import { findBill, getBill, listLiveNotes } from './bills';
import { issue, markCancelled } from './store-bill';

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
  await issue(
    tx,
    { ...note, sellerVersion: bill.sellerVersion },
    await getBusiness(tx, bill.businessId),
    moment,
  );
  await giveBackExcess(tx, billId, { before: bill, how: giveBack, creditNote: note }, moment);
}

/** The refunds that the note caused, and that have not been voided. */
export const listRefundsFor = (db: Db, noteId: string) =>
  listLiveEntries(db, eq(entries.creditNoteId, noteId));

/** Each note builds on those before it, so only the latest can be cancelled. */
export async function isLatestNote(db: Db, note: { id: string; parentId: string | null }): Promise<boolean> {
  return note.parentId !== null && (await listLiveNotes(db, note.parentId)).at(-1)?.id === note.id;
}

/** A refund that really went back is owed again. One that never did is voided. */
export async function cancelCreditNote(
  tx: Tx,
  noteId: string,
  { refundWentBack }: { refundWentBack: boolean },
  now: number,
): Promise<void> {
  const note = await getBill(tx, noteId);
  if (note.status === 'cancelled' || !note.parentId) return;
  if (!(await isLatestNote(tx, note))) throw new AppError('notLatestNote');
  await markCancelled(tx, noteId);
  const refunds = await listRefundsFor(tx, noteId);
  if (!refundWentBack) for (const refund of refunds) await reviseEntry(tx, refund, { voidedAt: now }, now);
  else if (refunds.length > 0) await keepRestAsDue(tx, note.parentId);
  const onAccount = refunds.filter(({ purpose }) => purpose === 'account');
  await rebalance(tx, [note.parentId, ...onAccount.map(({ partyId }) => partyId)]);
}
