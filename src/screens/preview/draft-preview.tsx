import { deleteDraft } from '@/data/drafts';
import { billView } from '@/documents/bill-view';
import type { Bill } from '@/domain/bill';
import type { Artwork, Payee } from '@/domain/company';
import { AppError } from '@/domain/errors';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/dialog';
import { layout, Row, Stack } from '@/ui/layout';
import { goBack, ScrollScreen } from '@/ui/screen';
import { Message } from '@/ui/status';
import { useAction } from '@/ui/use-action';
import { openEditor } from '@/widgets/navigation';
import { BillPaper } from './bill-paper';

interface Props {
  id: string;
  /** The reason instead, when the draft cannot be totalled yet. */
  bill: Bill | AppError;
  payee: Payee;
  artwork: Artwork;
}

export function DraftPreview({ id, bill, payee, artwork }: Props) {
  const write = useWrite();
  const remove = useAction(async () => {
    const question = {
      title: t('preview.deleteTitle'),
      yes: t('preview.deleteDraft'),
      no: t('preview.keepDraft'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await write((tx) => deleteDraft(tx, id), { quiet: true });
    goBack();
  });

  return (
    <ScrollScreen
      grey
      title={t('bills.draft')}
      footer={
        <Row wrap style={layout.stretch}>
          <Button kind="danger" label={t('preview.deleteDraft')} onPress={remove} />
          <Button label={t('preview.edit')} onPress={() => openEditor(id, 'replace')} style={layout.grow} />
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
