import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import {
  completeProduct,
  findNamesake,
  keepAsProduct,
  rememberSavesToProducts,
  savesToProducts,
} from './keep-as-product';
import { changeProduct, getProduct } from './products';

test('a namesake is found despite case and spacing, unless it was deleted', async () => {
  const shop = await TestShop.open();
  const salt = await shop.addProduct({ name: 'Salt 1 kg' });
  const find = () => shop.read((db) => findNamesake(db, shop.businessId, 'salt 1kg'));
  expect(await find()).toMatchObject({ id: salt });
  await shop.write((tx) => changeProduct(tx, salt, { archived: true }, shop.now));
  expect(await find()).toBeNull();
});

test('a product takes only what it lacks from a typed line', async () => {
  const shop = await TestShop.open();
  const salt = await shop.addProduct({ ratePaise: 2800, gstBp: null, hsn: '2501' });
  for (const typed of [
    { gstBp: 0, barcode: '8900000000012' },
    { gstBp: 1800, barcode: '8900000000029' },
  ])
    await shop.write((tx) => completeProduct(tx, salt, { ...aLine({ ratePaise: 100 }), ...typed }, shop.now));
  expect(await shop.read((db) => getProduct(db, salt))).toMatchObject({
    ratePaise: 2800,
    gstBp: 0,
    hsn: '2501',
    barcode: '8900000000012',
  });
});

test('Save to Products starts on without products, and then stays as each business left it', async () => {
  const shop = await TestShop.open();
  const saves = (businessId = shop.businessId) => shop.read((db) => savesToProducts(db, businessId));
  expect(await saves()).toBe(true);
  await shop.addProduct();
  expect(await saves()).toBe(false);
  await shop.write((tx) => keepAsProduct(tx, shop.businessId, aLine({ name: 'Bun' }), shop));
  expect(await saves()).toBe(true);
  await shop.write((tx) => rememberSavesToProducts(tx, shop.businessId, false));
  expect([await saves(), await saves('another business')]).toEqual([false, true]);
});
