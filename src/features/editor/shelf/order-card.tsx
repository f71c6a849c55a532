import { StyleSheet } from 'react-native';
import { formatMoneyShort, formatQuantity } from '@/domain/base/format';
import { isPieces } from '@/domain/products/product';
import { lineFor } from '@/domain/sales/draft';
import type { Order, OrderLine } from '@/domain/search/order';
import { grossOf } from '@/domain/totals';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';

/** The lines that were read from a whole order, before they go on the bill. */
export function OrderCard({ order, onAdd }: { order: Order; onAdd(): void }) {
  return (
    <Stack gap="s" style={styles.card}>
      {order.lines.map(({ product, ...measure }, at) => (
        <Row key={at}>
          <Text variant="label" style={layout.fill}>
            {wordsFor({ product, ...measure })}
          </Text>
          <Text variant="strong">
            {formatMoneyShort(grossOf({ ...lineFor(product, product.id), ...measure }))}
          </Text>
        </Row>
      ))}
      {order.notUnderstood.length > 0 && (
        <Banner tone="warning" text={t('order.notUnderstood', { words: order.notUnderstood.join(', ') })} />
      )}
      <Button label={t('order.add', { count: order.lines.length })} onPress={onAdd} />
    </Stack>
  );
}

function wordsFor({ product: { name, unit }, qtyMilli, worthPaise }: OrderLine): string {
  if (worthPaise !== null) return t('order.worth', { amount: formatMoneyShort(worthPaise), name });
  const quantity = formatQuantity(qtyMilli);
  if (isPieces(unit)) return `${quantity} × ${name}`;
  return `${quantity}${/^\d/.test(unit) ? ' × ' : ' '}${unit} ${name}`;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
