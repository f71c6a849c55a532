export { useImportBackup } from './backup-actions';
export { BackupReminder, BackupStopped } from './backup-reminder';
export { BackupRows } from './backup-rows';
export { useFolderRestore } from './use-folder-restore';
