import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { InterruptedForm } from '@/domain/company';
import type { PickedFolder } from '@/domain/folder';
import { SCHEMES } from '@/domain/gst';
import { PAPERS } from '@/domain/paper';
import type { SideFile } from '../driver';
import { flag, itemColumns, oneOf, sellerColumns, whole, words } from './columns';

export const companies = sqliteTable(
  'companies',
  {
    id: text().primaryKey(),
    ...sellerColumns(),
    sellerVersion: whole(),
    billPrefix: words(),
    restartEachApril: flag(),
    gstInclusiveDefault: flag(),
    roundToRupee: flag(),
    billLanguage: text(),
    upiId: words(),
    merchantCode: words(),
    amountInQr: flag(),
    /** No foreign key: a lost picture earns a warning, and must not stop a restore. */
    qrImageId: text(),
    archived: flag(),
    createdAt: whole(),
  },
  (table) => [
    check('company_named', sql`length(${table.name}) > 0`),
    check(
      'company_scheme',
      sql`${oneOf(table.scheme, SCHEMES)} and (${table.gstin} = '') = (${table.scheme} = 'unregistered')`,
    ),
  ],
);

export const ownedByCompany = () =>
  text()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' });

/** A company's printed details, once for each time they changed. Bills point here, and no row is ever updated. */
export const sellers = sqliteTable(
  'sellers',
  { companyId: ownedByCompany(), version: whole(), ...sellerColumns() },
  (table) => [primaryKey({ columns: [table.companyId, table.version] })],
);

/** Pictures live in the database, so that they restore with it and no stored path goes stale. */
export const images = sqliteTable('images', {
  id: text().primaryKey(),
  companyId: ownedByCompany(),
  dataUri: words(),
});

/** It has no foreign key, because a number once handed out is remembered whatever a restore removes. */
export const series = sqliteTable(
  'series',
  { companyId: words(), name: words(), next: whole(), highestUsed: whole() },
  (table) => [
    primaryKey({ columns: [table.companyId, table.name] }),
    check('series_moves_on', sql`${table.next} > ${table.highestUsed} and ${table.highestUsed} >= 0`),
  ],
);

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    companyId: ownedByCompany(),
    ...itemColumns(),
    barcode: words(),
    search: words(),
    archived: flag(),
    /** With the next two, gives the sales before today without reading any bill. */
    sold: whole(),
    lastSoldOn: words(),
    soldOnLastDay: whole(),
    createdAt: whole(),
    updatedAt: whole(),
  },
  (table) => [
    index('products_by_name').on(table.companyId, table.archived, table.search, table.id),
    index('products_by_sales').on(
      table.companyId,
      table.archived,
      sql`${table.sold} desc`,
      table.createdAt,
      table.id,
      table.lastSoldOn,
    ),
    uniqueIndex('products_by_barcode')
      .on(table.companyId, table.barcode)
      .where(sql`${table.barcode} <> ''`),
    // Any rate, since the law changes the list and an older product keeps its own.
    check(
      'product_valid',
      sql`length(${table.name}) > 0 and ${table.ratePaise} >= 0 and ${table.gstBp} between 0 and 10000`,
    ),
  ],
);

export const customers = sqliteTable(
  'customers',
  {
    id: text().primaryKey(),
    companyId: ownedByCompany(),
    name: words(),
    phone: words(),
    gstin: words(),
    address: words(),
    opening: whole(),
    /** Their money that is set against no bill, less the opening balance. Above zero it is an advance. */
    account: whole(),
    /** Their dues less their account. */
    balance: whole(),
    dueSince: text(),
    nameKey: words(),
    search: words(),
    createdAt: whole(),
  },
  (table) => [
    index('customers_by_name').on(table.companyId, table.search, table.id),
    index('customers_by_key').on(table.companyId, table.nameKey),
    index('customers_by_balance').on(table.companyId, table.balance, table.id),
    check('customer_named', sql`length(${table.name}) > 0`),
  ],
);

/** What Undo needs. It is about this phone's files, so no backup carries it. */
export interface LastImport {
  at: number;
  /** Holds the data that was replaced. */
  keptIn: SideFile;
  /** False on a phone that had no business yet. */
  replacedData: boolean;
  /** Bills with a higher `entry` were made afterwards. */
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
    activeCompanyId: text().references(() => companies.id, { onDelete: 'set null' }),
    /** Null follows the phone. */
    language: text(),
    counterMode: flag(),
    /** Each offer is made once. */
    counterModeOffered: flag(),
    exactTotalsOffered: flag(),
    paper: text({ enum: PAPERS }).notNull(),
    interruptedForm: text({ mode: 'json' }).$type<InterruptedForm>(),
    lastBackupAt: integer(),
    /** The last backup lacks the bills with a higher `entry`. */
    lastBackupEntry: integer(),
    backupFolder: text({ mode: 'json' }).$type<BackupFolder>(),
    appLock: flag(),
    lastImport: text({ mode: 'json' }).$type<LastImport>(),
  },
  (table) => [check('settings_one_row', sql`${table.id} = 1`)],
);
