import { readAccount } from '@/data/parties/accounts';
import {
  findLookalikes,
  findSamePerson,
  getCustomer,
  listCustomers,
  saveCustomer,
  suggestCustomers,
} from '@/data/parties/customers';
import { listBills } from '@/data/sales/bill-list';
import { cancelBill, reviseBill, saveBill } from '@/data/sales/save-bill';
import { statementOf } from '@/domain/parties/account';
import { draftOf, duplicateOf } from '@/domain/sales/draft';
import { aLine, UNREGISTERED } from '@test/support/bills';
import { noonOn, TestShop } from '@test/support/shop';
import { attachCustomer, markBill, payBill, switchMeans, undoPayment, unmarkBill } from './bill-payments';
import { receivePayment, refundAdvance, reverseReceipt, waive } from './receipts';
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
  shop.read((db) => takingsIn(db, shop.businessId, { from: day, to: day }));
const everyone = async () =>
  (await shop.read((db) => listCustomers(db, { businessId: shop.businessId, query: '' }, null))).rows;

const accountOf = (id) => shop.read(async (db) => readAccount(db, await getCustomer(db, id)));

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
  await expect(shop.write((tx) => saveBill(tx, shop.businessId, copy, shop))).rejects.toMatchObject({
    code: 'refundUndecided',
  });
  await shop.write((tx) => saveBill(tx, shop.businessId, copy, shop, 'cash'));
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

test('a payment that was tapped as the wrong means is put right on its own day', async () => {
  const bill = await shop.bill({ lines: costing(100) });
  await pay(bill, { cash: 10_000 });
  shop.now = noonOn('2027-01-07');
  await Promise.all([1, 2].map(() => shop.write((tx) => switchMeans(tx, bill.id, 'upi', shop))));
  expect(await shop.get(bill.id)).toMatchObject({ paidCash: 0, paidUpi: 10_000, owed: 0 });
  expect([await takings(), await takings('2027-01-07')]).toEqual([
    { cash: 0, upi: 10_000 },
    { cash: 0, upi: 0 },
  ]);
});

test('a forgotten tap can be counted on the day of its bill', async () => {
  const bill = await shop.bill({ lines: costing(100) });
  shop.now = noonOn('2027-01-20');
  await shop.write((tx) => markBill(tx, bill.id, 'cash', shop, bill.date));
  expect([(await takings()).cash, (await takings('2027-01-20')).cash]).toEqual([10_000, 0]);
});

test('undoing a payment on a tab brings the due back, and undoing again unmarks the bill', async () => {
  const bill = await onTab(100);
  await pay(bill, { cash: 10_000 });
  const undo = () => shop.write((tx) => undoPayment(tx, bill.id, shop));
  await undo();
  expect([await balanceOf(bill.customerId), await takings()]).toEqual([100, { cash: 0, upi: 0 }]);
  await undo();
  expect(await shop.get(bill.id)).toMatchObject({ payLater: false, owed: 10_000 });
});

test('a wrong tap is put right without touching an earlier part payment', async () => {
  const bill = await onTab(1260);
  await pay(bill, { cash: 50_000 });
  shop.now = noonOn('2027-01-07');
  await pay(bill, { cash: 76_000 });
  await shop.write((tx) => switchMeans(tx, bill.id, 'upi', shop));
  expect(await shop.get(bill.id)).toMatchObject({ paidCash: 50_000, paidUpi: 76_000 });
  await shop.write((tx) => undoPayment(tx, bill.id, shop));
  expect([await balanceOf(bill.customerId), await takings(), await takings('2027-01-07')]).toEqual([
    760,
    { cash: 50_000, upi: 0 },
    { cash: 0, upi: 0 },
  ]);
});

test('a change of means leaves an earlier payment alone after a waiver, and a refund as it was made', async () => {
  const bill = await onTab(1000);
  await pay(bill, { cash: 40_000 });
  await pay(bill, { cash: 59_000 });
  await shop.write((tx) => waive(tx, receipt(bill.customerId, 10)));
  await shop.creditNote(bill.id, [{ qtyMilli: 0, paise: 31_000 }], 'cash');
  await shop.write((tx) => switchMeans(tx, bill.id, 'upi', shop));
  expect(await takings()).toEqual({ cash: 10_000, upi: 59_000 });
  await shop.write((tx) => undoPayment(tx, bill.id, shop));
  expect([await balanceOf(bill.customerId), await takings()]).toEqual([590, { cash: 10_000, upi: 0 }]);
});

test('a refund is undone with a bill’s only payment, and never takes an earlier payment with it', async () => {
  const [once, twice] = [await onTab(300), await onTab(300)];
  await pay(once, { cash: 30_000 });
  await pay(twice, { upi: 10_000 });
  await pay(twice, { cash: 20_000 });
  for (const { id } of [once, twice]) await shop.creditNote(id, [{ qtyMilli: 0, paise: 20_000 }], 'cash');
  await shop.write((tx) => undoPayment(tx, once.id, shop));
  await expect(shop.write((tx) => undoPayment(tx, twice.id, shop))).rejects.toMatchObject({
    code: 'paymentRefunded',
  });
  expect([await balanceOf(once.customerId), await takings()]).toEqual([100, { cash: 0, upi: 10_000 }]);
});

describe('a customer’s account', () => {
  test('still names a bill that was on it and has been cancelled', async () => {
    const bill = await onTab(200);
    await shop.write((tx) => cancelBill(tx, bill.id, shop));
    expect(await shop.read((db) => readAccount(db, { id: bill.customerId, opening: 0 }))).toMatchObject([
      { what: 'cancelled', number: 'TC-0001', amount: 0, balance: 0 },
    ]);
  });

  test('does not count a reversed receipt or a refund as billed', async () => {
    const { customerId } = await onTab(500);
    const mistaken = receipt(customerId, 300);
    await shop.write(async (tx) => {
      await receivePayment(tx, mistaken, 'cash');
      await reverseReceipt(tx, mistaken.receiptId, shop.now);
      await receivePayment(tx, receipt(customerId, 600), 'upi');
      await refundAdvance(tx, receipt(customerId, 100), 'cash');
    });
    expect(
      statementOf(0, await accountOf(customerId), { from: '2027-01-01', to: '2027-01-31' }),
    ).toMatchObject({
      charged: 50_000,
      paid: 50_000,
      closing: 0,
    });
  });

  test('names what each bill was for', async () => {
    const lines = ['Lunch', 'Tea', 'Milk', 'Curd'].map((name) => aLine({ name }));
    for (const count of [2, 4])
      await pay(await shop.bill({ customerName: 'Office', lines: lines.slice(0, count) }), {});
    const [{ id }] = await everyone();
    expect((await accountOf(id)).map(({ items }) => items)).toEqual(['Lunch, Tea', 'Lunch, Tea, Milk…']);
  });

  test('offers no reversal that would put money back on a cancelled bill', async () => {
    const bill = await onTab(100);
    await pay(bill, { cash: 4000 });
    await shop.write((tx) => receivePayment(tx, receipt(bill.customerId, 60), 'cash'));
    await shop.write((tx) => cancelBill(tx, bill.id, shop, 'cash'));
    expect((await accountOf(bill.customerId)).at(-1)).toMatchObject({
      what: 'refund',
      amount: 10_000,
      receiptId: null,
    });
  });

  test('offers no reversal of a waiver that has lapsed', async () => {
    const bill = await onTab(100);
    await shop.write((tx) => waive(tx, receipt(bill.customerId, 5)));
    const reversible = async () => (await accountOf(bill.customerId)).filter(({ receiptId }) => receiptId);
    expect(await reversible()).toMatchObject([{ what: 'waiver' }]);
    await shop.write((tx) => cancelBill(tx, bill.id, shop));
    expect(await reversible()).toEqual([]);
  });

  test('calls what went back on a replaced bill a refund', async () => {
    const bill = await shop.bill({ customerName: 'Office', lines: costing(100) });
    await pay(bill, { cash: 10_000 });
    const copy = { ...duplicateOf(bill, shop.newId()), parentId: bill.id, lines: costing(80) };
    await shop.write((tx) => saveBill(tx, shop.businessId, copy, shop, 'cash'));
    expect((await accountOf(bill.customerId)).at(-1)).toMatchObject({
      what: 'refund',
      amount: 2000,
      balance: 0,
    });
  });
});

describe('customers', () => {
  test('who share a name are not told apart by a guess', async () => {
    for (const customerPhone of ['9876543210', '9876500000'])
      await shop.bill({ customerName: 'Rahul', customerPhone });
    const find = (phone) => shop.read((db) => findSamePerson(db, shop.businessId, { name: 'Rahul', phone }));
    expect(await find('')).toBeUndefined();
    expect(await find('9876500000')).toMatchObject({ phone: '9876500000' });
  });

  test('do not learn the phone that is printed on a bill which was moved to them', async () => {
    const { customerId } = await onTab(10, 'Rahul');
    const bill = await shop.bill({ customerName: 'Anita', customerPhone: '9876543210' });
    await shop.write((tx) => attachCustomer(tx, bill.id, customerId));
    const moved = draftOf(await shop.get(bill.id));
    await shop.write((tx) => reviseBill(tx, moved, shop));
    expect(await shop.read((db) => getCustomer(db, customerId))).toMatchObject({ name: 'Rahul', phone: '' });
  });

  test('with a tab are offered by name before anything is typed, however long ago they came', async () => {
    for (const name of ['Zoya', 'Manoj']) await onTab(10, name);
    for (let count = 0; count < 200; count++) await shop.bill();
    await shop.bill({ customerName: 'Anita' });
    const offered = await shop.read((db) => suggestCustomers(db, shop.businessId, '', 30));
    expect(offered.map(({ name }) => name)).toEqual(['Anita', 'Manoj', 'Zoya']);
  });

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
      (await shop.read((db) => findLookalikes(db, shop.businessId, { name, phone }))).map(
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
      { ...plain, customerId: customer.id, search: `${plain.search} third floor` },
    ]);
    expect(await balanceOf(customer.id)).toBe(50);
    const { rows } = await shop.read((db) => listBills(db, { businessId: shop.businessId }, null));
    expect(rows.map((row) => row.customerName)).toEqual(['Third floor', 'Office']);
  });
});
