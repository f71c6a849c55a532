import { setBackupFolder } from '@/data/backup/backup-folder';
import { changeSettings } from '@/data/business/settings';
import { pickFolder } from '@/device/files/folder';
import { t } from '@/i18n';
import { useDailyBackup } from '@/state/daily-backup';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/overlays/dialog';
import { showMenu } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';
import { useAction } from '@/ui/use-action';
import { reachFolder, useFolderRestore } from './use-folder-restore';

/** Starts a backup without waiting for it, so that billing goes on, and shows a notice when it ends. */
export function useBackUpNow() {
  const { backUpNow } = useDailyBackup();
  return () => void backUpNow().then((outcome) => outcome !== 'idle' && notify(t(`safety.daily.${outcome}`)));
}

/** Turns the daily backup on, or offers what can be done once it is. */
export function useManageDailyBackup() {
  const [write, { offerOthers, offerAll }] = [useWrite(), useFolderRestore()];
  const { backupFolder } = useSetup().settings;
  const [daily, backUp] = [useDailyBackup(), useBackUpNow()];

  async function choose() {
    const picked = await pickFolder(backupFolder);
    if (!picked) return;
    await daily.aside(async () => {
      await write((tx) => setBackupFolder(tx, picked));
      await offerOthers(picked.place);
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

  async function turnOff() {
    const sure = await confirm({
      title: t('safety.daily.turnOffTitle'),
      body: t('safety.daily.turnOffBody'),
      yes: t('safety.daily.turnOff'),
      no: t('safety.daily.keepOn'),
      danger: true,
    });
    if (!sure) return;
    await daily.aside(() => write((tx) => changeSettings(tx, { backupFolder: null })));
    notify(t('safety.daily.turnedOff'));
  }

  async function reconnect(place: string) {
    const isOpen = await reachFolder(place);
    if (isOpen) backUp();
    else if (isOpen !== null) await choose();
  }

  async function manage() {
    if (!backupFolder) return turnOn();
    const { place } = backupFolder;
    const lost = daily.status === 'lost';
    await showMenu(t('safety.daily.title'), [
      lost
        ? { label: t('safety.daily.reconnect'), run: () => reconnect(place) }
        : daily.status !== 'damaged' && { label: t('safety.daily.now'), run: backUp },
      !lost && { label: t('safety.daily.restore'), run: () => daily.aside(() => offerAll(place)) },
      { label: t('safety.daily.change'), run: choose },
      { label: t('safety.daily.turnOff'), danger: true, run: turnOff },
    ]);
  }

  return useAction(manage);
}
