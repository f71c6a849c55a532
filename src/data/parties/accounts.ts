import { and, asc, eq, or, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { selectNamedEntries } from '@/data/money/entries';
import { settlementsInForce } from '@/data/money/settlements';
import { isUnmarked } from '@/data/sales/bill-sql';
import { isReturn, ofKinds, signed } from '@/data/sales/kind-sql';
import { billLines, bills, entries } from '@/data/schema';
import { entryKindOf } from '@/domain/money/entry';
import { withBalances, type AccountLine, type AccountRow } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';

const { id, date, grandTotal, owed, payLater, supplierNumber } = bills;

/** A supplier knows a purchase only by their own number. */
const number = sql<string>`${bills.number} || iif(${supplierNumber} = '', '', ' (' || ${supplierNumber} || ')')`;

const ITEMS_NAMED = 3;
// Drizzle leaves the table's name off a column here, so the outer one is written out.
const items = sql<string>`(
  select group_concat(iif(position < ${ITEMS_NAMED}, iif(position = 0, '', ', ') || name, '…'), '')
  from (select position, name from ${billLines} where billId = bills.id and not isCharge and position <= ${ITEMS_NAMED} order by position)
)`;

/** Oldest first. It ends on the customer's balance. */
export async function readAccount(db: Db, customer: Pick<Customer, 'id' | 'opening'>): Promise<AccountRow[]> {
  const documents = await documentLines(db, customer.id);
  return withBalances(customer.opening, [
    ...documents.filter(({ what, amount }) => amount !== 0 || what === 'cancelled'),
    ...(await entryLines(db, customer.id)),
  ]);
}

/** A bill that was cancelled off their tab may be on a statement that they hold, so it is still named. */
const cancelled = sql`${bills.status} = 'cancelled'`;

/** What is unpaid on a bill with no payment noted is no due, so it is not charged. */
function documentLines(db: Db, customerId: string): Promise<AccountLine[]> {
  return db
    .select({
      id,
      date,
      at: bills.issuedAt,
      what: sql<
        AccountLine['what']
      >`case when ${cancelled} then 'cancelled' when ${isReturn} then 'creditNote' else 'bill' end`,
      method: sql<null>`null`,
      number,
      items,
      voided: sql`0`.mapWith(Boolean),
      amount: sql<number>`iif(${cancelled}, 0, ${signed('balance', grandTotal)}) - iif(${payLater}, 0, ${owed})`,
    })
    .from(bills)
    .where(
      and(
        eq(bills.customerId, customerId),
        ofKinds(({ balance }) => balance !== 0),
        or(sql`not ${cancelled}`, sql`${payLater}`, sql`${owed} > 0`),
      ),
    )
    .orderBy(date, bills.serial);
}

async function entryLines(db: Db, customerId: string): Promise<AccountLine[]> {
  const theirs = await selectNamedEntries(db, eq(entries.partyId, customerId)).orderBy(
    sql`+${entries.serial}`,
  );
  const inForce = await settlementsInForce(
    db,
    and(eq(entries.partyId, customerId), eq(entries.purpose, 'account')),
  );
  return theirs.map((entry) => {
    const [what, voided] = [entryKindOf(entry), entry.voidedAt !== null];
    const counted = what === 'settlement' ? (inForce.get(entry.id) ?? 0) : voided ? 0 : entry.amount;
    return {
      id: entry.id,
      date: entry.date,
      at: entry.recordedAt,
      what,
      method: entry.method,
      number: entry.billNumber,
      items: entry.note || null,
      voided,
      amount: 0 - counted,
    };
  });
}

export type UnmarkedBill = Awaited<ReturnType<typeof listUnmarked>>[number];

/** Their bills that are neither paid nor Pay later, oldest first. */
export function listUnmarked(db: Db, customerId: string) {
  return db
    .select({ id, number, date, owed })
    .from(bills)
    .where(and(eq(bills.customerId, customerId), isUnmarked))
    .orderBy(asc(date), asc(bills.serial));
}
