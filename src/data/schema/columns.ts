import { sql, type SQL } from 'drizzle-orm';
import { integer, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { SCHEMES } from '@/domain/gst';
import type { StateCode } from '@/domain/states';

export const flag = () => integer({ mode: 'boolean' }).notNull();
export const whole = () => integer().notNull();
/** Blank where the owner gave nothing. */
export const words = () => text().notNull();
export const state = () => text().$type<StateCode>();

export const sellerColumns = () => ({
  name: words(),
  address: words(),
  phone: words(),
  gstin: words(),
  stateCode: state(),
  scheme: text({ enum: SCHEMES }).notNull(),
  footer: words(),
  /** No foreign keys: a lost picture is left off the bill, and must not stop a restore. */
  logoImageId: text(),
  signatureImageId: text(),
});

export const itemColumns = () => ({
  name: words(),
  ratePaise: whole(),
  unit: words(),
  gstBp: integer(),
  hsn: words(),
  fixedInclusive: integer({ mode: 'boolean' }),
});

/** Compares one by one, because SQLite builds a temporary table for an `IN` list on every insert. */
export function oneOf(column: AnySQLiteColumn, values: readonly (string | number)[]): SQL {
  const literals = values.map((value) => sql.raw(typeof value === 'string' ? `'${value}'` : String(value)));
  return sql`(${sql.join(
    literals.map((literal) => sql`${column} = ${literal}`),
    sql` or `,
  )})`;
}
