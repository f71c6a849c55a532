import { listProducts } from '@/data/products/product-list';
import { changeProduct, getProduct } from '@/data/products/products';
import { TestShop } from '@test/support/shop';
import { savePriceList } from './price-list';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

const item = (name: string, ratePaise: number) => ({
  name,
  ratePaise,
  unit: '',
  gstBp: 1800,
  fixedInclusive: null,
});
const save = (...items: ReturnType<typeof item>[]) =>
  shop.write((tx) => savePriceList(tx, shop.businessId, items, shop));
const catalogue = async (businessId = shop.businessId) =>
  (await shop.read((db) => listProducts(db, { businessId, query: '', archived: false }, null))).rows.map(
    ({ name, ratePaise }) => [name, ratePaise],
  );

test('a known name, however it is cased or spaced, changes only its price', async () => {
  const id = await shop.addProduct({ name: 'Ghee 500ml', ratePaise: 30000, unit: 'jar', barcode: '12345' });
  const before = await shop.read((db) => getProduct(db, id));
  expect(await save(item('GHEE 500 ml', 31500), item('Poha', 3500))).toEqual({ added: 1, updated: 1 });
  expect(await shop.read((db) => getProduct(db, id))).toEqual({ ...before, ratePaise: 31500 });
  expect(await save(item('GHEE 500 ml', 31500), item('Poha', 3500))).toEqual({ added: 0, updated: 0 });
  expect(await catalogue()).toHaveLength(2);
});

test('a price for each kilo is not put on a product that is sold by the piece', async () => {
  const id = await shop.addProduct({ name: 'Onion', ratePaise: 500, unit: 'pcs' });
  await save({ ...item('Onion', 4000), unit: 'kg' });
  expect(await shop.read((db) => getProduct(db, id))).toMatchObject({ ratePaise: 4000, unit: 'kg' });
});

test('an MRP includes GST, on a new product and on a known one, which otherwise keeps its choice', async () => {
  const id = await shop.addProduct({ name: 'Soap', ratePaise: 4000 });
  const mrp = (name: string) => ({ ...item(name, 4000), fixedInclusive: true });
  expect(await save(mrp('Soap'), mrp('Paste'))).toEqual({ added: 1, updated: 1 });
  await save(item('Soap', 4200));
  const filter = { businessId: shop.businessId, query: '', archived: false };
  expect((await shop.read((db) => listProducts(db, filter, null))).rows).toMatchObject([
    { name: 'Paste', fixedInclusive: true },
    { id, ratePaise: 4200, fixedInclusive: true },
  ]);
});

test('an archived product comes back, unless one in use has its name', async () => {
  for (const name of ['Poha', 'Upma']) {
    const id = await shop.addProduct({ name });
    await shop.write((tx) => changeProduct(tx, id, { archived: true }, shop.now));
  }
  await shop.addProduct({ name: 'Upma' });
  expect(await save(item('Poha', 3500), item('Upma', 4000))).toEqual({ added: 0, updated: 2 });
  expect(await catalogue()).toEqual([
    ['Poha', 3500],
    ['Upma', 4000],
  ]);
});

test('another business’s products are left alone', async () => {
  const first = shop.businessId;
  await shop.addProduct({ name: 'Poha', ratePaise: 3000 });
  shop.businessId = await shop.addBusiness({ name: 'Second', billPrefix: 'SE' });
  expect(await save(item('Poha', 3500))).toEqual({ added: 1, updated: 0 });
  expect(await catalogue(first)).toEqual([['Poha', 3000]]);
});

test('a row that the database refuses saves none', async () => {
  await expect(save(item('Poha', 3500), item('Upma', -1))).rejects.toThrow();
  expect(await catalogue()).toEqual([]);
});
