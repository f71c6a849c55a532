import { Redirect } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { AppError } from '@/domain/base/errors';
import { formatCount } from '@/domain/base/format';
import type { Change, RowProblem } from '@/domain/importing/matching';
import { isOpen } from '@/domain/importing/questions';
import { NO_CHOICES } from '@/exchange/sheets/read-list';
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
import { showMenu } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { Columns } from './columns';
import { pickedList, type PickedList } from './import-file';
import { CUSTOMERS, PRODUCTS, type Importer, type Role } from './importers';
import { PreviewRow } from './preview-row';
import { QuestionCard } from './question-card';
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
/** A long list starts with its first rows, so that the columns that are not used come into view. */
const ROWS = { shownWhole: 5, first: 3 };
const counted = (count: number) => ({ number: formatCount(count) });

function Import<Entry, Details extends { name: string }>({
  importer,
  fileName,
  sheets,
}: PickedList & { importer: Importer<Entry, Details> }) {
  const businessId = useBusiness().id;
  const write = useWrite();
  const [choice, setChoice] = useState<SheetChoice>({ sheet: sheets[0], ...NO_CHOICES });
  const { preview, percent, isReading, error } = usePreview(importer, choice);
  const { entries = [], changes = [], problems = [], questions = [] } = preview ?? {};
  const awaitsAnswer = questions.some(isOpen);
  const showsRows = Boolean(preview?.isUsable) && !awaitsAnswer;

  const rows = {
    new: changes.filter(({ before }) => !before),
    changed: changes.filter(({ before }) => before),
    problems,
  };
  const [wanted, setWanted] = useState<(typeof GROUPS)[number]>();
  const [showsAll, setShowsAll] = useState(false);
  const group = wanted ?? GROUPS.find((name) => rows[name].length > 0) ?? 'new';
  const listed = showsRows ? rows[group] : [];
  const isCut = !showsAll && group !== 'problems' && listed.length > ROWS.shownWhole;

  function choose(next: Partial<SheetChoice>) {
    setChoice({ ...choice, ...next });
    setWanted(undefined);
  }
  function chooseRole(at: number, role: Role | null) {
    const others = Object.entries(choice.roles).filter(([, other]) => !role || other !== role);
    choose({ roles: { ...Object.fromEntries(others), [at]: role } });
  }
  const chooseSheet = useAction(() =>
    showMenu(
      t('sheets.sheet'),
      sheets.map((sheet) => ({ label: sheet.name, run: () => choose({ sheet, ...NO_CHOICES }) })),
    ),
  );

  const save = useAction(async () => {
    const count = await withProgress(t('sheets.saving'), (task) =>
      write((tx, moment) => importer.save(tx, businessId, entries, moment, task, choice.answers)),
    );
    if (count === null) return;
    goBack();
    notify(t('sheets.saved', counted(count)));
  });

  function emptyText() {
    if (error) return describeError(error);
    if (!preview || awaitsAnswer) return null;
    if (!preview.isUsable) return describeError(new AppError(importer.list.unusable));
    return t(changes.length > 0 || group === 'problems' ? 'sheets.none' : 'sheets.nothingNew');
  }
  const [empty, unchanged] = [emptyText(), entries.length - changes.length];
  const waiting = isReading ? t('progress.done', { percent }) : awaitsAnswer ? t('sheets.answerFirst') : null;

  return (
    <Screen
      title={t(importer.title)}
      footer={<Footer waiting={waiting} problems={problems} count={changes.length} onImport={save} />}
    >
      <FlatList<Change<Details> | RowProblem>
        data={isCut ? listed.slice(0, ROWS.first) : listed}
        renderItem={({ item }) => <PreviewRow item={item} facts={importer.facts} />}
        ListEmptyComponent={empty ? <Message text={empty} /> : null}
        ListHeaderComponent={
          <>
            <Text variant="small" style={layout.gutter}>
              {fileName}
            </Text>
            {sheets.length > 1 && (
              <ActionRow
                title={t('sheets.sheetOf', { name: choice.sheet.name, ...counted(sheets.length) })}
                right={<Icon name="right" color="secondary" />}
                onPress={chooseSheet}
              />
            )}
            <Stack gap="s" style={layout.padded}>
              {questions.map((question) => (
                <QuestionCard
                  key={question.topic}
                  question={question}
                  onAnswer={(answer) => choose({ answers: { ...choice.answers, [question.topic]: answer } })}
                />
              ))}
              {showsRows && (
                <>
                  <Choices
                    label={t('sheets.rows')}
                    options={GROUPS.map((name) => ({
                      value: name,
                      label: t(`sheets.${name}`, counted(rows[name].length)),
                    }))}
                    value={group}
                    onChange={setWanted}
                  />
                  {preview?.summary ? <Text variant="label">{preview.summary}</Text> : null}
                  {unchanged > 0 && <Text variant="small">{t('sheets.unchanged', counted(unchanged))}</Text>}
                </>
              )}
            </Stack>
          </>
        }
        ListFooterComponent={
          <>
            {isCut && (
              <Button
                kind="plain"
                label={t('sheets.showAll', counted(listed.length))}
                onPress={() => setShowsAll(true)}
              />
            )}
            <Columns
              columns={preview?.columns ?? []}
              roles={importer.roles}
              isSettled={({ at, heading }) =>
                at in choice.roles ||
                questions.some(
                  (one) =>
                    one.about === heading ||
                    (isOpen(one) && one.readings.some(({ answer }) => answer === at)),
                )
              }
              onChoose={chooseRole}
            />
          </>
        }
      />
    </Screen>
  );
}

interface FooterProps {
  /** Says why nothing can be imported yet. */
  waiting: string | null;
  problems: RowProblem[];
  count: number;
  onImport(): void;
}

function Footer({ waiting, problems, count, onImport }: FooterProps) {
  if (waiting !== null) {
    return (
      <Text variant="label" color="secondary" align="center" aria-live="polite" style={layout.inset}>
        {waiting}
      </Text>
    );
  }
  const cells = problems.filter(({ cellOnly }) => cellOnly).length;
  const lost = [
    ['sheets.leftOut', problems.length - cells],
    ['sheets.cellsLeftOut', cells],
  ] as const;
  return (
    <>
      {lost.map(
        ([words, number]) =>
          number > 0 && (
            <Text key={words} variant="smallLabel" color="warning" align="center">
              {t(words, counted(number))}
            </Text>
          ),
      )}
      {count > 0 ? (
        <Button label={t('sheets.save', counted(count))} onPress={onImport} />
      ) : (
        <Button label={t('common.close')} onPress={goBack} />
      )}
    </>
  );
}
