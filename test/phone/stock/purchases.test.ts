import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { changeSettings } from '@/data/business/settings';
import { parkDraft } from '@/data/sales/drafts';
import { aLine } from '@test/support/bills';
import { button, launchShop, misses, press, relaunch, sees, tap, type } from '../app';

const newPurchase = () => act(() => router.navigate('/editor?kind=purchase'));

test('an unfinished purchase and an unfinished bill each come back after a restart, and only the bill has a counter', async () => {
  const shop = await launchShop();
  await shop.write((tx) => changeSettings(tx, { counterMode: true }));
  await tap('New bill', 'Add Masala Tea', 'Add Masala Tea');
  await button('Quantity of Masala Tea: 2');
  await relaunch();

  await newPurchase();
  await tap('Add Masala Tea');
  await sees('What did Masala Tea cost?');
  await type({ Price: '120', Quantity: '3' });
  await press('switch', 'Bought in bags or boxes');
  await type({ Pack: 'box', 'pcs in one box': '12' });
  await sees(/That is 36 pcs, at ₹10 each/);
  await tap('Add to bill');
  await button('Quantity of Masala Tea: 3');
  await misses('Cash');
  await relaunch();

  await tap('New bill');
  await button('Quantity of Masala Tea: 2');
  await relaunch();
  await newPurchase();
  await button('Quantity of Masala Tea: 3');
  await tap('Save');
  await sees('Total ₹360');
  await tap('Next purchase', 'Add Masala Tea');
  await sees('₹120/box');
});

test('an order becomes the purchase when the goods come, with its missing price asked for', async () => {
  const shop = await launchShop();
  const productId = await shop.addProduct({ name: 'Sugar', unit: 'kg', ratePaise: 4400 });
  const lines = [aLine({ productId, name: 'Sugar', unit: 'kg', qtyMilli: 10_000, ratePaise: 0 })];
  const order = await shop.draft({ kind: 'purchase', customerName: 'Mill', orderedOn: '2027-01-05', lines });
  await shop.write((tx) => parkDraft(tx, shop.businessId, order, shop.now));
  await relaunch();
  await misses('Mill');
  await act(() => router.navigate('/purchases'));
  await tap(/^Mill/, 'Goods came', 'Save', 'Type its price');
  await type({ Price: '38' });
  await tap('Done', 'Save');
  await sees('Total ₹380');

  await tap('Next purchase', 'Add item');
  await type({ 'Add item': '5 kg sugar' });
  await tap(/^Add 1/, 'Save');
  await sees('Total ₹190');
});
