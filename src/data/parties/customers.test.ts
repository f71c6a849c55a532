import { moveBill } from '@/data/money/bill-payments';
import { listBills } from '@/data/sales/bill-list';
import { reviseBill } from '@/data/sales/save-bill';
import { draftOf } from '@/domain/sales/draft';
import { openLedger } from '@test/support/ledger';
import { listCustomers, suggestCustomers } from './customer-list';
import { findLookalikes, findSamePerson, getCustomer, saveCustomer } from './customers';

let shop;
beforeEach(async () => void (shop = await openLedger()));

const everyone = async () =>
  (await shop.read((db) => listCustomers(db, { businessId: shop.businessId, query: '' }, null))).rows;

test('customers who share a name are not told apart by a guess', async () => {
  for (const customerPhone of ['9876543210', '9876500000'])
    await shop.bill({ customerName: 'Rahul', customerPhone });
  const find = (phone) => shop.read((db) => findSamePerson(db, shop.businessId, { name: 'Rahul', phone }));
  expect(await find('')).toBeUndefined();
  expect(await find('9876500000')).toMatchObject({ phone: '9876500000' });
});

test('customers do not learn the phone that is printed on a bill which was moved to them', async () => {
  const { customerId } = await shop.onTab(10, 'Rahul');
  const bill = await shop.bill({ customerName: 'Anita', customerPhone: '9876543210' });
  await shop.write((tx) => moveBill(tx, bill.id, customerId));
  const moved = draftOf(await shop.get(bill.id));
  await shop.write((tx) => reviseBill(tx, moved, shop));
  expect(await shop.read((db) => getCustomer(db, customerId))).toMatchObject({ name: 'Rahul', phone: '' });
});

test('customers with a tab are offered by name before anything is typed, however long ago they came', async () => {
  for (const name of ['Zoya', 'Manoj']) await shop.onTab(10, name);
  for (let count = 0; count < 200; count++) await shop.bill();
  await shop.bill({ customerName: 'Anita' });
  const offered = await shop.read((db) => suggestCustomers(db, shop.businessId, '', 30));
  expect(offered.map(({ name }) => name)).toEqual(['Anita', 'Manoj', 'Zoya']);
});

test('customers are remembered once, however the name is spaced or cased', async () => {
  await shop.bill({ customerName: 'R. K. Stores', customerPhone: '9876543210' });
  await shop.bill({ customerName: 'R K Stores' });
  await shop.bill({ customerName: 'rk stores', customerPhone: '9876543210' });
  await shop.bill({ customerName: 'RK Stores', customerPhone: '9876500000' });
  expect(await everyone()).toMatchObject([
    { name: 'R. K. Stores', phone: '9876543210' },
    { phone: '9876500000' },
  ]);
});

test.each([
  ['Second flor office', '', ['Second floor office']],
  ['Clniic', '', ['Clinic']],
  ['Someone else', '9876543210', ['Clinic']],
  ['Room 102', '', []],
  ['Garage', '', []],
])('%s %s may be %j', async (name, phone, names) => {
  for (const customerName of ['Second floor office', 'Room 101']) await shop.bill({ customerName });
  await shop.bill({ customerName: 'Clinic', customerPhone: '9876543210' });
  expect(
    (await shop.read((db) => findLookalikes(db, shop.businessId, { name, phone }))).map(
      (known) => known.name,
    ),
  ).toEqual(names);
});

test('customers can be edited, or attached later, without changing a bill’s print', async () => {
  const [named, plain] = [await shop.bill({ customerName: 'Office' }), await shop.bill()];
  const [customer] = await everyone();
  await shop.write((tx) => saveCustomer(tx, { ...customer, name: 'Third floor', opening: 5000 }, shop.now));
  await shop.write((tx) => moveBill(tx, plain.id, customer.id));
  expect([await shop.get(named.id), await shop.get(plain.id)]).toEqual([
    named,
    { ...plain, customerId: customer.id, search: expect.stringContaining('third floor') },
  ]);
  expect(await shop.balanceOf(customer.id)).toBe(50);
  const { rows } = await shop.read((db) => listBills(db, { businessId: shop.businessId }, null));
  expect(rows.map((row) => row.customerName)).toEqual(['Third floor', 'Office']);
});

test('a list of bills gives the phone of namesakes alone', async () => {
  await shop.bill({ customerName: 'Ramesh' });
  await shop.bill({ customerName: 'Ramesh', customerPhone: '9876500001' });
  await shop.bill({ customerName: 'Asha', customerPhone: '9876500002' });
  await shop.bill();
  const { rows } = await shop.read((db) => listBills(db, { businessId: shop.businessId }, null));
  expect(rows.map(({ namesakePhone }) => namesakePhone)).toEqual([null, null, '9876500001', '']);
});

test('a customer whose only bill was moved away is still offered while they have an advance', async () => {
  const bill = await shop.onTab(500, 'Asha');
  await shop.receive(bill.customerId, 480);
  const ravi = await shop.customer('Ravi');
  await shop.write((tx) => moveBill(tx, bill.id, ravi));
  const offered = await shop.read((db) => suggestCustomers(db, shop.businessId, ''));
  expect(offered.map(({ name }) => name)).toEqual(['Asha', 'Ravi']);
});
