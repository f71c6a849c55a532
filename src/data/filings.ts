// What a GST return and the accountant's register are made from. A return belongs to a GSTIN, across companies.
import { and, between, eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Period } from '@/domain/dates';
import { groupsOf } from '@/domain/groups';
import { gstReturnOf, isMendOf, LARGE_SALE_ABOVE, type Filing, type GstReturn } from '@/domain/gst-return';
import { looksMistyped } from '@/domain/gstin';
import { formatNumber } from '@/domain/numbering';
import { returnPeriods } from '@/domain/periods';
import type { Db } from './database';
import { counted, netSum, netTaxColumns } from './reports';
import { billLines, bills, sellers } from './schema';

const { id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply, interState } = bills;
const ownSeller = and(eq(sellers.companyId, bills.companyId), eq(sellers.version, bills.sellerVersion));
const within = ({ from, to }: Period) => between(date, from, to);

type SellerVersion = typeof sellers.$inferSelect;

/** By the seller frozen onto each document. */
function madeBy(versions: SellerVersion[], period: Period) {
  const ofCompany = (group: [SellerVersion, ...SellerVersion[]]) =>
    and(
      eq(bills.companyId, group[0].companyId),
      inArray(
        bills.sellerVersion,
        group.map((seller) => seller.version),
      ),
      within(period),
    );
  return or(...groupsOf(versions, (seller) => seller.companyId).map(ofCompany)) ?? sql`false`;
}

/** Oldest first. A GSTIN that was mistyped, and later put right in the company's details, is given as put right. */
async function listSellers(db: Db): Promise<SellerVersion[]> {
  const all = await db.select().from(sellers).orderBy(sellers.version);
  return all.map((seller) => {
    const mended = all.find(
      (later) =>
        later.companyId === seller.companyId &&
        later.version > seller.version &&
        isMendOf(seller.gstin, later.gstin),
    );
    return { ...seller, gstin: (mended ?? seller).gstin };
  });
}

/** Nothing from before registration is filed. */
async function filedUnder(db: Db, { gstin, period }: Filing) {
  const filers = (await listSellers(db)).filter(
    (seller) => seller.gstin === gstin && seller.scheme === 'regular',
  );
  return madeBy(filers, period);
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

/** Bills that the portal would reject. A credit note is put right on its bill, so the two are listed once. */
async function listRejected(db: Db, filings: Filing[]) {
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
      mistyped: looksMistyped(document.customerGstin) || document.customerGstin === filing.gstin,
    }));
    found.push(checked.filter(({ lacksHsn, mistyped }) => lacksHsn || mistyped));
  }
  return groupsOf(found.flat(), (document) => document.billId).map(([first]) => first);
}

/** What the portal would reject: the seller's own mistyped GSTIN, and bills. */
export async function listProblems(db: Db, filings: Filing[]) {
  const ownGstins = [...new Set(filings.map(({ gstin }) => gstin))].filter(looksMistyped);
  const rejected = await listRejected(db, filings);
  return { ownGstins, bills: rejected, none: ownGstins.length + rejected.length === 0 };
}

/**
 * Whose documents the company's accountant gets: its own, and other companies' under a GSTIN that it has
 * now or used in the period. One that it held by mistake and never billed under brings in nothing.
 */
async function sellersIn(db: Db, companyId: string, period: Period): Promise<SellerVersion[]> {
  async function withDocuments(versions: SellerVersion[]) {
    const used = [];
    for (const seller of versions) {
      const made = and(madeBy([seller], period), ne(kind, 'estimate'));
      if (await db.select({ id }).from(bills).where(made).limit(1).get()) used.push(seller);
    }
    return used;
  }
  const all = await listSellers(db);
  const versions = all.filter((seller) => seller.companyId === companyId);
  const own = await withDocuments(versions);
  const gstins = [...own, ...versions.slice(-1)].map((seller) => seller.gstin).filter(Boolean);
  const others = all.filter((seller) => seller.companyId !== companyId && gstins.includes(seller.gstin));
  return [...own, ...(await withDocuments(others))];
}

/** Each return period around `period` in which there are bills or notes, with the GSTINs that must file for it. */
export async function listFilings(db: Db, companyId: string, period: Period) {
  const found: { period: Period; gstins: string[] }[] = [];
  for (const part of returnPeriods(period)) {
    const used = await sellersIn(db, companyId, part);
    const filers = used.filter(({ scheme }) => scheme === 'regular');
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
    .where(and(madeBy(await sellersIn(db, companyId, period), period), ne(kind, 'estimate')))
    .groupBy(date, bills.entry, billLines.gstBp)
    .orderBy(date, bills.entry, billLines.gstBp);
}
