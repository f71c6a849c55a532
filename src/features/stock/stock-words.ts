import { quantityWithUnit } from '@/documents/views/line-view';
import { formatMoneyShort, formatQuantity } from '@/domain/base/format';
import { DEFAULT_UNIT, isPieces, type Product } from '@/domain/products/product';
import { isLow, type StockNote } from '@/domain/stock/stock';
import { t } from '@/i18n';

/** 45 kg, −2 kg, or for pieces just 3. */
export function stockQuantityWords(qtyMilli: number, unit: string): string {
  const size = isPieces(unit) ? formatQuantity(qtyMilli) : quantityWithUnit({ qtyMilli, unit }, t);
  return qtyMilli < 0 ? `−${size}` : size;
}

/** "3 left" while it is low, and otherwise "45 kg in stock". Null for a product whose stock is not kept. */
export function leftWords(product: Pick<Product, 'inStock' | 'warnAt' | 'unit'>): string | null {
  if (product.inStock === null) return null;
  if (product.inStock === 0) return t('stock.noneLeft');
  const quantity = stockQuantityWords(product.inStock, product.unit);
  return t(isLow(product) ? 'stock.left' : 'stock.have', { quantity });
}

export const unitWords = (unit: string): string => (unit === DEFAULT_UNIT ? t('document.pieces') : unit);

/** +5 kg or −2 kg. */
export const changeWords = (qtyMilli: number, unit: string): string =>
  `${qtyMilli > 0 ? '+' : ''}${stockQuantityWords(qtyMilli, unit)}`;

/** How a count compares with what was expected. */
export function differenceWords(qtyMilli: number, unit: string): string {
  if (qtyMilli === 0) return t('stock.asExpected');
  return t(qtyMilli < 0 ? 'stock.short' : 'stock.extra', {
    quantity: stockQuantityWords(Math.abs(qtyMilli), unit),
  });
}

export function noteTitle({ kind, figure }: StockNote, unit: string): string {
  if (figure === null) return t('stock.moved.stopped');
  const words = kind === 'cost' ? formatMoneyShort(figure) : stockQuantityWords(figure, unit);
  return t(`stock.moved.${kind}`, { figure: words });
}
