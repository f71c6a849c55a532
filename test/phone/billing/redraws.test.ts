import { importProducts } from '@/data/importing/import-products';
import { keepDraft } from '@/data/sales/drafts';
import * as format from '@/domain/base/format';
import * as measure from '@/domain/products/measure';
import { unwatched } from '@test/support/backups';
import { aLine } from '@test/support/bills';
import { button, launchShop, relaunch, tap } from '../app';

test('among 100 lines and 5,000 products, a tap on a tile redraws only that tile and its line', async () => {
  const shop = await launchShop();
  const lines = [];
  for (let count = 1; count <= 100; count++) {
    const item = { name: `Item ${count}`, ratePaise: 100_000 + count };
    lines.push(aLine({ ...item, productId: await shop.addProduct(item) }));
  }
  const more = Array.from({ length: 4900 }, (_, row) => ({
    row,
    name: `More ${row}`,
    pricePaise: 500,
    archived: false,
  }));
  await shop.write((tx) => importProducts(tx, shop.businessId, more, shop, unwatched));
  const draft = await shop.draft({ lines });
  await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: false, now: shop.now }));
  await relaunch();
  await tap('New bill');
  await button('Quantity of Item 3: 1');

  // Each line formats its quantity when it is drawn, and each line and tile its price.
  const [quantities, prices] = [jest.spyOn(measure, 'formatMeasure'), jest.spyOn(format, 'formatMoneyShort')];
  await tap('Add Item 3');
  await button('Quantity of Item 3: 2');
  expect(quantities.mock.calls).toMatchObject([[{ name: 'Item 3' }]]);
  expect(prices.mock.calls.flat().filter((paise) => paise < 200_000)).toEqual([100_003, 100_003]);
});
