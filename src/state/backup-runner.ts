import { getSettings } from '@/data/business/settings';
import type { Database } from '@/data/db/database';
import { isDamage } from '@/data/db/sqlite-errors';
import { openFolder } from '@/device/files/folder';
import { newId } from '@/device/system/ids';
import { dayInIndia } from '@/domain/base/dates';
import type { Task } from '@/domain/base/long-work';
import { isBackupDue, writeDailyBackup } from '@/exchange/backup/daily-backup';
import { yieldToScreen } from './yield-to-screen';

type Stopped = 'lost' | 'failed' | 'damaged';
export type BackupStatus = 'idle' | 'writing' | Stopped;
type Outcome = 'written' | 'idle' | Stopped;

export const isStopped = (status: BackupStatus): status is Stopped =>
  status !== 'idle' && status !== 'writing';

/** A backup that fails on a full phone must not start over at every return from WhatsApp. */
const RETRY_AFTER_MS = 60 * 60 * 1000;

export type BackupRunner = ReturnType<typeof newBackupRunner>;

/** Writes the daily backup in the background, one run at a time. */
export function newBackupRunner(
  database: Database,
  report: (status: BackupStatus) => void,
  refresh: () => Promise<void>,
) {
  let run: { stop: AbortController; done: Promise<Outcome> } | null = null;
  let pauses = 0;
  let failedAt = -Infinity;

  async function attempt(evenIfDone: boolean, signal: AbortSignal): Promise<Outcome> {
    const now = Date.now();
    try {
      const { backupFolder } = await database.read(getSettings);
      if (!backupFolder) return 'idle';
      const folder = await openFolder(backupFolder.place);
      if (!folder) return 'lost';
      if (!evenIfDone && !isBackupDue(backupFolder, dayInIndia(now))) return 'idle';
      report('writing');
      await writeDailyBackup(database, folder, { now, newId }, backgroundTask(signal));
      await refresh();
      return 'written';
    } catch (error) {
      if (signal.aborted) return 'idle';
      failedAt = now;
      // A backup reads every bill, so it is often the first to find that the database is damaged.
      return isDamage(error) ? 'damaged' : 'failed';
    }
  }

  function finish(outcome: Outcome) {
    run = null;
    report(outcome === 'written' ? 'idle' : outcome);
    return outcome;
  }

  function start(evenIfDone: boolean): Promise<Outcome> {
    if (pauses > 0) return Promise.resolve('idle');
    const stop = new AbortController();
    run ??= { stop, done: attempt(evenIfDone, stop.signal).then(finish) };
    return run.done;
  }

  function check() {
    if (Math.abs(Date.now() - failedAt) >= RETRY_AFTER_MS) void start(false);
  }

  return {
    /** Checks that the folder can be opened, and writes today's backup if there is none yet. */
    check,
    async backUpNow(): Promise<Outcome> {
      failedAt = -Infinity;
      // A run that is under way may only be a check, which writes nothing.
      return run && (await run.done) === 'written' ? 'written' : start(true);
    },
    stop: () => run?.stop.abort(),
    /**
     * Runs `work` with the daily backup paused, for work that needs the scratch file, the folder or the settings to
     * itself.
     */
    async aside<T>(work: () => Promise<T>): Promise<T> {
      pauses++;
      try {
        run?.stop.abort();
        await run?.done;
        return await work();
      } finally {
        pauses--;
        // The work may have fixed why the backup failed, as a restore does, so it is tried again at once.
        failedAt = -Infinity;
        // Deferred, so that the caller can start a backup of its own first.
        setTimeout(check);
      }
    },
  };
}

/** A task that shows no progress, and lets the screen draw between any two pieces of work. */
function backgroundTask(signal: AbortSignal): Task {
  return {
    signal,
    async progress() {
      await yieldToScreen();
      if (signal.aborted) throw new Error('Stopped');
    },
  };
}
