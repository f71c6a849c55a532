import { and, asc, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { getEntry, selectNamedEntries, type NamedEntry } from '@/data/money/entries';
import { settlementsInForce } from '@/data/money/settlements';
import { isUnmarked } from '@/data/sales/bill-sql';
import { isReturn, ofKinds, signed } from '@/data/sales/kind-sql';
import { billLines, bills, entries } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import { entryKindOf } from '@/domain/money/entry';
import { withBalances, type AccountLine, type AccountRow } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';
import { getCustomer } from './customers';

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
  const theirs = await selectNamedEntries(db, eq(entries.partyId, customer.id)).orderBy(
    sql`+${entries.serial}`,
  );
  return withBalances(customer.opening, [
    ...(await selectDocuments(db, customer.id).orderBy(date, bills.serial)).map(({ line }) => line),
    ...(await entryLines(db, customer.id, theirs)),
  ]);
}

/** A line's place in an account. Within one moment documents come first, as in `readAccount`. */
type Place = [date: Day, at: number, isEntry: 0 | 1, serial: number];

/** The last line of a page, and the balance before it. */
export interface AccountCursor {
  place: Place;
  balance: number;
}

function newestFirst(a: Place, b: Place): number {
  return a[0] === b[0] ? b[1] - a[1] || b[2] - a[2] || b[3] - a[3] : a[0] < b[0] ? 1 : -1;
}

/** The same rows, newest first. Their balances are worked back from the customer's. */
export async function listAccount(
  db: Db,
  customerId: string,
  after: AccountCursor | null,
): Promise<Page<AccountRow, AccountCursor>> {
  const isOlder = (...place: [SQLWrapper, SQLWrapper, SQLWrapper, SQLWrapper]) =>
    after ? sql`${place[0]} <= ${after.place[0]} and ${place} < ${after.place}` : undefined;
  const documents = await selectDocuments(db, customerId, isOlder(date, bills.issuedAt, sql`0`, bills.serial))
    .orderBy(desc(date), desc(bills.issuedAt), desc(bills.serial))
    .limit(PAGE_SIZE);
  const theirs = await selectNamedEntries(
    db,
    and(eq(entries.partyId, customerId), isOlder(entries.date, entries.recordedAt, sql`1`, entries.serial)),
  )
    .orderBy(desc(entries.date), desc(entries.recordedAt), desc(entries.serial))
    .limit(PAGE_SIZE);

  const placed = (line: AccountLine, isEntry: 0 | 1, serial: number) => ({
    line,
    place: [line.date, line.at, isEntry, serial] as Place,
  });
  const page = [
    ...documents.map(({ line, serial }) => placed(line, 0, serial)),
    ...(await entryLines(db, customerId, theirs)).map((line, index) =>
      placed(line, 1, theirs[index]!.serial),
    ),
  ]
    .sort((a, b) => newestFirst(a.place, b.place))
    .slice(0, PAGE_SIZE);
  let balance = after?.balance ?? (await getCustomer(db, customerId)).balance;
  const rows = page.map(({ line }) => ({ ...line, balance: (balance -= line.amount) + line.amount }));
  return pageOf(rows, () => ({ place: page.at(-1)!.place, balance }));
}

/** One entry as their account shows it. Null if it is not theirs. */
export async function findEntryLine(
  db: Db,
  customerId: string,
  entryId: string,
): Promise<AccountLine | null> {
  const entry = await getEntry(db, entryId);
  return entry.partyId === customerId ? (await entryLines(db, customerId, [entry]))[0]! : null;
}

/** A bill that was cancelled off their tab may be on a statement that they hold, so it is still named. */
const cancelled = sql`${bills.status} = 'cancelled'`;

/** What is unpaid on a bill with no payment noted is no due, so it is not charged. */
const amount = sql<number>`iif(${cancelled}, 0, ${signed('balance', grandTotal)}) - iif(${payLater}, 0, ${owed})`;

function selectDocuments(db: Db, customerId: string, these?: SQL) {
  return db
    .select({
      serial: bills.serial,
      line: {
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
        amount,
      },
    })
    .from(bills)
    .where(
      and(
        eq(bills.customerId, customerId),
        ofKinds(({ balance }) => balance !== 0),
        sql`iif(${cancelled}, ${payLater} or ${owed} > 0, ${amount} <> 0)`,
        these,
      ),
    );
}

async function entryLines(db: Db, customerId: string, theirs: NamedEntry[]): Promise<AccountLine[]> {
  const hasSettlement = theirs.some((entry) => entryKindOf(entry) === 'settlement');
  const onAccount = and(eq(entries.partyId, customerId), eq(entries.purpose, 'account'));
  const inForce = hasSettlement ? await settlementsInForce(db, onAccount) : null;
  return theirs.map((entry) => {
    const [what, voided] = [entryKindOf(entry), entry.voidedAt !== null];
    const counted = what === 'settlement' ? (inForce?.get(entry.id) ?? 0) : voided ? 0 : entry.amount;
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
