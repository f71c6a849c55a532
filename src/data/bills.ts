import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Bill } from '@/domain/bill';
import { editLock } from '@/domain/bill-rules';
import type { Company } from '@/domain/company';
import type { Day } from '@/domain/dates';
import { formatNumber, seriesOf } from '@/domain/numbering';
import { ownSeller } from './bill-sql';
import { getCompany } from './companies';
import type { Db } from './database';
import { billLines, bills, revisions, sellers } from './schema';
import { readSeries } from './series';
import { found, param, prepared } from './statements';

export type SavedBill = Bill & typeof bills.$inferSelect;

const { companyId: _company, version: _version, ...sellerColumns } = getTableColumns(sellers);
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
  const original = header.kind === 'creditNote' ? await headerById(db).get({ id: header.parentId }) : null;
  const against = original ? { number: original.number, date: original.date } : null;
  return { ...header, against, lines: await linesById(db).all({ id }) };
}

export async function getBill(db: Db, id: string): Promise<SavedBill> {
  return found(await findBill(db, id));
}

export type Sequel = Pick<SavedBill, 'id' | 'kind' | 'number' | 'grandTotal' | 'roundOff'>;

/**
 * What stands and was made from it, oldest first: a bill's credit notes, an estimate's bill, a cancelled
 * bill's replacement. A bill that was itself replaced gives way to the one that replaced it.
 */
export async function listSequels(db: Db, parentId: string): Promise<Sequel[]> {
  const { id, kind, number, grandTotal, roundOff, status } = bills;
  const made = await db
    .select({ id, kind, number, grandTotal, roundOff, status })
    .from(bills)
    .where(eq(bills.parentId, parentId))
    .orderBy(bills.entry);
  const standing: Sequel[] = [];
  for (const sequel of made) {
    if (sequel.status === 'final') standing.push(sequel);
    else if (sequel.kind === 'bill') standing.push(...(await listSequels(db, sequel.id)));
  }
  return standing;
}

export async function listLiveNotes(db: Db, billId: string): Promise<SavedBill[]> {
  const notes = (await listSequels(db, billId)).filter(({ kind }) => kind === 'creditNote');
  return Promise.all(notes.map(({ id }) => getBill(db, id)));
}

const latest = prepared((db) =>
  db
    .select({ id: bills.id, number: bills.number, date: bills.date, grandTotal: bills.grandTotal })
    .from(bills)
    .where(and(eq(bills.companyId, param('companyId')), eq(bills.kind, 'bill')))
    .orderBy(desc(bills.entry))
    .limit(1),
);

export async function latestBill(db: Db, companyId: string) {
  return (await latest(db).get({ companyId })) ?? null;
}

/** The number that the next bill of that day will get. */
export async function nextBillNumber(db: Db, company: Company, day: Day): Promise<string> {
  const name = seriesOf(company, 'bill', day);
  return formatNumber(name, (await readSeries(db, company.id, name)).next);
}

export async function getEditLock(db: Db, bill: Bill) {
  const isLatest = (await latestBill(db, bill.companyId))?.id === bill.id;
  return editLock(bill, {
    isLatest,
    hasSequel: (await listSequels(db, bill.id)).length > 0,
    sellerNow: await getCompany(db, bill.companyId),
  });
}

/** Newest first. */
export function listRevisions(db: Db, billId: string) {
  return db.select().from(revisions).where(eq(revisions.billId, billId)).orderBy(desc(revisions.revision));
}
