import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { totalToCollect } from '@/data/parties/customers';
import { salesOn } from '@/data/reports/reports';
import { formatMoneyShort } from '@/domain/base/format';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text, TextGrowth } from '@/ui/text';
import { colors, growth, radius, space, type Color } from '@/ui/theme';

const shown = (paise: number | undefined) => (paise === undefined ? ' ' : formatMoneyShort(paise));

export function SummaryCards() {
  const { id } = useBusiness();
  const today = useToday();
  const sales = useRead(['sales', id, today], (db) => salesOn(db, id, today)).data;
  const toCollect = useRead(['toCollect', id], (db) => totalToCollect(db, id)).data;
  return (
    <TextGrowth value={growth.crowded}>
      <Row wrap style={layout.stretch}>
        <Touchable onPress={() => router.navigate('/reports')} style={styles.card}>
          <Text variant="small">{t('bills.today', { count: sales?.count ?? 0 })}</Text>
          <Text variant="title">{shown(sales?.total)}</Text>
          <Opens screen={t('reports.title')} color="primary" />
        </Touchable>
        <Touchable
          onPress={() => router.navigate({ pathname: '/customers', params: { show: 'owing' } })}
          style={[styles.card, styles.owed]}
        >
          <Text variant="small">{t('customers.toCollect')}</Text>
          <Text variant="title" color="warning">
            {shown(toCollect)}
          </Text>
          <Opens screen={t('customers.title')} color="warning" />
        </Touchable>
      </Row>
    </TextGrowth>
  );
}

function Opens({ screen, color }: { screen: string; color: Color }) {
  return (
    <Row gap="xs">
      <Text variant="smallLabel" color={color}>
        {screen}
      </Text>
      <Icon name="right" color={color} size={18} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '48.5%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  owed: { backgroundColor: colors.warningTint },
});
