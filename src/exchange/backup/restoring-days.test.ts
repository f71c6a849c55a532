import { countChangesNotBackedUp } from '@/data/backup/changes';
import { getSettings } from '@/data/business/settings';
import { dump, newPhone, replaceWith } from '@test/support/backups';
import { liveRestoringDays } from '@test/support/restoring-days';

/** One for each thing that the owner did, read without the log of changes. */
const DEEDS = `select 'bill ' || number from bills
  union all select 'cancelled ' || number from bills where status = 'cancelled'
  union all select 'payment ' || id from entries
  union all select 'product ' || id from products
  union all select 'draft ' || id from drafts`;

const deedsIn = async (driver) => (await driver.query(DEEDS, [])).flat();
const booksOf = (database) => dump(database, ['settings', 'series']);

const restored = new WeakMap();
async function booksIn(zip) {
  if (!restored.has(zip)) {
    const phone = await newPhone();
    await replaceWith(phone, zip);
    restored.set(zip, await booksOf(phone));
  }
  return restored.get(zip);
}

test.each([1, 2, 3, 4])('nothing is lost unseen, whatever is restored and undone (seed %i)', async (seed) => {
  let before = { inBooks: [], reachable: [] };
  const billOfNumber = new Map();
  const seen = { backedUp: 0, lostForGood: 0 };

  const { untried } = await liveRestoringDays(seed, 110, async (day) => {
    const { shop, inFolder, made, name, step, removed, forGood } = day;
    const { keptCopies, lastBackupAt } = await shop.read(getSettings);
    const inBooks = await shop.read(({ driver }) => deedsIn(driver));
    const reachable = [...inBooks];
    for (const { file } of keptCopies)
      reachable.push(...(await shop.read(async ({ driver }) => deedsIn(await driver.openSide(file)))));

    const gone = (from, now) => [...new Set(from)].filter((deed) => !now.includes(deed));
    const [left, lost] = [gone(before.inBooks, inBooks), gone(before.reachable, reachable)];
    expect([step, removed?.count ?? 0, forGood?.count ?? 0]).toEqual([step, left.length, lost.length]);
    for (const { act, subject } of removed?.newest ?? [])
      if (act === 'saved') expect([step, left]).toEqual([step, expect.arrayContaining([`bill ${subject}`])]);
    seen.lostForGood += lost.length;
    before = { inBooks, reachable };

    if ((await shop.read(countChangesNotBackedUp)) <= 0) {
      seen.backedUp++;
      const books = await booksOf(shop.database);
      expect([step, await booksIn(made.get(lastBackupAt))]).toEqual([step, books]);
      if (name === 'daily' && inFolder.size > 0)
        expect([step, await booksIn([...inFolder.values()].at(-1))]).toEqual([step, books]);
    }

    for (const [number, id] of await shop.read(({ driver }) =>
      driver.query('select number, id from bills', []),
    )) {
      expect([step, billOfNumber.get(number) ?? id]).toEqual([step, id]);
      billOfNumber.set(number, id);
    }
  });
  expect(untried).toEqual([]);
  expect(Math.min(seen.backedUp, seen.lostForGood)).toBeGreaterThan(0);
});
