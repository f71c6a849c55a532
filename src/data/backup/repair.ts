// Rebuilds the books from what a damaged file still holds. Nothing here writes to that file.
import { eq, sql } from 'drizzle-orm';
import { changeSettings, getSettings } from '@/data/business/settings';
import { openDatabase, type Database, type Tx } from '@/data/db/database';
import type { Driver } from '@/data/db/driver';
import { versionOf } from '@/data/db/migrate';
import { isDamage } from '@/data/db/sqlite-errors';
import { rebuildCashDays } from '@/data/money/cash-days';
import { rebuildBalances } from '@/data/money/rebuild';
import { businesses } from '@/data/schema';
import { rebuildStock } from '@/data/stock/restock';
import type { Unread } from '@/domain/backup/restore';
import { sumOf } from '@/domain/base/amounts';
import { dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { partOf, type Task } from '@/domain/base/long-work';
import { checkConsistent } from './checks';
import { openLastNumberQuestion } from './last-numbers';
import { loadTables, quoted, readTables } from './tables';

/** The tables whose loss does not lose the books, and what the owner is told of each. */
const EXPENDABLE: Record<string, Unread> = {
  drafts: 'drafts',
  settings: 'settings',
  changes: 'changes',
  series: 'series',
  images: 'images',
  open_items: 'balances',
  receivables: 'balances',
  cash_days: 'balances',
  stock_moves: 'balances',
  costs: 'balances',
  ticks: 'ticks',
};

/**
 * Copies every row into `next`, whose indexes are new, and says which parts it had to do without. It fails unless all
 * of the books can be read, and pass a backup's checks.
 */
export async function rebuild(old: Driver, next: Database, now: number, task: Task): Promise<Unread[]> {
  const lost = await listUnreadable(old);
  for (;;) {
    try {
      await rebuildWithout(lost, old, next, now, task);
      return [...new Set(lost.map((table) => EXPENDABLE[table]!))];
    } catch (failure) {
      // A table can also be readable and hold nonsense.
      const refused = failure instanceof AppError && String(failure.params.table).replace(/ /g, '_');
      if (!refused || !(refused in EXPENDABLE) || lost.includes(refused)) throw failure;
      lost.push(refused);
    }
  }
}

async function listUnreadable(old: Driver): Promise<string[]> {
  const unreadable = [];
  for (const table of Object.keys(EXPENDABLE)) {
    const columns = (await old.query('select name from pragma_table_info(?)', [table])).flat();
    if (columns.length === 0) continue;
    const everyValue = columns.map((column) => `total(length(${quoted(String(column))}))`).join();
    try {
      await old.query(`select ${everyValue} from ${table} not indexed`, []);
    } catch (failure) {
      if (!isDamage(failure)) throw failure;
      unreadable.push(table);
    }
  }
  return unreadable;
}

function rebuildWithout(lost: string[], old: Driver, next: Database, now: number, task: Task): Promise<void> {
  return next.withScratch(async (scratch) => {
    const [schema, tables] = [await versionOf(old), await readTables(old, lost)];
    const total = sumOf(tables, ({ count }) => count);
    let done = 0;
    await loadTables(scratch, { schema, tables }, async (add) => {
      for (const { name, nextPage } of tables) {
        for (let rows = await nextPage(); rows.length > 0; rows = await nextPage()) {
          await add(name, rows);
          await task.progress((0.7 * (done += rows.length)) / total);
        }
      }
      // Format 1's own figures are checked before it is converted, and this one with them.
      if (schema === 1 && lost.includes('receivables'))
        await scratch.execute(
          'insert into receivables select companyId, sum(max(balance, 0)) from customers group by 1',
        );
    });
    const rebuilt = await openDatabase(scratch);
    // The old database's copies are beside it, and join these as each is taken along.
    const { keptCopies } = await next.read(getSettings);
    await rebuilt.write(async (tx) => {
      await changeSettings(tx, { keptCopies, lastImport: null });
      await makeGood(tx, lost, now, partOf(task, 0.7, 0.8));
    }, now);
    await rebuilt.read((db) => checkConsistent(db, partOf(task, 0.8, 1)));
    await task.progress(1);
    await next.exclusive(({ driver }) => scratch.copyTo(driver));
  });
}

/** Works out again whatever of the `lost` tables follows from the books. */
async function makeGood(tx: Tx, lost: string[], now: number, task: Task): Promise<void> {
  const all = await tx.select().from(businesses).orderBy(eq(businesses.archived, true), businesses.createdAt);
  const activeBusinessId = (await getSettings(tx)).activeBusinessId ?? all[0]?.id ?? null;
  await changeSettings(tx, { activeBusinessId });
  if (lost.length > 0) tx.nameChange('repaired');
  if (lost.includes('open_items') || lost.includes('receivables')) await rebuildBalances(tx, task);
  if (lost.includes('cash_days')) await rebuildCashDays(tx);
  if (lost.includes('stock_moves') || lost.includes('costs')) await rebuildStock(tx);
  if (lost.includes('series')) {
    await tx.run(sql`insert into series (companyId, name, next, highestUsed)
      select companyId, series, max(seq) + 1, max(seq) from bills group by companyId, series`);
    // Bills that a restore had removed were remembered only there.
    const today = dayInIndia(now);
    for (const { id } of all) await openLastNumberQuestion(tx, id, { from: today, to: today });
  }
  if (lost.includes('changes')) {
    // No backup shares these ids, so an import names too much, and never too little.
    await tx.run(sql`insert into changes (id, at, act, subject, paise)
      select lower(hex(randomblob(8))), * from (
        select issuedAt as at, 'saved', number, grandTotal from bills
        union all
        select recordedAt, iif(method = 'settlement', method, iif(amount > 0, 'payment', 'refund')), '', abs(amount)
        from entries where voidedAt is null)
      order by at`);
    await changeSettings(tx, { changesBackedUp: 0 });
  }
}
