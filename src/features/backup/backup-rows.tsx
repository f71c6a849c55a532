import { canKeepFolder } from '@/device/files/folder';
import { t } from '@/i18n';
import { isStopped } from '@/state/backup-runner';
import { useDailyBackup } from '@/state/daily-backup';
import { useSetup } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { Icon } from '@/ui/controls/icon';
import { ActionRow, SectionHeading } from '@/ui/controls/list';
import { useImportBackup } from './backup-actions';
import { describeDailyBackup, describeLastBackup } from './describe-backup';
import { KeptCopyRows } from './kept-copies';
import { LastNumberRow } from './last-number-question';
import { useExportBackup } from './use-export-backup';
import { useManageDailyBackup } from './use-manage-daily-backup';

export function BackupRows() {
  const { lastBackupAt } = useSetup().settings;
  const today = useToday();
  const exportBackup = useExportBackup();
  const importBackup = useImportBackup();
  return (
    <>
      <SectionHeading>{t('backup.heading')}</SectionHeading>
      <ActionRow
        title={t('backup.export')}
        detail={describeLastBackup(lastBackupAt, today)}
        onPress={exportBackup}
      />
      {canKeepFolder && <DailyBackupRow />}
      <ActionRow title={t('backup.import')} detail={t('backup.importHint')} onPress={importBackup} />
      <LastNumberRow />
      <KeptCopyRows />
    </>
  );
}

function DailyBackupRow() {
  const { backupFolder } = useSetup().settings;
  const { status } = useDailyBackup();
  const manage = useManageDailyBackup();
  const stopped = backupFolder && isStopped(status);
  return (
    <ActionRow
      title={t('safety.daily.title')}
      detail={describeDailyBackup(backupFolder, status)}
      right={stopped && <Icon name="warning" color="warning" />}
      onPress={manage}
    />
  );
}
