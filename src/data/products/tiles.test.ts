import { importProducts } from '@/data/importing/import-products';
import { productsWorkbook } from '@/exchange/lists/export-products';
import { unwatched } from '@test/support/backups';
import { readProducts } from '@test/support/sheets';
import { TestShop } from '@test/support/shop';
import { allProducts, changeCode, changeProduct } from './products';
import { listCategories, listTiles } from './tiles';

async function menu(shop) {
  const categories = await shop.read((db) => listCategories(db, shop.businessId));
  const entries = [];
  for (const category of categories) {
    const { rows } = await shop.read((db) => listTiles(db, shop.businessId, '2027-01-11', null, category));
    entries.push([category, rows.map(({ name }) => name).sort()]);
  }
  return entries;
}

async function importCsv(shop, csv: string | Uint8Array) {
  const { entries, problems } = await readProducts(csv);
  expect(problems).toEqual([]);
  await shop.write((tx) => importProducts(tx, shop.businessId, entries, shop, unwatched));
}

test('a category is one whatever its case, outlasts a corrected code, and goes with its last product', async () => {
  const shop = await TestShop.open();
  const tea = await shop.addProduct({ name: 'Tea', category: 'drinks' });
  await shop.addProduct({ name: 'Lassi', category: 'Drinks' });
  await shop.addProduct({ name: 'Water' });
  const kulfi = await shop.addProduct({ name: 'Kulfi', category: 'मीठा' });
  await shop.write((tx) => changeCode(tx, tea, '9963', shop.now));
  expect(await menu(shop)).toEqual([
    ['Drinks', ['Lassi', 'Tea']],
    ['मीठा', ['Kulfi']],
  ]);
  await shop.write((tx) => changeProduct(tx, kulfi, { archived: true }, shop.now));
  expect(await menu(shop)).toEqual([['Drinks', ['Lassi', 'Tea']]]);
});

test('categories are imported, kept by a file that has none, and exported', async () => {
  const [shop, other] = [await TestShop.open(), await TestShop.open()];
  await importCsv(
    shop,
    'Category,Item,Price\nFood > Breads,Roti,15\nDrinks,Tea,10\nBest sellers,Tea,10\nUncategorized,Water,20',
  );
  await importCsv(shop, 'Item,Price\nRoti,20');
  const products = await shop.read((db) => allProducts(db, shop.businessId));
  await importCsv(other, await productsWorkbook(products, { scheme: 'regular', keepsStock: false }));
  for (const books of [shop, other])
    expect(await menu(books)).toEqual([
      ['Breads', ['Roti']],
      ['Drinks', ['Tea']],
    ]);
});
