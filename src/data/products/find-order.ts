// What was typed into Add item, where it may be more than a search: a whole order, or a scanner's code.
import type { Db } from '@/data/db/database';
import { codesAtEnd } from '@/domain/products/barcode';
import { measuredItemOf, type TaxMode } from '@/domain/sales/draft';
import { readOrder, type Order } from '@/domain/search/order';
import { findProducts } from './product-list';
import { findByBarcode } from './products';

/** Enough to hold one that is sold by the unit that was said. */
const PRODUCTS_WEIGHED = 12;

export function findOrder(
  db: Db,
  businessId: string,
  typed: string,
  taxMode: TaxMode,
): Promise<Order | null> {
  return readOrder(typed, {
    find: (query) => findProducts(db, { businessId, query, archived: false }, PRODUCTS_WEIGHED),
    measured: (product) => measuredItemOf(product, taxMode),
  });
}

/** The code that a keyboard scanner has typed, even after a search that was still in the box. */
export async function findScannedCode(
  db: Db,
  businessId: string,
  typed: string,
): Promise<string | undefined> {
  const { possible, likely } = codesAtEnd(typed);
  for (const code of possible) if (await findByBarcode(db, businessId, code)) return code;
  return likely;
}
