import { act, fireEvent, screen } from 'expo-router/testing-library';
import { setKeepsStock } from '@/data/business/businesses';
import { addStockNotes } from '@/data/stock/notes';
import { launchShop, press, relaunch, sees, tap, type } from '../app';

const CODE = '8901234567890';

const show = (data, thenWait) =>
  act(async () => {
    fireEvent(screen.getByTestId('camera-preview'), 'barcodeScanned', { data, type: 'ean13' });
    await jest.advanceTimersByTimeAsync(thenWait);
  });

async function openProducts() {
  await relaunch();
  await press('tab', /Products/);
}

async function stockSoap() {
  const shop = await launchShop();
  const productId = await shop.addProduct({ name: 'Soap', ratePaise: 4000, barcode: CODE });
  await shop.write(async (tx) => {
    await setKeepsStock(tx, shop.businessId, true);
    await addStockNotes(
      tx,
      shop.businessId,
      [{ id: shop.newId(), productId, kind: 'count', figure: 9000 }],
      shop.now,
    );
  });
  await openProducts();
}

test('the camera counts each sighting once, and a killed app loses none', async () => {
  await stockSoap();
  await tap('More', 'Count a shelf', 'Scan barcode');
  await screen.findByTestId('camera-preview');
  for (const wait of [500, 500, 2000, 100]) await show(CODE, wait);
  await sees('Was 9 · 7 short');
  await show('8909876543210', 2000);
  await openProducts();
  await tap('Finish counting the shelf', 'Save');
  await sees('1 barcode has no product');
  await tap('Save only the rest');
  await sees('2 in stock');
});

test('a stocked product’s unit is changed only after a question', async () => {
  await stockSoap();
  await tap(/^Soap/);
  await type({ Unit: 'box' });
  await tap('Save');
  await sees('Change Soap from pcs to box?');
  await tap('It was always box');
  await sees('9 box in stock');
});
