import { getBusiness } from '@/data/business/businesses';
import { makeMonthlyBills } from '@/data/regulars/make-monthly-bills';
import { startRepeat } from '@/data/regulars/repeats';
import { countTypedSales } from '@/data/sales/busy-day';
import { keepDraft, listDrafts, setDraftsInclusive } from '@/data/sales/drafts';
import { cancelBill } from '@/data/sales/save-bill';
import { billText } from '@/documents/text/bill-text';
import { billView } from '@/documents/views/bill-view';
import { boughtAs, boughtLine, lacksPack } from '@/domain/purchases/bought';
import { priceKeepingMargin } from '@/domain/purchases/cost-rise';
import { filledPurchase } from '@/domain/purchases/filled-purchase';
import { includesGst } from '@/domain/purchases/listed-goods';
import { pricingOf } from '@/domain/sales/pricing';
import { aLine, COMPOSITION, NO_PAYEE, UNREGISTERED } from '@test/support/bills';
import { openStockroom } from '@test/support/stockroom';
import { changeSellingPrice, listCostRises } from './cost-rises';
import { matchGoods } from './match-goods';
import { keepListedProducts } from './new-products';
import { findSameNumber } from './supplier-numbers';

const REGISTERED = { customerGstin: '27BBBBB1111B1ZN' };
const businessOf = (shop) => shop.read((db) => getBusiness(db, shop.businessId));
const purchase = (shop, more = {}) =>
  shop.draft({ kind: 'purchase', customerName: 'Sugar mill', lines: [], ...more });

describe.each([
  ['regular', {}],
  ['composition', COMPOSITION],
  ['unregistered', UNREGISTERED],
])('a %s business', (_, scheme) => {
  test.each([
    [{ ...REGISTERED, gstInclusive: true }],
    [{ ...REGISTERED, gstInclusive: false }],
    [{ gstInclusive: false }],
  ])('that buys again at the price filled in keeps its cost: %j', async (terms) => {
    const shop = await openStockroom(scheme);
    await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000, gstBp: 500 })], REGISTERED);
    const cost = await shop.costOf();
    const pricing = pricingOf(await purchase(shop, terms), await businessOf(shop));
    const line = boughtLine(
      { ...(await shop.productOf(shop.sugar)), gstBp: 500, fixedInclusive: true },
      pricing,
    );
    await shop.buy([line], terms);
    expect([line.unit, await shop.costOf(), await shop.stockOf()]).toEqual(['bag', cost, 100]);
  });
});

test('a quantity goes in packs only when it makes whole ones, and no cost is never the selling price', async () => {
  const shop = await openStockroom();
  const pricing = pricingOf(await purchase(shop), await businessOf(shop));
  const lineFor = async (qtyMilli?) => boughtLine(await shop.productOf(shop.sugar), pricing, qtyMilli);
  expect(await lineFor()).toMatchObject({ ratePaise: 0 });
  await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 })]);
  expect(await lineFor(100_000)).toMatchObject({ unit: 'bag', qtyMilli: 2000, ratePaise: 200_000 });
  expect(await lineFor(10_000)).toMatchObject({ unit: 'kg', qtyMilli: 10_000, ratePaise: 4000 });
});

test('a typed namesake keeps the price that was paid, and takes the product’s unit', async () => {
  const shop = await openStockroom();
  const typed = aLine({ name: 'sugar', unit: 'pcs', ratePaise: 3900 });
  expect(boughtAs(await shop.productOf(shop.sugar), typed, 'pcs')).toMatchObject({
    name: 'Sugar',
    unit: 'kg',
    ratePaise: 3900,
  });
});

test('a supplier’s number is known in any case or spacing, for that supplier, until it is cancelled', async () => {
  const shop = await openStockroom();
  const first = await shop.buy([shop.kilos(1)], { supplierNumber: 'INV 12' });
  const find = async (more) => {
    const draft = await purchase(shop, { supplierNumber: 'inv12', ...more });
    return (await shop.read((db) => findSameNumber(db, shop.businessId, draft)))?.number;
  };
  expect(await find({})).toBe(first.number);
  expect(await find({ customerName: 'Dal mill' })).toBeUndefined();
  expect(await find({ supplierNumber: 'INV 121' })).toBeUndefined();
  expect(await find({ id: first.id })).toBeUndefined();
  await shop.write((tx) => cancelBill(tx, first.id, shop));
  expect(await find({})).toBeUndefined();
});

test('a cost that rose is offered a price, until one is taken or a later cost comes', async () => {
  const shop = await openStockroom();
  const risesOf = ({ id }) => shop.read((db) => listCostRises(db, id));
  expect(await risesOf(await shop.buy([shop.kilos(10, 38)]))).toEqual([]);
  const dearer = await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 })]);
  const [rise] = await risesOf(dearer);
  expect([rise.was, rise.now, rise.product.ratePaise, priceKeepingMargin(rise)]).toEqual([
    3800, 4000, 4400, 4700,
  ]);

  const dearest = await shop.buy([shop.kilos(10, 41)]);
  expect([await risesOf(dearer), await risesOf(dearest)]).toMatchObject([[], [{ was: 4000 }]]);
  await shop.write((tx) => changeSellingPrice(tx, shop.sugar, 4600, shop.now + 1));
  expect(await risesOf(dearest)).toEqual([]);
});

test('drafts of purchases are apart from those of bills', async () => {
  const shop = await openStockroom();
  const [sale, bought] = [await shop.draft(), await purchase(shop, { gstInclusive: false })];
  for (const draft of [sale, bought])
    await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: false, now: shop.now }));
  await shop.write((tx) => setDraftsInclusive(tx, shop.businessId, true));
  const list = (role?) => shop.read((db) => listDrafts(db, shop.businessId, role));
  expect(await list()).toMatchObject([{ id: sale.id }]);
  expect(await list('supplier')).toMatchObject([{ id: bought.id, draft: { gstInclusive: false } }]);
});

test('neither purchases nor monthly bills make a day busy', async () => {
  const shop = await openStockroom();
  const fee = await shop.bill({ customerName: 'Asha', date: '2026-12-06' });
  const repeatId = await shop.write((tx) => startRepeat(tx, fee.id, shop, null));
  const answer = { bill: [{ repeatId, month: '2027-01' }], skip: [] };
  const [monthly] = await shop.write((tx) => makeMonthlyBills(tx, shop.businessId, answer, shop));
  const { date } = await shop.get(monthly);
  await shop.buy([shop.kilos(1)], { date });
  await shop.bill({ date });
  expect(await shop.read((db) => countTypedSales(db, shop.businessId, date))).toBe(1);
});

test('a purchase and its return say whom they are with, and ask nobody for money', async () => {
  const shop = await openStockroom();
  await shop.changeBusiness({ footer: 'Visit again', terms: 'No returns' });
  const bought = await shop.buy([shop.kilos(10, 40, { gstBp: 500 })], {
    ...REGISTERED,
    supplierNumber: 'M-7',
  });
  const viewOf = (bill) =>
    billView(bill, { ...NO_PAYEE, upiId: 'shop@examplebank', accountNumber: '123456789' });
  const text = billText(viewOf(bought));
  for (const words of ['From: Sugar mill', 'Supplier’s bill M-7', 'CGST 2.5%']) expect(text).toContain(words);
  expect(text).not.toMatch(/Billed to|examplebank|123456789|Visit again|No returns/);
  expect(viewOf(bought).payment).toBeNull();

  const returned = billText(viewOf(await shop.creditNote(bought.id, [{ qtyMilli: 2000 }])));
  for (const words of ['To: Sugar mill', `Against purchase ${bought.number}`, 'M-7'])
    expect(returned).toContain(words);
});

describe('a supplier’s list', () => {
  const row = (name, more = {}) => ({
    ...{ row: 2, name, qtyMilli: 10_000, freeMilli: 0, ratePaise: 2000, discountBp: 0, discountPaise: 0 },
    ...{
      unit: null,
      barcode: null,
      hsn: null,
      gstBp: null,
      inclusive: null,
      amountPaise: null,
      selling: null,
    },
    ...more,
  });

  test('is matched by barcode, by name, and by a search that leaves no doubt', async () => {
    const shop = await openStockroom();
    await shop.addProduct({ name: 'Biscuits', barcode: '8901719101038' });
    for (const name of ['Tata Salt 1kg', 'Lux Soap', 'Dove Soap']) await shop.addProduct({ name });
    const rows = [
      row('Sugar', { barcode: '8901719101038' }),
      row('SUGAR'),
      row('Tata salt'),
      row('Soap'),
      row('Ghee'),
    ];
    const matched = await shop.read((db) => matchGoods(db, shop.businessId, rows));
    expect(matched.map(({ product }) => product?.name)).toEqual([
      'Biscuits',
      'Sugar',
      'Tata Salt 1kg',
      undefined,
      undefined,
    ]);
    expect(matched[3].maybe).toHaveLength(2);
  });

  test('makes one product of new goods, counts the free ones, and leaves an unknown pack to be asked', async () => {
    const shop = await openStockroom();
    const listed = [
      row('Ghee', { freeMilli: 1000 }),
      row('ghee', { ratePaise: 0 }),
      row('Broom'),
      row('Sugar', { unit: 'bag' }),
    ];
    const matched = await shop.read((db) => matchGoods(db, shop.businessId, listed));
    const rows = await shop.write((tx) =>
      keepListedProducts(tx, shop.businessId, matched, [2500, 2500, null, null], shop),
    );
    const { draft, standing } = filledPurchase(
      await purchase(shop),
      { rows, total: 60_000, gstInclusive: true },
      await businessOf(shop),
    );
    expect([standing, draft.supplierTotal, rows[2].product]).toEqual(['agrees', 60_000, null]);
    expect(lacksPack(draft.lines.at(-1), await shop.productOf(shop.sugar))).toBe(true);
    await shop.bill(draft);
    expect(await shop.productOf(rows[0].product.id)).toMatchObject({ inStock: 21_000, ratePaise: 2500 });
  });

  test('has GST extra when its total shows that, and a total before GST is not the supplier’s', async () => {
    const goods = row('Soap', { gstBp: 1800 });
    expect([includesGst([goods], 23_600), includesGst([goods], 20_000)]).toEqual([false, null]);
    const shop = await openStockroom();
    const filling = { rows: [{ goods, product: null, maybe: [] }], total: 20_000, gstInclusive: false };
    expect(filledPurchase(await purchase(shop, REGISTERED), filling, await businessOf(shop))).toMatchObject({
      standing: 'beforeGst',
      ours: 23_600,
      draft: { supplierTotal: null },
    });
  });
});
