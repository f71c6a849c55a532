import type { Period } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import type { Method } from '@/domain/money/payments';
import { reportedMethods } from '@/domain/reports/report';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { message, rowText } from './message';

type Figures = Record<'bills' | 'net' | 'returned' | Method | 'due' | 'unmarked', number>;

/** The day's closing summary, or that of any period, as a message. */
export function summaryText(report: Figures & { period: Period }, businessName: string): string {
  const row = (label: string, paise: number) => rowText({ label, value: formatMoneyShort(paise) });
  return message(
    [businessName, formatPeriod(report.period)],
    [
      `*${row(t('reports.sales'), report.net)}*`,
      t('reports.bills', { count: report.bills }),
      report.returned > 0 && t('reports.afterReturns', { amount: formatMoneyShort(report.returned) }),
    ],
    reportedMethods(report).map((method) => row(t(`pay.${method}`), report[method])),
    [row(t('reports.credit'), report.due), row(t('reports.unmarked'), report.unmarked)],
  );
}
