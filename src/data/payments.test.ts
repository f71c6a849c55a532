import { draftOf, duplicateOf } from '@/domain/draft';
import { aLine, UNREGISTERED } from '@test/support/bills';
import { noonOn, TestShop } from '@test/support/shop';
import { listBills } from './bill-list';
import { attachCustomer, payBill, unmarkBill } from './bill-payments';
import { findLookalikes, getCustomer, listCustomers, saveCustomer } from './customers';
import { receivePayment, refundAdvance, reverseReceipt, waive } from './receipts';
import { cancelBill, reviseBill, saveBill } from './save-bill';
import { takingsIn } from './takings';

let shop;
beforeEach(async () => {
  shop = await TestShop.open(UNREGISTERED);
});

const costing = (rupees) => [aLine({ ratePaise: rupees * 100 })];
const pay = (bill, tender, receiptId = shop.newId()) =>
  shop.write((tx) => payBill(tx, bill.id, tender, { receiptId, now: shop.now }));
const receipt = (customerId, rupees) => ({
  receiptId: shop.newId(),
  customerId,
  amount: rupees * 100,
  now: shop.now,
});
const balanceOf = async (id) => (await shop.read((db) => getCustomer(db, id))).balance / 100;
const owedOn = (...bills) => Promise.all(bills.map(async ({ id }) => (await shop.get(id)).owed / 100));
const takings = (day = '2027-01-06') =>
  shop.read((db) => takingsIn(db, shop.companyId, { from: day, to: day }));
const everyone = async () =>
  (await shop.read((db) => listCustomers(db, { companyId: shop.companyId, query: '' }, null))).rows;

async function onTab(rupees, customerName = 'Second floor office') {
  const bill = await shop.bill({ customerName, lines: costing(rupees) });
  await pay(bill, {});
  return bill;
}

test('an unmarked bill is neither paid nor a due', async () => {
  const bill = await shop.bill({ customerName: 'Office', lines: costing(100) });
  expect([await balanceOf(bill.customerId), await takings()]).toEqual([0, { cash: 0, upi: 0 }]);
});

test.each([
  [{ cash: 0 }, 'paymentNotPositive'],
  [{ upi: -100 }, 'paymentNotPositive'],
  [{ cash: 6000, upi: 4001 }, 'paymentTooLarge'],
  [{ cash: 4000 }, 'dueNeedsCustomer'],
  [{}, 'dueNeedsCustomer'],
])('%j on a cash customer’s ₹100 is refused as %s', async (tender, code) => {
  await expect(pay(await shop.bill({ lines: costing(100) }), tender)).rejects.toMatchObject({ code });
  expect(await takings()).toEqual({ cash: 0, upi: 0 });
});

test('a double tap records one payment', async () => {
  const bill = await shop.bill({ customerName: 'Office', lines: costing(100) });
  await Promise.all([pay(bill, { cash: 4000 }, 'tap'), pay(bill, { cash: 4000 }, 'tap')]);
  const given = receipt(bill.customerId, 10);
  await Promise.all([1, 2].map(() => shop.write((tx) => receivePayment(tx, given, 'upi'))));
  expect(await takings()).toEqual({ cash: 4000, upi: 1000 });
});

test('a receipt settles the oldest dues, and its excess the next Pay later bill', async () => {
  const [first, second] = [await onTab(100), await onTab(200)];
  await shop.write((tx) => receivePayment(tx, receipt(first.customerId, 150), 'cash'));
  expect(await owedOn(first, second)).toEqual([0, 150]);
  const large = receipt(first.customerId, 200);
  await shop.write((tx) => receivePayment(tx, large, 'cash'));
  expect(await balanceOf(first.customerId)).toBe(-50);
  await expect(
    shop.write((tx) => refundAdvance(tx, receipt(first.customerId, 51), 'cash')),
  ).rejects.toMatchObject({ code: 'paymentTooLarge' });
  const third = await onTab(80);
  expect(await owedOn(first, second, third)).toEqual([0, 0, 30]);

  await Promise.all([1, 2].map(() => shop.write((tx) => reverseReceipt(tx, large.receiptId, shop.now))));
  expect(await owedOn(first, second, third)).toEqual([0, 150, 80]);
});

test('money taken on a bill stays on that bill', async () => {
  const [first, second] = [await onTab(100), await onTab(200)];
  await pay(second, { upi: 20_000 });
  expect(await owedOn(first, second)).toEqual([100, 0]);
});

test('a separate receipt locks a bill, and its own payment does not', async () => {
  const bill = await onTab(100);
  await pay(bill, { cash: 4000 });
  const edit = () => shop.write((tx) => reviseBill(tx, { ...draftOf(bill), lines: costing(120) }, shop));
  await edit();
  expect(await owedOn(bill)).toEqual([80]);
  await shop.write((tx) => receivePayment(tx, receipt(bill.customerId, 10), 'cash'));
  await expect(edit()).rejects.toMatchObject({ code: 'billHasReceipt' });
});

test('a payment follows a bill that is cancelled and duplicated, and only the difference moves', async () => {
  const bill = await shop.bill({ lines: costing(100) });
  await pay(bill, { upi: 10_000 });
  shop.now = noonOn('2027-01-07');
  const copy = { ...duplicateOf(bill, shop.newId()), parentId: bill.id, lines: costing(80) };
  await expect(shop.write((tx) => saveBill(tx, shop.companyId, copy, shop))).rejects.toMatchObject({
    code: 'refundUndecided',
  });
  await shop.write((tx) => saveBill(tx, shop.companyId, copy, shop, 'cash'));
  expect(await shop.get(bill.id)).toMatchObject({ status: 'cancelled', paidUpi: 0, owed: 0 });
  expect(await shop.get(copy.id)).toMatchObject({ number: 'TC-0002', owed: 0 });
  expect([await takings(), await takings('2027-01-07')]).toEqual([
    { cash: 0, upi: 10_000 },
    { cash: -2000, upi: 0 },
  ]);
});

test('a waiver touches no cash, can be undone, and is never refunded', async () => {
  const bill = await onTab(505);
  await shop.write((tx) => receivePayment(tx, receipt(bill.customerId, 500), 'cash'));
  const mistaken = receipt(bill.customerId, 3);
  await shop.write((tx) => waive(tx, mistaken));
  await shop.write((tx) => reverseReceipt(tx, mistaken.receiptId, shop.now));
  await shop.write((tx) => waive(tx, receipt(bill.customerId, 5)));
  expect([await balanceOf(bill.customerId), await takings()]).toEqual([0, { cash: 50_000, upi: 0 }]);
  await shop.write((tx) => cancelBill(tx, bill.id, shop, 'advance'));
  expect(await balanceOf(bill.customerId)).toBe(-500);
});

test('undoing a payment adds a reversal on the day of the mistake, and deletes nothing', async () => {
  const bill = await shop.bill({ lines: costing(100) });
  await pay(bill, { cash: 10_000 });
  shop.now = noonOn('2027-01-07');
  await shop.write((tx) => unmarkBill(tx, bill.id, shop));
  expect(await shop.read((db) => db.driver.query('select reason, amount, date from payments', []))).toEqual([
    ['payment', 10_000, '2027-01-06'],
    ['reversal', -10_000, '2027-01-06'],
  ]);
});

describe('customers', () => {
  test('are remembered once, however the name is spaced or cased', async () => {
    await shop.bill({ customerName: 'R. K. Stores' });
    await shop.bill({ customerName: 'rk stores', customerPhone: '9876543210' });
    await shop.bill({ customerName: 'RK Stores', customerPhone: '9876500000' });
    expect(await everyone()).toMatchObject([
      { name: 'R. K. Stores', phone: '9876543210' },
      { phone: '9876500000' },
    ]);
  });

  test.each([
    ['Second flor office', '', ['Second floor office']],
    ['Clniic', '', ['Clinic']],
    ['Someone else', '9876543210', ['Clinic']],
    ['Room 102', '', []],
    ['Garage', '', []],
  ])('%s %s may be %j', async (name, phone, names) => {
    for (const customerName of ['Second floor office', 'Room 101']) await shop.bill({ customerName });
    await shop.bill({ customerName: 'Clinic', customerPhone: '9876543210' });
    expect(
      (await shop.read((db) => findLookalikes(db, shop.companyId, { name, phone }))).map(
        (known) => known.name,
      ),
    ).toEqual(names);
  });

  test('can be edited, or attached later, without changing a bill’s print', async () => {
    const [named, plain] = [await shop.bill({ customerName: 'Office' }), await shop.bill()];
    const [customer] = await everyone();
    await shop.write((tx) => saveCustomer(tx, { ...customer, name: 'Third floor', opening: 5000 }, shop.now));
    await shop.write((tx) => attachCustomer(tx, plain.id, customer.id));
    expect([await shop.get(named.id), await shop.get(plain.id)]).toEqual([
      named,
      { ...plain, customerId: customer.id },
    ]);
    expect(await balanceOf(customer.id)).toBe(50);
    const { rows } = await shop.read((db) => listBills(db, { companyId: shop.companyId }, null));
    expect(rows.map((row) => row.customerName)).toEqual(['Third floor', 'Office']);
  });
});
