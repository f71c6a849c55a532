import { listProducts, type ProductCursor } from '@/data/products/product-list';
import type { Product } from '@/domain/products/product';
import { countedOf, type ShelfCount } from '@/domain/stock/shelf-count';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { usePagedRead } from '@/state/use-read';
import { ListRow, PagedList } from '@/ui/controls/list';
import { Badge, Message } from '@/ui/controls/status';
import { LEAVES_FOCUS } from '@/ui/keys';
import { leftWords, stockQuantityWords } from '../stock-words';

interface Props {
  query: string;
  count: ShelfCount;
  onChoose(product: Product): void;
}

/** The products that fit a search, or all of them by name. */
export function ShelfSearch({ query, count, onChoose }: Props) {
  const filter = { businessId: useBusiness().id, query, archived: false };
  const products = usePagedRead<Product, ProductCursor>(['products', filter], (db, after) =>
    listProducts(db, filter, after),
  );
  return (
    <PagedList
      paged={products}
      extraData={count}
      {...LEAVES_FOCUS}
      empty={<Message text={query ? t('common.nothingMatches', { query }) : t('products.empty')} />}
      renderItem={({ item }) => {
        const counted = countedOf(count, item.id);
        const figure = counted && stockQuantityWords(counted.qtyMilli, item.unit);
        return (
          <ListRow
            title={item.name}
            label={t('stock.note.count.title', { name: item.name })}
            detail={leftWords(item) ?? t('stock.notKept')}
            right={figure && <Badge tone="good" label={t('stock.moved.count', { figure })} />}
            onPress={() => onChoose(item)}
          />
        );
      }}
    />
  );
}
