import { getBusiness } from '@/data/business/businesses';
import type { Db, Moment, Tx } from '@/data/db/database';
import { checkPartyFits, getCustomer } from '@/data/parties/customers';
import { draftFor } from '@/data/parties/party-draft';
import { getProduct } from '@/data/products/products';
import { listDrafts, parkDraft } from '@/data/sales/drafts';
import { dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { MAX_LINES } from '@/domain/base/limits';
import { checkQuantity } from '@/domain/base/typed-numbers';
import { isOrder, productsOn, type SupplierOrder } from '@/domain/orders/order';
import { boughtLine } from '@/domain/purchases/bought';
import type { Draft } from '@/domain/sales/bill';
import { blankDraft } from '@/domain/sales/draft';
import { pricingOf } from '@/domain/sales/pricing';

/** Those whose goods have not come, newest first. */
export async function listOrders(db: Db, businessId: string): Promise<SupplierOrder[]> {
  return (await listDrafts(db, businessId, 'supplier')).map(({ draft }) => draft).filter(isOrder);
}

export interface NewOrder {
  /** Null for a list that was shared with nobody in particular. */
  supplierId: string | null;
  /** Quantities are in each product's own unit. */
  items: { productId: string; qtyMilli: number }[];
}

/**
 * Parks the order as a purchase at the last costs. What is on order already is left out. More for the same supplier on
 * the same day joins their order, since it will come in the same delivery.
 */
export async function placeOrder(
  tx: Tx,
  businessId: string,
  { supplierId, items }: NewOrder,
  { now, newId }: Moment,
): Promise<void> {
  const [business, orders] = [await getBusiness(tx, businessId), await listOrders(tx, businessId)];
  const [today, ordered] = [dayInIndia(now), productsOn(orders)];
  const wanted = items.filter(({ productId }) => !ordered.has(productId));
  if (wanted.length === 0) return;
  if (wanted.length > MAX_LINES) throw new AppError('tooManyLines');

  let draft: Draft = blankDraft(newId(), business, 'purchase');
  if (supplierId) {
    await checkPartyFits(tx, supplierId, businessId, 'supplier');
    const takesMore = ({ customerId, orderedOn, lines }: SupplierOrder) =>
      customerId === supplierId && orderedOn === today && lines.length + wanted.length <= MAX_LINES;
    draft = orders.find(takesMore) ?? (await draftFor(tx, await getCustomer(tx, supplierId), draft.id));
  }
  const [lines, pricing] = [[...draft.lines], pricingOf(draft, business)];
  for (const { productId, qtyMilli } of wanted)
    lines.push(boughtLine(await getProduct(tx, productId), pricing, checkQuantity(qtyMilli)));
  await parkDraft(tx, businessId, { ...draft, lines, orderedOn: today }, now);
}
