// The ledger's items as the facts give them, and the caches that are kept of each.
import { eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { among, param, prepared } from '@/data/db/statements';
import { ofKinds } from '@/data/sales/kind-sql';
import { bills, openItems } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import { positionOf, type Item } from '@/domain/money/allocation';
import { METHODS } from '@/domain/money/payments';
import { addToBalance } from './balances';

const wanted = among(param('ids'));
const onBill = sql.raw(`entries where billId = bills.id and +purpose = 'bill' and voidedAt is null`);

const ofBills = sql`
  select id, customerId as partyId, date, entry as serial, payLater as isDue,
    iif(status = 'final' and ${ofKinds(({ balance }) => balance > 0)}, grandTotal, 0) as total,
    (select total(grandTotal) from bills as note where note.parentId = bills.id and note.status = 'final'
      and ${ofKinds((rules) => rules.isReturn, sql`note.kind`)}) as credited,
    (select total(amount) from ${onBill}) as ownMoney,
    (select group_concat(method) from ${onBill} and amount > 0) as methods,
    json_array(paid, settled, credited, owed, json(paidBy)) as cachedStatus
  from bills where id in ${wanted}`;

/** Only a payment on an account holds money of its own. Any other entry counts in its bill or its account. */
const ofEntries = sql`
  select id, partyId, date, serial, 0, 0, 0,
    iif(purpose = 'account' and method <> 'settlement' and voidedAt is null, max(amount, 0), 0), null, null
  from entries where id in ${wanted}`;

const ofAccounts = sql`
  select id, id, date(createdAt / 1000, 'unixepoch', '+330 minutes'), 0, 1, opening, 0,
    (select total(amount) from entries
      where partyId = customers.id and purpose = 'account' and amount < 0 and voidedAt is null), null, null
  from customers where id in ${wanted}`;

const selectItems = prepared((db) =>
  db
    .select({
      id: sql<string>`item.id`,
      partyId: sql<string | null>`item.partyId`,
      date: sql<Day>`item.date`,
      serial: sql<number>`item.serial`,
      isDue: sql`item.isDue`.mapWith(Boolean),
      payable: sql<number>`item.total - item.credited`,
      credited: sql<number>`item.credited`,
      ownMoney: sql<number>`item.ownMoney`,
      methods: sql<string | null>`item.methods`,
      // A settlement stays with its customer when the bill moves to another.
      settlements: sql<number>`(select total(due.amount) from settled_dues as due cross join entries on entries.id = due.entryId
        where due.itemId = item.id and +entries.partyId = item.partyId and entries.voidedAt is null)`,
      received: sql<number>`(select total(amount) from allocations where toId = item.id)`,
      given: sql<number>`(select total(amount) from allocations where fromId = item.id)`,
      cachedStatus: sql<string | null>`item.cachedStatus`,
      cachedOpen: sql<
        string | null
      >`(select json_array(partyId, date, serial, amount) from open_items where id = item.id)`,
    })
    .from(sql`(${ofBills} union all ${ofEntries} union all ${ofAccounts}) as item`),
);

export type StoredItem = Awaited<ReturnType<typeof readItems>>[number];

export function readItems(db: Db, ids: readonly string[]) {
  return selectItems(db).all({ ids: JSON.stringify(ids) });
}

/** What the item's caches should hold, and whether they do. */
export function cachesOf(item: StoredItem) {
  const { id, partyId, date, serial, credited, methods, received } = item;
  const { paid, settled, owed, open } = positionOf(item satisfies Item);
  const paidBy = received > 0 || paid <= 0 ? [] : METHODS.filter((method) => methods?.includes(method));
  const status = JSON.stringify([paid, settled, credited, owed, paidBy]);
  return {
    status: { paid, settled, credited, owed, paidBy },
    statusIsStale: item.cachedStatus !== null && item.cachedStatus !== status,
    open: partyId === null || open === 0 ? null : { id, partyId, date, serial, amount: open },
    openIsStale: item.cachedOpen !== (open === 0 ? null : JSON.stringify([partyId, date, serial, open])),
  };
}

const setStatus = prepared((db) =>
  db
    .update(bills)
    .set({
      paid: sql`${param('paid')}`,
      paidBy: sql`${param('paidBy')}`,
      settled: sql`${param('settled')}`,
      credited: sql`${param('credited')}`,
      owed: sql`${param('owed')}`,
    })
    .where(eq(bills.id, param('id'))),
);

const closeItem = prepared((db) =>
  db
    .delete(openItems)
    .where(eq(openItems.id, param('id')))
    .returning({ partyId: openItems.partyId, amount: openItems.amount }),
);

const openItem = prepared((db) =>
  db.insert(openItems).values({
    id: param('id'),
    partyId: param('partyId'),
    date: param('date'),
    serial: param('serial'),
    amount: param('amount'),
  }),
);

/** Brings the items' caches up to date, and their parties'. Gives the parties whose open items have changed. */
export async function cacheItems(tx: Tx, items: StoredItem[]): Promise<Set<string>> {
  const changes = new Map<string, number>();
  const add = (partyId: string, paise: number) => changes.set(partyId, (changes.get(partyId) ?? 0) + paise);
  for (const item of items) {
    const { id } = item;
    const { status, statusIsStale, open, openIsStale } = cachesOf(item);
    if (statusIsStale) await setStatus(tx).run({ ...status, paidBy: JSON.stringify(status.paidBy), id });
    if (!openIsStale) continue;
    const closed = item.cachedOpen === null ? undefined : await closeItem(tx).get({ id });
    if (closed) add(closed.partyId, -closed.amount);
    if (open) {
      await openItem(tx).run(open);
      add(open.partyId, open.amount);
    }
  }
  for (const [partyId, paise] of changes) await addToBalance(tx, partyId, paise);
  return new Set(changes.keys());
}
