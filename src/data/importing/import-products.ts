import type { Db, Moment, Tx } from '@/data/db/database';
import { allProducts, FORMER_ON_UPSERT } from '@/data/products/products';
import type { Task } from '@/domain/base/long-work';
import { searchKey } from '@/domain/base/text';
import {
  planProducts,
  type Change,
  type ListedProduct,
  type ProductDetails,
} from '@/domain/importing/plan-changes';

const BATCH = 1000;
const UPDATED_COLUMNS = [
  'name',
  'ratePaise',
  'unit',
  'gstBp',
  'hsn',
  'fixedInclusive',
  'barcode',
  'category',
  'archived',
  'search',
];

// The rows travel as one parameter, since each parameter costs a trip to the database's thread.
const UPSERT = `
  insert into products (id, ${UPDATED_COLUMNS.join()}, companyId, createdAt, updatedAt, sold, lastSoldOn, soldOnLastDay)
  select ${['id', ...UPDATED_COLUMNS].map((column) => `value ->> '${column}'`).join()}, ?, ?, ?, 0, '', 0 from json_each(?) where true
  on conflict (id) do update set former = ${FORMER_ON_UPSERT}, ${[...UPDATED_COLUMNS, 'updatedAt'].map((column) => `${column} = excluded.${column}`).join()}`;

export async function previewProducts(
  db: Db,
  businessId: string,
  listed: readonly ListedProduct[],
): Promise<Change<ProductDetails>[]> {
  return planProducts(listed, await allProducts(db, businessId));
}

/** Compares the list with the stored products again, so importing twice adds nothing. Returns the number of changes. */
export async function importProducts(
  tx: Tx,
  businessId: string,
  listed: readonly ListedProduct[],
  { now, newId }: Moment,
  task: Task,
): Promise<number> {
  const changes = await previewProducts(tx, businessId, listed);
  for (let start = 0; start < changes.length; start += BATCH) {
    await task.progress(start / changes.length);
    const rows = changes
      .slice(start, start + BATCH)
      .map(({ before, after }) => ({ ...after, id: before?.id ?? newId(), search: searchKey(after.name) }));
    await tx.driver.query(UPSERT, [businessId, now, now, JSON.stringify(rows)]);
  }
  return changes.length;
}
