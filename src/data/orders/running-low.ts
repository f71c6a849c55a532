// The list reads the recent days' bills and one page of products, so its cost follows neither the age of the business
// nor how many products are low.
import { count, eq, min, sql } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { among } from '@/data/db/statements';
import { productColumns } from '@/data/products/products';
import { ofKinds, signed } from '@/data/sales/kind-sql';
import { bills, customers, products } from '@/data/schema';
import { stockQuantity } from '@/data/stock/stock-sql';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { productsOn, type SupplierOrder } from '@/domain/orders/order';
import {
  dailyRate,
  daysLeft,
  needsOrdering,
  recentFrom,
  SOON_DAYS,
  suggestedQuantity,
} from '@/domain/orders/running-low';
import type { Customer } from '@/domain/parties/customer';
import type { Product } from '@/domain/products/product';
import { listOrders } from './orders';

export type Supplier = Pick<Customer, 'id' | 'name' | 'phone'>;

export interface LowProduct {
  product: Product;
  /** Null where some is left and none has sold lately. */
  daysLeft: number | null;
  suggestedMilli: number;
  /** Of its latest purchase that names one. */
  supplier: Supplier | null;
}

export interface RunningLow {
  orders: SupplierOrder[];
  /** What is not on order, soonest to run out first. */
  low: LowProduct[];
  /** More are low than were asked for. Those that have not sold lately are the first to be left out. */
  hasMore: boolean;
}

const { id, businessId, archived, inStock, warnAt } = products;
const inUse = (ofBusiness: string) => sql`${businessId} = ${ofBusiness} and ${archived} = 0`;
/** Written as the index of low products has it. */
const isLowNow = sql`${inStock} <= ifnull(${warnAt}, 0)`;

const soonestFirst = (a: Pick<LowProduct, 'daysLeft'>, b: Pick<LowProduct, 'daysLeft'>) =>
  (a.daysLeft ?? Number.MAX_VALUE) - (b.daysLeft ?? Number.MAX_VALUE);

export async function readRunningLow(
  db: Db,
  business: string,
  today: Day,
  most: number,
): Promise<RunningLow> {
  const orders = await listOrders(db, business);
  const ordered = productsOn(orders);
  const selling = (await listSelling(db, business, today)).filter((product) => !ordered.has(product.id));
  const rates = new Map(selling.slice(0, most + 1).map((product) => [product.id, product.rate]));
  if (rates.size <= most) {
    const others = await db
      .select({ id })
      .from(products)
      .where(
        sql`${inUse(business)} and ${isLowNow} and ${id} not in ${among(JSON.stringify([...ordered, ...rates.keys()]))}`,
      )
      .limit(most + 1 - rates.size);
    for (const other of others) rates.set(other.id, 0);
  }
  const rows = await readWithSuppliers(db, [...rates.keys()].slice(0, most));
  const low = rows.map(({ product, supplier, lastBoughtMilli }) => {
    const rate = rates.get(product.id)!;
    const suggestedMilli = suggestedQuantity(product, rate, lastBoughtMilli);
    return { product, supplier, suggestedMilli, daysLeft: daysLeft(product, rate) };
  });
  return { orders, low: low.sort(soonestFirst), hasMore: rates.size > most };
}

/**
 * How many products are low now, on order or not. Those that soon will be are left to the list: finding them reads two
 * weeks of bills, which would make the Products tab sixty times slower in a busy shop.
 */
export async function countLow(db: Db, business: string): Promise<number> {
  const [low] = await db
    .select({ count: count() })
    .from(products)
    .where(sql`${inUse(business)} and ${isLowNow}`);
  return low!.count;
}

/** The products that have sold lately and need ordering, soonest first, and then the faster sellers. */
async function listSelling(db: Db, business: string, today: Day) {
  const [first] = await db
    .select({ day: min(bills.date) })
    .from(bills)
    .where(eq(bills.businessId, business));
  const opened = first?.day ?? today;
  // A bill that was made from a challan is left out, as its goods left with that. So is a line in a unit of which
  // nothing says how much of the product it holds.
  const rows = await db.values<[string, number, number | null, number, number, Day, Day]>(sql`
    select ${id}, ${inStock}, ${warnAt}, ${products.createdAt}, sum(sale.qtyMilli), min(sale.first), max(sale.last)
    from (
      select bill_lines.productId, iif(bill_lines.packMilli is null, bill_lines.unit, null) as unit,
        -sum(${signed('stock', stockQuantity)}) as qtyMilli, min(bills.date) as first, max(bills.date) as last
      from bills cross join bill_lines on bill_lines.billId = bills.id
      where ${bills.businessId} = ${business} and bills.date between ${recentFrom(today)} and ${today}
        and bills.status = 'final' and bills.challanId is null
        and ${ofKinds(({ role, stock }) => role === 'customer' && stock !== 0)}
      group by 1, 2
    ) as sale cross join products on ${id} = sale.productId
    where ${archived} = 0 and ${inStock} is not null and ifnull(sale.unit, ${products.unit}) = ${products.unit}
    group by sale.productId
    having sum(sale.qtyMilli) > 0 and (${isLowNow} or ${inStock} <= sum(sale.qtyMilli) * ${SOON_DAYS})`);
  return rows
    .flatMap(([productId, left, warning, createdAt, qtyMilli, firstSoldOn, lastSoldOn]) => {
      const [level, added] = [{ inStock: left, warnAt: warning }, dayInIndia(createdAt)];
      const offeredFrom = added > opened ? added : opened;
      const rate = dailyRate(level, { qtyMilli, firstSoldOn, lastSoldOn, offeredFrom }, today);
      return needsOrdering(level, rate) ? [{ id: productId, rate, daysLeft: daysLeft(level, rate) }] : [];
    })
    .sort((a, b) => soonestFirst(a, b) || b.rate - a.rate);
}

const ofLastPurchase = (column: string, which = sql`true`) => sql`(
  select ${sql.raw(column)} from costs cross join bills on bills.entry = costs.billSerial
  where costs.productId = products.id and ${which} order by costs.date desc, costs.place desc limit 1)`;

/** In the order of `ids`. */
function readWithSuppliers(db: Db, ids: string[]) {
  return db
    .select({
      product: productColumns,
      supplier: { id: customers.id, name: customers.name, phone: customers.phone },
      lastBoughtMilli: ofLastPurchase('costs.qtyMilli').mapWith(Number),
    })
    .from(products)
    .innerJoin(sql`json_each(${JSON.stringify(ids)}) as wanted`, sql`${id} = wanted.value`)
    .leftJoin(
      customers,
      eq(customers.id, ofLastPurchase('bills.customerId', sql`bills.customerId is not null`)),
    )
    .orderBy(sql`wanted.key`);
}
