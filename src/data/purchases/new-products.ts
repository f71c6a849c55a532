// What is bought for the first time becomes a product, at the price that the owner will sell it for.
import type { Moment, Tx } from '@/data/db/database';
import { changeProduct, getProduct, saveProduct } from '@/data/products/products';
import { DEFAULT_UNIT, type Item, type Product } from '@/domain/products/product';
import { firstNewRowLike } from '@/domain/purchases/filled-purchase';
import type { MatchedGoods } from '@/domain/purchases/listed-goods';

/** `item` has the selling price, and the unit that it is sold in. */
export async function keepBoughtProduct(
  tx: Tx,
  businessId: string,
  item: Item & { barcode?: string },
  { now, newId }: Moment,
): Promise<Product> {
  const id = newId();
  await saveProduct(tx, { ...item, id, businessId }, now);
  return getProduct(tx, id);
}

/** The rows of a list, with a product for each new one that has been given a selling price. A deleted one is restored. */
export async function keepListedProducts(
  tx: Tx,
  businessId: string,
  rows: MatchedGoods[],
  prices: (number | null)[],
  moment: Moment,
): Promise<MatchedGoods[]> {
  const kept: MatchedGoods[] = [];
  for (const [at, row] of rows.entries()) {
    const [first, ratePaise = null] = [row.product ? at : firstNewRowLike(rows, row), prices[at]];
    const { name, unit, gstBp, hsn, barcode, selling } = row.goods;
    let product = row.product ?? kept[first]?.product ?? null;
    if (!product && first === at && ratePaise !== null) {
      const fixedInclusive = selling?.isMrp && selling.paise === ratePaise ? true : null;
      const item = { name, ratePaise, unit: unit ?? DEFAULT_UNIT, gstBp, hsn: hsn ?? '', fixedInclusive };
      product = await keepBoughtProduct(tx, businessId, { ...item, barcode: barcode ?? '' }, moment);
    }
    if (product?.archived) await changeProduct(tx, product.id, { archived: false }, moment.now);
    kept.push({ ...row, product });
  }
  return kept;
}
