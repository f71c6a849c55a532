// What GSTR-3B and CMP-08 ask for, and what to tell the owner about a GSTR-1 before it is exported.
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { isReturn, withRole } from '@/data/sales/kind-sql';
import { billLines, bills } from '@/data/schema';
import { sumOf } from '@/domain/base/amounts';
import type { Period } from '@/domain/base/dates';
import type { Filing } from '@/domain/gst/gst-return';
import { negativeRows } from '@/domain/gst/summaries';
import { addTax, type TaxParts } from '@/domain/gst/tax';
import { filedUnder, inReturns, listFilings } from './filers';
import { readGstReturn } from './filings';
import { netTax } from './register';

/** Purchases from registered suppliers, less their returns. */
export async function readInputTax(db: Db, filing: Filing): Promise<TaxParts> {
  const claimed = and(withRole('supplier'), eq(bills.status, 'final'), ne(bills.customerGstin, ''));
  const sums = await db
    .select(netTax)
    .from(bills)
    .innerJoin(billLines, eq(billLines.billId, bills.id))
    .where(and(await filedUnder(db, filing), claimed))
    .having(sql`count(*) > 0`);
  return addTax(sums);
}

/** What was billed and credited under the composition scheme, before round-off. */
export async function readCompositionTurnover(db: Db, filing: Filing) {
  const [sums] = await db
    .select({
      billed: sql<number>`total(${bills.taxableTotal}) filter (where not ${isReturn})`,
      credited: sql<number>`total(${bills.taxableTotal}) filter (where ${isReturn})`,
    })
    .from(bills)
    .where(and(await filedUnder(db, filing, 'composition'), inReturns));
  return sums!;
}

/** For all the returns that an export of the period would hold. */
export async function readReturnNotes(db: Db, businessId: string, period: Period) {
  const notes = [];
  for (const { period: part, gstins } of await listFilings(db, businessId, period))
    for (const gstin of gstins) {
      const gst = await readGstReturn(db, { gstin, period: part });
      notes.push({ withoutHsn: gst.withoutHsn.taxable, negativeRows: negativeRows(gst).length });
    }
  return {
    withoutHsn: sumOf(notes, (note) => note.withoutHsn),
    negativeRows: sumOf(notes, (note) => note.negativeRows),
  };
}
