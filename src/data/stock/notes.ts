// Counts, losses and typed costs. A wrong one is changed where it stands, so the books read as if it had been right.
import { eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { among, found, insertRows } from '@/data/db/statements';
import { getProduct } from '@/data/products/products';
import { stockNotes } from '@/data/schema';
import { checkBookDay, dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { MAX_PAISE, MAX_QTY_MILLI } from '@/domain/base/limits';
import type { StockNote } from '@/domain/stock/stock';
import { restockProducts } from './restock';

export type NewStockNote = Omit<StockNote, 'date' | 'note'> & Partial<StockNote & { place: number }>;

function checkFigure({ kind, figure }: Pick<StockNote, 'kind' | 'figure'>): void {
  if (figure === null && kind === 'count') return;
  const [least, most] = [kind === 'count' ? 0 : 1, kind === 'cost' ? MAX_PAISE : MAX_QTY_MILLI];
  if (figure === null || !Number.isSafeInteger(figure) || figure < least || figure > most)
    throw new AppError(kind === 'cost' ? 'amountInvalid' : 'quantityInvalid', { field: 'figure' });
}

/** Each is dated today unless it has a day. One whose id is already stored is left out, so a double tap notes once. */
export async function addStockNotes(
  tx: Tx,
  businessId: string,
  notes: NewStockNote[],
  now: number,
): Promise<void> {
  const stored = await tx
    .select({ id: stockNotes.id })
    .from(stockNotes)
    .where(sql`${stockNotes.id} in ${among(JSON.stringify(notes.map(({ id }) => id)))}`);
  const known = new Set(stored.map(({ id }) => id));
  const added = notes.filter(({ id }) => !known.has(id));
  if (added.length === 0) return;

  const today = dayInIndia(now);
  const [place] = await tx.get<[number]>(sql`select ifnull(max(entry), 0) from bills`);
  const rows = added.map(({ date = today, note = '', ...rest }) => {
    checkFigure(rest);
    return { place, ...rest, date: checkBookDay(date, today), note, businessId, recordedAt: now };
  });
  await insertRows(tx, stockNotes, rows);
  await takeEffect(tx, [...new Set(added.map(({ productId }) => productId))]);
}

export async function getStockNote(db: Db, id: string) {
  return found(await db.select().from(stockNotes).where(eq(stockNotes.id, id)).get());
}

/** A `voidedAt` says that it never happened, and null takes that back. */
export async function correctStockNote(
  tx: Tx,
  id: string,
  changes: Partial<Pick<StockNote, 'date' | 'figure' | 'note'> & { voidedAt: number | null }>,
  now: number,
): Promise<void> {
  const before = await getStockNote(tx, id);
  const after = { ...before, ...changes };
  checkFigure(after);
  if (after.date !== before.date) checkBookDay(after.date, dayInIndia(now));
  await tx.update(stockNotes).set(changes).where(eq(stockNotes.id, id));
  await takeEffect(tx, [before.productId]);
}

async function takeEffect(tx: Tx, productIds: string[]): Promise<void> {
  tx.nameChange('stock', productIds.length === 1 ? (await getProduct(tx, productIds[0]!)).name : '');
  await restockProducts(tx, productIds);
}
