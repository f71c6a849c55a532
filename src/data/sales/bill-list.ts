import { and, between, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import {
  containsAll,
  ONE_PAGE,
  pageOf,
  param,
  preparedByShape,
  searchWords,
  type Page,
} from '@/data/db/statements';
import { billLines, bills } from '@/data/schema';
import type { Day, Period } from '@/domain/base/dates';
import type { Kind } from '@/domain/sales/kinds';
import { shownName } from './bill-search';
import { counted, isDue, isUnmarked, soldItem } from './bill-sql';
import { isPayable, ofKinds } from './kind-sql';

const { serial, id, kind, status, number, date, issuedAt, grandTotal } = bills;
const { paid, paidBy, settled, credited, owed, payLater } = bills;
/** Whether an estimate has a bill that stands, which may have replaced the first one that was made of it. */
const billed = sql`iif(not ${ofKinds((rules) => rules.becomesBill)}, 0, exists (
  with recursive made as (
    select id, status from bills as child where child.parentId = bills.id
    union all select child.id, child.status from made join bills as child on child.parentId = made.id
  ) select 1 from made where made.status = 'final'))`.mapWith(Boolean);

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
};

export type BillRow = Pick<typeof bills.$inferSelect, keyof typeof rowColumns> & { billed: boolean };
export type BillCursor = { date: Day; serial: number };

// SQLite uses a partial index only where the query repeats its condition, with the same literals.
const live = (other: Exclude<Kind, 'bill'>) =>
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
};

export type BillStatus = keyof typeof STATUS_CONDITIONS;

/** What a line of the bill must have. */
export interface LineFilter {
  product?: string;
  hsn?: string;
  gstBp?: number | null;
}

export interface BillFilter {
  businessId: string;
  query?: string;
  period?: Period;
  status?: BillStatus;
  customerId?: string;
  line?: LineFilter;
}

const given = (values: object) =>
  Object.entries(values).flatMap(([name, value]) => (value === undefined ? [] : [name]));

const page = preparedByShape((db, shape: { given: string[]; words: number; status?: BillStatus }) => {
  const when = (name: string, condition: SQL) => (shape.given.includes(name) ? condition : undefined);
  const onLine = and(
    when('product', eq(soldItem, param('product'))),
    when('hsn', eq(billLines.hsn, param('hsn'))),
    when('gstBp', sql`${billLines.gstBp} is ${param('gstBp')}`),
  );
  return db
    .select({ ...rowColumns, billed })
    .from(bills)
    .where(
      and(
        eq(bills.businessId, param('businessId')),
        when('serial', sql`(${date}, ${serial}) < (${param('date')}, ${param('serial')})`),
        containsAll(
          bills.search,
          Array.from({ length: shape.words }, (_, index) => param(String(index))),
        ),
        when('from', between(date, param('from'), param('to'))),
        shape.status && STATUS_CONDITIONS[shape.status],
        when('customerId', eq(bills.customerId, param('customerId'))),
        onLine && sql`exists (select 1 from ${billLines} where ${eq(billLines.billId, id)} and ${onLine})`,
      ),
    )
    .orderBy(desc(date), desc(serial))
    .limit(ONE_PAGE);
});

/** Newest first. Paged by key, so a page deep in the list costs what the first does. */
export async function listBills(
  db: Db,
  filter: BillFilter,
  after: BillCursor | null,
): Promise<Page<BillRow, BillCursor>> {
  const words = searchWords(filter.query ?? '');
  const values = {
    businessId: filter.businessId,
    customerId: filter.customerId,
    ...filter.period,
    ...filter.line,
    ...after,
  };
  const rows = await page(db, { given: given(values), words: words.length, status: filter.status }).all({
    ...values,
    ...words,
  });
  return pageOf(rows, (last) => ({ date: last.date, serial: last.serial }));
}
