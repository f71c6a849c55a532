// Whose documents go into a return or a register. A return belongs to a GSTIN, across businesses.
import { and, between, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { isFiled, isIssued, ofKinds } from '@/data/sales/kind-sql';
import { bills, sellers } from '@/data/schema';
import type { Day, Period } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { returnPeriods } from '@/domain/base/periods';
import { isGstinCorrection, type Filing } from '@/domain/gst/gst-return';
import { looksMistyped } from '@/domain/gst/gstin';
import type { Scheme } from '@/domain/gst/tax';

type SellerVersion = typeof sellers.$inferSelect;

export const inReturns = and(isFiled, eq(bills.status, 'final'));

/** Documents of the period that were saved under one of these versions of a business's details. */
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

const anyBill = async (db: Db, such: SQL | undefined) =>
  (await db.select({ id: bills.id }).from(bills).where(such).limit(1).get()) !== undefined;

/** Oldest first. A GSTIN that was mistyped, and later put right in the business's details, is given as put right. */
async function listSellers(db: Db): Promise<SellerVersion[]> {
  const all = await db.select().from(sellers).orderBy(sellers.version);
  return all.map((seller) => {
    const corrected = all.find(
      (later) =>
        later.businessId === seller.businessId &&
        later.version > seller.version &&
        isGstinCorrection(seller.gstin, later.gstin),
    );
    return { ...seller, gstin: (corrected ?? seller).gstin };
  });
}

/** The documents of a return. Those made before the business registered are left out. */
export async function filedUnder(db: Db, { gstin, period }: Filing, scheme: Scheme = 'regular') {
  const filers = (await listSellers(db)).filter(
    (seller) => seller.gstin === gstin && seller.scheme === scheme,
  );
  return madeBy(filers, period);
}

/**
 * Whose documents the business's accountant gets: its own, and those of other businesses with a GSTIN that it has
 * now or billed under in the period.
 */
async function sellersIn(
  db: Db,
  businessId: string,
  period: Period,
  such = isIssued,
): Promise<SellerVersion[]> {
  async function withDocuments(versions: SellerVersion[]) {
    const used = [];
    for (const seller of versions) {
      if (await anyBill(db, and(madeBy([seller], period), such))) used.push(seller);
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

/** The documents that belong in the business's register for the period, a day at a time. */
export async function inRegisterOf(db: Db, businessId: string, period: Period) {
  const versions = await sellersIn(db, businessId, period);
  return (day: Day) => madeBy(versions, { from: day, to: day });
}

/** The GSTINs in that scheme under which something was sold or bought in the period. */
export async function listTraders(db: Db, businessId: string, period: Period, scheme: Scheme) {
  const traded = sql`${bills.status} = 'final' and ${ofKinds(({ balance }) => balance !== 0)}`;
  const versions = await sellersIn(db, businessId, period, traded);
  return [...new Set(versions.filter((seller) => seller.scheme === scheme).map(({ gstin }) => gstin))];
}

/** A mistyped GSTIN is nobody's, so once its bills are cancelled it has no return. */
async function mustFile(db: Db, seller: SellerVersion, period: Period): Promise<boolean> {
  if (seller.scheme !== 'regular') return false;
  return !looksMistyped(seller.gstin) || anyBill(db, and(madeBy([seller], period), inReturns));
}

/** Each return period around `period` in which there are bills, notes or challans, with the GSTINs that must file for it. */
export async function listFilings(db: Db, businessId: string, period: Period) {
  const found: { period: Period; gstins: string[] }[] = [];
  for (const part of returnPeriods(period)) {
    const used = await sellersIn(db, businessId, part);
    const gstins = new Set<string>();
    for (const seller of used) if (await mustFile(db, seller, part)) gstins.add(seller.gstin);
    if (used.length > 0) found.push({ period: part, gstins: [...gstins] });
  }
  return found;
}
