import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { OpenSheet } from '@/domain/sales/draft';
import { KeptTyping } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';
import { createStore } from '@/ui/store';

export type DraftSheets = ReturnType<typeof newDraftSheets>;

/** The editor's sheets. What is typed in one is saved with the draft, so that it survives the app being closed. */
export function newDraftSheets(interrupted: OpenSheet | null) {
  const open = createStore(interrupted);
  let toReopen = interrupted;
  return {
    open,
    /** The sheet that was open when the app closed, the first time that it is asked for. */
    takeInterrupted(names: OpenSheet['name'][]): OpenSheet | null {
      const sheet = toReopen;
      if (!sheet || !names.includes(sheet.name)) return null;
      toReopen = null;
      return sheet;
    },
    async present<T>(
      sheet: Omit<OpenSheet, 'typed'>,
      render: (onDone: Answers<T>['onDone']) => ReactNode,
    ): Promise<T | null> {
      const earlier = open.get();
      const kept = {
        typed: earlier?.name === sheet.name ? earlier.typed : null,
        keep: (typed: OpenSheet['typed']) => open.set({ ...sheet, typed }),
      };
      const result = await present<T>((onDone) => <KeptTyping value={kept}>{render(onDone)}</KeptTyping>);
      if (open.get()) open.set(null);
      return result;
    },
  };
}

/** Opens one of these sheets again, if the app was closed while it held typing. */
export function useReopenSheet(
  sheets: DraftSheets,
  openers: Partial<Record<OpenSheet['name'], (sheet: OpenSheet) => void>>,
): void {
  const reopen = useEffectEvent(() => {
    const sheet = sheets.takeInterrupted(Object.keys(openers) as OpenSheet['name'][]);
    if (sheet) openers[sheet.name]?.(sheet);
  });
  useEffect(() => reopen(), []);
}
