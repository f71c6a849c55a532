import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { withRoleIn } from '@/data/parties/customers';
import { customers, openItems } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import type { Role } from '@/domain/parties/role';
import { AGES, daysAged, type Age } from '@/domain/reports/ages';

/** Everyone with a due, and how much of it is of each age. Whoever has the oldest is first. */
export function listDuesByAge(db: Db, businessId: string, role: Role, today: Day) {
  const aged = (age: Age) => {
    const { from, to } = daysAged(age, today);
    return sql<number>`total(${openItems.amount}) filter (where ${openItems.date} between ${from} and ${to})`;
  };
  const { id, name, phone, balance, dueSince } = customers;
  const ages = Object.fromEntries(AGES.map((age) => [age, aged(age)])) as Record<Age, SQL<number>>;
  return db
    .select({ id, name, phone, balance, dueSince, ages })
    .from(customers)
    .crossJoin(openItems)
    .where(
      and(
        withRoleIn(businessId, role),
        gt(balance, 0),
        sql`${openItems.partyId} = ${id} and ${openItems.amount} > 0`,
      ),
    )
    .groupBy(balance, id)
    .orderBy(dueSince, sql`${balance} desc`, id);
}
