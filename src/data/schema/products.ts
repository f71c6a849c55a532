import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { ONE_UNIT } from '@/domain/base/amounts';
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
    discountBp: requiredInteger().default(0),
    search: requiredText(),
    archived: flag(),
    /** With the next two, gives the sales before today without reading any bill. */
    sold: requiredInteger(),
    lastSoldOn: requiredText(),
    soldOnLastDay: requiredInteger(),
    warnAt: integer(),
    packUnit: requiredText().default(''),
    packMilli: integer(),
    // These five are a cache, which `data/stock` keeps.
    inStock: integer(),
    /** The day of the count, or of the first purchase, from which `inStock` runs. */
    stockFrom: text(),
    /** The first day for which `stock_moves` has its rows. Null for a product whose stock was never kept. */
    movesFrom: text(),
    costPaise: integer(),
    costPerMilli: requiredInteger().default(ONE_UNIT),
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
    index('products_running_low')
      .on(table.businessId, table.archived)
      .where(sql`${table.inStock} <= ifnull(${table.warnAt}, 0)`),
    uniqueIndex('products_by_barcode')
      .on(table.businessId, table.barcode)
      .where(sql`${table.barcode} <> ''`),
    check(
      'product_stock',
      sql`${table.warnAt} >= 0 and ${table.packMilli} > 0 and ${table.costPerMilli} > 0`,
    ),
    // Any rate, since the law changes the list and an older product keeps its own.
    check(
      'product_valid',
      sql`length(${table.name}) > 0 and ${table.ratePaise} >= 0 and ${table.gstBp} between 0 and 10000 and ${table.discountBp} between 0 and 10000`,
    ),
  ],
);
