import { and, between, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { ofKinds, signed } from '@/data/sales/kind-sql';
import { billLines, bills } from '@/data/schema';
import type { Period } from '@/domain/base/dates';
import { statementOf, type FullStatement } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';
import { listUnmarked, readAccount } from './accounts';

/** Bills or purchases, less their returns. */
const netSum = (figure: SQLWrapper) => sql<number>`sum(${signed('balance', figure)})`;
const counted = sql`${bills.status} = 'final' and ${ofKinds(({ balance }) => balance !== 0)}`;

export async function readStatement(db: Db, customer: Customer, period: Period): Promise<FullStatement> {
  const theirs = and(eq(bills.customerId, customer.id), between(bills.date, period.from, period.to), counted);
  const { name, unit, ratePaise } = billLines;
  const [qtyMilli, gross] = [netSum(billLines.qtyMilli), netSum(billLines.gross)];
  const had = await db
    .select({ name, unit, ratePaise, qtyMilli, gross })
    .from(bills)
    .innerJoin(billLines, eq(billLines.billId, bills.id))
    .where(theirs)
    // A price that was lowered afterwards has no quantity, and is a row of its own.
    .groupBy(name, unit, ratePaise, sql`${billLines.qtyMilli} = 0`)
    .having(sql`${qtyMilli} <> 0 or ${gross} <> 0`)
    .orderBy(desc(gross), name);
  const [sums] = await db
    .select({ total: netSum(bills.grandTotal) })
    .from(bills)
    .where(theirs);
  return {
    ...statementOf(customer.opening, await readAccount(db, customer), period),
    had,
    hadTotal: sums?.total ?? 0,
    unmarked: (await listUnmarked(db, customer.id)).filter(({ date }) => date <= period.to),
  };
}
