import { listBought, readPurchases, type BoughtFilter } from '@/data/reports/bought';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { taxOf } from '@/domain/gst/tax';
import { rulesOf } from '@/domain/sales/kinds';
import { openBill } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { formatDayShort, formatPeriod } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { SectionHeading } from '@/ui/controls/list';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Card } from '../card';
import { ReportRow } from '../report-row';
import { rateWords, taxFigures } from '../sections';
import { Total } from '../total';
import { openReport, type ShopReports } from './open-report';
import { allOf, ReportList, usePeriod, useReport } from './report-list';

export function Purchases(opened: ShopReports['purchases']) {
  const business = useBusiness();
  const [period, picker] = usePeriod(opened.period);
  const read = useReport(['purchases', period], (db, businessId) => readPurchases(db, businessId, period));
  const { suppliers = [], rates = [], total = 0, gst = 0, claimable = 0 } = read.data ?? {};
  const opener = (title: string, filter: BoughtFilter) => () =>
    openReport('bought', { period, title, filter });
  const gstCard = (name: 'claimable' | 'unclaimable', paise: number) => {
    const title = t(`profit.purchases.${name}`);
    return (
      paise !== 0 && (
        <Card onPress={opener(title, { figure: 'gst', claimable: name === 'claimable' })}>
          <Text variant="small">{title}</Text>
          <Text variant="title">{formatMoneyShort(paise)}</Text>
          <Text variant="small">{t(`profit.purchases.${name}Hint`)}</Text>
        </Card>
      )
    );
  };
  return (
    <ReportList
      title={t('profit.purchases.title')}
      above={
        <>
          {picker}
          {suppliers.length > 0 && (
            <>
              <Stack gap="s" style={layout.gutter}>
                <Card tone="good" onPress={opener(t('profit.purchases.title'), { figure: 'total' })}>
                  <Text variant="small">{t('profit.purchases.bought')}</Text>
                  <Text variant="total">{formatMoneyShort(total)}</Text>
                </Card>
                {gstCard('claimable', claimable)}
                {gstCard('unclaimable', gst - claimable)}
              </Stack>
              <SectionHeading>{t('profit.purchases.bySupplier')}</SectionHeading>
            </>
          )}
        </>
      }
      paged={allOf(
        read,
        read.data?.suppliers.map((supplier) => ({ ...supplier, id: supplier.id ?? '' })),
      )}
      lineOf={({ id, name, ...figures }) => {
        const title = name ?? t('profit.purchases.nobody');
        return {
          title,
          detail:
            figures.gst === 0 ? '' : t('profit.purchases.withGst', { amount: formatMoneyShort(figures.gst) }),
          paise: figures.total,
          most: suppliers[0]?.total,
          onPress: opener(title, { figure: 'total', supplierId: id || null }),
        };
      }}
      below={
        rates.some(({ gstBp }) => gstBp !== null) && (
          <>
            <SectionHeading>{t('reports.byRate')}</SectionHeading>
            {rates.map(({ gstBp, ...parts }) => (
              <ReportRow
                key={String(gstBp)}
                title={rateWords(gstBp)}
                detail={taxFigures(parts, business).detail}
                paise={taxOf(parts)}
                onPress={opener(rateWords(gstBp), { figure: 'gst', gstBp })}
              />
            ))}
          </>
        )
      }
      empty={t('profit.purchases.empty')}
    />
  );
}

export function Bought({ period, title, filter }: ShopReports['bought']) {
  const read = useReport(['bought', period, filter], (db, id) => listBought(db, id, period, filter));
  return (
    <ReportList
      title={title}
      detail={formatPeriod(period)}
      paged={allOf(read, read.data)}
      lineOf={(purchase) => ({
        title: purchase.name || t('profit.purchases.nobody'),
        detail: joinWithDots(
          purchase.number,
          rulesOf(purchase).isReturn ? t('profit.returned') : purchase.supplierNumber,
          formatDayShort(purchase.date),
        ),
        paise: purchase.share,
        onPress: () => openBill(purchase.id),
      })}
      empty={t('profit.purchases.empty')}
      footer={
        <Total
          label={filter.figure === 'gst' ? t('reports.total.lineTax') : undefined}
          paise={read.data && sumOf(read.data, ({ share }) => share)}
        />
      }
    />
  );
}
