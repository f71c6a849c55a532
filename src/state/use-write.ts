import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Moment, Tx } from '@/data/db/database';
import { newId } from '@/device/system/ids';
import { useDatabase } from './database';

export type WriteWork<T = unknown> = (tx: Tx, moment: Moment) => Promise<T>;

type Write = <T>(
  work: WriteWork<T>,
  /** A quiet write changes nothing that the screen in view shows, so only the others read again. */
  options?: { quiet: boolean },
) => Promise<T>;

/** Runs one transaction, and resolves once the screen in view has read its result. */
export function useWrite(): Write {
  const database = useDatabase();
  const client = useQueryClient();
  return useCallback(
    async (work, options) => {
      const result = await database.write((tx) => work(tx, { now: Date.now(), newId }));
      await client.invalidateQueries({ refetchType: options?.quiet ? 'none' : 'active' });
      return result;
    },
    [database, client],
  );
}

/** Makes every screen read again, after a change that does not go through `useWrite`, such as a restore. */
export function useRefresh(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}
