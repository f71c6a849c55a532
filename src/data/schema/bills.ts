import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import type { Method, TabBalance } from '@/domain/money/payments';
import type { Bill, Draft } from '@/domain/sales/bill';
import type { OpenSheet } from '@/domain/sales/draft';
import { KINDS, kindsWhere } from '@/domain/sales/kinds';
import type { Discount } from '@/domain/totals';
import { ownedByBusiness, sellers } from './business';
import {
  businessIdColumn,
  flag,
  itemColumns,
  knownLook,
  lookColumns,
  oneOf,
  requiredInteger,
  requiredText,
  state,
  withinCreditDays,
} from './columns';
import { customers } from './parties';

const STATUSES = ['final', 'cancelled'] as const;

/** Everything that has a number: bills, purchases, their returns, estimates and challans. No row is ever deleted. */
export const bills = sqliteTable(
  'bills',
  {
    /** The order of saving, which a wrong clock cannot disturb. */
    serial: integer('entry').primaryKey(),
    id: text().notNull().unique(),
    businessId: businessIdColumn(),
    sellerVersion: requiredInteger(),
    ...lookColumns(),
    /** Null only until `keepLanguageOfOldBills` has run. */
    language: text(),
    kind: text({ enum: KINDS }).notNull(),
    status: text({ enum: STATUSES }).notNull(),
    series: requiredText(),
    seq: requiredInteger(),
    number: requiredText(),
    date: requiredText(),
    issuedAt: requiredInteger(),
    revision: requiredInteger(),
    parentId: text().references((): AnySQLiteColumn => bills.id),
    /** The serial of the first bill that it replaces. It is the same sale, so it stands on the same side of a count. */
    placeOf: integer(),
    /** The challan with which its goods left. */
    challanId: text().references((): AnySQLiteColumn => bills.id),
    customerId: text().references(() => customers.id),
    customerName: requiredText(),
    customerPhone: requiredText(),
    customerGstin: requiredText(),
    customerAddress: requiredText(),
    poNumber: requiredText().default(''),
    supplierNumber: requiredText().default(''),
    supplierTotal: integer(),
    creditDays: integer(),
    shipTo: requiredText().default(''),
    placeOfSupply: state(),
    sez: flag().default(false),
    interState: flag(),
    gstInclusive: flag(),
    rounded: flag(),
    discount: text({ mode: 'json' }).$type<Discount>().notNull(),
    notes: requiredText(),
    subtotal: requiredInteger(),
    discountTotal: requiredInteger(),
    taxableTotal: requiredInteger(),
    cgst: requiredInteger(),
    sgst: requiredInteger(),
    igst: requiredInteger(),
    roundOff: requiredInteger(),
    grandTotal: requiredInteger(),
    payLater: flag(),
    tabBalance: text({ mode: 'json' }).$type<TabBalance>(),
    // These five are a cache, which the ledger keeps.
    paid: requiredInteger().default(0),
    paidBy: text({ mode: 'json' }).$type<Method[]>().notNull().default([]),
    settled: requiredInteger(),
    credited: requiredInteger(),
    owed: requiredInteger(),
    search: requiredText(),
  },
  (table) => [
    foreignKey({
      columns: [table.businessId, table.sellerVersion],
      foreignColumns: [sellers.businessId, sellers.version],
    }),
    uniqueIndex('bills_by_number').on(table.businessId, table.number),
    // Holds the search text too, so that a search reads this index and no bill.
    index('bills_by_date').on(table.businessId, table.date, table.serial, table.search),
    index('bills_by_kind').on(table.businessId, table.kind),
    // The filters of the Bills tab, each of which holds few of a shop's bills.
    index('bills_unpaid')
      .on(table.businessId, table.payLater, table.date, table.serial)
      .where(sql`${table.owed} > 0`),
    index('bills_cancelled')
      .on(table.businessId, table.date, table.serial)
      .where(sql`${table.status} = 'cancelled'`),
    index('bills_of_other_kinds')
      .on(table.businessId, table.kind, table.date, table.serial)
      .where(sql`${table.kind} <> 'bill'`),
    index('bills_of_suppliers')
      .on(table.businessId, table.date, table.serial)
      .where(
        oneOf(
          table.kind,
          kindsWhere(({ role }) => role === 'supplier'),
        ),
      ),
    index('bills_by_parent')
      .on(table.parentId)
      .where(sql`${table.parentId} is not null`),
    index('bills_by_customer')
      .on(table.customerId, table.date)
      .where(sql`${table.customerId} is not null`),
    index('bills_owed')
      .on(table.customerId, table.date)
      .where(sql`${table.customerId} is not null and ${table.owed} > 0`),
    index('bills_without_language')
      .on(table.language)
      .where(sql`${table.language} is null`),
    check('bill_look', knownLook(table)),
    // So that finding what is overdue reads none of a long tab's other dues.
    index('bills_with_due_date')
      .on(table.customerId)
      .where(sql`${table.owed} > 0 and ${table.creditDays} is not null`),
    check('bill_terms', withinCreditDays(table.creditDays)),
    check('sez_pays_igst', sql`not ${table.sez} or ${table.interState} and ${table.customerGstin} <> ''`),
    check('due_has_customer', sql`not ${table.payLater} or ${table.customerId} is not null`),
    check('bill_kind', sql`${oneOf(table.kind, KINDS)} and ${oneOf(table.status, STATUSES)}`),
    check('bill_halves_equal', sql`${table.cgst} = ${table.sgst}`),
    check(
      'bill_adds_up',
      sql`${table.grandTotal} = ${table.taxableTotal} + ${table.cgst} + ${table.sgst} + ${table.igst} + ${table.roundOff}`,
    ),
  ],
);

export const partOfBill = () =>
  text()
    .notNull()
    .references(() => bills.id);

export const billLines = sqliteTable(
  'bill_lines',
  {
    billId: partOfBill(),
    position: requiredInteger(),
    /** No foreign key: a line is a copy, and outlives whatever happens to its product. */
    productId: text(),
    ...itemColumns(),
    qtyMilli: requiredInteger(),
    discountBp: requiredInteger(),
    discountPaise: requiredInteger().default(0),
    worthPaise: integer(),
    note: requiredText().default(''),
    isCharge: flag().default(false),
    packMilli: integer(),
    returnOf: integer(),
    spoiled: flag().default(false),
    inclusive: flag(),
    gross: requiredInteger(),
    taxable: requiredInteger(),
    cgst: requiredInteger(),
    sgst: requiredInteger(),
    igst: requiredInteger(),
  },
  (table) => [
    primaryKey({ columns: [table.billId, table.position] }),
    check('line_pack', sql`${table.packMilli} > 0`),
    check(
      'line_discount',
      sql`${table.discountPaise} = 0 or ${table.discountPaise} between 0 and ${table.gross} - ${table.taxable}`,
    ),
    check(
      'line_valid',
      sql`(${table.qtyMilli} > 0 or ${table.qtyMilli} = 0 and ${table.returnOf} is not null) and ${table.ratePaise} >= 0 and ${table.cgst} = ${table.sgst}`,
    ),
  ],
);

/** Earlier versions of edited bills, which Rule 56(8) requires to be kept. */
export const revisions = sqliteTable(
  'revisions',
  {
    billId: partOfBill(),
    revision: requiredInteger(),
    replacedAt: requiredInteger(),
    bill: text({ mode: 'json' }).$type<Bill>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.billId, table.revision] })],
);

export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  businessId: ownedByBusiness(),
  /** False for the bill being typed, which is kept here in case the app is killed. */
  parked: flag(),
  draft: text({ mode: 'json' }).$type<Draft>().notNull(),
  openSheet: text({ mode: 'json' }).$type<OpenSheet>(),
  updatedAt: requiredInteger(),
});
