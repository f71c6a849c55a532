import { cancelBill } from '@/data/sales/save-bill';
import { statementOf } from '@/domain/parties/account';
import { aLine } from '@test/support/bills';
import { costing, openLedger } from '@test/support/ledger';
import { markForgottenBills, moveBill, payBill } from './bill-payments';
import { voidEntries } from './correct-entry';
import { refundAdvance } from './receipts';

let shop;
beforeEach(async () => void (shop = await openLedger()));

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

test('a bill with no payment noted is neither paid nor a due', async () => {
  const bill = await shop.bill({ customerName: 'Office', lines: costing(100) });
  await shop.receive(bill.customerId, 30);
  expect([await shop.balanceOf(bill.customerId), await shop.owedOn(bill)]).toEqual([-30, [100]]);
});

test.each([
  [{ cash: 0 }, 'paymentNotPositive'],
  [{ upi: -1 }, 'paymentNotPositive'],
  [{ cash: 60, upi: 41 }, 'paymentTooLarge'],
  [{ cash: 40 }, 'dueNeedsCustomer'],
  [{}, 'dueNeedsCustomer'],
])('%j on a cash customer’s ₹100 is refused as %s', async (tender, code) => {
  await expect(shop.sell(100, tender)).rejects.toMatchObject({ code });
  expect(await shop.moneyOn()).toEqual({});
});

test('each method has a sum of its own', async () => {
  const tender = { cash: 1, upi: 2, card: 3, bank: 29_747, cheque: 5 };
  expect((await shop.sell(29_758, tender)).paidBy).toEqual(['cash', 'upi', 'card', 'bank', 'cheque']);
  expect(await shop.moneyOn()).toEqual(tender);
});

test('a double tap records one payment', async () => {
  const bill = await shop.bill({ customerName: 'Office', lines: costing(100) });
  const twice = (tap) => Promise.all([tap(), tap()]);
  await twice(() => shop.write((tx) => payBill(tx, bill.id, { id: 'part', tender: { cash: 4000 } }, shop)));
  await twice(() => shop.receive(bill.customerId, 10, { id: 'received', method: 'upi' }));
  expect(await shop.moneyOn()).toEqual({ cash: 40, upi: 10 });
});

test('a payment meets the opening balance, then the oldest dues, and its excess the next Pay later bill', async () => {
  const id = await shop.customer('Second floor office', 20);
  const [first, second] = [await shop.onTab(100), await shop.onTab(200)];
  await shop.receive(id, 170);
  expect(await shop.owedOn(first, second)).toEqual([0, 150]);
  await shop.receive(id, 200);
  expect(await shop.balanceOf(id)).toBe(-50);
  await expect(shop.onAccount(refundAdvance, id, 51)).rejects.toMatchObject({ code: 'paymentTooLarge' });
  expect(await shop.owedOn(first, second, await shop.onTab(80))).toEqual([0, 0, 30]);
});

test('money taken on a bill serves that bill, and against an older due it takes today', async () => {
  const [first, second] = [await shop.onTab(100), await shop.onTab(200)];
  shop.nextDay();
  await shop.pay(second.id, { upi: 20_000 });
  expect([await shop.owedOn(first, second), await shop.moneyOn('2027-01-07')]).toEqual([
    [100, 0],
    { upi: 200 },
  ]);
});

test('a forgotten tap is counted on the day of its bill', async () => {
  const { id } = await shop.bill({ lines: costing(100) });
  shop.nextDay();
  await shop.write((tx) => markForgottenBills(tx, [{ id, mark: 'cash' }], shop));
  expect(await shop.moneyOn('2027-01-06')).toEqual({ cash: 100 });
});

test('a bill on a tab keeps the earlier due as it stood, and shows it to no other customer', async () => {
  const [first, second] = [
    await shop.onTab(500),
    await shop.sell(200, { cash: 50 }, { customerName: 'Second floor office' }),
  ];
  await shop.receive(first.customerId, 650);
  expect(first.tabBalance).toBeNull();
  expect((await shop.get(second.id)).tabBalance).toEqual({
    date: '2027-01-06',
    earlierDue: 50_000,
    totalDue: 65_000,
  });
  const other = await shop.customer('Ravi');
  await shop.write((tx) => moveBill(tx, second.id, other));
  expect((await shop.get(second.id)).tabBalance).toBeNull();
});

describe('a customer’s account', () => {
  test('still names a bill that was on it and has been cancelled', async () => {
    const bill = await shop.onTab(200);
    await shop.write((tx) => cancelBill(tx, bill.id, shop));
    expect(await shop.accountOf(bill.customerId)).toMatchObject([
      { what: 'cancelled', number: 'TC-0001', amount: 0, balance: 0 },
    ]);
  });

  test('shows the owner a voided payment, which their statement leaves out', async () => {
    const { customerId } = await shop.onTab(500);
    const mistaken = await shop.receive(customerId, 300);
    await shop.write((tx) => voidEntries(tx, [mistaken], shop.now));
    await shop.receive(customerId, 600);
    await shop.onAccount(refundAdvance, customerId, 100);
    const account = await shop.accountOf(customerId);
    expect(account[1]).toMatchObject({ id: mistaken, voided: true, amount: 0 });
    expect(statementOf(0, account, JANUARY)).toMatchObject({
      rows: [{ what: 'bill' }, { what: 'payment', amount: -60_000 }, { what: 'refund', amount: 10_000 }],
      charged: 50_000,
      paid: 50_000,
      closing: 0,
    });
  });

  test('names what each bill was for', async () => {
    const [customerId, lines] = [
      await shop.customer('Office'),
      ['Lunch', 'Tea', 'Milk', 'Curd'].map((name) => aLine({ name })),
    ];
    for (const count of [2, 4]) await shop.sell(0, {}, { customerId, lines: lines.slice(0, count) });
    expect((await shop.accountOf(customerId)).map(({ items }) => items)).toEqual([
      'Lunch, Tea',
      'Lunch, Tea, Milk…',
    ]);
  });
});

test('one payment meets the opening balance and then a long tab, oldest first', async () => {
  const shop = await openLedger();
  const customerId = await shop.customer('Asha', 7);
  const bills = [];
  for (let count = 0; count < 90; count++) bills.push(await shop.sell(10, {}, { customerId }));
  await shop.receive(customerId, 861);
  expect(await shop.owedOn(...bills)).toEqual([...Array(85).fill(0), 6, 10, 10, 10, 10]);
});
