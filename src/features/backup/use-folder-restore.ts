import { openFolder, requestFolderAccess } from '@/device/files/folder';
import { AppError } from '@/domain/base/errors';
import type { ReadableFile } from '@/domain/base/long-work';
import type { FoundBackup } from '@/exchange/backup/find-backups';
import { openWatched, waitForFolder } from '@/exchange/backup/watched-folder';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { loadLater } from '@/state/later';
import { confirm } from '@/ui/overlays/dialog';
import { showMenu } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';
import { useRestoreFrom } from './backup-actions';
import { formatInstant } from './describe-backup';

/** Whether the folder can be opened, once the owner has been asked for it. Null after Cancel. Call it straight from a tap. */
export const reachFolder = (place: string) =>
  withProgress(t('safety.daily.searching'), ({ signal }) =>
    waitForFolder(() => requestFolderAccess(place), signal),
  );

/** Finds the backups in a folder, and offers to restore one. The caller must pause the daily backup. */
export function useFolderRestore(afterwards?: () => Promise<void>) {
  const [database, restoreFrom] = [useDatabase(), useRestoreFrom(afterwards)];

  /** Null after Cancel. */
  const search = (place: string) =>
    withProgress(t('safety.daily.searching'), async (task) => {
      const folder = await openWatched(() => openFolder(place), task.signal);
      const { findBackups } = await loadLater();
      return folder ? findBackups(database, folder, Date.now(), task) : 'lost';
    });

  async function restore(place: string, id: string) {
    const lending = new AbortController();
    try {
      const file = await withProgress(t('safety.daily.fetching'), ({ signal }) =>
        waitForFolder(() => borrow(place, id, lending.signal), signal),
      );
      if (file) await restoreFrom(file);
    } finally {
      lending.abort();
    }
  }

  const offer = (place: string, backups: FoundBackup[]) =>
    showMenu(
      t('safety.daily.which'),
      backups.map(({ id, name, madeAt, own, postdated }) => ({
        label: madeAt === null ? name : formatInstant(madeAt),
        detail: t(`safety.daily.${postdated ? 'postdated' : own ? 'own' : 'other'}`),
        run: () => restore(place, id),
      })),
    );

  /** Says nothing unless the folder has backups that this installation did not write. */
  async function offerOthers(place: string) {
    const backups = await search(place);
    const others = Array.isArray(backups) ? backups.filter(({ own }) => !own) : [];
    if (others.length === 0) return;
    const wanted = await confirm({
      title: t('safety.daily.found', { count: others.length }),
      body: t('safety.daily.foundBody'),
      yes: t('safety.daily.seeThem'),
      no: t('backup.keepData'),
    });
    if (wanted) await offer(place, others);
  }

  async function offerAll(place: string) {
    const backups = await search(place);
    if (backups === 'lost') notify(t('safety.daily.lost'));
    else if (backups?.length === 0) notify(t('safety.daily.noneFound'));
    else if (backups) await offer(place, backups);
  }

  return { offerOthers, offerAll };
}

/** A file of the folder, which can be read until `signal` aborts. */
async function borrow(place: string, id: string, signal: AbortSignal): Promise<ReadableFile> {
  const folder = await openWatched(() => openFolder(place), signal);
  if (!folder) throw new AppError('fileNotRead');
  const returned = new Promise((resolve) => signal.addEventListener('abort', resolve));
  return new Promise((resolve, reject) => {
    folder
      .reading(id, (file) => {
        resolve(file);
        return returned;
      })
      .catch(reject);
  });
}
