// A bill's search text has two lines. The first has its number, the name that the list shows on it, its PO number
// and its serial numbers. The second has its phone and its items' names. format-2.sql writes the same for older bills.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { param } from '@/data/db/statements';
import { bills } from '@/data/schema';
import { searchKey } from '@/domain/base/text';
import type { Bill, BillLine } from '@/domain/sales/bill';
import { serialsIn } from '@/domain/sales/serials';

/** A customer who was attached later is not printed on the bill, but the list names them. */
export const shownName = sql<string>`coalesce(nullif(${bills.customerName}, ''), (select name from customers where customers.id = ${bills.customerId}), '')`;

type Searched = Pick<Bill, 'customerName' | 'customerPhone' | 'poNumber' | 'supplierNumber'> & {
  lines: Pick<BillLine, 'name' | 'note'>[];
};

const ofLines = (column: 'name' | 'note') =>
  sql<string>`(select ifnull(group_concat(${sql.raw(column)}, ' '), '') from bill_lines where billId = bills.id)`;

/** "parle g" finds Parle-G, and "moms" finds Mom's. */
const unpunctuated = (key: string) => key.replace(/['’]/g, '').replace(/[-(/]/g, ' ');

/** People type TC-0001 as tc0001 and tc-1 too, and D'Souza as dsouza. */
export function searchTextOf(
  number: string,
  { customerName, customerPhone, poNumber, supplierNumber, lines }: Searched,
): string {
  const spellings = new Set([number, number.replaceAll('-', ''), number.replace(/-0+(?=\d+$)/, '-')]);
  const serials = lines.flatMap(({ note }) => (note ? serialsIn(note) : []));
  const names = new Set([customerName, customerName.replace(/['’.-]/g, '')]);
  const first = searchKey(
    [...spellings, ...names, poNumber, supplierNumber, ...serials].filter(Boolean).join(' '),
  );
  const items = unpunctuated(searchKey(lines.map(({ name }) => name).join(' ')));
  return `${first}\n${customerPhone} ${items}`;
}

const MAX_WORDS = 8;
const SHORTEST_PART_OF_PHONE = 5;

/**
 * The values for `holdsWords`. A word may be anywhere in the first line. In the second it must start a word or be a
 * good part of a phone, so that "ram" finds no bill for garam masala, nor "12" every phone with a 12 in it.
 */
export function bindWords(query: string) {
  const words = searchKey(query).split(' ').filter(Boolean).slice(0, MAX_WORDS);
  const values: Record<string, string | null> = {};
  words.forEach((word, at) => {
    const asPhone = word.length >= SHORTEST_PART_OF_PHONE ? word : null;
    const bare = unpunctuated(word).trim();
    values[`first${at}`] = word;
    values[`second${at}`] = /^\d+$/.test(word) ? asPhone : bare ? ` ${bare}` : null;
    // Nearly every bill fails this one test, which is all that a search then costs.
    values[`either${at}`] = word.split(/['’(/-]/).sort((a, b) => b.length - a.length)[0]!;
  });
  return { count: words.length, values };
}

/** `instr` has no wildcards, so `%` and `_` are text. */
export function holdsWords(count: number): SQL | undefined {
  const placeOf = (name: string) => sql`instr(${bills.search}, ${param(name)})`;
  const inFirstLine = (at: number) =>
    sql`${placeOf(`first${at}`)} between 1 and instr(${bills.search}, char(10))`;
  const holds = (at: number) =>
    sql`${placeOf(`either${at}`)} > 0 and (${placeOf(`second${at}`)} > 0 or ${inFirstLine(at)})`;
  return and(...Array.from({ length: count }, (_, at) => holds(at)));
}

/** Call it when the customer of `these` bills has changed, or has a new name. A printed name stays. */
export async function refreshSearch(tx: Tx, these: SQL): Promise<void> {
  const unnamed = await tx
    .select({
      id: bills.id,
      number: bills.number,
      customerName: shownName,
      poNumber: bills.poNumber,
      supplierNumber: bills.supplierNumber,
      customerPhone: bills.customerPhone,
      name: ofLines('name'),
      note: ofLines('note'),
    })
    .from(bills)
    .where(and(these, eq(bills.customerName, '')));
  for (const { id, number, name, note, ...bill } of unnamed) {
    await tx
      .update(bills)
      .set({ search: searchTextOf(number, { ...bill, lines: [{ name, note }] }) })
      .where(eq(bills.id, id));
  }
}
