// A bill is found by its number, and by the name that the list shows on it.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { bills } from '@/data/schema';
import { searchKey } from '@/domain/base/text';

/** A customer who was attached later is not printed on the bill, but the list names them. */
export const shownName = sql<string>`coalesce(nullif(${bills.customerName}, ''), (select name from customers where customers.id = ${bills.customerId}), '')`;

/** People type TC-0001 as tc0001 and tc-1 too. */
export function searchTextOf(number: string, name: string): string {
  const spellings = new Set([number, number.replaceAll('-', ''), number.replace(/-0+(?=\d+$)/, '-')]);
  return searchKey([...spellings, name].join(' '));
}

/** Call it when the customer of `these` bills has changed, or has a new name. A printed name stays. */
export async function refreshSearch(tx: Tx, these: SQL): Promise<void> {
  const unnamed = await tx
    .select({ id: bills.id, number: bills.number, name: shownName })
    .from(bills)
    .where(and(these, eq(bills.customerName, '')));
  for (const { id, number, name } of unnamed) {
    await tx
      .update(bills)
      .set({ search: searchTextOf(number, name) })
      .where(eq(bills.id, id));
  }
}
