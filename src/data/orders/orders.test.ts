import { eq } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { deleteParkedDraft } from '@/data/sales/drafts';
import { cancelBill, saveBill } from '@/data/sales/save-bill';
import { products } from '@/data/schema';
import { orderText } from '@/documents/text/order-text';
import { dayInIndia } from '@/domain/base/dates';
import { aLine } from '@test/support/bills';
import { openStockroom } from '@test/support/stockroom';
import { placeOrder } from './orders';
import { countLow, readRunningLow } from './running-low';

let shop;
beforeEach(async () => void (shop = await openStockroom()));

const read = (most = 100) =>
  shop.read((db) => readRunningLow(db, shop.businessId, dayInIndia(shop.now), most));
const listed = async (most) =>
  (await read(most)).low.map(({ product, daysLeft }) => [product.name, daysLeft]);
const sell = (kilos, more = {}) => shop.bill({ lines: [shop.kilos(kilos)], ...more });
const bag = () => shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 });
const order = (supplierId, ...items) =>
  shop.write((tx) =>
    placeOrder(
      tx,
      shop.businessId,
      { supplierId, items: items.map(([productId, units]) => ({ productId, qtyMilli: units * 1000 })) },
      shop,
    ),
  );

async function stocked(name, units, sold = 0) {
  const productId = await shop.addProduct({ name });
  if (sold) await shop.bill({ lines: [aLine({ productId, name, qtyMilli: sold * 1000 })] });
  await shop.count(units, { productId });
  return productId;
}

const change = (id, to) => shop.write((tx) => tx.update(products).set(to).where(eq(products.id, id)));

describe('the list', () => {
  test('is counted by what is low now, with what is on order', async () => {
    const counted = () => shop.read((db) => countLow(db, shop.businessId));
    await stocked('Fast', 6, 3);
    const soldOut = await stocked('Sold out', 0, 1);
    await stocked('Never sold', 0);
    await stocked('Plenty', 70, 2);
    await change(await stocked('Deleted', 0, 1), { archived: true });
    expect([await counted(), (await listed()).length]).toEqual([2, 3]);
    await order(null, [soldOut, 10]);
    expect(await counted()).toBe(2);
  });

  test('has what is low or soon will be, soonest first', async () => {
    await change(await stocked('Slow', 2), { warnAt: 5000 });
    await change(await stocked('Warned', 20, 2), { warnAt: 20_000 });
    await stocked('Fast', 6, 3);
    await stocked('Plenty', 7, 2);
    await stocked('Out', 0);
    await change(await stocked('Deleted', 0, 1), { archived: true });
    await sell(5);
    expect(await listed()).toEqual([
      ['Out', 0],
      ['Fast', 2],
      ['Warned', 10],
      ['Slow', null],
    ]);
  });

  test('counts two weeks’ sales and challans once, less returns, even from before stock was kept', async () => {
    await sell(500);
    shop.nextDay('2027-01-20');
    await shop.creditNote((await sell(12)).id, [{ qtyMilli: 2000 }]);
    const challan = await sell(4, { kind: 'challan', customerName: 'Asha' });
    await sell(4, { parentId: challan.id, customerName: 'Asha' });
    await sell(100, { kind: 'estimate' });
    const mistake = await sell(100);
    await shop.write((tx) => cancelBill(tx, mistake.id, shop, null));
    await shop.buy([shop.kilos(100)]);
    await shop.count(3);
    expect(await listed()).toEqual([['Sugar', 3]]);
  });

  test('names the last supplier, and what was last bought', async () => {
    await shop.buy([shop.kilos(10)], { customerName: 'Old mill' });
    await shop.buy([bag(), bag()]);
    await shop.buy([bag()], { customerName: '' });
    const mistake = await shop.buy([shop.kilos(7)], { customerName: 'Wrong mill' });
    await shop.write((tx) => cancelBill(tx, mistake.id, shop, null));
    await shop.count(0);
    await stocked('Tea', 0);
    expect((await read()).low).toMatchObject([
      { supplier: { name: 'Sugar mill' }, suggestedMilli: 50_000 },
      { supplier: null, suggestedMilli: 1000 },
    ]);
  });

  test('gives a page, with what sells before what does not', async () => {
    for (const name of ['A', 'B']) await stocked(name, 0);
    await stocked('Selling', 1, 1);
    expect(await listed(1)).toEqual([['Selling', 1]]);
    expect([(await read(2)).hasMore, (await read(3)).hasMore]).toEqual([true, false]);
  });
});

describe('an order', () => {
  let mill, tea;
  beforeEach(async () => {
    mill = (await shop.buy([bag()])).customerId;
    await sell(50);
    tea = await stocked('Tea', 0);
  });

  test('changes no book until the goods come, and is then that day’s purchase', async () => {
    await order(mill, [shop.sugar, 100]);
    const [placed] = (await read()).orders;
    expect([await listed(), await shop.stockOf()]).toEqual([[['Tea', 0]], 0]);
    const business = await shop.read((db) => getBusiness(db, shop.businessId));
    expect(orderText(placed.customerName, placed.lines, business)).toBe(
      `Namaste Sugar mill. Please send these to ${business.name}:\n\n1. Sugar: 2 bag\n\nThank you.`,
    );

    shop.nextDay('2027-01-09');
    await shop.write((tx) => saveBill(tx, shop.businessId, placed, shop));
    expect(await shop.get(placed.id)).toMatchObject({
      kind: 'purchase',
      date: '2027-01-09',
      customerId: mill,
      grandTotal: 400_000,
    });
    expect([await shop.stockOf(), (await read()).orders]).toEqual([100, []]);
  });

  test('is not doubled, and takes more only on its own day', async () => {
    const names = async () => (await read()).orders.map(({ lines }) => lines.map(({ name }) => name));
    await order(mill, [shop.sugar, 50]);
    await order(null, [shop.sugar, 50]);
    await order(mill, [shop.sugar, 50], [tea, 5]);
    expect(await names()).toEqual([['Sugar', 'Tea']]);
    shop.nextDay();
    await order(mill, [await stocked('Salt', 0), 5]);
    expect(await names()).toEqual([['Salt'], ['Sugar', 'Tea']]);
  });

  test('follows a merge, and once dropped puts its products back', async () => {
    await order(mill, [shop.sugar, 50]);
    const other = await shop.customer('The mill', 0, 'supplier');
    await shop.write((tx) => mergeCustomers(tx, mill, other, shop.now));
    const [{ id, customerId }] = (await read()).orders;
    expect(customerId).toBe(other);
    await shop.write((tx) => deleteParkedDraft(tx, id));
    expect((await read()).low[0]).toMatchObject({ product: { name: 'Sugar' }, supplier: { id: other } });
  });

  test('is refused whole for a customer, or with a quantity of nothing', async () => {
    await expect(order(await shop.customer('Asha'), [tea, 1])).rejects.toMatchObject({ code: 'notFound' });
    await expect(order(mill, [tea, 1], [shop.sugar, 0])).rejects.toMatchObject({ code: 'quantityInvalid' });
    expect((await read()).orders).toEqual([]);
  });
});
