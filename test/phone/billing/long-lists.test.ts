import { screen } from '@testing-library/react-native';
import * as businesses from '@/data/business/businesses';
import { parkDraft } from '@/data/sales/drafts';
import * as lineView from '@/documents/views/line-view';
import { aLine } from '@test/support/bills';
import { button, launchShop, relaunch, sees, tap } from '../app';

afterEach(() => jest.restoreAllMocks());

test('a tap on Return items redraws only its own line', async () => {
  const shop = await launchShop();
  await shop.bill({ lines: Array.from({ length: 20 }, (_, at) => aLine({ name: `Item ${at}` })) });
  await relaunch();
  await tap(/TC-0001/, 'More', 'Return items', 'Return one more Item 2');

  // Each line words what is left of it when it is drawn.
  const drawn = jest.spyOn(lineView, 'quantityWithUnit');
  await tap('Return one more Item 3');
  expect([...new Set(drawn.mock.calls.map(([line]) => line.name))]).toEqual(['Item 3']);
});

test('many drafts fold into two rows, which say how many more there are', async () => {
  const shop = await launchShop(1);
  for (let count = 1; count <= 5; count++) {
    const draft = await shop.draft({ customerName: `Guest ${count}` });
    await shop.write((tx) => parkDraft(tx, shop.businessId, draft, shop.now + count));
  }
  await relaunch();
  await button(/Guest 5/);
  expect(screen.getAllByText(/^Guest \d/)).toHaveLength(1);
  await tap('Show 4 more drafts');
  expect(screen.getAllByText(/^Guest \d/)).toHaveLength(5);
});

test('after a sale, Bills reads its figures again, and not the businesses with their QR pictures', async () => {
  const shop = await launchShop();
  await shop.addProduct({ name: 'Tea', ratePaise: 1000 });
  const listed = jest.spyOn(businesses, 'listBusinesses');
  await relaunch();
  await sees('Today, 0 bills');
  expect(listed).toHaveBeenCalledTimes(1);

  await tap('New bill', 'Add Tea', 'Save', 'Cash', 'Back');
  await sees('Today, 1 bill');
  await button(/TC-0001/);
  expect(listed).toHaveBeenCalledTimes(1);
});
