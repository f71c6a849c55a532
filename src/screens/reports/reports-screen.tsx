import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { readReport, type Report } from '@/data/reports';
import { shareText } from '@/device/share';
import { summaryText } from '@/documents/report-text';
import { chargesGst } from '@/domain/company';
import type { Period } from '@/domain/dates';
import { NAMED_PERIODS, samePeriod, wholeMonths } from '@/domain/periods';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/button';
import { layout, Row, Stack, useWide } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { Message, Pending } from '@/ui/status';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { PeriodPicker } from '@/widgets/period-picker';
import { SalesChart } from './sales-chart';
import { Figures, Rankings, Taxes } from './sections';
import { useExports } from './use-exports';

export function ReportsScreen() {
  const company = useCompany();
  const today = useToday();
  const wide = useWide();
  const [period, setPeriod] = useState(() => NAMED_PERIODS.today(today));
  const report = useRead(['report', company.id, period], (db) => readReport(db, company.id, period));
  // The figures of the period before must not stand under this one's name.
  const shown = report.data && samePeriod(report.data.period, period) ? report.data : null;
  // A seller who has left the regular scheme still files for the months before.
  const filesGstr1 = chargesGst(company) || shown?.taxes.some(({ gstBp }) => gstBp !== null) === true;
  const share = useAction(() => shown && shareText(summaryText(shown, company.name)));

  return (
    <ScrollScreen
      wide={wide}
      title={t('reports.title')}
      actions={shown && <Button kind="plain" label={t('reports.share')} onPress={share} />}
      footer={<Exports period={period} filesGstr1={filesGstr1} />}
    >
      <Stack style={[layout.gutter, wide && styles.pane]}>
        <PeriodPicker first={['today', 'thisMonth', 'lastMonth']} value={period} onChange={setPeriod} />
      </Stack>
      {shown ? <Sections report={shown} wide={wide} /> : <Pending {...report} />}
    </ScrollScreen>
  );
}

function Sections({ report, wide }: { report: Report; wide: boolean }) {
  if (report.days.length === 0 && report.cash === 0 && report.upi === 0)
    return <Message text={t('reports.empty')} />;
  return (
    <Stack style={wide && [layout.row, layout.top]}>
      <Stack style={wide && styles.pane}>
        <Figures report={report} />
        <SalesChart report={report} />
      </Stack>
      <Stack style={wide && styles.pane}>
        <Rankings report={report} />
        <Taxes report={report} />
      </Stack>
    </Stack>
  );
}

function Exports({ period, filesGstr1 }: { period: Period; filesGstr1: boolean }) {
  const { exportGstr1, sendToAccountant } = useExports(period);
  const covered = wholeMonths(period);
  return (
    <>
      {!samePeriod(covered, period) && (
        <Text variant="small">{t('reports.covers', { period: formatPeriod(covered) })}</Text>
      )}
      <Row wrap style={layout.stretch}>
        {filesGstr1 && (
          <Button kind="outlined" label={t('reports.gstr1')} onPress={exportGstr1} style={layout.half} />
        )}
        <Button label={t('reports.accountant')} onPress={sendToAccountant} style={layout.half} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ pane: { width: '50%' } });
