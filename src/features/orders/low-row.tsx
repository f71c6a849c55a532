import { StyleSheet, View } from 'react-native';
import { joinWithDots } from '@/domain/base/format';
import { askedFor } from '@/domain/orders/order';
import { useLargeText } from '@/features/shared/use-large-text';
import { leftWords, stockQuantityWords } from '@/features/stock';
import { t } from '@/i18n';
import { Icon } from '@/ui/controls/icon';
import { TickBox } from '@/ui/controls/tick-box';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import type { Wanted } from './use-order-list';

function lastsWords(days: number | null): string | null {
  if (days === null) return t('orders.notSold');
  if (days === 0) return null;
  return days < 1 ? t('orders.lastsHours') : t('orders.lasts', { count: Math.round(days) });
}

interface Props {
  row: Wanted;
  onToggle(): void;
  onEdit(): void;
}

export function LowRow({ row: { product, daysLeft, qtyMilli, ticked }, onToggle, onEdit }: Props) {
  const stacked = useLargeText();
  const { name } = product;
  const asked = askedFor(product, qtyMilli);
  const quantity = stockQuantityWords(asked.qtyMilli, asked.unit);
  const detail = joinWithDots(leftWords(product), lastsWords(daysLeft));
  return (
    <View style={[styles.row, !stacked && layout.row]}>
      <Touchable role="checkbox" aria-checked={ticked} onPress={onToggle} style={!stacked && layout.fill}>
        <Row gap="m">
          <TickBox ticked={ticked} />
          <View style={layout.fill}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" color={daysLeft !== null && daysLeft < 1 ? 'warning' : 'secondary'}>
              {detail}
            </Text>
          </View>
        </Row>
      </Touchable>
      <Touchable
        aria-label={t('orders.quantityOf', { name, quantity })}
        onPress={onEdit}
        style={[styles.quantity, !stacked && styles.beside]}
      >
        <Row gap="xs" style={layout.centred}>
          <Text variant="label" color={ticked ? 'primary' : 'secondary'} style={layout.shrink}>
            {quantity}
          </Text>
          <Icon name="edit" color={ticked ? 'primary' : 'secondary'} size={16} />
        </Row>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  quantity: { paddingHorizontal: space.s, borderRadius: radius.control, backgroundColor: colors.ground },
  beside: { minWidth: 80, maxWidth: '40%' },
});
