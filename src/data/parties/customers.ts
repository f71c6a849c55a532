import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { searchNames, type NameList } from '@/data/db/name-search';
import { found, PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { rebalance } from '@/data/money/ledger';
import { refreshSearch } from '@/data/sales/bill-search';
import { withRole } from '@/data/sales/kind-sql';
import { bills, customers, receivables } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { searchKey } from '@/domain/base/text';
import { mayBeTypo, nameKey, type Customer, type CustomerDetails } from '@/domain/parties/customer';
import { replacedBetween } from '@/domain/parties/former-details';
import type { Role } from '@/domain/parties/role';
import type { Draft } from '@/domain/sales/bill';
import { printedDetails } from '@/domain/sales/detail-changes';
import { rulesOf } from '@/domain/sales/kinds';
import { isSure } from '@/domain/search/name-index';
import { firstDueDate } from './due-dates';

const { id, businessId, name, phone, gstin, address, opening, creditDays, sez, balance, dueSince } =
  customers;
const customerColumns = {
  id,
  businessId,
  role: customers.role,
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

/** The business's customers, or its suppliers. */
export const withRoleIn = (business: string, role: Role) =>
  and(eq(businessId, business), eq(customers.role, role));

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
  and other.role = customers.role and other.nameKey = customers.nameKey and other.id <> customers.id)`.mapWith(
    Boolean,
  );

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

/** Creates or updates the customer or the supplier, who never changes role. No saved bill changes. */
export async function saveCustomer(
  tx: Tx,
  customer: CustomerDetails & Pick<Customer, 'id' | 'businessId'> & { role?: Role },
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
      role: customer.role,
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
  role: Role = 'customer',
): Promise<Customer | undefined> {
  const namesakes = await db
    .select(customerColumns)
    .from(customers)
    .where(and(withRoleIn(business, role), eq(customers.nameKey, nameKey(person.name))));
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
  const { role } = rulesOf(draft);
  const chosen = draft.customerId ? await findCustomer(tx, draft.customerId) : undefined;
  if (chosen && chosen.role !== role) throw new AppError('notFound');
  if (!draft.customerName) return draft.customerId;
  const typed = printedDetails(draft);
  const known = draft.customerId ? chosen : await findSamePerson(tx, business, typed, role);
  if (known) return known.id;
  const customer = {
    ...typed,
    creditDays: draft.creditDays,
    sez: draft.sez && typed.gstin !== '',
    id: moment.newId(),
    businessId: business,
    role,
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
  role: Role = 'customer',
): Promise<Customer[]> {
  const key = nameKey(person.name);
  const candidates = await db
    .select({ id, phone, key: customers.nameKey })
    .from(customers)
    .where(withRoleIn(business, role));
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
  /** Customers, unless it is given. */
  role?: Role;
  query: string;
  owing?: boolean;
}

const listedBy = ({ businessId: business, role = 'customer', owing }: CustomerFilter) =>
  and(withRoleIn(business, role), owing ? sql`${balance} > 0` : undefined);

async function searchCustomers(db: Db, filter: CustomerFilter, shown: number) {
  const list: NameList = {
    of: 'people',
    key: `${filter.businessId} ${filter.role ?? 'customer'} ${filter.owing ?? false}`,
    rows: () => sql`select rowid, ${name} || ' ' || ${phone} as name, ${filter.owing ? balance : 0} as sales
      from ${customers} where ${listedBy(filter)}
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
    .where(and(listedBy(filter), past || undefined))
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
  role: Role = 'customer',
): Promise<ShownCustomer[]> {
  if (query.trim()) {
    const { rows } = await listCustomers(db, { businessId: business, role, query }, null);
    return rows.slice(0, MAX_SUGGESTIONS);
  }
  const recent = await db
    .select({ id: bills.customerId })
    .from(bills)
    .where(and(eq(bills.businessId, business), withRole(role)))
    .orderBy(desc(bills.date), desc(bills.serial))
    .limit(RECENT_BILLS);
  const owing = await listCustomers(db, { businessId: business, role, query, owing: true }, null);
  const paidAhead = await db
    .select({ id })
    .from(customers)
    .where(and(withRoleIn(business, role), sql`${balance} < 0`))
    .limit(regulars);
  const ids = new Set([...recent, ...owing.rows, ...paidAhead].flatMap((row) => row.id ?? []));
  return db
    .select({ ...customerColumns, hasNamesake })
    .from(customers)
    .where(inArray(id, [...ids].slice(0, regulars)))
    .orderBy(customers.search);
}

/** What customers owe in all, or what suppliers are owed. Advances are left out. */
export async function totalOwed(db: Db, business: string, role: Role): Promise<number> {
  const theirs = and(eq(receivables.businessId, business), eq(receivables.role, role));
  return (await db.select().from(receivables).where(theirs).get())?.total ?? 0;
}

export const totalToCollect = (db: Db, business: string): Promise<number> =>
  totalOwed(db, business, 'customer');

/** Refuses a party of another business or another role, to whom a bill or an entry cannot be moved. */
export async function checkPartyFits(db: Db, partyId: string, business: string, role: Role): Promise<void> {
  const party = await getCustomer(db, partyId);
  if (party.businessId !== business || party.role !== role) throw new AppError('notFound');
}
