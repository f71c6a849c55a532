import { eq, sql } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { param, prepared } from '@/data/db/statements';
import { products } from '@/data/schema';
import type { Business } from '@/domain/business/business';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { isWithSupplier } from '@/domain/sales/kinds';
import { packOf } from '@/domain/stock/packs';
import { among } from './stock-sql';

const { id, unit, packUnit, packMilli } = products;

const unitsOf = prepared((db) =>
  db
    .select({ id, unit, packUnit, packMilli })
    .from(products)
    .where(sql`${id} in ${among(param('ids'))}`),
);

/**
 * The draft, with how much of its product each line's unit holds. A purchase may say that itself, and the product
 * then remembers it.
 */
export async function withPacks(tx: Tx, draft: Draft, { keepsStock }: Business): Promise<Draft> {
  const isPurchase = isWithSupplier(draft);
  if (!keepsStock && !isPurchase) return draft;
  const ids = JSON.stringify(draft.lines.map(({ productId }) => productId));
  const known = new Map((await unitsOf(tx).all({ ids })).map((product) => [product.id, product]));
  const lines: DraftLine[] = [];
  for (const line of draft.lines) {
    const product = known.get(line.productId ?? '');
    const usual = product ? packOf(line.unit, product) : null;
    const stated = isPurchase ? line.packMilli : null;
    if (product && stated && stated !== usual)
      await tx.update(products).set({ packUnit: line.unit, packMilli: stated }).where(eq(id, product.id));
    lines.push({ ...line, packMilli: stated ?? usual });
  }
  return { ...draft, lines };
}
