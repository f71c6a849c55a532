import { HUNDRED_PERCENT, scale } from '@/domain/base/amounts';
import { chargesGst, type Business } from '@/domain/business/business';
import type { Product } from '@/domain/products/product';
import { costOf } from './stock';

/** What one unit earns, and that as a share of its price without GST. Null without a cost or a price. */
export function marginOf(
  product: Product,
  business: Pick<Business, 'scheme' | 'gstInclusiveDefault'>,
  costPaise = costOf(product),
): { paise: number; bp: number } | null {
  const holdsGst = chargesGst(business) && (product.fixedInclusive ?? business.gstInclusiveDefault);
  const gstBp = holdsGst ? (product.gstBp ?? 0) : 0;
  const price = scale(product.ratePaise, HUNDRED_PERCENT, HUNDRED_PERCENT + gstBp);
  if (costPaise === null || price === 0) return null;
  const paise = price - costPaise;
  return { paise, bp: Math.round((paise * HUNDRED_PERCENT) / price) };
}
