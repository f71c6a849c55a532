import { readProfit } from '@/data/reports/profit';
import { itemFormOf } from '@/domain/products/product-form';
import { marginOf } from '@/domain/stock/margin';
import { stockedProductForm, stockFieldsOf } from '@/domain/stock/stock-forms';
import { openStockroom } from '@test/support/stockroom';
import { listMovements } from './movements';
import { saveStockedProduct } from './save-stocked-product';

let shop;
const sell = (count) => shop.bill({ lines: [shop.kilos(count)] });
const notes = async () =>
  (await shop.read((db) => listMovements(db, shop.sugar, null))).rows
    .filter(({ voided }) => voided === false)
    .map(({ kind, figure }) => [kind, figure])
    .reverse();
const costOfSales = async () =>
  (await shop.read((db) => readProfit(db, shop.businessId, { from: '2027-01-01', to: '2027-01-31' }))).cost;

/** Opens Sugar's form. */
async function openForm() {
  const product = await shop.productOf(shop.sugar);
  const shown = stockFieldsOf(product);
  const read = (typed) =>
    stockedProductForm(shown).safeParse({
      ...itemFormOf(product),
      barcode: '',
      category: '',
      discountBp: '',
      ...shown,
      ...typed,
    });
  const save = (typed = {}, how = {}) =>
    shop.write((tx) =>
      saveStockedProduct(tx, { ...read(typed).data, id: product.id, businessId: shop.businessId }, shop, how),
    );
  return { shown, read, save };
}
const edit = async (typed, how = {}) => (await openForm()).save(typed, how);

beforeEach(async () => {
  shop = await openStockroom();
  shop.nextDay('2027-01-11');
});

test('the form starts the stock, the cost, the warning and the pack', async () => {
  await edit({ inStock: '10', costPaise: '38', warnAt: '10', packUnit: 'bag', packMilli: '50' });
  const sugar = await shop.productOf(shop.sugar);
  expect(sugar).toMatchObject({
    inStock: 10_000,
    costPaise: 3800,
    warnAt: 10_000,
    packUnit: 'bag',
    packMilli: 50_000,
  });
  expect(marginOf(sugar, { scheme: 'unregistered', gstInclusiveDefault: true })).toEqual({
    paise: 600,
    bp: 1364,
  });
  const taxed = { ...sugar, ratePaise: 4200, gstBp: 500 };
  expect(marginOf(taxed, { scheme: 'regular', gstInclusiveDefault: true })).toEqual({ paise: 200, bp: 500 });
});

test('fields that are left blank note nothing', async () => {
  await edit({ ratePaise: '45' });
  expect([await notes(), await shop.stockOf()]).toEqual([[], null]);
});

test('a sale made under the open form is not undone by saving it', async () => {
  await shop.count(10);
  const form = await openForm();
  await sell(3);
  await form.save({ ratePaise: '45', inStock: '10.0' });
  expect(await shop.stockOf()).toBe(7);
});

test('a stock below zero and a rounded cost are shown, and not saved', async () => {
  await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 30_000 })]);
  await sell(32);
  const form = await openForm();
  expect(form.shown).toMatchObject({ inStock: '-2', costPaise: '66.67' });
  await form.save({ name: 'White sugar' });
  expect([await notes(), await shop.stockOf()]).toEqual([[], -2]);
});

test.each([
  [{ inStock: '-3' }, 'inStock', 'countInvalid'],
  [{ inStock: '2000000' }, 'inStock', 'quantityTooLarge'],
  [{ warnAt: 'few' }, 'warnAt', 'countInvalid'],
  [{ costPaise: '4,5' }, 'costPaise', 'amountInvalid'],
  [{ packUnit: 'bag' }, 'packMilli', 'required'],
  [{ packMilli: '50' }, 'packUnit', 'required'],
  [{ packUnit: 'Kilo', packMilli: '50' }, 'packUnit', 'packSameUnit {"unit":"kg"}'],
])('%j is refused', async (typed, field, message) => {
  expect((await openForm()).read(typed).error.issues).toMatchObject([{ path: [field], message }]);
});

test('0 is a count, and clearing In stock stops keeping it', async () => {
  await edit({ inStock: '0' });
  expect(await shop.stockOf()).toBe(0);
  await edit({ inStock: '' });
  await sell(1);
  expect(await shop.stockOf()).toBeNull();
});

test.each([
  [false, 38 + 40],
  [true, 40 + 40],
])('a cost changed on a later day, with costWasWrong %s', async (costWasWrong, rupees) => {
  await edit({ costPaise: '38' });
  await sell(1);
  shop.nextDay('2027-01-12');
  await edit({ costPaise: '40' }, { costWasWrong });
  await sell(1);
  expect(await costOfSales()).toBe(rupees * 100);
});

test('a cost that is retyped on the same day leaves one note, and clearing it leaves none', async () => {
  await edit({ costPaise: '380' });
  await edit({ costPaise: '38' });
  expect(await notes()).toEqual([['cost', 3800]]);
  await edit({ costPaise: '' });
  expect([await notes(), await shop.costOf()]).toEqual([[], null]);
});

test('a purchase’s cost cannot be cleared, and nothing of that form is saved', async () => {
  await shop.buy([shop.kilos(10, 40)]);
  await expect(edit({ name: 'Salt', inStock: '3', costPaise: '' })).rejects.toMatchObject({
    code: 'costFromPurchase',
  });
  expect(await shop.productOf(shop.sugar)).toMatchObject({ name: 'Sugar', inStock: 10_000 });
});
