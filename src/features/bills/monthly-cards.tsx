import { StyleSheet } from 'react-native';
import { countReadyBills } from '@/data/regulars/ready-bills';
import { countBillsToSend } from '@/data/regulars/rounds';
import { openMonthlyBills, openSending } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** The monthly bills that wait to be made, and those that wait to be sent. */
export function MonthlyCards() {
  const [{ id }, today] = [useBusiness(), useToday()];
  const { ready = 0, toSend = 0 } =
    useRead(['monthlyCounts', id, today], async (db) => ({
      ready: await countReadyBills(db, id, today),
      toSend: await countBillsToSend(db, id, today),
    })).data ?? {};
  return (
    <>
      {ready > 0 && <Card label={t('monthly.ready', { count: ready })} onPress={() => openMonthlyBills()} />}
      {toSend > 0 && (
        <Card label={t('sending.toSend', { count: toSend })} onPress={() => openSending('bills')} />
      )}
    </>
  );
}

function Card({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Row>
        <Icon name="bill" color="primary" />
        <Text variant="strong" color="primary" style={layout.fill}>
          {label}
        </Text>
        <Icon name="right" color="primary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.control, borderWidth: 1, borderColor: colors.primary },
});
