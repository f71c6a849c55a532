// A product's history, newest first. The stock after each row is worked back from today's, so no page reads the others.
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { PAGE_SIZE, pageOf, type Page } from '@/data/db/statements';
import { getProduct } from '@/data/products/products';
import type { Day } from '@/domain/base/dates';
import type { Kind } from '@/domain/sales/kinds';
import type { Movement } from '@/domain/stock/movement';
import { NOTE_KINDS, type StockNote } from '@/domain/stock/stock';

/** Where a row stands. A document has no note's serial, and so comes before the notes in its place. */
type Key = [date: Day, place: number, noteSerial: number, billSerial: number];

const END: Key = ['9999', 0, 0, 0];

type Start = [date: Day, place: number, serial: number, figure: number | null];

/** The stock just before some row, and the start that it has run from. Null where it was not kept. */
type Running = { level: number; from: Start } | null;

export interface MovementCursor {
  key: Key;
  running: Running;
}

const newest = sql.raw(`order by 1 desc, 2 desc, 3 desc, 4 desc limit ${PAGE_SIZE}`);

const noteBefore = ([date, place, serial]: Key) => sql`(date, place) <= (${date}, ${place})
  and (date, place, serial) < (${date}, ${place}, ${serial})`;

const moveBefore = ([date, place, noteSerial, billSerial]: Key) => sql`(date, place) <= (${date}, ${place})
  and (date, place, 0, billSerial) < (${date}, ${place}, ${noteSerial}, ${billSerial})`;

type DocumentRow = [
  ...Key,
  id: string,
  kind: Kind,
  qtyMilli: number,
  number: string,
  party: string,
  cost: number | null,
];
type NoteRow = [
  ...Key,
  id: string,
  kind: StockNote['kind'],
  figure: number | null,
  note: string,
  voided: 0 | 1,
  null,
];

const isNoteRow = (row: DocumentRow | NoteRow): row is NoteRow => row[2] > 0;

function pageQuery(productId: string, before: Key): SQL {
  // One branch for each kind, so that each walks the index in order and stops at a full page.
  const notes = NOTE_KINDS.map(
    (kind) => sql`select * from (
      select date, place, serial, 0, id, kind, figure, note, voidedAt is not null, null from stock_notes
      where productId = ${productId} and kind = ${kind} and ${noteBefore(before)}
      order by date desc, place desc, serial desc limit ${sql.raw(String(PAGE_SIZE))})`,
  );
  return sql`
    select move.date, move.place, 0, move.billSerial, bills.id, bills.kind, move.qtyMilli, bills.number, bills.customerName,
      (select round(paise * 1e3 / costs.qtyMilli) from costs
        where costs.billSerial = move.billSerial and +costs.productId = ${productId} and paise > 0)
    from (select date, place, billSerial, qtyMilli from stock_moves where productId = ${productId} and ${moveBefore(before)}
      order by date desc, place desc, billSerial desc limit ${sql.raw(String(PAGE_SIZE))}) as move
    cross join bills on bills.entry = move.billSerial
    union all ${sql.join(notes, sql` union all `)} ${newest}`;
}

/** The last count before this key, or without one, nothing just before the first purchase. */
async function startBefore(db: Db, productId: string, key: Key): Promise<Start | undefined> {
  const [start] = await db.values<Start>(sql`
    select * from (select date, place, serial, figure, 0 from stock_notes
      where productId = ${productId} and kind = 'count' and voidedAt is null and ${noteBefore(key)}
      order by date desc, place desc, serial desc limit 1)
    union all select * from (select date, place - 1, ${Number.MAX_SAFE_INTEGER}, 0, 1 from costs
      where productId = ${productId} and noteSerial = 0 and (date, place) <= (${key[0]}, ${key[1]})
      order by date, place limit 1)
    order by 5 limit 1`);
  return start;
}

/** What the books expected a count to find. This alone reads more than a page: the index, back to the count before. */
async function runningBefore(db: Db, productId: string, count: Key): Promise<Running> {
  const start = await startBefore(db, productId, count);
  if (!start || start[3] === null) return null;
  const [date, place, serial, figure] = start;
  const [[moved] = []] = await db.values<[number]>(sql`
    select (select ifnull(sum(qtyMilli), 0) from stock_moves where productId = ${productId}
        and (date, place) > (${date}, ${place}) and (date, place) <= (${count[0]}, ${count[1]}))
      - (select ifnull(sum(figure), 0) from stock_notes where productId = ${productId} and kind = 'loss'
        and voidedAt is null and (date, place, serial) > (${date}, ${place}, ${serial}) and ${noteBefore(count)})
    from products where id = ${productId} and movesFrom <= ${date}`);
  return moved === undefined ? null : { level: figure + moved, from: start };
}

async function topOf(db: Db, productId: string): Promise<MovementCursor> {
  const { inStock } = await getProduct(db, productId);
  const start = await startBefore(db, productId, END);
  return {
    key: END,
    running: start && inStock !== null ? { level: inStock, from: start } : null,
  };
}

export async function listMovements(
  db: Db,
  productId: string,
  cursor: MovementCursor | null,
): Promise<Page<Movement, MovementCursor>> {
  let { key, running } = cursor ?? (await topOf(db, productId));

  /** Steps back over a document or a loss, and gives the stock after it. */
  function undo(change: number): number | null {
    if (!running) return null;
    const { level, from } = running;
    const isEarlier = key[0] === from[0] ? (key[1] - from[1] || key[2] - from[2]) < 0 : key[0] < from[0];
    running = isEarlier ? null : { from, level: level - change };
    return isEarlier ? null : level;
  }

  const movements: Movement[] = [];
  for (const row of await db.values<DocumentRow | NoteRow>(pageQuery(productId, key))) {
    key = [row[0], row[1], row[2], row[3]];
    if (!isNoteRow(row)) {
      const [date, , , , id, kind, change, number, party, costPaise] = row;
      movements.push({ id, kind, date, number, party, costPaise, change, after: undo(change) });
      continue;
    }
    const [date, , , , id, kind, figure, note, voided] = row;
    let [change, after]: [number | null, number | null] = [null, null];
    if (!voided && kind === 'loss') [change, after] = [-figure!, undo(-figure!)];
    if (!voided && kind === 'count') {
      running = await runningBefore(db, productId, key);
      [change, after] = [running && figure !== null ? figure - running.level : null, figure];
    }
    movements.push({ id, productId, kind, date, figure, note, voided: voided === 1, change, after });
  }
  return pageOf(movements, () => ({ key, running }));
}
