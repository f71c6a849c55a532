import { StyleSheet, View } from 'react-native';
import type { Report } from '@/data/reports/reports';
import { partsOf, type Period } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { barsOf } from '@/domain/reports/report';
import { t } from '@/i18n';
import { formatDayShort, monthName } from '@/i18n/dates';
import { useToday } from '@/state/use-today';
import { Fold } from '@/ui/forms/fold';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, size, space } from '@/ui/theme';
import { FigureRow } from './sections';

const HEIGHT = 96;

function nameOf({ from, to }: Period): string {
  return from === to ? formatDayShort(from) : `${monthName(partsOf(from).month)} ${partsOf(from).year}`;
}

/** The bars are too thin to tap, so their figures are rows under a fold. */
export function SalesChart({ report }: { report: Report }) {
  const bars = barsOf(report.days, report.period, useToday());
  const [first, last] = [bars[0], bars.at(-1)];
  if (!first || !last || first === last) return null;
  const best = bars.reduce((most, bar) => (bar.net > most.net ? bar : most));
  const words = { when: nameOf(best.period), amount: formatMoneyShort(best.net) };

  return (
    <>
      <Stack gap="xs" style={styles.chart}>
        <Text variant="smallLabel" color="secondary">
          {t('reports.best', words)}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('reports.chart', words)}
          style={[styles.bars, { gap: bars.length > 40 ? 1 : 3 }]}
        >
          {bars.map(({ period, net }) => (
            <View
              key={period.from}
              style={[styles.bar, { height: net > 0 ? Math.max(2, (HEIGHT * net) / best.net) : 0 }]}
            />
          ))}
        </View>
        <Row style={layout.between}>
          <Text variant="small">{nameOf(first.period)}</Text>
          <Text variant="small">{nameOf(last.period)}</Text>
        </Row>
      </Stack>
      <Fold label={t('reports.everyBar')} style={layout.gutter}>
        {bars.map(({ period, net }) => (
          <FigureRow
            key={period.from}
            title={nameOf(period)}
            value={formatMoneyShort(net)}
            period={period}
            figure="sales"
          />
        ))}
      </Fold>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: space.l, paddingTop: space.l },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: HEIGHT + 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  bar: {
    flex: 1,
    maxWidth: size.touch,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
});
