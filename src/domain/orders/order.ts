// An order to a supplier is a parked purchase, which is saved when its goods come.
import type { Day } from '@/domain/base/dates';
import type { Product } from '@/domain/products/product';
import { boughtLine } from '@/domain/purchases/bought';
import type { Draft, DraftLine } from '@/domain/sales/bill';

export type SupplierOrder = Draft & { orderedOn: Day };

export const isOrder = (draft: Draft): draft is SupplierOrder => draft.orderedOn !== undefined;

export const productsOn = (orders: SupplierOrder[]): Set<string> =>
  new Set(orders.flatMap(({ lines }) => lines.flatMap(({ productId }) => productId ?? [])));

/** As much of a line as a supplier is told. An order names no price. */
export type AskedFor = Pick<DraftLine, 'name' | 'unit' | 'qtyMilli'>;

const UNTAXED = { taxed: false, gstInclusive: true, buying: true, claimsGst: false, needsRate: false };

/** `qtyMilli` of the product's own unit, as its purchase will have it: in packs if it makes whole ones. */
export const askedFor = (product: Product, qtyMilli: number): AskedFor =>
  boughtLine(product, UNTAXED, qtyMilli);
