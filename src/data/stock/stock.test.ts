import { setKeepsStock } from '@/data/business/businesses';
import { correctEntry } from '@/data/money/correct-entry';
import { findLedgerFault } from '@/data/money/rebuild';
import { listCustomers } from '@/data/parties/customer-list';
import { totalOwed } from '@/data/parties/customers';
import { listCountedLater } from '@/data/purchases/counted-later';
import { listBills } from '@/data/sales/bill-list';
import { saveCreditNote } from '@/data/sales/credit-notes';
import { draftBillFor } from '@/data/sales/derived-drafts';
import { billEstimate, cancelBill, reviseBill, saveBill } from '@/data/sales/save-bill';
import { draftOf } from '@/domain/sales/draft';
import { aBusiness } from '@test/support/bills';
import { openStockroom } from '@test/support/stockroom';
import { correctStockNote } from './notes';
import { findStockFault } from './stock-fault';

let shop;
const MILL = { customerGstin: '27ABCDE1234F1Z0' };
const cancel = ({ id }) => shop.write((tx) => cancelBill(tx, id, shop));
const sell = (count, more = {}) => shop.bill({ lines: [shop.kilos(count)], ...more });
const correctNote = (id, changes) => shop.write((tx) => correctStockNote(tx, id, changes, shop.now));

async function replace(bill, changes) {
  const draft = { ...(await shop.read((db) => draftBillFor(db, bill, shop.newId()))), ...changes };
  await shop.write((tx) => saveBill(tx, shop.businessId, draft, shop));
  return shop.get(draft.id);
}

beforeEach(async () => {
  shop = await openStockroom();
});

afterEach(async () => {
  expect(await shop.read(findStockFault)).toBeNull();
  expect(await shop.read((db) => findLedgerFault(db, { progress: async () => {} }))).toBeNull();
});

test("a kirana's week gives its stock, its money and both balances", async () => {
  shop.nextDay('2027-01-11');
  await shop.count(10);
  await shop.typeCost(38);
  await shop.pay((await sell(5)).id, { cash: 22_000 });
  expect(await shop.stockOf()).toBe(5);

  shop.nextDay('2027-01-12');
  const bag = await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 })]);
  await shop.pay(bag.id, {});
  expect([await shop.stockOf(), await shop.costOf(), await shop.balanceOf(bag.customerId)]).toEqual([
    55, 40, 2000,
  ]);
  const asha = await sell(10, { customerName: 'Asha' });
  await shop.pay(asha.id, {});

  shop.nextDay('2027-01-13');
  const paid = await shop.receive(asha.customerId, 300, { method: 'upi' });
  shop.nextDay('2027-01-14');
  await shop.write((tx) => correctEntry(tx, paid, { method: 'cash' }, shop.now));
  await shop.creditNote(asha.id, [{ qtyMilli: 2000 }]);
  shop.nextDay('2027-01-15');
  await shop.receive(bag.customerId, 500, { method: 'upi' });
  await shop.spend(20);

  expect(await shop.stockOf()).toBe(47);
  expect(await Promise.all([11, 12, 13, 14, 15].map((day) => shop.moneyOn(`2027-01-${day}`)))).toEqual([
    { cash: 220 },
    {},
    { cash: 300 },
    {},
    { cash: -20, upi: -500 },
  ]);
  const owed = (role) => shop.read((db) => totalOwed(db, shop.businessId, role));
  expect([await owed('customer'), await owed('supplier')]).toEqual([5200, 150_000]);
  expect(await shop.productOf(shop.sugar)).toMatchObject({ packUnit: 'bag', packMilli: 50_000 });
});

describe('stock', () => {
  test('is not kept until a count or a purchase, and earlier sales do not count against it', async () => {
    await sell(30);
    expect(await shop.stockOf()).toBeNull();
    const bought = await shop.buy([shop.kilos(50, 40)]);
    expect(await shop.stockOf()).toBe(50);
    await cancel(bought);
    expect([await shop.stockOf(), await shop.costOf()]).toEqual([null, null]);
  });

  test('takes in the sales since a first purchase that is entered late', async () => {
    await sell(3);
    shop.nextDay();
    await shop.buy([shop.kilos(50, 40)], { date: '2027-01-05' });
    expect(await shop.stockOf()).toBe(47);
  });

  test('goes below zero, and refuses no sale', async () => {
    await shop.count(1);
    await sell(3);
    expect(await shop.stockOf()).toBe(-2);
  });

  test('is not moved by a document from before the count, whether cancelled, replaced or entered late', async () => {
    const [first, second] = [await sell(1), await sell(2)];
    await shop.count(10);
    await cancel(first);
    await replace(await replace(second, { lines: [shop.kilos(3)] }), { lines: [shop.kilos(4)] });
    await sell(5, { date: '2027-01-05' });
    expect(await shop.stockOf()).toBe(10);
  });

  test('follows an edit, a loss and a count that is put right or never happened', async () => {
    await shop.count(10);
    const bill = await sell(1);
    await shop.write((tx) => reviseBill(tx, { ...draftOf(bill), lines: [shop.kilos(2)] }, shop));
    await shop.lose(0.5);
    expect(await shop.stockOf()).toBe(7.5);
    const wrong = await shop.count(70);
    await sell(1);
    await correctNote(wrong, { figure: 7000 });
    expect(await shop.stockOf()).toBe(6);
    await correctNote(wrong, { voidedAt: shop.now });
    expect(await shop.stockOf()).toBe(6.5);
  });

  test('is no longer kept once the owner stops it, even after a purchase', async () => {
    await shop.count(10);
    await shop.count(null);
    await shop.buy([shop.kilos(50, 40)]);
    expect([await shop.stockOf(), await shop.costOf()]).toEqual([null, 40]);
  });

  test('leaves with a challan, and its bill moves only what differs', async () => {
    await shop.count(20);
    const challan = await sell(5, { kind: 'challan' });
    await sell(9, { kind: 'estimate' });
    const billed = await shop.get(await shop.write((tx) => billEstimate(tx, challan.id, shop)));
    expect(await shop.stockOf()).toBe(15);
    await replace(billed, { lines: [shop.kilos(7)] });
    expect(await shop.stockOf()).toBe(13);
    await cancel(challan);
    expect(await shop.stockOf()).toBe(13);
  });

  test('takes back only goods that can be sold again', async () => {
    await shop.count(10);
    const bill = await sell(5);
    await shop.creditNote(bill.id, [{ paise: 1000 }]);
    const spoiled = { id: shop.newId(), credits: [{ qtyMilli: 1000, paise: 0 }], spoiled: [0], notes: '' };
    await shop.write((tx) => saveCreditNote(tx, bill.id, spoiled, shop));
    expect(await shop.stockOf()).toBe(5);
    await shop.creditNote(bill.id, [{ qtyMilli: 2000 }]);
    expect(await shop.stockOf()).toBe(7);
  });

  test("counts a sale in grams or in the remembered pack in the product's own unit", async () => {
    await shop.buy([shop.kilos(2, 2000, { unit: 'bag', packMilli: 50_000 })]);
    await shop.bill({ lines: [shop.kilos(250, 0.05, { unit: 'g' }), shop.kilos(1, 2150, { unit: 'Bags' })] });
    expect(await shop.stockOf()).toBe(49.75);
  });

  test('counts a sale in grams that was made while Keep stock was off', async () => {
    await shop.count(10);
    await shop.write((tx) => setKeepsStock(tx, shop.businessId, false));
    await shop.bill({ lines: [shop.kilos(250, 0.05, { unit: 'g' })] });
    expect(await shop.stockOf()).toBe(9.75);
  });

  test('says which count hid a back-dated purchase, until it is counted again', async () => {
    const hidden = ({ id }) => shop.read((db) => listCountedLater(db, id));
    const onTime = await shop.buy([shop.kilos(5, 40)]);
    shop.nextDay('2027-02-10');
    await shop.count(10);
    const sameDay = await shop.buy([shop.kilos(5, 40)]);
    const late = await shop.buy([shop.kilos(50, 40)], { date: '2027-02-09' });
    expect(await shop.stockOf()).toBe(15);
    expect(await hidden(late)).toEqual([{ name: 'Sugar', date: '2027-02-10' }]);
    expect([await hidden(onTime), await hidden(sameDay)]).toEqual([[], []]);
    await shop.count(65);
    expect(await hidden(late)).toEqual([]);
  });
});

describe("a product's pack", () => {
  const bags = (kilos, count = 1) => [shop.kilos(count, 2000, { unit: 'bag', packMilli: kilos * 1000 })];
  const edit = (bill, lines) => shop.write((tx) => reviseBill(tx, { ...draftOf(bill), lines }, shop));
  const remembered = async () => (await shop.productOf(shop.sugar)).packMilli;

  test('goes back when the purchase that gave it is cancelled', async () => {
    const [first, wrong] = [await shop.buy(bags(50)), await shop.buy(bags(5))];
    expect(await remembered()).toBe(5000);
    await cancel(wrong);
    expect(await remembered()).toBe(50_000);
    await cancel(first);
    expect(await shop.productOf(shop.sugar)).toMatchObject({ packUnit: '', packMilli: null });
  });

  test('follows the latest purchase as it is put right', async () => {
    const bought = await shop.buy(bags(5));
    await edit(bought, bags(50));
    expect(await remembered()).toBe(50_000);
    const again = await replace(await shop.get(bought.id), { lines: bags(30) });
    expect(await remembered()).toBe(30_000);
    await edit(again, [shop.kilos(30, 40)]);
    expect(await remembered()).toBeNull();
  });

  test('is left alone by an older purchase, and by one in kilos or grams', async () => {
    shop.nextDay('2027-02-10');
    const older = await shop.buy(bags(50));
    await shop.buy(bags(25));
    await edit(older, bags(40, 2));
    await shop.buy(bags(30), { date: '2027-02-01' });
    await shop.buy([shop.kilos(3, 40), shop.kilos(500, 0.04, { unit: 'g', packMilli: 1 })]);
    await cancel(older);
    expect(await remembered()).toBe(25_000);
  });
});

describe('a purchase', () => {
  test.each([
    ['a regular business, from a registered supplier', aBusiness(), MILL, 420, 40],
    ['a regular business, from a supplier without a GSTIN', aBusiness(), {}, 400, 40],
    ['a composition business', aBusiness({ scheme: 'composition' }), MILL, 420, 42],
    ['a business without a GSTIN', undefined, MILL, 420, 42],
  ])('by %s costs what cannot be claimed back', async (_who, business, supplier, total, cost) => {
    shop = await openStockroom(business);
    const bought = await shop.buy([shop.kilos(10, 40, { gstBp: 500 })], supplier);
    expect([bought.grandTotal / 100, await shop.costOf()]).toEqual([total, cost]);
  });

  test('costs less with free goods, and after the supplier lowers the price', async () => {
    const bought = await shop.buy([shop.kilos(10, 44), shop.kilos(1, 0)]);
    expect(await shop.costOf()).toBe(40);
    await shop.creditNote(bought.id, [{ paise: 1100 }]);
    expect([await shop.stockOf(), await shop.costOf()]).toEqual([11, 39]);
  });

  test("keeps the supplier's total within a rupee of ours, and returns to nothing", async () => {
    const lines = [shop.kilos(3, 33.4)];
    await expect(shop.buy(lines, { supplierTotal: 10_200 })).rejects.toMatchObject({
      code: 'supplierTotalDiffers',
    });
    const bought = await shop.buy(lines, { supplierTotal: 10_100, supplierNumber: 'A/77' });
    expect(bought).toMatchObject({ grandTotal: 10_100, roundOff: 80, number: 'TC-PUR-0001' });
    await shop.pay(bought.id, { cash: 10_100 });
    expect(await shop.moneyOn()).toEqual({ cash: -101 });
    await shop.creditNote(bought.id, [{ qtyMilli: 1000 }], 'cash');
    const rest = await shop.creditNote(bought.id, [{ qtyMilli: 2000 }], 'cash');
    expect([rest.kind, await shop.moneyOn(), await shop.stockOf()]).toEqual(['purchaseReturn', {}, 0]);
  });

  test('can be edited after later ones', async () => {
    const first = await shop.buy([shop.kilos(10, 40)]);
    await shop.buy([shop.kilos(5, 41)]);
    await shop.write((tx) => reviseBill(tx, { ...draftOf(first), lines: [shop.kilos(20, 39)] }, shop));
    expect([await shop.stockOf(), await shop.costOf()]).toEqual([25, 41]);
  });

  test("is in no list of sales, and its supplier is no customer, even with a customer's name", async () => {
    const sale = await sell(1, { customerName: 'Sugar mill' });
    const bought = await shop.buy([shop.kilos(10, 40)]);
    const { businessId } = shop;
    const idsIn = async (list, role) =>
      (await shop.read((db) => list(db, { businessId, role, query: '' }, null))).rows.map(({ id }) => id);
    expect([await idsIn(listBills, undefined), await idsIn(listBills, 'supplier')]).toEqual([
      [sale.id],
      [bought.id],
    ]);
    expect([await idsIn(listCustomers, undefined), await idsIn(listCustomers, 'supplier')]).toEqual([
      [sale.customerId],
      [bought.customerId],
    ]);
    const paid = await shop.receive(bought.customerId, 5);
    await expect(
      shop.write((tx) => correctEntry(tx, paid, { partyId: sale.customerId }, shop.now)),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});
