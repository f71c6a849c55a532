import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SideFile } from '@/data/db/driver';
import type { PickedFolder } from '@/domain/backup/folder';
import type { InterruptedForm } from '@/domain/business/business';
import { PAPERS } from '@/domain/sales/paper';
import type { Printer } from '@/domain/sales/printer';
import { businesses } from './business';
import { flag } from './columns';

/** What Undo needs. It is about this phone's files, so no backup carries it. */
export interface LastImport {
  at: number;
  /** Holds the data that was replaced. */
  keptIn: SideFile;
  /** False on a phone that had no business yet. */
  replacedData: boolean;
  /** Bills with a higher `serial` were made afterwards. */
  lastEntry: number;
}

/** Where this installation writes its daily backup, and which files there are its own. */
export interface BackupFolder extends PickedFolder {
  /** Those that were read back whole, in the order of writing. */
  written: { id: string; at: number }[];
  /** The name of a file that was begun and not read back. */
  unfinished: string | null;
}

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    activeBusinessId: text('activeCompanyId').references(() => businesses.id, { onDelete: 'set null' }),
    /** Null follows the phone. */
    language: text(),
    counterMode: flag(),
    /** Each offer is made once. */
    counterModeOffered: flag(),
    exactTotalsOffered: flag(),
    paper: text({ enum: PAPERS }).notNull(),
    printer: text({ mode: 'json' }).$type<Printer>(),
    interruptedForm: text({ mode: 'json' }).$type<InterruptedForm>(),
    lastBackupAt: integer(),
    /** How many of the changes the last backup holds. */
    changesBackedUp: integer(),
    backupFolder: text({ mode: 'json' }).$type<BackupFolder>(),
    appLock: flag(),
    lastImport: text({ mode: 'json' }).$type<LastImport>(),
  },
  (table) => [check('settings_one_row', sql`${table.id} = 1`)],
);
