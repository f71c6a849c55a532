import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadTables } from '@/data/backup/tables';
import type { Driver } from '@/data/db/driver';
import migrations from '@/data/db/migrations.json';
import { openBackup } from '@/exchange/backup/read-backup';
import { fileOf, unwatched } from './backups';

export const TRADED = join(__dirname, '../formats/traded-in-1');

export const backupOf = (name: string) => readFileSync(join(TRADED, `${name}.zip`));

/** Makes an empty database into that shop, as release 1.0.0 left it. */
export async function fillAsFormat1(empty: Driver, name: string): Promise<void> {
  const { contents, readRows } = await openBackup(fileOf(backupOf(name)));
  await loadTables(empty, contents, (add) => readRows(add, unwatched), migrations.slice(0, 1));
}
