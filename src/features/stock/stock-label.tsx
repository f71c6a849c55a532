import type { Product } from '@/domain/products/product';
import { isLow } from '@/domain/stock/stock';
import { Badge } from '@/ui/controls/status';
import { Text } from '@/ui/text';
import { leftWords } from './stock-words';

/** A product's stock in a list, where a low one stands out. */
export function StockLabel({ product }: { product: Product }) {
  const words = leftWords(product);
  if (words === null) return null;
  if (!isLow(product)) return <Text variant="small">{words}</Text>;
  return <Badge label={words} tone={product.inStock! > 0 ? 'warning' : 'bad'} />;
}
