import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import { readSeries } from '@/data/business/series';
import type { Db } from '@/data/db/database';
import { found, param, prepared } from '@/data/db/statements';
import { billLines, bills, revisions, sellers } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import type { Business } from '@/domain/business/business';
import { formatNumber, seriesOf } from '@/domain/business/numbering';
import type { Bill } from '@/domain/sales/bill';
import { editLock } from '@/domain/sales/bill-rules';
import { rulesOf } from '@/domain/sales/kinds';
import { ownSeller } from './bill-sql';

export type SavedBill = Bill & typeof bills.$inferSelect;

const { businessId: _business, version: _version, ...sellerColumns } = getTableColumns(sellers);
const { billId: _bill, position: _position, ...lineColumns } = getTableColumns(billLines);

const headerById = prepared((db) =>
  db
    .select({ ...getTableColumns(bills), seller: sellerColumns })
    .from(bills)
    .innerJoin(sellers, ownSeller)
    .where(eq(bills.id, param('id'))),
);

const linesById = prepared((db) =>
  db
    .select(lineColumns)
    .from(billLines)
    .where(eq(billLines.billId, param('id')))
    .orderBy(billLines.position),
);

export async function findBill(db: Db, id: string): Promise<SavedBill | undefined> {
  const header = await headerById(db).get({ id });
  if (!header) return undefined;
  const original = rulesOf(header).isReturn ? await headerById(db).get({ id: header.parentId }) : null;
  const against = original ? { number: original.number, date: original.date } : null;
  return { ...header, against, lines: await linesById(db).all({ id }) };
}

export async function getBill(db: Db, id: string): Promise<SavedBill> {
  return found(await findBill(db, id));
}

export type DerivedDocument = Pick<SavedBill, 'id' | 'kind' | 'number' | 'grandTotal' | 'roundOff'>;

/**
 * The documents that were made from this one and are not cancelled, oldest first: a bill's credit notes, an
 * estimate's bill, a cancelled bill's replacement. If such a bill was replaced in turn, its replacement is listed.
 */
export async function listDerivedDocuments(db: Db, parentId: string): Promise<DerivedDocument[]> {
  const { id, kind, number, grandTotal, roundOff, status } = bills;
  const made = await db
    .select({ id, kind, number, grandTotal, roundOff, status })
    .from(bills)
    .where(eq(bills.parentId, parentId))
    .orderBy(bills.serial);
  const live: DerivedDocument[] = [];
  for (const child of made) {
    if (child.status === 'final') live.push(child);
    else if (!rulesOf(child).isReturn) live.push(...(await listDerivedDocuments(db, child.id)));
  }
  return live;
}

export async function listLiveNotes(db: Db, billId: string): Promise<SavedBill[]> {
  const notes = (await listDerivedDocuments(db, billId)).filter((child) => rulesOf(child).isReturn);
  return Promise.all(notes.map(({ id }) => getBill(db, id)));
}

const latest = prepared((db) =>
  db
    .select({ id: bills.id, number: bills.number, date: bills.date, grandTotal: bills.grandTotal })
    .from(bills)
    .where(and(eq(bills.businessId, param('businessId')), eq(bills.kind, 'bill')))
    .orderBy(desc(bills.serial))
    .limit(1),
);

export async function latestBill(db: Db, businessId: string) {
  return (await latest(db).get({ businessId })) ?? null;
}

/** The number that the next bill of that day will get. */
export async function nextBillNumber(db: Db, business: Business, day: Day): Promise<string> {
  const name = seriesOf(business, 'bill', day);
  return formatNumber(name, (await readSeries(db, business.id, name)).next);
}

export async function getEditLock(db: Db, bill: Bill) {
  const isLatest = (await latestBill(db, bill.businessId))?.id === bill.id;
  return editLock(bill, {
    isLatest,
    hasDerived: (await listDerivedDocuments(db, bill.id)).length > 0,
    sellerNow: await getBusiness(db, bill.businessId),
  });
}

/** Newest first. */
export function listRevisions(db: Db, billId: string) {
  return db.select().from(revisions).where(eq(revisions.billId, billId)).orderBy(desc(revisions.revision));
}
