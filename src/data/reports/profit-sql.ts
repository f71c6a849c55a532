// The rows that profit is summed from. Each is rounded by itself, so that any grouping of them adds up to the whole.
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { counted } from '@/data/sales/bill-sql';
import { isReturn, signed, withRole } from '@/data/sales/kind-sql';
import { bills, stockNotes } from '@/data/schema';
import { costOn, lineCost, stockQuantity } from '@/data/stock/stock-sql';
import type { Period } from '@/domain/base/dates';

const datedIn = (businessId: string, { from, to }: Period) =>
  and(eq(bills.businessId, businessId), between(bills.date, from, to));

/** Bills and credit notes. */
export const countedIn = (businessId: string, period: Period) =>
  sql`${datedIn(businessId, period)} and ${counted}`;

/** Purchases and their returns. */
export const boughtIn = (businessId: string, period: Period) =>
  sql`${datedIn(businessId, period)} and ${withRole('supplier')} and ${bills.status} = 'final'`;

export const atCost = (qtyMilli: SQL, paise = sql`costs.paise`, perMilli = sql`costs.qtyMilli`) =>
  sql<number>`cast(round(1.0 * ${qtyMilli} * ${paise} / ${perMilli}) as integer)`;

const saleDay = sql`iif(${isReturn}, (select date from bills as sale where sale.id = bills.parentId), bills.date)`;

/**
 * A row, named `sold`, for each line of `these` bills and credit notes. Its `cost` is null if it has none.
 * The offset keeps SQLite from looking the cost up again for each sum that uses it.
 */
export const soldLines = (these: SQL): SQL => sql`(
  select bills.date, bills.entry as serial, bill_lines.productId, bill_lines.name, bill_lines.isCharge,
    ${signed('sales', sql`bill_lines.qtyMilli`)} as qtyMilli, bill_lines.unit,
    ${signed('sales', sql`bill_lines.taxable`)} as sales,
    ${signed('sales', costOn(sql`bill_lines.productId`, saleDay, atCost(stockQuantity)))} as cost
  from bills cross join bill_lines on bill_lines.billId = bills.id where ${these} limit -1 offset 0) as sold`;

/** A charge, such as for delivery, has no cost to lack. */
export const lacksCost = sql`(sold.cost is null and not sold.isCharge)`;

/** Purchases' lines, with what `lineCost` needs. */
export const boughtLines = sql`bills
  cross join sellers on sellers.companyId = bills.companyId and sellers.version = bills.sellerVersion
  cross join bill_lines on bill_lines.billId = bills.id`;

export const isExtra = sql`not exists (select 1 from products where products.id = bill_lines.productId)`;

export const extrasSum = sql<number>`sum(${signed('purchases', lineCost)})`;

export const lostIn = (businessId: string, { from, to }: Period) =>
  sql`${eq(stockNotes.businessId, businessId)} and ${between(stockNotes.date, from, to)}
    and ${stockNotes.kind} = 'loss' and ${stockNotes.voidedAt} is null`;

export const lossCost = costOn(
  sql`stock_notes.productId`,
  sql`stock_notes.date`,
  atCost(sql`stock_notes.figure`),
);
