// The ledger's caches, worked out afresh from bills, entries and allocations.
import { gt, ne, or, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { rowsDiffer } from '@/data/db/statements';
import { allocations, bills, customers, entries, openItems, receivables } from '@/data/schema';
import { partOf, type Task } from '@/domain/base/long-work';
import { oldestDue, openBalance } from './balances';
import { cashDaysAreStale } from './cash-days';
import { cacheItems, cachesOf, readItems, type StoredItem } from './items';

const ITEMS_AT_ONCE = 500;

/** Every item, a few hundred at a time. */
async function eachPage(db: Db, task: Task, visit: (items: StoredItem[]) => unknown): Promise<void> {
  const tables = [bills, entries, customers];
  for (const [index, table] of tables.entries()) {
    const [part, count] = [
      partOf(task, index / tables.length, (index + 1) / tables.length),
      await db.$count(table),
    ];
    for (let [after, done] = ['', 0]; done < count; done += ITEMS_AT_ONCE) {
      await part.progress(done / count);
      const page = await db
        .select({ id: table.id })
        .from(table)
        .where(gt(table.id, after))
        .orderBy(table.id)
        .limit(ITEMS_AT_ONCE);
      await visit(
        await readItems(
          db,
          page.map(({ id }) => id),
        ),
      );
      after = page.at(-1)?.id ?? after;
    }
  }
}

const owedByRole = sql`select companyId, role, sum(balance) from customers where balance > 0 group by companyId, role`;

export async function rebuildBalances(tx: Tx, task: Task): Promise<void> {
  await tx.delete(openItems);
  await eachPage(tx, task, (items) => cacheItems(tx, items));
  await tx.update(customers).set({ balance: openBalance, dueSince: oldestDue });
  await tx.delete(receivables);
  await tx.insert(receivables).select(owedByRole);
}

/** Where the ledger disagrees with itself: on a bill, by its id, or else in a table. Null if nowhere. */
export async function findLedgerFault(
  db: Db,
  task: Task,
): Promise<{ billId: string } | { table: string } | null> {
  const stale: StoredItem[] = [];
  const sums = { open: 0, given: 0, received: 0 };
  await eachPage(db, task, (items) => {
    for (const item of items) {
      const { statusIsStale, openIsStale, open } = cachesOf(item);
      if (stale.length === 0 && (statusIsStale || openIsStale)) stale.push(item);
      sums.open += open ? 1 : 0;
      sums.given += item.given;
      sums.received += item.received;
    }
  });
  if (stale[0]) return stale[0].cachedStatus === null ? { table: 'customers' } : { billId: stale[0].id };

  // A row that names no item was not met above, and shows as a difference in these sums.
  const allocated = (await db
    .select({ total: sql<number>`total(${allocations.amount})` })
    .from(allocations)
    .get())!.total;
  const strayEntries = sql`${entries.purpose} = 'bill' and ${entries.partyId} is not (select customerId from bills where id = entries.billId)`;
  const faults = {
    allocations: sums.given !== allocated || sums.received !== allocated,
    open_items: sums.open !== (await db.$count(openItems)),
    entries: await db.$count(entries, strayEntries),
    customers: await db.$count(
      customers,
      or(ne(customers.balance, openBalance), sql`${customers.dueSince} is not ${oldestDue}`),
    ),
    companies: await rowsDiffer(
      db,
      owedByRole,
      sql`select companyId, role, total from receivables where total <> 0`,
    ),
    cash_days: await cashDaysAreStale(db),
  };
  const table = Object.entries(faults).find(([, fault]) => fault)?.[0];
  return table ? { table } : null;
}
