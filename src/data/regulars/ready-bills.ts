// The monthly bills that wait for the owner's word. They are worked out when asked for, and nothing of them is stored.
import { and, between, desc, eq, lte } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import { awaitsLastNumber, readSeries } from '@/data/business/series';
import { getSettings } from '@/data/business/settings';
import type { Db } from '@/data/db/database';
import { getCustomer } from '@/data/parties/customers';
import { getBill } from '@/data/sales/bills';
import { draftLike } from '@/data/sales/derived-drafts';
import { isPayable } from '@/data/sales/kind-sql';
import { bills } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import { dayInIndia, monthOf, type Day } from '@/domain/base/dates';
import { NAMED_PERIODS } from '@/domain/base/periods';
import { formatNumber, seriesOf } from '@/domain/business/numbering';
import { addMonths, firstDayOf, type Month } from '@/domain/regulars/months';
import {
  contentsOf,
  draftForMonth,
  nextMonth,
  openMonths,
  withFigures,
  type Doubt,
} from '@/domain/regulars/repeat';
import type { Draft } from '@/domain/sales/bill';
import { hasBill, listRepeats, type Repeat } from './repeats';

export interface MonthlyBill {
  repeatId: string;
  month: Month;
  /** The customer's, as their page has it. */
  name: string;
  /** Its id tells it from the others, and is not the one that its bill will have. */
  draft: Draft;
  doubt: Doubt | null;
  /** The latest month that the owner skipped. */
  skipped: Month | null;
}

export const monthsOwed = (repeat: Repeat, today: Day): Month[] =>
  openMonths(repeat.firstMonth, today, repeat.done);

export async function countReadyBills(db: Db, businessId: string, today: Day): Promise<number> {
  return sumOf(await listRepeats(db, businessId), (repeat) => monthsOwed(repeat, today).length);
}

/** The pattern as a draft, with the changes that were made to it and to its customer since. */
export async function patternOf(db: Db, { id, billId, figures }: Repeat): Promise<Draft> {
  const draft = await draftLike(db, await getBill(db, billId), id);
  const own = draft.lines.map((line, at) => (figures?.[at]?.name === line.name ? figures[at] : line));
  return withFigures(draft, own);
}

/** Those that are `ready`, oldest month first, and the `coming` bill of each repeat that has none ready. */
export async function listMonthlyBills(db: Db, businessId: string, today: Day) {
  const [ready, coming]: [MonthlyBill[], MonthlyBill[]] = [[], []];
  const lostUntil = await lastMonthWithLostBills(db, businessId, today);
  const offered = new Set<string>();
  for (const repeat of await listRepeats(db, businessId)) {
    const pattern = await patternOf(db, repeat);
    const name = repeat.customerId ? (await getCustomer(db, repeat.customerId)).name : pattern.customerName;
    const skipped = repeat.months.flatMap((row) => (row.billId ? [] : row.month)).sort();
    const billFor = (month: Month): MonthlyBill => ({
      repeatId: repeat.id,
      month,
      name,
      draft: { ...draftForMonth(pattern, repeat.patternMonth, month), id: `${repeat.id} ${month}` },
      doubt: null,
      skipped: skipped.filter((each) => each >= repeat.firstMonth).at(-1) ?? null,
    });
    const owed = monthsOwed(repeat, today).map(billFor);
    if (owed.length === 0) coming.push(billFor(nextMonth(repeat.firstMonth, today, repeat.done)));
    for (const bill of owed) {
      // Two that are alike are what a merge leaves, if each of the customer's two pages had one.
      const likeness = [repeat.customerId, bill.month, contentsOf(bill.draft)].join();
      const why = offered.has(likeness) ? 'twin' : bill.month <= lostUntil ? 'restored' : null;
      offered.add(likeness);
      ready.push({ ...bill, doubt: (await findEarlierBill(db, repeat, pattern, bill)) ?? (why && { why }) });
    }
  }
  const byName = (a: MonthlyBill, b: MonthlyBill) => a.name.localeCompare(b.name);
  return {
    ready: ready.sort((a, b) => a.month.localeCompare(b.month) || byName(a, b)),
    coming: coming.sort(byName),
  };
}

async function findEarlierBill(
  db: Db,
  repeat: Repeat,
  pattern: Draft,
  { month, draft }: MonthlyBill,
): Promise<Doubt | undefined> {
  const contents = contentsOf(draft);
  // A bill that names its month is known by that, even if it was made a little early or late.
  const slack = Number(contents !== contentsOf(pattern));
  const { to } = NAMED_PERIODS.thisMonth(firstDayOf(addMonths(month, slack)));
  const theirs = await db
    .select({ id: bills.id, number: bills.number })
    .from(bills)
    .where(
      and(
        eq(bills.customerId, repeat.customerId ?? ''),
        between(bills.date, firstDayOf(addMonths(month, -slack)), to),
        eq(bills.status, 'final'),
        isPayable,
      ),
    );
  for (const { id, number } of theirs.filter((bill) => !hasBill(repeat, bill.id))) {
    if (contentsOf(await getBill(db, id)) === contents) return { why: 'billedByHand', number };
  }
  const cancelled = repeat.months.find((row) => row.month === month)?.number;
  return cancelled ? { why: 'cancelled', number: cancelled } : undefined;
}

/** The month of a restore that left out bills which customers may hold. Blank if there was none. */
async function lastMonthWithLostBills(db: Db, businessId: string, today: Day): Promise<Month> {
  if (await awaitsLastNumber(db, businessId)) return monthOf(today);
  const { lastImport, keptCopies } = await getSettings(db);
  const restoredAt = lastImport?.at ?? keptCopies[0]?.at;
  if (restoredAt === undefined) return '';
  const own = eq(bills.businessId, businessId);
  const last = await db
    .select({ series: bills.series, seq: bills.seq })
    .from(bills)
    .where(and(own, eq(bills.kind, 'bill'), lte(bills.issuedAt, restoredAt)))
    .orderBy(desc(bills.serial))
    .limit(1)
    .get();
  const day = dayInIndia(restoredAt);
  const inUse = seriesOf(await getBusiness(db, businessId), 'bill', day);
  for (const series of new Set([last?.series ?? inUse, inUse])) {
    const following = (series === last?.series ? last.seq : 0) + 1;
    const wasGiven = (await readSeries(db, businessId, series)).next > following;
    if (
      wasGiven &&
      (await db.$count(bills, and(own, eq(bills.number, formatNumber(series, following))))) === 0
    )
      return monthOf(day);
  }
  return '';
}
