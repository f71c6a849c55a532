import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_SIZE } from '@/data/db/statements';
import { findOrder, findScannedCode } from '@/data/products/find-order';
import { findProducts, listProducts, type ProductCursor } from '@/data/products/product-list';
import { codesAtEnd, mayBeCode } from '@/domain/products/barcode';
import type { Product } from '@/domain/products/product';
import { isNamed, isSure } from '@/domain/search/name-index';
import { choiceKey, withChoices, type Choices, type Order } from '@/domain/search/order';
import { isLow } from '@/domain/stock/stock';
import { productDetail } from '@/features/products';
import { ScannerKeys } from '@/features/scanning';
import { StockLabel } from '@/features/stock';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { usePagedRead, useRead } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { ListRow, PagedList } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { SearchBox } from '@/ui/forms/search-box';
import { LEAVES_FOCUS, onKey } from '@/ui/keys';
import { layout, Row } from '@/ui/layout';
import { showError } from '@/ui/overlays/notice';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import type { LineActions } from '../lines/use-line-actions';
import { OrderCard } from './order-card';
import { OnBill, QuantityBadge } from './quantity-badge';
import { shelfPrice } from './shelf-price';

/** Room for some fifty dictated items. */
const LONGEST_ORDER = 1000;

interface Props {
  actions: LineActions;
  /** On a purchase, a result shows the cost and the stock. */
  buying?: boolean;
  onClose(): void;
}

/** It stays open while items are added. */
export function ProductSearch({ actions, buying, onClose }: Props) {
  const quantities = use(OnBill);
  const business = useBusiness();
  const database = useDatabase();
  const [query, setQuery] = useState('');
  const filter = { businessId: business.id, query, archived: false };
  const products = usePagedRead<Product, ProductCursor>(['products', filter], (db, after) =>
    listProducts(db, filter, after),
  );

  const taxMode = actions.taxMode();
  const { data: order } = useRead(['order', filter, taxMode], (db) =>
    findOrder(db, business.id, query, taxMode),
  );

  const [choices, setChoices] = useState<Choices>({});

  /** What was not understood stays in the box, to be put right. */
  const addOrder = useAction(async ({ lines, notUnderstood }: Order) => {
    if (!(await actions.addOrder(lines))) return;
    setChoices({});
    setQuery(notUnderstood.join(', '));
    if (notUnderstood.length === 0) onClose();
  });

  /** A scanner that works as a keyboard types the code and then Enter. The box empties at once, for the next. */
  function takeScan(code: string) {
    setQuery('');
    actions.addScanned(code);
  }

  async function submit(typed: string) {
    if (!typed) return;
    // The next code may start before the database answers.
    const isScan = codesAtEnd(typed).likely !== undefined;
    if (isScan) setQuery('');
    const code = await database.read((db) => findScannedCode(db, business.id, typed));
    if (code) return isScan ? actions.addScanned(code) : takeScan(code);
    const said = await database.read((db) => findOrder(db, business.id, typed, taxMode));
    if (said) {
      // The key also puts a phone's keyboard away, so it adds only what needs no second look.
      const chosen = withChoices(said, choices);
      const isClear = chosen.notUnderstood.length === 0 && chosen.lines.every((line) => line.isCertain);
      return isClear ? addOrder(chosen) : undefined;
    }
    const matches = await database.read((db) => findProducts(db, { ...filter, query: typed }, PAGE_SIZE));
    if (matches.length === 0 && mayBeCode(typed)) return takeScan(typed);
    const [only, ...others] = matches.filter(isSure);
    if (!only || !isNamed(only) || others.length > 0) return;
    // On a phone the key is also pressed just after tapping the match, which must not add it again.
    if (quantities.has(only.product.id)) return;
    setQuery('');
    actions.addProduct(only.product);
  }

  return (
    <>
      <ScannerKeys onScan={actions.addScanned} />
      <Row style={styles.bar} {...onKey('Escape', onClose)}>
        <SearchBox
          onGrey
          autoFocus
          label={t('editor.addItem')}
          value={query}
          onChangeText={setQuery}
          maxLength={LONGEST_ORDER}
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
        {...LEAVES_FOCUS}
        ListHeaderComponent={
          order ? (
            <OrderCard
              buying={buying}
              order={withChoices(order, choices)}
              onChange={(at, { product }) => setChoices({ ...choices, [choiceKey(order, at)]: product.id })}
              onAdd={() => addOrder(withChoices(order, choices))}
            />
          ) : null
        }
        empty={
          order ? null : (
            <Message text={query ? t('common.nothingMatches', { query }) : t('products.empty')} />
          )
        }
        ListFooterComponent={
          <Button
            kind="plain"
            icon="plus"
            label={t('editor.newItem')}
            onPress={() => actions.addNew(order ? '' : query.trim())}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            label={t('editor.addNamed', { name: item.name })}
            detail={productDetail(item, business)}
            onPress={() => actions.addProduct(item)}
            right={
              <>
                <Row>
                  <QuantityBadge qtyMilli={quantities.get(item.id)} />
                  <Text variant="strong">{shelfPrice(item, buying)}</Text>
                </Row>
                {business.keepsStock && (buying || isLow(item)) && <StockLabel product={item} />}
              </>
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
