import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { netTaxColumns, ofParent, ownSeller } from '@/data/sales/bill-sql';
import { isFiled, isReturn } from '@/data/sales/kind-sql';
import { billLines, bills, sellers } from '@/data/schema';
import type { Period } from '@/domain/base/dates';
import { inRegisterOf } from './filers';

const { id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply } = bills;

export type RegisterRow = Awaited<ReturnType<typeof readRegister>>[number];

/** A row for each rate of each bill and credit note, cancelled ones too. A note's figures are negative. */
export async function readRegister(db: Db, businessId: string, period: Period) {
  return db
    .select({
      id,
      kind,
      status: bills.status,
      number,
      date,
      against: sql<string | null>`iif(${isReturn}, ${ofParent('number')}, null)`,
      sellerName: sellers.name,
      sellerGstin: sellers.gstin,
      customerName,
      customerGstin,
      placeOfSupply,
      gstBp: billLines.gstBp,
      /** A credit that came too late to lower the tax. */
      plainRefund: sql`${sellers.scheme} = 'regular' and ${billLines.gstBp} is null`.mapWith(Boolean),
      ...netTaxColumns,
      roundOff: bills.roundOff,
      grandTotal,
    })
    .from(bills)
    .innerJoin(sellers, ownSeller)
    .innerJoin(billLines, eq(billLines.billId, id))
    .where(and(await inRegisterOf(db, businessId, period), isFiled))
    .groupBy(date, bills.serial, billLines.gstBp)
    .orderBy(date, bills.serial, billLines.gstBp);
}
