import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId, useMemo } from 'react';
import type { Db } from '@/data/db/database';
import type { Page } from '@/data/db/statements';
import { useDatabase } from './database';

// Hooks that read the database. A screen that is out of view reads only when it returns, so it never slows the visible
// one.

/** Reads again after every write. `key` must hold everything that `read` depends on. */
export function useRead<T>(key: QueryKey, read: (db: Db) => Promise<T>) {
  const database = useDatabase();
  const { data, error, refetch } = useQuery({
    queryKey: key,
    queryFn: ({ signal }) => database.read(read, signal),
    enabled: useIsFocused(),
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
  const database = useDatabase();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching, isPlaceholderData } =
    useInfiniteQuery({
      queryKey: key,
      queryFn: ({ pageParam, signal }) => database.read((db) => read(db, pageParam as Cursor | null), signal),
      initialPageParam: null as Cursor | null,
      getNextPageParam: (page) => page.next,
      enabled: useIsFocused(),
      placeholderData: keepPreviousData,
    });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  // Back from saving the first bill, the list must not say for a moment that there are none.
  const mayHaveFilled = isFetching && !isPlaceholderData && rows?.length === 0;
  return {
    rows: mayHaveFilled ? undefined : rows,
    error,
    refetch,
    readMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
