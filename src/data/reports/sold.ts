// What is behind the profit: each product's share, and each bill's.
import { and, desc, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf } from '@/data/db/statements';
import type { BillCursor } from '@/data/sales/bill-list';
import { shownName } from '@/data/sales/bill-search';
import { netSum, soldItem } from '@/data/sales/bill-sql';
import { signed } from '@/data/sales/kind-sql';
import { bills, products, stockNotes } from '@/data/schema';
import type { Period } from '@/domain/base/dates';
import { countedIn, lossCost, lostIn, soldLines } from './profit-sql';

const soldKey = sql<string>`ifnull(sold.productId, sold.name)`;
const sums = { sales: sql<number>`total(sold.sales)`, cost: sql<number | null>`sum(sold.cost)` };

export type SoldItem = Awaited<ReturnType<typeof listSoldItems>>[number];

/** Each product, and each item that was typed on a bill, with the most profit first and those without a cost last. */
export function listSoldItems(db: Db, businessId: string, period: Period) {
  const listed = (column: SQL) => sql`(select ${column} from products where products.id = sold.productId)`;
  return db
    .select({
      id: soldKey,
      isProduct: sql`${listed(sql`1`)} is not null`.mapWith(Boolean),
      name: sql<string>`ifnull(${listed(sql`name`)}, min(sold.name))`,
      unit: sql<string>`ifnull(${listed(sql`unit`)}, min(sold.unit))`,
      /** Null if it was sold in more than one unit. */
      qtyMilli: sql<number | null>`iif(min(sold.unit) = max(sold.unit), sum(sold.qtyMilli), null)`,
      ...sums,
    })
    .from(soldLines(countedIn(businessId, period)))
    .where(sql`not sold.isCharge`)
    .groupBy(soldKey)
    .orderBy(sql`${sums.sales} - ${sums.cost} desc nulls last, ${sums.sales} desc`, soldKey);
}

export interface SoldFilter {
  businessId: string;
  period: Period;
  /** One item by its id, or the charges and round-off, which are of no item. Without it, whole bills. */
  part?: { item: string } | 'rest';
}

function partOf({ businessId, period, part }: SoldFilter) {
  const ofPart = (key: SQL, isCharge: SQL) =>
    !part ? sql`true` : part === 'rest' ? isCharge : sql`${key} = ${part.item} and not ${isCharge}`;
  const roundOff = typeof part === 'object' ? sql`0` : sql`bills.roundOff`;
  const hasLine = sql`exists (select 1 from bill_lines
    where billId = bills.id and ${ofPart(soldItem, sql`bill_lines.isCharge`)})`;
  return {
    roundOff,
    ofBills: sql`${countedIn(businessId, period)} and (${roundOff} <> 0 or ${hasLine})`,
    ofLines: ofPart(soldKey, sql`sold.isCharge`),
  };
}

export type SoldBill = Awaited<ReturnType<typeof listSoldBills>>['rows'][number];

/** Newest first, each with its sales without GST and their cost. */
export async function listSoldBills(db: Db, filter: SoldFilter, after: BillCursor | null) {
  const { id, serial, kind, number, date } = bills;
  const { roundOff, ofBills, ofLines } = partOf(filter);
  const page = await db
    .select({ id, serial, kind, number, date, name: shownName, roundOff: signed('sales', roundOff) })
    .from(bills)
    .where(and(after ? sql`(${date}, ${serial}) < (${after.date}, ${after.serial})` : undefined, ofBills))
    .orderBy(desc(date), desc(serial))
    .limit(PAGE_SIZE);
  if (page.length === 0) return { rows: [], next: null };
  const serials = page.map((bill) => bill.serial);
  const shares = await db
    .select({ serial: sql<number>`sold.serial`, ...sums })
    .from(soldLines(inArray(serial, serials)))
    .where(ofLines)
    .groupBy(sql`sold.serial`);
  const rows = page.map(({ roundOff: paise, ...bill }) => {
    const share = shares.find((each) => each.serial === bill.serial);
    return { ...bill, sales: (share?.sales ?? 0) + paise, cost: share?.cost ?? null };
  });
  return pageOf(rows, (last) => ({ date: last.date, serial: last.serial }));
}

/** The sums of every page. */
export async function totalOfSold(db: Db, filter: SoldFilter) {
  const { roundOff, ofBills, ofLines } = partOf(filter);
  const lines = (await db.select(sums).from(soldLines(ofBills)).where(ofLines).get())!;
  const rounding = await db
    .select({ paise: netSum(roundOff) })
    .from(bills)
    .where(countedIn(filter.businessId, filter.period))
    .get();
  return { sales: lines.sales + (rounding?.paise ?? 0), cost: lines.cost };
}

/** Newest first. `cost` is null for a product that has none. */
export function listLosses(db: Db, businessId: string, period: Period) {
  const { id, productId, date, note, serial } = stockNotes;
  const { name, unit } = products;
  return db
    .select({
      id,
      productId,
      date,
      note,
      name,
      unit,
      qtyMilli: sql<number>`stock_notes.figure`,
      cost: lossCost,
    })
    .from(stockNotes)
    .crossJoin(products)
    .where(sql`${lostIn(businessId, period)} and ${products.id} = ${productId}`)
    .orderBy(desc(date), desc(serial));
}
