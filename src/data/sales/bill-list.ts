import { and, between, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { ONE_PAGE, pageOf, param, preparedByShape, type Page } from '@/data/db/statements';
import { hasNamesake } from '@/data/parties/customers';
import { billLines, bills } from '@/data/schema';
import type { Day, Period } from '@/domain/base/dates';
import type { Role } from '@/domain/parties/role';
import type { HandedOutKind } from '@/domain/sales/kinds';
import { bindWords, holdsWords, shownName } from './bill-search';
import { counted, isDue, isUnmarked, soldItem } from './bill-sql';
import { isPayable, ofKinds, signed, withRole } from './kind-sql';

const { serial, id, kind, status, number, date, issuedAt, grandTotal } = bills;
const { paid, paidBy, settled, credited, owed, payLater } = bills;
/** Whether an estimate or a challan has a bill that is not cancelled: the one made from it, or that one's replacement. */
const billed = sql`iif(not ${ofKinds((rules) => rules.becomesBill)}, 0, exists (
  with recursive made as (
    select id, status from bills as child where child.parentId = bills.id
    union all select child.id, child.status from made join bills as child on child.parentId = made.id
  ) select 1 from made where made.status = 'final'))`.mapWith(Boolean);

const namesakePhone = sql<string | null>`(
  select phone from customers where customers.id = bills.customerId and ${hasNamesake})`;

const rowColumns = {
  serial,
  id,
  kind,
  status,
  number,
  date,
  issuedAt,
  customerName: shownName,
  grandTotal,
  paid,
  paidBy,
  settled,
  credited,
  owed,
  payLater,
  creditDays: bills.creditDays,
  supplierNumber: bills.supplierNumber,
};

export type BillRow = Pick<typeof bills.$inferSelect, keyof typeof rowColumns> & {
  billed: boolean;
  /** The phone of a customer who shares their name with another. Null for anyone else. */
  namesakePhone: string | null;
  /** What it adds to the filter's `figure`. Null without one. */
  share: number | null;
};
export type BillCursor = { date: Day; serial: number };

// SQLite uses a partial index only where the query repeats its condition, with the same literals.
const live = (other: Exclude<HandedOutKind, 'bill'>) =>
  and(sql`${kind} <> 'bill'`, eq(kind, other), eq(status, 'final'));

const STATUS_CONDITIONS = {
  /** All that counts in a total. */
  sales: counted,
  due: isDue,
  unmarked: isUnmarked,
  paid: and(isPayable, eq(status, 'final'), eq(bills.owed, 0), lt(bills.credited, grandTotal)),
  cancelled: sql`${status} = 'cancelled'`,
  creditNote: live('creditNote'),
  estimate: live('estimate'),
  challan: live('challan'),
} satisfies Record<Exclude<HandedOutKind, 'bill'>, unknown> & Record<string, unknown>;

export type BillStatus = keyof typeof STATUS_CONDITIONS;

/** What a line of the bill must have. */
export interface LineFilter {
  product?: string;
  unit?: string;
  hsn?: string;
  gstBp?: number | null;
}

/** What a report adds up: whole bills, what is owed on them, or the amount or the GST of their matching lines. */
export type BillFigure = 'sales' | 'owed' | 'lineAmount' | 'lineTax';

export interface BillFilter {
  businessId: string;
  /** Whose documents. Customers', unless it is given. */
  role?: Role;
  query?: string;
  period?: Period;
  status?: BillStatus;
  customerId?: string;
  line?: LineFilter;
  figure?: BillFigure;
}

/** Which parts a filter has. Filters of one shape share a prepared statement. */
interface Shape {
  given: string[];
  role: Role;
  words: number;
  status?: BillStatus;
  figure?: BillFigure;
}

function bind(filter: BillFilter, after: BillCursor | null) {
  const { businessId, role = 'customer', customerId, period, line, status, figure } = filter;
  const words = bindWords(filter.query ?? '');
  const values = { businessId, customerId, ...period, ...line, ...after };
  const given = Object.entries(values).flatMap(([name, value]) => (value === undefined ? [] : [name]));
  return {
    shape: { given, role, words: words.count, status, figure },
    values: { ...values, ...words.values },
  };
}

function sqlFor(shape: Shape) {
  const when = (name: string, condition: SQL) => (shape.given.includes(name) ? condition : undefined);
  const onLine = and(
    when('product', sql`${soldItem} = ${param('product')} and not ${billLines.isCharge}`),
    when('unit', eq(billLines.unit, param('unit'))),
    when('hsn', eq(billLines.hsn, param('hsn'))),
    when('gstBp', sql`${billLines.gstBp} is ${param('gstBp')}`),
  );
  const lines = sql`${billLines} where ${and(eq(billLines.billId, id), onLine)}`;
  const tax = sql`${billLines.cgst} + ${billLines.sgst} + ${billLines.igst}`;
  const shares: Record<BillFigure, SQL> = {
    sales: signed('sales', grandTotal),
    owed: sql`${owed}`,
    lineAmount: signed('sales', sql`select sum(${billLines.taxable} + ${tax}) from ${lines}`),
    lineTax: signed('sales', sql`select sum(${tax}) from ${lines}`),
  };
  return {
    share: sql<number | null>`${shape.figure ? shares[shape.figure] : sql`null`}`,
    matches: and(
      eq(bills.businessId, param('businessId')),
      when('serial', sql`(${date}, ${serial}) < (${param('date')}, ${param('serial')})`),
      holdsWords(shape.words),
      withRole(shape.role),
      when('from', between(date, param('from'), param('to'))),
      shape.status && STATUS_CONDITIONS[shape.status],
      when('customerId', eq(bills.customerId, param('customerId'))),
      onLine && sql`exists (select 1 from ${lines})`,
    ),
  };
}

const page = preparedByShape((db, shape: Shape) => {
  const { share, matches } = sqlFor(shape);
  return db
    .select({ ...rowColumns, billed, namesakePhone, share })
    .from(bills)
    .where(matches)
    .orderBy(desc(date), desc(serial))
    .limit(ONE_PAGE);
});

/** Newest first. Paged by key, so a page deep in the list costs what the first does. */
export async function listBills(
  db: Db,
  filter: BillFilter,
  after: BillCursor | null,
): Promise<Page<BillRow, BillCursor>> {
  const { shape, values } = bind(filter, after);
  return pageOf(await page(db, shape).all(values), (last) => ({ date: last.date, serial: last.serial }));
}

const sum = preparedByShape((db, shape: Shape) => {
  const { share, matches } = sqlFor(shape);
  return db
    .select({ total: sql<number>`total(${share})` })
    .from(bills)
    .where(matches);
});

/** The sum of the shares on every page of the list. */
export async function totalOfBills(db: Db, filter: BillFilter & { figure: BillFigure }): Promise<number> {
  const { shape, values } = bind(filter, null);
  return (await sum(db, shape).get(values))?.total ?? 0;
}
