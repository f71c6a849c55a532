import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { lineDiscounts } from '@/documents/views/line-view';
import { AppError, attempt } from '@/domain/base/errors';
import { joinWithDots, formatMoney, formatMoneyShort } from '@/domain/base/format';
import { formatMeasure } from '@/domain/products/measure';
import { isPieces } from '@/domain/products/product';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { withChargesTaxed } from '@/domain/sales/charges';
import { isInclusive } from '@/domain/sales/draft';
import { netOf } from '@/domain/totals';
import { gstWords } from '@/features/products';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import type { LineActions } from './use-line-actions';

export interface LineListProps {
  draft: Draft;
  taxed: boolean;
  actions: LineActions;
  /** Shown until there is a line. */
  empty: ReactNode;
}

export function LineList({ draft, taxed, actions, empty }: LineListProps) {
  const scroll = useRef<ScrollView>(null);
  const height = useRef(0);
  const stacked = useLargeText();
  // While a line is refused there is no main item, and the total says why.
  const withRates = attempt(() => withChargesTaxed(draft.lines));
  const lines = withRates instanceof AppError ? draft.lines : withRates;

  function showNewLine(_width: number, newHeight: number) {
    if (newHeight > height.current && draft.lines.length > 0)
      scroll.current?.scrollToEnd({ animated: false });
    height.current = newHeight;
  }

  return (
    <ScrollView ref={scroll} onContentSizeChange={showNewLine} style={styles.list}>
      {draft.lines.length === 0 && empty}
      {lines.map((line, index) => (
        <LineRow
          key={index}
          {...line}
          index={index}
          stacked={stacked}
          taxed={taxed}
          inclusive={isInclusive(line, draft)}
          actions={actions}
        />
      ))}
    </ScrollView>
  );
}

interface RowProps extends DraftLine {
  index: number;
  /** The name has a line to itself. */
  stacked: boolean;
  taxed: boolean;
  inclusive: boolean;
  actions: LineActions;
}

// It takes the line as plain values, so that a tap redraws only the row that it changed.
const LineRow = memo(function LineRow({ index, stacked, taxed, inclusive, actions, ...line }: RowProps) {
  const { name } = line;
  const quantity = formatMeasure(line);
  const rate = formatMoneyShort(line.ratePaise) + (isPieces(line.unit) ? '' : `/${line.unit}`);
  const gst = taxed && gstWords(line.gstBp, inclusive).replace(/ (?=\d)/, '\u00a0');
  const net = attempt(() => netOf(line));
  const detail = line.isCharge ? line.gstBp !== null && gst : joinWithDots(rate, lineDiscounts(line, t), gst);
  return (
    <Row wrap style={styles.row}>
      <Touchable
        accessibilityHint={t(line.isCharge ? 'editor.editCharge' : 'editor.editItem')}
        onPress={() => actions.edit(index)}
        style={[styles.item, stacked && styles.wholeWidth]}
      >
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {line.note ? (
          <Text variant="small" numberOfLines={2}>
            {line.note}
          </Text>
        ) : null}
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Touchable>
      {!line.isCharge && (
        <View style={styles.stepper}>
          <View style={styles.pill} />
          <IconButton
            icon="minus"
            color="primary"
            label={t('editor.less', { name })}
            onPress={() => actions.step(index, -1)}
          />
          <Touchable
            aria-label={t('editor.quantityOf', { name, quantity })}
            onPress={() => actions.edit(index, 'measure')}
            style={styles.quantity}
          >
            <Text variant="strong">{quantity}</Text>
          </Touchable>
          <IconButton
            icon="plus"
            color="primary"
            label={t('editor.more', { name })}
            onPress={() => actions.step(index, 1)}
          />
        </View>
      )}
      <Text variant="strong" align="right" style={styles.amount}>
        {net instanceof AppError ? '' : formatMoney(net)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1, borderTopWidth: 1, borderTopColor: colors.rule },
  row: {
    gap: space.xs,
    justifyContent: 'flex-end',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  item: { flexGrow: 1, flexBasis: 96 },
  wholeWidth: { flexBasis: '100%' },
  // Its buttons reach past the pill that is drawn, which leaves the name more room.
  stepper: { ...layout.row, marginHorizontal: -space.s },
  pill: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: space.s,
    right: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  quantity: { alignItems: 'center' },
  amount: { minWidth: 74, pointerEvents: 'none' },
});
