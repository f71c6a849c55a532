import { StyleSheet, View } from 'react-native';
import { partsOf, type Day, type Period } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { barsOf } from '@/domain/reports/report';
import { t } from '@/i18n';
import { formatDayShort, monthName } from '@/i18n/dates';
import { useToday } from '@/state/use-today';
import { Fold } from '@/ui/forms/fold';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, size, space } from '@/ui/theme';
import { ReportRow } from './report-row';

const HEIGHT = 96;

function nameOf({ from, to }: Period): string {
  return from === to ? formatDayShort(from) : `${monthName(partsOf(from).month)} ${partsOf(from).year}`;
}

interface Props {
  days: { date: Day; net: number }[];
  period: Period;
  /** Which sentence describes the picture. */
  label: 'reports.chart' | 'profit.chart';
  /** Opens what is behind one bar. */
  onOpen(period: Period, name: string): void;
}

/** The bars are too thin to tap, so their figures are rows under a fold. A bar below zero hangs under the line. */
export function DayChart({ days, period: whole, label, onOpen }: Props) {
  const bars = barsOf(days, whole, useToday());
  const [first, last] = [bars[0], bars.at(-1)];
  if (!first || !last || first === last) return null;
  const best = bars.reduce((most, bar) => (bar.net > most.net ? bar : most));
  const words = { when: nameOf(best.period), amount: formatMoneyShort(best.net) };
  const span = Math.max(0, best.net) - Math.min(0, ...bars.map(({ net }) => net));
  const heightOf = (paise: number) => (paise > 0 ? Math.max(2, (HEIGHT * paise) / span) : 0);
  const gap = bars.length > 40 ? 1 : 3;

  return (
    <>
      <Stack gap="xs" style={styles.chart}>
        <Text variant="smallLabel" color="secondary">
          {t('reports.best', words)}
        </Text>
        <View accessible role="img" aria-label={t(label, words)}>
          <View style={[styles.bars, styles.above, { gap }]}>
            {bars.map(({ period, net }) => (
              <View key={period.from} style={[styles.bar, styles.gain, { height: heightOf(net) }]} />
            ))}
          </View>
          <View style={[styles.bars, { gap }]}>
            {bars.map(({ period, net }) => (
              <View key={period.from} style={[styles.bar, styles.loss, { height: heightOf(-net) }]} />
            ))}
          </View>
        </View>
        <Row style={layout.between}>
          <Text variant="small">{nameOf(first.period)}</Text>
          <Text variant="small">{nameOf(last.period)}</Text>
        </Row>
      </Stack>
      <Fold label={t('reports.everyBar')} style={layout.gutter}>
        {bars.map(({ period, net }) => (
          <ReportRow
            key={period.from}
            title={nameOf(period)}
            paise={net}
            onPress={() => onOpen(period, nameOf(period))}
          />
        ))}
      </Fold>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: space.l, paddingTop: space.l },
  bars: { flexDirection: 'row', justifyContent: 'space-between' },
  above: { alignItems: 'flex-end', borderBottomWidth: 1, borderBottomColor: colors.outline },
  bar: { flex: 1, maxWidth: size.touch },
  gain: { borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.primary },
  loss: { borderBottomLeftRadius: 3, borderBottomRightRadius: 3, backgroundColor: colors.error },
});
