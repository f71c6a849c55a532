// What documents and notes say about stock and cost. Every cache in this folder is filled from here.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { ofKinds, signed } from '@/data/sales/kind-sql';

/** A line's quantity in its product's own unit. The line is named `bill_lines`. */
export const stockQuantity = sql<number>`iif(bill_lines.spoiled, 0, ifnull(
  cast(round(bill_lines.qtyMilli * (bill_lines.packMilli / 1e3)) as integer), bill_lines.qtyMilli))`;

const placed = sql`bill_lines.productId, bills.date, ifnull(bills.placeOf, bills.entry) as place, bills.entry as billSerial`;

/**
 * The rows of `stock_moves` for `these` bills, and for those of their products that are `wanted`. A bill that was made
 * from a challan gives back what the challan took, and so moves only the difference.
 */
export function movesOf(these: SQL, wanted: SQL): SQL {
  return sql`
    select productId, date, place, billSerial, sum(qtyMilli) from (
      select ${placed}, ${signed('stock', stockQuantity)} as qtyMilli
      from bills cross join bill_lines on bill_lines.billId = bills.id where bills.status = 'final' and ${these}
      union all
      select ${placed}, -${signed('stock', stockQuantity, sql`challan.kind`)}
      from bills cross join bills as challan on challan.id = bills.challanId and challan.status = 'final'
      cross join bill_lines on bill_lines.billId = challan.id where bills.status = 'final' and ${these}
    ) as move cross join products on products.id = move.productId
    where ${wanted} group by billSerial, productId having sum(qtyMilli) <> 0`;
}

export const isTracked = sql`move.date >= products.movesFrom`;

/** Whether the business can claim a purchase's GST back. It needs the purchase's seller joined, as `sellers`. */
export const isClaimable = sql`(sellers.scheme = 'regular' and bills.customerGstin <> '')`;

/** What a purchase's line cost the business. */
export const lineCost = sql<number>`(bill_lines.taxable + iif(${isClaimable}, 0, bill_lines.cgst + bill_lines.sgst + bill_lines.igst))`;

/** The rows of `costs` for `these` purchases. A price that the supplier lowered afterwards lowers the cost. */
export function costsOf(these: SQL): SQL {
  return sql`
    select ${placed}, 0, max(0, sum(iif(document.id = bills.id, 1, -1) * ${lineCost})), sum(${stockQuantity})
    from bills cross join sellers on sellers.companyId = bills.companyId and sellers.version = bills.sellerVersion
    cross join bills as document on document.id = bills.id or document.parentId = bills.id
    cross join bill_lines on bill_lines.billId = document.id
    cross join products on products.id = bill_lines.productId
    where bills.status = 'final' and ${ofKinds(({ purchases }) => purchases > 0)} and ${these}
      and (document.id = bills.id or document.status = 'final' and bill_lines.qtyMilli = 0)
    group by bills.entry, bill_lines.productId having sum(${stockQuantity}) > 0`;
}

/** The rows of `costs` for `these` notes. */
export const typedCostsOf = (these: SQL): SQL => sql`
  select productId, date, place, null, serial, figure, 1000 from stock_notes
  where kind = 'cost' and voidedAt is null and ${these}`;

/**
 * A `figure` of the product's cost on that day: the latest on or before it, or else the first. Null if it has none.
 * The figure may use `costs.paise` and `costs.qtyMilli`.
 */
export function costOn(productId: SQLWrapper, day: SQLWrapper, figure: SQL): SQL<number | null> {
  const own = sql`select ${figure} from costs where costs.productId = ${productId} and costs.paise > 0`;
  const latestBy = (last: SQLWrapper) => sql`(${own} and costs.date <= ${last}
    order by costs.date desc, costs.place desc, costs.noteSerial desc limit 1)`;
  // Of several on the first day the last one counts, as it does for that day's own sales.
  const firstDay = sql`(select min(first.date) from costs as first where first.productId = ${productId} and first.paise > 0)`;
  return sql`ifnull(${latestBy(day)}, ${latestBy(firstDay)})`;
}

const EVER = sql`true`;

/**
 * Where each of `these` products' stock runs from: its last count, or without one, nothing just before its first
 * purchase. `figure` is null where the owner has stopped keeping it, and `date` where it never began.
 */
export const startsOf = (these: SQL, until = EVER): SQL => sql`
  select products.id, ifnull(counted.date, bought.date) as date, ifnull(counted.place, bought.place - 1) as place,
    ifnull(counted.serial, ${Number.MAX_SAFE_INTEGER}) as serial,
    iif(counted.serial is null and bought.date is not null, 0, counted.figure) as figure
  from products
  left join stock_notes as counted on counted.serial = (
    select serial from stock_notes where productId = products.id and kind = 'count' and voidedAt is null and ${until}
    order by date desc, place desc, serial desc limit 1)
  left join costs as bought on bought.rowid = (
    select rowid from costs where productId = products.id and noteSerial = 0 and ${until} order by date, place limit 1)
  where ${these}`;

/** What the cache of each of `these` products' stock should hold. `until` limits the `date` of what counts. */
export const levelsOf = (these: SQL, until = EVER): SQL => sql`
  select start.id, start.figure
    + (select ifnull(sum(qtyMilli), 0) from stock_moves
      where productId = start.id and (date, place) > (start.date, start.place) and ${until})
    - (select ifnull(sum(figure), 0) from stock_notes where productId = start.id and kind = 'loss' and voidedAt is null
      and (date, place, serial) > (start.date, start.place, start.serial) and ${until}) as inStock,
    start.date as stockFrom
  from (${startsOf(these, until)}) as start`;

const latest = (column: SQL) => costOn(sql`products.id`, sql`'9999'`, column);

/** What the cache of a product's cost should hold. */
export const latestCost = {
  costPaise: latest(sql`costs.paise`),
  costPerMilli: sql<number>`ifnull(${latest(sql`costs.qtyMilli`)}, 1000)`,
};
