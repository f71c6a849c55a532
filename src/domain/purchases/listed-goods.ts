// How the rows of a supplier's list become the lines of a purchase.
import { HUNDRED_PERCENT, scale, sumOf } from '@/domain/base/amounts';
import { DEFAULT_UNIT, isPieces, type Product } from '@/domain/products/product';
import { gstUnitOf, isSameUnit } from '@/domain/products/units';
import type { DraftLine } from '@/domain/sales/bill';
import { lineFor } from '@/domain/sales/draft';
import { packOf } from '@/domain/stock/packs';
import { netOf } from '@/domain/totals';
import { MAX_SUPPLIER_ROUND_OFF } from './purchase';

/** One row of a supplier's list. Null is for what it does not say. */
export interface ListedGoods extends Pick<
  DraftLine,
  'name' | 'qtyMilli' | 'ratePaise' | 'discountBp' | 'discountPaise' | 'gstBp'
> {
  row: number;
  /** What came free with it, as in 10+1. */
  freeMilli: number;
  unit: string | null;
  barcode: string | null;
  hsn: string | null;
  inclusive: boolean | null;
  /** The row's own amount, which may be with or without its GST. */
  amountPaise: number | null;
  /** The price to sell at, or else the MRP. */
  selling: { paise: number; isMrp: boolean } | null;
}

export interface MatchedGoods {
  goods: ListedGoods;
  /** Null for what is new. */
  product: Product | null;
  /** Products that the name may mean. Empty when the barcode or the whole name settled it. */
  maybe: Product[];
}

/** Suppliers count in packets and bottles what a business sells as pieces. */
const isOnePiece = (unit: string) => isPieces(unit) || ['NOS', 'PAC', 'BTL'].includes(gstUnitOf(unit));

function unitOf(listed: string | null, product: Product | null): Pick<DraftLine, 'unit' | 'packMilli'> {
  if (!product) return { unit: listed ?? DEFAULT_UNIT, packMilli: null };
  const packMilli = listed ? packOf(listed, product) : null;
  const isOwn =
    !listed || isSameUnit(listed, product.unit) || (isOnePiece(listed) && isOnePiece(product.unit));
  return { unit: isOwn && !packMilli ? product.unit : listed!, packMilli };
}

/** The row's line, and a second for what came free. */
export function linesOf({ goods, product }: Pick<MatchedGoods, 'goods' | 'product'>): DraftLine[] {
  const { qtyMilli, freeMilli, ratePaise, discountBp, discountPaise } = goods;
  const { unit, packMilli } = unitOf(goods.unit, product);
  const item = {
    name: product?.name ?? goods.name,
    ratePaise: 0,
    unit,
    gstBp: goods.gstBp ?? product?.gstBp ?? null,
    hsn: goods.hsn ?? product?.hsn ?? '',
    fixedInclusive: null,
  };
  const free = { ...lineFor(item, product?.id ?? null), packMilli, qtyMilli: freeMilli };
  const paid = { ...free, qtyMilli, ratePaise, discountBp, discountPaise };
  return [paid, free].filter((line) => line.qtyMilli > 0);
}

/** Quantity times price, less its discounts. */
export const netOfGoods = (goods: ListedGoods): number => netOf({ ...goods, worthPaise: null });

const withGst = (goods: ListedGoods) =>
  scale(netOfGoods(goods), HUNDRED_PERCENT + (goods.gstBp ?? 0), HUNDRED_PERCENT);

export const agree = (one: number, other: number): boolean => Math.abs(one - other) <= MAX_SUPPLIER_ROUND_OFF;

/** The row's own amount is not what its figures make, with GST or without. */
export const differsFromOurs = (goods: ListedGoods): boolean =>
  goods.amountPaise !== null &&
  ![netOfGoods(goods), withGst(goods)].some((ours) => agree(ours, goods.amountPaise!));

/** Whether the list's prices include GST, by its words or else by its sums. Null where neither says. */
export function includesGst(rows: ListedGoods[], total: number | null): boolean | null {
  const said = rows.find(({ inclusive }) => inclusive !== null);
  if (said) return said.inclusive;
  const [net, gross] = [sumOf(rows, netOfGoods), sumOf(rows, withGst)];
  // A total that equals the bare sum shows nothing, since it may be the one before GST.
  return total !== null && total - net > (gross - net) / 2 && !agree(net, gross) ? false : null;
}
