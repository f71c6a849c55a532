// The monthly bills that wait for the owner's word. They are worked out when asked for, and nothing of them is stored.
import { and, desc, eq, gte, lte } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import { awaitsLastNumber, readSeries } from '@/data/business/series';
import { getSettings } from '@/data/business/settings';
import type { Db } from '@/data/db/database';
import { getCustomer } from '@/data/parties/customers';
import { getBill } from '@/data/sales/bills';
import { draftLike } from '@/data/sales/derived-drafts';
import { isPayable } from '@/data/sales/kind-sql';
import { billLines, bills } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import { dayInIndia, monthOf, type Day } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { formatNumber, seriesOf } from '@/domain/business/numbering';
import { chargesFor, contentsOf } from '@/domain/regulars/billed-month';
import { addMonths, firstDayOf, type Month } from '@/domain/regulars/months';
import { draftForMonth, nextMonth, openMonths, type Doubt } from '@/domain/regulars/repeat';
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

/** The pattern as a draft that has the repeat's id, and its customer's details as they are now. */
export const patternOf = async (db: Db, { id, billId }: Repeat): Promise<Draft> =>
  draftLike(db, await getBill(db, billId), id);

/** Those that are `ready`, oldest month first, and the `coming` bill of each repeat that has none ready. */
export async function listMonthlyBills(db: Db, businessId: string, today: Day) {
  const [ready, coming]: [MonthlyBill[], MonthlyBill[]] = [[], []];
  const lostUntil = await lastMonthWithLostBills(db, businessId, today);
  const offered = new Set<string>();
  const all = await listRepeats(db, businessId);
  for (const repeat of all) {
    const pattern = await patternOf(db, repeat);
    const name = repeat.customerId ? (await getCustomer(db, repeat.customerId)).name : pattern.customerName;
    const skipped = repeat.months.flatMap((row) => (row.billId ? [] : row.month)).sort();
    const billFor = (month: Month): MonthlyBill => ({
      repeatId: repeat.id,
      month,
      name,
      draft: { ...draftForMonth(pattern, repeat, month), id: `${repeat.id} ${month}` },
      doubt: null,
      skipped: skipped.filter((each) => each >= repeat.firstMonth).at(-1) ?? null,
    });
    const owed = monthsOwed(repeat, today).map(billFor);
    if (owed.length === 0) coming.push(billFor(nextMonth(repeat.firstMonth, today, repeat.done)));
    const others = owed[0] ? await listOtherBills(db, repeat, owed[0].month) : [];
    for (const bill of owed) {
      const contents = contentsOf(bill.draft);
      // Another repeat's bill is for something else, such as a second child, unless its words are the very same.
      const byHand = others.find(
        (other) =>
          chargesFor(other, bill.draft, bill.month, repeat.billed) &&
          (contentsOf(other) === contents || !all.some((each) => hasBill(each, other.id))),
      );
      // Two that are alike are what a merge leaves, if each of the customer's two pages had one.
      const likeness = [repeat.customerId, bill.month, contents].join();
      const found = {
        byHand: byHand?.number,
        isTwin: offered.has(likeness),
        mayBeLost: bill.month <= lostUntil,
      };
      offered.add(likeness);
      ready.push({ ...bill, doubt: doubtAbout(repeat, bill.month, found) });
    }
  }
  const byName = (a: MonthlyBill, b: MonthlyBill) => a.name.localeCompare(b.name);
  return {
    ready: ready.sort((a, b) => a.month.localeCompare(b.month) || byName(a, b)),
    coming: coming.sort(byName),
  };
}

/** The gravest reason to look twice at that month's bill. */
function doubtAbout(
  { months, billed, cancelledPattern, patternMonth }: Repeat,
  month: Month,
  { byHand, isTwin, mayBeLost }: { byHand: string | undefined; isTwin: boolean; mayBeLost: boolean },
): Doubt | null {
  if (byHand) return { why: 'billedByHand', number: byHand };
  const cancelled = months.find((row) => row.month === month)?.number;
  if (cancelled) return { why: 'cancelled', number: cancelled };
  const wasBilledSince = billed.some((each) => each > patternMonth);
  if (cancelledPattern && !wasBilledSince) return { why: 'patternCancelled', number: cancelledPattern };
  if (isTwin) return { why: 'twin' };
  if (mayBeLost) return { why: 'restored' };
  return month < patternMonth ? { why: 'newerPattern' } : null;
}

/** The customer's bills that the repeat did not make, and that could be for the month `first` or a later one. */
async function listOtherBills(db: Db, repeat: Repeat, first: Month) {
  const { id, number, date, notes } = bills;
  const { name, note, qtyMilli, ratePaise } = billLines;
  const rows = await db
    .select({ bill: { id, number, date, notes }, line: { name, note, qtyMilli, ratePaise } })
    .from(bills)
    .innerJoin(billLines, eq(billLines.billId, id))
    .where(
      and(
        eq(bills.customerId, repeat.customerId ?? ''),
        gte(date, firstDayOf(addMonths(first, -1))),
        eq(bills.status, 'final'),
        isPayable,
      ),
    )
    .orderBy(date, bills.serial, billLines.position);
  return groupsOf(rows, ({ bill }) => bill.id)
    .map((own) => ({ ...own[0].bill, lines: own.map(({ line }) => line) }))
    .filter((bill) => !hasBill(repeat, bill.id));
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
