// Whose documents go into a return or a register. A return belongs to a GSTIN, across companies.
import { and, between, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { Period } from '@/domain/dates';
import { groupsOf } from '@/domain/groups';
import { isMendOf, type Filing } from '@/domain/gst-return';
import { returnPeriods } from '@/domain/periods';
import type { Db } from './database';
import { bills, sellers } from './schema';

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
      between(bills.date, period.from, period.to),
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
export async function filedUnder(db: Db, { gstin, period }: Filing) {
  const filers = (await listSellers(db)).filter(
    (seller) => seller.gstin === gstin && seller.scheme === 'regular',
  );
  return madeBy(filers, period);
}

/**
 * Whose documents the company's accountant gets: its own, and other companies' under a GSTIN that it has
 * now or used in the period. One that it held by mistake and never billed under brings in nothing.
 */
async function sellersIn(db: Db, companyId: string, period: Period): Promise<SellerVersion[]> {
  async function withDocuments(versions: SellerVersion[]) {
    const used = [];
    for (const seller of versions) {
      const made = and(madeBy([seller], period), ne(bills.kind, 'estimate'));
      if (await db.select({ id: bills.id }).from(bills).where(made).limit(1).get()) used.push(seller);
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

/** The documents that belong in the company's register. */
export async function inRegisterOf(db: Db, companyId: string, period: Period) {
  return madeBy(await sellersIn(db, companyId, period), period);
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
