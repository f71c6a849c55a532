// Putting an entry right. It is changed where it stands, so the books read as if the mistake had never been made.
import { eq } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { checkPartyFits } from '@/data/parties/customers';
import { entries } from '@/data/schema';
import { checkBookDay, dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import {
  checkMethodFits,
  entryDetailsOf,
  entryKindOf,
  isOwnPurpose,
  roleOfEntry,
  type Entry,
  type EntryDetails,
} from '@/domain/money/entry';
import { checkPayment, checkWithin } from '@/domain/money/payments';
import { getBillMoney, keepRestAsDue, markBill } from './bill-payments';
import { findEntry, listEntryRevisions, listLiveEntries, reviseEntry, type StoredEntry } from './entries';
import { rebalance } from './ledger';
import { listSettledItems, reinstateSettlements, replaceSettlement } from './settlements';

/** The ledger's items in which the entry counts. */
async function itemsOf(db: Db, entry: Entry): Promise<(string | null)[]> {
  if (isOwnPurpose(entry.purpose)) return [];
  if (entry.method === 'settlement') return listSettledItems(db, entry.id);
  if (entry.purpose === 'bill') return [entry.billId];
  return [entry.amount > 0 ? entry.id : entry.partyId];
}

/** All are revised before any takes effect. Otherwise voiding a split would pass for a part payment, and leave a due. */
async function change(tx: Tx, these: StoredEntry[], changes: Partial<Entry>, now: number): Promise<void> {
  for (const before of these) await reviseEntry(tx, before, changes, now);
  for (const before of these) await takeEffect(tx, before, changes);
}

async function takeEffect(tx: Tx, before: StoredEntry, changes: Partial<Entry>): Promise<void> {
  const after = { ...before, ...changes };
  const movesMoney = (['amount', 'purpose', 'voidedAt'] as const).some(
    (field) => after[field] !== before[field],
  );
  if (movesMoney && before.billId) await keepRestAsDue(tx, before.billId);
  const items = [...(await itemsOf(tx, before)), ...(await itemsOf(tx, after))];
  await rebalance(tx, items);
  const isRestored = before.voidedAt !== null && after.voidedAt === null;
  if (before.amount < 0 || (isRestored && before.method === 'settlement'))
    await reinstateSettlements(tx, items);
}

/**
 * The amount keeps its sign: a payment never becomes a refund. Money on a bill that is given to another party
 * goes on that party's account, and returns to the bill if it is given back to the bill's customer.
 */
export async function correctEntry(
  tx: Tx,
  id: string,
  typed: Partial<EntryDetails>,
  now: number,
): Promise<void> {
  const before = found(await findEntry(tx, id));
  const details = entryDetailsOf({ ...before, ...typed });
  checkPayment(details.amount * Math.sign(before.amount));
  if (entryKindOf(details) !== entryKindOf(before)) throw new Error('An entry keeps its kind');
  checkMethodFits({ ...before, ...details });
  if (details.date !== before.date) checkBookDay(details.date, dayInIndia(now));

  const bill = before.billId ? await getBillMoney(tx, before.billId) : null;
  const moves = details.partyId !== before.partyId;
  if (moves && isOwnPurpose(before.purpose)) throw new Error("The business's own money has no party");
  const purpose = !moves ? before.purpose : bill?.customerId === details.partyId ? 'bill' : 'account';
  if (moves && purpose === 'account') {
    if (!details.partyId) throw new AppError('dueNeedsCustomer');
    await checkPartyFits(tx, details.partyId, before.businessId, roleOfEntry(before));
  }

  await change(tx, [before], { ...details, purpose }, now);
  const { date, partyId, amount } = details;
  const needsPlacing = moves || amount !== before.amount;
  if (needsPlacing && before.method === 'settlement')
    checkWithin(amount, await replaceSettlement(tx, { ...before, partyId, amount }), 'amount');

  // A settlement covers what its payment left, so it goes where and when that payment goes, and yields as it grows.
  for (const settlement of await listLiveEntries(tx, eq(entries.madeWithId, id))) {
    await reviseEntry(tx, settlement, { date, partyId }, now);
    if (!needsPlacing) continue;
    const grown = amount - (await firstAmountOf(tx, before));
    const left = Math.max(0, settlement.amount - Math.max(0, grown));
    await replaceSettlement(tx, { ...settlement, partyId, amount: left });
  }
}

/** Corrects one part of a split payment, and gives its day to the `others`. */
export async function correctSplit(
  tx: Tx,
  id: string,
  typed: Partial<EntryDetails> & Pick<EntryDetails, 'date'>,
  others: string[],
  now: number,
): Promise<void> {
  await correctEntry(tx, id, typed, now);
  for (const other of others) await correctEntry(tx, other, { date: typed.date }, now);
}

async function firstAmountOf(db: Db, entry: Entry): Promise<number> {
  return ((await listEntryRevisions(db, entry.id)).at(-1)?.entry ?? entry).amount;
}

/** "It never happened". A settlement that was made with a payment goes with it. A second time changes nothing. */
export async function voidEntries(tx: Tx, ids: string[], now: number): Promise<void> {
  const these = [];
  for (const id of ids) these.push(...(await withSettlement(tx, id, 'live')));
  await change(tx, these, { voidedAt: now }, now);
}

/** Voids a payment that failed, such as a cheque that bounced. What it had paid of its bill is now a due. */
export async function voidAsDue(tx: Tx, ids: string[], billId: string, moment: Moment): Promise<void> {
  await voidEntries(tx, ids, moment.now);
  await markBill(tx, billId, 'later', moment);
}

/** Takes back "It never happened". */
export async function restoreEntry(tx: Tx, id: string, now: number): Promise<void> {
  await change(tx, await withSettlement(tx, id, 'voided'), { voidedAt: null }, now);
}

/** The entry, if it is in that state, and the settlement that shares its fate. */
async function withSettlement(db: Db, id: string, state: 'live' | 'voided'): Promise<StoredEntry[]> {
  const entry = found(await findEntry(db, id));
  if ((entry.voidedAt === null) !== (state === 'live')) return [];
  const madeWith = await db.select().from(entries).where(eq(entries.madeWithId, id));
  // The settlement first, or a payment that comes back would take its place on the bill.
  return [...madeWith.filter((other) => other.voidedAt === entry.voidedAt), entry];
}
