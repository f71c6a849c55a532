import { StyleSheet, View } from 'react-native';
import { formatMoneyShort, formatQuantity } from '@/domain/base/format';
import { isPieces } from '@/domain/products/product';
import type { Order } from '@/domain/search/order';
import type { OrderLine } from '@/domain/search/order-item';
import { costOf } from '@/domain/stock/stock';
import { grossOf } from '@/domain/totals';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, Stack } from '@/ui/layout';
import { showMenu } from '@/ui/overlays/menu';
import { Text } from '@/ui/text';
import { colors, size, space } from '@/ui/theme';

interface Props {
  order: Order;
  buying?: boolean;
  /** The owner meant another product for the line at this place. */
  onChange(at: number, line: OrderLine): void;
  onAdd(): void;
}

/** The lines that were read from a whole order, before they go on the bill. */
export function OrderCard({ order, buying, onChange, onAdd }: Props) {
  const offer = (at: number, others: OrderLine[]) =>
    showMenu(
      t('order.which'),
      others.map((line) => ({
        label: wordsFor(line),
        detail: amountOf(line, buying),
        run: () => onChange(at, line),
      })),
    );
  return (
    <Stack gap="s" style={styles.card}>
      <View>
        {order.lines.map((line, at) => (
          <Row key={at} style={styles.line}>
            <Text variant="label" style={layout.fill}>
              {wordsFor(line)}
            </Text>
            {line.others.length > 0 && (
              <Touchable
                aria-label={t('order.changeNamed', { name: line.product.name })}
                onPress={() => offer(at, line.others)}
              >
                <Text variant="smallLabel" color="primary">
                  {t('order.change')}
                </Text>
              </Touchable>
            )}
            <Text variant="strong" align="right" style={styles.amount}>
              {amountOf(line, buying)}
            </Text>
          </Row>
        ))}
      </View>
      {order.notUnderstood.length > 0 && (
        <Banner tone="warning" text={t('order.notUnderstood', { words: order.notUnderstood.join(', ') })}>
          <Text variant="small">{t('order.howToSay')}</Text>
        </Banner>
      )}
      <Button label={t('order.add', { count: order.lines.length })} onPress={onAdd} />
    </Stack>
  );
}

function amountOf({ product, qtyMilli, worthPaise }: OrderLine, buying?: boolean): string {
  const paise = buying
    ? (worthPaise ?? costOf(product, qtyMilli))
    : grossOf({ ...product, qtyMilli, worthPaise });
  return paise === null ? t('stock.noCost') : formatMoneyShort(paise);
}

function wordsFor({ product: { name, unit }, qtyMilli, worthPaise }: OrderLine): string {
  if (worthPaise !== null) return t('order.worth', { amount: formatMoneyShort(worthPaise), name });
  const quantity = formatQuantity(qtyMilli);
  if (isPieces(unit)) return `${quantity} × ${name}`;
  return `${quantity}${/^\d/.test(unit) ? ' × ' : ' '}${unit} ${name}`;
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch },
  amount: { minWidth: 52 },
  card: {
    paddingHorizontal: space.l,
    paddingBottom: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
