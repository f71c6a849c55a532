import { sql } from 'drizzle-orm';
import { check, index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { ownedByBusiness } from './business';
import { flag, formerDetails, itemColumns, requiredInteger, requiredText } from './columns';

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    businessId: ownedByBusiness(),
    ...itemColumns(),
    barcode: requiredText(),
    category: requiredText().default(''),
    search: requiredText(),
    archived: flag(),
    /** With the next two, gives the sales before today without reading any bill. */
    sold: requiredInteger(),
    lastSoldOn: requiredText(),
    soldOnLastDay: requiredInteger(),
    createdAt: requiredInteger(),
    updatedAt: requiredInteger(),
    former: formerDetails(),
  },
  (table) => [
    index('products_by_name').on(table.businessId, table.archived, table.search, table.id),
    index('products_by_sales').on(
      table.businessId,
      table.archived,
      sql`${table.sold} desc`,
      table.createdAt,
      table.id,
      table.lastSoldOn,
    ),
    index('products_by_category')
      .on(table.businessId, table.archived, sql`${table.category} collate nocase`)
      .where(sql`${table.category} <> ''`),
    uniqueIndex('products_by_barcode')
      .on(table.businessId, table.barcode)
      .where(sql`${table.barcode} <> ''`),
    // Any rate, since the law changes the list and an older product keeps its own.
    check(
      'product_valid',
      sql`length(${table.name}) > 0 and ${table.ratePaise} >= 0 and ${table.gstBp} between 0 and 10000`,
    ),
  ],
);
