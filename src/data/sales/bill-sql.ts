// Conditions and sums that several queries on bills share.
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { billLines, bills, sellers } from '@/data/schema';
import { ofKinds, signed } from './kind-sql';

/** Joins a bill to its seller as it was on the day. */
export const ownSeller = and(
  eq(sellers.businessId, bills.businessId),
  eq(sellers.version, bills.sellerVersion),
);

const parent = alias(bills, 'parent');

/** A column of the bill that a credit note names. */
export const ofParent = (column: 'number' | 'grandTotal') =>
  sql`(select ${parent[column]} from ${bills} as ${parent} where ${parent.id} = ${bills.parentId})`;

/** What counts in sales. Drafts are in a table of their own. */
export const counted = sql`${bills.status} = 'final' and ${ofKinds(({ sales }) => sales !== 0)}`;

/** A cancelled bill can be owed too, if it has refunded more than it took. */
const isOwed = sql`${bills.owed} > 0 and ${bills.status} = 'final'`;
export const isDue = and(isOwed, eq(bills.payLater, true));
export const isUnmarked = and(isOwed, eq(bills.payLater, false));

/** What a line sold: its product, or its name if it was used once. */
export const soldItem = sql<string>`coalesce(${billLines.productId}, ${billLines.name})`;

/** Bills less credit notes. */
export const netSum = (figure: SQLWrapper) => sql<number>`sum(${signed('sales', figure)})`;

export const netTaxColumns = {
  taxable: netSum(billLines.taxable),
  cgst: netSum(billLines.cgst),
  sgst: netSum(billLines.sgst),
  igst: netSum(billLines.igst),
};
