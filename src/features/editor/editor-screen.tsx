import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { reviseBill, saveBill } from '@/data/sales/save-bill';
import { AppError, attempt } from '@/domain/base/errors';
import type { Draft } from '@/domain/sales/bill';
import { isBlank, priceDraft, taxingOf } from '@/domain/sales/draft';
import { isSale, isTyped, isWithSupplier, rulesOf } from '@/domain/sales/kinds';
import { newForKitchen } from '@/domain/sales/tables';
import { acceptsMovedMonth, CounterOffer } from '@/features/bills';
import { withGiveBack } from '@/features/payments';
import { usePrintNewBill } from '@/features/printing';
import { useCategories } from '@/features/products';
import { fillFromList } from '@/features/purchases';
import { openBill } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { tableName } from '@/i18n/table-name';
import { useDatabase } from '@/state/database';
import { useBusiness, useSetup } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { Row } from '@/ui/layout';
import { OpeningScreen } from '@/ui/opening-screen';
import { notify, withdrawUndo } from '@/ui/overlays/notice';
import { goBack, Screen } from '@/ui/screen';
import { TextGrowth } from '@/ui/text';
import { growth, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { CounterBar, LastBill, LastSale } from './counter/counter-bar';
import { useCounter } from './counter/use-counter';
import { DetailChips } from './details/detail-chips';
import { useReopenSheet } from './draft-sheets';
import { readStart, type EditorStart, type RunningBills } from './editor-start';
import { EmptyBill } from './empty-bill';
import { useLineActions } from './lines/use-line-actions';
import { mayLeaveOut } from './shelf/held-scans';
import { useTiles } from './shelf/tiles';
import { TableRow } from './tables/table-row';
import { useKitchen } from './tables/use-kitchen';
import { useTables } from './tables/use-tables';
import { Total } from './total';
import { UnfinishedEdit } from './unfinished-edit';
import { useAcceptsRestart } from './use-accepts-restart';
import { useCompletion } from './use-completion';
import { useDraft, useDraftForm, type DraftForm } from './use-draft';
import { useDraftAutosave } from './use-draft-autosave';
import { usePurchaseChecks } from './use-purchase-checks';
import { Workspace } from './workspace';

export function EditorScreen() {
  const params = useLocalSearchParams<{ id?: string; kind?: string }>();
  const kind = params.kind === 'purchase' ? params.kind : 'bill';
  const business = useBusiness();
  const start = useReadOnce((db) => readStart(db, business, params.id, kind));
  if (start.data) return <EditorForm {...start.data} />;
  return (
    <>
      <OpeningScreen title={t(`kinds.new.${kind}`)} {...start} />
      <ReadAhead />
    </>
  );
}

/** Reads run in turn, and a child's come first. So the editor is drawn with its tiles at once. */
function ReadAhead() {
  useTiles('');
  useCategories(useBusiness().id);
  return null;
}

function titleOf({ revising, replacing }: EditorStart, { kind, table }: Draft): string {
  if (table) return tableName(table);
  if (revising) return t('editor.editNumber', { number: revising.number });
  if (replacing) return t('editor.replaceNumber', { number: replacing.number });
  return isTyped(kind) ? t(`kinds.new.${kind}`) : t(`document.title.${kind}`);
}

interface Props {
  first: EditorStart;
  running: RunningBills;
}

/**
 * A form renders its owner once more as it starts, which the editor is spared. Not by `memo`: in such a component
 * React 19.2 never updates a `useEffectEvent`, and the autosave has one.
 */
function EditorForm({ first, running }: Props) {
  const form = useDraftForm(first.draft);
  return useMemo(() => <Editor first={first} running={running} form={form} />, [first, running, form]);
}

function Editor({ first, running, form }: Props & { form: DraftForm }) {
  const business = useBusiness();
  const [start, setStart] = useState(first);
  const { revising, replacing } = start;
  const corrected = revising ?? replacing;
  const [draft, actions, details] = useDraft(form, first.openSheet);
  const lineActions = useLineActions(actions);
  const autosave = useDraftAutosave(start, draft, actions);
  const kitchen = useKitchen(actions);
  const completeDraft = useCompletion(actions, corrected !== null);
  const buying = isWithSupplier(draft);
  const checkPurchase = usePurchaseChecks(actions, lineActions.edit, revising);
  async function complete() {
    if (!(await mayLeaveOut(lineActions.held)) || !(await kitchen.beforeSaving())) return null;
    if (!(await completeDraft())) return null;
    return !buying || (await checkPurchase()) ? actions.current() : null;
  }
  const acceptsRestart = useAcceptsRestart();
  // Only the totals are shown here, and they do not depend on the time.
  const bill = attempt(() => priceDraft(draft, business, 0));

  useReopenSheet(actions.sheets, {
    newItem: ({ barcode }) => lineActions.addNew('', barcode),
    line: ({ index = 0 }) => lineActions.edit(index),
    charge: () => lineActions.addCharge(),
  });

  // Undo must not put a line on the next bill, or on one that has been saved.
  useEffect(() => withdrawUndo, [draft.id]);

  // The address names the bill that the editor opened with. A reload must not go back to it once it is paid.
  const { id: addressed } = useLocalSearchParams<{ id?: string }>();
  useEffect(() => {
    if (addressed && addressed !== draft.id)
      router.setParams({ id: undefined, kind: buying ? 'purchase' : undefined });
  }, [addressed, draft.id, buying]);

  function show(next: EditorStart) {
    setStart(next);
    actions.replace(next.draft);
  }

  const tables = useTables({ start, actions, running, keep: autosave.keep, show });
  const { open } = tables;
  // A saved draft that is given a table becomes that table's running bill.
  const moveToTable = (table: number) =>
    show({ ...start, parked: null, draft: { ...actions.current(), table } });

  const counter = useCounter({ start, draft: actions, complete, open });
  // A bill that is being put right has its payment already.
  const atCounter = useSetup().settings.counterMode && isSale(draft) && !corrected;

  const servesTables = !revising && !draft.parentId && !buying;
  const hasKitchen = servesTables && (business.tables > 0 || Boolean(draft.table)) && isSale(draft);
  const unsent = hasKitchen && newForKitchen(draft) !== null;

  const printNewBill = usePrintNewBill();
  const save = useAction(async () => {
    const ready = await complete();
    if (!ready) return;
    if (corrected && !(await acceptsMovedMonth(corrected, priceDraft(ready, business, Date.now())))) return;
    if (revising && !(await acceptsRestart(revising))) return;
    const saved = await withGiveBack(corrected?.number ?? null, (how) =>
      autosave.finish((tx, moment) =>
        revising ? reviseBill(tx, ready, moment, how) : saveBill(tx, business.id, ready, moment, how),
      ),
    );
    if (saved && !revising && !buying) printNewBill(ready.id);
    if (saved) openBill(ready.id, 'replace');
  });

  const park = useAction(async () => {
    if (isBlank(actions.current())) throw new AppError('noLines');
    if (atCounter) return counter.park();
    await autosave.park();
    notify(t('editor.draftSaved'));
    goBack();
  });

  const database = useDatabase();
  const fill = useAction(async () => {
    const filled = await fillFromList(database, business.id, actions.current());
    if (filled) actions.replace(filled);
  });

  function openLastBill(id: string) {
    autosave.setAside();
    openBill(id, 'replace');
  }

  return (
    <Screen
      wide
      title={titleOf(start, draft)}
      actions={
        <>
          {atCounter && <LastBill saving={counter.saving} onOpen={openLastBill} />}
          {draft.table || unsent ? (
            <Button kind={unsent ? 'tinted' : 'plain'} label={t('kitchen.button')} onPress={kitchen.send} />
          ) : (
            !revising && <Button kind="plain" label={t('editor.saveDraft')} onPress={park} />
          )}
        </>
      }
      footer={
        <TextGrowth value={growth.bar}>
          {atCounter ? (
            <CounterBar bill={bill} counter={counter} />
          ) : (
            <Row wrap>
              <Total bill={bill} />
              <Button label={t('common.save')} onPress={save} style={styles.save} />
            </Row>
          )}
        </TextGrowth>
      }
    >
      <UnfinishedEdit start={first} actions={actions} />
      <Workspace
        draft={draft}
        taxed={taxingOf(draft, business).taxed}
        actions={lineActions}
        empty={
          <>
            {atCounter && <LastSale saving={counter.saving} />}
            {!corrected && isSale(draft) && <CounterOffer style={styles.offer} />}
            <EmptyBill
              atCounter={atCounter}
              role={rulesOf(draft).role}
              onPickUp={!revising && !draft.table && isBlank(draft) ? open : null}
              except={draft.id}
            >
              {draft.kind === 'bill' && !revising && !draft.parentId && !draft.table && (
                <Button
                  kind="plain"
                  label={t('kinds.estimateInstead')}
                  onPress={() => actions.change({ kind: 'estimate' })}
                />
              )}
            </EmptyBill>
            {buying && <Button kind="plain" label={t('purchases.list.open')} onPress={fill} />}
          </>
        }
        tableRow={servesTables && <TableRow draft={draft} bill={bill} tables={tables} onMove={moveToTable} />}
        details={
          <DetailChips
            draft={details}
            actions={actions}
            revising={revising}
            onAddCharge={lineActions.addCharge}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1, minWidth: 120, maxWidth: 388 },
  offer: { padding: space.m, paddingBottom: 0 },
});
