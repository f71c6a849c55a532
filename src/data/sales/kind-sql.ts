// The table of kinds, as SQL. Each piece names the kinds that it counts, so any other kind counts for nothing.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { bills } from '@/data/schema';
import { oneOf } from '@/data/schema/columns';
import type { Role } from '@/domain/parties/role';
import { KIND_RULES, kindsWhere, type KindRules } from '@/domain/sales/kinds';

const literal = (value: string | number) => sql.raw(typeof value === 'string' ? `'${value}'` : String(value));

/** The plus keeps SQLite off the index of kinds, which holds every year. */
export function ofKinds(test: (rules: KindRules) => boolean, kind: SQLWrapper = bills.kind): SQL {
  const each = kindsWhere(test).map((name) => sql`+${kind} = ${literal(name)}`);
  return sql`(${sql.join(each, sql` or `)})`;
}

/** The figure, with the sign that the document's kind gives it in that total. */
export function signed(
  total: 'sales' | 'purchases' | 'balance' | 'stock',
  figure: SQLWrapper,
  kind: SQLWrapper = bills.kind,
): SQL<number> {
  const signs = kindsWhere((rules) => rules[total] !== 0).map(
    (name) => sql`when ${literal(name)} then ${literal(KIND_RULES[name][total])}`,
  );
  return sql`(case ${kind} ${sql.join(signs, sql` `)} else 0 end) * (${figure})`;
}

/** For a supplier it is written as the index of their documents has it, so that SQLite uses that. */
export function withRole(wanted: Role): SQL {
  const test = ({ role }: KindRules) => role === wanted;
  return wanted === 'supplier' ? oneOf(bills.kind, kindsWhere(test)) : ofKinds(test);
}

export const isFiled = ofKinds(({ filedAs }) => filedAs !== null);
export const isIssued = ofKinds(({ issuedAs }) => issuedAs !== null);
export const isReturn = ofKinds((rules) => rules.isReturn);
export const isPayable = ofKinds(({ balance }) => balance > 0);
