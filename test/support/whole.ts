import { checkConsistent } from '@/data/backup/checks';
import { openDatabase } from '@/data/db/database';
import { unwatched } from './backups';
import { openNodeDriver } from './node-driver';

/** Opens a file as the app would, refuses any bill that is only partly there, and says what else it finds. */
export async function examine(path: string) {
  const database = await openDatabase(openNodeDriver(path));
  return database
    .read(async (db) => {
      const column = async (sql: string) => (await db.driver.query(sql, [])).flat();
      await checkConsistent(db, unwatched);
      const numbers = await column('select number from bills order by entry');
      const [highestUsed] = await column('select max(highestUsed) from series');
      return {
        ids: await column('select id from bills'),
        faults: [
          ...(await column('PRAGMA integrity_check')).filter((verdict) => verdict !== 'ok'),
          ...(await column('PRAGMA foreign_key_check')),
          ...numbers.filter((number, at) => number !== `TC-${String(at + 1).padStart(4, '0')}`),
          ...(highestUsed === numbers.length ? [] : [`${highestUsed} numbers for ${numbers.length} bills`]),
        ],
      };
    })
    .finally(database.close);
}
