import type { Database } from '@/data/database';
import { getSettings } from '@/data/settings';
import { openFolder } from '@/device/folder';
import { newId } from '@/device/ids';
import { dayInIndia } from '@/domain/dates';
import type { Task } from '@/domain/long-work';
import { isBackupDue, writeDailyBackup } from '@/exchange/backup/daily-backup';

export type BackupStatus = 'idle' | 'writing' | 'lost' | 'failed';

/** A backup that fails on a full phone must not start over at every return from WhatsApp. */
const RETRY_AFTER_MS = 60 * 60 * 1000;

export type BackupRunner = ReturnType<typeof newBackupRunner>;

/** Writes the daily backup behind the screens, one run at a time. */
export function newBackupRunner(
  database: Database,
  report: (status: BackupStatus) => void,
  refresh: () => Promise<void>,
) {
  let run: { stop: AbortController; done: Promise<boolean> } | null = null;
  let waitingFor = 0;
  let failedAt = -Infinity;

  /** Gives whether it wrote one. */
  async function attempt(evenIfDone: boolean, signal: AbortSignal): Promise<boolean> {
    const now = Date.now();
    try {
      const { backupFolder } = await database.read(getSettings);
      const folder = backupFolder && (await openFolder(backupFolder.place));
      if (!folder || !(evenIfDone || isBackupDue(backupFolder, dayInIndia(now)))) {
        report(backupFolder && !folder ? 'lost' : 'idle');
        return false;
      }
      report('writing');
      await writeDailyBackup(database, folder, { now, newId }, inBackground(signal));
      await refresh();
      report('idle');
      return true;
    } catch {
      if (!signal.aborted) failedAt = now;
      report(signal.aborted ? 'idle' : 'failed');
      return false;
    }
  }

  function start(evenIfDone: boolean): Promise<boolean> {
    if (waitingFor > 0) return Promise.resolve(false);
    const stop = new AbortController();
    run ??= { stop, done: attempt(evenIfDone, stop.signal).finally(() => (run = null)) };
    return run.done;
  }

  function check() {
    if (Math.abs(Date.now() - failedAt) >= RETRY_AFTER_MS) void start(false);
  }

  return {
    /** Looks whether the folder is in reach, and writes today's backup if it is not there. */
    check,
    /** Gives whether it was written. */
    async backUpNow() {
      failedAt = -Infinity;
      // A run that is under way may only be looking.
      return (run && (await run.done)) || start(true);
    },
    stop: () => run?.stop.abort(),
    /** For work that the owner waits on, which needs the scratch file, the folder or the settings to itself. */
    async aside<T>(work: () => Promise<T>): Promise<T> {
      waitingFor++;
      try {
        run?.stop.abort();
        await run?.done;
        return await work();
      } finally {
        waitingFor--;
        // After a turn, so that the caller can ask for a backup itself.
        setTimeout(check);
      }
    },
  };
}

/** Gives the screen a turn between any two pieces of work. */
function inBackground(signal: AbortSignal): Task {
  return {
    signal,
    async progress() {
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) throw new Error('Stopped');
    },
  };
}
