// What the owner is shown, and asked, before one set of data replaces another.
import { and, desc, eq, gt, inArray, lt, max } from 'drizzle-orm';
import { readSeries } from '@/data/business/series';
import type { Database, Db } from '@/data/db/database';
import { bills, businesses, customers, products, series } from '@/data/schema';
import type { DataSummary, LostBills, OpenSeries } from '@/domain/backup/restore';
import type { Period } from '@/domain/base/dates';
import type { Task } from '@/domain/base/long-work';
import { seriesOf, formatNumber } from '@/domain/business/numbering';
import { KINDS } from '@/domain/sales/kinds';

const NUMBERS_SHOWN = 3;
const IDS_AT_ONCE = 500;

export async function summariseData(db: Db): Promise<DataSummary> {
  const names = await db.select({ name: businesses.name }).from(businesses).orderBy(businesses.createdAt);
  const isBill = eq(bills.kind, 'bill');
  const [latest = null] = await db
    .select({ number: bills.number, date: bills.date })
    .from(bills)
    .where(isBill)
    .orderBy(desc(bills.serial))
    .limit(1);
  return {
    businesses: names.map(({ name }) => name),
    bills: await db.$count(bills, isBill),
    products: await db.$count(products, eq(products.archived, false)),
    customers: await db.$count(customers),
    latest,
  };
}

export async function lastEntryIn(db: Db): Promise<number> {
  const last = await db
    .select({ serial: max(bills.serial) })
    .from(bills)
    .get();
  return last?.serial ?? 0;
}

export async function billsAfter(db: Db, serial: number): Promise<LostBills> {
  const after = gt(bills.serial, serial);
  const newest = await db
    .select({ number: bills.number })
    .from(bills)
    .where(after)
    .orderBy(desc(bills.serial))
    .limit(NUMBERS_SHOWN);
  return { count: await db.$count(bills, after), newest: newest.map(({ number }) => number) };
}

/** The bills on the phone that are in none of the `others`. */
export async function billsMissingFrom(others: Database[], phone: Database, task: Task): Promise<LostBills> {
  const losses: LostBills = { count: 0, newest: [] };
  const end = (await phone.read(lastEntryIn)) + 1;
  for (let before = end; ;) {
    const page = await phone.read((db) =>
      db
        .select({ serial: bills.serial, id: bills.id, number: bills.number })
        .from(bills)
        .where(lt(bills.serial, before))
        .orderBy(desc(bills.serial))
        .limit(IDS_AT_ONCE),
    );
    if (page.length === 0) return losses;
    const ids = page.map(({ id }) => id);
    const shared = await Promise.all(
      others.map((other) =>
        other.read((db) => db.select({ id: bills.id }).from(bills).where(inArray(bills.id, ids))),
      ),
    );
    const present = new Set(shared.flat().map(({ id }) => id));
    for (const { id, number } of page) {
      if (!present.has(id) && ++losses.count <= NUMBERS_SHOWN) losses.newest.push(number);
    }
    before = page.at(-1)!.serial;
    await task.progress(1 - before / end);
  }
}

/**
 * The businesses whose last bill numbers this phone knows. That leaves out a business that is not on the phone,
 * or whose numbers go further in the `backup`: it billed on another phone, and may have gone on after the
 * backup.
 */
export async function businessesWithKnownNumbers(phone: Db, backup: Db): Promise<string[]> {
  const ids = new Set((await phone.select({ id: businesses.id }).from(businesses)).map(({ id }) => id));
  for (const { businessId, name, highestUsed } of await backup.select().from(series)) {
    if (highestUsed > (await readSeries(phone, businessId, name)).highestUsed) ids.delete(businessId);
  }
  return [...ids];
}

/**
 * The number series that businesses other than the `known` may have used after the backup was made. A new
 * financial year may have started a new series since then, so both ends of the period are checked.
 */
export async function openSeriesIn(db: Db, known: string[], since: Period): Promise<OpenSeries[]> {
  const open: OpenSeries[] = [];
  for (const business of await db.select().from(businesses).orderBy(businesses.createdAt)) {
    if (business.archived || known.includes(business.id)) continue;
    const kinds = new Map(
      KINDS.flatMap((kind) =>
        [since.from, since.to].map((day) => [seriesOf(business, kind, day), kind] as const),
      ),
    );
    for (const [name, kind] of kinds) {
      const { businessId, highestUsed } = await readSeries(db, business.id, name);
      const last = await db
        .select({ date: bills.date })
        .from(bills)
        .where(and(eq(bills.businessId, businessId), eq(bills.number, formatNumber(name, highestUsed))))
        .get();
      open.push({
        businessId,
        businessName: business.name,
        kind,
        name,
        highestUsed,
        date: last?.date ?? null,
      });
    }
  }
  return open;
}
