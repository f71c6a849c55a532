import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bills } from '@/data/schema';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';

let folder: string;
let shop: TestShop;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'snapshot-'));
  shop = await TestShop.open({}, openNodeDriver(join(folder, 'shop')));
  await shop.bill();
});
afterEach(async () => {
  await shop.database.close();
  rmSync(folder, { recursive: true });
});

const countInSnapshot = () => shop.database.snapshot(async (copy) => copy.$count(bills));

test('a bill is saved while a snapshot is read, and the snapshot does not see it', async () => {
  const seen = await shop.database.snapshot(async (copy) => {
    await shop.bill();
    return copy.$count(bills);
  });
  expect(seen).toBe(1);
  expect(await Promise.all([countInSnapshot(), countInSnapshot()])).toEqual([2, 2]);
});

test('its file is deleted after a failure, and one left by a killed app is no obstacle', async () => {
  await expect(shop.database.snapshot(() => Promise.reject(new Error('Cancelled')))).rejects.toThrow(
    'Cancelled',
  );
  expect(readdirSync(folder).filter((name) => name.includes('scratch'))).toEqual([]);
  writeFileSync(join(folder, 'shop-scratch'), 'half of a database');
  expect(await countInSnapshot()).toBe(1);
});
