import { act, fireEvent, screen } from 'expo-router/testing-library';
import { changeProduct } from '@/data/products/products';
import { button, launchShop, misses, press, sees, tap, type } from '../app';

const show = (data, thenWait) =>
  act(async () => {
    fireEvent(screen.getByTestId('camera-preview'), 'barcodeScanned', { data, type: 'ean13' });
    await jest.advanceTimersByTimeAsync(thenWait);
  });

test('the camera adds a product for each sighting, and offers an unknown one', async () => {
  const shop = await launchShop();
  await shop.addProduct({ name: 'Soap', ratePaise: 4000, barcode: '8901234567890' });
  await tap('New bill', 'Scan barcode');
  for (const wait of [500, 500, 500, 2000, 100]) await show('8901234567890', wait);
  await sees('2 × ₹40');
  await tap('One more Soap');
  await sees('3 × ₹40');
  await show('8909876543210', 2000);
  await show('8901234567890', 100);
  await sees('4 × ₹40', /No product has the barcode 8909876543210/);
  await tap('Done');
  await button('Quantity of Soap: 4');
  await tap('Leave it out');
  await misses(/No product has/);
});

test('a product that is given a code is billed at its own price, rate and HSN', async () => {
  const shop = await launchShop();
  await shop.addProduct({ name: 'Salt', ratePaise: 2800, gstBp: 500, hsn: '2501' });
  await tap('New bill', 'Scan barcode');
  await show('8909876543210', 100);
  await tap('New product');
  await type({ Name: 'salt', Price: '1' });
  await press('radio', '18%');
  await tap('Add to bill', 'Give it this barcode, and add it at ₹28');
  await sees('1 × ₹28');
  await misses(/No product has/);
  await tap('Done');
  await sees(/₹28 .*GST.5%/);
  await tap('Save');
  await sees(/2501/);
});

test('a deleted product is billed only once it is brought back', async () => {
  const shop = await launchShop();
  const soap = await shop.addProduct({ name: 'Soap', ratePaise: 4000, barcode: '8901234567890' });
  await shop.write((tx) => changeProduct(tx, soap, { archived: true }, shop.now));
  await tap('New bill', 'Scan barcode');
  for (const wait of [2000, 100]) await show('8901234567890', wait);
  await sees(/Soap was deleted from Products.*Scanned 2 times/);
  await misses(/× ₹40/);
  await tap('Bring back');
  await sees('2 × ₹40');
  await tap('Done');
  await button('Add Soap');
});

test('a serial number is scanned onto its line, and the next piece gets a line of its own', async () => {
  const shop = await launchShop();
  await shop.addProduct({ name: 'Handset', ratePaise: 900_000 });
  await tap('New bill', 'Add Handset');
  await tap('Quantity of Handset: 1', 'Note, discount, unit, HSN', 'Scan serial number');
  await screen.findByTestId('camera-preview');
  await show('356938035643809', 500);
  await tap('Done');
  await sees('356938035643809');
  await tap('Add Handset');
  expect(await screen.findAllByRole('button', { name: 'Quantity of Handset: 1' })).toHaveLength(2);
});

test('a scan that is still unanswered is asked about before the bill is saved', async () => {
  await launchShop();
  await tap('New bill', 'Add Masala Tea', 'Scan barcode');
  await show('8909876543210', 2000);
  await tap('Done', 'Save');
  await sees('A scanned code is not on this bill');
  await tap('Go back and add');
  await button('Leave it out');
  await tap('Save', 'Leave out, and go on');
  await button('Share to WhatsApp');
});
