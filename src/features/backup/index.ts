export { useImportBackup } from './backup-actions';
export { BackupReminder, BackupStopped } from './backup-reminder';
export { BackupRows } from './backup-rows';
export { LastNumberBanner, useAskLastNumberAfterRestore, useMayNumber } from './last-number-question';
export { reachFolder, useFolderRestore } from './use-folder-restore';
export { StorageWarning } from './storage-warning';
export { formatInstant } from './describe-backup';
