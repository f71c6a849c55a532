import { readAccount } from '@/data/parties/accounts';
import { customers } from '@/data/schema';
import { unwatched } from '@test/support/backups';
import { liveShopDays } from '@test/support/shop-days';
import { findLedgerFault, rebuildBalances } from './rebuild';

const CACHES = [
  'select id, paid, paidBy, settled, credited, owed from bills',
  'select * from open_items order by id',
  'select id, balance, dueSince from customers',
  'select total(total) from receivables',
];

const NEVER = {
  'a due beside an advance':
    'select partyId from open_items group by partyId having min(amount) < 0 and max(amount) > 0',
  'money set against another customer’s bill': `select bills.id from allocations join bills on bills.id in (fromId, toId) where customerId is not partyId`,
  'money set against a bill that is no due':
    'select id from allocations join bills on id = toId where not payLater',
  'a bill that takes more than it needs': `select id from open_items where amount < 0 and serial > 0 and id in (select toId from allocations)`,
  'a voided entry that pays a bill': 'select id from entries join allocations on fromId = id where voidedAt',
};

test.each([1, 2])('whatever is done, the ledger agrees with its facts (seed %i)', async (seed) => {
  const { untried } = await liveShopDays(seed, 250, (shop, step) =>
    shop.write(async (tx) => {
      const rowsOf = (query) => tx.driver.query(query, []);
      const cached = JSON.stringify(await Promise.all(CACHES.map(rowsOf)));
      expect([step, await findLedgerFault(tx, unwatched)]).toEqual([step, null]);
      await rebuildBalances(tx, unwatched);
      expect([step, JSON.stringify(await Promise.all(CACHES.map(rowsOf)))]).toEqual([step, cached]);
      for (const [fault, query] of Object.entries(NEVER))
        expect([step, fault, await rowsOf(query)]).toEqual([step, fault, []]);
      // A statement adds up bills and entries, and reads no allocation.
      for (const customer of await tx.select().from(customers)) {
        const closing = (await readAccount(tx, customer)).at(-1)?.balance ?? customer.opening;
        expect([step, closing]).toEqual([step, customer.balance]);
      }
    }),
  );
  expect(untried).toEqual([]);
});

test('a rebuild mends caches that have gone wrong', async () => {
  const { shop } = await liveShopDays(5, 60);
  await shop.write(async (tx) => {
    const caches = () => Promise.all(CACHES.map((query) => tx.driver.query(query, [])));
    const right = await caches();
    await tx.driver.execute(
      'update bills set owed = 7, paid = 1; update open_items set amount = 3; update customers set balance = 9; delete from receivables',
    );
    expect(await findLedgerFault(tx, unwatched)).not.toBeNull();
    await rebuildBalances(tx, unwatched);
    expect(await caches()).toEqual(right);
  });
});
