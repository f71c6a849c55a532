import { getSettings } from '@/data/business/settings';
import type { Database } from '@/data/db/database';
import { isDamage } from '@/data/db/sqlite-errors';
import { awaitsPermission, openFolder } from '@/device/files/folder';
import { newId } from '@/device/system/ids';
import type { Task } from '@/domain/base/long-work';
import { inspectFolder, isBackupDue, type Occasion } from '@/exchange/backup/folder-standing';
import { openWatched, waitForFolder } from '@/exchange/backup/watched-folder';
import { loadLater } from './later';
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
  let run: { control: AbortController; done: Promise<Outcome> } | null = null;
  let [pauses, stops] = [0, 0];
  let failure: { at: number; outcome: Stopped } | null = null;

  async function attempt(occasion: Occasion, signal: AbortSignal): Promise<Outcome> {
    const now = Date.now();
    try {
      const before = await database.read(getSettings);
      if (!before.backupFolder) return 'idle';
      const { place, written } = before.backupFolder;
      const folder = await openWatched(() => openFolder(place), signal);
      if (!folder && (await waitForFolder(() => awaitsPermission(place), signal))) return 'lost';
      const standing = await inspectFolder(database, folder);
      if ((await database.read(getSettings)).lastBackupAt !== before.lastBackupAt) await refresh();
      if (!folder) return 'lost';
      if (failure && Math.abs(now - failure.at) < RETRY_AFTER_MS) return failure.outcome;
      if (!isBackupDue(standing, written.at(-1), occasion, now)) return 'idle';
      report('writing');
      const { writeDailyBackup } = await loadLater();
      await writeDailyBackup(database, folder, { now, newId }, backgroundTask(signal));
      await refresh();
      return 'written';
    } catch (error) {
      if (signal.aborted) return 'idle';
      // A backup reads every bill, so it is often the first to find that the database is damaged.
      failure = { at: now, outcome: isDamage(error) ? 'damaged' : 'failed' };
      return failure.outcome;
    }
  }

  /** Starts `job` once the run under way has ended, unless the backup was paused or stopped meanwhile. */
  async function start(job: (signal: AbortSignal) => Promise<Outcome>): Promise<Outcome> {
    const stopsBefore = stops;
    while (run) await run.done;
    if (pauses > 0 || stops !== stopsBefore) return 'idle';
    const control = new AbortController();
    const done = job(control.signal).then((outcome) => {
      run = null;
      report(outcome === 'written' ? 'idle' : outcome);
      return outcome;
    });
    run = { control, done };
    return done;
  }

  function stop() {
    stops++;
    run?.control.abort();
  }

  /** Checks on the folder, and writes a backup if the occasion calls for one. */
  function check(occasion: Exclude<Occasion, 'asked'>) {
    // Idleness comes round again by itself, and would pile up behind a folder that hangs.
    if (occasion !== 'idle' || !run) void start((signal) => attempt(occasion, signal));
  }

  return {
    check,
    stop,
    backUpNow: () =>
      start((signal) => {
        failure = null;
        return attempt('asked', signal);
      }),
    /** Runs other work as a backup is run: unseen, and stopped by `aside`. If it fails, the reminder still stands. */
    inBackground: (work: (task: Task) => Promise<void>) =>
      start(async (signal) => {
        await work(backgroundTask(signal)).catch(console.warn);
        return 'idle';
      }),
    /**
     * Runs `work` with the daily backup paused, for work that needs the scratch file, the folder or the settings to
     * itself.
     */
    async aside<T>(work: () => Promise<T>): Promise<T> {
      pauses++;
      try {
        stop();
        await run?.done;
        return await work();
      } finally {
        pauses--;
        // The work may have fixed why the backup failed, as a restore does, so it is tried again at once.
        failure = null;
        // Deferred, so that the caller can start a backup of its own first.
        setTimeout(() => check('opening'));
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
