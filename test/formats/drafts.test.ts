// Format 1's drafts did not say whether their place of supply was chosen, nor which version they had copied.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@/data/db/database';
import { listDrafts } from '@/data/sales/drafts';
import { openNodeDriver } from '@test/support/node-driver';
import { noonOn, TestShop } from '@test/support/shop';

const scratch = mkdtempSync(join(tmpdir(), 'drafts-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Saves the one draft of format 1's shop, which is in Maharashtra, after changing the old file by this SQL. */
async function saveOldDraft(change: string) {
  const path = join(mkdtempSync(join(scratch, 'shop-')), 'shop.db');
  copyFileSync(join(__dirname, '1', 'shop.db'), path);
  const driver = openNodeDriver(path);
  await driver.execute(change);
  const [[businessId]] = await driver.query('select companyId from drafts', []);
  const shop = Object.assign(new TestShop(await openDatabase(driver)), {
    businessId,
    now: noonOn('2027-03-31'),
  });
  const [{ draft }] = await shop.read((db) => listDrafts(db, businessId));
  shop.newId = () => 'new';
  return shop.bill(draft).finally(() => shop.database.close());
}

const FOR_KARNATAKA = `update drafts set draft = json_set(draft,
  '$.customerName', 'Sharma', '$.customerGstin', '29ABCDE1234F1ZW', '$.customerAddress', 'Mysuru');`;

test('a sale over the counter to a buyer from another state keeps its CGST', async () => {
  expect(await saveOldDraft(FOR_KARNATAKA)).toMatchObject({ placeOfSupply: '27', igst: 0 });
});

test('a draft from when the business was in the buyer’s state gets IGST', async () => {
  const moved =
    "update sellers set stateCode = '29', gstin = '29AAAAA0000A1ZY' where version = 1 and gstin <> '';";
  expect(await saveOldDraft(FOR_KARNATAKA + moved)).toMatchObject({ placeOfSupply: '29', cgst: 0 });
});

test('a replacement is saved only if it was begun after its bill was last edited', async () => {
  const begunAfterEdit = (ms: number) => `
    update drafts set id = (select substr(time, 1, 8) || '-' || substr(time, 9) || '-7000-8000-000000000000'
      from (select printf('%012x', replacedAt + ${ms}) as time from revisions));
    update drafts set draft = json_set(draft, '$.id', id, '$.parentId', (select billId from revisions),
      '$.customerName', 'Sharma', '$.lines[0].ratePaise', 100000);`;
  await expect(saveOldDraft(begunAfterEdit(-1000))).rejects.toThrow('draftOutdated');
  expect((await saveOldDraft(begunAfterEdit(1000))).status).toBe('final');
});
