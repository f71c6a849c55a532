import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { countLow } from '@/data/orders/running-low';
import { totalOwed } from '@/data/parties/customers';
import { formatCount, formatMoneyShort } from '@/domain/base/format';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** What is running out, and what the suppliers are owed. */
export function StockCards() {
  const { id } = useBusiness();
  const low = useRead(['lowCount', id], (db) => countLow(db, id)).data;
  const toPay = useRead(['stockToPay', id], (db) => totalOwed(db, id, 'supplier')).data;
  return (
    <Row wrap style={styles.cards}>
      <Card
        label={t('stock.runningLow')}
        figure={low}
        format={formatCount}
        onPress={() => router.navigate('/running-low')}
      />
      <Card
        label={t('stock.toPay')}
        figure={toPay}
        format={formatMoneyShort}
        onPress={() => router.navigate({ pathname: '/suppliers', params: { show: 'owing' } })}
      />
    </Row>
  );
}

interface CardProps {
  label: string;
  figure: number | undefined;
  format(figure: number): string;
  onPress(): void;
}

function Card({ label, figure, format, onPress }: CardProps) {
  return (
    <Touchable onPress={onPress} style={[styles.card, Boolean(figure) && styles.wanting]}>
      <Row gap="xs">
        <Stack style={layout.grow}>
          <Text variant="small">{label}</Text>
          <Text variant="title" color={figure ? 'warning' : 'ink'}>
            {figure === undefined ? ' ' : format(figure)}
          </Text>
        </Stack>
        <Icon name="right" color="secondary" size={20} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch', paddingHorizontal: space.l, paddingBottom: space.s },
  card: {
    flexGrow: 1,
    minWidth: '48%',
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  wanting: { backgroundColor: colors.warningTint },
});
