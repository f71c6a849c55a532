import { changeSettings } from '@/data/business/settings';
import { markBill, moveBill } from '@/data/money/bill-payments';
import { correctEntry } from '@/data/money/correct-entry';
import { deleteParkedDraft, keepDraft, parkDraft } from '@/data/sales/drafts';
import { cancelBill, reviseBill } from '@/data/sales/save-bill';
import { draftOf } from '@/domain/sales/draft';
import { checked, dump, exported, newPhone, restore } from '@test/support/backups';
import { costing, openLedger } from '@test/support/ledger';
import { liveShopDays } from '@test/support/shop-days';
import { countChanges, listChangesAfter, listChangesMissingFrom } from './changes';

test('each act is one change, named by what matters most in it', async () => {
  const shop = await openLedger();
  const [first, second] = [await shop.onTab(700, 'Asha'), await shop.bill({ lines: costing(40) })];
  const before = await shop.read(countChanges);
  const id = await shop.receive(first.customerId, 500);
  await shop.write((tx) => correctEntry(tx, id, { method: 'upi' }, shop.now));
  await shop.write((tx) => reviseBill(tx, { ...draftOf(second), lines: costing(45) }, shop));
  await shop.write((tx) => cancelBill(tx, first.id, shop, 'cash'));
  await shop.bill({ customerName: 'Someone new', lines: costing(10) });
  expect(await shop.read((db) => listChangesAfter(db, before))).toMatchObject({
    count: 5,
    newest: [
      { act: 'saved', subject: 'TC-0003', paise: 1000, at: shop.now },
      { act: 'cancelled', subject: 'TC-0001' },
      { act: 'edited', subject: 'TC-0002' },
      { act: 'entryCorrected', paise: 50_000 },
      { act: 'payment', paise: 50_000 },
    ],
  });
});

test('a payment from no named customer is known by its bill', async () => {
  const shop = await openLedger();
  const { id } = await shop.bill({ lines: costing(40) });
  await shop.write((tx) => markBill(tx, id, 'cash', shop));
  const { newest } = await shop.read((db) => listChangesAfter(db, 0));
  expect(newest[0]).toMatchObject({ act: 'payment', subject: 'TC-0001', paise: 4000 });
});

test('typing, a preference, a repeated tap and a refused act are no changes', async () => {
  const shop = await openLedger();
  const [bill, draft] = [await shop.onTab(10), await shop.draft()];
  await shop.receive(bill.customerId, 5, { id: 'tap' });
  const before = await shop.read(countChanges);
  await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: false, now: shop.now }));
  await shop.write((tx) => changeSettings(tx, { counterMode: true }));
  await shop.receive(bill.customerId, 5, { id: 'tap' });
  await expect(shop.write((tx) => cancelBill(tx, bill.id, shop))).rejects.toThrow('refundUndecided');
  await shop.write((tx) => moveBill(tx, bill.id, bill.customerId));
  expect(await shop.read(countChanges)).toBe(before);
});

test('saving a draft and deleting it are changes, and a restore names the draft once', async () => {
  const shop = await openLedger();
  const [zip, before] = [await exported(shop.database), await shop.read(countChanges)];
  const draft = await shop.draft({ customerName: 'Asha' });
  await shop.write((tx) => parkDraft(tx, shop.businessId, draft, shop.now));
  expect(await shop.read(countChanges)).toBe(before + 1);
  expect((await checked(shop.database, zip)).losses.removed).toMatchObject({
    count: 1,
    newest: [{ act: 'draft', subject: 'Asha' }],
  });
  await shop.write((tx) => deleteParkedDraft(tx, draft.id));
  expect(await shop.read(countChanges)).toBe(before + 2);
  expect((await checked(shop.database, zip)).losses.removed.count).toBe(0);
});

test('the books never change without a change being counted', async () => {
  let last = { count: 0, books: '' };
  await liveShopDays(1, 150, async (shop, step) => {
    const now = {
      count: await shop.read(countChanges),
      books: JSON.stringify(await dump(shop.database, ['changes', 'settings', 'drafts'])),
    };
    if (now.books !== last.books) expect([step, now.count > last.count]).toEqual([step, true]);
    last = now;
  });
});

test('two copies that have each gone on know what the other lacks', async () => {
  const [shop, other] = [await openLedger(), await newPhone()];
  for (const name of ['Asha', 'Ravi', 'Sita']) await shop.customer(name);
  await restore(other, await exported(shop.database));
  const missing = () => shop.read((books) => other.read((db) => listChangesMissingFrom([db], books)));
  expect(await missing()).toEqual({ count: 0, newest: [] });
  await other.write((tx) => tx.driver.query("update customers set address = 'Pune'", []), shop.now);
  for (const name of ['Manoj', 'Zoya']) await shop.customer(name);
  expect(await missing()).toMatchObject({ count: 2, newest: [{ subject: 'Zoya' }, { subject: 'Manoj' }] });
});
