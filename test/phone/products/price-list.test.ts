// @ios: each platform has its own recogniser.
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { listProducts } from '@/data/products/product-list';
import { phone } from '@test/fakes/phone';
import { launchShop, press, sees, tap, type } from '../app';

const valueOf = (field: string) => screen.getByLabelText(field).props.value;

test('a price list is read, corrected and saved, and nothing typed is lost on the way', async () => {
  const shop = await launchShop();
  act(() => router.navigate('/price-list'));
  await tap('From gallery');
  await sees(/^No names with prices found/);

  phone.labelTilt = -5;
  phone.label = [
    { text: 'Tea Corner', size: 50, top: 0 },
    ...['Masala Tea=Rs.20', 'Samosa=12/-', 'Poha=35'].flatMap((row, index) =>
      row.split('=').map((text, side) => ({ text, size: 30, top: 100 + 60 * index, left: 900 * side })),
    ),
    { text: 'Ph 98765 43210', size: 30, top: 300 },
  ];
  await tap('Open camera', 'Take photo');
  await sees('You have this already. Its price changes from ₹15 per pcs.');
  expect(phone.files.size).toBe(0);

  await tap('Add a row');
  await type({ 'Name 4': 'samosa', 'Price 3': '' });
  await tap('Take again', 'Keep editing', 'Save 4 products');
  await sees(/^This name is on the list twice/);
  expect(valueOf('Name 4')).toBe('samosa');

  await press('checkbox', 'Keep row 3');
  await type({ 'Price 4': '8' });
  await tap('Save 3 products');
  await type({ 'Name 4': 'Mini Samosa' });
  await press('radio', '5%');
  await tap('Save 3 products');
  await sees('Products added: 2. Prices updated: 1.');
  const filter = { businessId: shop.businessId, query: '', archived: false };
  expect((await shop.read((db) => listProducts(db, filter, null))).rows).toMatchObject([
    { name: 'Masala Tea', ratePaise: 2000 },
    { name: 'Mini Samosa', ratePaise: 800, gstBp: 500, unit: 'pcs' },
    { name: 'Samosa', ratePaise: 1200, gstBp: 500 },
  ]);
});
