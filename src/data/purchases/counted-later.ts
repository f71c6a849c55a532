import { sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { startsOf } from '@/data/stock/stock-sql';
import type { Day } from '@/domain/base/dates';

/**
 * The products whose stock this purchase did not raise, because it was dated back to before their last count. A count
 * that was made after the purchase was entered is no surprise, and is left out.
 */
export async function listCountedLater(db: Db, purchaseId: string): Promise<{ name: string; date: Day }[]> {
  const bought = sql`products.id in (select productId from bill_lines where billId = ${purchaseId})`;
  const rows = await db.values<[string, Day]>(sql`
    select products.name, start.date
    from bills cross join (${startsOf(bought)}) as start cross join products on products.id = start.id
    where bills.id = ${purchaseId} and bills.status = 'final' and start.figure is not null
      and start.date > bills.date and start.place < ifnull(bills.placeOf, bills.entry)
    order by products.search`);
  return rows.map(([name, date]) => ({ name, date }));
}
