import { useEffect, useState } from 'react';
import type { Change } from '@/domain/importing/plan-changes';
import type { Layout } from '@/exchange/sheets/layout';
import { readRows, type ReadList } from '@/exchange/sheets/read-rows';
import type { Sheet } from '@/exchange/sheets/sheet';
import { newTask } from '@/features/shared/progress';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import type { Importer } from './importers';

export interface SheetChoice {
  sheet: Sheet;
  layout: Layout<string>;
}

export type Preview<Entry, Details> = ReadList<Entry> & { changes: Change<Details>[] };

type Reading<Entry, Details> = { percent: number; preview?: Preview<Entry, Details>; error?: unknown };

/** What importing would do with the chosen sheet and columns. A new choice cancels the read that is under way. */
export function usePreview<Entry, Details>(importer: Importer<Entry, Details>, choice: SheetChoice) {
  const database = useDatabase();
  const businessId = useBusiness().id;
  const [reading, setReading] = useState<Reading<Entry, Details> & { of?: SheetChoice }>({ percent: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: Reading<Entry, Details>) => signal.aborted || setReading({ ...next, of: choice });
    async function read() {
      const task = newTask(signal, (percent) => show({ percent }));
      const list = await readRows(choice.sheet, choice.layout, importer.list, task);
      return {
        ...list,
        changes: await database.read((db) => importer.preview(db, businessId, list.entries)),
      };
    }
    read().then(
      (preview) => show({ percent: 100, preview }),
      (error: unknown) => show({ percent: 0, error }),
    );
    return () => controller.abort();
  }, [choice, businessId, database, importer]);

  const current: Reading<Entry, Details> = reading.of === choice ? reading : { percent: 0 };
  return current;
}
