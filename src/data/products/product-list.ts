import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { searchNames, type NameList } from '@/data/db/name-search';
import {
  ONE_PAGE,
  PAGE_SIZE,
  pageOf,
  param,
  prepared,
  preparedByShape,
  type Page,
} from '@/data/db/statements';
import { products } from '@/data/schema';
import type { Product } from '@/domain/products/product';
import type { FoundProduct } from '@/domain/search/order';
import { productColumns, unindexedBusinessFilter, findByBarcode } from './products';

const { id, businessId, archived } = products;

export interface ProductFilter {
  businessId: string;
  query: string;
  archived: boolean;
}

/** The last product of a page by name, or for a search, how many have been shown. */
export type ProductCursor = { search: string; id: string } | number;

const selectPage = preparedByShape((db, shape: { archived: boolean; after: boolean }) =>
  db
    .select({ ...productColumns, search: products.search })
    .from(products)
    .where(
      and(
        eq(businessId, param('ofBusiness')),
        eq(archived, shape.archived),
        shape.after ? sql`(${products.search}, ${id}) > (${param('search')}, ${param('id')})` : undefined,
      ),
    )
    .orderBy(products.search, id)
    .limit(ONE_PAGE),
);

const selectRows = prepared((db) =>
  db
    .select(productColumns)
    .from(products)
    .innerJoin(sql`json_each(${param('rowids')}) as wanted`, sql`products.rowid = wanted.value`)
    .orderBy(sql`wanted.key`),
);

/** The products that fit the search, best first, from `start` to before `end`. */
export async function findProducts(
  db: Db,
  filter: ProductFilter,
  end: number,
  start = 0,
): Promise<FoundProduct[]> {
  const list: NameList = {
    of: 'goods',
    key: `${filter.businessId} ${filter.archived}`,
    rows: () => sql`select rowid, name, sold as sales from ${products}
      where ${unindexedBusinessFilter(filter.businessId)} and ${archived} = ${Number(filter.archived)} order by rowid`,
  };
  const matches = (await searchNames(db, list, filter.query, end)).slice(start);
  if (matches.length === 0) return [];
  const rows = await selectRows(db).all({ rowids: JSON.stringify(matches.map(({ rowid }) => rowid)) });
  return matches.map(({ distance, worst }, at) => ({ product: rows[at]!, distance, worst }));
}

/** By name, or for a search, best first. */
export async function listProducts(
  db: Db,
  filter: ProductFilter,
  after: ProductCursor | null,
): Promise<Page<Product, ProductCursor>> {
  const typed = filter.query.trim();
  if (!typed) {
    const last = typeof after === 'object' ? after : null;
    const shape = { archived: filter.archived, after: last !== null };
    const rows = await selectPage(db, shape).all({ ...last, ofBusiness: filter.businessId });
    return pageOf(rows, (row) => ({ search: row.search, id: row.id }));
  }
  const shown = typeof after === 'number' ? after : 0;
  const scanned = shown === 0 ? await findByBarcode(db, filter.businessId, typed) : undefined;
  if (scanned?.archived === filter.archived) return { rows: [scanned], next: null };
  const matches = await findProducts(db, filter, shown + PAGE_SIZE, shown);
  return pageOf(
    matches.map(({ product }) => product),
    () => shown + PAGE_SIZE,
  );
}
