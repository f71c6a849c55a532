import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { keepAsProduct } from './keep-as-product';
import { allProducts } from './products';

test('a scanned code goes to a namesake that has none, and a second code makes a second product', async () => {
  const shop = await TestShop.open();
  const salt = await shop.addProduct({ name: 'Salt 1 kg', hsn: '2501' });
  const scan = (barcode: string) =>
    shop.write((tx) => keepAsProduct(tx, shop.businessId, { ...aLine({ name: 'salt 1kg' }), barcode }, shop));
  expect(await scan('8900000000012')).toBe(salt);
  expect(await scan('8900000000029')).not.toBe(salt);
  expect(await shop.read((db) => allProducts(db, shop.businessId))).toMatchObject([
    { name: 'Salt 1 kg', hsn: '2501', barcode: '8900000000012' },
    { name: 'salt 1kg', barcode: '8900000000029' },
  ]);
});
