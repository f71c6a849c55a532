import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listProducts, type ProductCursor } from '@/data/products';
import { formatMoneyShort } from '@/domain/format';
import type { Product } from '@/domain/product';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { usePagedRead } from '@/state/use-read';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { ListRow, PagedList } from '@/ui/list';
import { SearchBox } from '@/ui/search-box';
import { Message } from '@/ui/status';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { productDetail } from '@/widgets/item-words';
import { QuantityBadge, type Quantities } from './quantity-badge';
import type { LineActions } from './use-line-actions';

interface Props {
  quantities: Quantities;
  actions: LineActions;
  onClose(): void;
}

/** It stays open while items are added. */
export function ProductSearch({ quantities, actions, onClose }: Props) {
  const company = useCompany();
  const [query, setQuery] = useState('');
  const filter = { companyId: company.id, query, archived: false };
  const products = usePagedRead<Product, ProductCursor>(['products', filter], (db, after) =>
    listProducts(db, filter, after),
  );

  return (
    <>
      <Row style={styles.bar}>
        <SearchBox
          onGrey
          autoFocus
          label={t('editor.addItem')}
          value={query}
          onChangeText={setQuery}
          style={layout.fill}
        />
        <Button kind="outlined" label={t('common.done')} onPress={onClose} />
      </Row>
      <PagedList
        paged={products}
        extraData={quantities}
        style={styles.results}
        contentContainerStyle={null}
        empty={<Message text={query ? t('common.nothingMatches', { query }) : t('products.empty')} />}
        ListFooterComponent={
          <Button
            kind="plain"
            icon="plus"
            label={t('editor.newItem')}
            onPress={() => actions.addNew(query.trim())}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            label={t('editor.addNamed', { name: item.name })}
            detail={productDetail(item, company)}
            onPress={() => actions.addProduct(item)}
            right={
              <Row>
                <QuantityBadge qtyMilli={quantities.get(item.id)} />
                <Text variant="strong">{formatMoneyShort(item.ratePaise)}</Text>
              </Row>
            }
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.m, paddingVertical: space.s },
  results: { flex: 1, backgroundColor: colors.white },
});
