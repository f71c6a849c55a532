// Random days in a shop whose owner also backs up, restores, undoes and deletes, under a clock that wanders.
import { setBackupFolder } from '@/data/backup/backup-folder';
import { deleteCopy, listOnlyInCopy } from '@/data/backup/kept-copies';
import { bringBack, planBringBack } from '@/data/backup/replace';
import { changeSettings, getSettings } from '@/data/business/settings';
import { parkDraft } from '@/data/sales/drafts';
import { cancelBill } from '@/data/sales/save-bill';
import type { Folder } from '@/domain/backup/folder';
import { writeDailyBackup } from '@/exchange/backup/daily-backup';
import { inspectFolder, isBackupDue } from '@/exchange/backup/folder-standing';
import { withBackupImport } from '@/exchange/backup/import-backup';
import { writeBackup } from '@/exchange/backup/write-backup';
import { fileOf, unwatched } from './backups';
import { openLedger } from './ledger';
import { seeded } from './random';

const [MINUTE, DAY] = [60_000, 24 * 60 * 60_000];

/**
 * After each step, `check` gets the shop, the folder's files, every backup that was ever made by its time, and what
 * the owner was told would be `removed` from the books and lost `forGood`.
 */
export async function liveRestoringDays(seed, steps, check) {
  const random = seeded(seed);
  const shop = await openLedger();
  const customerId = await shop.customer('Asha');
  const [inFolder, made, cancelled, done] = [new Map(), new Map(), new Set(), new Set()];
  const settings = () => shop.read(getSettings);

  async function collect(produce) {
    const parts = [];
    await produce((bytes) => parts.push(Buffer.from(bytes)));
    made.set(shop.now, Buffer.concat(parts));
    return made.get(shop.now);
  }

  const folder: Folder = {
    has: async (id) => inFolder.has(id),
    listZips: async () => [...inFolder.keys()].map((name) => ({ id: name, name })),
    add: async (name, produce) => (inFolder.set(name, await collect(produce)), name),
    reading: (id, work) => work(fileOf(inFolder.get(id))),
    remove: async (id) => void inFolder.delete(id),
  };
  if (seed % 2) await shop.write((tx) => setBackupFolder(tx, { place: 'card', name: 'Backups' }));

  async function anyCopy() {
    const { keptCopies } = await settings();
    return keptCopies.length > 0 && random.pick([keptCopies[0], ...keptCopies]);
  }

  const actions = {
    sell: async () => void (await shop.bill()),
    receive: async () => void (await shop.receive(customerId, random.between(1, 500))),
    addProduct: async () => void (await shop.addProduct({ name: `Item ${shop.newId().slice(-4)}` })),
    async cancel() {
      const live = await shop.read((db) =>
        db.driver.query(`select id from bills where status = 'final'`, []),
      );
      // Cancelling it again after a restore would be two changes that leave the same trace.
      const id = live.flat().find((each) => !cancelled.has(each));
      if (!id) return false;
      cancelled.add(id);
      await shop.write((tx) => cancelBill(tx, id, shop));
    },
    async park() {
      const draft = await shop.draft();
      await shop.write((tx) => parkDraft(tx, shop.businessId, draft, shop.now));
    },
    async export() {
      let covered;
      await collect(
        async (write) => (covered = await writeBackup(shop.database, write, shop.now, unwatched)),
      );
      await shop.write((tx) => changeSettings(tx, covered));
    },
    async daily() {
      const { backupFolder } = await settings();
      if (!backupFolder) return;
      const standing = await inspectFolder(shop.database, folder);
      if (isBackupDue(standing, backupFolder.written.at(-1), 'idle', shop.now))
        await writeDailyBackup(shop.database, folder, shop, unwatched);
    },
    async restore() {
      if (made.size === 0) return false;
      return withBackupImport(
        shop.database,
        () => shop.now,
        async (checkFile) => {
          const { losses, replace } = await checkFile(fileOf(random.pick([...made.values()])), unwatched);
          await replace(unwatched);
          return { removed: losses.removed, forGood: losses.forGood?.changes };
        },
      );
    },
    async undo() {
      const copy = await anyCopy();
      if (!copy) return false;
      const plan = await planBringBack(shop.database, copy.file);
      await bringBack(shop.database, { file: copy.file, plan, now: shop.now }, unwatched);
      return { removed: plan.removed };
    },
    async deleteCopy() {
      const copy = random.chance(40) && (await anyCopy());
      if (!copy) return false;
      const forGood = await listOnlyInCopy(shop.database, copy.file);
      await deleteCopy(shop.database, copy.file);
      return { forGood };
    },
  };

  const often = ['sell', 'sell', 'receive', 'daily', 'restore', 'restore', ...Object.keys(actions)];
  for (let step = 0; step < steps; step++) {
    shop.now += random.between(1, 180) * MINUTE + 1;
    if (random.chance(10)) shop.now += random.pick([-3, -1, 1, 400]) * DAY;
    const name = random.pick(often);
    const told = await actions[name]();
    if (told !== false) done.add(name);
    await check({ shop, inFolder, made, name, step: `seed ${seed}, step ${step}: ${name}`, ...told });
  }
  return { untried: Object.keys(actions).filter((name) => !done.has(name)) };
}
