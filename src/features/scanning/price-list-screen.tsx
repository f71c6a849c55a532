import { useState } from 'react';
import type { ListedItem } from '@/domain/scanning/price-list';
import { PriceListReview } from './price-list-review';
import { TakePhoto } from './take-photo';

export function PriceListScreen() {
  const [items, setItems] = useState<ListedItem[] | null>(null);
  return items ? (
    <PriceListReview items={items} onRetake={() => setItems(null)} />
  ) : (
    <TakePhoto onRead={setItems} />
  );
}
