import { StyleSheet } from 'react-native';
import type { Report } from '@/data/reports/reports';
import { quantityWithUnit } from '@/documents/views/line-view';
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
import { EVERYDAY_METHODS } from '@/domain/money/payments';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { ListRow, SectionHeading } from '@/ui/controls/list';
import { Touchable } from '@/ui/controls/touchable';
import { Fold } from '@/ui/forms/fold';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { openDrilldown, type ReportDrilldown } from './drilldown';

type Props = { report: Report };

export function Figures({ report }: Props) {
  const { period, bills, returned } = report;
  return (
    <Stack gap="s" style={styles.figures}>
      <Touchable
        onPress={() => openDrilldown({ title: t('reports.sales'), period })}
        style={[styles.card, styles.sales]}
      >
        <Text variant="small">{joinWithDots(t('reports.sales'), t('reports.bills', { count: bills }))}</Text>
        <Text variant="total">{formatMoneyShort(report.net)}</Text>
        {returned > 0 && (
          <Text variant="small">{t('reports.afterReturns', { amount: formatMoneyShort(returned) })}</Text>
        )}
      </Touchable>
      <Row wrap style={layout.stretch}>
        {EVERYDAY_METHODS.map((method) => (
          <Card
            key={method}
            paise={report[method]}
            drilldown={{ title: t(`pay.${method}`), period, method }}
          />
        ))}
        <Card paise={report.due} drilldown={{ title: t('reports.credit'), period, status: 'due' }} />
        <Card
          paise={report.unmarked}
          drilldown={{ title: t('reports.unmarked'), period, status: 'unmarked' }}
        />
      </Row>
      <Text variant="small">{t('reports.moneyInHint')}</Text>
    </Stack>
  );
}

function Card({ paise, drilldown }: { paise: number; drilldown: ReportDrilldown }) {
  return (
    <Touchable onPress={() => openDrilldown(drilldown)} style={[styles.card, styles.part]}>
      <Text variant="small">{drilldown.title}</Text>
      <Text variant="title">{formatMoneyShort(paise)}</Text>
    </Touchable>
  );
}

export function FigureRow({
  detail,
  value,
  ...drilldown
}: ReportDrilldown & { detail?: string; value: string }) {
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
          line={{ product: key }}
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
  return { detail: detail.filter(Boolean).join('\n'), value: formatMoney(taxOf(tax)) };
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
  card: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius.control },
  sales: { backgroundColor: colors.tint },
  part: { flexGrow: 1, minWidth: '48.5%', backgroundColor: colors.ground },
});
