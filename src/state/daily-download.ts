// The last resort of a browser that may clear the books and has no backup folder. It goes with a tap, since a
// browser may block a download that follows none.
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { hasEarlierDayNotBackedUp } from '@/data/backup/coverage';
import { onEveryTap, rememberChoice, useBrowserStorage } from '@/device/system/browser-storage';
import { dayInIndia, type Day } from '@/domain/base/dates';
import type { BackupRunner } from './backup-runner';
import { useDatabase } from './database';
import { prepareExport } from './export-backup';
import { useRefresh } from './use-write';

/** Lets the tap's own screen load and draw first. */
const AFTER_TAP_MS = 1000;

/** While it is mounted, a day's first tap saves a backup to Downloads if earlier days' changes are in none. */
export function DailyDownload({ inBackground }: Pick<BackupRunner, 'inBackground'>) {
  const [database, refresh] = [useDatabase(), useRefresh()];
  const { download, install } = useBrowserStorage();
  // An iPhone asks before each download, so there it waits for the end of the sale.
  const wouldInterrupt = usePathname() === '/editor' && install === 'homeScreen';
  const mustWait = useEffectEvent(() => wouldInterrupt);
  const triedOn = useRef<Day>(null);

  const saveIfDue = useEffectEvent(() => {
    const today = dayInIndia(Date.now());
    if (triedOn.current === today || mustWait()) return;
    void inBackground(async (task) => {
      if (triedOn.current === today) return;
      triedOn.current = today;
      task.signal.addEventListener('abort', () => (triedOn.current = null));
      if (!(await database.read((db) => hasEarlierDayNotBackedUp(db, today)))) return;
      const handOver = await prepareExport(database, task);
      if (mustWait()) return void (triedOn.current = null);
      await handOver();
      if (!download) rememberChoice({ download: 'untold' });
      await refresh();
    });
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopListening = onEveryTap(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        saveIfDue();
      }, AFTER_TAP_MS);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, []);
  return null;
}
