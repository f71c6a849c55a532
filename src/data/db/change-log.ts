// Every transaction that writes to the books adds one row to `changes`. It is seen here, under all the commands, so
// that none of them can forget.
import { ACTS, type Act, type Change } from '@/domain/backup/change';
import type { Driver } from './driver';
import { watched, writtenTable } from './tables-used';

/** Preferences, the bill being typed, Send to all's ticks and the numbers that a restore carries over. Any other table is the books. */
const NOT_BOOKS = ['settings', 'drafts', 'ticks', 'series'];

/** For a transaction whose command does not say what it did. */
const ACT_OF_TABLE: Partial<Record<string, Act>> = {
  companies: 'business',
  bills: 'bill',
  customers: 'customer',
  products: 'product',
};

const INSERT =
  'insert into changes (id, at, act, subject, paise) values (lower(hex(randomblob(8))), ?, ?, ?, ?)';

export type ChangeLog = ReturnType<typeof newChangeLog>;

export function newChangeLog(driver: Driver) {
  let seen: Change[] = [];
  const name = (act: Act, subject = '', paise: number | null = null) =>
    void seen.push({ act, subject, paise });

  function see(sql: string) {
    const table = writtenTable(sql);
    if (table && !NOT_BOOKS.includes(table)) name(ACT_OF_TABLE[table] ?? 'other');
  }

  /** Runs inside the transaction, so that a change and its row are stored together or not at all. */
  async function logging<T>(at: number, work: () => Promise<T>): Promise<T> {
    seen = [];
    const result = await work();
    const change = summaryOf(seen);
    if (change) await driver.query(INSERT, [at, change.act, change.subject, change.paise]);
    return result;
  }

  return {
    driver: watched(driver, see),
    name,
    hasChanges: () => seen.length > 0,
    logging,
  };
}

function summaryOf(seen: Change[]): Change | null {
  const act = ACTS.find((each) => seen.some((change) => change.act === each));
  if (!act) return null;
  const named = seen.filter(
    (change) => change.act === act && (change.subject !== '' || change.paise !== null),
  );
  const subjects = new Set(named.map(({ subject }) => subject));
  const paise = named.reduce<number | null>(
    (sum, change) => (change.paise === null ? sum : (sum ?? 0) + change.paise),
    null,
  );
  return { act, subject: subjects.size === 1 ? named[0]!.subject : '', paise };
}
