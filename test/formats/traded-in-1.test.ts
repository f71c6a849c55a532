// Shops that release 1.0.0 wrote, with refunds, reversals, moves and merges, beside the figures that it showed.
import { readdirSync, readFileSync } from 'node:fs';
import { openDatabase, type Database } from '@/data/db/database';
import { correctEntry, voidEntries } from '@/data/money/correct-entry';
import { listLiveEntries } from '@/data/money/entries';
import { findLedgerFault } from '@/data/money/rebuild';
import { takingsIn } from '@/data/money/takings';
import { totalToCollect } from '@/data/parties/customers';
import { getBill, listRevisions } from '@/data/sales/bills';
import { billView } from '@/documents/views/bill-view';
import { checked, newPhone, NOW, restore, rewritten, unwatched } from '@test/support/backups';
import { NO_PAYEE } from '@test/support/bills';
import { backupOf, fillAsFormat1, TRADED } from '@test/support/format-1';
import { openNodeDriver } from '@test/support/node-driver';

const names = readdirSync(TRADED).flatMap((file) => (file.endsWith('.zip') ? file.slice(0, -4) : []));
const shownBy = (name: string) => JSON.parse(readFileSync(`${TRADED}/${name}.json`, 'utf8'));

function printed(bill) {
  const { number, total, balance } = billView(bill, NO_PAYEE);
  const steps = balance && balance.steps.map(({ value }) => value);
  return { number, total: total.value, steps, due: balance && balance.due.value };
}

function figuresOf(database: Database, { businessId, days }) {
  return database.read(async (db) => {
    const rows = (query: string) => db.driver.query(query, []);
    const figures = { businessId, bills: {}, days: {}, toCollect: await totalToCollect(db, businessId) };
    for (const [id] of await rows('select id from bills')) {
      const bill = await getBill(db, id);
      const earlier = (await listRevisions(db, id)).map((revision) => revision.bill);
      figures.bills[id] = { owed: bill.owed, printed: [bill, ...earlier].map(printed) };
    }
    for (const day of [...Object.keys(days), ...(await rows('select date from entries')).flat()]) {
      const { cash, upi } = await takingsIn(db, businessId, { from: day, to: day });
      figures.days[day] = { cash, upi };
    }
    return { ...figures, balances: Object.fromEntries(await rows('select id, balance from customers')) };
  });
}

async function migrated(name: string) {
  const driver = openNodeDriver();
  await fillAsFormat1(driver, name);
  return openDatabase(driver);
}

test.each(names.filter((name) => name !== 'negative-due'))('%s keeps every figure', async (name) => {
  const [shown, phone] = [shownBy(name), await newPhone()];
  await restore(phone, backupOf(name));
  expect(await figuresOf(phone, shown)).toEqual(shown);
  expect(await figuresOf(await migrated(name), shown)).toEqual(shown);
});

test('a bill that was left with a due below zero gives its customer that much as an advance', async () => {
  const shown = shownBy('negative-due');
  const database = await migrated('negative-due');
  const [id, { owed }] = Object.entries(shown.bills).find(([, bill]) => bill.owed < 0);
  const { customerId } = await database.read((db) => getBill(db, id));
  expect(await figuresOf(database, shown)).toMatchObject({
    days: shown.days,
    bills: { [id]: { owed: 0 } },
    balances: { ...shown.balances, [customerId]: shown.balances[customerId] + owed },
  });
});

test.each(names)('the old payments of %s can be corrected and voided', async (name) => {
  const { businessId } = shownBy(name);
  const database = await migrated(name);
  await database.write(async (tx) => {
    const money = (await listLiveEntries(tx, undefined)).filter(({ method }) => method !== 'settlement');
    const takings = () => takingsIn(tx, businessId, { from: '2027-01-01', to: '2027-12-31' });
    const { cash, upi } = await takings();
    for (const { id } of money) await correctEntry(tx, id, { method: 'card' }, NOW);
    expect(await takings()).toMatchObject({ cash: 0, upi: 0, card: cash + upi });
    await voidEntries(
      tx,
      money.map(({ id }) => id),
      NOW,
    );
    expect((await takings()).card).toBe(0);
    expect(
      await tx.driver.query('select number from bills where paid <> 0 and customerId is null', []),
    ).toEqual([]);
    expect(await findLedgerFault(tx, unwatched)).toBeNull();
  });
});

describe('a backup of format 1 is refused', () => {
  const first = (wanted, changes) => (rows) => {
    const row = rows.find(wanted);
    return rows.map((each) => (each === row ? { ...row, ...changes(row) } : each));
  };
  const any = () => true;
  const oneMore = (column) => (row) => ({ [column]: row[column] + 1 });
  test.each([
    [
      'an earlier version that is not JSON',
      'revisions',
      first(any, () => ({ bill: '{"id":' })),
      'backupInvalid',
    ],
    [
      'an open form that is not JSON',
      'settings',
      first(any, () => ({ interruptedForm: '{' })),
      'backupInvalid',
    ],
    [
      'a changed payment on a bill',
      'payments',
      first((row) => row.billId, oneMore('amount')),
      'backupTotals',
    ],
    [
      'a missing payment',
      'payments',
      (rows) => rows.filter((row) => row !== rows.find((each) => each.billId)),
      'backupTotals',
    ],
    ['a changed receipt', 'payments', first((row) => row.customerId, oneMore('amount')), 'backupInvalid'],
    ['a payment with no date', 'payments', first(any, () => ({ date: 'Monday' })), 'backupInvalid'],
    [
      'half of a move on another day',
      'payments',
      first(
        (row) => row.reason === 'move',
        () => ({ date: '2026-01-01' }),
      ),
      'backupInvalid',
    ],
    ['a changed due', 'bills', first((row) => row.kind === 'bill', oneMore('owed')), 'backupTotals'],
    ['a changed credit', 'bills', first(any, oneMore('credited')), 'backupTotals'],
    ['a changed balance', 'customers', first(any, oneMore('balance')), 'backupInvalid'],
    ['a changed opening balance', 'customers', first(any, oneMore('opening')), 'backupInvalid'],
    ['a changed sum to collect', 'receivables', first(any, oneMore('total')), 'backupInvalid'],
  ])('with %s', async (_, table, change, code) => {
    const zip = rewritten(backupOf('mixed-a'), table, change);
    await expect(checked(await newPhone(), zip)).rejects.toMatchObject({ code });
  });
});
