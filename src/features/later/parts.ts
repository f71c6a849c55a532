// All that the first screen can do without. A browser fetches it as one file, because Expo moves whatever two
// such files share back into the start. So the app's own code is split nowhere else, but for a language.
export * as screens from './screens';
export { rebuild } from '@/data/backup/repair';
export { copyKeptCopies } from '@/data/backup/rescue-copies';
export { writeDailyBackup } from '@/exchange/backup/daily-backup';
export { findBackups } from '@/exchange/backup/find-backups';
export { withBackupImport } from '@/exchange/backup/import-backup';
export { writeBackup } from '@/exchange/backup/write-backup';
export { LastNumbersSheet } from '@/features/backup/last-numbers';
export { FilterSheet } from '@/features/bills/filter-sheet';
export { FutureDaysSheet } from '@/features/clock/future-days-sheet';
export { print, PrinterSheet } from '@/features/printing/receipt-printer';
export * as writers from '@/features/reports/export-files';
