import { StyleSheet, View } from 'react-native';
import { salesOn } from '@/data/bill-list';
import { formatMoneyShort } from '@/domain/format';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

export function SummaryCards() {
  const { id } = useCompany();
  const today = useToday();
  const sales = useRead(['sales', id, today], (db) => salesOn(db, id, today)).data;
  return (
    <View style={styles.card}>
      <Text variant="small">{t('bills.today', { count: sales?.count ?? 0 })}</Text>
      <Text variant="title">{sales ? formatMoneyShort(sales.total) : ' '}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
