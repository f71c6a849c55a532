// What the GST portal would reject in a return, and where each fault is put right.
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import { ofParent } from '@/data/sales/bill-sql';
import { isReturn } from '@/data/sales/kind-sql';
import { billLines, bills, businesses } from '@/data/schema';
import { groupsOf } from '@/domain/base/groups';
import { seriesOf } from '@/domain/business/numbering';
import type { Filing } from '@/domain/gst/gst-return';
import { looksMistyped, stateOfGstin } from '@/domain/gst/gstin';
import { listFalseCodes } from './false-codes';
import { filedUnder, inReturns } from './filers';

const { id, businessId, kind, series, number, date, credited, customerName, customerGstin } = bills;

/** A document without a buyer's GSTIN is at fault only if the seller's is wrong. */
async function listSuspects(db: Db, filing: Filing, wrongSeller: boolean) {
  const ofRegistered = and(ne(customerGstin, ''), isNotNull(billLines.gstBp));
  return db
    .select({
      id,
      /** Where its codes and GSTIN are corrected. For a credit note, that is its bill. */
      billId: sql<string>`iif(${isReturn}, ${bills.parentId}, ${id})`,
      billNumber: sql<string>`iif(${isReturn}, ${ofParent('number')}, ${number})`,
      businessId,
      business: {
        name: businesses.name,
        billPrefix: businesses.billPrefix,
        restartEachApril: businesses.restartEachApril,
      },
      kind,
      series,
      number,
      date,
      credited,
      customerName,
      customerGstin,
      lacksHsn: sql`max(${billLines.hsn} = '')`.mapWith(Boolean),
    })
    .from(bills)
    .innerJoin(businesses, eq(businesses.id, businessId))
    .innerJoin(billLines, eq(billLines.billId, id))
    .where(and(await filedUnder(db, filing), inReturns, wrongSeller ? undefined : ofRegistered))
    .groupBy(date, bills.serial);
}

type Suspect = Awaited<ReturnType<typeof listSuspects>>[number];

/**
 * Two businesses can share numbers once the mistyped GSTIN of one is corrected to the other's, which makes one of them
 * change its prefix. That one's document is the one to make again, because its copy gets a number of the new series.
 */
function withRepeatedNumbers(documents: Suspect[]): Suspect[] {
  const keepsSeries = (each: Suspect) => seriesOf(each.business, each.kind, each.date) === each.series;
  return groupsOf(documents, (document) => document.number ?? '').flatMap((namesakes) => {
    const kept = namesakes.find(keepsSeries) ?? namesakes[0];
    return namesakes.filter((document) => document !== kept);
  });
}

export type RejectedDocument = Suspect & {
  mistyped: boolean;
  ownAsBuyer: boolean;
  /** Why no correction will do, and it has to be cancelled and made again. */
  remake: 'wrongSeller' | 'repeated' | null;
};

async function listRejected(db: Db, filing: Filing, wrongSeller: boolean): Promise<RejectedDocument[]> {
  const suspects = await listSuspects(db, filing, wrongSeller);
  const repeated = new Set(withRepeatedNumbers(suspects));
  return suspects
    .map((document): RejectedDocument => ({
      ...document,
      mistyped: document.customerGstin !== '' && looksMistyped(document.customerGstin),
      ownAsBuyer: document.customerGstin === filing.gstin,
      remake: wrongSeller ? 'wrongSeller' : repeated.has(document) ? 'repeated' : null,
    }))
    .filter(({ lacksHsn, mistyped, ownAsBuyer, remake }) => lacksHsn || mistyped || ownAsBuyer || remake);
}

/**
 * `ownGstin` is the business's GSTIN, if correcting it would put right these returns. That reaches earlier bills only
 * within one state: those made under another state's code have the wrong tax, and are listed one by one.
 */
export async function listProblems(db: Db, ownId: string, filings: Filing[]) {
  const { gstin } = await getBusiness(db, ownId);
  let ownGstin: string | null = null;
  const found: RejectedDocument[][] = [];
  for (const filing of filings) {
    const mistyped = looksMistyped(filing.gstin);
    const correctable =
      mistyped && stateOfGstin(gstin) === stateOfGstin(filing.gstin) && looksMistyped(gstin);
    if (correctable) ownGstin = gstin;
    found.push(await listRejected(db, filing, mistyped && !correctable));
  }
  // Correcting a bill corrects its credit notes too, so they are one item.
  const items = groupsOf(found.flat(), (document) => (document.remake ? document.id : document.billId));
  const documents = items.map(([first]) => first);
  const codes = await listFalseCodes(db, filings);
  return { ownGstin, codes, documents, none: ownGstin === null && codes.length + documents.length === 0 };
}
