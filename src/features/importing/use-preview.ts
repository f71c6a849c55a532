import { useEffect, useState } from 'react';
import { partOf } from '@/domain/base/long-work';
import type { Change } from '@/domain/importing/matching';
import { readList, type Choices, type ListReading } from '@/exchange/sheets/read-list';
import type { Sheet } from '@/exchange/sheets/sheet';
import { newTask } from '@/features/shared/progress';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import type { Importer, Role } from './importers';

export type SheetChoice = Choices<Role> & { sheet: Sheet };

export type Preview<Entry, Details> = ListReading<Role, Entry> & {
  changes: Change<Details>[];
  summary: string;
};

interface Reading<Entry, Details> {
  of?: SheetChoice;
  preview?: Preview<Entry, Details>;
  error?: unknown;
}

/**
 * What importing would do with the owner's choices. A new choice cancels the read that is under way, and the last
 * preview stays in view until the next is ready.
 */
export function usePreview<Entry, Details>(importer: Importer<Entry, Details>, choice: SheetChoice) {
  const database = useDatabase();
  const businessId = useBusiness().id;
  const [percent, setPercent] = useState(0);
  const [reading, setReading] = useState<Reading<Entry, Details>>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function read() {
      const task = newTask(signal, (done) => signal.aborted || setPercent(done));
      const list = await readList(choice.sheet, importer.list, choice, partOf(task, 0, 0.7));
      const plan = await database.read((db) =>
        importer.preview(db, businessId, list.entries, partOf(task, 0.7, 1), choice.answers),
      );
      return {
        ...list,
        changes: plan.changes,
        problems: [...list.problems, ...plan.problems].sort((a, b) => a.row - b.row),
        questions: [...list.questions, ...plan.questions],
        summary: importer.summary(list.entries, plan),
      };
    }
    read().then(
      (preview) => signal.aborted || setReading({ of: choice, preview }),
      (error: unknown) => signal.aborted || setReading({ of: choice, error }),
    );
    return () => controller.abort();
  }, [choice, businessId, database, importer]);

  return { ...reading, percent, isReading: reading.of !== choice };
}
