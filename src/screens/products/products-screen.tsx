import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasArchivedProducts, listProducts, type ProductCursor } from '@/data/products';
import { formatMoneyShort } from '@/domain/format';
import type { Product } from '@/domain/product';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { usePagedRead, useRead } from '@/state/use-read';
import { FloatingButton } from '@/ui/button';
import { Choices } from '@/ui/choice';
import { Stack } from '@/ui/layout';
import { ListRow, PagedList } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { ListSearch } from '@/ui/search-box';
import { Message } from '@/ui/status';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { productDetail } from '@/widgets/item-words';
import { ListActions, PhotographList } from './list-actions';

export function ProductsScreen() {
  const company = useCompany();
  return <Products key={company.id} />;
}

function Products() {
  const company = useCompany();
  const [query, setQuery] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const anyArchived =
    useRead(['anyArchived', company.id], (db) => hasArchivedProducts(db, company.id)).data === true;
  const filter = { companyId: company.id, query, archived: anyArchived && wantsArchived };
  const products = usePagedRead<Product, ProductCursor>(['products', filter], (db, after) =>
    listProducts(db, filter, after),
  );
  const shelves = [
    { value: false, label: t('products.inUse') },
    { value: true, label: t('products.archived') },
  ];

  return (
    <Screen tab title={t('tabs.products')} actions={<ListActions />}>
      <Stack gap="s" style={styles.filters}>
        <ListSearch label={t('products.search')} onSearch={setQuery} />
        {anyArchived && (
          <Choices
            label={t('tabs.products')}
            options={shelves}
            value={filter.archived}
            onChange={setWantsArchived}
          />
        )}
      </Stack>
      <PagedList
        paged={products}
        empty={
          query ? (
            <Message text={t('common.nothingMatches', { query })} />
          ) : (
            <Message icon="box" text={t('products.empty')}>
              <PhotographList />
            </Message>
          )
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={productDetail(item, company)}
            right={<Text variant="strong">{formatMoneyShort(item.ratePaise)}</Text>}
            onPress={() => router.navigate({ pathname: '/product', params: { id: item.id } })}
          />
        )}
      />
      <FloatingButton label={t('products.add')} onPress={() => router.navigate('/product')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.l, paddingBottom: space.s } });
