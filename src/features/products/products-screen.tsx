import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listProducts, type ProductCursor } from '@/data/products/product-list';
import { hasArchivedProducts } from '@/data/products/products';
import { formatMoneyShort } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { openNewPurchase } from '@/features/shared/navigation';
import { StockCards, StockLabel, UnsavedCount } from '@/features/stock';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { usePagedRead, useRead } from '@/state/use-read';
import { Button, FloatingButton } from '@/ui/controls/button';
import { ListRow, PagedList } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { Choices } from '@/ui/forms/choice';
import { ListSearch } from '@/ui/forms/search-box';
import { layout, Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { productDetail } from './item-words';
import { ListActions, PhotographListButton } from './list-actions';

export function ProductsScreen() {
  const business = useBusiness();
  return <Products key={business.id} />;
}

const addProduct = () => router.navigate('/product');

function Products() {
  const business = useBusiness();
  const [query, setQuery] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const anyArchived =
    useRead(['anyArchived', business.id], (db) => hasArchivedProducts(db, business.id)).data === true;
  const filter = { businessId: business.id, query, archived: anyArchived && wantsArchived };
  const products = usePagedRead<Product, ProductCursor>(['products', filter], (db, after) =>
    listProducts(db, filter, after),
  );
  const archiveOptions = [
    { value: false, label: t('products.inUse') },
    { value: true, label: t('products.archived') },
  ];

  const { keepsStock } = business;
  const footer = keepsStock && !query && (
    <Row style={layout.stretch}>
      <Button kind="tinted" label={t('stock.newPurchase')} onPress={openNewPurchase} style={layout.half} />
      <Button label={t('products.add')} onPress={addProduct} style={layout.half} />
    </Row>
  );

  return (
    <Screen tab title={t('tabs.products')} actions={<ListActions />} footer={footer}>
      <Stack gap="s" style={styles.filters}>
        <ListSearch label={t('products.search')} onSearch={setQuery} />
        {anyArchived && (
          <Choices
            label={t('tabs.products')}
            options={archiveOptions}
            value={filter.archived}
            onChange={setWantsArchived}
          />
        )}
      </Stack>
      <PagedList
        paged={products}
        ListHeaderComponent={
          keepsStock && !query ? (
            <>
              <StockCards />
              <UnsavedCount />
            </>
          ) : null
        }
        empty={
          query ? (
            <Message text={t('common.nothingMatches', { query })} />
          ) : (
            <Message icon="box" text={t('products.empty')}>
              <PhotographListButton />
            </Message>
          )
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={productDetail(item, business)}
            right={
              <>
                <Text variant="strong">{formatMoneyShort(item.ratePaise)}</Text>
                {keepsStock && <StockLabel product={item} />}
              </>
            }
            onPress={() => router.navigate({ pathname: '/product', params: { id: item.id } })}
          />
        )}
      />
      {!footer && <FloatingButton label={t('products.add')} onPress={addProduct} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.l, paddingBottom: space.s } });
