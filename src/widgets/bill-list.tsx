import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BillRow } from '@/data/bill-list';
import { addDays, type Day } from '@/domain/dates';
import { dotted, formatMoneyShort } from '@/domain/format';
import { t } from '@/i18n';
import { formatDay, formatDayShort, formatTime } from '@/i18n/dates';
import { useToday } from '@/state/use-today';
import { ListRow, PagedList, SectionHeading, type Paged } from '@/ui/list';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/text';
import { openBill } from './navigation';
import { StandingBadge } from './standing';
import { useLargeText } from './use-large-text';

interface Props {
  paged: Paged<BillRow>;
  header: ReactElement | null;
  empty: ReactElement | null;
}

/** Bills under a heading for each day. */
export function BillList({ paged, header, empty }: Props) {
  const [today, stacked] = [useToday(), useLargeText()];
  return (
    <PagedList
      paged={paged}
      empty={empty}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <>
          {item.date !== paged.rows?.[index - 1]?.date && (
            <SectionHeading>{dayHeading(item.date, today)}</SectionHeading>
          )}
          <BillListRow {...item} stacked={stacked} />
        </>
      )}
    />
  );
}

function dayHeading(day: Day, today: Day): string {
  if (day === today) return t('common.today');
  return day === addDays(today, -1) ? t('common.yesterday') : formatDay(day);
}

const BillListRow = memo(function BillListRow({ stacked, ...bill }: BillRow & { stacked: boolean }) {
  const cancelled = bill.status === 'cancelled';
  return (
    <ListRow
      title={bill.customerName || t('common.cashCustomer')}
      detail={dotted(bill.number, `${formatDayShort(bill.date)}, ${formatTime(bill.issuedAt)}`)}
      onPress={() => openBill(bill.id)}
      stacked={stacked}
      right={
        <>
          <Text
            variant={cancelled ? 'body' : 'strong'}
            color={cancelled ? 'secondary' : 'ink'}
            style={cancelled && styles.struck}
          >
            {formatMoneyShort(bill.kind === 'creditNote' ? 0 - bill.grandTotal : bill.grandTotal)}
          </Text>
          {cancelled ? (
            <Badge tone="bad" label={t('document.stamp.cancelled')} />
          ) : bill.kind !== 'bill' ? (
            <Badge
              tone="neutral"
              label={t(bill.billed ? 'estimates.billed' : `document.title.${bill.kind}`)}
            />
          ) : (
            <StandingBadge bill={bill} />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
