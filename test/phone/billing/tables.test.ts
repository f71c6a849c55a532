import { screen } from '@testing-library/react-native';
import { listBills } from '@/data/sales/bill-list';
import { listDrafts } from '@/data/sales/drafts';
import { phone } from '@test/fakes/phone';
import { button, launchShop, misses, press, relaunch, sees, tap, type } from '../app';

const table = (number: number) => press('radio', `Table ${number}`);

async function openTables() {
  const shop = await launchShop();
  await press('tab', 'Settings');
  await press('switch', 'Counter mode');
  await tap(/^Tables/);
  await type({ 'Number of tables': '3' });
  await tap('Done');
  await sees('3 tables');
  await press('tab', 'Bills');
  await tap('New bill');
  return shop;
}

test('every table’s bill survives the app being killed, and paying frees only its own table', async () => {
  const shop = await openTables();
  await table(1);
  await tap('Add Masala Tea');
  await table(2);
  await tap('Add Masala Tea', 'Add Masala Tea');
  await table(1);
  await button('Quantity of Masala Tea: 1');
  await relaunch();
  await tap('New bill');
  await table(2);
  await button('Quantity of Masala Tea: 2');
  await tap('Cash');
  await button('TC-0001');
  expect(screen.getByRole('radio', { name: 'Table 2', checked: true })).toBeTruthy();
  const { businessId } = shop;
  expect((await shop.read((db) => listBills(db, { businessId }, null))).rows).toMatchObject([
    { paid: 3200, customerName: '' },
  ]);
  expect(await shop.read((db) => listDrafts(db, businessId))).toMatchObject([{ draft: { table: 1 } }]);
});

test('a table’s sale that cannot be saved comes back on that table', async () => {
  await openTables();
  await table(3);
  await tap('Add Masala Tea', 'Add Masala Tea');
  phone.diskFull = true;
  await tap('Cash');
  await sees(/free some space/);
  phone.diskFull = false;
  await table(1);
  await misses(/^Total with/);
  await table(3);
  await button('Quantity of Masala Tea: 2');
});
