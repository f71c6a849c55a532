import { useState } from 'react';
import { lacksRoom } from '@/data/db/sqlite-errors';
import type { Unread } from '@/domain/backup/restore';
import type { ErrorCode } from '@/domain/base/errors';
import { formatInstant, reachFolder, useImportBackup, useFolderRestore } from '@/features/backup';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { DatabaseProvider } from '@/state/database';
import type { UnusableDatabase } from '@/state/startup';
import { Button } from '@/ui/controls/button';
import { Stack } from '@/ui/layout';
import { ask, confirm } from '@/ui/overlays/dialog';
import { UiProvider } from '@/ui/provider';
import { ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { ProblemCard } from './problem-card';

type Problem = keyof typeof ACTIONS_BY_PROBLEM;

const PROBLEM_BY_ERROR: Partial<Record<ErrorCode, Problem>> = {
  databaseDamaged: 'damaged',
  databaseNewer: 'newer',
};

/**
 * The main and second action for each problem. Restoring loses recent bills, so it leads only when repair has
 * failed.
 */
const ACTIONS_BY_PROBLEM = {
  damaged: ['repair', 'retry'],
  beyondRepair: ['restore', 'retry'],
  newer: ['retry', 'restore'],
  unavailable: ['retry', 'restore'],
} as const;

/** Shown in place of the whole app while its database cannot be used. */
export function RecoveryScreen(unusable: UnusableDatabase) {
  return (
    <DatabaseProvider database={unusable.next}>
      <UiProvider>
        <RecoveryChoices {...unusable} />
      </UiProvider>
    </DatabaseProvider>
  );
}

function tellUnread(unread: Unread[]) {
  return ask({
    title: t('recovery.repaired'),
    body: unread.map((part) => t(`recovery.unread.${part}`)).join('\n\n'),
    choices: [{ answer: 'open', label: t('recovery.openBills') }],
  });
}

/** Switches to the new database. Data that was set aside is left behind only if the owner says so. */
async function finishRecovery({ takeCopiesAlong, switchToNext }: UnusableDatabase): Promise<void> {
  for (let left = await takeCopiesAlong(); left.length > 0; left = await takeCopiesAlong()) {
    const names = left.map((at) =>
      at ? t('recovery.copiesLeft.one', { when: formatInstant(at) }) : t('recovery.copiesLeft.undated'),
    );
    const answer = await ask({
      title: t('recovery.copiesLeft.title'),
      body: [t('recovery.copiesLeft.body'), names.join('\n')].join('\n\n'),
      choices: [
        { answer: 'retry', label: t('common.tryAgain') },
        { answer: 'leave', label: t('recovery.copiesLeft.leave'), kind: 'danger' },
      ],
    });
    if (answer === null) return;
    if (answer === 'leave') break;
  }
  await switchToNext();
}

function RecoveryChoices(unusable: UnusableDatabase) {
  const { error, backupPlace, repair, retry } = unusable;
  const finish = () => finishRecovery(unusable);
  const [problem, setProblem] = useState<Problem>(PROBLEM_BY_ERROR[error.code] ?? 'unavailable');
  const importBackup = useImportBackup(finish);
  const { offerAll } = useFolderRestore(finish);
  const restoreDaily = useAction(async (place: string) => {
    if ((await reachFolder(place)) !== null) await offerAll(place);
  });
  const tryRepair = useAction(async () => {
    try {
      const unread = await withProgress(t('recovery.repairing'), repair);
      if (unread === null) return;
      if (unread.length > 0) await tellUnread(unread);
    } catch (failure) {
      if (lacksRoom(failure)) throw failure;
      return setProblem('beyondRepair');
    }
    await finish();
  });
  const startAgain = useAction(async () => {
    const sure = await confirm({
      title: t('recovery.startTitle'),
      body: t('recovery.startBody'),
      yes: t('recovery.start'),
      no: t('recovery.notNow'),
      danger: true,
    });
    if (sure) await finish();
  });
  const actions = {
    repair: { label: t('recovery.repair'), onPress: tryRepair },
    retry: { label: t('common.tryAgain'), onPress: retry },
    restore: { label: t('backup.import'), onPress: importBackup },
  };
  const [main, other] = ACTIONS_BY_PROBLEM[problem];
  const restores = problem !== 'damaged';

  return (
    <ScrollScreen
      tab
      title={t('common.appName')}
      footer={
        <>
          <Button {...actions[main]} />
          <Button kind="tinted" {...actions[other]} />
        </>
      }
    >
      <Stack gap="s">
        <ProblemCard
          title={t(`recovery.${problem}.title`)}
          body={t(`recovery.${problem}.body`)}
          notes={[
            t('recovery.kept'),
            ...(restores ? [t('recovery.noWayBack'), t('recovery.whereIsBackup')] : []),
          ]}
        />
        {restores && backupPlace !== undefined && (
          <Button kind="plain" label={t('recovery.dailyBackups')} onPress={() => restoreDaily(backupPlace)} />
        )}
        {restores && problem !== 'newer' && (
          <Button kind="plain" label={t('recovery.noBackup')} onPress={startAgain} />
        )}
      </Stack>
    </ScrollScreen>
  );
}
