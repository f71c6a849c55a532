// Purchases less their returns, with their GST.
import { and, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { shownName } from '@/data/sales/bill-search';
import { signed } from '@/data/sales/kind-sql';
import { bills, customers } from '@/data/schema';
import { isClaimable } from '@/data/stock/stock-sql';
import { sumOf } from '@/domain/base/amounts';
import type { Day, Period } from '@/domain/base/dates';
import type { Kind } from '@/domain/sales/kinds';
import { boughtIn, boughtLines, extrasSum, isExtra } from './profit-sql';

const net = (figure: string) => sql<number>`sum(${signed('purchases', sql.raw(figure))})`;
const lineTax = net('bill_lines.cgst + bill_lines.sgst + bill_lines.igst');

export async function readPurchases(db: Db, businessId: string, period: Period) {
  const total = net('bills.grandTotal');
  const suppliers = await db
    .select({
      /** Null for purchases that name nobody. */
      id: bills.customerId,
      name: customers.name,
      total,
      gst: net('bills.cgst + bills.sgst + bills.igst'),
    })
    .from(bills)
    .leftJoin(customers, sql`${customers.id} = ${bills.customerId}`)
    .where(boughtIn(businessId, period))
    // The plus keeps SQLite off the index by party, which holds every year.
    .groupBy(sql`+${bills.customerId}`)
    .orderBy(sql`${total} desc`, customers.name);
  const rates = await db
    .select({
      gstBp: sql<number | null>`bill_lines.gstBp`,
      taxable: net('bill_lines.taxable'),
      cgst: net('bill_lines.cgst'),
      sgst: net('bill_lines.sgst'),
      igst: net('bill_lines.igst'),
      claimable: sql<number>`ifnull(${lineTax} filter (where ${isClaimable}), 0)`,
    })
    .from(boughtLines)
    .where(boughtIn(businessId, period))
    .groupBy(sql`bill_lines.gstBp`)
    .orderBy(sql`bill_lines.gstBp`);
  return {
    suppliers,
    rates,
    total: sumOf(suppliers, (supplier) => supplier.total),
    gst: sumOf(suppliers, (supplier) => supplier.gst),
    claimable: sumOf(rates, (rate) => rate.claimable),
  };
}

/** Which figure of which purchases. */
export type BoughtFilter =
  | { figure: 'total'; supplierId?: string | null }
  | { figure: 'gst'; gstBp?: number | null; claimable?: boolean }
  | { figure: 'extras' };

function shareOf(filter: BoughtFilter) {
  switch (filter.figure) {
    case 'total': {
      const { supplierId } = filter;
      const these = supplierId === undefined ? undefined : sql`+bills.customerId is ${supplierId}`;
      return { share: signed('purchases', bills.grandTotal), these };
    }
    case 'gst': {
      const { gstBp, claimable } = filter;
      const these = and(
        gstBp === undefined ? sql`bill_lines.cgst + bill_lines.igst <> 0` : sql`bill_lines.gstBp is ${gstBp}`,
        claimable === undefined ? undefined : sql`${isClaimable} = ${Number(claimable)}`,
      );
      return { share: lineTax, these };
    }
    case 'extras':
      return { share: extrasSum, these: isExtra };
  }
}

/** Newest first, each with what it adds to the figure. */
export function listBought(db: Db, businessId: string, period: Period, filter: BoughtFilter) {
  const { share, these } = shareOf(filter);
  return db
    .select({
      id: sql<string>`bills.id`,
      kind: sql<Kind>`bills.kind`,
      date: sql<Day>`bills.date`,
      number: sql<string>`bills.number`,
      supplierNumber: sql<string>`bills.supplierNumber`,
      name: shownName,
      share,
    })
    .from(boughtLines)
    .where(and(boughtIn(businessId, period), these))
    .groupBy(sql`bills.date, bills.entry`)
    .orderBy(sql`bills.date desc, bills.entry desc`);
}
