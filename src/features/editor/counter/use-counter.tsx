import { useRef, useState } from 'react';
import { keepDraft } from '@/data/sales/drafts';
import { saveMarkedBill } from '@/data/sales/save-bill';
import { useWarnBeforeUnload } from '@/device/system/leave-guard';
import type { Mark } from '@/domain/money/payments';
import type { Draft } from '@/domain/sales/bill';
import { isBlank, priceDraft } from '@/domain/sales/draft';
import { askForChange, useExactTotalsOffer } from '@/features/payments';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useWrite, type WriteWork } from '@/state/use-write';
import { notify, showError } from '@/ui/overlays/notice';
import { useAction } from '@/ui/use-action';
import { askForBuyer } from '../details/customer-sheet';
import { freshStart, type EditorStart } from '../editor-start';
import type { DraftActions } from '../use-draft';
import { showUpiQr } from './upi-sheet';

/** A second tap this soon after a sale is the same tap, and needs no telling off. */
const DOUBLE_TAP_MS = 1000;

interface Editor {
  start: EditorStart;
  draft: DraftActions;
  complete(): Promise<Draft | null>;
  open(next: EditorStart): void;
}

export type Counter = ReturnType<typeof useCounter>;

/** Counter mode: one tap saves the bill, marks it and starts the next. */
export function useCounter({ start, draft, complete, open }: Editor) {
  const business = useBusiness();
  const write = useWrite();
  const offerExactTotals = useExactTotalsOffer();
  const [writes, setWrites] = useState(0);
  useWarnBeforeUnload(writes > 0);
  const lastSale = useRef(0);
  /** Bills that were begun while one before them failed to save. They come back once it has. */
  const waiting = useRef<EditorStart[]>([]);

  /** The editor empties before the write, so that a tap made during it belongs to the next bill. */
  async function handOver(finished: Draft, work: WriteWork) {
    open(waiting.current.pop() ?? freshStart(business));
    setWrites((count) => count + 1);
    try {
      await write(work);
    } catch (error) {
      const begun = draft.current();
      if (!isBlank(begun)) waiting.current.push({ ...freshStart(business), draft: begun });
      open({ ...start, draft: finished });
      throw error;
    } finally {
      setWrites((count) => count - 1);
    }
  }

  /** The customer may turn out to have a GSTIN, so they are asked for before the rest. */
  async function hasDebtor() {
    const { customerName, lines } = draft.current();
    if (customerName || lines.length === 0) return true;
    const buyer = await askForBuyer(draft.current(), 'forDue');
    if (buyer) draft.change(buyer);
    return buyer !== null;
  }

  const sell = useAction(async (how: Mark | 'change') => {
    if (isBlank(draft.current()) && Date.now() - lastSale.current < DOUBLE_TAP_MS) return;
    if (how === 'later' && !(await hasDebtor())) return;
    const ready = await complete();
    if (!ready) return;
    const bill = priceDraft(ready, business, Date.now());
    if (how === 'change' && !(await askForChange(bill.grandTotal))) return;
    if (how === 'upi' && !(await showUpiQr(bill))) return;

    lastSale.current = Date.now();
    // Not awaited: the next bill may be finished before this one is written.
    handOver(ready, (tx, moment) =>
      saveMarkedBill(tx, business.id, ready, how === 'change' ? 'cash' : how, moment),
    )
      .then(() => (how === 'later' ? offerExactTotals(bill) : undefined))
      .catch(showError);
  });

  async function park() {
    const kept = draft.current();
    await handOver(kept, (tx, { now }) => keepDraft(tx, business.id, kept, { parked: true, now }));
    notify(t('editor.draftSaved'));
  }

  return { sell, park, saving: writes > 0 };
}
