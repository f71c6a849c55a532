import type { Db } from '@/data/db/database';
import { findProducts } from '@/data/products/product-list';
import { findByBarcode, getProduct } from '@/data/products/products';
import { findByNames } from '@/data/scanning/price-list';
import { AppError } from '@/domain/base/errors';
import { MAX_LINES } from '@/domain/base/limits';
import { productKey } from '@/domain/products/product';
import type { ListedGoods, MatchedGoods } from '@/domain/purchases/listed-goods';
import { isNamed, isSure } from '@/domain/search/name-index';

const PRODUCTS_OFFERED = 5;

/** Each row's product: by its barcode, then by its whole name, then by the search if only one surely fits. */
export async function matchGoods(db: Db, businessId: string, rows: ListedGoods[]): Promise<MatchedGoods[]> {
  if (rows.length > MAX_LINES) throw new AppError('tooManyLines');
  const byName = await findByNames(
    db,
    businessId,
    rows.map(({ name }) => name),
  );

  async function match(goods: ListedGoods): Promise<MatchedGoods> {
    const scanned = goods.barcode ? await findByBarcode(db, businessId, goods.barcode) : undefined;
    if (scanned) return { goods, product: scanned, maybe: [] };
    const namesake = byName.get(productKey(goods.name));
    if (namesake && !namesake.archived)
      return { goods, product: await getProduct(db, namesake.id), maybe: [] };
    const found = await findProducts(
      db,
      { businessId, query: goods.name, archived: false },
      PRODUCTS_OFFERED,
    );
    const [only, ...others] = found.filter(isSure);
    // Another barcode makes it another packet, however alike the names are.
    const fits = only && isNamed(only) && others.length === 0 && !(goods.barcode && only.product.barcode);
    return { goods, product: fits ? only.product : null, maybe: found.map(({ product }) => product) };
  }

  const matched: MatchedGoods[] = [];
  for (const goods of rows) matched.push(await match(goods));
  return matched;
}
