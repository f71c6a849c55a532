import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { searchNames, type NameList } from '@/data/db/name-search';
import { found, PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { rebalance } from '@/data/money/ledger';
import { refreshSearch } from '@/data/sales/bill-search';
import { bills, customers, receivables } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import { searchKey } from '@/domain/base/text';
import { mayBeTypo, nameKey, type Customer, type CustomerDetails } from '@/domain/parties/customer';
import { replacedBetween } from '@/domain/parties/former-details';
import type { Draft } from '@/domain/sales/bill';
import { printedDetails } from '@/domain/sales/detail-changes';
import { isSure } from '@/domain/search/name-index';
import { firstDueDate } from './due-dates';

const { id, businessId, name, phone, gstin, address, opening, creditDays, sez, balance, dueSince } =
  customers;
const customerColumns = {
  id,
  businessId,
  name,
  phone,
  gstin,
  address,
  opening,
  creditDays,
  sez,
  balance,
  dueSince,
};

function findCustomer(db: Db, customerId: string): Promise<Customer | undefined> {
  return db.select(customerColumns).from(customers).where(eq(id, customerId)).get();
}

/** With the details that they had before each correction. */
export async function findCustomerWithHistory(db: Db, customerId: string) {
  const row = await db
    .select({ ...customerColumns, former: customers.former })
    .from(customers)
    .where(eq(id, customerId))
    .get();
  return row && { ...row, former: row.former ?? {} };
}

export const hasNamesake =
  sql`exists (select 1 from customers as other where other.companyId = customers.companyId
  and other.nameKey = customers.nameKey and other.id <> customers.id)`.mapWith(Boolean);

/** One who shares their name with another customer is shown with their phone. */
export type ShownCustomer = Customer & { hasNamesake?: boolean };

export function findShownCustomer(db: Db, customerId: string): Promise<ShownCustomer | undefined> {
  return db
    .select({ ...customerColumns, hasNamesake })
    .from(customers)
    .where(eq(id, customerId))
    .get();
}

export async function getCustomer(db: Db, customerId: string): Promise<Customer> {
  return found(await findCustomer(db, customerId));
}

/** Creates or updates the customer. No saved bill changes. */
export async function saveCustomer(
  tx: Tx,
  customer: CustomerDetails & Pick<Customer, 'id' | 'businessId'>,
  now: number,
): Promise<void> {
  const before = await findCustomerWithHistory(tx, customer.id);
  tx.nameChange('customer', customer.name);
  const set = {
    name: customer.name,
    phone: customer.phone,
    gstin: customer.gstin,
    address: customer.address,
    opening: customer.opening,
    creditDays: customer.creditDays,
    sez: customer.sez,
    nameKey: nameKey(customer.name),
    search: searchKey(`${customer.name} ${customer.phone}`),
    former: before ? { ...before.former, ...replacedBetween(before, customer, now) } : null,
  };
  await tx
    .insert(customers)
    .values({
      id: customer.id,
      businessId: customer.businessId,
      ...set,
      balance: 0,
      createdAt: now,
    })
    .onConflictDoUpdate({ target: id, set });
  if (before && before.name !== customer.name) await refreshSearch(tx, eq(bills.customerId, customer.id));
  if (customer.opening !== (before?.opening ?? 0)) await rebalance(tx, [customer.id]);
}

/**
 * The customer whom this name and phone surely mean. A guess would put a due on the wrong tab, so there is none if
 * two fit, or if a phone is given and the customer of that name has none.
 */
export async function findSamePerson(
  db: Db,
  business: string,
  person: Pick<Customer, 'name' | 'phone'>,
): Promise<Customer | undefined> {
  const namesakes = await db
    .select(customerColumns)
    .from(customers)
    .where(and(eq(businessId, business), eq(customers.nameKey, nameKey(person.name))));
  if (person.phone) return namesakes.find((known) => known.phone === person.phone);
  return namesakes.length === 1 ? namesakes[0] : undefined;
}

/** The id of the draft's customer, who is added now unless surely known. Null when the draft names nobody. */
export async function rememberCustomer(
  tx: Tx,
  business: string,
  draft: Draft,
  moment: Moment,
): Promise<string | null> {
  if (!draft.customerName) return draft.customerId;
  const typed = printedDetails(draft);
  const known = draft.customerId
    ? await findCustomer(tx, draft.customerId)
    : await findSamePerson(tx, business, typed);
  if (known) return known.id;
  const customer = {
    ...typed,
    creditDays: draft.creditDays,
    sez: draft.sez && typed.gstin !== '',
    id: moment.newId(),
    businessId: business,
    opening: 0,
  };
  await saveCustomer(tx, customer, moment.now);
  return customer.id;
}

const MAX_LOOKALIKES = 3;

/** Those who may be the person typed: by the same phone, or by a name that is the same or a slip away. */
export async function findLookalikes(
  db: Db,
  business: string,
  person: Pick<Customer, 'name' | 'phone'>,
): Promise<Customer[]> {
  const key = nameKey(person.name);
  const candidates = await db
    .select({ id, phone, key: customers.nameKey })
    .from(customers)
    .where(eq(businessId, business));
  const likeness = (other: (typeof candidates)[number]) =>
    Number(other.key === key) + Number(person.phone !== '' && other.phone === person.phone);
  const alike = candidates
    .filter((other) => likeness(other) > 0 || mayBeTypo(key, other.key))
    .sort((a, b) => likeness(b) - likeness(a));
  return Promise.all(alike.slice(0, MAX_LOOKALIKES).map((other) => getCustomer(db, other.id)));
}

export type ListedCustomer = Customer & { firstDueDate: Day | null };
/** The last customer of a page, or for a search, how many have been shown. */
export type CustomerCursor = (Pick<Customer, 'id' | 'balance'> & { search: string }) | number;

interface CustomerFilter {
  businessId: string;
  query: string;
  owing?: boolean;
}

async function searchCustomers(db: Db, filter: CustomerFilter, shown: number) {
  const list: NameList = {
    of: 'people',
    key: `${filter.businessId} ${filter.owing ?? false}`,
    rows: () => sql`select rowid, ${name} || ' ' || ${phone} as name, ${filter.owing ? balance : 0} as sales
      from ${customers} where ${and(eq(businessId, filter.businessId), filter.owing ? sql`${balance} > 0` : undefined)}
      order by rowid`,
  };
  const matches = await searchNames(db, list, filter.query, shown + PAGE_SIZE);
  // Beside Ramesh, Rajesh would only invite a tap on the wrong tab.
  const offered = (matches[0] && isSure(matches[0]) ? matches.filter(isSure) : matches).slice(shown);
  const rows = await db
    .select({ ...customerColumns, firstDueDate })
    .from(customers)
    .innerJoin(
      sql`json_each(${JSON.stringify(offered.map(({ rowid }) => rowid))}) as wanted`,
      sql`customers.rowid = wanted.value`,
    )
    .orderBy(sql`wanted.key`);
  return pageOf(rows, () => shown + PAGE_SIZE);
}

/** By name, or with `owing` only those who owe, the largest due first. For a search, best first. */
export async function listCustomers(
  db: Db,
  filter: CustomerFilter,
  after: CustomerCursor | null,
): Promise<Page<ListedCustomer, CustomerCursor>> {
  if (filter.query.trim()) return searchCustomers(db, filter, typeof after === 'number' ? after : 0);
  const { search } = customers;
  const past =
    typeof after === 'object' &&
    after &&
    (filter.owing
      ? sql`(${balance}, ${id}) < (${after.balance}, ${after.id})`
      : sql`(${search}, ${id}) > (${after.search}, ${after.id})`);
  const rows = await db
    .select({ ...customerColumns, search, firstDueDate })
    .from(customers)
    .where(
      and(
        eq(businessId, filter.businessId),
        filter.owing ? sql`${balance} > 0` : undefined,
        past || undefined,
      ),
    )
    .orderBy(...(filter.owing ? [desc(balance), desc(id)] : [search, id]))
    .limit(PAGE_SIZE);
  return pageOf(rows, (last) => ({ id: last.id, balance: last.balance, search: last.search }));
}

const MAX_SUGGESTIONS = 4;
const RECENT_BILLS = 200;

/**
 * Those whose name or phone fits what was typed. Before anything is typed, up to `regulars` of those who were
 * billed lately, owe or have an advance, by name, so that each is found in the same place every day.
 */
export async function suggestCustomers(
  db: Db,
  business: string,
  query: string,
  regulars = MAX_SUGGESTIONS,
): Promise<ShownCustomer[]> {
  if (query.trim()) {
    const { rows } = await listCustomers(db, { businessId: business, query }, null);
    return rows.slice(0, MAX_SUGGESTIONS);
  }
  const recent = await db
    .select({ id: bills.customerId })
    .from(bills)
    .where(eq(bills.businessId, business))
    .orderBy(desc(bills.date), desc(bills.serial))
    .limit(RECENT_BILLS);
  const owing = await listCustomers(db, { businessId: business, query, owing: true }, null);
  const paidAhead = await db
    .select({ id })
    .from(customers)
    .where(and(eq(businessId, business), sql`${balance} < 0`))
    .limit(regulars);
  const ids = new Set([...recent, ...owing.rows, ...paidAhead].flatMap((row) => row.id ?? []));
  return db
    .select({ ...customerColumns, hasNamesake })
    .from(customers)
    .where(inArray(id, [...ids].slice(0, regulars)))
    .orderBy(customers.search);
}

export async function totalToCollect(db: Db, business: string): Promise<number> {
  return (await db.select().from(receivables).where(eq(receivables.businessId, business)).get())?.total ?? 0;
}
