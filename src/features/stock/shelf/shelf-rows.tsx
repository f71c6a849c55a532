import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinWithDots } from '@/domain/base/format';
import type { Counted, ShelfCount } from '@/domain/stock/shelf-count';
import { Stepper } from '@/features/shared/stepper';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { differenceWords, stockQuantityWords } from '../stock-words';
import type { Shelf } from './use-shelf';

interface CountedProps {
  shelf: Shelf;
  counted: Counted;
  onType(counted: Counted): Promise<unknown>;
}

/** What a product's stock was, and what it will be. */
export const CountedRow = memo(function CountedRow({ shelf, counted, onType }: CountedProps) {
  const { productId, name, unit, was, qtyMilli } = counted;
  const type = useAction(() => onType(counted));
  const step = useAction((units: number) => shelf.step(productId, units));
  const stacked = useLargeText();
  const detail =
    was === null
      ? t('stock.shelf.first')
      : joinWithDots(
          t('stock.shelf.was', { quantity: stockQuantityWords(was, unit) }),
          differenceWords(qtyMilli - was, unit),
        );
  return (
    <Row wrap={stacked} gap="m" style={styles.row}>
      <View style={stacked ? styles.line : layout.fill}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color={was !== null && qtyMilli !== was ? 'warning' : undefined}>
          {detail}
        </Text>
      </View>
      <Stepper line={{ name, qtyMilli, worthPaise: null }} onStep={step} onType={type} />
    </Row>
  );
});

export function unknownWords({ code, times }: ShelfCount['unknown'][number]): string {
  return [t('barcode.unknown', { code }), times > 1 && t('barcode.times', { times })]
    .filter(Boolean)
    .join(' ');
}

interface UnknownProps {
  shelf: Shelf;
  scan: ShelfCount['unknown'][number];
  onIdentify(code: string): void;
}

export function UnknownCode({ shelf, scan, onIdentify }: UnknownProps) {
  return (
    <View style={styles.unknown}>
      <Banner tone="warning" text={unknownWords(scan)}>
        <Row wrap>
          <Button
            kind="outlined"
            label={t('stock.shelf.choose')}
            onPress={() => onIdentify(scan.code)}
            style={layout.grow}
          />
          <Button kind="plain" label={t('barcode.leaveOut')} onPress={() => shelf.dropCode(scan.code)} />
        </Row>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  line: { width: '100%' },
  unknown: { paddingHorizontal: space.l, paddingBottom: space.s },
});
