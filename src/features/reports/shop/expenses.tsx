import { expensesByCategory } from '@/data/cash-book/expenses';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import { AddExpenseButton, categoryName, openExpenses } from '@/features/cash-book';
import { t } from '@/i18n';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Card } from '../card';
import type { ShopReports } from './open-report';
import { allOf, ReportList, usePeriod, useReport } from './report-list';

export function Expenses(opened: ShopReports['expenses']) {
  const [period, picker] = usePeriod(opened.period);
  const read = useReport(['expenses', period], async (db, businessId) =>
    (await expensesByCategory(db, businessId, period)).map((total) => ({ ...total, id: total.category })),
  );
  const categories = read.data ?? [];
  return (
    <ReportList
      title={t('profit.expenses')}
      above={
        <>
          {picker}
          <Stack style={layout.gutter}>
            <Card onPress={() => openExpenses(period)}>
              <Text variant="small">{t('profit.allExpenses')}</Text>
              <Text variant="total">
                {read.data ? formatMoneyShort(sumOf(categories, ({ amount }) => amount)) : '…'}
              </Text>
            </Card>
          </Stack>
        </>
      }
      paged={allOf(read, read.data)}
      lineOf={({ category, amount, count }) => ({
        title: categoryName(category),
        detail: t('profit.times', { count }),
        paise: amount,
        most: categories[0]?.amount,
        onPress: () => openExpenses(period, category),
      })}
      empty={t('profit.noExpenses')}
      footer={<AddExpenseButton kind="main" />}
    />
  );
}
