import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { likelyRound } from '@/data/regulars/rounds';
import type { Period } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { NAMED_PERIODS } from '@/domain/base/periods';
import type { Round, Turn } from '@/domain/regulars/round';
import { balanceWords } from '@/features/shared/payment-status';
import { PeriodPicker } from '@/features/shared/period-picker';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { Icon } from '@/ui/controls/icon';
import { ListRow } from '@/ui/controls/list';
import { Badge, Message, Pending } from '@/ui/controls/status';
import { Choices } from '@/ui/forms/choice';
import { layout, Row, Stack } from '@/ui/layout';
import { OpeningScreen } from '@/ui/opening-screen';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Card, TurnCard } from './turn-card';
import { UnmarkedBanner } from './unmarked-banner';
import { useRound } from './use-round';

export function SendingScreen() {
  const { what } = useLocalSearchParams<{ what?: string }>();
  const [{ id }, today] = [useBusiness(), useToday()];
  const first = useReadOnce(async (db): Promise<Round> =>
    what === 'bills' ? { what } : likelyRound(db, id, today),
  );
  if (first.data) return <Sending first={first.data} />;
  return <OpeningScreen title={t('sending.title')} {...first} />;
}

function Sending({ first }: { first: Round }) {
  const today = useToday();
  const [what, setWhat] = useState(first.what);
  const [period, setPeriod] = useState<Period>(
    'period' in first ? first.period : NAMED_PERIODS.thisMonth(today),
  );
  const { read, pick, finishTurn, reopen, skipBills } = useRound(
    what === 'statements' ? { what, period } : { what },
  );
  const { turns = [], inHand } = read.data ?? {};
  const list = useRef<FlatList<Turn>>(null);
  const amountOf = ({ paise }: Turn) =>
    what === 'bills' ? formatMoneyShort(paise) : paise === 0 ? '' : balanceWords(paise);
  const countOf = (state: Turn['state']) => turns.filter((turn) => turn.state === state).length;
  const total = turns.length;

  const footer = inHand ? (
    <View>
      <Row style={layout.stretch}>
        <Button kind="tinted" label={t('sending.skip')} onPress={() => finishTurn('skip')} />
        <Button
          label={t('sending.sendTo', { name: inHand.turn.name })}
          onPress={() => finishTurn('text')}
          style={layout.fill}
        />
      </Row>
      <DoubleTapShield key={inHand.turn.id} />
    </View>
  ) : (
    total > 0 && <Button label={t('common.done')} onPress={goBack} />
  );

  const header = (
    <Stack gap="s" style={styles.header}>
      {what !== 'bills' && (
        <Choices
          label={t('sending.title')}
          options={(['statements', 'reminders'] as const).map((value) => ({
            value,
            label: t(`sending.${value}`),
          }))}
          value={what}
          onChange={setWhat}
        />
      )}
      {what === 'statements' && <PeriodPicker first={[]} value={period} onChange={setPeriod} />}
      {what !== 'bills' && (
        <UnmarkedBanner
          until={what === 'statements' ? period.to : today}
          shownBelow={inHand?.message.unmarked.length ?? 0}
        />
      )}
      {inHand && (
        <TurnCard
          {...inHand}
          position={t('sending.position', {
            at: turns.findIndex(({ id }) => id === inHand.turn.id) + 1,
            total,
          })}
          amount={amountOf(inHand.turn)}
          onPdf={() => finishTurn('pdf')}
        />
      )}
      {what === 'bills' && countOf('waiting') > 1 && (
        <Button
          kind="plain"
          label={t('sending.skipRest', { count: countOf('waiting') })}
          onPress={skipBills}
        />
      )}
      {!inHand && total > 0 && (
        <Card>
          <Text variant="title">{t('sending.finished', { opened: countOf('opened'), total })}</Text>
          <Text variant="small">{t('sending.tickMeans')}</Text>
          {countOf('skipped') > 0 ? (
            <Button
              kind="outlined"
              label={t('sending.backToSkipped', { count: countOf('skipped') })}
              onPress={() => reopen('skipped')}
            />
          ) : (
            <Button kind="outlined" label={t('sending.again')} onPress={() => reopen('opened')} />
          )}
        </Card>
      )}
    </Stack>
  );

  return (
    <Screen title={t(what === 'bills' ? 'sending.bills' : 'sending.title')} footer={footer}>
      <FlatList
        ref={list}
        data={turns}
        ListHeaderComponent={header}
        ListEmptyComponent={
          read.data ? <Message text={t(`sending.nobody.${what}`)} /> : <Pending {...read} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={amountOf(item)}
            right={item.state !== 'waiting' && <State state={item.state} />}
            onPress={() => {
              pick(item.id);
              list.current?.scrollToOffset({ offset: 0 });
            }}
          />
        )}
      />
    </Screen>
  );
}

function State({ state }: { state: 'opened' | 'skipped' }) {
  return (
    <Row gap="xs">
      {state === 'opened' && <Icon name="check" color="primary" size={20} />}
      <Badge tone={state === 'opened' ? 'good' : 'neutral'} label={t(`sending.${state}`)} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.l, paddingBottom: space.s } });
