import { keepDraft } from '@/data/drafts';
import { cancelBill, correctBill } from '@/data/save-bill';
import type { BillView } from '@/documents/bill-view';
import type { Bill } from '@/domain/bill';
import type { Correction } from '@/domain/bill-forms';
import { duplicateOf } from '@/domain/draft';
import type { AppError } from '@/domain/errors';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/dialog';
import { showMenu, type MenuItem } from '@/ui/menu';
import { present } from '@/ui/present';
import { useAction } from '@/ui/use-action';
import { CodesSheet } from '@/widgets/codes-sheet';
import { acceptsFiledMonth } from '@/widgets/filed-month';
import { withGiveBack } from '@/widgets/give-back';
import { openEditor } from '@/widgets/navigation';
import { RevisionsSheet } from './revisions-sheet';

/** What is under More on a saved bill. */
export function useBillMenu(bill: Bill, view: BillView, lock: AppError | null, sharing: MenuItem[]) {
  const write = useWrite();
  const live = bill.status === 'final';

  async function edit() {
    if (await acceptsFiledMonth(bill)) openEditor(bill.id, 'replace');
  }

  /** With a `parentId`, saving the copy cancels this bill and takes over its payment. */
  async function duplicate(parentId: string | null = null) {
    const id = await write(async (tx, { now, newId }) => {
      const copy = { ...duplicateOf(bill, newId()), parentId };
      await keepDraft(tx, bill.companyId, copy, { parked: false, now });
      return copy.id;
    });
    openEditor(id, 'replace');
  }

  async function correct() {
    if (!(await acceptsFiledMonth(bill))) return;
    await present<Correction>((onDone) => (
      <CodesSheet
        title={t('preview.correct')}
        explanation={t('preview.correctWhy')}
        submitLabel={t('common.save')}
        bill={bill}
        onSubmit={(correction) => write((tx, { now }) => correctBill(tx, bill.id, correction, now))}
        onDone={onDone}
      />
    ));
  }

  async function cancel() {
    if (!(await acceptsFiledMonth(bill))) return;
    const answer = await ask({
      title: t('preview.cancelTitle', { number: bill.number }),
      body: t('preview.cancelBody'),
      choices: [
        { answer: 'cancel', label: t('preview.cancel'), kind: 'danger' },
        { answer: 'replace', label: t('preview.cancelAndDuplicate') },
        { answer: 'keep', label: t('preview.keep') },
      ],
    });
    if (answer === 'replace') await duplicate(bill.id);
    if (answer === 'cancel')
      await withGiveBack((how) => write((tx, moment) => cancelBill(tx, bill.id, moment, how)));
  }

  return useAction(() =>
    showMenu(view.number, [
      ...sharing,
      { label: t('preview.edit'), refusal: lock && describeError(lock), run: edit },
      { label: t('preview.duplicate'), run: () => duplicate() },
      live && bill.seller.gstin !== '' && { label: t('preview.correct'), run: correct },
      bill.revision > 0 && {
        label: t('preview.revisions'),
        run: () => present((onDone) => <RevisionsSheet billId={bill.id} onClose={() => onDone(null)} />),
      },
      live && { label: t('preview.cancel'), danger: true, run: cancel },
    ]),
  );
}
