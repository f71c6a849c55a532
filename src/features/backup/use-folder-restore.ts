import { openFolder } from '@/device/files/folder';
import type { Folder } from '@/domain/backup/folder';
import { findBackups, type FoundBackup } from '@/exchange/backup/daily-backup';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { confirm } from '@/ui/overlays/dialog';
import { showMenu } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';
import { useRestoreFrom } from './backup-actions';
import { formatInstant } from './describe-backup';

/** Finds the backups in a folder, and offers to restore one. The caller must pause the daily backup. */
export function useFolderRestore(afterwards?: () => Promise<void>) {
  const [database, restoreFrom] = [useDatabase(), useRestoreFrom(afterwards)];

  const search = (folder: Folder) =>
    withProgress(t('safety.daily.searching'), (task) => findBackups(database, folder, task));

  const offer = (folder: Folder, backups: FoundBackup[]) =>
    showMenu(
      t('safety.daily.which'),
      backups.map(({ id, name, madeAt, own }) => ({
        label: madeAt === null ? name : formatInstant(madeAt),
        detail: t(own ? 'safety.daily.own' : 'safety.daily.other'),
        run: () => folder.reading(id, restoreFrom),
      })),
    );

  /** Says nothing unless the folder has backups that this installation did not write. */
  async function offerOthers(place: string) {
    const folder = await openFolder(place);
    const others = (folder && (await search(folder)))?.filter(({ own }) => !own) ?? [];
    if (!folder || others.length === 0) return;
    const wanted = await confirm({
      title: t('safety.daily.found', { count: others.length }),
      body: t('safety.daily.foundBody'),
      yes: t('safety.daily.seeThem'),
      no: t('backup.keepData'),
    });
    if (wanted) await offer(folder, others);
  }

  async function offerAll(place: string) {
    const folder = await openFolder(place);
    if (!folder) return notify(t('safety.daily.lost'));
    const backups = await search(folder);
    if (backups?.length === 0) notify(t('safety.daily.noneFound'));
    else if (backups) await offer(folder, backups);
  }

  return { offerOthers, offerAll };
}
