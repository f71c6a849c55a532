// Keeps the caches of stock and cost in step with documents and notes.
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { among, param, prepared } from '@/data/db/statements';
import { bills, costs, products, stockMoves } from '@/data/schema';
import type { Day } from '@/domain/base/dates';
import type { Bill } from '@/domain/sales/bill';
import { KIND_RULES } from '@/domain/sales/kinds';
import { costsOf, isTracked, latestCost, levelsOf, movesOf, startsOf, typedCostsOf } from './stock-sql';

const addMoves = prepared((db) =>
  db
    .insert(stockMoves)
    .select(movesOf(sql`bills.id = ${param('id')}`, isTracked))
    .returning({ productId: stockMoves.productId, qtyMilli: stockMoves.qtyMilli }),
);

const addToLevels = prepared((db) =>
  db
    .update(products)
    .set({ inStock: sql`${products.inStock} + move.value` })
    .from(sql`json_each(${param('moves')}) as move`)
    .where(sql`${products.id} = move.key and ${products.stockFrom} <= ${param('date')}`),
);

const addCosts = prepared((db) =>
  db
    .insert(costs)
    .select(costsOf(sql`bills.id = ${param('id')}`))
    .returning({ productId: costs.productId }),
);

const listed = sql`products.id in ${among(param('ids'))}`;

const storeCosts = prepared((db) =>
  db
    .update(products)
    .set(latestCost)
    .where(listed)
    .returning({ id: products.id, stockFrom: products.stockFrom }),
);

/**
 * For a document that has just been saved, and builds on no other. It reads no earlier movement, so it costs the same
 * in any shop.
 */
export async function addToStock(tx: Tx, { id, kind, date, lines }: Bill): Promise<void> {
  if (!lines.some(({ productId }) => productId)) return;
  const moves = (await addMoves(tx).all({ id })).map(({ productId, qtyMilli }) => [productId, qtyMilli]);
  if (moves.length > 0) await addToLevels(tx).run({ date, moves: JSON.stringify(Object.fromEntries(moves)) });
  if (KIND_RULES[kind].purchases <= 0) return;
  const ids = JSON.stringify((await addCosts(tx).all({ id })).map(({ productId }) => productId));
  // A product's stock may now run from this purchase.
  const mayStart = (await storeCosts(tx).all({ ids })).filter(
    ({ stockFrom }) => !stockFrom || stockFrom > date,
  );
  await refreshLevels(
    tx,
    mayStart.map((product) => product.id),
  );
}

/** The document, the purchase whose cost it may lower, and the bills made from it if it is a challan. */
const kin = sql`(with recursive made (id) as (
    select ${param('id')} union all select child.id from made join bills as child on child.parentId = made.id)
  select entry from bills where id in (select id from made union select parentId from bills where id = ${param('id')}))`;

const amongKin = sql`${bills.serial} in ${kin}`;

const REDONE = [
  prepared((db) =>
    db
      .delete(stockMoves)
      .where(inArray(stockMoves.billSerial, kin))
      .returning({ productId: stockMoves.productId }),
  ),
  prepared((db) =>
    db.delete(costs).where(inArray(costs.billSerial, kin)).returning({ productId: costs.productId }),
  ),
  prepared((db) =>
    db.insert(stockMoves).select(movesOf(amongKin, isTracked)).returning({ productId: stockMoves.productId }),
  ),
  prepared((db) => db.insert(costs).select(costsOf(amongKin)).returning({ productId: costs.productId })),
];

/** For a document that has been saved, edited or cancelled. */
export async function restock(tx: Tx, id: string): Promise<void> {
  const touched = new Set<string>();
  for (const statement of REDONE)
    for (const { productId } of await statement(tx).all({ id })) touched.add(productId);
  await refreshLevels(tx, [...touched]);
}

/** For products whose notes have changed. */
export async function restockProducts(tx: Tx, productIds: string[]): Promise<void> {
  const theirs = sql`productId in ${among(JSON.stringify(productIds))}`;
  await tx.delete(costs).where(and(theirs, sql`${costs.noteSerial} > 0`));
  await tx.insert(costs).select(typedCostsOf(theirs));
  await refreshLevels(tx, productIds);
}

/** Works every cache of stock and cost out afresh. */
export async function rebuildStock(tx: Tx): Promise<void> {
  await tx.delete(stockMoves);
  await tx.delete(costs);
  await tx.insert(costs).select(costsOf(sql`true`));
  const all = await tx.update(products).set({ movesFrom: null }).returning({ id: products.id });
  await restockProducts(
    tx,
    all.map(({ id }) => id),
  );
}

const storeLevels = prepared((db) =>
  db
    .update(products)
    .set({
      inStock: sql`level.inStock`,
      stockFrom: sql`level.stockFrom`,
    })
    .from(sql`(${levelsOf(listed)}) as level`)
    .where(sql`${products.id} = level.id`),
);

const startingEarlier = prepared((db) =>
  db
    .select({
      businessId: sql<string>`products.companyId`,
      from: sql<Day>`start.date`,
      ids: sql<string>`json_group_array(start.id)`,
    })
    .from(sql`(${startsOf(listed)}) as start cross join products on products.id = start.id`)
    .where(sql`start.date < ifnull(products.movesFrom, '9999')`)
    .groupBy(sql`1, 2`),
);

async function refreshLevels(tx: Tx, productIds: string[]): Promise<void> {
  if (productIds.length === 0) return;
  const ids = JSON.stringify(productIds);
  for (const group of await startingEarlier(tx).all({ ids })) await trackFrom(tx, group);
  await storeLevels(tx).run({ ids });
  await storeCosts(tx).all({ ids });
}

/** A product has no movements stored until its stock is kept, so that a shop without stock pays nothing for it. */
async function trackFrom(
  tx: Tx,
  { businessId, from, ids }: { businessId: string; from: Day; ids: string },
): Promise<void> {
  const these = sql`products.id in ${among(ids)}`;
  const since = sql`${eq(bills.businessId, businessId)} and ${bills.date} >= ${from}`;
  await tx
    .insert(stockMoves)
    .select(movesOf(since, sql`+${these} and move.date < ifnull(products.movesFrom, '9999')`));
  await tx.update(products).set({ movesFrom: from }).where(these);
}
