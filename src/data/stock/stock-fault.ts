import { sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { rowsDiffer } from '@/data/db/statements';
import { costsOf, isTracked, latestCost, levelsOf, movesOf, typedCostsOf } from './stock-sql';

const all = sql`true`;

/** The table whose cache of stock or cost disagrees with the documents and notes. Null if none does. */
export async function findStockFault(db: Db): Promise<string | null> {
  const sinceTracking = sql`bills.date >= (select min(movesFrom) from products)`;
  const caches = {
    stock_moves: [movesOf(sinceTracking, isTracked), sql`select * from stock_moves`],
    costs: [sql`${costsOf(all)} union all ${typedCostsOf(all)}`, sql`select * from costs`],
    products: [
      levelsOf(all),
      sql`select id, inStock, stockFrom from products where (stockFrom is null or movesFrom <= stockFrom)
        and costPaise is ${latestCost.costPaise} and costPerMilli = ${latestCost.costPerMilli}`,
    ],
  } as const;
  for (const [table, [facts, cache]] of Object.entries(caches))
    if (await rowsDiffer(db, facts, cache)) return table;
  return null;
}
