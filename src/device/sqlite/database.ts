import { File, Paths } from 'expo-file-system';
import type { Driver, SideFiles } from '@/data/db/driver';
import { asideMark, currentGeneration, databaseName } from './database-files';
import type { OpenDriverOptions } from './open-options';
import { openSqliteDriver, sideFilesOf } from './sqlite-driver';

const generation = () => currentGeneration((name) => new File(Paths.document, name).exists);

export const openDriver: (options: OpenDriverOptions) => Promise<Driver> = async () =>
  openSqliteDriver('WAL', databaseName(generation()));

/** Those of the database that `openDriver` gives, for when it fails. */
export async function findSideFiles(): Promise<SideFiles> {
  return sideFilesOf(databaseName(generation()));
}

/** The database that `openDriver` gives after `setDatabaseAside`. */
export async function openNextDriver(): Promise<Driver> {
  return openSqliteDriver('WAL', databaseName(generation() + 1));
}

export async function setDatabaseAside(): Promise<void> {
  new File(Paths.document, asideMark(generation())).create();
}
