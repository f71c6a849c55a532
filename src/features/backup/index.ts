export { useImportBackup } from './backup-actions';
export { BackupReminder, BackupStopped } from './backup-reminder';
export { BackupRows } from './backup-rows';
export { LastNumberBanner, useAskLastNumberAfterRestore, useMayNumber } from './last-number-question';
export { useFolderRestore } from './use-folder-restore';
export { StorageWarning } from './storage-warning';
