import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Task } from '@/domain/base/long-work';

/** How many rows are read or written between two chances for the screen to draw. */
export const BATCH = 200;

export const rowid = sql<number>`rowid`;

/** Reads all of a business's rows, oldest first. `read` gives the first `BATCH` that fit, in the order of `rowid`. */
export async function readInPieces<Row extends { rowid: number }>(
  [column, businessId]: [SQLWrapper, string],
  task: Task,
  read: (where: SQL) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let count = BATCH; count === BATCH;) {
    await task.progress(0);
    // The unary plus keeps SQLite to the table's own order, so that no piece is sorted.
    const piece = await read(sql`+${column} = ${businessId} and rowid > ${rows.at(-1)?.rowid ?? 0}`);
    rows.push(...piece);
    count = piece.length;
  }
  return rows;
}
