import { canKeepFolder } from '@/device/files/folder';
import { rememberChoice, useBrowserStorage } from '@/device/system/browser-storage';
import { t } from '@/i18n';
import { isStopped } from '@/state/backup-runner';
import { useDailyBackup } from '@/state/daily-backup';
import { useSetup } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { Icon } from '@/ui/controls/icon';
import { ActionRow, SectionHeading } from '@/ui/controls/list';
import { Switch } from '@/ui/forms/choice';
import { layout, Rule } from '@/ui/layout';
import { useAction } from '@/ui/use-action';
import { useImportBackup } from './backup-actions';
import { describeDailyBackup, describeLastBackup } from './describe-backup';
import { KeptCopyRows } from './kept-copies';
import { LastNumberRow } from './last-number-question';
import { useExportBackup } from './use-export-backup';
import { useManageDailyBackup } from './use-manage-daily-backup';

export function BackupRows() {
  const { settings } = useSetup();
  const today = useToday();
  const exportBackup = useExportBackup();
  const importBackup = useImportBackup();
  return (
    <>
      <SectionHeading>{t('backup.heading')}</SectionHeading>
      <ActionRow
        title={t('backup.export')}
        detail={describeLastBackup(settings, today)}
        onPress={exportBackup}
      />
      {canKeepFolder && <DailyBackupRow />}
      <DailyDownloadSwitch />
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

function DailyDownloadSwitch() {
  const { backupFolder } = useSetup().settings;
  const { clearable, download } = useBrowserStorage();
  const turn = useAction((on: boolean) => rememberChoice({ download: on ? 'on' : 'off' }));
  if (!clearable || backupFolder) return null;
  return (
    <>
      <Switch
        label={t('safety.browser.download')}
        hint={t('safety.browser.downloadHint')}
        value={download !== 'off'}
        onChange={turn}
        style={layout.padded}
      />
      <Rule />
    </>
  );
}
