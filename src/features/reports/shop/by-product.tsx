import { getProduct } from '@/data/products/products';
import { readProfit } from '@/data/reports/profit';
import { listSoldItems, type SoldItem } from '@/data/reports/sold';
import { sumOf } from '@/domain/base/amounts';
import type { Period } from '@/domain/base/dates';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { isProfitKnown } from '@/domain/reports/profit';
import { showNote, stockQuantityWords } from '@/features/stock';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { SectionHeading } from '@/ui/controls/list';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { ReportRow } from '../report-row';
import { Total } from '../total';
import { openReport, type ShopReports } from './open-report';
import { Spending } from './profit';
import { allOf, ReportList, useReport } from './report-list';

const quantityOf = ({ qtyMilli, unit }: SoldItem) =>
  qtyMilli !== null &&
  qtyMilli > 0 &&
  t('profit.soldQuantity', { quantity: stockQuantityWords(qtyMilli, unit) });

const openBillsOf = ({ id, name, isProduct }: SoldItem, period: Period) =>
  openReport('sold', { period, title: name, part: { item: id }, productId: isProduct ? id : undefined });

/** Each item's profit, and then what belongs to none, so that the rows add up to the whole. */
export function ByProduct({ period }: ShopReports['byProduct']) {
  const read = useReport(['byProduct', period], async (db, businessId) => ({
    report: await readProfit(db, businessId, period),
    items: await listSoldItems(db, businessId, period),
  }));
  const { report, items = [] } = read.data ?? {};
  const known = report && isProfitKnown(report);
  const profitOf = ({ sales, cost }: SoldItem) => sales - (cost ?? 0);
  const rest = report ? report.sales - report.cost - sumOf(items, profitOf) : 0;
  return (
    <ReportList
      title={t('profit.byProduct')}
      detail={formatPeriod(period)}
      paged={allOf(read, read.data?.items)}
      lineOf={(item) => ({
        title: item.name,
        detail: joinWithDots(
          quantityOf(item),
          item.cost !== null &&
            t('profit.soldAndCost', {
              sales: formatMoneyShort(item.sales),
              cost: formatMoneyShort(item.cost),
            }),
        ),
        paise: profitOf(item),
        note: known && item.cost === null ? t('profit.noCost') : undefined,
        most: known && item.cost === null ? undefined : profitOf(items[0]!),
        onPress: () => openBillsOf(item, period),
      })}
      below={
        report && (
          <>
            <SectionHeading>{t('profit.ofNoProduct')}</SectionHeading>
            {rest !== 0 && (
              <ReportRow
                title={t('profit.rest')}
                paise={rest}
                onPress={() => openReport('sold', { period, title: t('profit.rest'), part: 'rest' })}
              />
            )}
            <Spending report={report} />
          </>
        )
      }
      empty={t('profit.nothingSold')}
      footer={<Total label={t(known ? 'profit.estimated' : 'profit.leftOver')} paise={report?.profit} />}
    />
  );
}

/** What each product's sales had cost, largest first. */
export function Costs({ period }: ShopReports['costs']) {
  const read = useReport(['costs', period], async (db, businessId) =>
    (await listSoldItems(db, businessId, period))
      .flatMap(({ cost, ...item }) => (cost === null ? [] : { ...item, cost }))
      .sort((one, other) => other.cost - one.cost),
  );
  return (
    <ReportList
      title={t('profit.cost')}
      detail={formatPeriod(period)}
      paged={allOf(read, read.data)}
      lineOf={(item) => ({
        title: item.name,
        detail: quantityOf(item) || undefined,
        paise: item.cost,
        most: read.data?.[0]?.cost,
        onPress: () => openBillsOf(item, period),
      })}
      empty={t('profit.nothingSold')}
      footer={<Total paise={read.data && sumOf(read.data, ({ cost }) => cost)} />}
    />
  );
}

/** What was sold without a cost. A product leaves the list as soon as its cost is typed. */
export function Uncosted({ period }: ShopReports['uncosted']) {
  const [{ keepsStock }, database] = [useBusiness(), useDatabase()];
  const read = useReport(['uncosted', period], async (db, businessId) =>
    (await listSoldItems(db, businessId, period)).filter(({ cost }) => cost === null),
  );
  const open = useAction(async (item: SoldItem) => {
    if (keepsStock && item.isProduct)
      await showNote(await database.read((db) => getProduct(db, item.id)), 'cost');
    else openBillsOf(item, period);
  });
  return (
    <ReportList
      title={t('profit.noCost')}
      detail={formatPeriod(period)}
      above={
        read.data?.some(({ isProduct }) => isProduct) && (
          <Text variant="small" style={layout.gutter}>
            {t(keepsStock ? 'profit.tapToType' : 'profit.turnOn')}
          </Text>
        )
      }
      paged={allOf(read, read.data)}
      lineOf={(item) => ({
        title: item.name,
        detail: joinWithDots(quantityOf(item), !item.isProduct && t('profit.notInProducts')),
        paise: item.sales,
        onPress: () => open(item),
      })}
      empty={t('profit.allCosted')}
      footer={
        <Total label={t('reports.sales')} paise={read.data && sumOf(read.data, ({ sales }) => sales)} />
      }
    />
  );
}
