import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useScreenAwake } from '@/device/system/keep-awake';
import { newBackupRunner, type BackupRunner, type BackupStatus } from './backup-runner';
import { useDatabase } from './database';
import { useSetup } from './setup';
import { useToday } from './use-today';
import { useRefresh } from './use-write';

/** Lets the first screen load and draw before the backup starts copying data. */
const START_DELAY_MS = 1000;

type DailyBackup = Pick<BackupRunner, 'aside' | 'backUpNow'> & { status: BackupStatus };

// The default serves the recovery screen, where no daily backup runs.
const DailyBackupContext = createContext<DailyBackup>({
  status: 'idle',
  aside: (work) => work(),
  backUpNow: async () => 'idle',
});

/** Checks on the daily backup at start, at midnight, and whenever the owner returns to the app. */
export function DailyBackupProvider({ children }: { children: ReactNode }) {
  const [database, refresh, today] = [useDatabase(), useRefresh(), useToday()];
  const hasFolder = useSetup().settings.backupFolder !== null;
  const [status, setStatus] = useState<BackupStatus>('idle');
  const [runner] = useState(() => newBackupRunner(database, setStatus, refresh));

  useEffect(() => runner.stop, [runner]);
  useEffect(() => {
    if (!hasFolder) return;
    const timer = setTimeout(runner.check, START_DELAY_MS);
    const returning = AppState.addEventListener('change', (state) => state === 'active' && runner.check());
    return () => {
      clearTimeout(timer);
      returning.remove();
    };
  }, [runner, hasFolder, today]);

  const value = useMemo(() => ({ ...runner, status }), [runner, status]);
  return (
    <DailyBackupContext value={value}>
      {status === 'writing' && <StayAwake />}
      {children}
    </DailyBackupContext>
  );
}

/** A phone that sleeps would stop the backup halfway. */
function StayAwake() {
  useScreenAwake();
  return null;
}

export const useDailyBackup = () => use(DailyBackupContext);
