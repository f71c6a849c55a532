import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { among, param, prepared } from '@/data/db/statements';
import { billLines, bills, costs, products } from '@/data/schema';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { isWithSupplier } from '@/domain/sales/kinds';
import { isPackOf, isUsualPack, NO_PACK, packOf } from '@/domain/stock/packs';

const { id, unit, packUnit, packMilli } = products;

const unitsOf = prepared((db) =>
  db
    .select({ id, unit, packUnit, packMilli })
    .from(products)
    .where(sql`${id} in ${among(param('ids'))}`),
);

async function productsOf(tx: Tx, lines: DraftLine[]) {
  const ids = lines.flatMap(({ productId }) => productId ?? []);
  return ids.length === 0 ? [] : unitsOf(tx).all({ ids: JSON.stringify(ids) });
}

/**
 * The draft, with how much of its product each line's unit holds. A purchase may say that itself. It is worked out
 * even while stock is not kept, since stock and profit count these lines once it is.
 */
export async function withPacks(tx: Tx, draft: Draft): Promise<Draft> {
  const known = new Map((await productsOf(tx, draft.lines)).map((product) => [product.id, product]));
  const lines = draft.lines.map((line) => {
    const product = known.get(line.productId ?? '');
    const stated = isWithSupplier(draft) ? line.packMilli : null;
    return { ...line, packMilli: stated ?? (product ? packOf(line.unit, product) : null) };
  });
  return { ...draft, lines };
}

/** The lines of the purchases that stand, newest first. */
function packsBought(tx: Tx, productId: string) {
  return tx
    .select({ purchaseId: bills.id, unit: billLines.unit, packMilli: billLines.packMilli })
    .from(costs)
    .innerJoin(bills, eq(bills.serial, costs.billSerial))
    .innerJoin(billLines, and(eq(billLines.billId, bills.id), eq(billLines.productId, costs.productId)))
    .where(and(eq(costs.productId, productId), isNotNull(billLines.packMilli)))
    .orderBy(desc(costs.date), desc(costs.place));
}

/**
 * A product remembers the pack of its latest purchase, and forgets one that the purchase no longer has. Call this once
 * the purchase is stored with the lines `after`, which are none if it is cancelled.
 */
export async function rememberPacks(
  tx: Tx,
  purchaseId: string,
  { before, after }: Record<'before' | 'after', DraftLine[]>,
): Promise<void> {
  const packed = [...before, ...after].filter((line) => line.packMilli);
  for (const product of await productsOf(tx, packed)) {
    const packsIn = (lines: DraftLine[]) =>
      lines.filter((line) => line.productId === product.id && isPackOf(line, product));
    const [had, has] = [packsIn(before), packsIn(after)];
    const isUsual = (line: DraftLine) => isUsualPack(line, product);
    if (has.some(isUsual)) continue;
    const isWithdrawn = had.some(isUsual);
    // An edit that leaves the pack alone must not undo one that was typed on the product since.
    const isNew = has.some((line) => !had.some((was) => was.packMilli === line.packMilli));
    if (!isWithdrawn && !isNew) continue;
    const latest = (await packsBought(tx, product.id)).find((line) => isPackOf(line, product));
    if (!isWithdrawn && latest?.purchaseId !== purchaseId) continue;
    const pack = latest ? { packUnit: latest.unit, packMilli: latest.packMilli } : NO_PACK;
    await tx.update(products).set(pack).where(eq(id, product.id));
  }
}
