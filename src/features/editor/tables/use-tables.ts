import { useEffect, useRef, useState } from 'react';
import { isBlank } from '@/domain/sales/draft';
import { tableOf } from '@/domain/sales/tables';
import { useBusiness } from '@/state/setup';
import { freshStart, type EditorStart, type RunningBills } from '../editor-start';
import type { DraftActions } from '../use-draft';

interface Editor {
  start: EditorStart;
  actions: DraftActions;
  running: RunningBills;
  /** Stores the open draft as it stands. */
  keep(): void;
  show(next: EditorStart): void;
}

export type Tables = ReturnType<typeof useTables>;

/** Every table's bill is held in memory, so that a tile tapped right after a table adds to that table. */
export function useTables({ start, actions, running, keep, show }: Editor) {
  const business = useBusiness();
  const [others, setOthers] = useState(
    () => new Map([...running].filter(([, { draft }]) => draft.id !== start.draft.id)),
  );

  // A sale that fails to save comes back late, when another table may be open.
  const latest = useRef({ start, keep });
  useEffect(() => void (latest.current = { start, keep }));

  /** Opens a bill in the editor. One that it displaces from another table waits there. */
  function open(next: EditorStart) {
    const draft = actions.current();
    const [from, to] = [tableOf(draft), tableOf(next.draft)];
    if (from !== to) {
      latest.current.keep();
      const left = { ...latest.current.start, draft, openSheet: null };
      setOthers((bills) => (isBlank(draft) ? without(bills, to) : without(bills, to).set(from, left)));
    }
    show(next);
  }

  return {
    others,
    open,
    switchTo: (table: number) => open(others.get(table) ?? freshStart(business, table)),
  };
}

function without(bills: RunningBills, table: number) {
  return new Map([...bills].filter(([other]) => other !== table));
}
