import { reviseBill } from '@/data/sales/save-bill';
import { images, sellers } from '@/data/schema';
import { draftOf } from '@/domain/sales/draft';
import { UNREGISTERED } from '@test/support/bills';
import { openLedger } from '@test/support/ledger';
import { TestShop } from '@test/support/shop';
import {
  archiveBusiness,
  deleteBusiness,
  getArtwork,
  getBusinessForEditing,
  getPayee,
  getSetup,
  listBusinesses,
  switchBusiness,
} from './businesses';

const PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
const activeId = async (shop) => (await shop.read(getSetup)).business?.id;

test('each business has its own numbers, and a new one becomes active', async () => {
  const shop = await TestShop.open();
  await shop.bill();
  shop.businessId = await shop.addBusiness({ ...UNREGISTERED, billPrefix: '' });
  expect(await activeId(shop)).toBe(shop.businessId);
  expect((await shop.bill()).number).toBe('0001');
});

test('a next number that would repeat one is refused, under an old prefix too', async () => {
  const shop = await TestShop.open({ nextNumber: 41 });
  await shop.bill();
  const used = { code: 'nextNumberUsed', field: 'nextNumber', params: { number: 'TC-0041', next: 42 } };
  await expect(shop.changeBusiness({ nextNumber: 1 })).rejects.toMatchObject(used);
  await expect(shop.changeBusiness({ nextNumber: 41 })).rejects.toMatchObject(used);
  await shop.changeBusiness({ billPrefix: 'AB', nextNumber: 1 });
  expect((await shop.bill()).number).toBe('AB-0001');
  await expect(shop.changeBusiness({ billPrefix: 'TC' })).rejects.toMatchObject(used);
});

test('two businesses with one GSTIN cannot share a prefix, even one given up', async () => {
  const shop = await TestShop.open();
  await expect(shop.addBusiness()).rejects.toMatchObject({ code: 'prefixShared' });
  await shop.bill();
  await shop.changeBusiness({ billPrefix: 'AB' });
  await expect(shop.addBusiness()).rejects.toMatchObject({ code: 'prefixShared' });
  await shop.addBusiness({ billPrefix: 'XY' });
  expect(await shop.read(listBusinesses)).toHaveLength(2);
});

test('a business with bills is archived, not deleted, and never the last', async () => {
  const shop = await TestShop.open();
  const first = shop.businessId;
  await shop.bill();
  await expect(shop.write((tx) => deleteBusiness(tx, first))).rejects.toMatchObject({
    code: 'businessHasBooks',
  });
  await expect(shop.write((tx) => archiveBusiness(tx, first))).rejects.toMatchObject({
    code: 'lastBusiness',
  });

  const second = await shop.addBusiness({ billPrefix: 'B' });
  await shop.write((tx) => switchBusiness(tx, first));
  await shop.write((tx) => archiveBusiness(tx, first));
  expect(await activeId(shop)).toBe(second);
  await expect(shop.write((tx) => deleteBusiness(tx, second))).rejects.toMatchObject({
    code: 'lastBusiness',
  });

  await shop.write((tx) => switchBusiness(tx, first));
  await shop.write((tx) => deleteBusiness(tx, second));
  expect(await shop.read(listBusinesses)).toMatchObject([{ id: first, archived: false }]);
});

test('deleting the only business returns to the first run', async () => {
  const shop = await TestShop.open({ qrImage: PIXEL });
  await shop.addProduct();
  await shop.write((tx) => deleteBusiness(tx, shop.businessId));
  expect(await activeId(shop)).toBeUndefined();
});

test.each([
  ['missing', 'delete from images'],
  ['cut short', 'update images set dataUri = substr(dataUri, 1, 60)'],
])('a QR that is %s is left off bills and flagged', async (_, damage) => {
  const shop = await TestShop.open({ qrImage: PIXEL });
  const qr = async () => [
    (await shop.read((db) => getPayee(db, shop.businessId))).qrImage,
    (await shop.read(listBusinesses))[0].qrLost,
  ];
  expect(await qr()).toEqual([PIXEL, false]);
  await shop.write((tx) => tx.driver.execute(damage));
  expect(await qr()).toEqual([null, true]);
  await shop.changeBusiness({ qrImage: PIXEL });
  expect(await qr()).toEqual([PIXEL, false]);
});

test('a bill keeps the logo and signature of its day, and each picture is stored once', async () => {
  const other = PIXEL.replace('AAAA', 'AAAB');
  const shop = await TestShop.open({ logo: PIXEL, signature: other });
  const first = await shop.bill();
  await shop.changeBusiness({ phone: '9876543210' });
  await shop.changeBusiness({ logo: other, signature: null });
  const second = await shop.bill();
  expect(
    await shop.read((db) => Promise.all([first, second].map(({ seller }) => getArtwork(db, seller)))),
  ).toEqual([
    { logo: PIXEL, signature: other },
    { logo: other, signature: null },
  ]);
  expect(await shop.read((db) => db.$count(images))).toBe(3);
});

test('fifty logos and signatures with no bills leave only the last of each', async () => {
  const shop = await TestShop.open({ qrImage: PIXEL });
  for (let round = 10; round < 60; round++) {
    const picture = PIXEL.replace('AAAA', `AA${round}`);
    await shop.changeBusiness({ logo: picture, signature: picture });
  }
  expect(await shop.read(async (db) => [await db.$count(images), await db.$count(sellers)])).toEqual([3, 1]);
});

test('an earlier version of an edited bill keeps its logo', async () => {
  const shop = await TestShop.open({ logo: PIXEL });
  const bill = await shop.bill();
  await shop.changeBusiness({ logo: PIXEL.replace('AAAA', 'AAAB') });
  await shop.write((tx) => reviseBill(tx, { ...draftOf(bill), notes: 'Edited' }, shop));
  await shop.changeBusiness({ logo: null });
  expect((await shop.read((db) => getArtwork(db, bill.seller))).logo).toBe(PIXEL);
});

test('a business with a customer and no bills can only be archived', async () => {
  const shop = await openLedger();
  await shop.receive(await shop.customer('Asha'), 50);
  await expect(shop.write((tx) => deleteBusiness(tx, shop.businessId))).rejects.toMatchObject({
    code: 'businessHasBooks',
  });
  expect((await shop.read((db) => getBusinessForEditing(db, shop.businessId, shop.now))).hasBooks).toBe(true);
});
