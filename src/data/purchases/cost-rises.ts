import { and, eq, gt, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Db, Tx } from '@/data/db/database';
import { changeProduct, getProduct, productColumns } from '@/data/products/products';
import { bills, costs, products } from '@/data/schema';
import { hasRisen, type CostRise } from '@/domain/purchases/cost-rise';

const other = alias(costs, 'other');
const placeOf = ({ date, place, noteSerial }: typeof costs | typeof other) =>
  sql`(${date}, ${place}, ${noteSerial})`;
const perUnit = ({ paise, qtyMilli }: typeof costs | typeof other) =>
  sql<number>`cast(round(${paise} * 1e3 / ${qtyMilli}) as integer)`;
const ofSameProduct = and(eq(other.productId, costs.productId), gt(other.paise, 0));

/** The products that this purchase made dearer, unless they have had a later cost or been changed since. */
export async function listCostRises(db: Db, purchaseId: string): Promise<CostRise[]> {
  const earlier = db
    .select({ cost: perUnit(other) })
    .from(other)
    .where(and(ofSameProduct, sql`${placeOf(other)} < ${placeOf(costs)}`))
    .orderBy(sql`${other.date} desc, ${other.place} desc, ${other.noteSerial} desc`)
    .limit(1);
  const later = db
    .select({ date: other.date })
    .from(other)
    .where(and(ofSameProduct, sql`${placeOf(other)} > ${placeOf(costs)}`));
  const rows = await db
    .select({ product: productColumns, was: sql<number>`ifnull(${earlier}, 0)`, now: perUnit(costs) })
    .from(bills)
    .innerJoin(costs, eq(costs.billSerial, bills.serial))
    .innerJoin(products, eq(products.id, costs.productId))
    .where(and(eq(bills.id, purchaseId), lte(products.updatedAt, bills.issuedAt), notExists(later)))
    .orderBy(products.search);
  return rows.filter((rise) => rise.was > 0 && rise.product.ratePaise > 0 && hasRisen(rise));
}

export async function changeSellingPrice(tx: Tx, productId: string, ratePaise: number, now: number) {
  tx.nameChange('product', (await getProduct(tx, productId)).name);
  await changeProduct(tx, productId, { ratePaise }, now);
}
