import { changeSettings, getSettings } from '@/data/business/settings';
import type { Tx } from '@/data/db/database';
import type { PickedFolder } from '@/domain/backup/folder';

/** Backups in an earlier folder stay there, and the app never deletes them afterwards. */
export async function setBackupFolder(tx: Tx, picked: PickedFolder): Promise<void> {
  const { backupFolder } = await getSettings(tx);
  if (backupFolder?.place === picked.place) return;
  await changeSettings(tx, { backupFolder: { ...picked, written: [], unfinished: null } });
}
