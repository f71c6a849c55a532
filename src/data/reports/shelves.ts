// What is on the shelves now, at its latest cost.
import { and, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { ofKinds } from '@/data/sales/kind-sql';
import { products } from '@/data/schema';
import type { Period } from '@/domain/base/dates';
import { atCost, countedIn } from './profit-sql';

/** Null without a cost, and below zero, where the count must be wrong. */
const value = sql<number | null>`iif(products.inStock > 0,
  ${atCost(sql`products.inStock`, sql`products.costPaise`, sql`products.costPerMilli`)}, null)`;

function listStock(db: Db, businessId: string, these: SQL | undefined) {
  const { id, name, unit, archived } = products;
  return db
    .select({ id, name, unit, archived, inStock: sql<number>`products.inStock`, value })
    .from(products)
    .where(and(eq(products.businessId, businessId), these))
    .orderBy(sql`${value} desc nulls last`, products.search, id);
}

export type Shelved = Awaited<ReturnType<typeof listStock>>[number];

/** The most money first. An archived product is listed while some of it is left. */
export function listStockValues(db: Db, businessId: string): Promise<Shelved[]> {
  const { inStock, archived } = products;
  return listStock(db, businessId, and(ne(inStock, 0), sql`(${inStock} > 0 or not ${archived})`));
}

/** What is in stock and is on no bill of the period, the most money first. */
export function listUnsold(db: Db, businessId: string, period: Period): Promise<Shelved[]> {
  const sold = sql`select bill_lines.productId from bills cross join bill_lines on bill_lines.billId = bills.id
    where ${countedIn(businessId, period)} and ${ofKinds(({ sales }) => sales > 0)} and bill_lines.productId is not null`;
  return listStock(db, businessId, and(gt(products.inStock, 0), sql`products.id not in (${sold})`));
}
