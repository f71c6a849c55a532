import { deleteParkedDraft } from '@/data/sales/drafts';
import { billView } from '@/documents/views/bill-view';
import { AppError } from '@/domain/base/errors';
import type { Artwork, Payee } from '@/domain/business/business';
import type { Bill } from '@/domain/sales/bill';
import { PrintButton } from '@/features/printing';
import { openEditor } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Message } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { confirm } from '@/ui/overlays/dialog';
import { goBack, ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { BillPaper } from './bill-paper';

interface Props {
  id: string;
  /** The reason instead, when the draft cannot be totalled yet. */
  bill: Bill | AppError;
  payee: Payee;
  artwork: Artwork;
  /** A purchase whose goods have been ordered, and have not come. */
  isOrder: boolean;
}

const WORDS = {
  draft: {
    name: 'bills.draft',
    open: 'preview.edit',
    ask: 'preview.deleteTitle',
    remove: 'preview.deleteDraft',
    keep: 'preview.keepDraft',
  },
  order: {
    name: 'purchases.order',
    open: 'purchases.goodsCame',
    ask: 'purchases.deleteOrderTitle',
    remove: 'purchases.deleteOrder',
    keep: 'purchases.keepOrder',
  },
} as const;

export function DraftPreview({ id, bill, payee, artwork, isOrder }: Props) {
  const words = WORDS[isOrder ? 'order' : 'draft'];
  const write = useWrite();
  const remove = useAction(async () => {
    const question = {
      title: t(words.ask),
      yes: t(words.remove),
      no: t(words.keep),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await write((tx) => deleteParkedDraft(tx, id), { quiet: true });
    goBack();
  });

  return (
    <ScrollScreen
      grey
      title={t(words.name)}
      actions={!(bill instanceof AppError) && <PrintButton what={{ bill }} kind="plain" />}
      footer={
        <Row wrap style={layout.stretch}>
          <Button kind="danger" label={t(words.remove)} onPress={remove} />
          <Button label={t(words.open)} onPress={() => openEditor(id, 'replace')} style={layout.grow} />
        </Row>
      }
    >
      <Stack style={layout.inset}>
        {bill instanceof AppError ? (
          <Message text={describeError(bill)} />
        ) : (
          <BillPaper view={billView(bill, payee, artwork)} />
        )}
      </Stack>
    </ScrollScreen>
  );
}
