import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import { ENTRY_METHODS, OWN_PURPOSES, PURPOSES, type Direction, type Entry } from '@/domain/money/entry';
import { bills } from './bills';
import { ownedByBusiness } from './business';
import { oneOf, requiredInteger, requiredText, role } from './columns';
import { customers } from './parties';

const party = () => text().references(() => customers.id);

/** No row is ever deleted. */
export const entries = sqliteTable(
  'entries',
  {
    /** The order of saving. */
    serial: integer().primaryKey(),
    id: text().notNull().unique(),
    businessId: ownedByBusiness(),
    date: requiredText(),
    amount: requiredInteger(),
    method: text({ enum: ENTRY_METHODS }).notNull(),
    note: requiredText(),
    purpose: text({ enum: PURPOSES }).notNull(),
    direction: requiredInteger().$type<Direction>().default(1),
    category: requiredText().default(''),
    partyId: party(),
    billId: text().references(() => bills.id),
    creditNoteId: text().references(() => bills.id),
    madeWithId: text().references((): AnySQLiteColumn => entries.id),
    recordedAt: requiredInteger(),
    voidedAt: integer(),
  },
  (table) => [
    // Holds all that a day's sums need, so that they read no entry.
    index('entries_by_date').on(
      table.businessId,
      table.date,
      table.serial,
      table.method,
      table.amount,
      table.direction,
      table.voidedAt,
    ),
    index('expenses_by_date')
      .on(table.businessId, table.date, table.serial)
      .where(sql`${table.purpose} = 'expense'`),
    index('settlements_by_date')
      .on(table.businessId, table.date, table.serial)
      .where(sql`${table.method} = 'settlement'`),
    index('entries_by_bill')
      .on(table.billId)
      .where(sql`${table.billId} is not null`),
    index('entries_by_party')
      .on(table.partyId, table.purpose, table.amount)
      .where(sql`${table.partyId} is not null`),
    // A page of an account reads none of the entries before it.
    index('entries_by_party_and_date')
      .on(table.partyId, table.date, table.recordedAt)
      .where(sql`${table.partyId} is not null`),
    index('entries_by_note')
      .on(table.creditNoteId)
      .where(sql`${table.creditNoteId} is not null`),
    index('entries_by_payment')
      .on(table.madeWithId)
      .where(sql`${table.madeWithId} is not null`),
    // The counter asks after every sale whether a card has ever been taken.
    index('entries_by_card')
      .on(table.businessId, table.method, table.direction, table.voidedAt)
      .where(sql`${table.method} = 'card'`),
    check(
      'entry_valid',
      sql`${table.amount} <> 0 and ${oneOf(table.method, ENTRY_METHODS)} and ${oneOf(table.purpose, PURPOSES)} and abs(${table.direction}) = 1`,
    ),
    check(
      'entry_has_home',
      sql`iif(${oneOf(table.purpose, OWN_PURPOSES)}, ${table.partyId} is null and ${table.billId} is null and ${table.amount} > 0, iif(${table.purpose} = 'bill', ${table.billId}, ${table.partyId}) is not null)`,
    ),
    check(
      'settlement_valid',
      sql`${table.method} <> 'settlement' or ${table.purpose} = 'account' and ${table.amount} > 0`,
    ),
  ],
);

const partOfEntry = () =>
  text()
    .notNull()
    .references(() => entries.id);

/** An entry as it was before each correction. */
export const entryRevisions = sqliteTable(
  'entry_revisions',
  {
    serial: integer().primaryKey(),
    entryId: partOfEntry(),
    replacedAt: requiredInteger(),
    entry: text({ mode: 'json' }).$type<Entry>().notNull(),
  },
  (table) => [index('entry_revisions_by_entry').on(table.entryId)],
);

// Below, an item's id is that of a bill, of an entry, or of a party for their account. So it has no foreign key.

/** The dues that a settlement was made on. It never moves on to another. */
export const settledDues = sqliteTable(
  'settled_dues',
  { itemId: requiredText(), entryId: partOfEntry(), amount: requiredInteger() },
  (table) => [
    index('settled_dues_by_item').on(table.itemId),
    index('settled_dues_by_entry').on(table.entryId),
    check('settled_due_valid', sql`${table.amount} > 0`),
  ],
);

export const allocations = sqliteTable(
  'allocations',
  {
    serial: integer().primaryKey(),
    partyId: party().notNull(),
    fromId: requiredText(),
    toId: requiredText(),
    amount: requiredInteger(),
  },
  (table) => [
    index('allocations_by_source').on(table.fromId),
    index('allocations_by_target').on(table.toId),
    index('allocations_by_party').on(table.partyId),
    check('allocation_valid', sql`${table.amount} > 0`),
  ],
);

/** A cache of what each party still owes or holds, so that a payment never reads their paid bills. */
export const openItems = sqliteTable(
  'open_items',
  {
    id: text().primaryKey(),
    partyId: party().notNull(),
    date: requiredText(),
    serial: requiredInteger(),
    amount: requiredInteger(),
  },
  (table) => [
    index('open_items_by_party').on(table.partyId, table.amount),
    index('open_dues_by_age')
      .on(table.partyId, table.date, table.serial)
      .where(sql`${table.amount} > 0`),
  ],
);

/** A cache of the sums that customers owe and that suppliers are owed, so that no tab need add them up. */
export const receivables = sqliteTable(
  'receivables',
  { businessId: ownedByBusiness(), role: role(), total: requiredInteger() },
  (table) => [primaryKey({ columns: [table.businessId, table.role] })],
);
