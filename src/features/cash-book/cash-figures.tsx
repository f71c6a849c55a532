import { StyleSheet } from 'react-native';
import { sumOf } from '@/domain/base/amounts';
import type { Period } from '@/domain/base/dates';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import type { CashDay } from '@/domain/cash-book/cash-book';
import { t } from '@/i18n';
import { formatDay, formatDayShort, formatMonth } from '@/i18n/dates';
import { Icon } from '@/ui/controls/icon';
import { Badge } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useOpenCount } from './count-sheet';
import { describeDifference } from './difference';
import { openDrawer, openMoney } from './entry-lists';

interface FigureProps {
  figure: 'opening' | 'in' | 'out' | 'closing';
  paise: number;
  period: Period;
  /** The day or the month, for a screen reader. */
  when: string;
}

function Figure({ figure, paise, period, when }: FigureProps) {
  const [title, amount] = [t(`cashBook.behind.${figure}`), formatMoneyShort(paise)];
  const open = () =>
    figure === 'in' || figure === 'out'
      ? openMoney({ title, period, method: 'cash', flow: figure })
      : openDrawer({ day: period.from, figure });
  return (
    <Touchable
      aria-label={t('cashBook.figure', { figure: title, when, amount })}
      onPress={open}
      style={[styles.figure, figure === 'closing' && styles.closing]}
    >
      <Row gap="xs" style={layout.between}>
        <Text variant="small">{t(`cashBook.${figure}`)}</Text>
        <Icon name="right" color="secondary" size={16} />
      </Row>
      <Text variant="strong">{amount}</Text>
    </Touchable>
  );
}

/** A month's cash in and out, and what its counts have found short or extra in all. */
export function MonthFigures({ period, days }: { period: Period; days: CashDay[] }) {
  const month = { period, when: formatMonth(period.from) };
  const difference = sumOf(days, (day) => day.difference ?? 0);
  return (
    <Stack gap="s">
      <Row wrap gap="xs" style={layout.stretch}>
        <Figure {...month} figure="in" paise={sumOf(days, (day) => day.cashIn)} />
        <Figure {...month} figure="out" paise={sumOf(days, (day) => day.cashOut)} />
      </Row>
      {difference !== 0 && (
        <Row wrap style={layout.between}>
          <Text style={layout.shrink}>{t('cashBook.count.inMonth')}</Text>
          <Badge {...describeDifference(difference)} />
        </Row>
      )}
    </Stack>
  );
}

export function DayFigures({ day, isToday }: { day: CashDay; isToday: boolean }) {
  const { date, counted } = day;
  const openCount = useOpenCount();
  const ofDay = { period: { from: date, to: date }, when: formatDayShort(date) };
  return (
    <Stack gap="xs" style={styles.day}>
      <Text role="heading" aria-level={3} variant="label">
        {joinWithDots(isToday && t('common.today'), formatDay(date))}
      </Text>
      <Row wrap gap="xs" style={layout.stretch}>
        <Row wrap gap="xs" style={styles.pair}>
          <Figure {...ofDay} figure="opening" paise={day.opening} />
          <Figure {...ofDay} figure="in" paise={day.cashIn} />
        </Row>
        <Row wrap gap="xs" style={styles.pair}>
          <Figure {...ofDay} figure="out" paise={day.cashOut} />
          <Figure {...ofDay} figure="closing" paise={day.closing} />
        </Row>
      </Row>
      {counted !== null && (
        <Touchable onPress={() => openCount(date)}>
          <Row gap="xs">
            <Row wrap style={[layout.fill, layout.between]}>
              <Text variant="strong" style={layout.shrink}>
                {t('cashBook.count.counted', { amount: formatMoneyShort(counted) })}
              </Text>
              <Badge {...describeDifference(day.difference)} />
            </Row>
            <Icon name="right" color="secondary" size={20} />
          </Row>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  // Long amounts wrap two by two.
  pair: { flexGrow: 1, maxWidth: '100%', alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    paddingLeft: space.s,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  closing: { backgroundColor: colors.tint },
});
