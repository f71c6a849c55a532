import { useRef, useState } from 'react';
import type { BillPayment } from '@/data/money/bill-payments';
import { saveBillWithPayment } from '@/data/money/counter-sale';
import { parkDraft } from '@/data/sales/drafts';
import { saveMarkedBill } from '@/data/sales/save-bill';
import { newId } from '@/device/system/ids';
import { useWarnBeforeUnload } from '@/device/system/leave-guard';
import type { Day } from '@/domain/base/dates';
import { totalOf } from '@/domain/money/bill-money';
import { tenderFor, type Mark } from '@/domain/money/payments';
import type { Bill, Draft } from '@/domain/sales/bill';
import { isBlank, priceDraft } from '@/domain/sales/draft';
import { tableOf } from '@/domain/sales/tables';
import { askForChange, askForTender, useExactTotalsOffer } from '@/features/payments';
import { usePrintNewBill } from '@/features/printing';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useWrite, type WriteWork } from '@/state/use-write';
import { notify, showError } from '@/ui/overlays/notice';
import { useAction } from '@/ui/use-action';
import { askForBuyer } from '../details/customer-sheet';
import { freshStart, type EditorStart } from '../editor-start';
import type { DraftActions } from '../use-draft';
import { showUpiQr } from './upi-sheet';

/** A second tap this soon after a sale is part of a double tap, so the empty bill shows no error. */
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
  const printNewBill = usePrintNewBill();
  const [writes, setWrites] = useState(0);
  useWarnBeforeUnload(writes > 0);
  const lastSale = useRef(0);
  /** Bills that were begun while one before them failed to save. They come back once it has. */
  const waiting = useRef<EditorStart[]>([]);

  /** The editor empties before the write, so that a tap made during it belongs to the next bill. */
  async function handOver(finished: Draft, work: WriteWork) {
    const table = tableOf(finished);
    const next = waiting.current.filter((begun) => tableOf(begun.draft) === table).at(-1);
    waiting.current = waiting.current.filter((begun) => begun !== next);
    open(next ?? freshStart(business, table));
    setWrites((count) => count + 1);
    try {
      await write(work);
    } catch (error) {
      const begun = draft.current();
      // A bill on another table waits there.
      if (!isBlank(begun) && tableOf(begun) === table)
        waiting.current.push({ ...freshStart(business), draft: begun });
      open({ ...start, draft: finished });
      throw error;
    } finally {
      setWrites((count) => count - 1);
    }
  }

  /** A due needs a customer. Ask before `complete`, since their GSTIN changes what the bill must hold. */
  async function hasDebtor() {
    const { customerName, lines } = draft.current();
    if (customerName || lines.length === 0) return true;
    const buyer = await askForBuyer(draft, 'forDue');
    if (buyer) draft.change(buyer);
    return buyer !== null;
  }

  /** The draft, checked and priced. Null if the owner must first put something right. */
  async function finish(): Promise<{ ready: Draft; bill: Bill } | null> {
    const ready = await complete();
    return ready && { ready, bill: priceDraft(ready, business, Date.now()) };
  }

  /** The write is not awaited, since the next bill may be finished before it ends. */
  function save(ready: Draft, onTab: Bill | null, work: WriteWork) {
    lastSale.current = Date.now();
    handOver(ready, work)
      .then(() => printNewBill(ready.id))
      .then(() => onTab && offerExactTotals(onTab))
      .catch(showError);
  }

  async function sellMarked(mark: Mark) {
    if (mark === 'later' && !(await hasDebtor())) return;
    const sale = await finish();
    if (!sale) return;
    const { ready, bill } = sale;
    if (mark === 'upi' && !(await showUpiQr(bill))) return;
    save(ready, mark === 'later' ? bill : null, (tx, moment) =>
      saveMarkedBill(tx, business.id, ready, mark, moment),
    );
  }

  /** Cash with change, a part payment whose rest goes on a tab, or a split between methods. */
  async function sellCounted() {
    const sale = await finish();
    if (!sale) return;
    const { ready, bill } = sale;
    const owed = bill.grandTotal;
    const isPart = ({ tender }: BillPayment) => totalOf(tender) < owed;
    const accept = async (payment: BillPayment) => !isPart(payment) || hasDebtor();

    async function askForPayment(day: Day): Promise<BillPayment | null> {
      const cash = await askForChange(owed, { answer: 'tender', label: t('pay.atCounter') });
      if (cash === null) return null;
      if (cash === 'tender') return askForTender({ owed, day, accept });
      const payment = { id: newId(), tender: tenderFor('cash', cash) };
      return (await accept(payment)) ? payment : null;
    }

    const payment = await askForPayment(bill.date);
    if (!payment) return;
    // A part payment may have named a customer, and so changed the draft.
    const final = ready.customerName || !isPart(payment) ? ready : await complete();
    if (!final) return;
    save(final, isPart(payment) ? bill : null, (tx, moment) =>
      saveBillWithPayment(tx, business.id, final, payment, moment),
    );
  }

  const sell = useAction(async (how: Mark | 'change') => {
    if (isBlank(draft.current()) && Date.now() - lastSale.current < DOUBLE_TAP_MS) return;
    await (how === 'change' ? sellCounted() : sellMarked(how));
  });

  async function park() {
    const kept = draft.current();
    await handOver(kept, (tx, { now }) => parkDraft(tx, business.id, kept, now));
    notify(t('editor.draftSaved'));
  }

  return { sell, park, saving: writes > 0 };
}
