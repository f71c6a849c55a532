import { changeSettings } from '@/data/settings';
import { askForFolder, openFolder, pickFolder } from '@/device/folder';
import type { Folder } from '@/domain/folder';
import { findBackups, setBackupFolder, type FoundBackup } from '@/exchange/backup/daily-backup';
import { t } from '@/i18n';
import { useDailyBackup } from '@/state/daily-backup';
import { useDatabase } from '@/state/database';
import { useShop } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/dialog';
import { showMenu } from '@/ui/menu';
import { notify } from '@/ui/notice';
import { useAction } from '@/ui/use-action';
import { useRestoreFrom } from './backup-actions';
import { formatInstant } from './backup-words';
import { withProgress } from './progress';

/** Returns at once, so that billing goes on, and says later how it ended. */
export function useBackUpNow() {
  const { backUpNow } = useDailyBackup();
  return () => void backUpNow().then((outcome) => outcome !== 'idle' && notify(t(`safety.daily.${outcome}`)));
}

/** Turns the daily backup on, or offers what can be done once it is. */
export function useBackupFolder() {
  const [database, write, restoreFrom] = [useDatabase(), useWrite(), useRestoreFrom()];
  const { backupFolder } = useShop().settings;
  const [daily, backUp] = [useDailyBackup(), useBackUpNow()];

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

  async function offerOthers(folder: Folder) {
    const others = (await search(folder))?.filter(({ own }) => !own) ?? [];
    if (others.length === 0) return;
    const wanted = await confirm({
      title: t('safety.daily.found', { count: others.length }),
      body: t('safety.daily.foundBody'),
      yes: t('safety.daily.seeThem'),
      no: t('backup.keepData'),
    });
    if (wanted) await offer(folder, others);
  }

  async function choose() {
    const picked = await pickFolder(backupFolder);
    if (!picked) return;
    await daily.aside(async () => {
      await write((tx) => setBackupFolder(tx, picked));
      const folder = await openFolder(picked.place);
      if (folder) await offerOthers(folder);
    });
    backUp();
  }

  async function turnOn() {
    const wanted = await confirm({
      title: t('safety.daily.title'),
      body: t('safety.daily.explain'),
      yes: t('safety.daily.choose'),
      no: t('recovery.notNow'),
    });
    if (wanted) await choose();
  }

  async function restore(place: string) {
    const folder = await openFolder(place);
    if (!folder) return notify(t('safety.daily.lost'));
    const backups = await search(folder);
    if (backups?.length === 0) notify(t('safety.daily.noneFound'));
    else if (backups) await offer(folder, backups);
  }

  async function turnOff() {
    await write((tx) => changeSettings(tx, { backupFolder: null }));
    notify(t('safety.daily.turnedOff'));
  }

  async function manage() {
    if (!backupFolder) return turnOn();
    const { place } = backupFolder;
    const lost = daily.status === 'lost';
    await showMenu(t('safety.daily.title'), [
      lost
        ? {
            label: t('safety.daily.reconnect'),
            run: async () => ((await askForFolder(place)) ? backUp() : choose()),
          }
        : { label: t('safety.daily.now'), run: backUp },
      !lost && { label: t('safety.daily.restore'), run: () => daily.aside(() => restore(place)) },
      { label: t('safety.daily.change'), run: choose },
      { label: t('safety.daily.turnOff'), danger: true, run: () => daily.aside(turnOff) },
    ]);
  }

  return useAction(manage);
}
