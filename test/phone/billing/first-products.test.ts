import { screen } from 'expo-router/testing-library';
import { button, launch, launchShop, misses, press, relaunch, sees, tap, type } from '../app';

async function addItem(Name: string, Price: string) {
  await tap('New item');
  await type({ Name, Price });
  await tap('Add to bill');
}

test('the first bill’s items become products, and a second of one name is asked about', async () => {
  await launch();
  await tap('Create your business');
  await type({ 'Business name': 'Tea Corner' });
  await tap('Save', 'New bill');
  await sees(/^Tap New item/);
  await misses(/estimate/);
  await addItem('', '5');
  await addItem('Tea', '10');
  await addItem('Bun', '20');
  await button('Add Tea');
  await button('Add Bun');
  expect(screen.queryByRole('button', { name: 'Add Item' })).toBeNull();

  await addItem('tea', '12');
  await sees('You already have Tea, at ₹10');
  await tap('Only on this bill, at ₹12', 'New item');
  await type({ Name: 'Delivery', Price: '30' });
  await press('switch', 'Save to Products');
  await tap('Add to bill', 'New item');
  expect(screen.getByRole('switch', { name: 'Save to Products' })).not.toBeChecked();
  await tap('Close', 'Customer');
  await type({ 'Customer name': 'Asha' });
  await tap('Done', 'Save');
  await sees('₹77.00');
  await tap('Back');
  await sees('Payment not noted');

  await press('tab', 'Products');
  await misses('Delivery');
  await tap('Add product');
  await type({ Name: 'BUN', Price: '25' });
  await tap('Save');
  await sees('You already have Bun, at ₹20');
  await tap('Save another product with this name');
  await sees('BUN', 'Bun');
});

test('a bare figure on a product priced per 100 g is read back', async () => {
  const shop = await launchShop();
  await shop.addProduct({ name: 'Cardamom', unit: '100 g', ratePaise: 30_000 });
  await relaunch();
  await tap('New bill', 'Add Cardamom', 'Quantity of Cardamom: 1');
  await type({ Quantity: '250' });
  await sees(/250 × 100 g comes to ₹75,000/);
});
