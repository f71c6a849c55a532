import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMeasure, type Measure } from '@/domain/products/measure';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, size, space } from '@/ui/theme';
import { useLatest } from '@/ui/use-latest';

export const STEPPER_WIDTH = 3 * size.touch - 2 * space.s;

/** A longer quantity is set smaller, so that steppers keep one width. */
const LONGEST_LARGE = 5;

interface Props {
  line: Measure & { name: string };
  onStep(units: 1 | -1): void;
  /** A tap on the quantity. */
  onType?(): void;
}

export function Stepper({ line, onStep, onType }: Props) {
  const { name } = line;
  const step = useLatest(onStep);
  const quantity = formatMeasure(line);
  const figure = <Text variant={quantity.length > LONGEST_LARGE ? 'smallLabel' : 'strong'}>{quantity}</Text>;
  return (
    <View style={styles.stepper}>
      <View style={styles.pill} />
      <Step name={name} units={-1} onStep={step} />
      {onType ? (
        <Touchable
          aria-label={t('editor.quantityOf', { name, quantity })}
          onPress={onType}
          style={styles.quantity}
        >
          {figure}
        </Touchable>
      ) : (
        <View style={styles.quantity}>{figure}</View>
      )}
      <Step name={name} units={1} onStep={step} />
    </View>
  );
}

const Step = memo(function Step({
  name,
  units,
  onStep,
}: { name: string; units: 1 | -1 } & Pick<Props, 'onStep'>) {
  const [icon, words] = units > 0 ? (['plus', 'editor.more'] as const) : (['minus', 'editor.less'] as const);
  return <IconButton icon={icon} color="primary" label={t(words, { name })} onPress={() => onStep(units)} />;
});

const styles = StyleSheet.create({
  // Its buttons reach past the pill that is drawn, which leaves the name more room.
  stepper: { ...layout.row, marginHorizontal: -space.s },
  pill: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.s,
    right: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  quantity: { minWidth: size.touch, alignItems: 'center' },
});
