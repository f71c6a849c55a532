import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { NamedEntry } from '@/data/money/entries';
import { listTakings, totalOfTakings, type TakingCursor } from '@/data/money/takings';
import { listBills, totalOfBills, type BillCursor, type BillRow } from '@/data/sales/bill-list';
import { formatMoney, formatMoneyShort } from '@/domain/base/format';
import { BillList } from '@/features/bills';
import { EntryRow } from '@/features/payments';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { usePagedRead, useRead } from '@/state/use-read';
import { PagedList } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { layout, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { lastOpened, type BillsDrilldown, type MoneyDrilldown, type ReportDrilldown } from './drilldown';

export function DrilldownScreen() {
  const [drilldown] = useState(lastOpened);
  if (!drilldown) return <Redirect href="/reports" />;
  return drilldown.figure === 'money' ? <Takings {...drilldown} /> : <Bills {...drilldown} />;
}

function TotalledScreen({
  drilldown: { title, period, figure },
  total,
  children,
}: {
  drilldown: ReportDrilldown;
  total: number | undefined;
  children: ReactNode;
}) {
  const format = figure === 'lineTax' ? formatMoney : formatMoneyShort;
  return (
    <Screen
      title={title}
      detail={formatPeriod(period)}
      footer={
        <Row wrap style={layout.between}>
          <Text variant="label">{t(`reports.total.${figure}`)}</Text>
          <Text variant="total">{total === undefined ? '…' : format(total)}</Text>
        </Row>
      }
    >
      {children}
    </Screen>
  );
}

function Bills(drilldown: BillsDrilldown) {
  const filter = { status: 'sales' as const, ...drilldown, businessId: useBusiness().id };
  const bills = usePagedRead<BillRow, BillCursor>(['bills', filter], (db, after) =>
    listBills(db, filter, after),
  );
  const total = useRead(['billsTotal', filter], (db) => totalOfBills(db, filter));
  return (
    <TotalledScreen drilldown={drilldown} total={total.data}>
      <BillList paged={bills} header={null} empty={<Message text={t('filters.none')} />} />
    </TotalledScreen>
  );
}

function Takings(drilldown: MoneyDrilldown) {
  const { period, method } = drilldown;
  const filter = { businessId: useBusiness().id, period, method };
  const takings = usePagedRead<NamedEntry, TakingCursor>(['takings', filter], (db, after) =>
    listTakings(db, filter, after),
  );
  const total = useRead(['takingsTotal', filter], (db) => totalOfTakings(db, filter));
  return (
    <TotalledScreen drilldown={drilldown} total={total.data}>
      <PagedList
        paged={takings}
        empty={<Message text={t('reports.noPayments')} />}
        renderItem={({ item }) => <EntryRow entry={item} />}
      />
    </TotalledScreen>
  );
}
