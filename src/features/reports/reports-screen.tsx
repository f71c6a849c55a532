import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { readReport, type Report } from '@/data/reports/reports';
import { shareText } from '@/device/share/share';
import { summaryText } from '@/documents/text/report-text';
import { closingView } from '@/documents/views/closing-view';
import { NAMED_PERIODS, samePeriod } from '@/domain/base/periods';
import { chargesGst } from '@/domain/business/business';
import { PrintButton } from '@/features/printing';
import { PeriodPicker } from '@/features/shared/period-picker';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Message, Pending } from '@/ui/controls/status';
import { layout, Stack, useWide } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { DayChart } from './day-chart';
import { openDrilldown } from './drilldown';
import { Exports, TallyExport } from './exports';
import { MoreReports, Shortcuts } from './more-reports';
import { Figures, Rankings, Taxes } from './sections';

export function ReportsScreen() {
  const business = useBusiness();
  const today = useToday();
  const wide = useWide();
  const [period, setPeriod] = useState(() => NAMED_PERIODS.today(today));
  const report = useRead(['report', business.id, period], (db) => readReport(db, business.id, period));
  // While a new period is being read, the last one's figures are still in `report.data`.
  const shown = report.data && samePeriod(report.data.period, period) ? report.data : null;
  // A seller who has left the regular scheme still files for the months before.
  const filesGstr1 = chargesGst(business) || shown?.taxes.some(({ gstBp }) => gstBp !== null) === true;
  const share = useAction(() => shown && shareText(summaryText(shown, business.name)));

  return (
    <ScrollScreen
      wide={wide}
      title={t('reports.title')}
      actions={shown && <Button kind="plain" label={t('reports.share')} onPress={share} />}
      footer={<Exports period={period} filesGstr1={filesGstr1} ready={shown !== null} />}
    >
      <Stack style={[layout.gutter, styles.top, wide && styles.pane]}>
        <PeriodPicker first={['today', 'thisMonth', 'lastMonth']} value={period} onChange={setPeriod} />
        <Shortcuts period={period} />
        {shown && (
          <PrintButton
            what={{ closing: closingView(shown, business.name) }}
            label={t('printing.summary')}
            style={styles.print}
          />
        )}
      </Stack>
      {shown ? <Sections report={shown} wide={wide} /> : <Pending {...report} />}
      {shown && <TallyExport period={period} />}
    </ScrollScreen>
  );
}

function Sections({ report, wide }: { report: Report; wide: boolean }) {
  if (report.days.length === 0 && !report.hasTakings)
    return (
      <>
        <Message text={t('reports.empty')} />
        <MoreReports period={report.period} />
      </>
    );
  return (
    <Stack style={wide && [layout.row, layout.top]}>
      <Stack style={wide && styles.pane}>
        <Figures report={report} />
        <DayChart
          days={report.days.map(({ date, billed, returned }) => ({ date, net: billed - returned }))}
          period={report.period}
          label="reports.chart"
          onOpen={(period, title) => openDrilldown({ title, period, figure: 'sales' })}
        />
      </Stack>
      <Stack style={wide && styles.pane}>
        <MoreReports period={report.period} />
        <Rankings report={report} />
        <Taxes report={report} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { width: '50%' },
  top: { paddingBottom: space.s },
  print: { marginTop: space.s },
});
