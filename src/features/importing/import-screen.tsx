import { Redirect } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { joinWithDots, formatCount } from '@/domain/base/format';
import type { Change } from '@/domain/importing/plan-changes';
import { findLayout } from '@/exchange/sheets/layout';
import type { RowProblem } from '@/exchange/sheets/read-rows';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { Choices } from '@/ui/forms/choice';
import { layout, Stack } from '@/ui/layout';
import { notify } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { ColumnsSheet, describeColumns } from './columns-sheet';
import { pickedList, type PickedList } from './import-file';
import { CUSTOMERS, PRODUCTS, type Importer } from './importers';
import { PreviewRow } from './preview-row';
import { usePreview, type SheetChoice } from './use-preview';

export function ImportScreen() {
  const picked = pickedList.useValue();
  if (!picked) return <Redirect href="/" />;
  return picked.of === 'products' ? (
    <Import importer={PRODUCTS} {...picked} />
  ) : (
    <Import importer={CUSTOMERS} {...picked} />
  );
}

const GROUPS = ['new', 'changed', 'problems'] as const;
const counted = (count: number) => ({ number: formatCount(count) });

function Import<Entry, Details extends { name: string }>({
  importer,
  fileName,
  sheets,
}: PickedList & { importer: Importer<Entry, Details> }) {
  const businessId = useBusiness().id;
  const write = useWrite();
  const [choice, setChoice] = useState<SheetChoice>(() => ({
    sheet: sheets[0],
    layout: findLayout(sheets[0].rows, importer.list),
  }));
  const { preview, percent, error } = usePreview(importer, choice);
  const { entries = [], changes = [], problems = [] } = preview ?? {};
  const rows = {
    new: changes.filter(({ before }) => !before),
    changed: changes.filter(({ before }) => before),
    problems,
  };
  const [wanted, setWanted] = useState<(typeof GROUPS)[number]>();
  const group = wanted ?? GROUPS.find((name) => rows[name].length > 0) ?? 'new';
  const unchanged = entries.length - changes.length;

  const correct = useAction(async () => {
    const next = await present<SheetChoice>((onDone) => (
      <ColumnsSheet importer={importer} sheets={sheets} initial={choice} onDone={onDone} />
    ));
    if (!next) return;
    setChoice(next);
    setWanted(undefined);
  });

  const save = useAction(async () => {
    const count = await withProgress(t('sheets.saving'), (task) =>
      write((tx, moment) => importer.save(tx, businessId, entries, moment, task)),
    );
    if (count === null) return;
    goBack();
    notify(t('sheets.saved', counted(count)));
  });

  const footer = error ? (
    <Button label={t('sheets.change')} onPress={correct} />
  ) : (
    preview && (
      <>
        {problems.length > 0 && (
          <Text variant="smallLabel" color="warning" align="center">
            {t('sheets.leftOut', counted(problems.length))}
          </Text>
        )}
        {changes.length > 0 ? (
          <Button label={t('sheets.save', counted(changes.length))} onPress={save} />
        ) : (
          <Button label={t('common.close')} onPress={goBack} />
        )}
      </>
    )
  );

  const waiting = error ? describeError(error) : t('progress.done', { percent });
  const nothing = t(changes.length > 0 || group === 'problems' ? 'sheets.none' : 'sheets.nothingNew');
  return (
    <Screen title={t(importer.title)} footer={footer}>
      <FlatList<Change<Details> | RowProblem>
        data={rows[group]}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <PreviewRow item={item} facts={importer.facts} />}
        ListEmptyComponent={<Message text={preview ? nothing : waiting} />}
        ListHeaderComponent={
          <>
            <Text variant="small" style={layout.gutter}>
              {joinWithDots(
                fileName,
                sheets.length > 1 &&
                  t('sheets.sheetOf', { name: choice.sheet.name, ...counted(sheets.length) }),
              )}
            </Text>
            <ActionRow
              title={t('sheets.columns')}
              detail={describeColumns(choice, importer.roles)}
              right={<Icon name="edit" color="primary" />}
              onPress={correct}
            />
            {preview && (
              <Stack gap="s" style={layout.padded}>
                <Choices
                  label={t('sheets.rows')}
                  options={GROUPS.map((name) => ({
                    value: name,
                    label: t(`sheets.${name}`, counted(rows[name].length)),
                  }))}
                  value={group}
                  onChange={setWanted}
                />
                {unchanged > 0 && <Text variant="small">{t('sheets.unchanged', counted(unchanged))}</Text>}
              </Stack>
            )}
          </>
        }
      />
    </Screen>
  );
}
