import { sql, type SQL } from 'drizzle-orm';
import { integer, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { COLOURS, DEFAULT_LOOK, LAYOUTS } from '@/domain/business/look';
import type { StateCode } from '@/domain/gst/states';
import { SCHEMES } from '@/domain/gst/tax';
import type { FormerDetails } from '@/domain/parties/former-details';
import { ROLES } from '@/domain/parties/role';
import { MAX_CREDIT_DAYS } from '@/domain/sales/due-date';

/** Details that have been replaced, so that a copy of an older document can take the present ones. */
export const formerDetails = () => text({ mode: 'json' }).$type<FormerDetails>();

export const flag = () => integer({ mode: 'boolean' }).notNull();
export const requiredInteger = () => integer().notNull();
/** Blank where the owner gave nothing. */
export const requiredText = () => text().notNull();
/** Stored data calls a business a company. */
export const businessIdColumn = () => text('companyId').notNull();
export const state = () => text().$type<StateCode>();

export const role = () => text({ enum: ROLES }).notNull().default('customer');

export const sellerColumns = () => ({
  name: requiredText(),
  address: requiredText(),
  phone: requiredText(),
  gstin: requiredText(),
  stateCode: state(),
  scheme: text({ enum: SCHEMES }).notNull(),
  footer: requiredText(),
  terms: requiredText().default(''),
  /** No foreign keys: a lost picture is left off the bill, and must not stop a restore. */
  logoImageId: text(),
  signatureImageId: text(),
});

export const lookColumns = () => ({
  layout: text({ enum: LAYOUTS }).notNull().default(DEFAULT_LOOK.layout),
  colour: text({ enum: COLOURS }).notNull().default(DEFAULT_LOOK.colour),
});

export const knownLook = ({ layout, colour }: Record<'layout' | 'colour', AnySQLiteColumn>): SQL =>
  sql`${oneOf(layout, LAYOUTS)} and ${oneOf(colour, COLOURS)}`;

export const itemColumns = () => ({
  name: requiredText(),
  ratePaise: requiredInteger(),
  unit: requiredText(),
  gstBp: integer(),
  hsn: requiredText(),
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

export const withinCreditDays = (column: AnySQLiteColumn): SQL =>
  sql`${column} between 0 and ${sql.raw(String(MAX_CREDIT_DAYS))}`;
