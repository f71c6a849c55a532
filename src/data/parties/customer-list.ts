import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { searchNames, type NameList } from '@/data/db/name-search';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { withRole } from '@/data/sales/kind-sql';
import { bills, customers } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import type { Customer } from '@/domain/parties/customer';
import type { Role } from '@/domain/parties/role';
import { isSure } from '@/domain/search/name-index';
import { customerColumns, withRoleIn, hasNamesake, type ShownCustomer } from './customers';
import { firstDueDate } from './due-dates';

const { id, name, phone, balance } = customers;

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
