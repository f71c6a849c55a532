import type { Period } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { reportedMethods, type Takings } from '@/domain/reports/report';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import type { Row } from './types';

export type ClosingFigures = Record<'bills' | 'net' | 'returned' | 'due' | 'unmarked', number> &
  Takings & {
    period: Period;
  };

export type ClosingView = ReturnType<typeof closingView>;

const row = (label: string, paise: number): Row => ({ label, value: formatMoneyShort(paise) });

/** "₹500 in" and "₹20 out", for a figure that is net of something. Otherwise nothing. */
export function inAndOut(net: number, out: number): string[] {
  if (out === 0) return [];
  return [
    t('reports.cameIn', { amount: formatMoneyShort(net + out) }),
    t('reports.wentOut', { amount: formatMoneyShort(out) }),
  ];
}

/** The day's closing, or the summary of any period, as ready-to-print text. */
export function closingView(report: ClosingFigures, businessName: string) {
  const { period, returned } = report;
  return {
    businessName,
    title: t(period.from === period.to ? 'printing.slip.closing' : 'printing.slip.summary'),
    period: formatPeriod(period),
    sales: row(t('reports.sales'), report.net),
    salesDetails: [
      t('reports.bills', { count: report.bills }),
      ...(returned > 0 ? [t('reports.afterReturns', { amount: formatMoneyShort(returned) })] : []),
    ],
    takings: reportedMethods(report).map((method) => {
      const both = inAndOut(report[method], report.paidOut[method]).join(', ');
      return row(t(`pay.${method}`) + (both && ` (${both})`), report[method]);
    }),
    outstanding: [row(t('reports.credit'), report.due), row(t('reports.unmarked'), report.unmarked)],
  };
}
