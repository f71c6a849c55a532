// New bills that start from a customer's page.
import { and, desc, eq, inArray, notExists } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { draftFor } from '@/data/parties/party-draft';
import { getBill } from '@/data/sales/bills';
import { draftLike } from '@/data/sales/derived-drafts';
import { keepDraft } from '@/data/sales/drafts';
import { isPayable } from '@/data/sales/kind-sql';
import { billLines, bills, products, repeatMonths, repeats } from '@/data/schema';
import { groupsOf } from '@/domain/base/groups';
import type { Customer } from '@/domain/parties/customer';
import { usualOf } from '@/domain/regulars/usual-order';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { lineFor } from '@/domain/sales/draft';

const BILLS_LOOKED_AT = 12;

/** Keeps a draft for the customer, empty or `like` another, and gives its id. */
export async function beginBillFor(
  tx: Tx,
  customer: Customer,
  like: Draft | null,
  { now, newId }: Moment,
): Promise<string> {
  const draft = { ...(like ?? (await draftFor(tx, customer, ''))), id: newId() };
  await keepDraft(tx, customer.businessId, draft, { parked: false, now });
  return draft.id;
}

/** What they have had most often of late, and whether it went on their tab. A monthly bill is no order. */
export async function findUsualOrder(db: Db, customer: Customer) {
  const notIn = (table: typeof repeats | typeof repeatMonths) =>
    notExists(db.select({ id: table.billId }).from(table).where(eq(table.billId, bills.id)));
  const recent = await db
    .select({ id: bills.id })
    .from(bills)
    .where(
      and(
        eq(bills.customerId, customer.id),
        eq(bills.status, 'final'),
        isPayable,
        notIn(repeats),
        notIn(repeatMonths),
      ),
    )
    .orderBy(desc(bills.date), desc(bills.serial))
    .limit(BILLS_LOOKED_AT);
  const ids = recent.map(({ id }) => id);
  const { billId, productId, name, qtyMilli } = billLines;
  const sold = await db
    .select({ billId, productId, name, qtyMilli })
    .from(billLines)
    .where(inArray(billId, ids));
  const orders = groupsOf(sold, (line) => line.billId).map((lines) => ({ id: lines[0].billId, lines }));
  const usual = usualOf(orders.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)));
  if (!usual) return null;

  const bill = await getBill(db, usual.id);
  const { lines: asBefore, gstInclusive, discount, placeOfSupply } = await draftLike(db, bill, usual.id);
  const lines: DraftLine[] = [];
  for (const line of asBefore) {
    const now = await asSoldNow(db, line, bill.issuedAt);
    if (!now) return null;
    lines.push(now);
  }
  const draft = { ...(await draftFor(db, customer, usual.id)), lines, gstInclusive, discount, placeOfSupply };
  return { draft, onTab: bill.payLater };
}

/** A price of their own holds until the product is changed. Null if the product has been deleted. */
async function asSoldNow(db: Db, line: DraftLine, since: number): Promise<DraftLine | null> {
  const product =
    line.productId && (await db.select().from(products).where(eq(products.id, line.productId)).get());
  if (product && product.archived) return null;
  if (!product || product.updatedAt <= since) return { ...line, note: '' };
  const { qtyMilli, discountBp, discountPaise, worthPaise } = line;
  // "₹20 worth" at a new price is another quantity, which only the editor works out.
  if (worthPaise !== null) return product.ratePaise === line.ratePaise ? line : null;
  return { ...lineFor(product, product.id), qtyMilli, discountBp, discountPaise };
}
