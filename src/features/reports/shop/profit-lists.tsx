// The bills, settlements and losses behind the profit's figures.
import { listSettled } from '@/data/reports/settled';
import { listLosses, listSoldBills, totalOfSold, type SoldBill } from '@/data/reports/sold';
import type { BillCursor } from '@/data/sales/bill-list';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { rulesOf } from '@/domain/sales/kinds';
import { openEntry } from '@/features/payments';
import { openBill, openStock } from '@/features/shared/navigation';
import { stockQuantityWords } from '@/features/stock';
import { t } from '@/i18n';
import { formatDayShort, formatPeriod } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { usePagedRead } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { Total } from '../total';
import type { ShopReports } from './open-report';
import { allOf, ReportList, useReport } from './report-list';

const costWords = (cost: number | null) =>
  cost === null ? undefined : t('profit.costOf', { amount: formatMoneyShort(cost) });

export function Sold({ period, title, part, productId }: ShopReports['sold']) {
  const { id: businessId, keepsStock } = useBusiness();
  const filter = { businessId, period, part };
  const paged = usePagedRead<SoldBill, BillCursor>(['soldBills', filter], (db, after) =>
    listSoldBills(db, filter, after),
  );
  const { sales, cost = null } = useReport(['sold', filter], (db) => totalOfSold(db, filter)).data ?? {};
  return (
    <ReportList
      title={title}
      detail={formatPeriod(period)}
      above={
        keepsStock &&
        productId && (
          <Stack style={layout.gutter}>
            <Button kind="tinted" label={t('profit.openStock')} onPress={() => openStock(productId)} />
          </Stack>
        )
      }
      paged={paged}
      lineOf={(bill) => ({
        title: bill.name || t('common.cashCustomer'),
        detail: joinWithDots(
          bill.number,
          formatDayShort(bill.date),
          rulesOf(bill).isReturn && t('profit.returned'),
        ),
        paise: bill.sales,
        note: costWords(bill.cost),
        onPress: () => openBill(bill.id),
      })}
      empty={t('profit.nothingSold')}
      footer={
        <Stack>
          <Total paise={sales} />
          {cost !== null && (
            <Text variant="small" align="right">
              {costWords(cost)}
            </Text>
          )}
        </Stack>
      }
    />
  );
}

export function Settled({ period, role }: ShopReports['settled']) {
  const read = useReport(['settled', period, role], async (db, businessId) =>
    (await listSettled(db, businessId, period)).filter((each) => each.role === role),
  );
  const open = useAction((id: string) => openEntry(id));
  return (
    <ReportList
      title={t(`profit.settled.${role}`)}
      detail={formatPeriod(period)}
      paged={allOf(read, read.data)}
      lineOf={({ id, name, date, amount }) => ({
        title: name,
        detail: formatDayShort(date),
        paise: amount,
        onPress: () => open(id),
      })}
      empty={t('profit.nothing')}
      footer={<Total paise={read.data && sumOf(read.data, ({ amount }) => amount)} />}
    />
  );
}

export function Losses({ period }: ShopReports['losses']) {
  const read = useReport(['losses', period], (db, businessId) => listLosses(db, businessId, period));
  return (
    <ReportList
      title={t('profit.losses')}
      detail={formatPeriod(period)}
      paged={allOf(read, read.data)}
      lineOf={({ productId, name, unit, qtyMilli, date, note, cost }) => ({
        title: name,
        detail: joinWithDots(stockQuantityWords(qtyMilli, unit), formatDayShort(date), note),
        paise: cost,
        note: cost === null ? t('profit.noCost') : undefined,
        onPress: () => openStock(productId),
      })}
      empty={t('profit.nothing')}
      footer={
        <Total label={t('profit.atCost')} paise={read.data && sumOf(read.data, ({ cost }) => cost ?? 0)} />
      }
    />
  );
}
