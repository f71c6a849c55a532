import { useQueryClient, type QueryCache } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useBrowserStorage } from '@/device/system/browser-storage';
import { useScreenAwake } from '@/device/system/keep-awake';
import { isOutsideApp } from '@/device/system/outside-app';
import { newBackupRunner, type BackupRunner, type BackupStatus } from './backup-runner';
import { DailyDownload } from './daily-download';
import { useDatabase } from './database';
import { useSetup } from './setup';
import { useToday } from './use-today';
import { useRefresh } from './use-write';

/** Lets the first screen load and draw before the backup starts copying data. */
const START_DELAY_MS = 1000;
const IDLE_MS = 2 * 60 * 1000;

type DailyBackup = Pick<BackupRunner, 'aside' | 'backUpNow'> & { status: BackupStatus };

// The default serves the recovery screen, where no daily backup runs.
const DailyBackupContext = createContext<DailyBackup>({
  status: 'idle',
  aside: (work) => work(),
  backUpNow: async () => 'idle',
});

/** Checks on the daily backup at start, at midnight, when the app is idle, and as the owner leaves or returns. */
export function DailyBackupProvider({ children }: { children: ReactNode }) {
  const [database, refresh, today] = [useDatabase(), useRefresh(), useToday()];
  const queries = useQueryClient().getQueryCache();
  const hasFolder = useSetup().settings.backupFolder !== null;
  const { clearable, download } = useBrowserStorage();
  const [status, setStatus] = useState<BackupStatus>('idle');
  const [runner] = useState(() => newBackupRunner(database, setStatus, refresh));

  useEffect(() => runner.stop, [runner]);
  useEffect(() => {
    if (!hasFolder) return;
    const timer = setTimeout(() => runner.check('opening'), START_DELAY_MS);
    const moving = AppState.addEventListener('change', (state) => {
      if (state === 'active') runner.check('opening');
      // In a picker, the owner may be choosing the very file that a new backup would replace.
      if (state === 'background' && !isOutsideApp()) runner.check('leaving');
    });
    return () => {
      clearTimeout(timer);
      moving.remove();
    };
  }, [runner, hasFolder, today]);
  useEffect(() => {
    if (hasFolder) return whileIdle(queries, () => runner.check('idle'));
  }, [runner, hasFolder, queries]);

  const value = useMemo(() => ({ ...runner, status }), [runner, status]);
  return (
    <DailyBackupContext value={value}>
      {status === 'writing' && <StayAwake />}
      {clearable && !hasFolder && download !== 'off' && <DailyDownload inBackground={runner.inBackground} />}
      {children}
    </DailyBackupContext>
  );
}

/** Calls back again and again while no screen reads or writes. Returns what ends that. */
function whileIdle(queries: QueryCache, onIdle: () => void) {
  let timer = setInterval(onIdle, IDLE_MS);
  const unsubscribe = queries.subscribe(({ type }) => {
    if (type !== 'updated') return;
    clearInterval(timer);
    timer = setInterval(onIdle, IDLE_MS);
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** A phone that sleeps would stop the backup halfway. */
function StayAwake() {
  useScreenAwake();
  return null;
}

export const useDailyBackup = () => use(DailyBackupContext);
