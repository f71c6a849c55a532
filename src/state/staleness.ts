import { hashKey, type QueryClient, type QueryFunctionContext } from '@tanstack/react-query';
import type { Database, Db } from '@/data/db/database';

/** Every table that a query has read so far. */
const tablesOf = new WeakMap<object, Set<string>>();

/** Reads for a query, and notes the tables that it reads. */
export function readFor<T>(
  database: Database,
  { client, queryKey, signal }: Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal'>,
  read: (db: Db) => Promise<T>,
): Promise<T> {
  const query = client.getQueryCache().get(hashKey(queryKey));
  if (query && !tablesOf.has(query)) tablesOf.set(query, new Set());
  return database.read(read, signal, query && tablesOf.get(query));
}

/** Makes stale the queries that have read a table which has been written to. Those `inView` read again at once. */
export function markStale(client: QueryClient, database: Database, reread: 'inView' | 'none'): Promise<void> {
  const changed = database.takeChangedTables();
  return client.invalidateQueries({
    predicate: (query) =>
      query.state.isInvalidated ||
      query.state.status === 'error' ||
      changed.some((table) => tablesOf.get(query)?.has(table) ?? true),
    refetchType: reread === 'inView' ? 'active' : 'none',
  });
}
