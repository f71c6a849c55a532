import { getBusiness } from '@/data/business/businesses';
import { listAllUnmarked } from '@/data/regulars/rounds';
import { statementHtml } from '@/documents/html/statement-html';
import { statementText } from '@/documents/text/statement-text';
import { statementView } from '@/documents/views/statement-view';
import { openStockroom } from '@test/support/stockroom';
import { readStatement } from './statement';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

test('a supplier’s statement says what was bought and what we owe, and asks for no money', async () => {
  const shop = await openStockroom();
  const purchase = await shop.buy([shop.kilos(50, 40)], { supplierNumber: 'M/88' });
  await shop.pay(purchase.id, {});
  await shop.creditNote(purchase.id, [{ qtyMilli: 5000 }]);
  await shop.receive(purchase.customerId, 500, { method: 'upi' });
  const mill = await shop.customerOf(purchase.customerId);
  const view = await shop.read(async (db) =>
    statementView(await readStatement(db, mill, JANUARY), mill, await getBusiness(db, shop.businessId), {
      name: 'Tea Corner',
      upiId: 'teacorner@upi',
      qrImage: null,
    }),
  );
  const text = statementText(view);
  for (const line of [
    'Sugar 45 kg × ₹40 = ₹1,800',
    `6 Jan, Purchase ${purchase.number} (M/88): ₹2,000`,
    'Bought, less returns: ₹1,800.00',
    '*We owe you: ₹1,300.00*',
  ])
    expect(text.split('\n')).toContain(line);
  expect(text + statementHtml(view)).not.toMatch(/teacorner@upi|Bill\b|Credit note/);
});

test('Send to all does not ask about a purchase with no payment noted', async () => {
  const shop = await openStockroom();
  await shop.buy([shop.kilos(50)]);
  const sale = await shop.bill({ customerName: 'Asha' });
  const unmarked = await shop.read((db) => listAllUnmarked(db, shop.businessId, JANUARY.to));
  expect(unmarked.map(({ id }) => id)).toEqual([sale.id]);
});
