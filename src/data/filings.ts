// What a GST return and the accountant's register are made from. A return belongs to a GSTIN, across companies.
import { and, between, eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Period } from '@/domain/dates';
import { gstReturnOf, LARGE_SALE_ABOVE, type Filing, type GstReturn } from '@/domain/gst-return';
import { looksMistyped } from '@/domain/gstin';
import { formatNumber } from '@/domain/numbering';
import { returnPeriods } from '@/domain/periods';
import type { Db } from './database';
import { counted, netSum, netTaxColumns } from './reports';
import { billLines, bills, sellers } from './schema';

const { id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply, interState } = bills;
const ownSeller = and(eq(sellers.companyId, bills.companyId), eq(sellers.version, bills.sellerVersion));
const within = ({ from, to }: Period) => between(date, from, to);

/** By the seller frozen onto each bill, so nothing from before registration is filed. */
async function filedUnder(db: Db, { gstin, period }: Filing) {
  const versions = await db
    .select()
    .from(sellers)
    .where(and(eq(sellers.gstin, gstin), eq(sellers.scheme, 'regular')));
  const ofCompany = (companyId: string) =>
    and(
      eq(bills.companyId, companyId),
      inArray(
        bills.sellerVersion,
        versions.filter((seller) => seller.companyId === companyId).map((seller) => seller.version),
      ),
      within(period),
    );
  return or(...[...new Set(versions.map((seller) => seller.companyId))].map(ofCompany)) ?? sql`false`;
}

const original = alias(bills, 'original');
/** A credit note goes where its bill went. */
const saleTotal = sql`iif(${kind} = 'bill', ${grandTotal}, (select ${original.grandTotal} from ${bills} as ${original} where ${original.id} = ${bills.parentId}))`;
const itemised = sql`(${customerGstin} <> '' or ${interState} and ${saleTotal} > ${sql.raw(String(LARGE_SALE_ABOVE))})`;

export async function readGstReturn(db: Db, filing: Filing): Promise<GstReturn> {
  const filed = await filedUnder(db, filing);
  const documents = await db
    .select({ id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply })
    .from(bills)
    .where(and(filed, counted, itemised))
    .orderBy(date, bills.entry);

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
    .where(and(filed, counted, isNotNull(gstBp)))
    .groupBy(documentId, placeOfSupply, gstBp, hsn, unit);

  const series = await db
    .select({
      kind,
      name: bills.series,
      first: sql<number>`min(${bills.seq})`,
      last: sql<number>`max(${bills.seq})`,
      count: sql<number>`count(*)`,
      cancelled: sql<number>`sum(${bills.status} = 'cancelled')`,
    })
    .from(bills)
    .where(and(filed, ne(kind, 'estimate')))
    .groupBy(bills.series);

  const issued = series.map((row) => ({
    ...row,
    first: formatNumber(row.name, row.first),
    last: formatNumber(row.name, row.last),
  }));
  return gstReturnOf(filing, documents, supplies, issued);
}

/** What the portal would reject, each with the bill on which it is put right. */
export async function listProblems(db: Db, filings: Filing[]) {
  const found = [];
  for (const filing of filings) {
    const registered = await db
      .select({
        id,
        billId: sql<string>`iif(${kind} = 'bill', ${id}, ${bills.parentId})`,
        number,
        customerName,
        customerGstin,
        lacksHsn: sql`max(${billLines.hsn} = '')`.mapWith(Boolean),
      })
      .from(bills)
      .innerJoin(billLines, eq(billLines.billId, id))
      .where(and(await filedUnder(db, filing), counted, ne(customerGstin, ''), isNotNull(billLines.gstBp)))
      .groupBy(date, bills.entry);
    const checked = registered.map((document) => ({
      ...document,
      mistyped: looksMistyped(document.customerGstin),
    }));
    found.push(checked.filter(({ lacksHsn, mistyped }) => lacksHsn || mistyped));
  }
  return found.flat();
}

/** The company, and any other that has billed under one of its GSTINs. */
async function withSameGstin(db: Db, companyId: string): Promise<string[]> {
  const own = db
    .select({ gstin: sellers.gstin })
    .from(sellers)
    .where(and(eq(sellers.companyId, companyId), ne(sellers.gstin, '')));
  const others = await db
    .selectDistinct({ id: sellers.companyId })
    .from(sellers)
    .where(inArray(sellers.gstin, own));
  return [...new Set([companyId, ...others.map((other) => other.id)])];
}

/** Each return period around `period` in which there are bills or notes, with the GSTINs that must file for it. */
export async function listFilings(db: Db, companyId: string, period: Period) {
  const companyIds = await withSameGstin(db, companyId);
  const versions = await db.select().from(sellers).where(inArray(sellers.companyId, companyIds));
  const ownGstins = versions.filter((seller) => seller.companyId === companyId).map((seller) => seller.gstin);
  const found: { period: Period; gstins: string[] }[] = [];
  for (const part of returnPeriods(period)) {
    const used = [];
    for (const seller of versions) {
      const [any] = await db
        .select({ id })
        .from(bills)
        .where(
          and(
            eq(bills.companyId, seller.companyId),
            eq(bills.sellerVersion, seller.version),
            within(part),
            ne(kind, 'estimate'),
          ),
        )
        .limit(1);
      if (any) used.push(seller);
    }
    const filers = used.filter(({ scheme, gstin }) => scheme === 'regular' && ownGstins.includes(gstin));
    if (used.length > 0)
      found.push({ period: part, gstins: [...new Set(filers.map((seller) => seller.gstin))] });
  }
  return found;
}

export type RegisterRow = Awaited<ReturnType<typeof readRegister>>[number];

/** A row for each rate of each bill and credit note, cancelled ones too. A note's figures are negative. */
export async function readRegister(db: Db, companyId: string, period: Period) {
  return db
    .select({
      id,
      kind,
      status: bills.status,
      number,
      date,
      against: sql<
        string | null
      >`iif(${kind} = 'bill', null, (select ${original.number} from ${bills} as ${original} where ${original.id} = ${bills.parentId}))`,
      sellerName: sellers.name,
      sellerGstin: sellers.gstin,
      customerName,
      customerGstin,
      placeOfSupply,
      gstBp: billLines.gstBp,
      ...netTaxColumns,
      roundOff: bills.roundOff,
      grandTotal,
    })
    .from(bills)
    .innerJoin(sellers, ownSeller)
    .innerJoin(billLines, eq(billLines.billId, id))
    .where(
      and(inArray(bills.companyId, await withSameGstin(db, companyId)), within(period), ne(kind, 'estimate')),
    )
    .groupBy(date, bills.entry, billLines.gstBp)
    .orderBy(date, bills.entry, billLines.gstBp);
}
