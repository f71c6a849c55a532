import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SideFile } from '@/data/db/driver';
import type { Change } from '@/domain/backup/change';
import type { PickedFolder, WrittenBackup } from '@/domain/backup/folder';
import type { InterruptedForm } from '@/domain/business/business-form';
import { PAPERS } from '@/domain/sales/paper';
import type { Printer } from '@/domain/sales/printer';
import type { ShelfCount } from '@/domain/stock/shelf-count';
import { businesses } from './business';
import { flag } from './columns';

/** The import that the books came from, until they are replaced again. */
export interface LastImport {
  at: number;
  /** When its file was made. */
  madeAt: number | null;
  /** False on a phone that had no business yet. */
  replacedData: boolean;
}

/** All the data as it was before an import or an Undo replaced it. */
export interface KeptCopy {
  file: SideFile;
  /** When it was set aside. */
  at: number;
  by: 'import' | 'undo';
  /** For the owner to know it by. Null if format 1 set it aside, or if it was found without its list. */
  lastChange: Change | null;
}

/** Where this installation writes its daily backup, and which files there are its own. */
export interface BackupFolder extends PickedFolder {
  /** Those that were read back whole, in the order of writing. */
  written: WrittenBackup[];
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
    /** How Save to Products was last left, by business id. */
    savesToProducts: text({ mode: 'json' }).$type<Record<string, boolean>>(),
    paper: text({ enum: PAPERS }).notNull(),
    printer: text({ mode: 'json' }).$type<Printer>(),
    interruptedForm: text({ mode: 'json' }).$type<InterruptedForm>(),
    /** Shelves that are being counted, by business id. */
    shelfCounts: text({ mode: 'json' }).$type<Record<string, ShelfCount>>(),
    lastBackupAt: integer(),
    /** How many of the changes the last backup holds. */
    changesBackedUp: integer(),
    backupFolder: text({ mode: 'json' }).$type<BackupFolder>(),
    appLock: flag(),
    lastImport: text({ mode: 'json' }).$type<LastImport>(),
    /** Newest first. */
    keptCopies: text({ mode: 'json' }).$type<KeptCopy[]>().notNull().default([]),
  },
  (table) => [check('settings_one_row', sql`${table.id} = 1`)],
);
