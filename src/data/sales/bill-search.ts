// A bill is found by its number, the name that the list shows on it, its PO number and its serial numbers.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { bills } from '@/data/schema';
import { searchKey } from '@/domain/base/text';
import type { Bill, BillLine } from '@/domain/sales/bill';
import { serialsIn } from '@/domain/sales/serials';

/** A customer who was attached later is not printed on the bill, but the list names them. */
export const shownName = sql<string>`coalesce(nullif(${bills.customerName}, ''), (select name from customers where customers.id = ${bills.customerId}), '')`;

type Searched = Pick<Bill, 'customerName' | 'poNumber'> & { lines: Pick<BillLine, 'note'>[] };

const lineNotes = sql<string>`(select ifnull(group_concat(note, ' '), '') from bill_lines where billId = bills.id)`;

/** People type TC-0001 as tc0001 and tc-1 too. */
export function searchTextOf(number: string, { customerName, poNumber, lines }: Searched): string {
  const spellings = new Set([number, number.replaceAll('-', ''), number.replace(/-0+(?=\d+$)/, '-')]);
  const serials = lines.flatMap(({ note }) => (note ? serialsIn(note) : []));
  return searchKey([...spellings, customerName, poNumber, ...serials].filter(Boolean).join(' '));
}

/** Call it when the customer of `these` bills has changed, or has a new name. A printed name stays. */
export async function refreshSearch(tx: Tx, these: SQL): Promise<void> {
  const unnamed = await tx
    .select({
      id: bills.id,
      number: bills.number,
      customerName: shownName,
      poNumber: bills.poNumber,
      note: lineNotes,
    })
    .from(bills)
    .where(and(these, eq(bills.customerName, '')));
  for (const { id, number, note, ...bill } of unnamed) {
    await tx
      .update(bills)
      .set({ search: searchTextOf(number, { ...bill, lines: [{ note }] }) })
      .where(eq(bills.id, id));
  }
}
