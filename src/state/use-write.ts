import { useQueryClient } from '@tanstack/react-query';
import { use, useCallback } from 'react';
import type { Moment, Tx } from '@/data/db/database';
import { newId } from '@/device/system/ids';
import { dayInIndia } from '@/domain/base/dates';
import { t } from '@/i18n';
import { ClockContext } from './clock';
import { useDatabase } from './database';
import { markStale } from './staleness';

export type WriteWork<T = unknown> = (tx: Tx, moment: Moment) => Promise<T>;

type Write = <T>(
  work: WriteWork<T>,
  /** A quiet write changes nothing that the screen in view shows, so only the others read again. */
  options?: { quiet: boolean },
) => Promise<T>;

/** Runs one transaction, and resolves once the screen in view has read its result. A doubtful date is asked about first. */
export function useWrite(): Write {
  const database = useDatabase();
  const client = useQueryClient();
  const clock = use(ClockContext);
  return useCallback(
    async (work, options) => {
      const result = await clock.askingOnDoubt(() => {
        const now = Date.now();
        return database.write(async (tx) => {
          const done = await work(tx, { now, newId, language: t.tag() });
          if (tx.hasChanges()) await clock.check(tx, dayInIndia(now));
          return done;
        }, now);
      });
      await markStale(client, database, options?.quiet ? 'none' : 'inView');
      return result;
    },
    [database, client, clock],
  );
}

/** Makes every screen read again, after a change that does not go through `useWrite`, such as a restore. */
export function useRefresh(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}
