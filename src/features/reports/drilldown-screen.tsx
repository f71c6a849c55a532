import { Redirect } from 'expo-router';
import { useState } from 'react';
import { listBills, totalOfBills, type BillCursor, type BillRow } from '@/data/sales/bill-list';
import { formatMoney, formatMoneyShort } from '@/domain/base/format';
import { BillList } from '@/features/bills';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { usePagedRead, useRead } from '@/state/use-read';
import { Message } from '@/ui/controls/status';
import { Screen } from '@/ui/screen';
import { lastOpened, type BillsDrilldown } from './drilldown';
import { Total } from './total';

export function DrilldownScreen() {
  const [drilldown] = useState(lastOpened);
  return drilldown ? <Bills {...drilldown} /> : <Redirect href="/reports" />;
}

function Bills(drilldown: BillsDrilldown) {
  const { title, period, figure } = drilldown;
  const filter = { status: 'sales' as const, ...drilldown, businessId: useBusiness().id };
  const bills = usePagedRead<BillRow, BillCursor>(['bills', filter], (db, after) =>
    listBills(db, filter, after),
  );
  const total = useRead(['billsTotal', filter], (db) => totalOfBills(db, filter));
  const format = figure === 'lineTax' ? formatMoney : formatMoneyShort;
  return (
    <Screen
      title={title}
      detail={formatPeriod(period)}
      footer={<Total label={t(`reports.total.${figure}`)} paise={total.data} format={format} />}
    >
      <BillList paged={bills} header={null} empty={<Message text={t('filters.none')} />} />
    </Screen>
  );
}
