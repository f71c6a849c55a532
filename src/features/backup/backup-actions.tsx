import { getSetup } from '@/data/business/businesses';
import { pickFile } from '@/device/files/files';
import { AppError, BACKUP_REFUSALS } from '@/domain/base/errors';
import type { ReadableFile } from '@/domain/base/long-work';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useDailyBackup } from '@/state/daily-backup';
import { useDatabase } from '@/state/database';
import { loadLater } from '@/state/later';
import { ask } from '@/ui/overlays/dialog';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { BackupSheet } from './backup-sheet';
import { useAnnounceRestore } from './kept-copies';
import { useReplaceData } from './use-replace-data';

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
  const announce = useAnnounceRestore();
  return async (file: ReadableFile) => {
    const { withBackupImport } = await loadLater();
    const restored = await withBackupImport(database, Date.now, async (check) => {
      const backup = await withProgress(t('backup.checking'), (task) => check(file, task));
      const sure =
        backup && (await present<true>((onDone) => <BackupSheet backup={backup} onDone={onDone} />));
      return sure && replaceData(t('backup.replacing'), backup.replace);
    }).catch(explainRefusal);
    if (!restored) return;
    if (afterwards) return afterwards();
    // Otherwise the restore has one more step, which the tabs ask for.
    if (!(await database.read(getSetup)).awaitsLastNumber) await announce();
  };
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
