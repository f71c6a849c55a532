import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { readCashMonth, type CashMonth } from '@/data/cash-book/cash-book';
import type { Day } from '@/domain/base/dates';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button, IconButton } from '@/ui/controls/button';
import { Banner, Message, Pending } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { DayFigures, MonthFigures } from './cash-figures';
import { useOpenCount } from './count-sheet';
import { AddExpenseButton, showOwnMoneyMenu } from './own-money-sheets';

export function CashBookScreen() {
  const [{ id }, today] = [useBusiness(), useToday()];
  const [chosen, setChosen] = useState<Day | null>(null);
  const day = chosen ?? today;
  const read = useRead(['cashMonth', id, day, today], (db) => readCashMonth(db, id, day, today));
  const openCount = useOpenCount();
  return (
    <Screen
      title={t('cashBook.title')}
      footer={
        <Row wrap style={layout.stretch}>
          <AddExpenseButton style={layout.grow} />
          <Button label={t('cashBook.count.title')} onPress={() => openCount(today)} style={layout.grow} />
        </Row>
      }
    >
      {read.data ? (
        <FlatList
          data={read.data.days}
          keyExtractor={({ date }) => date}
          initialNumToRender={6}
          ListHeaderComponent={<MonthHeader {...read.data} onChange={setChosen} />}
          ListEmptyComponent={<Message text={t('cashBook.emptyMonth')} />}
          renderItem={({ item }) => <DayFigures day={item} isToday={item.date === today} />}
        />
      ) : (
        <Pending {...read} />
      )}
    </Screen>
  );
}

function MonthHeader({ period, days, earlier, later, onChange }: CashMonth & { onChange(day: Day): void }) {
  const moveOwnMoney = useAction(showOwnMoneyMenu);
  const neverCounted = days[0]?.lastCount === null && days[0].counted === null;
  return (
    <Stack gap="s" style={styles.header}>
      <Row>
        <View style={styles.step}>
          {earlier && (
            <IconButton icon="left" label={t('cashBook.monthBefore')} onPress={() => onChange(earlier)} />
          )}
        </View>
        <Text role="heading" aria-level={2} variant="strong" align="center" style={layout.fill}>
          {formatMonth(period.from)}
        </Text>
        <View style={styles.step}>
          {later && (
            <IconButton icon="right" label={t('cashBook.monthAfter')} onPress={() => onChange(later)} />
          )}
        </View>
      </Row>
      <MonthFigures period={period} days={days} />
      <Button kind="tinted" label={t('cashBook.own.title')} onPress={moveOwnMoney} />
      {neverCounted && (
        <Banner tone="neutral" text={t(later ? 'cashBook.sinceTheStart' : 'cashBook.notCounted')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingBottom: space.m },
  step: { width: size.touch },
});
