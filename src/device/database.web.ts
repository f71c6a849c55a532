import type { Driver } from '@/data/driver';
import { AppError } from '@/domain/errors';

import { openSqliteDriver } from './sqlite-driver';
import type { OpenDriverOptions } from './types';

const LOCK = 'paperless-billing-database';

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
  // WAL needs shared memory, which the browser build lacks.
  return openSqliteDriver('DELETE');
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
