import { getBusiness } from '@/data/business/businesses';
import { importProducts, previewProducts } from '@/data/importing/import-products';
import { allProducts, changeProduct } from '@/data/products/products';
import { stockNotes } from '@/data/schema';
import type { Answers } from '@/domain/importing/questions';
import { lineToSell } from '@/domain/sales/draft';
import { csvText } from '@/exchange/sheets/csv';
import type { Cell } from '@/exchange/sheets/sheet';
import { readWorkbook } from '@/exchange/sheets/workbook';
import { fileOf, unwatched } from '@test/support/backups';
import { UNREGISTERED } from '@test/support/bills';
import { readProducts } from '@test/support/sheets';
import { TestShop } from '@test/support/shop';
import { openStockroom } from '@test/support/stockroom';
import { productsWorkbook } from './export-products';

const productsOf = (shop: TestShop) => shop.read((db) => allProducts(db, shop.businessId));
const businessOf = (shop: TestShop) => shop.read((db) => getBusiness(db, shop.businessId));
const stocksOf = async (shop: TestShop) =>
  (await productsOf(shop)).map(({ inStock }) => inStock && inStock / 1000);
const exportOf = async (shop: TestShop) => productsWorkbook(await productsOf(shop), await businessOf(shop));

/** What the preview showed, once it has been imported. */
async function bringIn(shop: TestShop, file: string | Uint8Array, answers: Answers = {}) {
  const { entries, problems } = await readProducts(file, answers);
  const plan = await shop.read((db) => previewProducts(db, shop.businessId, entries, unwatched, answers));
  await shop.write((tx) => importProducts(tx, shop.businessId, entries, shop, unwatched, answers));
  return { ...plan, problems: [...problems, ...plan.problems] };
}

/** The export, changed by hand and saved as a CSV. Each change has the cells for a row, by heading. */
async function edited(file: Uint8Array, changes: Record<string, Cell>[], copies = 0) {
  const [{ rows }] = await readWorkbook(fileOf(file), unwatched);
  const [headings, ...products] = [...rows, ...rows.slice(1, 1 + copies)];
  return csvText([
    headings,
    ...products.map((cells, row) => cells.map((cell, at) => changes[row]?.[headings[at]] ?? cell)),
  ]);
}

test.each([
  'Purchase price,Opening stock quantity,Minimum stock quantity',
  'Purchase Price,Current stock,Low stock alert quantity',
  'Purchase Rate,Stock On Hand,Reorder Point',
  'Cost,In stock [Main],Low stock [Main]',
  'Cost per item,Variant Inventory Qty,Reorder level',
  'Buying rate,Closing Qty,Min Qty',
  'खरीद रेट,स्टॉक,कम स्टॉक',
])('%s are the cost, the stock and the warning, and turn stock on', async (headings) => {
  const shop = await TestShop.open(UNREGISTERED);
  const csv = `Item,Unit,Sale price,${headings}\nSugar,kg,44,38.50,12.5,5`;
  expect(await bringIn(shop, csv)).toMatchObject({ turnsStockOn: true, questions: [], problems: [] });
  expect(await productsOf(shop)).toMatchObject([
    { ratePaise: 4400, costPaise: 3850, inStock: 12_500, warnAt: 5000 },
  ]);
  expect((await businessOf(shop)).keepsStock).toBe(true);
  expect((await bringIn(shop, csv)).changes).toEqual([]);
  expect(await shop.read((db) => db.$count(stockNotes))).toBe(2);
});

test.each([
  ['Stock', ['0', '0', '-3'], {}, [null, null, null]],
  ['Stock,Track stock', ['0,Y', '0,Y', '0,Y'], {}, [null, null, null]],
  ['In stock?', ['1', '0', '1'], {}, [null, null, null]],
  ['In stock', ['Yes', 'No', 'Yes'], {}, [null, null, null]],
  ['Stock', ['4', '0', '-3'], {}, [4, null, null]],
  ['Stock', ['4', '0', '-3'], { zeros: 'noneLeft' }, [4, 0, 0]],
  ['Stock,Track stock', ['4,Y', '0,Y', '9,N'], {}, [4, 0, null]],
  ['Stock,Item type', ['4,Product', '0,Product', '0,Service'], { zeros: 'noneLeft' }, [4, 0, null]],
  ['Opening stock,Current stock', ['9,4', '9,1', '9,'], {}, [4, 1, null]],
  ['Stock,Unit', ['500 g,kg', '2 dozen,pcs', '3 bag,kg'], {}, [0.5, 24, null]],
] as const)(
  'under %s, %j with the answers %j leaves %j in stock',
  async (headings, cells, answers, stocks) => {
    const shop = await TestShop.open();
    await bringIn(
      shop,
      [`Item,Price,${headings}`, ...cells.map((rest, at) => `Item ${at},5,${rest}`)].join('\n'),
      answers,
    );
    expect(await stocksOf(shop)).toEqual(stocks);
    expect((await businessOf(shop)).keepsStock).toBe(stocks[0] !== null);
  },
);

test.each([
  ['Cost incl. GST', '118', {}, [100, 118]],
  ['Cost excl. GST', '100', {}, [100, 118]],
  ['Purchase Price,Purchase Tax inclusive,Sales Tax inclusive', '118,Yes,No', {}, [100, 118]],
  ['Purchase price,Inclusive Of Tax', '100,N', {}, [100, 118]],
  ['Cost', '118', {}, [118, 118]],
  ['Cost', '118', { costGst: 'withGst' }, [100, 118]],
] as const)(
  '%s of %s with the answers %j costs %j with and without a GSTIN',
  async (headings, cells, answers, rupees) => {
    const costs = [];
    for (const shop of [await TestShop.open(), await TestShop.open(UNREGISTERED)]) {
      await bringIn(shop, `Item,Price,GST,${headings}\nFan,200,18,${cells}`, answers);
      costs.push((await productsOf(shop))[0].costPaise / 100);
      expect((await businessOf(shop)).keepsStock).toBe(false);
    }
    expect(costs).toEqual(rupees);
  },
);

test('the same file again does not undo the sales since, unless the owner chooses that', async () => {
  const shop = await openStockroom();
  const csv = 'Item,Unit,Price,Stock\nSugar,kg,44,50';
  await bringIn(shop, csv);
  await shop.bill({ lines: [shop.kilos(5)] });
  expect(await bringIn(shop, csv)).toMatchObject({
    changes: [],
    questions: [{ answer: 'theApps', readings: [{ example: 'Sugar: 45 kg' }, { example: 'Sugar: 50 kg' }] }],
  });
  expect(await shop.stockOf()).toBe(45);
  await bringIn(shop, csv, { stock: 'theFiles' });
  expect(await shop.stockOf()).toBe(50);
});

test('yesterday’s export changes prices and typed counts, and keeps today’s sales and costs', async () => {
  const shop = await openStockroom();
  await bringIn(shop, 'Item,Unit,Price,Stock,Cost\nSugar,kg,44,50,38\nDal,kg,90,20,70\nRice,kg,60,30,50');
  const yesterdays = await exportOf(shop);
  const [, dal] = await productsOf(shop);
  await shop.buy([shop.kilos(10, 40)]);
  await shop.bill({ lines: [shop.kilos(5), shop.kilos(2, 90, { productId: dal.id })] });

  const file = await edited(yesterdays, [{ Price: 46 }, { 'In stock': 15 }, { 'In stock': 33 }]);
  expect((await bringIn(shop, file)).questions).toMatchObject([
    { topic: 'stock', count: 2 },
    { topic: 'cost' },
  ]);
  expect([await stocksOf(shop), await shop.costOf()]).toEqual([[55, 18, 33], 40]);
  expect((await shop.productOf(shop.sugar)).ratePaise).toBe(4600);
  await bringIn(shop, file, { stock: 'onlyEdited' });
  expect(await stocksOf(shop)).toEqual([55, 15, 33]);
});

test('an export carries stock, cost, pack and discount to a new shop, and stock below zero arrives as none', async () => {
  const [shop, other] = [await openStockroom(), await TestShop.open(UNREGISTERED)];
  await bringIn(shop, 'Item,Unit,Price,Sale discount %,Warn me at\nSugar,kg,44,10,5');
  await shop.buy([shop.kilos(1, 2000, { unit: 'bag', packMilli: 50_000 })]);
  await shop.bill({ lines: [shop.kilos(52)] });
  const file = await exportOf(shop);
  expect(await bringIn(shop, file)).toMatchObject({ changes: [], questions: [], problems: [] });
  await bringIn(other, file);
  const [sugar] = await productsOf(other);
  expect(sugar).toMatchObject({
    inStock: 0,
    costPaise: 4000,
    warnAt: 5000,
    packUnit: 'bag',
    packMilli: 50_000,
  });
  expect((await other.bill({ lines: [{ ...lineToSell(sugar), qtyMilli: 10_000 }] })).grandTotal).toBe(39_600);
});

test('a renamed row updates its product, and a copied one adds another', async () => {
  const shop = await TestShop.open();
  const id = await shop.addProduct({ name: 'Tea', barcode: '8901030865278' });
  const file = await exportOf(shop);
  const { problems } = await bringIn(shop, await edited(file, [{}, { Name: 'Coffee' }], 1));
  expect(problems).toMatchObject([{ name: 'Coffee', cellOnly: true }]);
  await bringIn(shop, await edited(file, [{ Name: 'Leaf Tea' }]));
  expect(await productsOf(shop)).toMatchObject([
    { id, name: 'Leaf Tea', barcode: '8901030865278' },
    { name: 'Coffee', barcode: '' },
  ]);
});

test.each(['8.90103E+12', '8901030000000'])(
  'a barcode that Excel made %s changes no product',
  async (Barcode) => {
    const shop = await TestShop.open();
    await shop.addProduct({ name: 'Tea', barcode: '8901030865278' });
    await bringIn(shop, await edited(await exportOf(shop), [{ Barcode, Price: 99 }]));
    expect(await productsOf(shop)).toMatchObject([{ ratePaise: 9900, barcode: '8901030865278' }]);
  },
);

test('a barcode that another product has is named, and is not taken from it', async () => {
  const shop = await TestShop.open();
  await bringIn(shop, 'Name,Price,Barcode\nTea,5,A1\nCup,6,B2');
  const { problems } = await bringIn(
    shop,
    await edited(await exportOf(shop), [{ Barcode: 'B2' }, { Barcode: 'A1' }]),
  );
  expect(problems.map(({ error }) => error.code)).toEqual(['barcodeTaken', 'barcodeTaken']);
  expect(await productsOf(shop)).toMatchObject([{ barcode: 'A1' }, { barcode: 'B2' }]);
});

test('an archived product comes back only if the owner says so', async () => {
  const shop = await TestShop.open();
  const id = await shop.addProduct({ name: 'Tea' });
  const older = await exportOf(shop);
  await shop.write((tx) => changeProduct(tx, id, { archived: true }, shop.now));
  for (const file of [older, 'Name,Price\nTea,99'])
    expect(await bringIn(shop, file)).toMatchObject({ changes: [], questions: [{ answer: 'stayArchived' }] });
  await bringIn(shop, older, { archived: 'bringBack' });
  expect(await productsOf(shop)).toMatchObject([{ id, archived: false }]);
});
