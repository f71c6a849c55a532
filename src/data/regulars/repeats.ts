// Starting, changing and stopping a bill that repeats monthly.
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { getBill, listDerivedDocuments } from '@/data/sales/bills';
import { bills, repeatMonths, repeats } from '@/data/schema';
import { dayInIndia, monthOf } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { patternMonthOf } from '@/domain/regulars/billed-month';
import { addMonths, type Month } from '@/domain/regulars/months';
import { changeFrom, firstMonthFor, type Figures } from '@/domain/regulars/repeat';
import { isLiveBill } from '@/domain/sales/bill';
import { isPayable } from '@/domain/sales/kinds';

export type Repeat = Awaited<ReturnType<typeof readRepeats>>[number];

/** The bill that took the place of a cancelled one, if any did. */
const replacementOf = async (db: Db, id: string) => (await listDerivedDocuments(db, id)).find(isPayable);

/** Each with the months that it has dealt with. A bill that was replaced is read as its replacement. */
async function readRepeats(db: Db, which: SQL | undefined) {
  const rows = await db
    .select({
      repeat: repeats,
      date: bills.date,
      status: bills.status,
      number: bills.number,
      customerId: bills.customerId,
    })
    .from(repeats)
    .innerJoin(bills, eq(bills.id, repeats.billId))
    .where(which);
  if (rows.length === 0) return [];
  const { repeatId, month, billId } = repeatMonths;
  const recorded = await db
    .select({ repeatId, month, billId, status: bills.status, number: bills.number })
    .from(repeats)
    .innerJoin(repeatMonths, eq(repeatId, repeats.id))
    .leftJoin(bills, eq(bills.id, billId))
    .where(which);
  for (const row of recorded.filter(({ status }) => status === 'cancelled')) {
    const replacement = await replacementOf(db, row.billId!);
    if (replacement) Object.assign(row, { billId: replacement.id, status: 'final' });
  }
  const read = [];
  for (const { repeat, ...stored } of rows) {
    const replacement = stored.status === 'cancelled' && (await replacementOf(db, repeat.billId));
    const { date, customerId } = replacement ? await getBill(db, replacement.id) : stored;
    const patternMonth = repeat.patternMonth ?? monthOf(date);
    const months = recorded.filter((row) => row.repeatId === repeat.id);
    const own = months.filter(({ status }) => status !== 'cancelled').map((row) => row.month);
    const billed = months.filter(({ status }) => status === 'final').map((row) => row.month);
    const cancelledPattern = stored.status === 'cancelled' && !replacement ? stored.number : null;
    read.push({
      ...repeat,
      billId: replacement ? replacement.id : repeat.billId,
      customerId,
      patternMonth,
      firstMonth: repeat.firstMonth ?? addMonths(patternMonth, 1),
      months,
      /** The pattern's number, if it was cancelled and nothing took its place. */
      cancelledPattern,
      /** The months whose bills stand. */
      billed: cancelledPattern ? billed : [patternMonth, ...billed],
      /** Billed, or skipped by the owner. */
      done: months.some((row) => row.month === patternMonth) ? own : [patternMonth, ...own],
    });
  }
  return read;
}

export const listRepeats = (db: Db, businessId: string): Promise<Repeat[]> =>
  readRepeats(db, and(eq(repeats.businessId, businessId), eq(repeats.stopped, false)));

export const getRepeat = async (db: Db, id: string): Promise<Repeat> =>
  found((await readRepeats(db, eq(repeats.id, id)))[0]);

export const hasBill = (repeat: Repeat, billId: string): boolean =>
  repeat.billId === billId || repeat.months.some((row) => row.billId === billId);

/** Makes the bill the pattern of a new repeat, or `insteadOf` another's. Nothing is billed. */
export async function startRepeat(
  tx: Tx,
  billId: string,
  { now, newId }: Moment,
  insteadOf: string | null = null,
): Promise<string> {
  const bill = await getBill(tx, billId);
  if (!isLiveBill(bill)) throw new AppError('billCancelled');
  if (!bill.customerId) throw new AppError('dueNeedsCustomer');
  const all = await readRepeats(tx, eq(repeats.businessId, bill.businessId));
  // One that was stopped starts again, so that it still knows which months it has billed.
  const before = all.find((repeat) => hasBill(repeat, billId)) ?? all.find(({ id }) => id === insteadOf);
  if (before?.billId === billId && !before.stopped) return before.id;

  tx.nameChange('repeat', bill.number);
  const billedAs =
    before?.billId === billId
      ? before.patternMonth
      : before?.months.find((row) => row.billId === billId)?.month;
  const replacing = before && {
    pattern: await getBill(tx, before.billId),
    month: before.patternMonth,
    billed: before.billed,
  };
  const patternMonth = billedAs ?? patternMonthOf(bill, replacing ?? null);
  const month = patternMonth ?? monthOf(bill.date);
  const firstMonth = before && !before.stopped ? before.firstMonth : firstMonthFor(month, dayInIndia(now));
  const [id, set] = [
    before?.id ?? newId(),
    { billId, patternMonth, firstMonth, figures: null, stopped: false },
  ];
  await tx
    .insert(repeats)
    .values({ id, businessId: bill.businessId, ...set })
    .onConflictDoUpdate({ target: repeats.id, set });
  if (before && before.billId !== billId) {
    await tx
      .insert(repeatMonths)
      .values({ repeatId: id, month: before.patternMonth, billId: before.billId })
      .onConflictDoNothing();
  }
  // A bill that was made by hand in place of a cancelled one is that month's bill.
  if (before?.months.some((row) => row.month === month && row.status !== 'final'))
    await recordMonth(tx, id, month, billId);
  return id;
}

/** `billId` is null for a month that the owner skips. */
export async function recordMonth(tx: Tx, repeatId: string, month: Month, billId: string | null) {
  tx.nameChange('repeat');
  await tx
    .insert(repeatMonths)
    .values({ repeatId, month, billId })
    .onConflictDoUpdate({ target: [repeatMonths.repeatId, repeatMonths.month], set: { billId } });
}

/** Offers a skipped month again. */
export async function undoSkip(tx: Tx, repeatId: string, month: Month): Promise<void> {
  tx.nameChange('repeat');
  await tx
    .delete(repeatMonths)
    .where(
      and(eq(repeatMonths.repeatId, repeatId), eq(repeatMonths.month, month), isNull(repeatMonths.billId)),
    );
}

/** For the bills of the month `from` and after. There is one of `figures` for each line. */
export async function changeRepeat(tx: Tx, id: string, from: Month, figures: Figures[]): Promise<void> {
  const repeat = await getRepeat(tx, id);
  const { lines, number } = await getBill(tx, repeat.billId);
  tx.nameChange('repeat', number);
  await tx
    .update(repeats)
    .set({ figures: changeFrom(from, figures, lines, repeat.figures) })
    .where(eq(repeats.id, id));
}

export async function stopRepeat(tx: Tx, id: string): Promise<void> {
  tx.nameChange('repeat');
  await tx.update(repeats).set({ stopped: true }).where(eq(repeats.id, id));
}
