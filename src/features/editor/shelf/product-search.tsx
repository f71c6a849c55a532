import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { findByBarcode, listProducts, type ProductCursor } from '@/data/products/products';
import { formatMoneyShort } from '@/domain/base/format';
import { looksScanned, mayBeCode } from '@/domain/products/barcode';
import type { Product } from '@/domain/products/product';
import { productDetail } from '@/features/products';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { usePagedRead } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { ListRow, PagedList } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { SearchBox } from '@/ui/forms/search-box';
import { onKey } from '@/ui/keys';
import { layout, Row } from '@/ui/layout';
import { showError } from '@/ui/overlays/notice';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import type { LineActions } from '../lines/use-line-actions';
import { OnBill, QuantityBadge } from './quantity-badge';

interface Props {
  actions: LineActions;
  onClose(): void;
}

/** It stays open while items are added. */
export function ProductSearch({ actions, onClose }: Props) {
  const quantities = use(OnBill);
  const business = useBusiness();
  const database = useDatabase();
  const [query, setQuery] = useState('');
  const filter = { businessId: business.id, query, archived: false };
  const products = usePagedRead<Product, ProductCursor>(['products', filter], (db, after) =>
    listProducts(db, filter, after),
  );

  /** A scanner that works as a keyboard types the code and then Enter. The box empties at once, for the next. */
  function takeScan(code: string) {
    setQuery('');
    actions.addScanned(code);
  }

  async function submit(typed: string) {
    if (looksScanned(typed) || (await database.read((db) => findByBarcode(db, business.id, typed))))
      return takeScan(typed);
    const [only, ...others] = (
      await database.read((db) => listProducts(db, { ...filter, query: typed }, null))
    ).rows;
    if (!only && mayBeCode(typed)) return takeScan(typed);
    // On a phone the key is also pressed just after tapping the match, which must not add it again.
    if (!typed || !only || others.length > 0 || quantities.has(only.id)) return;
    setQuery('');
    actions.addProduct(only);
  }

  return (
    <>
      <Row style={styles.bar} {...onKey('Escape', onClose)}>
        <SearchBox
          onGrey
          autoFocus
          label={t('editor.addItem')}
          value={query}
          onChangeText={setQuery}
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text.trim()).catch(showError)}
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
            detail={productDetail(item, business)}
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
