// Sums of the figures stored on bills, less those on credit notes.
import { and, desc, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { hasTakings, moneyByMethod, type MoneyFlows } from '@/data/money/takings';
import { netSum, netTaxColumns, soldItem } from '@/data/sales/bill-sql';
import { ofKinds } from '@/data/sales/kind-sql';
import { billLines, bills, customers } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import type { Day, Period } from '@/domain/base/dates';
import { METHODS, type Method } from '@/domain/money/payments';
import type { DaySales, Takings } from '@/domain/reports/report';
import { countedIn } from './profit-sql';

const TOP = 10;

function salesByDay(db: Db, businessId: string, period: Period): Promise<DaySales[]> {
  const sumWhere = (figure: SQLWrapper, condition: SQL) => sql<number>`sum(iif(${condition}, ${figure}, 0))`;
  const [isBill, isNote] = [ofKinds(({ sales }) => sales > 0), ofKinds(({ sales }) => sales < 0)];
  return db
    .select({
      date: bills.date,
      bills: sumWhere(sql`1`, isBill),
      billed: sumWhere(bills.grandTotal, isBill),
      notes: sumWhere(sql`1`, isNote),
      returned: sumWhere(bills.grandTotal, isNote),
      due: sumWhere(bills.owed, sql`${bills.payLater}`),
      unmarked: sumWhere(bills.owed, sql`not ${bills.payLater}`),
    })
    .from(bills)
    .where(countedIn(businessId, period))
    .groupBy(bills.date)
    .orderBy(bills.date);
}

/** A day's sales, paid or not, net of returns. */
export async function salesOn(
  db: Db,
  businessId: string,
  day: Day,
): Promise<{ count: number; total: number }> {
  const [sales] = await salesByDay(db, businessId, { from: day, to: day });
  return { count: sales?.bills ?? 0, total: sales ? sales.billed - sales.returned : 0 };
}

function bestSellers(db: Db, businessId: string, period: Period) {
  const { taxable, cgst, sgst, igst, qtyMilli, name, unit } = billLines;
  const amount = netSum(sql`${taxable} + ${cgst} + ${sgst} + ${igst}`).as('amount');
  return db
    .select({ key: soldItem, name, unit, qtyMilli: netSum(qtyMilli), amount })
    .from(bills)
    .innerJoin(billLines, eq(billLines.billId, bills.id))
    .where(and(countedIn(businessId, period), eq(billLines.isCharge, false)))
    .groupBy(soldItem, unit)
    .having(sql`amount > 0`)
    .orderBy(desc(amount), name)
    .limit(TOP);
}

function topCustomers(db: Db, businessId: string, period: Period) {
  const amount = netSum(bills.grandTotal).as('amount');
  const top = db
    .select({ customerId: bills.customerId, amount })
    .from(bills)
    // The plus keeps SQLite on the index by date; the one by customer holds every year.
    .where(and(countedIn(businessId, period), isNotNull(sql`+${bills.customerId}`)))
    .groupBy(sql`+${bills.customerId}`)
    .having(sql`amount > 0`)
    .orderBy(desc(amount))
    .limit(TOP)
    .as('top');
  return db
    .select({ id: customers.id, name: customers.name, phone: customers.phone, amount: top.amount })
    .from(top)
    .innerJoin(customers, eq(customers.id, top.customerId))
    .orderBy(desc(top.amount), customers.name);
}

function taxByCode(db: Db, businessId: string, period: Period) {
  const { hsn, gstBp } = billLines;
  return db
    .select({ hsn, gstBp, ...netTaxColumns })
    .from(bills)
    .innerJoin(billLines, eq(billLines.billId, bills.id))
    .where(countedIn(businessId, period))
    .groupBy(hsn, gstBp)
    .orderBy(hsn, gstBp);
}

async function takingsOf(db: Db, businessId: string, period: Period): Promise<Takings> {
  const money = await moneyByMethod(db, businessId, period);
  const byMethod = (flow: keyof MoneyFlows) =>
    Object.fromEntries(METHODS.map((method) => [method, money[method][flow]])) as Record<Method, number>;
  return { ...byMethod('net'), paidOut: byMethod('out') };
}

export type Report = Awaited<ReturnType<typeof readReport>>;

export async function readReport(db: Db, businessId: string, period: Period) {
  const days = await salesByDay(db, businessId, period);
  const total = (figure: Exclude<keyof DaySales, 'date'>) => sumOf(days, (day) => day[figure]);
  return {
    period,
    days,
    bills: total('bills'),
    notes: total('notes'),
    billed: total('billed'),
    returned: total('returned'),
    net: total('billed') - total('returned'),
    due: total('due'),
    unmarked: total('unmarked'),
    ...(await takingsOf(db, businessId, period)),
    hasTakings: await hasTakings(db, { businessId, period }),
    products: await bestSellers(db, businessId, period),
    customers: await topCustomers(db, businessId, period),
    taxes: await taxByCode(db, businessId, period),
  };
}
