import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTiles } from '@/data/products/tiles';
import { useFontScale } from '@/device/system/font-scale';
import { joinWithDots } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { sizeOf } from '@/domain/products/units';
import { isLow } from '@/domain/stock/stock';
import { leftWords } from '@/features/stock';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { usePagedRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { PagedList } from '@/ui/controls/list';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { OnBill, QuantityBadge } from './quantity-badge';
import { shelfPrice } from './shelf-price';

const NARROWEST_TILE = 104;
const MOST_COLUMNS = 5;

interface Props {
  /** The width that the grid has. */
  width: number;
  /** Blank for every product. */
  category: string;
  /** On a purchase, a tile shows the cost and the stock. */
  buying?: boolean;
  onAdd(product: Product): void;
}

export function useTiles(category: string) {
  const [{ id }, today] = [useBusiness(), useToday()];
  return usePagedRead<Product, number>(['tiles', id, today, category], (db, offset) =>
    listTiles(db, id, today, offset, category),
  );
}

export function Tiles({ width, category, buying, onAdd }: Props) {
  const { keepsStock } = useBusiness();
  const fontScale = useFontScale();
  const tiles = useTiles(category);
  const fitting = Math.floor((width - 2 * space.s) / (NARROWEST_TILE * fontScale + space.s));
  const columns = Math.min(Math.max(2, fitting), MOST_COLUMNS);
  return (
    <PagedList
      key={`${columns} ${category}`}
      paged={tiles}
      empty={null}
      numColumns={columns}
      // Rows. A phone shows three.
      initialNumToRender={columns}
      contentContainerStyle={styles.grid}
      style={styles.list}
      renderItem={({ item }) => (
        <CountedTile
          product={item}
          left={keepsStock && (buying || isLow(item)) ? leftWords(item) : null}
          buying={buying}
          columns={columns}
          onAdd={onAdd}
        />
      )}
    />
  );
}

interface TileProps extends Pick<Props, 'buying' | 'onAdd'> {
  product: Product;
  /** Its stock in words, where that is shown. */
  left: string | null;
  columns: number;
}

function CountedTile(props: TileProps) {
  return <Tile {...props} qtyMilli={use(OnBill).get(props.product.id)} />;
}

const Tile = memo(function Tile({
  product,
  left,
  buying,
  qtyMilli,
  columns,
  onAdd,
}: TileProps & { qtyMilli?: number }) {
  const amount = shelfPrice(product, buying);
  const price = sizeOf(product.unit) ? shelfPrice(product, buying, `/${product.unit}`) : amount;
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Touchable
        aria-label={t('editor.addNamed', { name: product.name })}
        accessibilityHint={joinWithDots(price, left)}
        onPress={() => onAdd(product)}
        style={[styles.tile, qtyMilli !== undefined && styles.onBill]}
      >
        <View>
          <Text variant="smallLabel" numberOfLines={2}>
            {product.name}
          </Text>
          {left && (
            <Text variant="small" color={isLow(product) ? 'warning' : 'secondary'}>
              {left}
            </Text>
          )}
        </View>
        <Row gap="xs" style={styles.foot}>
          <Text variant="small" numberOfLines={1} style={layout.shrink}>
            {qtyMilli === undefined ? price : amount}
          </Text>
          <QuantityBadge qtyMilli={qtyMilli} />
        </Row>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  grid: { paddingHorizontal: space.s, paddingBottom: space.xs },
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: space.s + 1,
    paddingVertical: space.xs + 2,
    borderWidth: 1,
    borderColor: colors.softOutline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  // A shadow thickens the border without moving anything.
  onBill: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  foot: { justifyContent: 'space-between', minHeight: 24 },
});
