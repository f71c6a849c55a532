// Saves bills until it is killed, and prints each one's id once the app would have shown it as saved.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';
import { getSetup } from '@/data/business/businesses';
import { openDatabase } from '@/data/db/database';
import { markBill } from '@/data/money/bill-payments';
import { aLine } from '@test/support/bills';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';

async function write(path: string) {
  const driver = openNodeDriver(path);
  // Often, so that kills land in checkpoints too.
  await driver.execute('PRAGMA wal_autocheckpoint = 50');
  const shop = Object.assign(new TestShop(await openDatabase(driver)), { newId: () => randomUUID() });
  shop.businessId = (await shop.read(getSetup)).business.id;
  for (let count = 0; ; count++) {
    const lines = Array.from({ length: [1, 3, 40][count % 3] }, () => aLine());
    const { id } = await shop.bill({ lines, customerName: 'Ramesh' });
    writeSync(1, `${id}\n`);
    await shop.write((tx) => markBill(tx, id, count % 2 ? 'cash' : 'later', shop));
  }
}

void write(process.argv[2]);
