import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { saveProduct } from '@/data/products/products';
import { products } from '@/data/schema';
import { DEFAULT_UNIT, productKey, type Product } from '@/domain/products/product';
import { unitAfter, type TickedItem } from '@/domain/scanning/price-list-form';

export type KnownProduct = Pick<Product, 'id' | 'name' | 'ratePaise' | 'unit' | 'archived'>;

/** The products that have these names, by `productKey`. Of two with one name, the one in use, and then the older. */
export async function findByNames(
  db: Db,
  businessId: string,
  names: string[],
): Promise<Map<string, KnownProduct>> {
  const { id, name, ratePaise, unit, archived } = products;
  const found = await db
    .select({ id, name, ratePaise, unit, archived })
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

/** Adds the new names. A known one takes its new price, is brought back if archived, and keeps all else. */
export async function savePriceList(tx: Tx, businessId: string, items: TickedItem[], { now, newId }: Moment) {
  const known = await findByNames(
    tx,
    businessId,
    items.map(({ name }) => name),
  );
  const counts = { added: 0, updated: 0 };
  for (const item of items) {
    const product = known.get(productKey(item.name));
    const unit = unitAfter(product ?? { unit: DEFAULT_UNIT }, item.unit);
    if (!product) {
      const id = newId();
      await saveProduct(tx, { ...item, unit, id, businessId, hsn: '', fixedInclusive: null }, now);
      known.set(productKey(item.name), { ...item, unit, id, archived: false });
      counts.added++;
    } else if (product.archived || product.ratePaise !== item.ratePaise || product.unit !== unit) {
      await tx
        .update(products)
        .set({ ratePaise: item.ratePaise, unit, archived: false, updatedAt: now })
        .where(eq(products.id, product.id));
      counts.updated++;
    }
  }
  return counts;
}
