import { StyleSheet, View } from 'react-native';
import type { DraftLine } from '@/domain/bill';
import { formatQuantity } from '@/domain/format';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** How much of each product is on the bill, by product id. */
export type Quantities = ReadonlyMap<string, number>;

export function quantitiesOf(lines: readonly DraftLine[]): Quantities {
  const quantities = new Map<string, number>();
  for (const { productId, qtyMilli } of lines) {
    if (productId) quantities.set(productId, (quantities.get(productId) ?? 0) + qtyMilli);
  }
  return quantities;
}

export function QuantityBadge({ qtyMilli }: { qtyMilli: number | undefined }) {
  if (qtyMilli === undefined) return null;
  return (
    <View style={styles.badge}>
      <Text variant="smallLabel" color="white" align="center">
        {formatQuantity(qtyMilli)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    paddingHorizontal: space.xs + 2,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
