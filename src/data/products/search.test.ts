import { listCustomers } from '@/data/parties/customer-list';
import { saveCustomer } from '@/data/parties/customers';
import { listBills } from '@/data/sales/bill-list';
import { choiceKey, withChoices } from '@/domain/search/order';
import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { findOrder, findScannedCode } from './find-order';
import { listProducts } from './product-list';
import { changeProduct } from './products';

const page = (shop: TestShop, query: string, after = null) =>
  shop.read((db) => listProducts(db, { businessId: shop.businessId, query, archived: false }, after));
const names = async (shop: TestShop, query: string) => (await page(shop, query)).rows.map(({ name }) => name);

test('a search follows every change to the products and their sales', async () => {
  const shop = await TestShop.open();
  expect(await names(shop, 'sabun')).toEqual([]);
  const dove = await shop.addProduct({ name: 'Dove Soap' });
  expect(await names(shop, 'sabun')).toEqual(['Dove Soap']);
  const lux = await shop.addProduct({ name: 'Lux "Rose" Soap' });
  expect(await names(shop, 'sabun')).toEqual(['Dove Soap', 'Lux "Rose" Soap']);
  await shop.bill({ lines: [aLine({ productId: lux })] });
  expect(await names(shop, 'sabun')).toEqual(['Lux "Rose" Soap', 'Dove Soap']);
  await shop.addProduct({ name: 'Lux Shampoo' }, lux);
  expect(await names(shop, 'sabun')).toEqual(['Dove Soap']);
  await shop.write((tx) => changeProduct(tx, dove, { archived: true }, shop.now));
  expect(await names(shop, 'sabun')).toEqual([]);
  shop.businessId = await shop.addBusiness({ name: 'Other', billPrefix: 'OT' });
  expect(await names(shop, 'lux')).toEqual([]);
});

test('a search’s pages hold each match once', async () => {
  const shop = await TestShop.open();
  for (let size = 1; size <= 50; size++) await shop.addProduct({ name: `Rice ${size}kg` });
  const first = await page(shop, 'chawal');
  const second = await page(shop, 'chawal', first.next);
  expect(new Set([...first.rows, ...second.rows].map(({ id }) => id)).size).toBe(50);
  expect([second.rows.length, second.next]).toEqual([10, null]);
});

const read = (shop: TestShop, typed: string) =>
  shop.read((db) => findOrder(db, shop.businessId, typed, { taxed: false, gstInclusive: true }));

async function order(shop: TestShop, typed: string) {
  const said = await read(shop, typed);
  const lines = said?.lines.map(
    ({ product, qtyMilli, worthPaise }) =>
      `${worthPaise ? `₹${worthPaise / 100}` : qtyMilli / 1000} ${product.name}`,
  );
  return said && [...lines, ...said.notUnderstood.map((words) => `? ${words}`)].join(' | ');
}

describe('in a kirana', () => {
  let shop: TestShop;
  beforeAll(async () => {
    shop = await TestShop.open();
    const loose = ['Sugar', 'Dhaniya', 'Toor Dal'];
    const counted = [
      'Chai',
      'Samosa',
      '7 Up',
      '5 Star',
      'Parle-G 100g',
      'Maggi 2-Minute Noodles',
      'Pav',
      'Pav Bhaji',
    ];
    for (const name of loose) await shop.addProduct({ name, unit: 'kg', ratePaise: 10_000 });
    for (const name of [...counted, 'Atta 5kg', 'Eggs', 'Hide & Seek', 'Dalchini'])
      await shop.addProduct({ name, ratePaise: 1000 });
    await shop.addProduct({ name: 'Parle-G 250g', ratePaise: 2500, barcode: '8901030865275' });
    await shop.addProduct({ name: 'Cable', barcode: 'XYZ-999' });
    await shop.addProduct({ name: 'Comb', barcode: '20001' });
  });

  test.each([
    ['2 chai 1 samosa', '2 Chai | 1 Samosa'],
    ['do chai ek samosa', '2 Chai | 1 Samosa'],
    ['दो चाय एक समोसा', '2 Chai | 1 Samosa'],
    ['२ चाय और १ समोसा।', '2 Chai | 1 Samosa'],
    ['Two tea and one samosa.', '2 Chai | 1 Samosa'],
    ['chai 2 samosa 1', '2 Chai | 1 Samosa'],
    ['chai, samosa', '1 Chai | 1 Samosa'],
    ['2 cup chai', '2 Chai'],
    ['aadha kilo chini, 20 ka dhaniya', '0.5 Sugar | ₹20 Dhaniya'],
    ['आधा किलो चीनी, 20 का धनिया', '0.5 Sugar | ₹20 Dhaniya'],
    ['आधा किलो चीनी बीस रुपये का धनिया', '0.5 Sugar | ₹20 Dhaniya'],
    ['₹20 dhaniya 250g chini', '₹20 Dhaniya | 0.25 Sugar'],
    ['dedh kilo tur dal ek pav chini', '1.5 Toor Dal | 0.25 Sugar'],
    ['sadhe teen kilo chini, do sau gram dhaniya', '3.5 Sugar | 0.2 Dhaniya'],
    ['1½ kg chini 2 kg 250 g dal', '1.5 Sugar | 2.25 Toor Dal'],
    ['Rs.20 dhaniya .5 kg chini', '₹20 Dhaniya | 0.5 Sugar'],
    ['ek darjan ande', '12 Eggs'],
    ['5 kilo atta', '1 Atta 5kg'],
    ['25 ka parle g', '1 Parle-G 250g'],
    ['2 7 up 3 5 star', '2 7 Up | 3 5 Star'],
    ['2 parle g 250g 1 chai', '2 Parle-G 250g | 1 Chai'],
    ['2 maggi', '2 Maggi 2-Minute Noodles'],
    ['3 maggi 2 chai', '3 Maggi 2-Minute Noodles | 2 Chai'],
    ['2 pav bhaji 4 pav', '2 Pav Bhaji | 4 Pav'],
    ['2 hide and seek', '2 Hide & Seek'],
    ['2 chai 3 jalebi 1 samosa', '2 Chai | 1 Samosa | ? 3 jalebi'],
    ['2 chai 1 litre samosa', '2 Chai | ? 1 litre samosa'],
    ['2 chai 0 samosa', '2 Chai | ? 0 samosa'],
    ['1 chai 2 chinese samosa', '1 Chai | ? 2 chinese samosa'],
  ])('"%s" is %s', async (typed, lines) => expect(await order(shop, typed)).toBe(lines));

  test.each([
    '7 up',
    '7up',
    '5 star',
    'Parle-G 250g',
    'parle g 2',
    'pav bhaji',
    'hide and seek',
    'chai',
    '2 jalebi',
    '8901030865275',
    '',
  ])('"%s" is a search, and no order', async (typed) => expect(await order(shop, typed)).toBeNull());

  test.each([
    ['8901030865275', '8901030865275'],
    ['chini8901030865275', '8901030865275'],
    ['parle g 2508901030865275', '8901030865275'],
    ['chiniXYZ-999', 'XYZ-999'],
    ['dal 520001', '20001'],
    ['chini4006381333931', '4006381333931'],
    ['520001', undefined],
    ['77720001', '77720001'],
    ['parle g 250', undefined],
  ])('Enter after "%s" scans %s', async (typed, code) =>
    expect(await shop.read((db) => findScannedCode(db, shop.businessId, typed))).toBe(code),
  );
});

describe('among packets of several sizes', () => {
  let shop: TestShop;
  beforeAll(async () => {
    shop = await TestShop.open();
    for (const name of ['Sugar', 'Potato']) await shop.addProduct({ name, unit: 'kg', ratePaise: 4000 });
    await shop.addProduct({ name: 'Kaju Katli', unit: '100 g', ratePaise: 9000 });
    for (const [name, rupees] of Object.entries({
      'Madhur Sugar 1kg': 55,
      'Aloo Bhujia 200g': 30,
      'Parle-G 50g': 5,
      'Parle-G 100g': 10,
      'Toor Dal 500 gm': 80,
      'Toor Dal 1 Kg': 150,
      'Jeera 50g': 25,
      'Jeera 100g': 45,
      'Eggs 6 pcs': 42,
      'Eggs 12 pcs': 80,
      'Chicken Masala 100g': 70,
      'Lux Soap 100g': 38,
      'Sting 250ml': 20,
      'Coca-Cola 750ml': 40,
      Banana: 5,
      Samosa: 15,
    }))
      await shop.addProduct({ name, ratePaise: rupees * 100 });
  });

  test.each([
    ['6 ande', '1 Eggs 6 pcs'],
    ['ek darjan ande', '1 Eggs 12 pcs'],
    ['2 packet 500 gram toor dal', '2 Toor Dal 500 gm'],
    ['3 kilo toor dal', '3 Toor Dal 1 Kg'],
    ['2 jeera 100 gram', '2 Jeera 100g'],
    ['jeera 100, chini 2', '1 Jeera 100g | 2 Sugar'],
    ['10 wala parle g', '1 Parle-G 100g'],
    ['teen paanch wale parle g', '3 Parle-G 50g'],
    ['5 wale 2 parle g', '2 Parle-G 50g'],
    ['2 parle g 10 wale', '2 Parle-G 100g'],
    ['2 lux 10 wala parle g', '2 Lux Soap 100g | 1 Parle-G 100g'],
    ['chini 1 kg', '1 Sugar'],
    ['chini 20/-', '₹20 Sugar'],
    ['30 ka aloo', '₹30 Potato'],
    ['250 g kaju katli', '2.5 Kaju Katli'],
    ['two and a half kg sugar', '2.5 Sugar'],
    ['half a kilo sugar, a dozen banana', '0.5 Sugar | 12 Banana'],
    ['two hundred and fifty gram sugar', '0.25 Sugar'],
    ['ek hazar do sau ka chini', '₹1200 Sugar'],
    ['twenty five samosa', '25 Samosa'],
    ['paune kilo chini de do', '0.75 Sugar'],
    ['100 samosa, lux x 2', '100 Samosa | 2 Lux Soap 100g'],
    ['60 packet lux', '60 Lux Soap 100g'],
    ['2 cola', '2 Coca-Cola 750ml'],
  ])('"%s" is %s', async (typed, lines) => expect(await order(shop, typed)).toBe(lines));

  test.each([
    '250 chini',
    'chini 500',
    '20 aloo',
    '250 kaju katli',
    '100 lux',
    '20 ka lux',
    'aadha lux',
    '8 ande',
    '1 kg chicken',
    '7 wala parle g',
  ])('"%s" is not billed as something else', async (unclear) =>
    expect(await order(shop, `1 samosa, ${unclear}`)).toBe(`1 Samosa | ? ${unclear}`),
  );

  test.each([
    ['2 lux', true],
    ['2 kilo chini', true],
    ['2 jeera 50g', true],
    ['2 jeera', false],
    ['2 string', false],
    ['aloo 2 kg chini', false],
  ])('that "%s" needs no second look is %s', async (typed, isCertain) =>
    expect((await read(shop, typed)).lines.every((line) => line.isCertain)).toBe(isCertain),
  );

  test('the packet that the owner chose outlasts more typing', async () => {
    const first = await read(shop, '2 jeera');
    const [{ product, others }] = first.lines;
    const choices = { [choiceKey(first, 0)]: others[0].product.id };
    const [jeera, lux] = withChoices(await read(shop, '3 jeera 1 lux'), choices).lines;
    expect(jeera).toMatchObject({ product: others[0].product, qtyMilli: 3000, others: [{ product }] });
    expect(lux.product.name).toBe('Lux Soap 100g');
  });
});

test('customers are found as they are said, and by phone', async () => {
  const shop = await TestShop.open();
  const { businessId } = shop;
  for (const [name, phone] of [
    ["Maria D'Souza", '9876543210'],
    ['Ramesh', ''],
    ['Rajesh', ''],
    ['सुनीता', ''],
  ]) {
    const customer = { id: shop.newId(), businessId, name, phone, gstin: '', address: '', opening: 0 };
    await shop.write((tx) => saveCustomer(tx, customer, shop.now));
  }
  const find = async (query: string) =>
    (await shop.read((db) => listCustomers(db, { businessId, query }, null))).rows.map(({ name }) => name);
  for (const query of ['dsouza', 'd souza', 'souza', 'desouza', '43210'])
    expect(await find(query)).toEqual(["Maria D'Souza"]);
  for (const query of ['ramesh', 'रमेश', 'rmesh']) expect(await find(query)).toEqual(['Ramesh']);
  expect(await find('sunita')).toEqual(['सुनीता']);
});

test('a bill is found by its phone and its items, but not by scraps of them', async () => {
  const shop = await TestShop.open();
  const lines = [aLine({ name: 'Parle-G 250g' }), aLine({ name: 'Garam Masala' })];
  const { id } = await shop.bill({ customerName: "D'Souza", customerPhone: '9876543210', lines });
  await shop.bill({ customerName: 'Other' });
  const find = async (query: string) =>
    (await shop.read((db) => listBills(db, { businessId: shop.businessId, query }, null))).rows.map(
      (row) => row.id,
    );
  for (const query of [
    'dsouza',
    "d'souza",
    '9876543210',
    '98765 43210',
    'parle-g',
    'parle g 250g',
    'dsouza masala',
  ])
    expect([query, await find(query)]).toEqual([query, [id]]);
  for (const query of ['ram', '54', '250', 'other garam'])
    expect([query, await find(query)]).toEqual([query, []]);
});
