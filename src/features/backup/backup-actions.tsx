import { router } from 'expo-router';
import { billsAfter } from '@/data/backup/compare';
import { undoImport } from '@/data/backup/replace';
import { getSettings } from '@/data/business/settings';
import { found } from '@/data/db/statements';
import { pickFile } from '@/device/files/files';
import type { UsedNumber } from '@/domain/backup/restore';
import { AppError, BACKUP_REFUSALS } from '@/domain/base/errors';
import type { ReadableFile, Task } from '@/domain/base/long-work';
import { withBackupImport } from '@/exchange/backup/import-backup';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useDailyBackup } from '@/state/daily-backup';
import { useDatabase } from '@/state/database';
import { useRefresh } from '@/state/use-write';
import { ask, confirm } from '@/ui/overlays/dialog';
import { notify } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { BackupSheet } from './backup-sheet';
import { formatInstant, listLostBills } from './describe-backup';

/** If `afterwards` is given, it runs after the restore in place of the notice that offers Undo. */
export function useImportBackup(afterwards?: () => Promise<void>) {
  const restoreFrom = useRestoreFrom(afterwards);
  const { aside } = useDailyBackup();
  return useAction(async () => {
    const file = await pickFile();
    if (file) await aside(() => restoreFrom(file));
  });
}

/** Checks a backup, asks the owner, and replaces all data. The caller must pause the daily backup. */
export function useRestoreFrom(afterwards?: () => Promise<void>) {
  const database = useDatabase();
  const replaceData = useReplaceData();
  const undo = useUndoImport();
  return async (file: ReadableFile) => {
    const restored = await withBackupImport(database, Date.now, async (check) => {
      const backup = await withProgress(t('backup.checking'), (task) => check(file, task));
      const used =
        backup && (await present<UsedNumber[]>((onDone) => <BackupSheet backup={backup} onDone={onDone} />));
      return used && replaceData(t('backup.replacing'), (task) => backup.replace(used, task));
    }).catch(explainRefusal);
    if (restored && afterwards) await afterwards();
    else if (restored) notify(t('backup.restored'), { label: t('common.undo'), onPress: undo });
  };
}

export function useUndoImport() {
  const database = useDatabase();
  const replaceData = useReplaceData();
  const { aside } = useDailyBackup();
  return useAction(async () => {
    const { at, lastEntry } = found((await database.read(getSettings)).lastImport ?? undefined);
    const losses = await database.read((db) => billsAfter(db, lastEntry));
    const removes =
      losses.count > 0
        ? t('backup.undoRemoves', { bills: listLostBills(losses) })
        : t('backup.undoRemovesNone');
    const sure = await confirm({
      title: t('backup.undoTitle'),
      body: `${t('backup.undoBody', { when: formatInstant(at) })}\n\n${removes}`,
      yes: t('backup.undo'),
      no: t('backup.keepData'),
      danger: true,
    });
    if (sure && (await replaceData(t('backup.undoing'), (task) => aside(() => undoImport(database, task))))) {
      notify(t('backup.undone'));
    }
  });
}

/** Runs a replacement of all data under a progress sheet. Resolves to null if it was cancelled in time. */
function useReplaceData() {
  const refresh = useRefresh();
  return (title: string, replace: (task: Task) => Promise<void>) =>
    withProgress(title, async (task) => {
      await replace(task);
      // A screen above the tabs may show a bill that is no longer there.
      if (router.canDismiss()) router.dismissAll();
      await refresh();
      return true;
    });
}

/** Says why a backup was refused. It uses a dialog, because a notice would vanish before the cause had been read. */
async function explainRefusal(error: unknown): Promise<void> {
  const code = BACKUP_REFUSALS.find((refusal) => error instanceof AppError && error.code === refusal);
  if (!code) throw error;
  await ask({
    title: describeError(error),
    body: t('backup.unchanged', { cause: t(`backup.causes.${code}`, (error as AppError).params) }),
    choices: [{ answer: 'close', label: t('common.close') }],
  });
}
