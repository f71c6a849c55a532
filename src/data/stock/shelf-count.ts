import { max } from 'drizzle-orm';
import { changeSettings, getSettings } from '@/data/business/settings';
import type { Db, Moment, Tx } from '@/data/db/database';
import { getProduct, saveProduct } from '@/data/products/products';
import { bills } from '@/data/schema';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { parseBarcode } from '@/domain/products/barcode';
import { EMPTY_SHELF, isEmptyShelf, type ShelfCount, type Sighting } from '@/domain/stock/shelf-count';
import { addStockNotes } from './notes';

export async function getShelfCount(db: Db, businessId: string): Promise<ShelfCount> {
  return (await getSettings(db)).shelfCounts?.[businessId] ?? EMPTY_SHELF;
}

/** Stores a count that is not finished. That is no change to the books. */
export async function keepShelfCount(tx: Tx, businessId: string, shelf: ShelfCount): Promise<void> {
  const shelfCounts = { ...(await getSettings(tx)).shelfCounts, [businessId]: shelf };
  if (isEmptyShelf(shelf)) delete shelfCounts[businessId];
  await changeSettings(tx, { shelfCounts });
}

export async function sightProduct(db: Db, productId: string, date: Day): Promise<Sighting> {
  const { name, unit, inStock } = await getProduct(db, productId);
  const [last] = await db.select({ serial: max(bills.serial) }).from(bills);
  return { productId, name, unit, was: inStock, date, place: last?.serial ?? 0 };
}

/** Refuses a code that another product has been given since it was scanned. */
export async function giveBarcode(tx: Tx, productId: string, code: string, now: number): Promise<void> {
  await saveProduct(tx, { ...(await getProduct(tx, productId)), barcode: parseBarcode(code) }, now);
}

/** Notes each count at the moment when it was made, and empties the shelf. */
export async function saveShelfCount(
  tx: Tx,
  businessId: string,
  { counted }: ShelfCount,
  { now, newId }: Moment,
): Promise<void> {
  const today = dayInIndia(now);
  const notes = counted.map(({ productId, qtyMilli, date, place }) => ({
    id: newId(),
    kind: 'count' as const,
    productId,
    figure: qtyMilli,
    // It may have been counted while the phone's clock was ahead.
    date: date > today ? today : date,
    place,
  }));
  await addStockNotes(tx, businessId, notes, now);
  await keepShelfCount(tx, businessId, EMPTY_SHELF);
}
