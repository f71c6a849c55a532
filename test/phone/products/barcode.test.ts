import { act, fireEvent, screen } from 'expo-router/testing-library';
import { button, launchShop, sees, tap } from '../app';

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
  await show('8909876543210', 100);
  await button('New product');
  await tap('Done');
  await button('Quantity of Soap: 2');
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
