import type { ReactNode } from 'react';
import { View } from 'react-native';
import { lineDiscounts, quantityWithUnit } from '@/documents/views/line-view';
import { formatMoneyShort, formatPercent, formatQuantity, joinWithDots } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { differsFromOurs, linesOf, netOfGoods, type MatchedGoods } from '@/domain/purchases/listed-goods';
import { t } from '@/i18n';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, Stack } from '@/ui/layout';
import { showMenu } from '@/ui/overlays/menu';
import { Text } from '@/ui/text';

interface Props {
  row: MatchedGoods;
  /** The owner meant another product, or with null a new one. */
  onChange(product: Product | null): void;
  children: ReactNode;
}

/** One row of a supplier's list, as it will go on the purchase. */
export function ListedRow({ row, onChange, children }: Props) {
  const { goods, product, maybe } = row;
  const line = linesOf(row)[0]!;
  const choose = () =>
    showMenu(t('purchases.list.which', { name: goods.name }), [
      ...maybe.map((other) => ({ label: other.name, run: () => onChange(other) })),
      { label: t('purchases.list.isNew'), run: () => onChange(null) },
    ]);
  return (
    <Stack gap="xs">
      <Row>
        <View accessible style={layout.fill}>
          <Text variant="label">{line.name}</Text>
          <Text variant="small">
            {joinWithDots(
              `${quantityWithUnit(line, t)} × ${formatMoneyShort(line.ratePaise)}`,
              goods.qtyMilli > 0 &&
                goods.freeMilli > 0 &&
                t('purchases.list.free', { quantity: formatQuantity(goods.freeMilli) }),
              lineDiscounts(line, t),
              goods.gstBp !== null && t('item.gst', { rate: formatPercent(goods.gstBp) }),
              line.name !== goods.name && t('purchases.list.listedAs', { name: goods.name }),
              product?.archived && t('purchases.list.restored'),
              !product && maybe[0] && t('purchases.list.mayBe', { name: maybe[0].name }),
            )}
          </Text>
          {differsFromOurs(goods) && (
            <Text variant="smallLabel" color="warning">
              {t('purchases.list.rowDiffers', { amount: formatMoneyShort(goods.amountPaise ?? 0) })}
            </Text>
          )}
        </View>
        {maybe.length > 0 && (
          <Touchable aria-label={t('order.changeNamed', { name: goods.name })} onPress={choose}>
            <Text variant="smallLabel" color="primary">
              {t('order.change')}
            </Text>
          </Touchable>
        )}
        <Text variant="strong">{formatMoneyShort(netOfGoods(goods))}</Text>
      </Row>
      {children}
    </Stack>
  );
}
