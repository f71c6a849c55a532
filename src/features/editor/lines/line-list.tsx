import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { lineDiscounts } from '@/documents/views/line-view';
import { AppError, attempt } from '@/domain/base/errors';
import { joinWithDots, formatMoneyShort } from '@/domain/base/format';
import { isPieces } from '@/domain/products/product';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { withChargesTaxed } from '@/domain/sales/charges';
import { isInclusive } from '@/domain/sales/draft';
import { netOf } from '@/domain/totals';
import { gstWords } from '@/features/products';
import { Stepper, STEPPER_WIDTH } from '@/features/shared/stepper';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import type { LineActions } from './use-line-actions';

export interface LineListProps {
  draft: Draft;
  taxed: boolean;
  actions: LineActions;
  /** Scrolls with the lines. */
  header: ReactNode;
  /** Shown until there is a line. */
  empty: ReactNode;
}

export function LineList({ draft, taxed, actions, header, empty }: LineListProps) {
  const scroll = useRef<ScrollView>(null);
  const shown = useRef({ height: 0, count: 0 });
  const atEnd = useRef(true);
  const stacked = useLargeText();
  // While a line is refused there is no main item, and the total says why.
  const withRates = attempt(() => withChargesTaxed(draft.lines));
  const lines = withRates instanceof AppError ? draft.lines : withRates;

  function showNewLine(_width: number, height: number) {
    const count = draft.lines.length;
    // The first line can be shorter than the message that it replaces.
    const grew = height > shown.current.height || count > shown.current.count;
    if (grew && count > 0) scroll.current?.scrollToEnd({ animated: false });
    shown.current = { height, count };
  }

  function notePlace({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    atEnd.current = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
  }

  /** The list shrinks once the tiles have been read, which must not hide its last line. */
  function keepEnd() {
    if (atEnd.current && draft.lines.length > 0) scroll.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scroll}
      onContentSizeChange={showNewLine}
      onLayout={keepEnd}
      onScroll={({ nativeEvent }) => notePlace(nativeEvent)}
      scrollEventThrottle={100}
      style={[layout.pane, !header && styles.ruled]}
    >
      {header}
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
  /** The name and the amount stand above the rate and the stepper. */
  stacked: boolean;
  taxed: boolean;
  inclusive: boolean;
  actions: LineActions;
}

// It takes the line as plain values, so that a tap redraws only the row that it changed.
const LineRow = memo(function LineRow({ index, stacked, taxed, inclusive, actions, ...line }: RowProps) {
  const { name } = line;
  const rate = formatMoneyShort(line.ratePaise) + (isPieces(line.unit) ? '' : `/${line.unit}`);
  const gst = taxed && gstWords(line.gstBp, inclusive).replace(/ (?=\d)/, '\u00a0');
  const net = attempt(() => netOf(line));
  const detail = line.isCharge ? line.gstBp !== null && gst : joinWithDots(rate, lineDiscounts(line, t), gst);
  const amount = <Text variant="strong">{net instanceof AppError ? '' : formatMoneyShort(net)}</Text>;
  const detailText = (
    <Text variant="small" style={layout.fill}>
      {detail}
    </Text>
  );
  return (
    <Row wrap style={styles.row}>
      <Touchable
        accessibilityHint={t(line.isCharge ? 'editor.editCharge' : 'editor.editItem')}
        onPress={() => actions.edit(index)}
        style={[styles.item, stacked && styles.wholeWidth]}
      >
        <Row style={styles.figures}>
          <Text variant="label" numberOfLines={2} style={layout.fill}>
            {name}
          </Text>
          {stacked && amount}
        </Row>
        {line.note ? (
          <Text variant="small" numberOfLines={2}>
            {line.note}
          </Text>
        ) : null}
        {!stacked && (
          <Row gap="xs" style={styles.figures}>
            {detailText}
            {amount}
          </Row>
        )}
      </Touchable>
      {stacked && detailText}
      {line.isCharge ? (
        <View style={styles.noStepper} />
      ) : (
        <Stepper
          line={line}
          onStep={(units) => actions.step(index, units)}
          onType={() => actions.edit(index, 'measure')}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
  row: {
    rowGap: 0,
    columnGap: space.s,
    justifyContent: 'flex-end',
    paddingHorizontal: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  item: { flexGrow: 1, flexBasis: 96, paddingVertical: 1 },
  wholeWidth: { flexBasis: '100%' },
  figures: { alignItems: 'baseline' },
  noStepper: { width: STEPPER_WIDTH },
});
