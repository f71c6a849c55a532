// Whose documents go into a return or a register. A return belongs to a GSTIN, across businesses.
import { and, between, eq, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { isFiled } from '@/data/sales/kind-sql';
import { bills, sellers } from '@/data/schema';
import type { Period } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { returnPeriods } from '@/domain/base/periods';
import { isGstinCorrection, type Filing } from '@/domain/gst/gst-return';

type SellerVersion = typeof sellers.$inferSelect;

/** By the seller frozen onto each document. */
function madeBy(versions: SellerVersion[], period: Period) {
  const ofBusiness = (group: [SellerVersion, ...SellerVersion[]]) =>
    and(
      eq(bills.businessId, group[0].businessId),
      inArray(
        bills.sellerVersion,
        group.map((seller) => seller.version),
      ),
      between(bills.date, period.from, period.to),
    );
  return or(...groupsOf(versions, (seller) => seller.businessId).map(ofBusiness)) ?? sql`false`;
}

/** Oldest first. A GSTIN that was mistyped, and later put right in the business's details, is given as put right. */
async function listSellers(db: Db): Promise<SellerVersion[]> {
  const all = await db.select().from(sellers).orderBy(sellers.version);
  return all.map((seller) => {
    const mended = all.find(
      (later) =>
        later.businessId === seller.businessId &&
        later.version > seller.version &&
        isGstinCorrection(seller.gstin, later.gstin),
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
 * Whose documents the business's accountant gets: its own, and other businesses' under a GSTIN that it has
 * now or used in the period. One that it held by mistake and never billed under brings in nothing.
 */
async function sellersIn(db: Db, businessId: string, period: Period): Promise<SellerVersion[]> {
  async function withDocuments(versions: SellerVersion[]) {
    const used = [];
    for (const seller of versions) {
      const made = and(madeBy([seller], period), isFiled);
      if (await db.select({ id: bills.id }).from(bills).where(made).limit(1).get()) used.push(seller);
    }
    return used;
  }
  const all = await listSellers(db);
  const versions = all.filter((seller) => seller.businessId === businessId);
  const own = await withDocuments(versions);
  const gstins = [...own, ...versions.slice(-1)].map((seller) => seller.gstin).filter(Boolean);
  const others = all.filter((seller) => seller.businessId !== businessId && gstins.includes(seller.gstin));
  return [...own, ...(await withDocuments(others))];
}

/** The documents that belong in the business's register. */
export async function inRegisterOf(db: Db, businessId: string, period: Period) {
  return madeBy(await sellersIn(db, businessId, period), period);
}

/** Each return period around `period` in which there are bills or notes, with the GSTINs that must file for it. */
export async function listFilings(db: Db, businessId: string, period: Period) {
  const found: { period: Period; gstins: string[] }[] = [];
  for (const part of returnPeriods(period)) {
    const used = await sellersIn(db, businessId, part);
    const filers = used.filter(({ scheme }) => scheme === 'regular');
    if (used.length > 0)
      found.push({ period: part, gstins: [...new Set(filers.map((seller) => seller.gstin))] });
  }
  return found;
}
