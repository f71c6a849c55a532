import { and, eq, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { found } from '@/data/db/statements';
import { rebalance } from '@/data/money/ledger';
import { refreshSearch } from '@/data/sales/bill-search';
import { bills, customers, receivables } from '@/data/schema';
import { AppError } from '@/domain/base/errors';
import { searchKey } from '@/domain/base/text';
import { mayBeTypo, nameKey, type Customer, type CustomerDetails } from '@/domain/parties/customer';
import { replacedBetween } from '@/domain/parties/former-details';
import type { Role } from '@/domain/parties/role';
import type { Draft } from '@/domain/sales/bill';
import { printedDetails } from '@/domain/sales/detail-changes';
import { rulesOf } from '@/domain/sales/kinds';

const { id, businessId, name, phone, gstin, address, opening, creditDays, sez, balance, dueSince } =
  customers;
export const customerColumns = {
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
