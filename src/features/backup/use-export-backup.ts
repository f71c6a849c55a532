import { changeSettings } from '@/data/business/settings';
import { saveFile } from '@/device/files/files';
import { dayInIndia } from '@/domain/base/dates';
import { writeBackup, type BackupCoverage } from '@/exchange/backup/write-backup';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { useDailyBackup } from '@/state/daily-backup';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { useAction } from '@/ui/use-action';

export function useExportBackup() {
  const database = useDatabase();
  const write = useWrite();
  const { aside } = useDailyBackup();
  return useAction(async () => {
    const now = Date.now();
    const zip = {
      fileName: t('backup.fileName', { day: dayInIndia(now) }),
      extension: 'zip',
      mimeType: 'application/zip',
      title: t('backup.keepIt'),
    };
    let covered: BackupCoverage;
    const file = await withProgress(t('backup.exporting'), (task) =>
      aside(() =>
        saveFile(zip, async (append) => {
          covered = await writeBackup(database, append, now, task);
        }),
      ),
    );
    if (!file) return;
    await file.handOver();
    await write((tx) => changeSettings(tx, covered));
  });
}
