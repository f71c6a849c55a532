// Within a day, things stand in the order of saving, which a wrong clock cannot disturb. A document's `place` is its
// serial, or that of the one it replaces. A note's is the serial of the last document before it.
import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { NOTE_KINDS } from '@/domain/stock/stock';
import { bills } from './bills';
import { ownedByBusiness } from './business';
import { oneOf, requiredInteger, requiredText } from './columns';
import { products } from './products';

const aboutProduct = () => ({
  productId: requiredText().references(() => products.id, { onDelete: 'cascade' }),
  date: requiredText(),
  place: requiredInteger(),
});

/** Counts, losses and typed costs. No row is ever deleted. */
export const stockNotes = sqliteTable(
  'stock_notes',
  {
    serial: integer().primaryKey(),
    id: text().notNull().unique(),
    businessId: ownedByBusiness(),
    ...aboutProduct(),
    kind: text({ enum: NOTE_KINDS }).notNull(),
    figure: integer(),
    note: requiredText(),
    recordedAt: requiredInteger(),
    voidedAt: integer(),
  },
  (table) => [
    index('stock_notes_by_product').on(table.productId, table.kind, table.date, table.place),
    index('stock_notes_by_date').on(table.businessId, table.date),
    check(
      'stock_note_valid',
      sql`${oneOf(table.kind, NOTE_KINDS)} and iif(${table.kind} = 'count', ifnull(${table.figure}, 0) >= 0, ifnull(${table.figure}, 0) > 0)`,
    ),
  ],
);

/** A cache of what each document does to the stock of each product, from that product's `movesFrom`. */
export const stockMoves = sqliteTable(
  'stock_moves',
  {
    ...aboutProduct(),
    billSerial: requiredInteger().references(() => bills.serial),
    qtyMilli: requiredInteger(),
  },
  (table) => [
    index('stock_moves_by_product').on(table.productId, table.date, table.place, table.qtyMilli),
    index('stock_moves_by_bill').on(table.billSerial),
  ],
);

/** A cache of every cost that a product has had, from a purchase or from a note. */
export const costs = sqliteTable(
  'costs',
  {
    ...aboutProduct(),
    /** Null for a note. */
    billSerial: integer().references(() => bills.serial),
    /** Zero for a purchase, which so comes before a note in the same place. */
    noteSerial: requiredInteger(),
    /** Zero for goods that came free, or with no price. That is no cost. */
    paise: requiredInteger(),
    qtyMilli: requiredInteger(),
  },
  (table) => [
    index('costs_by_product').on(
      table.productId,
      table.date,
      table.place,
      table.noteSerial,
      table.paise,
      table.qtyMilli,
    ),
    index('costs_by_bill')
      .on(table.billSerial)
      .where(sql`${table.billSerial} is not null`),
    check('cost_valid', sql`${table.paise} >= 0 and ${table.qtyMilli} > 0`),
  ],
);
