import { StyleSheet } from 'react-native';
import { readProfit, type ProfitReport } from '@/data/reports/profit';
import { formatMoneyShort } from '@/domain/base/format';
import { isProfitKnown } from '@/domain/reports/profit';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Message, Pending } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Card } from '../card';
import { DayChart } from '../day-chart';
import { ReportRow } from '../report-row';
import { openReport, type ShopReports } from './open-report';
import { usePeriod, useReport } from './report-list';

type Props = { report: ProfitReport };

export function Profit(opened: ShopReports['profit']) {
  const [period, picker] = usePeriod(opened.period);
  const read = useReport(['profit', period], (db, businessId) => readProfit(db, businessId, period));
  const report = read.data;
  return (
    <ScrollScreen title={t('profit.question')}>
      {picker}
      {!report ? (
        <Pending {...read} />
      ) : report.days.length === 0 ? (
        <Message text={t('profit.empty')} />
      ) : (
        <>
          <Answer report={report} />
          <Sums report={report} />
          <DayChart
            days={report.days.map(({ date, profit }) => ({ date, net: profit }))}
            period={period}
            label="profit.chart"
            onOpen={(part) => openReport('profit', { period: part })}
          />
        </>
      )}
    </ScrollScreen>
  );
}

function Answer({ report }: Props) {
  const { keepsStock } = useBusiness();
  const { period, profit, uncosted } = report;
  const [known, amount] = [isProfitKnown(report), formatMoneyShort(uncosted)];
  const lost = known && profit < 0;
  return (
    <Stack gap="s" style={layout.gutter}>
      <Card
        tone={!known ? 'neutral' : lost ? 'bad' : 'good'}
        onPress={() => openReport('byProduct', { period })}
      >
        <Text variant="small">{t(!known ? 'profit.leftOver' : lost ? 'profit.lost' : 'profit.made')}</Text>
        <Text variant="total">{formatMoneyShort(lost ? -profit : profit)}</Text>
        <Text variant="small">{t(known ? 'profit.estimate' : 'profit.notProfit')}</Text>
      </Card>
      {uncosted > 0 && (known || keepsStock) && (
        <Card tone="warning" onPress={() => openReport('uncosted', { period })}>
          <Text variant="smallLabel" color="warning">
            {t(known ? 'profit.someUncosted' : 'profit.allUncosted', { amount })}
          </Text>
        </Card>
      )}
      {!known && !keepsStock && uncosted > 0 && <Text variant="small">{t('profit.turnOn')}</Text>}
    </Stack>
  );
}

function Sums({ report }: Props) {
  const { keepsStock, scheme } = useBusiness();
  const { period, sales, cost, costedLines, lost } = report;
  return (
    <Stack style={styles.sums}>
      <ReportRow
        title={t('reports.sales')}
        detail={t(scheme === 'regular' ? 'profit.salesWithoutGst' : 'profit.salesHint')}
        paise={sales}
        onPress={() => openReport('sold', { period, title: t('reports.sales') })}
      />
      {costedLines > 0 && (
        <ReportRow
          title={t('profit.cost')}
          paise={0 - cost}
          onPress={() => openReport('costs', { period })}
        />
      )}
      <Spending report={report} />
      {keepsStock && lost > 0 && (
        <Stack style={[layout.gutter, styles.beside]}>
          <Card onPress={() => openReport('losses', { period })}>
            <Text variant="label">{t('profit.lostStock', { amount: formatMoneyShort(lost) })}</Text>
            <Text variant="small">{t('profit.lostStockHint')}</Text>
          </Card>
        </Stack>
      )}
    </Stack>
  );
}

/** What the profit has besides sales and their cost. */
export function Spending({ report: { period, expenses, extras, settled, letOff } }: Props) {
  return (
    <>
      <ReportRow
        title={t('profit.expenses')}
        paise={0 - expenses}
        onPress={() => openReport('expenses', { period })}
      />
      {extras !== 0 && (
        <ReportRow
          title={t('profit.extras')}
          detail={t('profit.extrasHint')}
          paise={-extras}
          onPress={() =>
            openReport('bought', { period, title: t('profit.extras'), filter: { figure: 'extras' } })
          }
        />
      )}
      {settled !== 0 && (
        <ReportRow
          title={t('profit.settled.customer')}
          paise={-settled}
          onPress={() => openReport('settled', { period, role: 'customer' })}
        />
      )}
      {letOff !== 0 && (
        <ReportRow
          title={t('profit.settled.supplier')}
          paise={letOff}
          onPress={() => openReport('settled', { period, role: 'supplier' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sums: { paddingTop: space.xs }, beside: { paddingTop: space.m } });
