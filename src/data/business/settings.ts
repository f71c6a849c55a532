import type { Db, Tx } from '@/data/db/database';
import { settings } from '@/data/schema';

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;

const DEFAULTS: Settings = {
  activeBusinessId: null,
  language: null,
  counterMode: false,
  counterModeOffered: false,
  exactTotalsOffered: false,
  savesToProducts: null,
  paper: 'a4',
  printer: null,
  interruptedForm: null,
  shelfCounts: null,
  lastBackupAt: null,
  changesBackedUp: null,
  backupFolder: null,
  appLock: false,
  lastImport: null,
  keptCopies: [],
};

export async function getSettings(db: Db): Promise<Settings> {
  return (await db.select().from(settings).get()) ?? DEFAULTS;
}

export async function changeSettings(tx: Tx, changes: Partial<Settings>): Promise<void> {
  await tx
    .insert(settings)
    .values({ id: 1, ...DEFAULTS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}
