import { readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { act, screen } from 'expo-router/testing-library';
import migrations from '@/data/db/migrations.json';
import { phone } from '@test/fakes/phone';
import { databasePath, limitPages } from '@test/fakes/sqlite';
import { exported } from '@test/support/backups';
import { damageTable } from '@test/support/damage';
import { button, launch, launchShop, press, relaunch, sees, tap, type } from '../app';

const mockBroken = new Set<string>();
function mockBreakable(module: string, name: string) {
  const actual = jest.requireActual(module);
  return {
    ...actual,
    [name](props) {
      if (mockBroken.has(name)) throw new Error(`${name} broke`);
      return actual[name](props);
    },
  };
}
jest.mock('@/features/editor/total', () => mockBreakable('@/features/editor/total', 'Total'));
jest.mock('@/features/shell/sheet-guard', () => mockBreakable('@/features/shell/sheet-guard', 'SheetGuard'));

const path = () => databasePath('paperless-billing.db');

/** Backed up at TC-0001 and closed at TC-0002. The app starts again after `change`. Gives the changed file. */
async function restartAfter(change: () => unknown): Promise<Buffer> {
  const shop = await launchShop(1);
  phone.document = { name: 'backup.zip', bytes: await exported(shop.database) };
  // A bill without a language is given one at the next start, which would change the file.
  await Object.assign(shop, { language: 'en' }).bill();
  screen.unmount();
  await act(() => jest.advanceTimersByTimeAsync(100));
  await shop.database.close();
  change();
  const changed = readFileSync(path());
  await launch();
  return changed;
}

async function billTea(number: string) {
  await tap('New bill', 'Add Masala Tea', 'Save');
  await sees(number);
}

const spoilHeader = () => writeFileSync(path(), readFileSync(path()).fill(7, 0, 100));

test('a full database says so, and the bill on the screen is saved once there is room', async () => {
  const shop = await launchShop();
  await tap('New bill', 'Add Masala Tea', 'Add Masala Tea');
  limitPages(1);
  // These use up the room that is left in the file's pages.
  let saved = 0;
  await expect(async () => {
    for (; ; saved++) await shop.bill();
  }).rejects.toMatchObject({ code: 'storageFull' });

  await tap('Save');
  await sees(/free some space/);
  await button('Quantity of Masala Tea: 2');
  await relaunch();
  limitPages(1_000_000);
  await tap('New bill');
  await button('Quantity of Masala Tea: 2');
  await tap('Save');
  await sees(`TC-${String(saved + 1).padStart(4, '0')}`);
});

test('a file that is no database is explained, and stays as it is through a restore', async () => {
  const damaged = await restartAfter(spoilHeader);
  await sees('Your data is damaged');
  await tap('Try again', 'Repair', 'Import backup', 'Replace all data', 'Yes, I made more');
  await type({ 'Last number used': '2' });
  await tap('Done');
  await billTea('TC-0003');
  await relaunch();
  await sees(/TC-0003/, /TC-0001/);
  expect(readFileSync(path()).equals(damaged)).toBe(true);
});

test('an owner without a backup can start again, and the damaged file stays', async () => {
  const damaged = await restartAfter(spoilHeader);
  await tap('Repair', 'I have no backup', 'Start again');
  await button('Create your business');
  expect(readFileSync(path()).equals(damaged)).toBe(true);
});

test('damage that a screen meets is explained, Try again leads away from it, and a restore repeats no number', async () => {
  await restartAfter(() => damageTable(path(), 'bill_lines'));
  await tap(/TC-0002/);
  await sees('Your data is damaged');
  await tap('Try again', /TC-0002/, 'Repair');
  await sees('It could not be repaired');
  await tap('Import backup', 'Replace all data');
  await billTea('TC-0003');
});

test('a damaged index is repaired with no bill lost, and the damaged file stays', async () => {
  const damaged = await restartAfter(() => damageTable(path(), 'bills_by_date'));
  await tap('Repair');
  await sees(/TC-0002/, /TC-0001/);
  await billTea('TC-0003');
  expect(readFileSync(path()).equals(damaged)).toBe(true);
});

test('a newer database asks for an update, and stays as it is through a restore', async () => {
  const newer = await restartAfter(() => new Database(path()).exec('PRAGMA user_version = 999').close());
  await sees('Update the app', /cannot go back to this data/);
  await tap('Import backup', 'Replace all data');
  await billTea('TC-0003');
  expect(readFileSync(path()).equals(newer)).toBe(true);
});

describe('an update', () => {
  afterEach(() => void migrations.pop());

  test('waits for room for its snapshot, which holds the data as it was', async () => {
    await restartAfter(() => {
      migrations.push([`update bills set notes = 'migrated';`]);
      phone.diskFull = true;
    });
    await sees(/too full to open your bills/);
    phone.diskFull = false;
    await tap('Try again');
    await sees(/TC-0002/);
    const notesIn = (file) => {
      const database = new Database(databasePath(file));
      const notes = database.prepare('select notes from bills').pluck().all();
      database.close();
      return notes;
    };
    expect(notesIn('paperless-billing.db')).toEqual(['migrated', 'migrated']);
    expect(notesIn('paperless-billing-before-update.db')).toEqual(['', '']);
  });

  test('whose migration fails leaves the data for the update that fixes it', async () => {
    await restartAfter(() => migrations.push(['update bills set grandTotal = -1;']));
    await sees('Your bills could not be opened');
    migrations.splice(-1, 1, ['select 1;']);
    await tap('Try again');
    await sees(/TC-0002/);
  });
});

describe('a crash', () => {
  // React reports each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => {
    mockBroken.clear();
    jest.mocked(console.error).mockRestore();
  });

  async function crashEditor() {
    await launchShop();
    await tap('New bill', 'Add Masala Tea');
    mockBroken.add('Total');
    await tap('Add Masala Tea');
    await sees('Something went wrong', 'Cause: Total broke');
    mockBroken.clear();
  }

  test('of the editor keeps the bill for Try again', async () => {
    await crashEditor();
    await tap('Try again');
    await button('Quantity of Masala Tea: 1');
  });

  test('of the editor can be left, and its bill becomes a draft', async () => {
    await crashEditor();
    await tap('Go to Bills');
    await sees(/kept as a draft/, 'Draft');
    await billTea('TC-0001');
  });

  test('outside the screens starts the app over', async () => {
    await launchShop(1);
    mockBroken.add('SheetGuard');
    await relaunch();
    await sees('Cause: SheetGuard broke');
    mockBroken.clear();
    await tap('Try again');
    await press('tab', 'Bills');
    await billTea('TC-0002');
  });
});

test('when only the drafts are damaged, Repair brings every bill back and says what is gone', async () => {
  await restartAfter(() => damageTable(path(), 'drafts'));
  await tap('Repair');
  await sees('Your drafts could not be read, and are gone.');
  await tap('Open my bills');
  await sees(/TC-0002/, /TC-0001/);
});

test('a repair leaves data that was set aside behind only when the owner says so', async () => {
  await restartAfter(() => {
    damageTable(path(), 'settings');
    writeFileSync(databasePath('paperless-billing-kept-a.db'), Buffer.alloc(4096, 7));
  });
  await tap('Repair', 'Open my bills');
  await sees('Go on without your earlier data?', /Data whose date cannot be read/);
  await tap('Try again', 'Go on without it');
  await sees(/TC-0002/, /TC-0001/);
});

test('data that was set aside can be brought back after a restore, though its database would not open', async () => {
  const shop = await launchShop(1);
  phone.document = { name: 'backup.zip', bytes: await exported(shop.database) };
  await shop.bill();
  await press('tab', 'Settings');
  await tap('Import backup', 'Replace all data');
  await sees('Backup restored');
  screen.unmount();
  await act(() => jest.advanceTimersByTimeAsync(100));
  await shop.database.close();
  spoilHeader();
  await launch();
  await tap('Repair', 'Import backup', 'Replace all data', 'No, that was the last');
  await press('tab', 'Settings');
  await tap(/^Bring back the data of/, 'Bring back earlier data');
  await press('tab', 'Bills');
  await sees(/TC-0002/);
});
