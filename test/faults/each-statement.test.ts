import { openDatabase } from '@/data/db/database';
import { migrate, snapshotBeforeMigrating } from '@/data/db/migrate';
import shipped from '@/data/db/migrations.json';
import { importCustomers } from '@/data/importing/import-customers';
import { importProducts } from '@/data/importing/import-products';
import { moveBill, payBill } from '@/data/money/bill-payments';
import { correctEntry, restoreEntry, voidEntries } from '@/data/money/correct-entry';
import { addOwnMoney } from '@/data/money/own-money';
import { receivePayment, settleForLess } from '@/data/money/receipts';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { saveCreditNote } from '@/data/sales/credit-notes';
import { keepDraft } from '@/data/sales/drafts';
import { cancelBill, reviseBill, saveBill, saveMarkedBill } from '@/data/sales/save-bill';
import { addStockNotes } from '@/data/stock/notes';
import { NO_CREDIT } from '@/domain/sales/credit-note';
import { draftOf } from '@/domain/sales/draft';
import { dump, exported, replaceWith, restore, undo, unwatched } from '@test/support/backups';
import { aLine } from '@test/support/bills';
import { openNodeDriver } from '@test/support/node-driver';
import { readCustomers, readProducts } from '@test/support/sheets';
import { TestShop } from '@test/support/shop';
import { eachWithFile, failable, FAULTS } from './support';

const path = eachWithFile();

/** Ramesh has paid ₹10 of his bill for three teas, and owes the rest. */
async function shopWithDue(driver) {
  const shop = await TestShop.open({}, driver);
  const lines = [aLine({ productId: await shop.addProduct(), qtyMilli: 3000 })];
  const bill = await shop.bill({ customerName: 'Ramesh', lines });
  await shop.pay(bill.id, { cash: 1000 });
  return { shop, bill, lines };
}

/** The same ids on every attempt, so that results can be compared. */
function writing(shop: TestShop, work) {
  return () => {
    let ids = 0;
    return shop.write((tx) => work(tx, { now: shop.now, newId: () => `new-${++ids}` }));
  };
}

/** Ramesh pays ₹20 more, and is let off the rest. Gives the id of Sita, who has a bill on her tab. */
async function settledBesideSita({ shop, bill }) {
  const payment = { id: 'paid', partyId: bill.customerId, amount: 2000, method: 'upi', settleRest: true };
  await shop.write((tx) => receivePayment(tx, payment, shop));
  const hers = await shop.bill({ customerName: 'Sita' });
  await shop.pay(hers.id, {});
  return hers.customerId;
}

/** Each gets the shop ready, and gives the step that is made to fail. */
const OPERATIONS = {
  async 'saving a bill'({ shop, lines }) {
    const draft = await shop.draft({ customerName: 'Sita', lines: [...lines, aLine({ name: 'Bun' })] });
    await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: false, now: shop.now }));
    return writing(shop, (tx, moment) => saveBill(tx, shop.businessId, draft, moment));
  },
  async 'editing a bill'({ shop, bill }) {
    const smaller = { ...draftOf(bill), lines: [aLine({ ratePaise: 500 })] };
    return writing(shop, (tx, moment) => reviseBill(tx, smaller, moment, 'advance'));
  },
  'cancelling a bill': ({ shop, bill }) =>
    writing(shop, (tx, moment) => cancelBill(tx, bill.id, moment, 'advance')),
  'paying a bill': ({ shop, bill }) =>
    writing(shop, (tx, moment) =>
      payBill(tx, bill.id, { id: 'paid', tender: { cash: 500, upi: 700 } }, moment),
    ),
  'receiving a payment': ({ shop, bill: { customerId } }) =>
    writing(shop, (tx, moment) =>
      receivePayment(tx, { id: 'paid', partyId: customerId, amount: 9000, method: 'upi' }, moment),
    ),
  'settling for less': ({ shop, bill: { customerId } }) =>
    writing(shop, (tx, moment) =>
      settleForLess(tx, { id: 'less', partyId: customerId, amount: 700 }, moment),
    ),
  async 'correcting a payment'(given) {
    const details = { partyId: await settledBesideSita(given), amount: 1000, method: 'cash' };
    return writing(given.shop, (tx, { now }) => correctEntry(tx, 'paid', details, now));
  },
  async 'voiding a payment'(given) {
    await settledBesideSita(given);
    return writing(given.shop, (tx, { now }) => voidEntries(tx, ['paid'], now));
  },
  async 'restoring a payment'(given) {
    await settledBesideSita(given);
    await given.shop.write((tx) => voidEntries(tx, ['paid'], given.shop.now));
    return writing(given.shop, (tx, { now }) => restoreEntry(tx, 'paid', now));
  },
  async 'moving a bill'(given) {
    const sita = await settledBesideSita(given);
    return writing(given.shop, (tx) => moveBill(tx, given.bill.id, sita));
  },
  async 'merging customers'(given) {
    const sita = await settledBesideSita(given);
    return writing(given.shop, (tx, { now }) => mergeCustomers(tx, given.bill.customerId, sita, now));
  },
  'a credit note'({ shop, bill }) {
    const note = { id: 'note', credits: [{ ...NO_CREDIT, qtyMilli: 3000 }], notes: '' };
    return writing(shop, (tx, moment) => saveCreditNote(tx, bill.id, note, moment, 'advance'));
  },
  async 'a first purchase, in packs, from a new supplier'({ shop, lines: [tea] }) {
    const lines = [{ ...tea, unit: 'box', packMilli: 24_000 }];
    const draft = await shop.draft({
      kind: 'purchase',
      customerName: 'Tea estate',
      date: '2027-01-05',
      lines,
    });
    return writing(shop, (tx, moment) => saveMarkedBill(tx, shop.businessId, draft, 'cash', moment));
  },
  'a count with a cost': ({ shop, lines: [{ productId }] }) => {
    const notes = ['count', 'cost'].map((kind) => ({ id: kind, productId, kind, figure: 900 }));
    return writing(shop, (tx, { now }) => addStockNotes(tx, shop.businessId, notes, now));
  },
  'an expense': ({ shop }) =>
    writing(shop, (tx, moment) =>
      addOwnMoney(
        tx,
        shop.businessId,
        { id: 'ice', purpose: 'expense', amount: 2000, method: 'cash' },
        moment,
      ),
    ),
  async 'a restore'({ shop }) {
    const zip = await exported(shop.database);
    await shop.bill();
    return () => replaceWith(shop.database, zip);
  },
  async 'undoing a restore'({ shop }) {
    const zip = await exported(shop.database);
    await shop.bill();
    await restore(shop.database, zip);
    await shop.bill();
    return () => undo(shop.database);
  },
  'a product import': async ({ shop }) => {
    const rows = Array.from({ length: 1200 }, (_, at) => `Item ${at},5`);
    const { entries } = await readProducts(['Name,Price', 'Masala Tea,18', ...rows].join('\n'));
    return writing(shop, (tx, moment) => importProducts(tx, shop.businessId, entries, moment, unwatched));
  },
  'a customer import': async ({ shop }) => {
    const { entries } = await readCustomers('Name,Balance\nRamesh,-5\nRoom 101,760');
    return writing(shop, (tx, moment) => importCustomers(tx, shop.businessId, entries, moment, unwatched));
  },
};

/** As the app would find it if it started now. */
async function onDisk() {
  const database = await openDatabase(openNodeDriver(path()));
  return dump(database).finally(database.close);
}

describe.each(FAULTS)('with a fault (%s) at each statement in turn', (fault) => {
  test.each(Object.keys(OPERATIONS))('%s changes nothing, until it changes everything', async (name) => {
    const untroubled = await shopWithDue(openNodeDriver());
    await (
      await OPERATIONS[name](untroubled)
    )();
    const whollyNew = await dump(untroubled.shop.database);

    const { driver, failInTurn } = failable(openNodeDriver(path()));
    const given = await shopWithDue(driver);
    const operation = await OPERATIONS[name](given);
    const whollyOld = await onDisk();
    expect(whollyOld).not.toEqual(whollyNew);

    const failures = await failInTurn(fault, operation, async () => {
      expect(await dump(given.shop.database)).toEqual(whollyOld);
    });
    expect(failures).toBeGreaterThan(3);
    expect(await onDisk()).toEqual(whollyNew);
    await given.shop.bill();
  });

  test('a migration changes nothing until it is whole, and its snapshot holds the old data', async () => {
    const update = [...shipped, ['create table tips (paise integer);'], ['update bills set notes = number;']];
    const { shop } = await shopWithDue(openNodeDriver(path()));
    const whollyOld = await dump(shop.database);
    const { driver, failInTurn } = failable(openNodeDriver(path()));
    const version = async () => (await driver.query('PRAGMA user_version', []))[0][0];
    async function expectWhollyNew() {
      expect(await version()).toBe(update.length);
      const rows = await driver.query('select notes, (select count(*) from tips) from bills', []);
      expect(rows).toEqual([['TC-0001', 0]]);
    }

    const startUp = () => snapshotBeforeMigrating(driver, update).then(() => migrate(driver, update));
    const failures = await failInTurn(fault, startUp, async () => {
      // A failed start closes its connection, which ends any transaction.
      if (driver.store.database.inTransaction) await driver.execute('ROLLBACK');
      if ((await version()) === shipped.length) expect(await dump(shop.database)).toEqual(whollyOld);
      else await expectWhollyNew();
    });
    expect(failures).toBeGreaterThan(8);
    await expectWhollyNew();
    expect(await dump(await openDatabase(await driver.openSide('before-update')))).toEqual(whollyOld);
  });
});

test('a migration that fails part of the way through its own script changes nothing', async () => {
  const driver = openNodeDriver(path());
  const { shop } = await shopWithDue(driver);
  const before = await dump(shop.database);
  const broken = [
    ...shipped,
    ['create table tips (paise);', "update bills set notes = 'x';", 'drop table nothing_here;'],
  ];
  expect(await migrate(driver, broken).catch(String)).toContain('no such table');
  expect(await onDisk()).toEqual(before);
});
