import type { Sequel } from '@/data/bills';
import { cancelCreditNote } from '@/data/credit-notes';
import { keepDraft } from '@/data/drafts';
import { cancelBill } from '@/data/save-bill';
import { draftLike, resumeSequelDraft } from '@/data/sequel-drafts';
import type { Bill } from '@/domain/bill';
import { isWhollyCredited } from '@/domain/credit-note';
import type { AppError } from '@/domain/errors';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/dialog';
import { showMenu, type MenuItem } from '@/ui/menu';
import { present } from '@/ui/present';
import { useAction } from '@/ui/use-action';
import { acceptsFiledMonth } from '@/widgets/filed-month';
import { withGiveBack } from '@/widgets/give-back';
import { openEditor, openReturn } from '@/widgets/navigation';
import { useCorrection } from '@/widgets/use-correction';
import { RevisionsSheet } from './revisions-sheet';

/** What is under More on a saved bill. */
export function useBillMenu(bill: Bill, lock: AppError | null, sequels: Sequel[], sharing: MenuItem[]) {
  const write = useWrite();
  const correctCodes = useCorrection();
  const live = bill.status === 'final';
  const [isBill, isNote] = [bill.kind === 'bill', bill.kind === 'creditNote'];

  async function edit() {
    if (await acceptsFiledMonth(bill, { noteWouldDo: true })) openEditor(bill.id, 'replace');
  }

  /** With a `parentId`, saving the copy cancels this bill and takes over its payment. */
  async function duplicate(parentId: string | null = null) {
    const id = await write(async (tx, { now, newId }) => {
      const begun = parentId && (await resumeSequelDraft(tx, bill));
      if (begun) return begun;
      const copy = { ...(await draftLike(tx, bill, newId())), parentId };
      await keepDraft(tx, bill.companyId, copy, { parked: false, now });
      return copy.id;
    });
    openEditor(id, 'replace');
  }

  async function correct() {
    if (await acceptsFiledMonth(bill)) await correctCodes(bill);
  }

  const cancelLabel = t(
    ({ bill: 'preview.cancel', creditNote: 'returns.cancelNote', estimate: 'estimates.cancel' } as const)[
      bill.kind
    ],
  );

  async function cancel() {
    if (!(await acceptsFiledMonth(bill, { noteWouldDo: true }))) return;
    const answer = await ask({
      title: t('preview.cancelTitle', { number: bill.number }),
      body: isNote
        ? t('returns.cancelNoteBody')
        : [t('preview.cancelBody'), isBill && t('preview.replaceWhy')].filter(Boolean).join(' '),
      choices: [
        { answer: 'cancel', label: cancelLabel, kind: 'danger' },
        ...(isBill ? [{ answer: 'replace', label: t('preview.cancelAndDuplicate') } as const] : []),
        { answer: 'keep', label: t(isBill ? 'preview.keep' : 'common.keepIt') },
      ],
    });
    if (answer === 'replace') await duplicate(bill.id);
    if (answer !== 'cancel') return;
    if (isNote) await write((tx) => cancelCreditNote(tx, bill.id));
    else await withGiveBack((how) => write((tx, moment) => cancelBill(tx, bill.id, moment, how)));
  }

  return useAction(() =>
    showMenu(bill.number ?? '', [
      ...sharing,
      live &&
        isBill && {
          label: t('returns.items'),
          refusal: isWhollyCredited(bill, sequels) ? t('returns.allReturned') : null,
          run: () => openReturn(bill.id),
        },
      !isNote && { label: t('preview.edit'), refusal: lock && describeError(lock), run: edit },
      !isNote && { label: t('preview.duplicate'), run: () => duplicate() },
      live && isBill && bill.seller.gstin !== '' && { label: t('preview.correct'), run: correct },
      bill.revision > 0 && {
        label: t('preview.revisions'),
        run: () => present((onDone) => <RevisionsSheet billId={bill.id} onClose={() => onDone(null)} />),
      },
      live && {
        label: cancelLabel,
        refusal: lock?.code === 'billHasCreditNote' ? describeError(lock) : null,
        danger: true,
        run: cancel,
      },
    ]),
  );
}
