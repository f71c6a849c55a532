import { joinWithDots, formatMoneyShort, formatPercent } from '@/domain/base/format';
import { chargesGst, type Business } from '@/domain/business/business';
import { isPieces, type Item } from '@/domain/products/product';
import { t } from '@/i18n';

export function gstWords(gstBp: number | null, inclusive: boolean): string {
  if (gstBp === null) return t('item.gstNotChosen');
  return t(inclusive && gstBp > 0 ? 'item.gstIncluded' : 'item.gst', { rate: formatPercent(gstBp) });
}

export function productDetail(item: Item, business: Business): string {
  const inclusive = item.fixedInclusive ?? business.gstInclusiveDefault;
  return joinWithDots(
    !isPieces(item.unit) && t('item.per', { unit: item.unit }),
    (chargesGst(business) || item.gstBp !== null) && gstWords(item.gstBp, inclusive),
  );
}

export const namesakeTitle = ({ name, ratePaise }: Item): string =>
  t('namesake.title', { name, price: formatMoneyShort(ratePaise) });
