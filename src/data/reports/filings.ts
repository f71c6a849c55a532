// What a GST return is made from.
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { netSum, netTaxColumns, ofParent } from '@/data/sales/bill-sql';
import { isIssued, isReturn } from '@/data/sales/kind-sql';
import { billLines, bills } from '@/data/schema';
import { formatNumber } from '@/domain/business/numbering';
import {
  gstReturnOf,
  LARGE_SALE_ABOVE,
  type Filing,
  type GstReturn,
  type IssuedSeries,
} from '@/domain/gst/gst-return';
import { filedUnder, inReturns } from './filers';

const { id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply, interState } = bills;

/** A credit note is filed in the same section as its bill, so the bill's total decides. */
const saleTotal = sql`iif(${isReturn}, ${ofParent('grandTotal')}, ${grandTotal})`;
const itemised = sql`(${customerGstin} <> '' or ${interState} and ${saleTotal} > ${sql.raw(String(LARGE_SALE_ABOVE))})`;

export async function readGstReturn(db: Db, filing: Filing): Promise<GstReturn> {
  const filed = await filedUnder(db, filing);
  const documents = await db
    .select({
      id,
      kind,
      number,
      date,
      grandTotal,
      customerName,
      customerGstin,
      placeOfSupply,
      sez: bills.sez,
    })
    .from(bills)
    .where(and(filed, inReturns, itemised))
    .orderBy(date, bills.serial);

  const { hsn, unit, gstBp, isCharge } = billLines;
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
      // A charge adds to its main item's value, and not to its quantity.
      name: sql<string>`ifnull(min(iif(${isCharge}, null, ${billLines.name})), min(${billLines.name}))`,
      qtyMilli: netSum(sql`iif(${isCharge}, 0, ${billLines.qtyMilli})`),
      ...netTaxColumns,
    })
    .from(bills)
    .innerJoin(billLines, eq(billLines.billId, id))
    // A line without a rate is a refund that came too late to lower the tax.
    .where(and(filed, inReturns, isNotNull(gstBp)))
    .groupBy(documentId, placeOfSupply, gstBp, hsn, unit);

  return gstReturnOf(filing, documents, supplies, await issuedSeries(db, filed));
}

/** One row for each unbroken run of numbers. A series can have gaps, since the owner can raise the next number. */
async function issuedSeries(db: Db, filed: SQL): Promise<IssuedSeries[]> {
  const { series, seq, status } = bills;
  const run = sql`${seq} - dense_rank() over (partition by ${series}, ${kind} order by ${seq})`.as('run');
  const issued = db
    .select({ kind, series, seq, status, run })
    .from(bills)
    .where(and(filed, isIssued))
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
    .groupBy(issued.series, issued.kind, sql`run`);
  return runs.map((row) => ({
    ...row,
    first: formatNumber(row.name, row.first),
    last: formatNumber(row.name, row.last),
  }));
}
