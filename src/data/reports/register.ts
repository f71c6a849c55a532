// Documents rate by rate, as an accountant lists them. They are read a day at a time, so that a year is never in memory.
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { ofParent, ownSeller } from '@/data/sales/bill-sql';
import { isFiled, isReturn, ofKinds, signed, withRole } from '@/data/sales/kind-sql';
import { billLines, bills, sellers } from '@/data/schema';
import { isClaimable } from '@/data/stock/stock-sql';
import type { Day, Period } from '@/domain/base/dates';
import type { Role } from '@/domain/parties/role';
import { inRegisterOf } from './filers';

const { id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply } = bills;

/** Bills, purchases, and the returns of both. */
export const isInBooks = ofKinds(({ balance }) => balance !== 0);

/** What is unpaid on a document with no payment noted. No party's balance counts it. */
export const unnoted = sql<number>`iif(${bills.payLater}, 0, ${bills.owed})`;

const netSum = (figure: SQLWrapper) => sql<number>`sum(${signed('balance', figure)})`;

export const netTax = {
  taxable: netSum(billLines.taxable),
  cgst: netSum(billLines.cgst),
  sgst: netSum(billLines.sgst),
  igst: netSum(billLines.igst),
};

export type RegisterRow = Awaited<ReturnType<typeof readRows>>[number];

/** A row for each rate of each document, cancelled ones too. A return's taxable value and tax are negative. */
function readRows(db: Db, these: SQL | undefined) {
  return db
    .select({
      id,
      kind,
      status: bills.status,
      number,
      supplierNumber: bills.supplierNumber,
      date,
      against: sql<string | null>`iif(${isReturn}, ${ofParent('number')}, null)`,
      sellerName: sellers.name,
      sellerGstin: sellers.gstin,
      partyId: bills.customerId,
      customerName,
      customerGstin,
      placeOfSupply,
      sez: bills.sez,
      gstBp: billLines.gstBp,
      /** A credit to a customer that came too late to lower the tax. */
      plainRefund: sql`${isFiled} and ${sellers.scheme} = 'regular' and ${billLines.gstBp} is null`.mapWith(
        Boolean,
      ),
      /** On a purchase, whether its GST can be claimed back. */
      claimable: sql`${isClaimable}`.mapWith(Boolean),
      ...netTax,
      roundOff: bills.roundOff,
      grandTotal,
      unnoted,
    })
    .from(bills)
    .innerJoin(sellers, ownSeller)
    .innerJoin(billLines, eq(billLines.billId, id))
    .where(these)
    .groupBy(date, bills.serial, billLines.gstBp)
    .orderBy(date, bills.serial, billLines.gstBp);
}

/** Gives a reader of one day's bills and credit notes, of every business that the period's register covers. */
export async function openRegister(db: Db, businessId: string, period: Period) {
  const madeOn = await inRegisterOf(db, businessId, period);
  return (day: Day) => readRows(db, and(madeOn(day), isFiled));
}

/** One business's documents of a day, with its customers or with its suppliers. */
export function readDocumentsOn(db: Db, businessId: string, day: Day, role: Role) {
  return readRows(db, and(eq(bills.businessId, businessId), eq(date, day), withRole(role), isInBooks));
}
