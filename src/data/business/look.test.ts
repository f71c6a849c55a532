import { openDatabase } from '@/data/db/database';
import { getBill, listRevisions } from '@/data/sales/bills';
import { correctBill } from '@/data/sales/save-bill';
import { bills, revisions } from '@/data/schema';
import { fillAsFormat1 } from '@test/support/format-1';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { chooseLook, keepLanguageOfOldBills } from './look';

const BOXED = { layout: 'boxed', colour: 'blue' } as const;

test('a saved bill keeps its look and its language, also through a correction', async () => {
  const shop = Object.assign(await TestShop.open(), { language: 'hi' });
  const first = await shop.bill();
  await shop.write((tx) => chooseLook(tx, shop.businessId, BOXED));
  await shop.changeBusiness({ billLanguage: 'en' });
  const second = await shop.bill();
  await shop.write((tx) => correctBill(tx, first.id, { customerGstin: '', codes: ['0902'] }, shop.now));

  const kept = { layout: 'standard', colour: 'green', language: 'hi' };
  expect(await shop.get(first.id)).toMatchObject(kept);
  expect(await shop.read((db) => listRevisions(db, first.id))).toMatchObject([{ bill: kept }]);
  expect(second).toMatchObject({ ...BOXED, language: 'en' });
  expect(await shop.creditNote(first.id, [{ qtyMilli: 1000 }])).toMatchObject({ ...BOXED, language: 'en' });
});

test.each([
  { business: `'hi'`, app: `'en'`, phone: 'en' },
  { business: 'null', app: `'hi'`, phone: 'en' },
  { business: 'null', app: 'null', phone: 'hi' },
])('bills of format 1 stay in the Hindi that they printed in (%j)', async ({ business, app, phone }) => {
  const driver = openNodeDriver();
  await fillAsFormat1(driver, 'mixed-a');
  await driver.execute(
    `update companies set billLanguage = ${business}; update settings set language = ${app}`,
  );
  const database = await openDatabase(driver);
  for (const language of [phone, 'en'])
    await database.exclusive((db) => keepLanguageOfOldBills(db, language));

  const [saved, earlier] = await database.read(async (db) => [
    await Promise.all((await db.select().from(bills)).map(({ id }) => getBill(db, id))),
    (await db.select().from(revisions)).map(({ bill }) => bill),
  ]);
  expect(earlier).not.toEqual([]);
  for (const bill of [...saved, ...earlier])
    expect(bill).toMatchObject({ layout: 'standard', colour: 'green', language: 'hi' });
});
