import { and, eq, ne, sql } from 'drizzle-orm';
import type { Period } from '@/domain/dates';
import { netTaxColumns, ofParent, ownSeller } from './bill-sql';
import type { Db } from './database';
import { inRegisterOf } from './filers';
import { billLines, bills, sellers } from './schema';

const { id, kind, number, date, grandTotal, customerName, customerGstin, placeOfSupply } = bills;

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
      against: sql<string | null>`iif(${kind} = 'bill', null, ${ofParent('number')})`,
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
    .where(and(await inRegisterOf(db, companyId, period), ne(kind, 'estimate')))
    .groupBy(date, bills.entry, billLines.gstBp)
    .orderBy(date, bills.entry, billLines.gstBp);
}
