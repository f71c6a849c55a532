import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { saveProduct } from '@/data/products/products';
import { products } from '@/data/schema';
import { DEFAULT_UNIT, productKey, type Product } from '@/domain/products/product';
import { unitAfterImport, type TickedItem } from '@/domain/scanning/price-list-form';

export type KnownProduct = Pick<
  Product,
  'id' | 'name' | 'ratePaise' | 'unit' | 'fixedInclusive' | 'archived'
>;

/**
 * The products with these names, keyed by `productKey`. Of two with one name, an unarchived one wins, and then
 * the older.
 */
export async function findByNames(
  db: Db,
  businessId: string,
  names: string[],
): Promise<Map<string, KnownProduct>> {
  const { id, name, ratePaise, unit, fixedInclusive, archived } = products;
  const found = await db
    .select({ id, name, ratePaise, unit, fixedInclusive, archived })
    .from(products)
    .where(
      and(
        eq(products.businessId, businessId),
        inArray(sql`replace(${products.search}, ' ', '')`, names.map(productKey)),
      ),
    )
    .orderBy(asc(archived), asc(products.createdAt), asc(id));
  return new Map(found.reverse().map((product) => [productKey(product.name), product]));
}

/**
 * Adds the products with new names. An existing product takes the listed price, and its unit and
 * whether it includes GST where those are given. It is restored if archived.
 */
export async function savePriceList(tx: Tx, businessId: string, items: TickedItem[], { now, newId }: Moment) {
  const known = await findByNames(
    tx,
    businessId,
    items.map(({ name }) => name),
  );
  const counts = { added: 0, updated: 0 };
  for (const item of items) {
    const product = known.get(productKey(item.name));
    const unit = unitAfterImport(product ?? { unit: DEFAULT_UNIT }, item.unit);
    const fixedInclusive = item.fixedInclusive ?? product?.fixedInclusive ?? null;
    if (!product) {
      const id = newId();
      await saveProduct(tx, { ...item, unit, id, businessId, hsn: '' }, now);
      known.set(productKey(item.name), { ...item, unit, id, archived: false });
      counts.added++;
    } else if (
      product.archived ||
      product.ratePaise !== item.ratePaise ||
      product.unit !== unit ||
      product.fixedInclusive !== fixedInclusive
    ) {
      await tx
        .update(products)
        .set({ ratePaise: item.ratePaise, unit, fixedInclusive, archived: false, updatedAt: now })
        .where(eq(products.id, product.id));
      counts.updated++;
    }
  }
  return counts;
}
