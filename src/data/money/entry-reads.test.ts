import { latestPayment } from '@/domain/money/bill-money';
import { draftOf } from '@/domain/sales/draft';
import { openLedger } from '@test/support/ledger';
import { correctEntry, voidEntries } from './correct-entry';
import { hasTakenCard, saveBillWithPayment } from './counter-sale';
import { listEntriesFor } from './entry-reads';
import { refundUnused } from './refund-unused';

let shop;
beforeEach(async () => void (shop = await openLedger()));

const entriesFor = ({ id }) => shop.read((db) => listEntriesFor(db, id));
const inRupees = (entries) => entries.map(({ method, amount }) => `${method} ${amount / 100}`);

test('a bill reaches whatever paid or settled it, and a credit note reaches its refund', async () => {
  const bill = await shop.sell(505, { cash: 100 }, { customerName: 'Asha' });
  await shop.receive(bill.customerId, 400, { method: 'bank', settleRest: true });
  await shop.receive(bill.customerId, 7);
  expect(inRupees(await entriesFor(bill))).toEqual(['cash 100', 'bank 400', 'settlement 5']);
  const other = await shop.sell(60, { upi: 60 });
  expect(inRupees(await entriesFor(await shop.creditNote(other.id, [{ qtyMilli: 1000 }], 'upi')))).toEqual([
    'upi -60',
  ]);
});

test('the latest payment is both halves of a split, and no earlier part', async () => {
  const bill = await shop.sell(100, { cash: 10 }, { customerName: 'Asha' });
  shop.nextDay();
  await shop.pay(bill.id, { cash: 4000, card: 5000 });
  expect(inRupees(latestPayment(await entriesFor(bill)))).toEqual(['cash 40', 'card 50']);
});

test('a card counts as taken only while its payment stands', async () => {
  const takesCards = () => shop.read((db) => hasTakenCard(db, shop.businessId));
  const [{ id }] = await entriesFor(await shop.sell(10, { card: 10 }));
  expect(await takesCards()).toBe(true);
  await shop.write((tx) => voidEntries(tx, [id], shop.now));
  expect(await takesCards()).toBe(false);
});

test('a part payment at the counter saves the bill with its due, or nothing at all', async () => {
  const draft = { ...draftOf(await shop.sell(100, { upi: 100 })), id: 'next' };
  const payment = { id: 'part', tender: { cash: 3000 } };
  const sell = (more) =>
    shop.write((tx) => saveBillWithPayment(tx, shop.businessId, { ...draft, ...more }, payment, shop));
  await expect(sell({})).rejects.toMatchObject({ code: 'dueNeedsCustomer' });
  await Promise.all([1, 2].map(() => sell({ customerName: 'Asha' })));
  expect(await shop.get('next')).toMatchObject({ number: 'TC-0002', paid: 3000, owed: 7000, payLater: true });
});

test('a cash customer gets back only what their bill does not need, and only once', async () => {
  const bill = await shop.sell(100, { cash: 100 });
  const [{ id }] = await entriesFor(bill);
  await shop.write((tx) => correctEntry(tx, id, { amount: 15_000 }, shop.now));
  const refund = { id: 'refund', date: '2027-01-06', method: 'upi', note: '' };
  const giveBack = (amount) => shop.write((tx) => refundUnused(tx, bill.id, { ...refund, amount }, shop));
  await expect(giveBack(5001)).rejects.toMatchObject({ code: 'paymentTooLarge' });
  await Promise.all([giveBack(5000), giveBack(5000)]);
  expect([await shop.moneyOn(), await shop.owedOn(bill)]).toEqual([{ cash: 150, upi: -50 }, [0]]);
});
