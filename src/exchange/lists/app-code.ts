// The last cell of an exported row. By it a renamed row finds its product, and a count or a cost that the owner typed
// is told from one that has only grown old.
import type { Exported } from '@/domain/importing/listed';
import type { Product } from '@/domain/products/product';
import { costOf } from '@/domain/stock/stock';
import type { Cell } from '@/exchange/sheets/sheet';

export const appCodeOf = (product: Product): string =>
  `p:${product.id}:${product.inStock ?? ''}:${costOf(product) ?? ''}`;

export function readAppCode(cell: Cell): Exported | null {
  const [, id, inStock, cost] = /^p:(.{1,80}):(-?\d{0,15}):(\d{0,15})$/.exec(String(cell)) ?? [];
  return id ? { id, inStock: inStock ? Number(inStock) : null, costPaise: cost ? Number(cost) : null } : null;
}
