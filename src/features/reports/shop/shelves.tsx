import { listStockValues, listUnsold, type Shelved } from '@/data/reports/shelves';
import { sumOf } from '@/domain/base/amounts';
import { joinWithDots } from '@/domain/base/format';
import { openStock } from '@/features/shared/navigation';
import { stockQuantityWords } from '@/features/stock';
import { t } from '@/i18n';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Card } from '../card';
import { Total } from '../total';
import { openReport, type ShopReports } from './open-report';
import { allOf, ReportList, usePeriod, useReport } from './report-list';

const LEFT_OUT = ['uncosted', 'belowZero'] as const;

const whyLeftOut = ({ value, inStock }: Shelved) =>
  value !== null ? undefined : inStock < 0 ? 'belowZero' : 'uncosted';

function listOf(read: ReturnType<typeof useReport<Shelved[]>>, rows: Shelved[] | undefined) {
  return {
    paged: allOf(read, rows),
    lineOf(product: Shelved) {
      const { id, name, unit, inStock, archived, value } = product;
      const why = whyLeftOut(product);
      return {
        title: name,
        detail: joinWithDots(
          t('profit.stock.inStock', { quantity: stockQuantityWords(inStock, unit) }),
          archived && t('profit.stock.archived'),
        ),
        paise: value,
        note: why && t(`profit.stock.${why}`),
        most: rows?.[0]?.value ?? undefined,
        onPress: () => openStock(id),
      };
    },
    footer: <Total label={t('profit.atCost')} paise={rows && sumOf(rows, ({ value }) => value ?? 0)} />,
  };
}

export function StockValue({ only }: ShopReports['stockValue']) {
  const read = useReport(['stockValue'], listStockValues);
  const leftOut = (why: typeof only) => read.data?.filter((product) => whyLeftOut(product) === why);
  const { footer, ...list } = listOf(read, only ? leftOut(only) : read.data);
  if (only)
    return <ReportList title={t(`profit.stock.${only}`)} {...list} empty={t('profit.stock.allRight')} />;
  return (
    <ReportList
      title={t('profit.stock.title')}
      above={
        <Stack gap="s" style={layout.gutter}>
          {LEFT_OUT.map((why) => {
            const count = leftOut(why)?.length ?? 0;
            return (
              count > 0 && (
                <Card key={why} tone="warning" onPress={() => openReport('stockValue', { only: why })}>
                  <Text variant="smallLabel" color="warning">
                    {t(`profit.stock.leftOut.${why}`, { count })}
                  </Text>
                </Card>
              )
            );
          })}
        </Stack>
      }
      {...list}
      empty={t('profit.stock.empty')}
      footer={footer}
    />
  );
}

export function Unsold(opened: ShopReports['unsold']) {
  const [period, picker] = usePeriod(opened.period);
  const read = useReport(['unsold', period], (db, businessId) => listUnsold(db, businessId, period));
  return (
    <ReportList
      title={t('profit.unsold.title')}
      detail={t('profit.unsold.hint')}
      above={picker}
      {...listOf(read, read.data)}
      empty={t('profit.unsold.empty')}
    />
  );
}
