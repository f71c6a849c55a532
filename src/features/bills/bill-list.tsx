import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BillRow } from '@/data/sales/bill-list';
import { addDays, dayInIndia, type Day } from '@/domain/base/dates';
import { joinWithDots, formatMoneyShort, formatPhone } from '@/domain/base/format';
import { becomesBill, isPayable, rulesOf } from '@/domain/sales/kinds';
import { openBill } from '@/features/shared/navigation';
import { PaymentBadge } from '@/features/shared/payment-status';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { formatDay, formatDayShort, formatTime } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { useToday } from '@/state/use-today';
import { ListRow, PagedList, SectionHeading, type Paged } from '@/ui/controls/list';
import { Badge } from '@/ui/controls/status';
import { Text } from '@/ui/text';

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
  const total = rulesOf(bill).isReturn ? 0 - bill.grandTotal : bill.grandTotal;
  const amount = bill.share ?? total;
  // A back-dated bill was saved on another day, so the time of saving says nothing about the sale.
  const time = dayInIndia(bill.issuedAt) === bill.date ? `, ${formatTime(bill.issuedAt)}` : '';
  return (
    <ListRow
      title={joinWithDots(
        bill.customerName || wordsFor(rulesOf(bill).role)('common.cashCustomer'),
        formatPhone(bill.namesakePhone ?? ''),
      )}
      detail={joinWithDots(bill.number, bill.supplierNumber, formatDayShort(bill.date) + time)}
      onPress={() => openBill(bill.id)}
      stacked={stacked}
      right={
        <>
          <Text
            variant={cancelled ? 'body' : 'strong'}
            color={cancelled ? 'secondary' : 'ink'}
            style={cancelled && styles.struck}
          >
            {formatMoneyShort(amount)}
          </Text>
          {amount !== total && (
            <Text variant="small">{t('bills.shareOf', { total: formatMoneyShort(total) })}</Text>
          )}
          {cancelled ? (
            <Badge tone="bad" label={t('document.stamp.cancelled')} />
          ) : !isPayable(bill) ? (
            <Badge
              tone="neutral"
              label={t(
                bill.billed && becomesBill(bill.kind)
                  ? `kinds.billed.${bill.kind}`
                  : `document.title.${bill.kind}`,
              )}
            />
          ) : (
            <PaymentBadge bill={bill} named={bill.customerName !== ''} />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
