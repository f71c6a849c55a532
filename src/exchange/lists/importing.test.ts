import fc from 'fast-check';
import { importCustomers } from '@/data/importing/import-customers';
import { importProducts, previewProducts } from '@/data/importing/import-products';
import { listCustomers } from '@/data/parties/customer-list';
import { totalToCollect } from '@/data/parties/customers';
import { listProducts } from '@/data/products/product-list';
import { allProducts, changeProduct } from '@/data/products/products';
import { tidyLine } from '@/domain/base/text';
import { GST_RATES } from '@/domain/gst/tax';
import { unwatched } from '@test/support/backups';
import { AWKWARD_NAMES } from '@test/support/bills';
import { readCustomers, readProducts } from '@test/support/sheets';
import { TestShop } from '@test/support/shop';
import { productsWorkbook } from './export-products';

async function bringIn(shop: TestShop, csv: string | Uint8Array, task = unwatched) {
  const { entries, problems } = await readProducts(csv);
  expect(problems).toEqual([]);
  return shop.write((tx) => importProducts(tx, shop.businessId, entries, shop, task));
}
const productsOf = (shop: TestShop) => shop.read((db) => allProducts(db, shop.businessId));

test('a file imported twice makes no duplicates, and its products can be found', async () => {
  const shop = await TestShop.open();
  const csv = 'Name,Price,Unit\nRice,60,kg\nRice,1400,bag\nचाय,15,';
  expect(await bringIn(shop, csv)).toBe(3);
  expect(await bringIn(shop, csv)).toBe(0);
  expect(await bringIn(shop, 'Name,Price,Unit\nrice,1450,bag')).toBe(1);
  expect(await productsOf(shop)).toMatchObject([
    { name: 'Rice', ratePaise: 6000 },
    { name: 'rice', ratePaise: 145_000 },
    { name: 'चाय', unit: 'pcs', gstBp: null, fixedInclusive: null, archived: false },
  ]);
  const found = await shop.read((db) =>
    listProducts(db, { businessId: shop.businessId, query: 'RICE', archived: false }, null),
  );
  expect(found.rows).toHaveLength(2);
});

test('a product is known by its barcode before its name, and keeps what the file does not say', async () => {
  const shop = await TestShop.open();
  const tea = await shop.addProduct({ name: 'Tea', gstBp: 500, hsn: '0902', barcode: '012345678905' });
  await shop.addProduct({ name: 'Leaf Tea' });
  const bill = await shop.bill();
  const { entries } = await readProducts('Name,Price,EAN\nLeaf Tea,99,0012345678905');
  expect(await shop.read((db) => previewProducts(db, shop.businessId, entries, unwatched))).toMatchObject({
    changes: [{ before: { id: tea }, after: { name: 'Leaf Tea', ratePaise: 9900, gstBp: 500, hsn: '0902' } }],
  });
  await shop.write((tx) => importProducts(tx, shop.businessId, entries, shop, unwatched));
  expect(await shop.get(bill.id)).toEqual(bill);
});

test('an import that is cancelled half way leaves nothing, and touches no other business', async () => {
  const shop = await TestShop.open();
  const csv = `Name,Price\n${Array.from({ length: 2500 }, (_, at) => `Item ${at},5`).join('\n')}`;
  const progress = async (done: number) => (done > 0.5 ? Promise.reject(new Error('Cancelled')) : undefined);
  await expect(bringIn(shop, csv, { ...unwatched, progress })).rejects.toThrow('Cancelled');
  expect(await productsOf(shop)).toEqual([]);

  await shop.addProduct({ name: 'Item 1', ratePaise: 100 });
  const first = shop.businessId;
  shop.businessId = await shop.addBusiness({ billPrefix: 'B' });
  expect(await bringIn(shop, csv)).toBe(2500);
  expect(await shop.read((db) => allProducts(db, first))).toMatchObject([{ ratePaise: 100 }]);
});

test('exported products import back unchanged, into the same shop or a new one', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 5 }).map(tidyLine).filter(Boolean);
  const product = fc.record({
    name: fc.oneof(
      text,
      fc.constantFrom(
        ...AWKWARD_NAMES,
        'Tea',
        'Tea',
        '=1+1',
        "'=1",
        '-5',
        '@x',
        'Total',
        'Name',
        '12" Pizza, large',
        'Why???',
        '"',
        '-do-',
        'Caf\ufffd',
        'Page 1 of 2',
        'Total Care',
      ),
    ),
    ratePaise: fc.oneof(fc.nat(200_000), fc.constant(0)),
    unit: fc.constantFrom('pcs', 'KG', 'किलो', '100 g'),
    category: fc.constantFrom('', 'None', 'Food > Snacks'),
    gstBp: fc.constantFrom(null, ...GST_RATES),
    hsn: fc.constantFrom('', '0902', '998716'),
    fixedInclusive: fc.constantFrom(null, true, false),
    barcode: fc.constantFrom('', '', '00123', '+A', '1e+'),
    archived: fc.boolean(),
  });
  const details = async (shop: TestShop) =>
    (await productsOf(shop)).map((one) => ({ ...one, id: '', businessId: '' }));
  return fc.assert(
    fc.asyncProperty(fc.array(product, { minLength: 1, maxLength: 8 }), async (products) => {
      const [shop, other] = [await TestShop.open(), await TestShop.open()];
      for (const [at, { archived, barcode, ...rest }] of products.entries()) {
        const id = await shop.addProduct({ ...rest, barcode: barcode && barcode + at });
        await shop.write((tx) => changeProduct(tx, id, { archived }, shop.now));
      }
      const csv = await productsWorkbook(await productsOf(shop), { scheme: 'regular', keepsStock: true });
      expect(await bringIn(shop, csv)).toBe(0);
      await bringIn(other, csv);
      expect(await details(other)).toEqual(await details(shop));
    }),
    { numRuns: 60 },
  );
});

test('customers come in with what they owe, once', async () => {
  const shop = await TestShop.open();
  async function bring(csv: string) {
    const { entries } = await readCustomers(csv);
    return shop.write((tx) => importCustomers(tx, shop.businessId, entries, shop, unwatched));
  }
  const csv = 'Name,Phone,Balance\nRoom 101,9876543210,760\nRoom 102,,40 Cr';
  expect([await bring(csv), await bring(csv), await bring('Name,Balance\nroom 101,700')]).toEqual([2, 0, 1]);
  const { rows } = await shop.read((db) =>
    listCustomers(db, { businessId: shop.businessId, query: '' }, null),
  );
  expect(rows).toMatchObject([{ phone: '9876543210', balance: 70_000 }, { balance: -4000 }]);
  expect(await shop.read((db) => totalToCollect(db, shop.businessId))).toBe(70_000);
});

test('a price that GST would lift above its MRP includes GST, unless the file says otherwise', async () => {
  const shop = await TestShop.open();
  await shop.addProduct({ name: 'Ghee', gstBp: 500, fixedInclusive: null });
  const csv = [
    'Name,Sale Price,MRP,GST,Tax Type',
    'Oil,185,190,5,',
    'Ghee,185,190,,',
    'Rice,180,190,5,',
    'Soap,84.75,100,18,',
    'Dal,200,190,5,',
    'Tea,185,190,5,Exclusive',
    'Salt,185,ask,5,',
  ].join('\n');
  expect((await readProducts(csv)).entries[0]).toMatchObject({ inclusive: null, mrpPaise: 19_000 });
  expect([await bringIn(shop, csv), await bringIn(shop, csv)]).toEqual([7, 0]);
  const inclusion = Object.fromEntries((await productsOf(shop)).map((one) => [one.name, one.fixedInclusive]));
  expect(inclusion).toEqual({
    Oil: true,
    Ghee: true,
    Rice: null,
    Soap: null,
    Dal: null,
    Tea: false,
    Salt: null,
  });
});

test.each([
  ['Parle-G,10,,8901234567890', 'Parle-G,25,,8909876543210', [10, 25]],
  ['Sugar,44,kg,', 'Sugar,2100,bag,', [44, 2100]],
  ['Sugar,44,kg,', 'Sugar,45,कि.ग्रा.,', [45]],
  ['Sugar,44,,', 'Sugar,45,kg,8901234567890', [45]],
  ['Sugar,44,kg,8901234567890', 'Sugar,45,,', [45]],
  ['Sugar,44,kg,8901234567890', 'Sugar,45,bag,8901234567890', [45]],
  ['Soap,30,Nos,', 'Soap,32,pcs,', [32]],
  ['Sugar,44,kg,', 'Sugar,45,,\nSugar,45,pcs,', [45, 45]],
])('after %j, %j leaves the prices %j', async (first, later, rupees) => {
  const shop = await TestShop.open();
  const bring = (rows: string) => bringIn(shop, `Name,Price,Unit,Barcode\n${rows}`);
  await bring(first);
  await bring(later);
  await bring(later);
  const prices = (await productsOf(shop)).map(({ ratePaise }) => ratePaise / 100);
  expect(prices.sort((a, b) => a - b)).toEqual(rupees);
});

test('a barcode keeps the leading zeros that Excel dropped', async () => {
  const shop = await TestShop.open();
  await bringIn(shop, 'Name,Price,Barcode\nCup,5,0012\nTissues,90,036000291452');
  await bringIn(shop, 'Name,Price,Barcode\nCup,6,12\nTissue Box,95,36000291452');
  expect(await productsOf(shop)).toMatchObject([
    { ratePaise: 600, barcode: '0012' },
    { name: 'Tissue Box', barcode: '036000291452' },
  ]);
});
