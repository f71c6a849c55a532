import { getBusiness, setKeepsStock } from '@/data/business/businesses';
import type { Db, Moment, Tx } from '@/data/db/database';
import { FORMER_ON_UPSERT, productColumns } from '@/data/products/products';
import { products } from '@/data/schema';
import { addStockNotes, type NewStockNote } from '@/data/stock/notes';
import { partOf, type Task } from '@/domain/base/long-work';
import { searchKey } from '@/domain/base/text';
import type { ListedProduct } from '@/domain/importing/listed';
import { planProducts, type ProductPlan } from '@/domain/importing/plan-products';
import type { Answers } from '@/domain/importing/questions';
import { BATCH, readInPieces, rowid } from './in-pieces';

const UPDATED_COLUMNS = [
  'name',
  'ratePaise',
  'unit',
  'gstBp',
  'hsn',
  'fixedInclusive',
  'barcode',
  'category',
  'discountBp',
  'archived',
  'warnAt',
  'packUnit',
  'packMilli',
  'search',
];

// The rows travel as one parameter, since each parameter costs a trip to the database's thread.
const UPSERT = `
  insert into products (id, ${UPDATED_COLUMNS.join()}, companyId, createdAt, updatedAt, sold, lastSoldOn, soldOnLastDay)
  select ${['id', ...UPDATED_COLUMNS].map((column) => `value ->> '${column}'`).join()}, ?, ?, ?, 0, '', 0 from json_each(?) where true
  on conflict (id) do update set former = ${FORMER_ON_UPSERT}, ${[...UPDATED_COLUMNS, 'updatedAt'].map((column) => `${column} = excluded.${column}`).join()}`;

const NOTED = [
  ['inStock', 'count'],
  ['costPaise', 'cost'],
] as const;

export async function previewProducts(
  db: Db,
  businessId: string,
  listed: readonly ListedProduct[],
  task: Task,
  answers: Answers = {},
): Promise<ProductPlan> {
  const business = await getBusiness(db, businessId);
  const known = await readInPieces([products.businessId, businessId], task, (where) =>
    db
      .select({ ...productColumns, rowid })
      .from(products)
      .where(where)
      .orderBy(rowid)
      .limit(BATCH),
  );
  return planProducts(listed, known, { business, answers }, task);
}

/** Compares the list with the stored products again, so importing twice adds nothing. Returns the number of changes. */
export async function importProducts(
  tx: Tx,
  businessId: string,
  listed: readonly ListedProduct[],
  { now, newId }: Moment,
  task: Task,
  answers: Answers = {},
): Promise<number> {
  const { changes, turnsStockOn } = await previewProducts(
    tx,
    businessId,
    listed,
    partOf(task, 0, 0.3),
    answers,
  );
  if (turnsStockOn) await setKeepsStock(tx, businessId, true);
  for (let start = 0; start < changes.length; start += BATCH) {
    await task.progress(0.3 + (0.7 * start) / changes.length);
    const notes: NewStockNote[] = [];
    const rows = changes.slice(start, start + BATCH).map(({ before, after }) => {
      const productId = before?.id ?? newId();
      for (const [field, kind] of NOTED) {
        if (after[field] !== (before?.[field] ?? null))
          notes.push({ id: newId(), productId, kind, figure: after[field] });
      }
      return { ...after, id: productId, search: searchKey(after.name) };
    });
    await tx.driver.query(UPSERT, [businessId, now, now, JSON.stringify(rows)]);
    if (notes.length > 0) await addStockNotes(tx, businessId, notes, now);
  }
  return changes.length;
}
