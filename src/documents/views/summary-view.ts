import { sumOf } from '@/domain/base/amounts';
import { formatAmount, formatMoney, formatPercent, formatSigned } from '@/domain/base/format';
import { chargesGst } from '@/domain/business/business';
import { stateTaxName } from '@/domain/gst/states';
import { taxByRate, taxOf } from '@/domain/gst/tax';
import type { Bill, BillLine } from '@/domain/sales/bill';
import { isWithSupplier, KIND_RULES } from '@/domain/sales/kinds';
import { afterDiscount } from '@/domain/totals';
import type { Translate } from '@/i18n';
import type { BillView, Row, Table } from './types';

/** A Bill of Supply shows no tax, even from a regular seller. A purchase shows what the supplier charged. */
export const showsGst = (bill: Bill): boolean =>
  (chargesGst(bill.seller) || isWithSupplier(bill)) && bill.lines.some((line) => line.gstBp);

/** The tax that is already inside the line's price. */
export const includedTax = (line: BillLine): number => (line.inclusive ? taxOf(line) : 0);

const row = (label: string, paise: number): Row => ({ label, value: formatAmount(paise) });

function taxHeads(bill: Bill, t: Translate) {
  if (bill.interState) return [{ name: t('document.head.IGST'), part: 'igst', share: 1 }] as const;
  return [
    { name: t('document.head.CGST'), part: 'cgst', share: 0.5 },
    { name: t(`document.head.${stateTaxName(bill.seller.stateCode)}`), part: 'sgst', share: 0.5 },
  ] as const;
}

const byRate = (bill: Bill) => taxByRate(bill.lines).map((rate) => ({ ...rate, gstBp: rate.gstBp ?? 0 }));

/** The lines' own discounts stand apart, so that "Discount 10%" is 10% of what is above it. */
function discountRows({ kind, discount, discountTotal, lines }: Bill, t: Translate): Row[] {
  if (KIND_RULES[kind].isReturn) return discountTotal ? [row(t('document.discount'), -discountTotal)] : [];
  const onItems =
    discount.type === 'none'
      ? discountTotal
      : sumOf(lines, (line) => line.gross - afterDiscount(line.gross, line));
  const onBill = discountTotal - onItems;
  const label =
    discount.type === 'percent'
      ? t('document.discountPercent', { percent: formatPercent(discount.basisPoints) })
      : t('document.discount');
  return [
    ...(onItems ? [row(t('document.itemDiscounts'), -onItems)] : []),
    ...(onBill ? [row(label, -onBill)] : []),
  ];
}

/** The tax on the lines whose prices lack it, on a bill where other prices have it. */
function addedTaxRows({ lines }: Bill, t: Translate): Row[] {
  const extra = lines.filter(({ inclusive, gstBp }) => !inclusive && gstBp);
  const taxable = formatAmount(sumOf(extra, (line) => line.taxable));
  return extra.length > 0 ? [row(t('document.gstAdded', { taxable }), sumOf(extra, taxOf))] : [];
}

type Summary = Pick<BillView, 'summary' | 'breakUp'>;

/**
 * One running sum in every mode, in which only discounts come off. Tax that is inside the prices would read as a
 * discount there, so such a bill gives its taxable value and its taxes below the total.
 */
function summaryAround(taxRows: Row[], bill: Bill, t: Translate): Summary {
  const taxes = showsGst(bill) ? [row(t('document.taxableValue'), bill.taxableTotal), ...taxRows] : [];
  const included = bill.lines.some((line) => includedTax(line) > 0);
  const tax = formatMoney(taxOf(bill));
  const steps = [
    ...discountRows(bill, t),
    ...(included ? addedTaxRows(bill, t) : taxes),
    ...(bill.roundOff ? [{ label: t('document.roundOff'), value: formatSigned(bill.roundOff) }] : []),
  ];
  return {
    summary: steps.length === 0 ? [] : [row(t('document.subtotal'), bill.subtotal), ...steps],
    breakUp: included ? { caption: t('document.inTotal', { tax }), rows: taxes } : null,
  };
}

export function narrowSummary(bill: Bill, t: Translate): Summary {
  const rates = byRate(bill);
  const taxRows = rates
    .filter(({ gstBp }) => gstBp > 0)
    .flatMap((rate) =>
      taxHeads(bill, t).map(({ name, part, share }) => {
        const tax = `${name} ${formatPercent(rate.gstBp * share)}`;
        const label =
          rates.length > 1 ? t('document.taxOn', { tax, taxable: formatAmount(rate.taxable) }) : tax;
        return row(label, rate[part]);
      }),
    );
  return summaryAround(taxRows, bill, t);
}

/** One row for each head, since `taxTable` has the rates. */
export function wideSummary(bill: Bill, t: Translate): Summary {
  const taxRows = taxHeads(bill, t).map(({ name, part }) => row(name, bill[part]));
  return summaryAround(taxRows, bill, t);
}

export function taxTable(bill: Bill, t: Translate): Table | null {
  if (!showsGst(bill)) return null;
  const heads = taxHeads(bill, t);
  return {
    columns: [
      { heading: t('document.column.gstRate'), kind: 'label' },
      { heading: t('document.column.taxable'), kind: 'figure' },
      ...heads.map(({ name }) => ({ heading: name, kind: 'figure' as const })),
    ],
    rows: byRate(bill).map((rate) => [
      { text: formatPercent(rate.gstBp) },
      { text: formatAmount(rate.taxable) },
      ...heads.map(({ part, share }) => ({
        text: formatAmount(rate[part]),
        note:
          share < 1 && rate.gstBp > 0
            ? t('document.atRate', { rate: formatPercent(rate.gstBp * share) })
            : '',
      })),
    ]),
  };
}
