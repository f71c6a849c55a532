import { getEditLock, type DerivedDocument } from '@/data/sales/bills';
import { cancelCreditNote, isLatestNote, listRefundsFor } from '@/data/sales/credit-notes';
import { beginDuplicate } from '@/data/sales/derived-drafts';
import { cancelBill } from '@/data/sales/save-bill';
import { AppError } from '@/domain/base/errors';
import type { Bill } from '@/domain/sales/bill';
import { isWhollyCredited } from '@/domain/sales/credit-note';
import { isPayable, isSale, rulesOf } from '@/domain/sales/kinds';
import { acceptsFiledMonth, useCorrection } from '@/features/bills';
import { askIfRefundWentBack, withGiveBack } from '@/features/payments';
import { useRepeatItem } from '@/features/regulars';
import { openEditor, openReturn } from '@/features/shared/navigation';
import { describeError } from '@/i18n/errors';
import { wordsFor } from '@/i18n/roles';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/overlays/dialog';
import { showMenu, type MenuItem } from '@/ui/overlays/menu';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { RevisionsSheet } from './revisions-sheet';

/** What is under More on a saved bill. */
export function useBillMenu(bill: Bill, derived: DerivedDocument[], sharing: MenuItem[]) {
  const database = useDatabase();
  const write = useWrite();
  const correctCodes = useCorrection();
  const repeatItem = useRepeatItem(bill);
  const t = wordsFor(rulesOf(bill).role);
  const live = bill.status === 'final';
  const [isBill, isNote] = [isPayable(bill), rulesOf(bill).isReturn];
  // Any purchase can be edited, so none needs replacing.
  const isReplaceable = isSale(bill);

  async function edit() {
    if (await acceptsFiledMonth(bill, { noteWouldDo: true })) openEditor(bill.id, 'replace');
  }

  async function duplicate({ replacing = false } = {}) {
    openEditor(await write((tx, moment) => beginDuplicate(tx, bill, { replacing }, moment)), 'replace');
  }

  async function correct() {
    if (await acceptsFiledMonth(bill)) await correctCodes(bill);
  }

  const cancelLabel = t(
    (
      {
        bill: 'preview.cancel',
        creditNote: 'returns.cancelNote',
        estimate: 'kinds.cancel.estimate',
        challan: 'kinds.cancel.challan',
        purchase: 'kinds.cancel.purchase',
        purchaseReturn: 'kinds.cancel.purchaseReturn',
      } as const
    )[bill.kind],
  );

  async function cancel() {
    if (!(await acceptsFiledMonth(bill, { noteWouldDo: true }))) return;
    const answer = await ask({
      title: t('preview.cancelTitle', { number: bill.number }),
      body: isNote
        ? t('returns.cancelNoteBody')
        : [t('preview.cancelBody'), isReplaceable && t('preview.replaceWhy')].filter(Boolean).join(' '),
      choices: [
        { answer: 'cancel', label: cancelLabel, kind: 'danger' },
        ...(isReplaceable ? [{ answer: 'replace', label: t('preview.cancelAndDuplicate') } as const] : []),
        { answer: 'keep', label: t(isBill ? 'preview.keep' : 'common.keepIt') },
      ],
    });
    if (answer === 'replace') await duplicate({ replacing: true });
    if (answer !== 'cancel') return;
    if (isNote) await cancelNote();
    else
      await withGiveBack(bill.number, (how) => write((tx, moment) => cancelBill(tx, bill.id, moment, how)));
  }

  async function cancelNote() {
    const refunds = await database.read((db) => listRefundsFor(db, bill.id));
    const refundWentBack = await askIfRefundWentBack(bill.number, refunds);
    if (refundWentBack !== null)
      await write((tx, { now }) => cancelCreditNote(tx, bill.id, { refundWentBack }, now));
  }

  async function whyNotCancel(lock: AppError | null): Promise<string | null> {
    if (isNote && !(await database.read((db) => isLatestNote(db, bill))))
      return describeError(new AppError('notLatestNote'));
    return lock?.code === 'billHasCreditNote' ? describeError(lock) : null;
  }

  return useAction(async () => {
    const lock = await database.read((db) => getEditLock(db, bill));
    await showMenu(bill.number ?? '', [
      ...sharing,
      live &&
        isBill && {
          label: t('returns.items'),
          refusal: isWhollyCredited(bill, derived) ? t('returns.allReturned') : null,
          run: () => openReturn(bill.id),
        },
      !isNote && { label: t('preview.edit'), refusal: lock && describeError(lock), run: edit },
      !isNote && { label: t('preview.duplicate'), run: () => duplicate() },
      isSale(bill) && (await repeatItem()),
      live && isSale(bill) && bill.seller.gstin !== '' && { label: t('preview.correct'), run: correct },
      bill.revision > 0 && {
        label: t('preview.revisions'),
        run: () => present((onDone) => <RevisionsSheet billId={bill.id} onClose={() => onDone(null)} />),
      },
      live && {
        label: cancelLabel,
        refusal: await whyNotCancel(lock),
        danger: true,
        run: cancel,
      },
    ]);
  });
}
