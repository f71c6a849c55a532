import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedByBusiness } from './business';
import { flag, formerDetails, requiredInteger, requiredText, role, withinCreditDays } from './columns';

/** Customers, and suppliers too. */
export const customers = sqliteTable(
  'customers',
  {
    id: text().primaryKey(),
    businessId: ownedByBusiness(),
    role: role(),
    name: requiredText(),
    phone: requiredText(),
    gstin: requiredText(),
    address: requiredText(),
    opening: requiredInteger(),
    creditDays: integer(),
    sez: flag().default(false),
    /** With `dueSince`, a cache of their open items. */
    balance: requiredInteger(),
    dueSince: text(),
    nameKey: requiredText(),
    search: requiredText(),
    createdAt: requiredInteger(),
    former: formerDetails(),
  },
  (table) => [
    index('customers_by_name').on(table.businessId, table.role, table.search, table.id),
    index('customers_by_key').on(table.businessId, table.role, table.nameKey),
    index('customers_by_balance').on(table.businessId, table.role, table.balance, table.id),
    check('customer_named', sql`length(${table.name}) > 0`),
    check('customer_terms', withinCreditDays(table.creditDays)),
  ],
);
