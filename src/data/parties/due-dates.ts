// A customer's dues that have a due date. Left to itself SQLite takes another index, and reads every due.
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import type { Day } from '@/domain/base/dates';
import type { Due } from '@/domain/sales/due-date';

const datedDuesOf = (customerId: SQLWrapper | string) => sql`bills as due indexed by bills_with_due_date
  where due.customerId = ${customerId} and due.owed > 0 and due.creditDays is not null
    and due.payLater and due.status = 'final'`;

/** A column of a query on customers. */
export const firstDueDate = sql<Day | null>`(
  select min(date(due.date, due.creditDays || ' days')) from ${datedDuesOf(sql`customers.id`)})`;

export async function listDatedDues(db: Db, customerId: string): Promise<Due[]> {
  const rows = await db.values<[Day, number, number]>(
    sql`select date, creditDays, owed from ${datedDuesOf(customerId)}`,
  );
  return rows.map(([date, creditDays, owed]) => ({ date, creditDays, owed, payLater: true }));
}
