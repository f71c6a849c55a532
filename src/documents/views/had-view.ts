import { ONE_UNIT, sumOf } from '@/domain/base/amounts';
import { formatAmount, formatMoneyShort, formatQuantity } from '@/domain/base/format';
import type { FullStatement, Had } from '@/domain/parties/account';
import { DEFAULT_UNIT } from '@/domain/products/product';
import type { Translate } from '@/i18n';
import { quantityWithUnit } from './line-view';
import type { Table } from './types';

/** Each line is rounded to a paisa, so a sum of lines can miss its product by a few. */
const ROUNDING_PAISE = 5;

/** What the customer had in the period, for a message and as a table. Null if they had nothing. */
export function hadView({ had, hadTotal }: Pick<FullStatement, 'had' | 'hadTotal'>, t: Translate) {
  if (had.length === 0) return null;
  const nameOf = ({ name, qtyMilli }: Had) => {
    const named = name || t('document.column.item');
    if (qtyMilli > 0) return named;
    return t(qtyMilli < 0 ? 'account.returned' : 'account.priceLowered', { name: named });
  };
  const quantityOf = ({ qtyMilli, unit }: Had) =>
    unit === DEFAULT_UNIT
      ? formatQuantity(Math.abs(qtyMilli))
      : quantityWithUnit({ qtyMilli: Math.abs(qtyMilli), unit }, t);

  function lineOf(item: Had): string {
    const amount = formatMoneyShort(item.gross);
    if (item.qtyMilli === 0) return `${nameOf(item)}: ${amount}`;
    // No "×" where an amount was fixed first, as in "₹20 worth", and the product would miss it.
    const multiplies = Math.abs((item.qtyMilli * item.ratePaise) / ONE_UNIT - item.gross) <= ROUNDING_PAISE;
    // A name that ends in a digit, as "Tiffin, Dec 2026" does, would run into its quantity.
    const name = nameOf(item).replace(/\d$/, '$&,');
    return `${name} ${quantityOf(item)}${multiplies ? ` × ${formatMoneyShort(item.ratePaise)} =` : ':'} ${amount}`;
  }

  const rest = hadTotal - sumOf(had, ({ gross }) => gross);
  const sums = [
    ...(rest === 0 ? [] : [{ label: t('account.adjustments'), paise: rest }]),
    { label: t('account.hadTotal'), paise: hadTotal },
  ];
  const table: Table = {
    columns: [
      { heading: t('document.column.item'), kind: 'name' },
      ...(['quantity', 'rate', 'amount'] as const).map((name) => ({
        heading: t(`document.column.${name}`),
        kind: 'figure' as const,
      })),
    ],
    rows: [
      ...had.map((item) => [
        nameOf(item),
        ...(item.qtyMilli === 0 ? ['', ''] : [quantityOf(item), formatAmount(item.ratePaise)]),
        formatAmount(item.gross),
      ]),
      ...sums.map(({ label, paise }) => [label, '', '', formatAmount(paise)]),
    ].map((row) => row.map((text) => ({ text }))),
  };
  const lines = [
    ...had.map(lineOf),
    ...sums.map(({ label, paise }) => `${label}: ${formatMoneyShort(paise)}`),
  ];
  return { lines, table };
}
