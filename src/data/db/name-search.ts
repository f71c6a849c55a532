// Products and customers are searched in memory. Nothing is stored, so how names match can change without a migration.
import { sql, type SQL } from 'drizzle-orm';
import { changes } from '@/data/schema';
import { NameIndex, type Match } from '@/domain/search/name-index';
import type { Db } from './database';
import { prepared } from './statements';

/** One list to search. */
export interface NameList {
  of: 'goods' | 'people';
  /** Tells it from the other lists of its sort. */
  key: string;
  /** Selects `rowid`, `name` and `sales`, in the order of `rowid`. */
  rows: () => SQL;
}

interface Loaded {
  change: string | undefined;
  /** As JSON, without the closing bracket, so that a list which has only grown starts with it. */
  names: string;
  index: NameIndex;
  rowids: number[];
  sales: number[];
}

/** Enough for one business's products, archived products, customers and customers who owe. */
const LISTS_KEPT = 4;
const loadedLists = new WeakMap<Db, Map<string, Loaded>>();

/** A change's id is random, so it also tells restored books from those that they replaced. */
const lastChange = prepared((db) =>
  db
    .select({ id: changes.id })
    .from(changes)
    .where(sql`${changes.serial} = (select max(serial) from changes)`),
);

/** Reads the list at its first search, and again after a change to the books. It indexes only what is new. */
async function load(db: Db, list: NameList): Promise<Loaded> {
  const lists = loadedLists.get(db) ?? new Map<string, Loaded>();
  loadedLists.set(db, lists);
  const key = `${list.of} ${list.key}`;
  const before = lists.get(key);
  const change = (await lastChange(db).get())?.id;
  // A transaction logs its change only as it ends.
  if (before && before.change === change && !('nameChange' in db)) return before;

  // One row of JSON crosses from SQLite far faster than a row for each name.
  const [rowids, names, sales] = await db.get<[string, string, string]>(
    sql`select json_group_array(rowid), json_group_array(name), json_group_array(sales) from (${list.rows()})`,
  );
  const kept = before && names.startsWith(before.names) ? before : undefined;
  const index = kept?.index ?? new NameIndex(list.of);
  const added = names.slice(kept?.names.length ?? 1).replace(/^,/, '');
  for (const name of JSON.parse(`[${added}`) as string[]) index.add(name);

  const loaded = {
    change,
    names: names.slice(0, -1),
    index,
    rowids: JSON.parse(rowids) as number[],
    sales: JSON.parse(sales) as number[],
  };
  lists.delete(key);
  lists.set(key, loaded);
  if (lists.size > LISTS_KEPT) lists.delete([...lists.keys()][0]!);
  return loaded;
}

type RowMatch = Omit<Match, 'at'> & { rowid: number };

/** The best `limit` rows for what was typed, best first. */
export async function searchNames(db: Db, list: NameList, query: string, limit: number): Promise<RowMatch[]> {
  const { index, rowids, sales } = await load(db, list);
  return index
    .search(query, limit, sales)
    .map(({ at, distance, worst }) => ({ rowid: rowids[at]!, distance, worst }));
}
