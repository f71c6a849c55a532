import { sql } from 'drizzle-orm';
import { check, index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ChangedLine } from '@/domain/regulars/repeat';
import { TURN_STATES } from '@/domain/regulars/round';
import { bills, partOfBill } from './bills';
import { ownedByBusiness } from './business';
import { flag, requiredText } from './columns';

const A_MONTH = sql.raw(`'[0-9][0-9][0-9][0-9]-[01][0-9]'`);

/** A bill that repeats monthly. It names no customer, and so follows its bill through a merge or a move. */
export const repeats = sqliteTable(
  'repeats',
  {
    id: text().primaryKey(),
    businessId: ownedByBusiness(),
    /** The pattern: the bill that each month's is a copy of. */
    billId: partOfBill(),
    /** The month that the pattern was for. Null for that of its date, which can still be put right. */
    patternMonth: text(),
    /** Null for the month after the pattern's. */
    firstMonth: text(),
    /** Quantities and prices that take the place of the pattern's. Each holds while its line has that name. */
    figures: text({ mode: 'json' }).$type<ChangedLine[]>(),
    stopped: flag(),
  },
  (table) => [
    index('repeats_by_business').on(table.businessId),
    index('repeats_by_bill').on(table.billId),
    check(
      'repeat_months',
      sql`${table.patternMonth} glob ${A_MONTH} and ${table.firstMonth} glob ${A_MONTH}`,
    ),
  ],
);

/** The months that were billed or skipped. Its key is what keeps a month from being billed twice. */
export const repeatMonths = sqliteTable(
  'repeat_months',
  {
    repeatId: text()
      .notNull()
      .references(() => repeats.id),
    month: requiredText(),
    /** Null if the owner skipped the month. */
    billId: text().references(() => bills.id),
  },
  (table) => [
    primaryKey({ columns: [table.repeatId, table.month] }),
    index('repeat_months_by_bill').on(table.billId),
    check('repeat_month', sql`${table.month} glob ${A_MONTH}`),
  ],
);

/** How far Send to all has come. It is no part of the books. */
export const ticks = sqliteTable(
  'ticks',
  {
    businessId: ownedByBusiness(),
    /** `reminders`, `bills`, or a statement's first and last day. */
    round: requiredText(),
    /** A customer or a bill. No foreign key: a tick whose subject has gone is never read. */
    subjectId: requiredText(),
    state: text({ enum: TURN_STATES }).notNull(),
    day: requiredText(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.round, table.subjectId] })],
);
