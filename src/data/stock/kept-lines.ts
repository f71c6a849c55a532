import { sql } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import { among } from '@/data/db/statements';
import { products } from '@/data/schema';
import type { Bill } from '@/domain/sales/bill';

/** For each line of the bill, whether its product's stock is kept. */
export async function findKeptLines(db: Db, { businessId, lines }: Bill): Promise<boolean[]> {
  if (!(await getBusiness(db, businessId)).keepsStock) return [];
  const ids = JSON.stringify(lines.map(({ productId }) => productId));
  const kept = await db
    .select({ id: products.id })
    .from(products)
    .where(sql`${products.id} in ${among(ids)} and ${products.inStock} is not null`);
  return lines.map(({ productId }) => kept.some(({ id }) => id === productId));
}
