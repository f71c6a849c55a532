import { desc, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { products } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import type { Product } from '@/domain/products/product';
import { productColumns } from './products';

const { id, businessId, archived, category, sold, lastSoldOn, soldOnLastDay, createdAt } = products;

const inUse = (ofBusiness: string) => sql`${businessId} = ${ofBusiness} and ${archived} = 0`;
/** Written as the index of categories has them, so that SQLite uses it. */
const [hasCategory, categoryInAnyCase] = [sql`${category} <> ''`, sql`${category} collate nocase`];

/** The categories of the products in use, by name. */
export async function listCategories(db: Db, ofBusiness: string): Promise<string[]> {
  const rows = await db
    .select({ name: sql<string>`min(${category})` })
    .from(products)
    .where(sql`${inUse(ofBusiness)} and ${hasCategory}`)
    .groupBy(categoryInAnyCase)
    .orderBy(categoryInAnyCase);
  return rows.map(({ name }) => name);
}

/**
 * The products for the editor's tiles, by sales before today and then by age, so that they keep their places all
 * day. A blank category gives them all.
 */
export async function listTiles(
  db: Db,
  ofBusiness: string,
  today: Day,
  offset: number | null,
  ofCategory = '',
): Promise<Page<Product, number>> {
  const end = (offset ?? 0) + PAGE_SIZE;
  const soldBeforeToday = sql`${sold} - iif(${lastSoldOn} = ${today}, ${soldOnLastDay}, 0)`;
  const rowids = sql`select rowid from ${products} where ${inUse(ofBusiness)}`;
  // The index orders by all sales, today's included. So the page is picked from the products sold today and the first
  // of the rest in that index, which avoids sorting every product.
  const candidates = ofCategory
    ? sql`${rowids} and ${hasCategory} and ${categoryInAnyCase} = ${ofCategory}`
    : sql`${rowids} and ${sold} > 0 and ${lastSoldOn} = ${today}
      union all select * from (${rowids} and (${sold} <= 0 or ${lastSoldOn} <> ${today})
        order by ${sold} desc, ${createdAt}, ${id} limit ${end})`;
  const rows = await db
    .select(productColumns)
    .from(products)
    .where(sql`rowid in (${candidates})`)
    .orderBy(desc(soldBeforeToday), createdAt, id)
    .limit(PAGE_SIZE)
    .offset(offset ?? 0);
  return pageOf(rows, () => end);
}
