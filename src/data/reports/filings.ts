// What a GST return is made from, and what the portal would reject in it.
import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { netSum, netTaxColumns, ofParent } from '@/data/sales/bill-sql';
import { isFiled, isReturn } from '@/data/sales/kind-sql';
import { billLines, bills } from '@/data/schema';
import { groupsOf } from '@/domain/base/groups';
import { formatNumber } from '@/domain/business/numbering';
import {
  gstReturnOf,
  LARGE_SALE_ABOVE,
  type Filing,
  type GstReturn,
  type IssuedSeries,
} from '@/domain/gst/gst-return';
import { looksMistyped } from '@/domain/gst/gstin';
import { filedUnder } from './filers';

const { id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply, interState } = bills;

const inReturns = and(isFiled, eq(bills.status, 'final'));

/** A credit note goes where its bill went. */
const saleTotal = sql`iif(${isReturn}, ${ofParent('grandTotal')}, ${grandTotal})`;
const itemised = sql`(${customerGstin} <> '' or ${interState} and ${saleTotal} > ${sql.raw(String(LARGE_SALE_ABOVE))})`;

export async function readGstReturn(db: Db, filing: Filing): Promise<GstReturn> {
  const filed = await filedUnder(db, filing);
  const documents = await db
    .select({ id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply })
    .from(bills)
    .where(and(filed, inReturns, itemised))
    .orderBy(date, bills.serial);

  const { hsn, unit, gstBp } = billLines;
  const documentId = sql<string | null>`iif(${itemised}, ${id}, null)`;
  const supplies = await db
    .select({
      documentId,
      registered: sql`${customerGstin} <> ''`.mapWith(Boolean),
      interState,
      placeOfSupply,
      hsn,
      unit,
      gstBp: sql<number>`${gstBp}`,
      name: sql<string>`min(${billLines.name})`,
      qtyMilli: netSum(billLines.qtyMilli),
      ...netTaxColumns,
    })
    .from(bills)
    .innerJoin(billLines, eq(billLines.billId, id))
    // A line without a rate is a refund that came too late to lower the tax.
    .where(and(filed, inReturns, isNotNull(gstBp)))
    .groupBy(documentId, placeOfSupply, gstBp, hsn, unit);

  return gstReturnOf(filing, documents, supplies, await issuedSeries(db, filed));
}

/** Each unbroken run of numbers by itself, since the owner can raise the next number. */
async function issuedSeries(db: Db, filed: SQL): Promise<IssuedSeries[]> {
  const { series, seq, status } = bills;
  const run = sql`${seq} - dense_rank() over (partition by ${series} order by ${seq})`.as('run');
  const issued = db
    .select({ kind, series, seq, status, run })
    .from(bills)
    .where(and(filed, isFiled))
    .as('issued');
  const runs = await db
    .select({
      kind: issued.kind,
      name: issued.series,
      first: sql<number>`min(${issued.seq})`,
      last: sql<number>`max(${issued.seq})`,
      count: sql<number>`count(*)`,
      cancelled: sql<number>`sum(${issued.status} = 'cancelled')`,
    })
    .from(issued)
    .groupBy(issued.series, sql`run`);
  return runs.map((row) => ({
    ...row,
    first: formatNumber(row.name, row.first),
    last: formatNumber(row.name, row.last),
  }));
}

/** Bills that the portal would reject. A credit note is put right on its bill, so the two are listed once. */
async function listRejected(db: Db, filings: Filing[]) {
  const found = [];
  for (const filing of filings) {
    const registered = await db
      .select({
        id,
        billId: sql<string>`iif(${isReturn}, ${bills.parentId}, ${id})`,
        number,
        customerName,
        customerGstin,
        lacksHsn: sql`max(${billLines.hsn} = '')`.mapWith(Boolean),
      })
      .from(bills)
      .innerJoin(billLines, eq(billLines.billId, id))
      .where(and(await filedUnder(db, filing), inReturns, ne(customerGstin, ''), isNotNull(billLines.gstBp)))
      .groupBy(date, bills.serial);
    // Two businesses come to share numbers only when a mistyped GSTIN is put right.
    const lastWith = new Map(registered.map((document) => [document.number, document]));
    const checked = registered.map((document) => ({
      ...document,
      repeated: lastWith.get(document.number) !== document,
      mistyped: looksMistyped(document.customerGstin) || document.customerGstin === filing.gstin,
    }));
    found.push(checked.filter(({ lacksHsn, mistyped, repeated }) => lacksHsn || mistyped || repeated));
  }
  return groupsOf(found.flat(), (document) => document.billId).map(([first]) => first);
}

/** What the portal would reject: the seller's own mistyped GSTIN, and bills. */
export async function listProblems(db: Db, filings: Filing[]) {
  const ownGstins = [...new Set(filings.map(({ gstin }) => gstin))].filter(looksMistyped);
  const rejected = await listRejected(db, filings);
  return { ownGstins, bills: rejected, none: ownGstins.length + rejected.length === 0 };
}
