import { countChanges } from '@/data/backup/changes';
import { answerLastNumbers } from '@/data/backup/last-numbers';
import { moveFutureDays } from '@/data/clock/move-future-days';
import { moveBill } from '@/data/money/bill-payments';
import { getCustomer } from '@/data/parties/customers';
import { deleteCustomer } from '@/data/parties/delete-customer';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { latestBill } from '@/data/sales/bills';
import { draftBillFor } from '@/data/sales/derived-drafts';
import { cancelBill, saveBill } from '@/data/sales/save-bill';
import { dayInIndia } from '@/domain/base/dates';
import { exported, newPhone, replaceWith, restore } from '@test/support/backups';
import { aLine, UNREGISTERED } from '@test/support/bills';
import { noonOn, TestShop } from '@test/support/shop';
import { makeMonthlyBills } from './make-monthly-bills';
import { countReadyBills, listMonthlyBills } from './ready-bills';
import { changeRepeat, startRepeat, stopRepeat, undoSkip } from './repeats';
import { countBillsToSend } from './rounds';

let shop: TestShop;
const today = () => dayInIndia(shop.now);
const goTo = (day: string) => void (shop.now = noonOn(day));
const fee = (customerName: string, name = 'Tuition, Nov 2026') =>
  shop.bill({ customerName, lines: [aLine({ name, ratePaise: 150_000 })] });
const repeat = (billId: string, insteadOf?: string) =>
  shop.write((tx) => startRepeat(tx, billId, shop, insteadOf));
const ready = async () => (await shop.read((db) => listMonthlyBills(db, shop.businessId, today()))).ready;
const offered = async () =>
  (await ready()).map(({ name, month, doubt }) => [name, month, doubt?.why].join(' ').trim());
const confirm = (bill, skip = []) =>
  shop.write((tx) => makeMonthlyBills(tx, shop.businessId, { bill, skip }, shop));
const confirmAll = async () => Promise.all((await confirm(await ready())).map((id) => shop.get(id)));
const lastNumber = async () => (await shop.read((db) => latestBill(db, shop.businessId))).number;

let [asha, repeatId] = [null, ''];
beforeEach(async () => {
  shop = await TestShop.open(UNREGISTERED);
  goTo('2026-11-02');
  asha = await fee('Asha');
  repeatId = await repeat(asha.id);
});

test('from the first of the month a bill is ready, and is numbered only when confirmed', async () => {
  await repeat((await fee('Ravi')).id);
  goTo('2026-11-30');
  expect(await offered()).toEqual([]);
  goTo('2026-12-01');
  expect(await shop.read((db) => countReadyBills(db, shop.businessId, today()))).toBe(2);
  expect(await lastNumber()).toBe('TC-0002');

  const changes = await shop.read(countChanges);
  expect(await confirmAll()).toMatchObject([
    { number: 'TC-0003', date: '2026-12-01', payLater: true, lines: [{ name: 'Tuition, Dec 2026' }] },
    { number: 'TC-0004', customerName: 'Ravi' },
  ]);
  expect(await shop.read(countChanges)).toBe(changes + 1);
  expect(await shop.read((db) => getCustomer(db, asha.customerId))).toMatchObject({ balance: 150_000 });
  expect(await shop.read((db) => countBillsToSend(db, shop.businessId, today()))).toBe(2);
  expect(await offered()).toEqual([]);
});

test('a double tap, or a clock that goes back and returns, bills no month twice', async () => {
  goTo('2026-12-01');
  const bills = await ready();
  await Promise.all([confirm(bills), confirm(bills)]);
  for (const day of ['2026-10-05', '2026-11-05', '2026-12-05']) {
    goTo(day);
    expect(await offered()).toEqual([]);
    await confirm(bills);
  }
  expect(await lastNumber()).toBe('TC-0002');
});

test('a pattern that was made under a wrong clock repeats from its real month', async () => {
  goTo('2031-01-06');
  await repeat((await fee('Ravi')).id);
  goTo('2026-11-03');
  await shop.write((tx) =>
    moveFutureDays(tx, shop.businessId, [{ from: '2031-01-06', to: today() }], shop.now),
  );
  goTo('2026-12-01');
  expect(await offered()).toEqual(['Asha 2026-12', 'Ravi 2026-12']);
});

test('months in which the app was not opened are all offered, and each stays until it is billed or skipped', async () => {
  goTo('2027-02-10');
  const [december, january, february] = await ready();
  expect(january.draft.lines[0].name).toBe('Tuition, Jan 2027');
  await confirm([february], [december]);
  expect(await offered()).toEqual(['Asha 2027-01']);
  await shop.write((tx) => undoSkip(tx, repeatId, '2026-12'));
  expect(await offered()).toEqual(['Asha 2026-12', 'Asha 2027-01']);
});

test('an old bill repeats from this month on', async () => {
  const old = await fee('Ravi');
  await shop.write((tx) => stopRepeat(tx, repeatId));
  goTo('2027-03-04');
  await repeat(old.id);
  expect(await confirmAll()).toMatchObject([{ lines: [{ name: 'Tuition, Mar 2027' }] }]);
});

test('if one bill cannot be made, none is', async () => {
  await repeat((await fee('Ravi')).id);
  goTo('2026-12-01');
  const [first, second] = await ready();
  await expect(confirm([first, { ...second, date: '2026-12-02' }])).rejects.toMatchObject({
    code: 'dateInFuture',
  });
  expect([await lastNumber(), await offered()]).toEqual(['TC-0002', ['Asha 2026-12', 'Ravi 2026-12']]);
});

test('a cancelled month is asked about again, but not once its bill has been replaced', async () => {
  goTo('2026-12-01');
  const [mistake] = await confirmAll();
  await shop.write((tx) => cancelBill(tx, mistake.id, shop));
  expect(await ready()).toMatchObject([{ doubt: { why: 'cancelled', number: mistake.number } }]);
  const [again] = await confirmAll();
  await shop.write(async (tx) =>
    saveBill(tx, shop.businessId, await draftBillFor(tx, again, shop.newId()), shop),
  );
  expect(await offered()).toEqual([]);
});

test('a month that was billed by hand, even a few days early, is doubted', async () => {
  goTo('2026-11-29');
  const { number } = await fee('Asha', 'Tuition, Dec 2026');
  goTo('2027-01-01');
  expect(await ready()).toMatchObject([{ doubt: { why: 'billedByHand', number } }, { doubt: null }]);
});

test('a change holds for its month or from now on, and another bill can take the pattern’s place', async () => {
  goTo('2026-12-01');
  const [once] = await confirm([{ ...(await ready())[0], figures: [{ qtyMilli: 1000, ratePaise: 75_000 }] }]);
  expect(await shop.get(once)).toMatchObject({ grandTotal: 75_000 });
  goTo('2027-01-01');
  expect(await confirmAll()).toMatchObject([{ grandTotal: 150_000 }]);
  await shop.write((tx) => changeRepeat(tx, repeatId, '2027-02', [{ qtyMilli: 1000, ratePaise: 180_000 }]));
  goTo('2027-02-01');
  expect(await confirmAll()).toMatchObject([{ grandTotal: 180_000 }]);

  goTo('2027-04-01');
  await repeat((await fee('Asha', 'Maths, April')).id, repeatId);
  goTo('2027-05-01');
  expect((await ready()).map(({ draft }) => draft.lines[0].name)).toEqual(['Maths, March', 'Maths, May']);
});

test('a new fee does not reach back to a month that was missed', async () => {
  goTo('2027-03-01');
  const change = (from: string, ratePaise: number) =>
    shop.write((tx) => changeRepeat(tx, repeatId, from, [{ qtyMilli: 1000, ratePaise }]));
  const fees = async () => (await ready()).map(({ draft }) => draft.lines[0].ratePaise / 100);
  await change('2027-01', 160_000);
  await change('2027-03', 180_000);
  expect(await fees()).toEqual([1500, 1600, 1600, 1800]);
  await change('2027-02', 170_000);
  expect((await confirmAll()).map(({ grandTotal }) => grandTotal / 100)).toEqual([1500, 1600, 1700, 1700]);
});

test('a bill by hand is found with more on it, and however late it was made', async () => {
  goTo('2027-03-05');
  const lines = [aLine({ name: 'Books' }), aLine({ name: 'tuition December', ratePaise: 140_000 })];
  await shop.bill({ customerName: 'Asha', lines });
  expect(await offered()).toEqual([
    'Asha 2026-12 billedByHand',
    'Asha 2027-01',
    'Asha 2027-02',
    'Asha 2027-03',
  ]);
});

test('a duplicate that still names last month is this month’s bill', async () => {
  goTo('2026-12-02');
  const duplicate = await fee('Asha');
  expect(await offered()).toEqual(['Asha 2026-12 billedByHand']);
  await repeat(duplicate.id, repeatId);
  expect(await offered()).toEqual([]);
});

test('one child’s bill casts no doubt on the other’s', async () => {
  await repeat((await fee('Asha', 'Tuition for Aman, Nov 2026')).id);
  goTo('2026-12-01');
  await confirm([(await ready())[0]]);
  expect(await offered()).toEqual(['Asha 2026-12']);
});

test('a pattern that was cancelled is doubted until the owner bills from it', async () => {
  await shop.write((tx) => cancelBill(tx, asha.id, shop));
  goTo('2026-12-01');
  expect(await ready()).toMatchObject([{ doubt: { why: 'patternCancelled', number: asha.number } }]);
  await confirmAll();
  goTo('2027-01-01');
  expect(await offered()).toEqual(['Asha 2027-01']);
});

test('a new pattern for a missed month is that month’s bill, and no month is named twice', async () => {
  goTo('2027-01-04');
  await repeat((await fee('Asha', 'Maths, Dec 2026')).id, repeatId);
  expect(await confirmAll()).toMatchObject([{ lines: [{ name: 'Maths, Jan 2027' }] }]);
});

test('a month that is older than its pattern is doubted, since the price may be new', async () => {
  goTo('2027-01-04');
  await repeat((await fee('Asha', 'Maths, Jan 2027')).id, repeatId);
  expect(await offered()).toEqual(['Asha 2026-12 newerPattern']);
});

test('a first bill that was made a few days early is not followed by the next at once', async () => {
  goTo('2026-11-29');
  await repeat((await fee('Ravi', 'Tuition, Dec 2026')).id);
  goTo('2027-01-01');
  expect(await offered()).toEqual(['Asha 2026-12', 'Asha 2027-01', 'Ravi 2027-01']);
  expect((await ready())[2].draft.lines[0].name).toBe('Tuition, Jan 2027');
});

test('a late bill is given its month only if it names none', async () => {
  await repeat((await fee('Ravi', 'Tiffin, Oct 2026')).id);
  await repeat((await fee('Zoya', 'Maths')).id);
  goTo('2027-01-01');
  const december = (await ready()).slice(0, 3).map((bill) => ({ ...bill, monthNote: 'For Dec 2026' }));
  const made = await Promise.all((await confirm(december)).map((id) => shop.get(id)));
  expect(made.map(({ lines, notes }) => [lines[0].name, notes])).toEqual([
    ['Tuition, Dec 2026', ''],
    ['Tiffin, Nov 2026', ''],
    ['Maths', 'For Dec 2026'],
  ]);
});

test('a repeat that is stopped and started again remembers what it billed', async () => {
  goTo('2026-12-01');
  await confirmAll();
  await shop.write((tx) => stopRepeat(tx, repeatId));
  await repeat(asha.id);
  expect(await offered()).toEqual([]);
  await shop.write((tx) => stopRepeat(tx, repeatId));
  goTo('2027-01-01');
  expect(await offered()).toEqual([]);
});

test('it follows a merge, which may leave two alike, and outlives a deleted customer', async () => {
  const twin = await fee('Asha Rao');
  await repeat(twin.id);
  await shop.write((tx) => mergeCustomers(tx, asha.customerId, twin.customerId, shop.now));
  goTo('2026-12-01');
  expect(await offered()).toEqual(['Asha Rao 2026-12', 'Asha Rao 2026-12 twin']);

  const ravi = await fee('Ravi');
  for (const { id } of [asha, twin]) await shop.write((tx) => moveBill(tx, id, ravi.customerId));
  await shop.write((tx) => deleteCustomer(tx, twin.customerId));
  expect((await ready()).map(({ name }) => name)).toEqual(['Ravi', 'Ravi']);
  await shop.write((tx) => moveBill(tx, asha.id, null));
  await expect(confirm([{ repeatId, month: '2026-12' }])).rejects.toMatchObject({ code: 'dueNeedsCustomer' });
});

describe('after a restore', () => {
  // The test backups are restored on 6 January 2027.
  beforeEach(async () => {
    goTo('2026-12-01');
    await confirmAll();
    goTo('2027-01-02');
  });

  test('a month that was billed after the backup is doubted, and the next is not', async () => {
    const backup = await exported(shop.database);
    await confirmAll();
    await restore(shop.database, backup);
    goTo('2027-02-01');
    expect(await offered()).toEqual(['Asha 2027-01 restored', 'Asha 2027-02']);
  });

  test('on a new phone nothing is numbered until the last number is known', async () => {
    const [backup, phone] = [await exported(shop.database), await newPhone()];
    await replaceWith(phone, backup);
    shop = Object.assign(new TestShop(phone), { businessId: shop.businessId, newId: shop.newId });
    await expect(confirmAll()).rejects.toMatchObject({ code: 'lastNumberUnanswered' });
    await shop.write((tx) => answerLastNumbers(tx, [], today()));
    expect(await offered()).toEqual(['Asha 2027-01']);
  });
});
