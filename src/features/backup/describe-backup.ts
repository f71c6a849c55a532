import type { BackupFolder } from '@/data/schema';
import { dayInIndia, daysBetween, type Day } from '@/domain/base/dates';
import { formatCount } from '@/domain/base/format';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/dates';
import type { BackupStatus } from '@/state/backup-runner';

/** 6 Jan 2027, 11:42 am */
export const formatInstant = (instant: number) => `${formatDay(dayInIndia(instant))}, ${formatTime(instant)}`;

/** Last backup: 3 days ago, 3 Jan 2027 */
export function describeLastBackup(
  { lastBackupAt: at, backupFolder }: { lastBackupAt: number | null; backupFolder: BackupFolder | null },
  today: Day,
): string {
  if (at === null) return t(backupFolder?.written.length ? 'safety.gone' : 'backup.never');
  const day = dayInIndia(at);
  const days = daysBetween(day, today);
  const when =
    days < 0
      ? t('safety.age.postdated', { when: formatInstant(at) })
      : days > 1
        ? t('safety.age.daysAgo', { days: formatCount(days), day: formatDay(day) })
        : t(days === 0 ? 'safety.age.today' : 'safety.age.yesterday', { time: formatTime(at) });
  return t('backup.last', { when });
}

export function describeDailyBackup(folder: BackupFolder | null, status: BackupStatus): string {
  if (!folder) return t('safety.daily.off');
  if (status !== 'idle') return t(`safety.daily.${status}`);
  return folder.name ? t('safety.daily.onIn', { name: folder.name }) : t('safety.daily.on');
}
