import { chargesGst, type Company } from '@/domain/company';
import { dotted, formatPercent } from '@/domain/format';
import { isPieces, type Item } from '@/domain/product';
import { t } from '@/i18n';

export function gstWords(gstBp: number | null, inclusive: boolean): string {
  if (gstBp === null) return t('item.gstNotChosen');
  return t(inclusive && gstBp > 0 ? 'item.gstIncluded' : 'item.gst', { rate: formatPercent(gstBp) });
}

export function productDetail(item: Item, company: Company): string {
  const inclusive = item.fixedInclusive ?? company.gstInclusiveDefault;
  return dotted(
    !isPieces(item.unit) && t('item.per', { unit: item.unit }),
    (chargesGst(company) || item.gstBp !== null) && gstWords(item.gstBp, inclusive),
  );
}
