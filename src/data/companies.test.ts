import { UNREGISTERED } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import {
  archiveCompany,
  deleteCompany,
  getArtwork,
  getPayee,
  getShop,
  listCompanies,
  switchCompany,
} from './companies';
import { images } from './schema';

const PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
const activeId = async (shop) => (await shop.read(getShop)).company?.id;

test('each company has its own numbers, and a new one becomes active', async () => {
  const shop = await TestShop.open();
  await shop.bill();
  shop.companyId = await shop.addCompany({ ...UNREGISTERED, billPrefix: '' });
  expect(await activeId(shop)).toBe(shop.companyId);
  expect((await shop.bill()).number).toBe('0001');
});

test('a next number that would repeat one is refused, under an old prefix too', async () => {
  const shop = await TestShop.open({ nextNumber: 41 });
  await shop.bill();
  const used = { code: 'nextNumberUsed', field: 'nextNumber', params: { number: 'TC-0041', next: 42 } };
  await expect(shop.changeCompany({ nextNumber: 1 })).rejects.toMatchObject(used);
  await shop.changeCompany({ billPrefix: 'AB', nextNumber: 1 });
  expect((await shop.bill()).number).toBe('AB-0001');
  await expect(shop.changeCompany({ billPrefix: 'TC' })).rejects.toMatchObject(used);
});

test('two companies with one GSTIN cannot share a prefix, even one given up', async () => {
  const shop = await TestShop.open();
  await expect(shop.addCompany()).rejects.toMatchObject({ code: 'prefixShared' });
  await shop.bill();
  await shop.changeCompany({ billPrefix: 'AB' });
  await expect(shop.addCompany()).rejects.toMatchObject({ code: 'prefixShared' });
  await shop.addCompany({ billPrefix: 'XY' });
  expect(await shop.read(listCompanies)).toHaveLength(2);
});

test('a company with bills is archived, not deleted, and never the last', async () => {
  const shop = await TestShop.open();
  const first = shop.companyId;
  await shop.bill();
  await expect(shop.write((tx) => deleteCompany(tx, first))).rejects.toMatchObject({
    code: 'companyHasBills',
  });
  await expect(shop.write((tx) => archiveCompany(tx, first))).rejects.toMatchObject({ code: 'lastCompany' });

  const second = await shop.addCompany({ billPrefix: 'B' });
  await shop.write((tx) => switchCompany(tx, first));
  await shop.write((tx) => archiveCompany(tx, first));
  expect(await activeId(shop)).toBe(second);
  await expect(shop.write((tx) => deleteCompany(tx, second))).rejects.toMatchObject({ code: 'lastCompany' });

  await shop.write((tx) => switchCompany(tx, first));
  await shop.write((tx) => deleteCompany(tx, second));
  expect(await shop.read(listCompanies)).toMatchObject([{ id: first, archived: false }]);
});

test('deleting the only company returns to the first run', async () => {
  const shop = await TestShop.open({ qrImage: PIXEL });
  await shop.addProduct();
  await shop.write((tx) => deleteCompany(tx, shop.companyId));
  expect(await activeId(shop)).toBeUndefined();
});

test.each([
  ['missing', 'delete from images'],
  ['cut short', 'update images set dataUri = substr(dataUri, 1, 60)'],
])('a QR that is %s is left off bills and flagged', async (_, damage) => {
  const shop = await TestShop.open({ qrImage: PIXEL });
  const qr = async () => [
    (await shop.read((db) => getPayee(db, shop.companyId))).qrImage,
    (await shop.read(listCompanies))[0].qrLost,
  ];
  expect(await qr()).toEqual([PIXEL, false]);
  await shop.write((tx) => tx.driver.execute(damage));
  expect(await qr()).toEqual([null, true]);
  await shop.changeCompany({ qrImage: PIXEL });
  expect(await qr()).toEqual([PIXEL, false]);
});

test('a bill keeps the logo and signature of its day, and each picture is stored once', async () => {
  const other = PIXEL.replace('AAAA', 'AAAB');
  const shop = await TestShop.open({ logo: PIXEL, signature: other });
  const first = await shop.bill();
  await shop.changeCompany({ phone: '9876543210' });
  await shop.changeCompany({ logo: other, signature: null });
  const second = await shop.bill();
  expect(
    await shop.read((db) => Promise.all([first, second].map(({ seller }) => getArtwork(db, seller)))),
  ).toEqual([
    { logo: PIXEL, signature: other },
    { logo: other, signature: null },
  ]);
  expect(await shop.read((db) => db.$count(images))).toBe(3);
});
