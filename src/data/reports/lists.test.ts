import { PAGE_SIZE } from '@/data/db/statements';
import { voidEntries } from '@/data/money/correct-entry';
import { listTakings, totalOfTakings } from '@/data/money/takings';
import { listBills, totalOfBills } from '@/data/sales/bill-list';
import { cancelBill } from '@/data/sales/save-bill';
import { summaryText } from '@/documents/text/report-text';
import { sumOf } from '@/domain/base/amounts';
import { addTax, taxByRate, taxOf } from '@/domain/gst/tax';
import { aLine } from '@test/support/bills';
import { openLedger } from '@test/support/ledger';
import { TestShop } from '@test/support/shop';
import { readReport } from './reports';

const period = { from: '2027-01-06', to: '2027-01-06' };
const reportOf = (shop) => shop.read((db) => readReport(db, shop.businessId, period));

async function everyRow(shop, list, filter) {
  const rows = [];
  let after = null;
  do {
    const page = await shop.read((db) => list(db, filter, after));
    rows.push(...page.rows);
    after = page.next;
  } while (after);
  return rows;
}

test('each figure of a report is the total of its list, and the sum of the shares on all its pages', async () => {
  const shop = await TestShop.open();
  for (let count = 1; count <= PAGE_SIZE + 5; count++) {
    const { id } = await shop.bill({
      customerName: ['Asha', 'Ravi'][count % 2],
      lines: [
        aLine({ name: 'Tea', unit: count % 3 ? 'kg' : 'pcs', qtyMilli: 2000, ratePaise: 1037 * count }),
        aLine({ name: 'Cup', hsn: '6911', gstBp: 1800, ratePaise: 2599 }),
        aLine({ name: 'Cup', hsn: count % 4 ? '6911' : '', gstBp: 1800, ratePaise: 999 }),
      ],
    });
    if (count % 5 === 0) await shop.pay(id, { cash: 500 });
    if (count % 7 === 0) await shop.creditNote(id, [{ qtyMilli: 1000 }, {}, { paise: 300 }]);
    if (count === 1) await shop.write((tx) => cancelBill(tx, id, shop));
  }
  await shop.bill({ kind: 'estimate' });

  const { net, due, unmarked, products, customers, taxes } = await reportOf(shop);
  const figures = [
    [net, { figure: 'sales' }],
    [due, { figure: 'owed', status: 'due' }],
    [unmarked, { figure: 'owed', status: 'unmarked' }],
    [taxOf(addTax(taxes)), { figure: 'lineTax' }],
    ...customers.map(({ id, amount }) => [amount, { figure: 'sales', customerId: id }]),
    ...products.map(({ key, unit, amount }) => [
      amount,
      { figure: 'lineAmount', line: { product: key, unit } },
    ]),
    ...taxByRate(taxes).map((rate) => [taxOf(rate), { figure: 'lineTax', line: { gstBp: rate.gstBp } }]),
    ...taxes.map((code) => [taxOf(code), { figure: 'lineTax', line: { hsn: code.hsn, gstBp: code.gstBp } }]),
  ];
  expect(figures.filter(([paise]) => paise > 0)).toHaveLength(14);
  for (const [paise, behind] of figures) {
    const filter = { businessId: shop.businessId, period, status: 'sales', ...behind };
    const total = await shop.read((db) => totalOfBills(db, filter));
    const shares = sumOf(await everyRow(shop, listBills, filter), (row) => row.share);
    expect({ behind, total, shares }).toEqual({ behind, total: paise, shares: paise });
  }
});

test('a day’s money lists every method, and a voided entry that does not count', async () => {
  const shop = await openLedger();
  const { customerId } = await shop.sell(1000, { cash: 100, card: 200 }, { customerName: 'Asha' });
  await shop.receive(customerId, 300, { method: 'bank' });
  await shop.settle(customerId, 5);
  const mistake = await shop.receive(customerId, 50, { method: 'cheque' });
  await shop.write((tx) => voidEntries(tx, [mistake], shop.now));

  const filter = { businessId: shop.businessId, period };
  const rows = await everyRow(shop, listTakings, filter);
  expect(rows.map(({ method }) => method)).toEqual(['cheque', 'bank', 'card', 'cash']);
  expect(await shop.read((db) => totalOfTakings(db, filter))).toBe(60_000);
  expect(await shop.read((db) => totalOfTakings(db, { ...filter, method: 'card' }))).toBe(20_000);
  expect(summaryText(await reportOf(shop), 'Shop')).toContain(
    'Cash: ₹100\nUPI: ₹0\nCard: ₹200\nBank: ₹300\n\n',
  );
});

test('a day with only a bank transfer is not empty, even once that is voided', async () => {
  const shop = await openLedger();
  const asha = await shop.customer('Asha', 500);
  await shop.settle(asha, 5);
  expect(await reportOf(shop)).toMatchObject({ hasTakings: false });
  const id = await shop.receive(asha, 300, { method: 'bank' });
  expect(await reportOf(shop)).toMatchObject({ hasTakings: true, bank: 30_000 });
  await shop.write((tx) => voidEntries(tx, [id], shop.now));
  expect(await reportOf(shop)).toMatchObject({ hasTakings: true, bank: 0 });
});
