import { useState } from 'react';
import type { ListedItem } from '@/domain/scanning/price-list';
import { CheckList } from './check-list';
import { TakePhoto } from './take-photo';

export function PriceListScreen() {
  const [items, setItems] = useState<ListedItem[] | null>(null);
  return items ? (
    <CheckList items={items} onRetake={() => setItems(null)} />
  ) : (
    <TakePhoto onRead={setItems} />
  );
}
