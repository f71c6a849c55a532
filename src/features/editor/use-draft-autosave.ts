import { useEffect, useEffectEvent, useRef } from 'react';
import { deleteDraft, keepDraft, parkDraft } from '@/data/sales/drafts';
import type { Bill, Draft } from '@/domain/sales/bill';
import { draftOf, isBlank, sameDraft, type OpenSheet } from '@/domain/sales/draft';
import { rulesOf } from '@/domain/sales/kinds';
import { useLeaveGuard } from '@/features/shared/use-leave-guard';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useWrite, type WriteWork } from '@/state/use-write';
import { confirmDiscard } from '@/ui/forms/form';
import { ask } from '@/ui/overlays/dialog';
import { showError } from '@/ui/overlays/notice';
import type { EditorStart } from './editor-start';
import type { DraftActions } from './use-draft';

export interface DraftAutosave {
  /** The write that ends this draft. Once it has succeeded, the editor may be left without a question. */
  finish(work: WriteWork): Promise<void>;
  park(): Promise<void>;
  /** Stores the draft as it stands, before the editor turns to another. */
  keep(): void;
  /** Lets the editor be left without a question. The draft comes back with the next new bill. */
  setAside(): void;
}

/** Sees that the bill being typed is never lost: not to a killed app, and not to Back. */
export function useDraftAutosave(
  { parked, revising, replacing }: EditorStart,
  draft: Draft,
  { current, sheets }: DraftActions,
): DraftAutosave {
  const business = useBusiness();
  const write = useWrite();
  const finished = useRef(false);
  /** The draft for which a write is waiting. */
  const waiting = useRef<string | null>(null);
  const saved = revising ? draftOf(revising) : parked;
  const isUnsaved = (candidate: Draft) => (saved ? !sameDraft(candidate, saved) : !isBlank(candidate));

  function store(latest: Draft, openSheet: OpenSheet | null): WriteWork {
    if (!parked && !openSheet && !isUnsaved(latest)) return (tx) => deleteDraft(tx, latest.id);
    // Emptying a parked draft does not lose it: that takes Delete draft.
    const kept = parked && isBlank(latest) ? parked : latest;
    return (tx, { now }) => keepDraft(tx, business.id, kept, { parked: parked !== null, now, openSheet });
  }

  // At most one write is queued. It reads the draft when it runs, so it includes every tap made while it waited.
  const autosave = useEffectEvent(() => {
    if (waiting.current === draft.id) return;
    waiting.current = draft.id;
    write(
      async (tx, moment) => {
        waiting.current = null;
        if (finished.current) return;
        const latest = current();
        // The editor has moved on to another bill, which has a write of its own coming.
        if (latest.id !== draft.id) return;
        await store(latest, sheets.open.get())(tx, moment);
      },
      { quiet: true },
    ).catch((error: unknown) => {
      waiting.current = null;
      showError(error);
    });
  });
  useEffect(() => autosave(), [draft]);
  useEffect(() => sheets.open.subscribe(() => autosave()), [sheets]);

  async function finish(work: WriteWork) {
    finished.current = true;
    try {
      await write(work, { quiet: true });
    } catch (error) {
      finished.current = false;
      throw error;
    }
  }

  const park = () => finish((tx, { now }) => parkDraft(tx, business.id, current(), now));
  const discard = () =>
    finish((tx, { now }) =>
      parked ? keepDraft(tx, business.id, parked, { parked: true, now }) : deleteDraft(tx, current().id),
    );

  // A table's bill simply waits on its table.
  const release = useLeaveGuard(isUnsaved(draft) && !draft.table, async () => {
    // It is being saved, and the save decides where to go next.
    if (finished.current) return false;
    const answer = revising ? (await confirmDiscard()) && 'discard' : await askToPark(draft, replacing);
    if (answer === 'park') await park();
    if (answer === 'discard') await discard();
    return finished.current;
  });

  return {
    finish: (work) => finish(work).then(release),
    park: () => park().then(release),
    keep: () => void write(store(current(), null), { quiet: true }).catch(showError),
    setAside: release,
  };
}

function askToPark(draft: Draft, replacing: Bill | null) {
  const t = wordsFor(rulesOf(draft).role);
  return ask({
    title: t('editor.leaveTitle'),
    body: replacing ? t('editor.stillStands', { number: replacing.number }) : undefined,
    choices: [
      { answer: 'park', label: t('editor.saveDraft') },
      { answer: 'stay', label: t('common.keepEditing') },
      { answer: 'discard', label: t('common.discard'), kind: 'danger' },
    ],
  });
}
