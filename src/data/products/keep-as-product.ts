import { and, eq } from 'drizzle-orm';
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Db, Moment, Tx } from '@/data/db/database';
import { findByNames } from '@/data/scanning/price-list';
import { products } from '@/data/schema';
import { productKey, type Item, type Product } from '@/domain/products/product';
import { changeProduct, getProduct, saveProduct } from './products';

export async function hasProducts(db: Db, businessId: string): Promise<boolean> {
  const inUse = and(eq(products.businessId, businessId), eq(products.archived, false));
  return (await db.select({ id: products.id }).from(products).where(inUse).limit(1)).length > 0;
}

/** How Save to Products starts: as it was last left, and at first on only if there is no product yet. */
export async function savesToProducts(db: Db, businessId: string): Promise<boolean> {
  return (await getSettings(db)).savesToProducts?.[businessId] ?? !(await hasProducts(db, businessId));
}

export async function rememberSavesToProducts(tx: Tx, businessId: string, saves: boolean): Promise<void> {
  const before = (await getSettings(tx)).savesToProducts;
  await changeSettings(tx, { savesToProducts: { ...before, [businessId]: saves } });
}

/** The product in use that has this name, whatever its case and spacing. */
export async function findNamesake(db: Db, businessId: string, name: string): Promise<Product | null> {
  const known = (await findByNames(db, businessId, [name])).get(productKey(name));
  return known && !known.archived ? getProduct(db, known.id) : null;
}

type TypedItem = Item & { barcode?: string };

/** Saves a line typed on a bill as a new product, and returns its id. */
export async function keepAsProduct(
  tx: Tx,
  businessId: string,
  item: TypedItem,
  { now, newId }: Moment,
): Promise<string> {
  const id = newId();
  await saveProduct(tx, { ...item, id, businessId }, now);
  // A scanned code is always kept, which says nothing of the owner's habit.
  if (!item.barcode) await rememberSavesToProducts(tx, businessId, true);
  return id;
}

/** Gives a product the barcode and GST rate that it lacks from a typed line. What it has already stays. */
export async function completeProduct(tx: Tx, id: string, typed: TypedItem, now: number): Promise<void> {
  const { barcode, gstBp } = await getProduct(tx, id);
  const completed = { barcode: barcode || (typed.barcode ?? ''), gstBp: gstBp ?? typed.gstBp };
  if (completed.barcode !== barcode || completed.gstBp !== gstBp) await changeProduct(tx, id, completed, now);
}
