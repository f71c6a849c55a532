import type { Moment, Tx } from '@/data/db/database';
import { findByNames } from '@/data/scanning/price-list';
import { productKey, type Item } from '@/domain/products/product';
import { changeProduct, getProduct, saveProduct } from './products';

/**
 * Saves a line typed on a bill as a product, and returns its id. If a product of that name has no barcode yet,
 * it gets the scanned one, so a list that was imported without barcodes gains no duplicates.
 */
export async function keepAsProduct(
  tx: Tx,
  businessId: string,
  item: Item & { barcode?: string },
  { now, newId }: Moment,
): Promise<string> {
  const sameName =
    item.barcode && (await findByNames(tx, businessId, [item.name])).get(productKey(item.name));
  if (sameName && !(await getProduct(tx, sameName.id)).barcode) {
    await changeProduct(tx, sameName.id, { barcode: item.barcode, archived: false }, now);
    return sameName.id;
  }
  const id = newId();
  await saveProduct(tx, { ...item, id, businessId }, now);
  return id;
}
