import { useState } from 'react';
import { PriceListReview, type ReadList } from './price-list-review';
import { TakePhoto } from './take-photo';

export function PriceListScreen() {
  const [list, setList] = useState<ReadList | null>(null);
  return list ? <PriceListReview {...list} onRetake={() => setList(null)} /> : <TakePhoto onRead={setList} />;
}
