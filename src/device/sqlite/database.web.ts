import type { Driver } from '@/data/db/driver';
import type { OpenDriverOptions } from '@/device/types';
import { AppError } from '@/domain/base/errors';
import { asideMark, currentGeneration, databaseName } from './database-files';
import { openSqliteDriver } from './sqlite-driver';

const LOCK = 'paperless-billing-database';
/** A database, its side files and their journals. */
const FILES_FOR_EACH = 8;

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
  await makeRoom((current + 2) * FILES_FOR_EACH);
  return open(current);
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
 * expo-sqlite keeps every database in a pool of files. It makes six, once, and fewer if it is killed
 * meanwhile. As it starts, it takes any empty file in its folder into the pool.
 */
async function makeRoom(files: number): Promise<void> {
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

/** Held until the page closes, because SQLite's worker keeps its files open that long. */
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
