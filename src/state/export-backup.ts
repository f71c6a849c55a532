import { changeSettings } from '@/data/business/settings';
import type { Database } from '@/data/db/database';
import { saveFile } from '@/device/files/files';
import { dayInIndia } from '@/domain/base/dates';
import type { Task } from '@/domain/base/long-work';
import type { BackupCoverage } from '@/exchange/backup/write-backup';
import { t } from '@/i18n';
import { loadLater } from './later';

/** Makes a backup for the owner to keep. Resolves to what hands it over, and only then counts it as a backup. */
export async function prepareExport(database: Database, task: Task): Promise<() => Promise<void>> {
  const now = Date.now();
  const zip = {
    fileName: t('backup.fileName', { day: dayInIndia(now) }),
    extension: 'zip',
    mimeType: 'application/zip',
    title: t('backup.keepIt'),
  };
  let covered: BackupCoverage;
  const file = await saveFile(zip, async (append) => {
    const { writeBackup } = await loadLater();
    covered = await writeBackup(database, append, now, task);
  });
  return async () => {
    await file.handOver();
    await database.write((tx) => changeSettings(tx, covered));
  };
}
