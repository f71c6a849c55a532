import { totalOwed } from '@/data/parties/customers';
import { cancelBill } from '@/data/sales/save-bill';
import { summaryText } from '@/documents/text/report-text';
import { sumOf } from '@/domain/base/amounts';
import { addDays } from '@/domain/base/dates';
import { aBusiness, aLine } from '@test/support/bills';
import { openStockroom } from '@test/support/stockroom';
import { listBought, readPurchases } from './bought';
import { listDuesByAge } from './dues';
import { readReport } from './reports';
import { listStockValues, listUnsold } from './shelves';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const TODAY = '2027-01-06';

test('stock is valued at its latest cost, and what has none or is below zero has no value', async () => {
  const shop = await openStockroom();
  const [soap, salt, rice] = [
    await shop.addProduct({ name: 'Soap' }),
    await shop.addProduct({ name: 'Salt' }),
    await shop.addProduct({ name: 'Rice' }),
  ];
  await shop.addProduct({ name: 'Tea by the cup' });
  await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 30_000 })]);
  await shop.count(4, { productId: soap });
  await shop.count(0, { productId: salt });
  await shop.typeCost(20, { productId: salt });
  await shop.count(2, { productId: rice });
  await shop.typeCost(60, { productId: rice });
  await shop.bill({ lines: [aLine({ productId: salt }), aLine({ productId: rice }), aLine()] });
  const slip = await shop.bill({ lines: [shop.kilos(1)] });
  await shop.write((tx) => cancelBill(tx, slip.id, shop));
  await shop.bill({ kind: 'estimate', lines: [shop.kilos(1)] });

  const shown = (rows) => rows.map(({ name, inStock, value }) => [name, inStock / 1000, value]);
  expect(shown(await shop.read((db) => listStockValues(db, shop.businessId)))).toEqual([
    ['Sugar', 30, 200_000],
    ['Rice', 1, 6000],
    ['Salt', -1, null],
    ['Soap', 4, null],
  ]);
  expect(shown(await shop.read((db) => listUnsold(db, shop.businessId, JANUARY)))).toEqual([
    ['Sugar', 30, 200_000],
    ['Soap', 4, null],
  ]);
});

test('purchases are net of returns, by supplier and by rate, and each figure is the sum of its list', async () => {
  const shop = await openStockroom(aBusiness());
  const mill = await shop.buy([shop.kilos(50, 40), aLine({ ratePaise: 100_000, gstBp: 1800 })], {
    customerGstin: '27ABCDE1234F1Z0',
  });
  await shop.creditNote(mill.id, [{ qtyMilli: 10_000 }]);
  await shop.buy([shop.kilos(10, 39)], { customerName: '' });
  await shop.bill({ lines: [shop.kilos(5)] });

  const report = await shop.read((db) => readPurchases(db, shop.businessId, JANUARY));
  expect(report).toMatchObject({
    total: 325_000,
    gst: 26_000,
    claimable: 26_000,
    suppliers: [
      { name: 'Sugar mill', total: 286_000, gst: 26_000 },
      { id: null, total: 39_000, gst: 0 },
    ],
    rates: [
      { gstBp: null, taxable: 39_000 },
      { gstBp: 500, taxable: 160_000, cgst: 4000 },
      { gstBp: 1800, taxable: 100_000, cgst: 9000 },
    ],
  });
  const behind = async (filter) =>
    (await shop.read((db) => listBought(db, shop.businessId, JANUARY, filter))).map(
      ({ share }) => share / 100,
    );
  expect(await behind({ figure: 'total' })).toEqual([390, -420, 3280]);
  expect(await behind({ figure: 'total', supplierId: null })).toEqual([390]);
  expect(await behind({ figure: 'gst', gstBp: 500 })).toEqual([-20, 100]);
  expect(await behind({ figure: 'gst', claimable: true })).toEqual([-20, 280]);
  expect(await behind({ figure: 'gst', claimable: false })).toEqual([]);
});

test('a seller without a GSTIN can claim none of it', async () => {
  const shop = await openStockroom();
  await shop.buy([shop.kilos(50, 40)], { customerGstin: '27ABCDE1234F1Z0' });
  expect(await shop.read((db) => readPurchases(db, shop.businessId, JANUARY))).toMatchObject({
    gst: 10_000,
    claimable: 0,
  });
});

test('dues are aged from their own days, and add up to what is owed', async () => {
  const shop = await openStockroom();
  let bill;
  for (const [index, days] of [91, 90, 61, 60, 31, 30, 0].entries())
    bill = await shop.sell(2 ** index * 10, {}, { customerName: 'Asha', date: addDays(TODAY, -days) });
  await shop.receive(bill.customerId, 4);
  await shop.customer('Ravi', 5);
  await shop.receive(await shop.customer('Paid ahead'), 50);
  await shop.sell(70, { cash: 70 }, { customerName: 'Paid up' });
  await shop.pay((await shop.buy([shop.kilos(50, 40)])).id, {});

  const duesOf = (role) => shop.read((db) => listDuesByAge(db, shop.businessId, role, TODAY));
  const dues = await duesOf('customer');
  expect(dues).toMatchObject([
    { name: 'Asha', ages: { older: 600, upTo90: 6000, upTo60: 24_000, upTo30: 96_000 } },
    { name: 'Ravi', ages: { upTo30: 500 } },
  ]);
  expect(
    sumOf(
      dues.flatMap(({ ages }) => Object.values(ages)),
      Number,
    ),
  ).toBe(await shop.read((db) => totalOwed(db, shop.businessId, 'customer')));
  expect(await duesOf('supplier')).toMatchObject([{ name: 'Sugar mill', ages: { upTo30: 200_000 } }]);
});

test('the summary says what came in and what went out, where anything did', async () => {
  const shop = await openStockroom();
  await shop.sell(220, { cash: 220 });
  await shop.sell(50, { upi: 50 });
  await shop.sell(90, { card: 90 });
  await shop.spend(20);
  await shop.spend(90, { method: 'card' });
  expect(summaryText(await shop.read((db) => readReport(db, shop.businessId, JANUARY)), 'Shop')).toContain(
    'Cash (₹220 in, ₹20 out): ₹200\nUPI: ₹50\nCard (₹90 in, ₹90 out): ₹0\n',
  );
});
