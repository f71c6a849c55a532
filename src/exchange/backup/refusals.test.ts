import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BACKUP_REFUSALS } from '@/domain/base/errors';
import { openZip } from '@/exchange/zip/zip-reader';
import { checked, dump, exported, fileOf, restore, rewritten, rezipped } from '@test/support/backups';
import { TestShop } from '@test/support/shop';
import { LIMITS } from './format';

let zip: Buffer;
let phone: TestShop;
beforeAll(async () => {
  const shop = await TestShop.open();
  const [{ id, owed }, due] = [await shop.bill(), await shop.bill({ customerName: 'Traders' })];
  await shop.pay(due.id, {});
  await shop.pay(id, { cash: owed });
  zip = await exported(shop.database);
  phone = await TestShop.open({ name: 'Pantry' });
  await phone.bill();
});

const BILLS = 'tables/bills/00001.json';
const edited = (name: string, from: string, to: string) =>
  rezipped(zip, (files) => (files[name] = strToU8(strFromU8(files[name]).replace(from, to))));
const withEach = (table: string, changes: object) =>
  rewritten(zip, table, (rows) => rows.map((row) => ({ ...row, ...changes })));
const withEachBill = (changes: (bill) => object) =>
  rewritten(zip, 'bills', (rows) => rows.map((row) => ({ ...row, ...changes(row) })));

/** Changes the directory's listing of one entry. */
function relisted(name: string, change: (listing: Buffer) => unknown) {
  const copy = Buffer.from(zip);
  change(copy.subarray(copy.lastIndexOf(name) - 46));
  return copy;
}

const inFolder = (folder: string) =>
  Object.entries(unzipSync(zip)).map(([name, bytes]) => [folder + name, bytes]);

test.each<[string, () => Uint8Array, string, object?]>([
  ['an empty file', () => new Uint8Array(), 'backupForeign'],
  ['a spreadsheet', () => strToU8('Name,Price\nTea,15\n'), 'backupForeign'],
  ['another zip', () => zipSync({ 'photo.jpg': Uint8Array.of(1) }), 'backupForeign'],
  [
    "another program's manifest",
    () => zipSync({ 'manifest.json': strToU8('{"version":9}') }),
    'backupForeign',
  ],
  ['half a backup', () => zip.subarray(0, zip.length / 2), 'backupDamaged'],
  ['a backup without its last byte', () => zip.subarray(0, -1), 'backupDamaged'],
  ['a backup without its first byte', () => zip.subarray(1), 'backupDamaged'],
  ['an edited table', () => edited(BILLS, 'TC-0001', 'TC-0009'), 'backupDamaged'],
  ['an edited manifest', () => edited('manifest.json', '2027-01-06', '2027-01-07'), 'backupDamaged'],
  ['a missing table', () => rezipped(zip, (files) => delete files[BILLS]), 'backupDamaged'],
  ['a missing manifest', () => rezipped(zip, (files) => delete files['manifest.json']), 'backupDamaged'],
  [
    'a part larger than listed',
    () => relisted(BILLS, (listing) => listing.writeUInt32LE(9, 24)),
    'backupDamaged',
  ],
  ['a newer format', () => edited('manifest.json', '"version":1', '"version":2'), 'backupNewer'],
  ['a newer schema', () => edited('manifest.json', '"schema":', '"schema":99'), 'backupNewer'],
  ['a huge part', () => relisted(BILLS, (listing) => listing.writeUInt32LE(2 ** 30, 24)), 'backupTooLarge'],
  ['a password', () => relisted(BILLS, (listing) => (listing[8] |= 1)), 'backupLocked'],
  ['two backups', () => zipSync(Object.fromEntries([...inFolder('a/'), ...inFolder('b/')])), 'backupSeveral'],
  [
    'a line without its bill',
    () => rewritten(zip, 'bills', (rows) => rows.slice(0, 1)),
    'backupOrphan',
    { table: 'bill lines', parent: 'bills' },
  ],
  [
    'a bill without its lines',
    () => rewritten(zip, 'bill_lines', (rows) => rows.slice(0, 1)),
    'backupTotals',
    { number: 'TC-0002' },
  ],
  [
    'lines that do not add up',
    () => withEach('bill_lines', { taxable: 1 }),
    'backupTotals',
    { number: 'TC-0001' },
  ],
  [
    'payments that do not add up',
    () => withEach('entries', { amount: 1 }),
    'backupTotals',
    { number: 'TC-0001' },
  ],
  [
    'a grand total that does not add up',
    () => withEach('bills', { grandTotal: 1 }),
    'backupInvalid',
    { table: 'bills' },
  ],
  [
    'a number used twice',
    () => withEach('bills', { number: 'TC-0001' }),
    'backupInvalid',
    { table: 'bills' },
  ],
  [
    'a series behind its bills',
    () => withEach('series', { highestUsed: 1 }),
    'backupInvalid',
    { table: 'series' },
  ],
  ['a subtotal that does not add up', () => withEach('bills', { subtotal: 1 }), 'backupTotals'],
  ['a discount that no line has', () => withEach('bills', { discountTotal: 1 }), 'backupTotals'],
  [
    'a quantity that does not give its amount',
    () => withEach('bill_lines', { qtyMilli: 9000 }),
    'backupTotals',
  ],
  ['a rate that does not give its tax', () => withEach('bill_lines', { gstBp: 4000 }), 'backupTotals'],
  ['CGST on a sale to another state', () => withEach('bills', { interState: 1 }), 'backupTotals'],
  [
    'a draft that is none',
    () =>
      rewritten(zip, 'drafts', () => [
        { id: 'a', companyId: phone.businessId, parked: 1, draft: '{}', updatedAt: 0 },
      ]),
    'backupInvalid',
    { table: 'drafts' },
  ],
  ['a wrong amount owed', () => withEach('bills', { owed: 1 }), 'backupTotals'],
  [
    'a credit without its note',
    () => withEachBill(({ owed }) => ({ credited: 100, owed: owed - 100 })),
    'backupTotals',
  ],
  [
    'a total raised through its round-off',
    () =>
      withEachBill(({ roundOff, grandTotal, owed }) => ({
        roundOff: roundOff + 100,
        grandTotal: grandTotal + 100,
        owed: owed + 100,
      })),
    'backupTotals',
  ],
  ['a wrong balance', () => withEach('customers', { balance: 1 }), 'backupInvalid', { table: 'customers' }],
  [
    'an opening balance that is owed nowhere',
    () => withEach('customers', { opening: 1 }),
    'backupInvalid',
    { table: 'customers' },
  ],
  [
    'a wrong sum to collect',
    () => withEach('receivables', { total: 1 }),
    'backupInvalid',
    { table: 'companies' },
  ],
  [
    'a bill dated 30 February',
    () => withEach('bills', { date: '2027-02-30' }),
    'backupInvalid',
    { table: 'bills' },
  ],
  [
    'a payment without a date',
    () => withEach('entries', { date: '' }),
    'backupInvalid',
    { table: 'entries' },
  ],
  [
    'a number that its series will give again',
    () => withEachBill(({ seq }) => ({ number: `TC-000${seq + 5}` })),
    'backupInvalid',
    { table: 'bills' },
  ],
  ['text for an amount', () => withEach('bill_lines', { gross: 'ten' }), 'backupInvalid'],
  ['broken JSON in a column', () => withEach('bills', { discount: '{' }), 'backupInvalid'],
  ['a picture that is not there', () => withEach('bills', { notes: { image: 'a.png' } }), 'backupInvalid'],
  ['no business', () => rewritten(zip, 'settings', () => []), 'backupInvalid'],
])('%s is refused with its cause, and changes nothing', async (_, make, code, params = {}) => {
  const before = await dump(phone.database);
  await expect(restore(phone.database, make())).rejects.toMatchObject({ code, params });
  expect(await dump(phone.database)).toEqual(before);
});

test('rewriting a table without changing it is no cause for refusal', async () => {
  expect((await checked(phone.database, withEach('bills', {}))).inFile.bills).toBe(2);
});

test.each(['fileBytes', 'entries', 'entryBytes', 'totalBytes'])(
  'beyond the limit on %s nothing is unpacked',
  (limit) =>
    expect(openZip(fileOf(zip), { ...LIMITS, [limit]: 3 })).rejects.toMatchObject({ reason: 'tooLarge' }),
);

test('with any byte changed, a backup is refused or restores just the same', async () => {
  const restored = async (bytes: Uint8Array) => {
    const { database } = await TestShop.open();
    await restore(database, bytes);
    return dump(database);
  };
  const expected = await restored(zip);
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(zip.length - 1)),
      fc.integer({ min: 1, max: 255 }),
      async (at, bits) => {
        const changed = Buffer.from(zip);
        changed[at] ^= bits;
        await restored(changed).then(
          (data) => expect(data).toEqual(expected),
          (error) =>
            expect(BACKUP_REFUSALS.filter((code) => code !== 'backupForeign')).toContain(error.code ?? error),
        );
      },
    ),
    { numRuns: 300 },
  );
});
