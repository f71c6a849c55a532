import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { reviseBill, saveBill } from '@/data/save-bill';
import { chargesGst } from '@/domain/company';
import { isBlank, priceDraft } from '@/domain/draft';
import { AppError, attempt } from '@/domain/errors';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useReadOnce } from '@/state/use-read';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { notify } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Pending } from '@/ui/status';
import { useAction } from '@/ui/use-action';
import { openBill } from '@/widgets/navigation';
import { DetailChips } from './detail-chips';
import { readStart, type EditorStart } from './editor-start';
import { Total } from './total';
import { useCompletion } from './use-completion';
import { useDraft } from './use-draft';
import { useKeeping } from './use-keeping';
import { useLineActions } from './use-line-actions';
import { Workspace } from './workspace';

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const company = useCompany();
  const start = useReadOnce((db) => readStart(db, company, id));
  if (start.data) return <Editor start={start.data} />;
  return (
    <Screen title={t('bills.new')}>
      <Pending {...start} />
    </Screen>
  );
}

function Editor({ start }: { start: EditorStart }) {
  const { revising } = start;
  const company = useCompany();
  const [draft, actions] = useDraft(start.draft);
  const lineActions = useLineActions(actions);
  const keeping = useKeeping(start, draft, actions);
  const complete = useCompletion(actions, revising !== null);
  // Only the figures are shown, and the time does not move them.
  const bill = attempt(() => priceDraft(draft, company, 0));

  const save = useAction(async () => {
    const ready = await complete();
    if (!ready) return;
    await keeping.finish((tx, moment) =>
      revising ? reviseBill(tx, ready, moment) : saveBill(tx, company.id, ready, moment),
    );
    openBill(ready.id, 'replace');
  });

  const park = useAction(async () => {
    if (isBlank(actions.current())) throw new AppError('noLines');
    await keeping.park();
    notify(t('editor.draftSaved'));
    goBack();
  });

  return (
    <Screen
      wide
      title={revising ? t('editor.editNumber', { number: revising.number }) : t('bills.new')}
      actions={!revising && <Button kind="plain" label={t('editor.saveDraft')} onPress={park} />}
      footer={
        <Row wrap>
          <Total bill={bill} />
          <Button label={t('common.save')} onPress={save} style={styles.save} />
        </Row>
      }
    >
      <Workspace draft={draft} taxed={chargesGst(company)} actions={lineActions}>
        <DetailChips draft={draft} actions={actions} revising={revising !== null} />
      </Workspace>
    </Screen>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1, minWidth: 120, maxWidth: 388 } });
