import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@/domain/base/format';
import type { DraftLine } from '@/domain/sales/bill';
import { Icon } from '@/ui/controls/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** How much of each product is on the bill, by product id. */
type Quantities = ReadonlyMap<string, number>;

/** It reaches each product past its list, so that a tap does not redraw the list. */
export const OnBill = createContext<Quantities>(new Map());

export function quantitiesOf(lines: readonly DraftLine[]): Quantities {
  const quantities = new Map<string, number>();
  for (const { productId, qtyMilli } of lines) {
    if (productId) quantities.set(productId, (quantities.get(productId) ?? 0) + qtyMilli);
  }
  return quantities;
}

/** With `narrow` there is no room for a weight, and a tick stands for it. */
export function QuantityBadge({ qtyMilli, narrow }: { qtyMilli: number | undefined; narrow?: boolean }) {
  if (qtyMilli === undefined) return null;
  const quantity = formatQuantity(qtyMilli);
  return (
    <View style={styles.badge}>
      {narrow && quantity.length > 2 ? (
        <Icon name="check" color="white" size={16} />
      ) : (
        <Text variant="smallLabel" color="white">
          {quantity}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...layout.centred,
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
