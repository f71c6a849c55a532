import { sql } from 'drizzle-orm';
import { check, index, primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';
import { ownedByBusiness } from './business';
import { requiredInteger, requiredText } from './columns';

/** What was really in the drawer at a day's closing. The difference is derived, so a forgotten expense that is added later explains it. */
export const drawerCounts = sqliteTable(
  'drawer_counts',
  { businessId: ownedByBusiness(), date: requiredText(), paise: requiredInteger() },
  (table) => [
    primaryKey({ columns: [table.businessId, table.date] }),
    check('drawer_count_valid', sql`${table.paise} >= 0`),
  ],
);

/** A cache of each day's cash entries, so that a day's opening cash reads no earlier entry. */
export const cashDays = sqliteTable(
  'cash_days',
  {
    businessId: ownedByBusiness(),
    date: requiredText(),
    cashIn: requiredInteger(),
    cashOut: requiredInteger(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.date] }),
    // A shop that has never counted its drawer adds up every earlier day.
    index('cash_days_with_sums').on(table.businessId, table.date, table.cashIn, table.cashOut),
  ],
);
