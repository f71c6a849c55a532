import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Report } from '@/data/reports/reports';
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
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Icon } from '@/ui/controls/icon';
import { ListRow, SectionHeading } from '@/ui/controls/list';
import { Touchable } from '@/ui/controls/touchable';
import { Fold } from '@/ui/forms/fold';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { openDrilldown, type BillsDrilldown, type ReportDrilldown } from './drilldown';

type Props = { report: Report };

export function Figures({ report }: Props) {
  const { period, bills, returned } = report;
  return (
    <Stack gap="s" style={styles.figures}>
      <Card drilldown={{ title: t('reports.sales'), period, figure: 'sales' }} style={styles.sales}>
        <Text variant="small">{joinWithDots(t('reports.sales'), t('reports.bills', { count: bills }))}</Text>
        <Text variant="total">{formatMoneyShort(report.net)}</Text>
        {returned > 0 && (
          <Text variant="small">{t('reports.afterReturns', { amount: formatMoneyShort(returned) })}</Text>
        )}
      </Card>
      <Card drilldown={{ title: t('reports.moneyIn'), period, figure: 'money' }} style={styles.money}>
        <Text variant="small">{t('reports.moneyIn')}</Text>
        <Text variant="title">{formatMoneyShort(sumOf(METHODS, (method) => report[method]))}</Text>
        <Text variant="small">{t('reports.moneyInHint')}</Text>
      </Card>
      <Row wrap style={layout.stretch}>
        {reportedMethods(report).map((method) => (
          <SmallCard
            key={method}
            paise={report[method]}
            drilldown={{ title: t(`pay.${method}`), period, figure: 'money', method }}
          />
        ))}
      </Row>
      <Row wrap style={layout.stretch}>
        <SmallCard
          paise={report.due}
          drilldown={{ title: t('reports.credit'), period, figure: 'owed', status: 'due' }}
        />
        <SmallCard
          paise={report.unmarked}
          drilldown={{ title: t('reports.unmarked'), period, figure: 'owed', status: 'unmarked' }}
        />
      </Row>
    </Stack>
  );
}

function Card({
  drilldown,
  style,
  children,
}: {
  drilldown: ReportDrilldown;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  return (
    <Touchable onPress={() => openDrilldown(drilldown)} style={[styles.card, style]}>
      <Stack style={[layout.grow, layout.shrink]}>{children}</Stack>
      <Icon name="right" color="secondary" size={20} />
    </Touchable>
  );
}

function SmallCard({ paise, drilldown }: { paise: number; drilldown: ReportDrilldown }) {
  return (
    <Card drilldown={drilldown} style={styles.part}>
      <Text variant="small">{drilldown.title}</Text>
      <Text variant="title">{formatMoneyShort(paise)}</Text>
    </Card>
  );
}

export function FigureRow({
  detail,
  value,
  ...drilldown
}: BillsDrilldown & { detail?: string; value: string }) {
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

const rateWords = (gstBp: number | null) =>
  gstBp === null ? t('reports.noGst') : t('item.gst', { rate: formatPercent(gstBp) });

function taxFigures({ taxable, ...tax }: TaxParts, { stateCode }: Business) {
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

const styles = StyleSheet.create({
  figures: { paddingHorizontal: space.l },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  money: { backgroundColor: colors.ground },
  sales: { backgroundColor: colors.tint },
  part: { flexGrow: 1, minWidth: '48.5%', backgroundColor: colors.ground },
});
