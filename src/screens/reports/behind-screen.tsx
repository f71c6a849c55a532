import { Redirect } from 'expo-router';
import { useState } from 'react';
import { listBills, type BillCursor, type BillRow } from '@/data/bill-list';
import { listTakings, type Taking, type TakingCursor } from '@/data/takings';
import { dotted, formatMoneyShort } from '@/domain/format';
import type { Method } from '@/domain/payments';
import { t } from '@/i18n';
import { formatDayShort, formatPeriod } from '@/i18n/dates';
import { useCompany } from '@/state/shop';
import { usePagedRead } from '@/state/use-read';
import { layout } from '@/ui/layout';
import { ListRow, PagedList } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Message } from '@/ui/status';
import { Text } from '@/ui/text';
import { BillList } from '@/widgets/bill-list';
import { openBill, openCustomer } from '@/widgets/navigation';
import { lastOpened, type Behind } from './behind';

export function BehindScreen() {
  const [behind] = useState(lastOpened);
  if (!behind) return <Redirect href="/reports" />;
  return (
    <Screen title={behind.title}>
      <Text variant="small" style={layout.gutter}>
        {formatPeriod(behind.period)}
      </Text>
      {behind.means ? <Takings {...behind} means={behind.means} /> : <Bills {...behind} />}
    </Screen>
  );
}

function Bills(behind: Behind) {
  const filter = { ...behind, companyId: useCompany().id };
  const bills = usePagedRead<BillRow, BillCursor>(['bills', filter], (db, after) =>
    listBills(db, filter, after),
  );
  return <BillList paged={bills} header={null} empty={<Message text={t('filters.none')} />} />;
}

function Takings({ period, means }: Behind & { means: Method }) {
  const filter = { companyId: useCompany().id, period, means };
  const takings = usePagedRead<Taking, TakingCursor>(['takings', filter], (db, after) =>
    listTakings(db, filter, after),
  );
  return (
    <PagedList
      paged={takings}
      empty={<Message text={t('reports.noPayments')} />}
      renderItem={({ item: { billId, customerId, ...taking } }) => (
        <ListRow
          title={taking.customerName ?? t('common.cashCustomer')}
          detail={dotted(t(`account.what.${taking.reason}`), taking.number, formatDayShort(taking.date))}
          right={<Text variant="strong">{formatMoneyShort(taking.amount)}</Text>}
          onPress={() => (billId ? openBill(billId) : customerId && openCustomer(customerId))}
        />
      )}
    />
  );
}
