import { getSetup } from '@/data/business/businesses';
import { largeJumpOf, nextAfter, parseLastNumber } from '@/domain/backup/last-number';
import { lastNumbersForm } from '@/domain/backup/last-number-form';
import { dayInIndia } from '@/domain/base/dates';
import { attempt } from '@/domain/base/errors';
import { withBackupImport } from '@/exchange/backup/import-backup';
import { exported, fileOf, newPhone, replaceWith, restore, undo, unwatched } from '@test/support/backups';
import { fieldErrors } from '@test/support/refusal';
import { noonOn, TestShop } from '@test/support/shop';
import { countChangesNotBackedUp } from './changes';
import { answerLastNumbers, listAskedSeries } from './last-numbers';

/** Backed up after TC-0002, on 3 January, and now at TC-0004. */
async function shopWithOlderBackup() {
  const shop = await TestShop.open();
  shop.now = noonOn('2027-01-03');
  const [first] = [await shop.bill(), await shop.bill()];
  const zip = await exported(shop.database);
  shop.now = noonOn('2027-01-06');
  await shop.bill();
  await shop.bill();
  return { shop, zip, first };
}

async function onNewPhone({ businessId, newId }: TestShop, zip: Uint8Array) {
  const moved = Object.assign(new TestShop(await newPhone()), { businessId, newId });
  await replaceWith(moved.database, zip);
  return moved;
}

const asked = (shop: TestShop) => shop.read((db) => listAskedSeries(db, dayInIndia(shop.now)));
const awaits = async (shop: TestShop) => (await shop.read(getSetup)).awaitsLastNumber;

function answer(shop: TestShop, last: number | null) {
  const said = last === null ? [] : [{ businessId: shop.businessId, name: 'TC-', last }];
  return shop.write((tx) => answerLastNumbers(tx, said, dayInIndia(shop.now)));
}

test('a new phone numbers nothing until the owner has answered, and goes on after the answer', async () => {
  const { shop, zip, first } = await shopWithOlderBackup();
  const moved = await onNewPhone(shop, zip);
  for (const numbering of [
    () => moved.bill(),
    () => moved.bill({ kind: 'estimate' }),
    () => moved.creditNote(first.id, [{ qtyMilli: 1000 }]),
  ]) {
    await expect(numbering()).rejects.toMatchObject({ code: 'lastNumberUnanswered' });
  }
  const series = await asked(moved);
  expect(series[0]).toMatchObject({ name: 'TC-', last: 2, date: '2027-01-03' });

  const form = lastNumbersForm(series.slice(0, 1));
  for (const last0 of ['0', '4.5', 'XY-0004'])
    expect(fieldErrors(form, { last0 })).toEqual({ last0: 'lastNumberInvalid' });
  expect(fieldErrors(form, { last0: '' })).toEqual({ last0: 'required' });
  for (const last0 of ['4', ' ४ ', 'tc-0004']) expect(form.parse({ last0 })).toMatchObject([{ last: 4 }]);
  await answer(moved, 4);
  expect((await moved.bill()).number).toBe('TC-0005');
  expect(await asked(moved)).toEqual([]);
});

test('where the next number was set to 501, the question and the promise use it, and 3 leads to 503', async () => {
  const shop = await TestShop.open({ nextNumber: 501 });
  const moved = await onNewPhone(shop, await exported(shop.database));
  const [bills] = await asked(moved);
  expect([bills.last, nextAfter(bills, null), nextAfter(bills, 503)]).toEqual([0, 501, 504]);
  expect(attempt(() => parseLastNumber('3', bills))).toMatchObject({
    code: 'lastNumberTooLow',
    params: { first: 'TC-0501', lastNumber: 'TC-0503', last: 503 },
  });
  expect([largeJumpOf(bills, 503), largeJumpOf(bills, 5003)]).toEqual([null, 4503]);
  await answer(moved, 5003);
  await answer(moved, null);
  expect((await moved.bill()).number).toBe('TC-0501');
});

test('4000 for 4 can be put right until a bill is made, whatever else is done meanwhile', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const moved = await onNewPhone(shop, zip);
  await answer(moved, 4000);
  await moved.changeBusiness({ phone: '9876543210' });
  await moved.bill({ kind: 'estimate' });
  await replaceWith(moved.database, zip);
  expect((await asked(moved))[0]).toMatchObject({ lastSaid: 4000 });
  await answer(moved, 4);
  await undo(moved.database);
  expect((await moved.bill()).number).toBe('TC-0005');
  await answer(moved, 2);
  expect((await moved.bill()).number).toBe('TC-0006');
});

test('an answer is a change only if it moves a number, and its backup carries it', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const moved = await onNewPhone(shop, zip);
  await answer(moved, null);
  expect(await moved.read(countChangesNotBackedUp)).toBe(0);
  await answer(moved, 4);
  expect(await moved.read(countChangesNotBackedUp)).toBe(1);
  const third = await onNewPhone(shop, await exported(moved.database));
  await answer(third, null);
  expect((await third.bill()).number).toBe('TC-0005');
});

test('neither a second import nor its Undo gets round the question', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const moved = await onNewPhone(shop, zip);
  await replaceWith(moved.database, zip);
  expect(await awaits(moved)).toBe(true);
  await undo(moved.database);
  expect(await awaits(moved)).toBe(true);
});

test('the phone that made the bills is not asked, and a spare one that holds an earlier backup is', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const spare = await onNewPhone(shop, zip);
  await answer(spare, null);
  await replaceWith(spare.database, await exported(shop.database));
  expect([await awaits(spare), (await asked(spare))[0].last]).toEqual([true, 4]);
  await replaceWith(shop.database, zip);
  expect(await asked(shop)).toEqual([]);
});

test('one question covers every business, and every series that can have been used, in the old year and the new', async () => {
  const shop = await TestShop.open({ restartEachApril: true });
  await shop.bill();
  await shop.addBusiness({ name: 'Pantry', billPrefix: 'P' });
  const [phone, file] = [await newPhone(), fileOf(await exported(shop.database))];
  await withBackupImport(
    phone,
    () => noonOn('2027-04-01'),
    async (check) => (await check(file, unwatched)).replace(unwatched),
  );
  const series = await phone.read((db) => listAskedSeries(db, '2027-04-01'));
  expect(series.map(({ kind, name, last }) => `${kind} ${name}${last}`)).toEqual([
    'bill TC-26-1',
    'bill TC-27-0',
    'creditNote TC-CN-0',
    'estimate TC-ES-0',
    'challan TC-DC-0',
    'bill P-0',
    'creditNote P-CN-0',
    'estimate P-ES-0',
    'challan P-DC-0',
  ]);
});

test('a business’s numbers are remembered while another’s backup is in its place', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const other = new TestShop(await newPhone());
  other.newId();
  await other.addBusiness({ name: 'Pantry', gstin: '29ABCDE1234F1ZW', stateCode: '29' });
  await restore(shop.database, await exported(other.database));
  await restore(shop.database, zip);
  expect((await shop.bill()).number).toBe('TC-0005');
});

test('numbers used by the same business, set up again before the import, are not used twice', async () => {
  const { shop, zip } = await shopWithOlderBackup();
  const again = Object.assign(new TestShop(await newPhone()), { newId: shop.newId });
  again.businessId = await again.addBusiness({ nextNumber: 7 });
  await again.bill();
  await restore(again.database, zip);
  again.businessId = shop.businessId;
  expect((await again.bill()).number).toBe('TC-0008');
});
