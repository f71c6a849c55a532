import type { Moment, Tx } from '@/data/db/database';
import { findByNames } from '@/data/scanning/price-list';
import { productKey, type Item } from '@/domain/products/product';
import { changeProduct, getProduct, saveProduct } from './products';

/**
 * Makes a product of a line typed on a bill, and gives its id. A scanned code goes to a namesake that has none, so
 * that a list imported without barcodes learns them and gains no duplicates.
 */
export async function keepAsProduct(
  tx: Tx,
  businessId: string,
  item: Item & { barcode?: string },
  { now, newId }: Moment,
): Promise<string> {
  const namesake =
    item.barcode && (await findByNames(tx, businessId, [item.name])).get(productKey(item.name));
  if (namesake && !(await getProduct(tx, namesake.id)).barcode) {
    await changeProduct(tx, namesake.id, { barcode: item.barcode, archived: false }, now);
    return namesake.id;
  }
  const id = newId();
  await saveProduct(tx, { ...item, id, businessId }, now);
  return id;
}
