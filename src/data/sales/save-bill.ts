import { getBusiness } from '@/data/business/businesses';
import type { Moment, Tx } from '@/data/db/database';
import {
  followBillDay,
  getBillMoney,
  markBill,
  moveEntriesOn,
  noteTabBalance,
  takeOverPayments,
} from '@/data/money/bill-payments';
import { giveBackExcess } from '@/data/money/give-back';
import { rememberCustomer } from '@/data/parties/customers';
import { countSales } from '@/data/products/products';
import { rememberPacks, withPacks } from '@/data/stock/packs';
import { checkBookDay, dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { appearanceOf } from '@/domain/business/business';
import type { GiveBack } from '@/domain/money/overpayment';
import { paymentStatusOf, type Mark } from '@/domain/money/payments';
import { isLiveBill, type Draft } from '@/domain/sales/bill';
import { withCodes, type Correction } from '@/domain/sales/bill-forms';
import { checkComplete, checkCorrectedGstin, checkRevisedDay } from '@/domain/sales/bill-rules';
import { priceDraft } from '@/domain/sales/draft';
import { rulesOf } from '@/domain/sales/kinds';
import { findBill, getBill, getEditLock, listLiveNotes, listDerivedDocuments } from './bills';
import { rememberDetails } from './corrections';
import { checkSourceStands, correctDraftsFrom, draftBillFor, restartDraftsFrom } from './derived-drafts';
import { deleteDraft, deleteDraftsFrom } from './drafts';
import { issue, markCancelled, replaceBill } from './store-bill';

/**
 * Numbers the draft and stores it as Final. Saving the same draft again changes nothing. If it takes the
 * place of a bill, that one is cancelled, its payment follows, and any excess goes as `giveBack` says.
 */
export async function saveBill(
  tx: Tx,
  businessId: string,
  draft: Draft,
  moment: Moment,
  giveBack: GiveBack | null = null,
): Promise<void> {
  if (await findBill(tx, draft.id)) return;
  const business = await getBusiness(tx, businessId);
  const today = dayInIndia(moment.now);
  if (draft.date) checkBookDay(draft.date, today);
  const bill = priceDraft(await withPacks(tx, draft), business, moment.now);
  checkComplete(bill);
  const source = draft.parentId ? await getBill(tx, draft.parentId) : undefined;
  if (source) await checkSourceStands(tx, draft, source);

  const customerId = await rememberCustomer(tx, businessId, draft, moment);
  await rememberDetails(tx, { ...draft, customerId }, source, moment.now);
  await issue(tx, { ...bill, customerId, sellerVersion: business.sellerVersion }, business, moment, source);
  await deleteDraft(tx, draft.id);
  if (source) await deleteDraftsFrom(tx, source.id);
  if (rulesOf(bill).sales > 0) await countSales(tx, bill.lines, today);
  if (rulesOf(bill).purchases > 0) await rememberPacks(tx, bill.id, { before: [], after: bill.lines });

  if (!source || !isLiveBill(source)) return;
  const replaced = await getBillMoney(tx, source.id);
  await withdraw(tx, replaced.id);
  await followBillDay(tx, replaced, bill.date, moment.now);
  await takeOverPayments(tx, replaced, { id: bill.id, customerId });
  await giveBackExcess(tx, bill.id, { before: replaced, how: giveBack }, moment);
  await noteTabBalance(tx, bill.id, today);
}

/** A sale at the counter: one tap saves the bill and notes how it was paid. */
export async function saveMarkedBill(
  tx: Tx,
  businessId: string,
  draft: Draft,
  mark: Mark,
  moment: Moment,
): Promise<void> {
  await saveBill(tx, businessId, draft, moment);
  await markBill(tx, draft.id, mark, moment);
}

/** Makes the estimate's bill, once, and gives that bill's id. `codes` are those that a bill needs, line by line. */
export async function billEstimate(
  tx: Tx,
  estimateId: string,
  moment: Moment,
  codes: Correction['codes'] = [],
): Promise<string> {
  const [made] = await listDerivedDocuments(tx, estimateId);
  if (made) return made.id;
  const estimate = await getBill(tx, estimateId);
  const draft = await draftBillFor(tx, estimate, moment.newId());
  const lines = withCodes(draft.lines, codes);
  await saveBill(tx, estimate.businessId, { ...draft, lines }, moment);
  return draft.id;
}

/** Edits the latest bill, or a purchase. It keeps its number and its payments, and the earlier version is kept. */
export async function reviseBill(
  tx: Tx,
  draft: Draft,
  moment: Moment,
  giveBack: GiveBack | null = null,
): Promise<void> {
  const before = await getBill(tx, draft.id);
  const lock = await getEditLock(tx, before);
  if (lock) throw lock;
  const business = await getBusiness(tx, before.businessId);
  const today = dayInIndia(moment.now);
  const priced = priceDraft(await withPacks(tx, draft), business, moment.now);
  checkRevisedDay(before, priced.date, today);
  checkComplete(priced);
  const customerId = await rememberCustomer(tx, business.id, draft, moment);
  if (before.payLater && !customerId) throw new AppError('dueNeedsCustomer');

  const { status, number, issuedAt } = before;
  const kept = { ...paymentStatusOf(before), status, number, issuedAt };
  const after = {
    ...before,
    ...priced,
    ...kept,
    ...appearanceOf(business, moment.language),
    customerId,
    sellerVersion: business.sellerVersion,
  };
  await replaceBill(tx, before, after, moment.now);
  if (rulesOf(after).purchases > 0)
    await rememberPacks(tx, before.id, { before: before.lines, after: after.lines });
  await rememberDetails(tx, { ...draft, customerId }, before, moment.now);
  await restartDraftsFrom(tx, before.id, moment.now);
  await moveEntriesOn(tx, before.id, customerId);
  await followBillDay(tx, before, after.date, moment.now);
  await giveBackExcess(tx, before.id, { before, how: giveBack }, moment);
  await noteTabBalance(tx, before.id, today);
  await deleteDraft(tx, draft.id);
}

/** Puts right HSN codes, or the buyer's GSTIN. No amount moves, so any bill may have this. */
export async function correctBill(
  tx: Tx,
  id: string,
  { customerGstin, codes, remember }: Correction & Pick<Draft, 'remember'>,
  now: number,
): Promise<void> {
  const before = await getBill(tx, id);
  if (before.status === 'cancelled') throw new AppError('billCancelled');
  checkCorrectedGstin(before, customerGstin);
  const lines = withCodes(before.lines, codes);
  const after = { ...before, customerGstin, lines };
  await replaceBill(tx, before, after, now);
  await rememberDetails(tx, { ...after, remember }, before, now);
  await correctDraftsFrom(tx, before, after);
  // Unsaved changes from an interrupted Edit would bring the mistake back.
  await deleteDraft(tx, id);
  // Its notes are filed under the same GSTIN and codes.
  for (const note of await listLiveNotes(tx, id)) {
    const returned = note.lines.map((line) => ({
      ...line,
      hsn: lines[line.returnOf ?? -1]?.hsn ?? line.hsn,
    }));
    await replaceBill(tx, note, { ...note, customerGstin, lines: returned }, now);
  }
}

/** The bill's money goes as `giveBack` says. Cancelling it again changes nothing. */
export async function cancelBill(
  tx: Tx,
  id: string,
  moment: Moment,
  giveBack: GiveBack | null = null,
): Promise<void> {
  const before = await getBillMoney(tx, id);
  await withdraw(tx, id);
  await giveBackExcess(tx, id, { before, how: giveBack }, moment);
}

async function withdraw(tx: Tx, id: string): Promise<void> {
  if ((await listLiveNotes(tx, id)).length > 0) throw new AppError('billHasCreditNote');
  const bill = await getBill(tx, id);
  await markCancelled(tx, id);
  if (isLiveBill(bill) && rulesOf(bill).purchases > 0)
    await rememberPacks(tx, id, { before: bill.lines, after: [] });
  await deleteDraftsFrom(tx, id);
  await deleteDraft(tx, id);
}
