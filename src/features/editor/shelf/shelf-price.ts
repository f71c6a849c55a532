import { formatMoneyShort } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { costOf } from '@/domain/stock/stock';
import { t } from '@/i18n';

/** The selling price, or while `buying`, the last cost. */
export function shelfPrice(product: Product, buying: boolean | undefined, per = ''): string {
  const paise = buying ? costOf(product) : product.ratePaise;
  return paise === null ? t('stock.noCost') : formatMoneyShort(paise) + per;
}
