import { count, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { products } from '@/data/schema';

const { businessId, archived, inStock, warnAt } = products;

/** How many products in use are running low. The condition is written as their index has it. */
export async function countLow(db: Db, ofBusiness: string): Promise<number> {
  const [low] = await db
    .select({ count: count() })
    .from(products)
    .where(sql`${businessId} = ${ofBusiness} and ${archived} = 0 and ${inStock} <= ifnull(${warnAt}, 0)`);
  return low!.count;
}
