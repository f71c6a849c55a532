import { sql } from 'drizzle-orm';
import { check, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MAX_TABLES } from '@/domain/base/limits';
import { SCHEMES } from '@/domain/gst/tax';
import {
  businessIdColumn,
  flag,
  knownLook,
  lookColumns,
  oneOf,
  requiredInteger,
  requiredText,
  sellerColumns,
} from './columns';

export const businesses = sqliteTable(
  'companies',
  {
    id: text().primaryKey(),
    ...sellerColumns(),
    sellerVersion: requiredInteger(),
    billPrefix: requiredText(),
    restartEachApril: flag(),
    gstInclusiveDefault: flag(),
    roundToRupee: flag(),
    tables: requiredInteger().default(0),
    keepsStock: flag().default(false),
    billLanguage: text(),
    ...lookColumns(),
    upiId: requiredText(),
    merchantCode: requiredText(),
    amountInQr: flag(),
    accountNumber: requiredText().default(''),
    ifsc: requiredText().default(''),
    bankName: requiredText().default(''),
    accountHolder: requiredText().default(''),
    /** No foreign key: a lost picture earns a warning, and must not stop a restore. */
    qrImageId: text(),
    archived: flag(),
    createdAt: requiredInteger(),
  },
  (table) => [
    check('company_look', knownLook(table)),
    check('company_tables', sql`${table.tables} between 0 and ${sql.raw(String(MAX_TABLES))}`),
    check('company_named', sql`length(${table.name}) > 0`),
    check(
      'company_scheme',
      sql`${oneOf(table.scheme, SCHEMES)} and (${table.gstin} = '') = (${table.scheme} = 'unregistered')`,
    ),
  ],
);

export const ownedByBusiness = () =>
  businessIdColumn().references(() => businesses.id, { onDelete: 'cascade' });

/** A business's printed details, once for each time they changed. Bills point here, so no row is ever updated. */
export const sellers = sqliteTable(
  'sellers',
  { businessId: ownedByBusiness(), version: requiredInteger(), ...sellerColumns() },
  (table) => [primaryKey({ columns: [table.businessId, table.version] })],
);

/** Pictures live in the database, so that they restore with it and no stored path goes stale. */
export const images = sqliteTable('images', {
  id: text().primaryKey(),
  businessId: ownedByBusiness(),
  dataUri: requiredText(),
});

/** It has no foreign key, because a number once handed out is remembered whatever a restore removes. */
export const series = sqliteTable(
  'series',
  {
    businessId: businessIdColumn(),
    name: requiredText(),
    next: requiredInteger(),
    highestUsed: requiredInteger(),
    /** Whether the owner has said how far it went after a restored backup. Null again once a number is taken. */
    question: text({ enum: ['open', 'answered'] }),
    /** Their answer. It is kept apart from `next` until a number is taken, so that a slip can be put right. */
    lastSaid: requiredInteger().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.name] }),
    check('series_moves_on', sql`${table.next} > ${table.highestUsed} and ${table.highestUsed} >= 0`),
  ],
);
