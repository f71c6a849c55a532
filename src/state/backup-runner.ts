import { getSettings } from '@/data/business/settings';
import type { Database } from '@/data/db/database';
import { isDamage } from '@/data/db/sqlite-errors';
import { openFolder } from '@/device/files/folder';
import { newId } from '@/device/system/ids';
import { dayInIndia } from '@/domain/base/dates';
import type { Task } from '@/domain/base/long-work';
import { isBackupDue, writeDailyBackup } from '@/exchange/backup/daily-backup';
import { yieldToScreen } from './screen-turn';

type Stopped = 'lost' | 'failed' | 'damaged';
export type BackupStatus = 'idle' | 'writing' | Stopped;
type Outcome = 'written' | 'idle' | Stopped;

export const isStopped = (status: BackupStatus): status is Stopped =>
  status !== 'idle' && status !== 'writing';

/** A backup that fails on a full phone must not start over at every return from WhatsApp. */
const RETRY_AFTER_MS = 60 * 60 * 1000;

export type BackupRunner = ReturnType<typeof newBackupRunner>;

/** Writes the daily backup behind the screens, one run at a time. */
export function newBackupRunner(
  database: Database,
  report: (status: BackupStatus) => void,
  refresh: () => Promise<void>,
) {
  let run: { stop: AbortController; done: Promise<Outcome> } | null = null;
  let waitingFor = 0;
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
      await writeDailyBackup(database, folder, { now, newId }, inBackground(signal));
      await refresh();
      return 'written';
    } catch (error) {
      if (signal.aborted) return 'idle';
      failedAt = now;
      // A backup reads every bill, so it is often the first to meet damage.
      return isDamage(error) ? 'damaged' : 'failed';
    }
  }

  function finish(outcome: Outcome) {
    run = null;
    report(outcome === 'written' ? 'idle' : outcome);
    return outcome;
  }

  function start(evenIfDone: boolean): Promise<Outcome> {
    if (waitingFor > 0) return Promise.resolve('idle');
    const stop = new AbortController();
    run ??= { stop, done: attempt(evenIfDone, stop.signal).then(finish) };
    return run.done;
  }

  function check() {
    if (Math.abs(Date.now() - failedAt) >= RETRY_AFTER_MS) void start(false);
  }

  return {
    /** Looks whether the folder is in reach, and writes today's backup if it is not there. */
    check,
    async backUpNow(): Promise<Outcome> {
      failedAt = -Infinity;
      // A run that is under way may only be looking.
      return run && (await run.done) === 'written' ? 'written' : start(true);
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
        // The work may have mended the cause, as a restore does.
        failedAt = -Infinity;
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
      await yieldToScreen();
      if (signal.aborted) throw new Error('Stopped');
    },
  };
}
