import { Redirect } from 'expo-router';
import { useState } from 'react';
import type { NamedEntry } from '@/data/money/entries';
import { listTakings, type TakingCursor } from '@/data/money/takings';
import { listBills, type BillCursor, type BillRow } from '@/data/sales/bill-list';
import { joinWithDots, formatMoneyShort } from '@/domain/base/format';
import { entryKindOf } from '@/domain/money/entry';
import type { Method } from '@/domain/money/payments';
import { BillList } from '@/features/bills';
import { openBill, openCustomer } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { formatDayShort, formatPeriod } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { usePagedRead } from '@/state/use-read';
import { ListRow, PagedList } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { lastOpened, type ReportDrilldown } from './drilldown';

export function DrilldownScreen() {
  const [drilldown] = useState(lastOpened);
  if (!drilldown) return <Redirect href="/reports" />;
  return (
    <Screen title={drilldown.title}>
      <Text variant="small" style={layout.gutter}>
        {formatPeriod(drilldown.period)}
      </Text>
      {drilldown.method ? <Takings {...drilldown} method={drilldown.method} /> : <Bills {...drilldown} />}
    </Screen>
  );
}

function Bills(drilldown: ReportDrilldown) {
  const filter = { ...drilldown, businessId: useBusiness().id };
  const bills = usePagedRead<BillRow, BillCursor>(['bills', filter], (db, after) =>
    listBills(db, filter, after),
  );
  return <BillList paged={bills} header={null} empty={<Message text={t('filters.none')} />} />;
}

function Takings({ period, method }: ReportDrilldown & { method: Method }) {
  const filter = { businessId: useBusiness().id, period, method };
  const takings = usePagedRead<NamedEntry, TakingCursor>(['takings', filter], (db, after) =>
    listTakings(db, filter, after),
  );
  return (
    <PagedList
      paged={takings}
      empty={<Message text={t('reports.noPayments')} />}
      renderItem={({ item: { billId, partyId, ...taking } }) => (
        <ListRow
          title={taking.partyName ?? t('common.cashCustomer')}
          detail={joinWithDots(
            t(`account.what.${entryKindOf(taking)}`),
            taking.billNumber,
            formatDayShort(taking.date),
          )}
          right={<Text variant="strong">{formatMoneyShort(taking.amount)}</Text>}
          onPress={() => (billId ? openBill(billId) : partyId && openCustomer(partyId))}
        />
      )}
    />
  );
}
