import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { changeSettings } from '@/data/business/settings';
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
