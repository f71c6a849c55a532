import { DrizzleQueryError } from 'drizzle-orm';
import { AppError, type ErrorCode } from '@/domain/base/errors';

// By SQLite's own words, because expo-sqlite does not pass its codes on in the same way everywhere.
const MEANINGS: [RegExp, ErrorCode][] = [
  [/database or disk is full|QuotaExceededError/, 'storageFull'],
  // A private window that is out of room says this, and so does a phone when it is the log's index that cannot grow.
  [/disk I\/O error/, 'storageFailed'],
  [/disk image is malformed|malformed database schema|file is not a database/, 'databaseDamaged'],
];

/** Gives a full or a damaged database its code. Any other error stays as it is. */
export function explain(error: unknown): unknown {
  // Drizzle's wrapper quotes the statement and the owner's data; the cause says what happened.
  const plain = error instanceof DrizzleQueryError ? error.cause : error;
  const cause = plain instanceof AppError ? plain.code === 'databaseUnavailable' && plain.cause : plain;
  const code = MEANINGS.find(([words]) => words.test(String(cause)))?.[1];
  return code ? new AppError(code, { cause }) : plain;
}

function hasCode(failure: unknown, ...codes: ErrorCode[]): boolean {
  const error = explain(failure);
  return error instanceof AppError && codes.includes(error.code);
}

export const lacksRoom = (failure: unknown) => hasCode(failure, 'storageFull', 'storageFailed');
export const isDamage = (failure: unknown) => hasCode(failure, 'databaseDamaged');
