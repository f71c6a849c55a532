import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { METHODS } from '@/domain/money/payments';
import { bills } from './bills';
import { ownedByBusiness } from './business';
import { oneOf, requiredInteger, requiredText } from './columns';
import { customers } from './parties';

const MEANS = [...METHODS, 'waiver'] as const;
/** A `move` takes money off one bill and puts it on another or on the account, so its rows add up to nothing. */
const REASONS = ['payment', 'refund', 'waiver', 'reversal', 'move'] as const;

/** Rows are only ever added. Each is on one bill, or else on a customer's account. */
export const payments = sqliteTable(
  'payments',
  {
    entry: integer().primaryKey(),
    /** Shared by the rows of one act, such as the halves of a split payment. */
    receiptId: requiredText(),
    businessId: ownedByBusiness(),
    billId: text().references(() => bills.id),
    customerId: text().references(() => customers.id),
    reason: text({ enum: REASONS }).notNull(),
    means: text({ enum: MEANS }).notNull(),
    /** Positive when money comes in. */
    amount: requiredInteger(),
    /** The day whose takings it belongs to. A reversal has the day of the mistake. */
    date: requiredText(),
    recordedAt: requiredInteger(),
  },
  (table) => [
    index('payments_by_date').on(table.businessId, table.date, table.means, table.amount),
    index('payments_by_receipt').on(table.receiptId),
    index('payments_by_bill')
      .on(table.billId)
      .where(sql`${table.billId} is not null`),
    index('payments_by_customer')
      .on(table.customerId)
      .where(sql`${table.customerId} is not null`),
    check('payment_has_one_home', sql`(${table.billId} is null) <> (${table.customerId} is null)`),
    check(
      'payment_valid',
      sql`${table.amount} <> 0 and ${oneOf(table.means, MEANS)} and ${oneOf(table.reason, REASONS)}`,
    ),
  ],
);

/** The sum of all that customers owe, kept so that the Bills tab need not add it up. */
export const receivables = sqliteTable('receivables', {
  businessId: ownedByBusiness().primaryKey(),
  total: requiredInteger(),
});
