import type { Report } from '@/data/reports/reports';
import { inAndOut } from '@/documents/views/closing-view';
import { quantityWithUnit } from '@/documents/views/line-view';
import { sumOf } from '@/domain/base/amounts';
import {
  joinWithDots,
  formatMoney,
  formatMoneyShort,
  formatPercent,
  formatPhone,
} from '@/domain/base/format';
import type { Business } from '@/domain/business/business';
import { stateTaxName } from '@/domain/gst/states';
import { addTax, taxByRate, taxOf, type TaxParts } from '@/domain/gst/tax';
import { METHODS } from '@/domain/money/payments';
import { reportedMethods } from '@/domain/reports/report';
import { openMoney } from '@/features/cash-book';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { ListRow, SectionHeading } from '@/ui/controls/list';
import { Fold } from '@/ui/forms/fold';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Card } from './card';
import { openDrilldown, type BillsDrilldown } from './drilldown';

type Props = { report: Report };

export function Figures({ report }: Props) {
  const { period, bills, returned, paidOut } = report;
  const out = sumOf(METHODS, (method) => paidOut[method]);
  const cameIn = sumOf(METHODS, (method) => report[method]) + out;
  return (
    <Stack gap="s" style={layout.gutter}>
      <Card tone="good" onPress={() => openDrilldown({ title: t('reports.sales'), period, figure: 'sales' })}>
        <Text variant="small">{joinWithDots(t('reports.sales'), t('reports.bills', { count: bills }))}</Text>
        <Text variant="total">{formatMoneyShort(report.net)}</Text>
        {returned > 0 && (
          <Text variant="small">{t('reports.afterReturns', { amount: formatMoneyShort(returned) })}</Text>
        )}
      </Card>
      <Row wrap style={layout.stretch}>
        <SmallCard
          title={t('reports.moneyIn')}
          paise={cameIn}
          details={[t('reports.moneyInHint')]}
          open={(title) => openMoney({ title, period, flow: out > 0 ? 'in' : undefined })}
        />
        {out > 0 && (
          <SmallCard
            title={t('reports.moneyOut')}
            paise={out}
            open={(title) => openMoney({ title, period, flow: 'out' })}
          />
        )}
      </Row>
      <Row wrap style={layout.stretch}>
        {reportedMethods(report).map((method) => (
          <SmallCard
            key={method}
            title={t(`pay.${method}`)}
            paise={report[method]}
            details={inAndOut(report[method], paidOut[method])}
            open={(title) => openMoney({ title, period, method })}
          />
        ))}
      </Row>
      <Row wrap style={layout.stretch}>
        <SmallCard
          title={t('reports.credit')}
          paise={report.due}
          open={(title) => openDrilldown({ title, period, figure: 'owed', status: 'due' })}
        />
        <SmallCard
          title={t('reports.unmarked')}
          paise={report.unmarked}
          open={(title) => openDrilldown({ title, period, figure: 'owed', status: 'unmarked' })}
        />
      </Row>
    </Stack>
  );
}

interface SmallCardProps {
  title: string;
  paise: number;
  details?: string[];
  open(title: string): void;
}

function SmallCard({ title, paise, details = [], open }: SmallCardProps) {
  return (
    <Card half onPress={() => open(title)}>
      <Text variant="small">{title}</Text>
      <Text variant="title">{formatMoneyShort(paise)}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="small">
          {detail}
        </Text>
      ))}
    </Card>
  );
}

function FigureRow({ detail, value, ...drilldown }: BillsDrilldown & { detail?: string; value: string }) {
  return (
    <ListRow
      title={drilldown.title}
      detail={detail}
      right={<Text variant="strong">{value}</Text>}
      onPress={() => openDrilldown(drilldown)}
    />
  );
}

export function Rankings({ report: { period, products, customers } }: Props) {
  return (
    <>
      {products.length > 0 && <SectionHeading>{t('reports.products')}</SectionHeading>}
      {products.map(({ key, name, unit, qtyMilli, amount }) => (
        <FigureRow
          key={`${key} ${unit}`}
          title={name}
          detail={qtyMilli > 0 ? quantityWithUnit({ qtyMilli, unit }, t) : undefined}
          value={formatMoneyShort(amount)}
          period={period}
          figure="lineAmount"
          line={{ product: key, unit }}
        />
      ))}
      {customers.length > 0 && <SectionHeading>{t('reports.customers')}</SectionHeading>}
      {customers.map(({ id, name, phone, amount }) => (
        <FigureRow
          key={id}
          title={name}
          detail={formatPhone(phone)}
          value={formatMoneyShort(amount)}
          period={period}
          figure="sales"
          customerId={id}
        />
      ))}
    </>
  );
}

export const rateWords = (gstBp: number | null) =>
  gstBp === null ? t('reports.noGst') : t('item.gst', { rate: formatPercent(gstBp) });

export function taxFigures({ taxable, ...tax }: TaxParts, { stateCode }: Business) {
  const stateTax = t(`document.head.${stateTaxName(stateCode)}`);
  const detail = [
    t('reports.onTaxable', { amount: formatMoney(taxable) }),
    tax.cgst !== 0 && t('reports.halves', { stateTax, amount: formatMoney(tax.cgst) }),
    tax.igst !== 0 && `${t('document.head.IGST')} ${formatMoney(tax.igst)}`,
  ];
  return {
    detail: detail.filter(Boolean).join('\n'),
    value: formatMoney(taxOf(tax)),
    figure: 'lineTax' as const,
  };
}

export function Taxes({ report: { period, taxes } }: Props) {
  const business = useBusiness();
  if (taxes.every(({ gstBp }) => gstBp === null)) return null;
  const rates = taxByRate(taxes);
  return (
    <>
      <SectionHeading>{t('reports.byRate')}</SectionHeading>
      {rates.map(({ gstBp, ...parts }) => (
        <FigureRow
          key={String(gstBp)}
          title={rateWords(gstBp)}
          {...taxFigures(parts, business)}
          period={period}
          line={{ gstBp }}
        />
      ))}
      {rates.length > 1 && (
        <FigureRow title={t('reports.allGst')} {...taxFigures(addTax(rates), business)} period={period} />
      )}
      <Fold label={t('reports.byCode')} style={layout.gutter}>
        {taxes.map(({ hsn, gstBp, ...parts }) => (
          <FigureRow
            key={`${hsn} ${gstBp}`}
            title={joinWithDots(hsn || t('reports.noCode'), rateWords(gstBp))}
            {...taxFigures(parts, business)}
            period={period}
            line={{ hsn, gstBp }}
          />
        ))}
      </Fold>
    </>
  );
}
