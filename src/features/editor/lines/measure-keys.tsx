import { StyleSheet } from 'react-native';
import { figureIn } from '@/domain/products/measure';
import { measureOf, sizeOf } from '@/domain/products/units';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { layout, Row } from '@/ui/layout';
import { space } from '@/ui/theme';

interface Props {
  unit: string;
  typed: string;
  /** The figure is the old quantity, and so no sum of money. */
  untouched: boolean;
  onType(text: string): void;
}

/** What the number keypad lacks for loose goods. Each key keeps the figure and changes what it means. */
export function MeasureKeys({ unit, typed, untouched, onType }: Props) {
  const small = sizeOf(unit)?.small;
  if (!small) return null;
  const figure = figureIn(typed);
  const units = measureOf(unit) ? [small, unit] : [small];
  const isFraction = /[¼-¾⅛-⅞/]/.test(figure);
  const keys = [
    ['¼', '¼'],
    ['½', '½'],
    ...[...new Set(units)].map((name) => [name, `${figure} ${name}`] as const),
    [t('editor.worth'), untouched || isFraction ? '₹' : `₹${figure}`],
  ] as const;
  return (
    <Row wrap style={layout.stretch}>
      {keys.map(([label, text]) => (
        <Button key={label} kind="tinted" label={label} onPress={() => onType(text)} style={styles.key} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ key: { flexGrow: 1, paddingHorizontal: space.s } });
