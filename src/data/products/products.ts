import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { found, param, prepared } from '@/data/db/statements';
import { products } from '@/data/schema';
import { ONE_UNIT } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { searchKey } from '@/domain/base/text';
import { detailKey, type FormerDetails } from '@/domain/parties/former-details';
import { equivalentBarcodes } from '@/domain/products/barcode';
import { itemOf, type Item, type Product } from '@/domain/products/product';
import type { DraftLine } from '@/domain/sales/bill';

const { id, businessId, name, ratePaise, unit, gstBp, hsn, fixedInclusive, barcode, archived } = products;
export const productColumns = {
  id,
  businessId,
  name,
  ratePaise,
  unit,
  gstBp,
  hsn,
  fixedInclusive,
  barcode,
  category: products.category,
  discountBp: products.discountBp,
  archived,
  inStock: products.inStock,
  warnAt: products.warnAt,
  costPaise: products.costPaise,
  costPerMilli: products.costPerMilli,
  packUnit: products.packUnit,
  packMilli: products.packMilli,
};

/**
 * The condition for reading all of a business's products. The unary plus stops SQLite from using the index of
 * names, which would jump to another page of the table for each row.
 */
export const unindexedBusinessFilter = (ofBusiness: string) => sql`+${businessId} = ${ofBusiness}`;

export async function getProduct(db: Db, productId: string): Promise<Product> {
  return found(await db.select(productColumns).from(products).where(eq(id, productId)).get());
}

export async function getFormerCodes(db: Db, productId: string): Promise<FormerDetails> {
  return (
    (await db.select({ former: products.former }).from(products).where(eq(id, productId)).get())?.former ?? {}
  );
}

/** SQL for `former` in an upsert, which notes the code that is being replaced. */
export const FORMER_ON_UPSERT = `iif(products.hsn in ('', excluded.hsn), products.former,
  json_patch(ifnull(products.former, '{}'), json_object('${detailKey('hsn', '')}' || products.hsn, excluded.updatedAt)))`;

/** All of a business's products, archived ones included, oldest first. */
export function allProducts(db: Db, ofBusiness: string): Promise<Product[]> {
  return db
    .select(productColumns)
    .from(products)
    .where(unindexedBusinessFilter(ofBusiness))
    .orderBy(products.createdAt, id);
}

const selectByBarcode = prepared((db) =>
  db
    .select(productColumns)
    .from(products)
    .where(
      and(
        eq(businessId, param('ofBusiness')),
        sql`${barcode} <> ''`,
        inArray(barcode, [param('code'), param('other')]),
      ),
    ),
);

/** An archived product keeps its barcode, and is found by it too. */
export function findByBarcode(db: Db, ofBusiness: string, code: string): Promise<Product | undefined> {
  return selectByBarcode(db).get({ ofBusiness, code, other: equivalentBarcodes(code).at(-1) });
}

export async function saveProduct(
  tx: Tx,
  {
    barcode: code = '',
    category = '',
    ...product
  }: Item & Pick<Product, 'id' | 'businessId'> & Partial<Pick<Product, 'barcode' | 'category'>>,
  now: number,
): Promise<void> {
  const productWithBarcode = code ? await findByBarcode(tx, product.businessId, code) : undefined;
  if (productWithBarcode && productWithBarcode.id !== product.id)
    throw new AppError('barcodeTaken', { field: 'barcode', params: { name: productWithBarcode.name } });
  tx.nameChange('product', product.name);
  const set = {
    ...itemOf(product),
    barcode: code,
    category,
    search: searchKey(product.name),
    updatedAt: now,
  };
  const unsold = { sold: 0, lastSoldOn: '', soldOnLastDay: 0 };
  await tx
    .insert(products)
    .values({
      id: product.id,
      businessId: product.businessId,
      ...set,
      ...unsold,
      archived: false,
      createdAt: now,
    })
    .onConflictDoUpdate({ target: id, set: { ...set, former: sql.raw(FORMER_ON_UPSERT) } });
}

export async function changeProduct(
  tx: Tx,
  productId: string,
  changes: Partial<Pick<Product, 'archived' | 'gstBp' | 'barcode' | 'ratePaise' | 'warnAt' | 'discountBp'>>,
  now: number,
): Promise<void> {
  await tx
    .update(products)
    .set({ ...changes, updatedAt: now })
    .where(eq(id, productId));
}

export async function changeCode(tx: Tx, productId: string, code: string, now: number): Promise<void> {
  await saveProduct(tx, { ...(await getProduct(tx, productId)), hsn: code }, now);
}

export async function hasArchivedProducts(db: Db, ofBusiness: string): Promise<boolean> {
  const rows = await db
    .select({ id })
    .from(products)
    .where(and(eq(businessId, ofBusiness), eq(archived, true)))
    .limit(1);
  return rows.length > 0;
}

const addSales = prepared((db) =>
  db
    .update(products)
    .set({
      sold: sql`${products.sold} + sale.value`,
      soldOnLastDay: sql`iif(${products.lastSoldOn} = ${param('today')}, ${products.soldOnLastDay}, 0) + sale.value`,
      lastSoldOn: sql`${param('today')}`,
    })
    .from(sql`json_each(${param('sales')}) as sale`)
    .where(sql`${id} = sale.key`),
);

/** Adds to the sales counts that order the editor's tiles. Reports do not use them, and read the bills. */
export async function countSales(tx: Tx, lines: readonly DraftLine[], today: Day): Promise<void> {
  const sales: Record<string, number> = {};
  for (const { productId, qtyMilli } of lines) {
    if (productId) sales[productId] = (sales[productId] ?? 0) + Math.ceil(qtyMilli / ONE_UNIT);
  }
  await addSales(tx).run({ today, sales: JSON.stringify(sales) });
}
