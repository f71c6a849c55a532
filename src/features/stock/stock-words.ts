import { quantityWithUnit } from '@/documents/views/line-view';
import { formatQuantity } from '@/domain/base/format';
import { isPieces, type Product } from '@/domain/products/product';
import { isLow } from '@/domain/stock/stock';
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
