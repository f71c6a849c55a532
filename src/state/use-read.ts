import {
  hashKey,
  infiniteQueryOptions,
  keepPreviousData,
  notifyManager,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router/react-navigation';
import { useCallback, useEffect, useId, useMemo, useSyncExternalStore } from 'react';
import type { Db } from '@/data/db/database';
import type { Page } from '@/data/db/statements';
import { useDatabase } from './database';
import { readFor } from './staleness';

// Hooks that read the database. A screen that is out of view reads only when it returns, so it never slows the visible
// one.

/** Whether the screen is in view. It is a function, so that a screen need not render in order to be covered. */
function useInView(queryKey: QueryKey): () => boolean {
  const [navigation, client] = [useNavigation(), useQueryClient()];
  const hash = hashKey(queryKey);
  useEffect(() => {
    const predicate = (query: Query) => query.queryHash === hash && query.isStaleByTime(Infinity);
    return navigation.addListener(
      'focus',
      () => void client.refetchQueries({ predicate }, { cancelRefetch: false }),
    );
  }, [navigation, client, hash]);
  return navigation.isFocused;
}

/** Reads again after a write to any table that it has read. `key` must hold everything that `read` depends on. */
export function useRead<T>(key: QueryKey, read: (db: Db) => Promise<T>) {
  const database = useDatabase();
  const { data, error, refetch } = useQuery({
    queryKey: key,
    queryFn: (context) => readFor(database, context, read),
    enabled: useInView(key),
    placeholderData: keepPreviousData,
  });
  return { data, error, refetch };
}

/** Reads once and ignores later writes. For a form's initial values, which must not change while the owner types. */
export function useReadOnce<T>(read: (db: Db) => Promise<T>) {
  const database = useDatabase();
  const { data, error, refetch } = useQuery({
    queryKey: [useId()],
    queryFn: () => database.read(read),
    staleTime: 'static',
  });
  return { data, error, refetch };
}

export function usePagedRead<Row, Cursor>(
  key: QueryKey,
  read: (db: Db, after: Cursor | null) => Promise<Page<Row, Cursor>>,
) {
  const [database, client, inView] = [useDatabase(), useQueryClient(), useInView(key)];
  const pages = infiniteQueryOptions({
    queryKey: key,
    queryFn: (context) => readFor(database, context, (db) => read(db, context.pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
  });
  // Reads take turns. Asked for while rendering, a list comes before the figures and banners that stand above it.
  if (inView() && !client.getQueryState(key)) void client.prefetchInfiniteQuery(pages);
  const paged = useInfiniteQuery({ ...pages, enabled: inView, placeholderData: keepPreviousData });
  const { data, error, refetch, hasNextPage, fetchNextPage } = paged;
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  // Back from saving the first bill, the list must not say for a moment that there are none.
  const isEmpty = rows?.length === 0;
  const staleOutOfView = useSyncExternalStore(
    useCallback(
      (onChange: () => void) =>
        isEmpty ? client.getQueryCache().subscribe(notifyManager.batchCalls(onChange)) : () => {},
      [client, isEmpty],
    ),
    () => isEmpty && !inView() && client.getQueryState(key)?.isInvalidated === true,
  );
  const mayHaveFilled = isEmpty && (staleOutOfView || (paged.isFetching && !paged.isPlaceholderData));
  return {
    rows: mayHaveFilled ? undefined : rows,
    error,
    refetch,
    hasMore: hasNextPage,
    readMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
