import { useEffect, useState } from 'react';
import { copyNumbersAndSettings, rescueSettings } from '@/data/backup/recovery';
import type { LeftBehind } from '@/data/backup/rescue-copies';
import { openDatabase, type Database } from '@/data/db/database';
import type { Driver } from '@/data/db/driver';
import { snapshotBeforeMigrating } from '@/data/db/migrate';
import { explain, lacksRoom } from '@/data/db/sqlite-errors';
import { clearCachedCopies } from '@/device/files/cached-copies';
import { findSideFiles, openDriver, openNextDriver, setDatabaseAside } from '@/device/sqlite/database';
import type { Unread } from '@/domain/backup/restore';
import { AppError } from '@/domain/base/errors';
import type { Task } from '@/domain/base/long-work';
import { applyLanguage } from './language';
import { loadLater } from './later';

export interface UnusableDatabase {
  stage: 'unusable';
  error: AppError;
  /** A new, empty database to repair or restore into. */
  next: Database;
  /** Where the daily backups went, if that is known. */
  backupPlace: string | undefined;
  /** Fills `next` from the damaged file, and says what could not be read. */
  repair(task: Task): Promise<Unread[]>;
  /** Gives `next` the data that imports had set aside, and says which copies it could not take. */
  takeCopiesAlong(): Promise<LeftBehind>;
  /** Makes `next` the app's database. The old file stays as it is. */
  switchToNext(): Promise<void>;
  retry(): void;
}

export type Startup =
  | { stage: 'opening' }
  | { stage: 'waitingForOtherTab' }
  | { stage: 'failed'; error: unknown; retry(): void }
  | UnusableDatabase
  | { stage: 'open'; database: Database };

/** Kept outside React, because Android mounts the app afresh when the font size or the language changes. */
let closed: Promise<unknown> = Promise.resolve();

export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ stage: 'opening' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    function retry() {
      setStartup({ stage: 'opening' });
      setAttempt(attempt + 1);
    }
    // The last connection may still be saving, which would lock this one out or leave its screens behind.
    const started = closed.then(() => start(setStartup, retry));
    return () => void (closed = started.then((close) => close()).catch(console.warn));
  }, [attempt]);

  return startup;
}

const noRoom = () => new AppError('noRoomToOpen');

/** Resolves to the function that closes all that it has opened. */
async function start(show: (startup: Startup) => void, retry: () => void) {
  let driver: Driver | undefined;
  let database: Database | undefined;
  let next: Promise<Database> | undefined;

  function recoverFrom(error: AppError) {
    if (next) return;
    next = openNext(driver);
    Promise.all([next, rescueSettings(driver)]).then(
      ([opened, kept]) => {
        const repair = async (task: Task) =>
          driver ? (await loadLater()).rebuild(driver, opened, Date.now(), task) : Promise.reject(error);
        const takeCopiesAlong = async () =>
          (await loadLater()).copyKeptCopies(driver ?? (await findSideFiles()), opened);
        const switchToNext = () => setDatabaseAside().then(retry);
        const backupPlace = kept?.backupFolder?.place;
        show({
          stage: 'unusable',
          error,
          next: opened,
          backupPlace,
          repair,
          takeCopiesAlong,
          switchToNext,
          retry,
        });
      },
      (failure: unknown) => show({ stage: 'failed', error: lacksRoom(failure) ? noRoom() : error, retry }),
    );
  }

  // The cache is cleared first, since a full phone may need the room to open the database.
  await clearCachedCopies();
  // The phone's language serves until the owner's own choice has been read.
  await applyLanguage(null).catch(console.warn);
  try {
    driver = await openDriver({ onWaiting: () => show({ stage: 'waitingForOtherTab' }) });
    await snapshotBeforeMigrating(driver);
    database = await openDatabase(driver, recoverFrom);
    show({ stage: 'open', database });
  } catch (failure) {
    await applyLanguage((await rescueSettings(driver))?.language ?? null).catch(console.warn);
    const cause = explain(failure);
    const error = cause instanceof AppError ? cause : new AppError('databaseUnavailable', { cause });
    if (error.code === 'storageFull') show({ stage: 'failed', error: noRoom(), retry });
    else recoverFrom(error);
  }
  return () => Promise.allSettled([(database ?? driver)?.close(), next?.then((opened) => opened.close())]);
}

async function openNext(old: Driver | undefined): Promise<Database> {
  const driver = await openNextDriver();
  try {
    const next = await openDatabase(driver);
    if (old) await copyNumbersAndSettings(old, next);
    return next;
  } catch (error) {
    await Promise.allSettled([driver.close()]);
    throw error;
  }
}
