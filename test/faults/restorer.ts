// Restores a backup and undoes that, over and over, until it is killed.
import { readFileSync, writeSync } from 'node:fs';
import { openDatabase } from '@/data/db/database';
import { bills } from '@/data/schema';
import { restore, undo } from '@test/support/backups';
import { openNodeDriver } from '@test/support/node-driver';

async function restoreAndUndo(path: string) {
  const [database, zip] = [await openDatabase(openNodeDriver(path)), readFileSync(`${path}.zip`)];
  for (;;) {
    // The backup has one bill.
    const isRestored = (await database.read((db) => db.$count(bills))) === 1;
    await (isRestored ? undo(database) : restore(database, zip));
    writeSync(1, `${isRestored ? 'undone' : 'restored'}\n`);
  }
}

void restoreAndUndo(process.argv[2]);
