import { getCustomer } from '@/data/parties/customers';
import { getProduct } from '@/data/products/products';
import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { suggestCorrection } from './corrections';
import { billEstimate, correctBill } from './save-bill';

const [WRONG, RIGHT] = ['29ABCDE1234F1ZA', '29ABCDE1234F1ZW'];

async function shopWithUncodedSale(hsn = '') {
  const shop = await TestShop.open();
  const productId = await shop.addProduct({ hsn });
  const sale = {
    customerName: 'Sharma',
    customerGstin: WRONG,
    customerAddress: 'Mysuru',
    lines: [aLine({ productId, hsn: '' })],
  };
  return { shop, sale, code: async () => (await shop.read((db) => getProduct(db, productId))).hsn };
}

test('a correction reaches the product and the customer, and is offered on their other bills', async () => {
  const { shop, sale, code } = await shopWithUncodedSale();
  const [first, second] = [await shop.bill(sale), await shop.bill(sale)];
  await shop.write((tx) =>
    correctBill(tx, first.id, { customerGstin: RIGHT, codes: [{ hsn: '9987' }] }, shop.now),
  );

  expect(await code()).toBe('9987');
  expect((await shop.read((db) => getCustomer(db, first.customerId))).gstin).toBe(RIGHT);
  expect(await shop.read((db) => suggestCorrection(db, second))).toMatchObject({
    customerGstin: RIGHT,
    lines: [{ hsn: '9987' }],
  });
  expect(await shop.get(second.id)).toEqual(second);
});

test.each([
  ['', '9987'],
  ['8517', '8517'],
])(
  'an estimate’s bill takes the code given, and a product coded "%s" ends as "%s"',
  async (before, after) => {
    const { shop, sale, code } = await shopWithUncodedSale(before);
    const estimate = await shop.bill({ ...sale, kind: 'estimate' });
    const id = await shop.write((tx) => billEstimate(tx, estimate.id, shop, [{ hsn: '9987' }]));
    expect(await shop.get(id)).toMatchObject({ grandTotal: estimate.grandTotal, lines: [{ hsn: '9987' }] });
    expect(await code()).toBe(after);
  },
);
