import type { Driver, SideFiles } from '@/data/db/driver';
import { AppError } from '@/domain/base/errors';
import { asideMark, currentGeneration, databaseName } from './database-files';
import type { OpenDriverOptions } from './open-options';
import { openSqliteDriver, sideFilesOf } from './sqlite-driver';

const LOCK = 'paperless-billing-database';
/** How many files one database needs: itself, its six side files, and a journal for each. */
const FILES_PER_DATABASE = 14;

let lockHeld: Promise<void> | undefined;

export async function openDriver({ onWaiting }: OpenDriverOptions): Promise<Driver> {
  try {
    await (lockHeld ??= holdLock(onWaiting));
  } catch (cause) {
    lockHeld = undefined;
    throw new AppError('databaseUnavailable', { cause });
  }
  // Not awaited: Firefox puts the question to the owner, and a refusal changes nothing here.
  navigator.storage.persist().catch(console.warn);
  const current = await generation();
  await growFilePool((current + 2) * FILES_PER_DATABASE);
  return open(current);
}

/** Those of the database that `openDriver` gives, for when it fails. */
export async function findSideFiles(): Promise<SideFiles> {
  return sideFilesOf(databaseName(await generation()));
}

/** The database that `openDriver` gives after `setDatabaseAside`. */
export async function openNextDriver(): Promise<Driver> {
  return open((await generation()) + 1);
}

export async function setDatabaseAside(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.getFileHandle(asideMark(await generation()), { create: true });
}

// WAL needs shared memory, which the browser build lacks.
const open = (which: number) => openSqliteDriver('DELETE', databaseName(which));

async function generation(): Promise<number> {
  const names = await namesIn(await navigator.storage.getDirectory());
  return currentGeneration((name) => names.includes(name));
}

/**
 * Enlarges the pool of files in which expo-sqlite keeps databases in a browser. The library creates only six,
 * once, and fewer if it is killed meanwhile. When it starts, it adds any empty file in its folder to the pool.
 */
async function growFilePool(files: number): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for (let count = (await namesIn(pool)).length; count < files; count++) {
    await pool.getFileHandle(`spare-${count}`, { create: true });
  }
}

async function namesIn(folder: FileSystemDirectoryHandle): Promise<string[]> {
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
}

/** Takes the lock that lets only one tab use the database. It is held until the page closes, as SQLite's files are. */
function holdLock(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise<never>(() => resolve());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onWaiting();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(reject);
  });
}
