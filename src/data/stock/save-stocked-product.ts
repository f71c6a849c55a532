import { eq, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { changeProduct, saveProduct } from '@/data/products/products';
import { products, stockNotes } from '@/data/schema';
import { dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import type { Product } from '@/domain/products/product';
import { isSameUnit } from '@/domain/products/units';
import { NO_PACK } from '@/domain/stock/packs';
import type { StockNote } from '@/domain/stock/stock';
import type { StockedProductInput } from '@/domain/stock/stock-forms';
import { addStockNotes, correctStockNote, type NewStockNote } from './notes';
import { costOn } from './stock-sql';

/** The note that gives a product its latest cost. Undefined if a purchase does, or if it has none. */
export function findTypedCost(db: Db, productId: string): Promise<StockNote | undefined> {
  const latest = costOn(sql`${productId}`, sql`'9999'`, sql`costs.noteSerial`);
  return db.select().from(stockNotes).where(eq(stockNotes.serial, latest)).get();
}

interface How {
  /** The cost that was typed on an earlier day was a mistake, so the new one takes its place from that day. */
  costWasWrong?: boolean;
  bringBack?: boolean;
}

/** Saves the product form. It notes a count or a cost only for a field that the owner changed. */
export async function saveStockedProduct(
  tx: Tx,
  input: StockedProductInput & Pick<Product, 'id' | 'businessId'>,
  { now, newId }: Moment,
  { costWasWrong, bringBack }: How = {},
): Promise<void> {
  const { id, inStock, costPaise, warnAt, packUnit, packMilli, discountBp } = input;
  await saveProduct(tx, input, now);
  if (bringBack) await changeProduct(tx, id, { archived: false }, now);
  const pack = isSameUnit(packUnit, input.unit) ? NO_PACK : { packUnit, packMilli };
  await tx
    .update(products)
    .set({ discountBp, warnAt, ...pack })
    .where(eq(products.id, id));

  const notes: NewStockNote[] = [];
  if (inStock !== undefined) notes.push({ id: newId(), productId: id, kind: 'count', figure: inStock });
  const typed = costPaise === undefined ? undefined : await findTypedCost(tx, id);
  if (costPaise === null) {
    if (!typed) throw new AppError('costFromPurchase', { field: 'costPaise' });
    await correctStockNote(tx, typed.id, { voidedAt: now }, now);
  } else if (typed && (costWasWrong || typed.date >= dayInIndia(now))) {
    await correctStockNote(tx, typed.id, { figure: costPaise }, now);
  } else if (costPaise !== undefined) {
    notes.push({ id: newId(), productId: id, kind: 'cost', figure: costPaise });
  }
  if (notes.length > 0) await addStockNotes(tx, input.businessId, notes, now);
}
