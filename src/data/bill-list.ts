import { and, between, desc, eq, sql } from 'drizzle-orm';
import type { Day, Period } from '@/domain/dates';
import type { Kind } from '@/domain/numbering';
import type { Db } from './database';
import { standingColumns } from './ledger';
import { counted, productKey } from './reports';
import { billLines, bills } from './schema';
import { matching, PAGE_SIZE, pageOf, type Page } from './statements';

const { entry, id, kind, status, number, date, issuedAt, customerName, grandTotal } = bills;
/** A customer who was attached later is not printed on the bill, but the list names them. */
const shownName = sql<string>`coalesce(nullif(${customerName}, ''), (select name from customers where customers.id = ${bills.customerId}), '')`;
const rowColumns = {
  entry,
  id,
  kind,
  status,
  number,
  date,
  issuedAt,
  customerName: shownName,
  grandTotal,
  ...standingColumns,
};

export type BillRow = Pick<typeof bills.$inferSelect, keyof typeof rowColumns>;
export type BillCursor = { date: Day; entry: number };

const live = (ofKind: Kind) => and(sql`+${kind} = ${ofKind}`, eq(status, 'final'));

const STATUS_CONDITIONS = {
  /** All that counts in a total. */
  sales: counted,
  due: and(sql`${bills.owed} > 0`, eq(bills.payLater, true)),
  unmarked: and(sql`${bills.owed} > 0`, eq(bills.payLater, false)),
  paid: and(live('bill'), eq(bills.owed, 0)),
  cancelled: eq(status, 'cancelled'),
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
  companyId: string;
  query?: string;
  period?: Period;
  status?: BillStatus;
  customerId?: string;
  line?: LineFilter;
}

function hasLine({ product, hsn, gstBp }: LineFilter) {
  return sql`exists (select 1 from ${billLines} where ${and(
    eq(billLines.billId, id),
    product === undefined ? undefined : eq(productKey, product),
    hsn === undefined ? undefined : eq(billLines.hsn, hsn),
    gstBp === undefined ? undefined : sql`${billLines.gstBp} is ${gstBp}`,
  )})`;
}

/** Newest first. Paged by key, so a page deep in the list costs what the first does. */
export async function listBills(
  db: Db,
  filter: BillFilter,
  after: BillCursor | null,
): Promise<Page<BillRow, BillCursor>> {
  const rows = await db
    .select(rowColumns)
    .from(bills)
    .where(
      and(
        eq(bills.companyId, filter.companyId),
        after ? sql`(${date}, ${entry}) < (${after.date}, ${after.entry})` : undefined,
        matching(bills.search, filter.query ?? ''),
        filter.period && between(date, filter.period.from, filter.period.to),
        filter.status && STATUS_CONDITIONS[filter.status],
        filter.customerId ? eq(bills.customerId, filter.customerId) : undefined,
        filter.line && hasLine(filter.line),
      ),
    )
    .orderBy(desc(date), desc(entry))
    .limit(PAGE_SIZE);
  return pageOf(rows, (last) => ({ date: last.date, entry: last.entry }));
}
