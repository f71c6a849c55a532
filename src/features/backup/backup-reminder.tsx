import { StyleSheet } from 'react-native';
import { countWorthReminding } from '@/data/backup/coverage';
import { canKeepFolder } from '@/device/files/folder';
import { dayInIndia } from '@/domain/base/dates';
import { formatCount } from '@/domain/base/format';
import { t } from '@/i18n';
import { isStopped } from '@/state/backup-runner';
import { useDailyBackup } from '@/state/daily-backup';
import { useSetup } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { showMenu } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { describeDailyBackup, describeLastBackup } from './describe-backup';
import { useExportBackup } from './use-export-backup';
import { useManageDailyBackup, useBackUpNow } from './use-manage-daily-backup';

/** How many changes are not backed up. It is in the header's corner, so that nothing moves as it comes and goes. */
export function BackupReminder() {
  const { settings } = useSetup();
  const { backupFolder } = settings;
  const { status } = useDailyBackup();
  const [today, exportBackup, manage] = [useToday(), useExportBackup(), useManageDailyBackup()];
  const backUpNow = useBackUpNow();
  function backUp() {
    notify(t('safety.daily.writing'));
    backUpNow();
  }
  const count = useRead(['notBackedUp'], countWorthReminding).data ?? 0;
  const offer = useAction(() =>
    showMenu(t('backup.heading'), [
      backupFolder !== null && status === 'idle' && { label: t('safety.daily.now'), run: backUp },
      { label: t('backup.export'), detail: describeLastBackup(settings, today), run: exportBackup },
      canKeepFolder && {
        label: t('safety.daily.title'),
        detail: describeDailyBackup(backupFolder, status),
        run: manage,
      },
    ]),
  );
  if (count <= 0) return null;
  return (
    <Touchable onPress={offer} style={styles.corner}>
      <Text variant="small" color="primary" align="right">
        {t('safety.lacks', { count, changes: formatCount(count) })}
      </Text>
    </Touchable>
  );
}

export function BackupStopped() {
  const { backupFolder, lastBackupAt, lastImport } = useSetup().settings;
  const { status } = useDailyBackup();
  const [today, manage] = [useToday(), useManageDailyBackup()];
  const banner = (text: string, label: string) => (
    <Banner tone="warning" text={text}>
      <Button kind="outlined" label={label} onPress={manage} />
    </Banner>
  );
  if (backupFolder) {
    // A browser may withdraw its permission at every reload. That is no news while the day's backup stands.
    const at = backupFolder.written.at(-1)?.at;
    const harmless = status === 'lost' && at === lastBackupAt && dayInIndia(at) === today;
    return isStopped(status) && !harmless && banner(t(`safety.daily.${status}`), t('safety.daily.fix'));
  }
  // A restore on a new phone brings back everything but the daily backup, which the owner would assume is on too.
  const restoredOnNewPhoneToday = lastImport?.replacedData === false && dayInIndia(lastImport.at) === today;
  return (
    canKeepFolder && restoredOnNewPhoneToday && banner(t('safety.daily.notCarried'), t('safety.daily.turnOn'))
  );
}

const styles = StyleSheet.create({ corner: { maxWidth: '36%', paddingRight: space.m } });
