import { StyleSheet } from 'react-native';
import { billsNotBackedUp } from '@/data/last-backup';
import { canKeepFolder } from '@/device/folder';
import { formatCount } from '@/domain/format';
import { isBackupDue } from '@/exchange/backup/daily-backup';
import { t } from '@/i18n';
import { useDailyBackup } from '@/state/daily-backup';
import { useShop } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/button';
import { showMenu } from '@/ui/menu';
import { Banner } from '@/ui/status';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useAction } from '@/ui/use-action';
import { useExportBackup } from '@/widgets/backup-actions';
import { dailyBackupWords, lastBackupWords } from '@/widgets/backup-words';
import { useBackupFolder } from '@/widgets/use-backup-folder';

/** It stands in the heading's corner, so that nothing moves when it comes and goes. */
export function BackupReminder() {
  const { lastBackupAt, backupFolder } = useShop().settings;
  const { status } = useDailyBackup();
  const [today, exportBackup, manage] = [useToday(), useExportBackup(), useBackupFolder()];
  const count = useRead(['notBackedUp'], billsNotBackedUp).data ?? 0;
  const offer = useAction(() =>
    showMenu(t('backup.heading'), [
      { label: t('backup.export'), detail: lastBackupWords(lastBackupAt, today), run: exportBackup },
      canKeepFolder && {
        label: t('safety.daily.title'),
        detail: dailyBackupWords(backupFolder, status),
        run: manage,
      },
    ]),
  );
  if (count <= 0) return null;
  return (
    <Touchable onPress={offer} style={styles.corner}>
      <Text variant="small" align="right">
        {t('safety.lacks', { count, bills: formatCount(count) })}
      </Text>
    </Touchable>
  );
}

/** Only while today's backup is missing: a browser may withdraw its leave at every reload. */
export function BackupStopped() {
  const { backupFolder } = useShop().settings;
  const { status } = useDailyBackup();
  const [today, manage] = [useToday(), useBackupFolder()];
  if (!backupFolder || !isBackupDue(backupFolder, today)) return null;
  if (status !== 'lost' && status !== 'failed') return null;
  return (
    <Banner tone="warning" text={t(`safety.daily.${status}`)}>
      <Button kind="outlined" label={t('safety.daily.fix')} onPress={manage} />
    </Banner>
  );
}

const styles = StyleSheet.create({ corner: { maxWidth: '36%', paddingRight: space.m } });
