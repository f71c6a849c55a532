// Reads a product's own discount, which every bill then starts with.
import { HUNDRED_PERCENT, scale } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import { checkPercent } from '@/domain/base/typed-numbers';
import { moneyExample, type Ask, type Reading } from '@/domain/importing/questions';
import { anyHeading, headingKey } from '@/domain/scanning/price-list-headings';
import { meansEmpty, readAmount } from '@/exchange/sheets/cells';
import type { SheetRow } from '@/exchange/sheets/layout';

const DISCOUNT = '(disc?|discount|छूट)';

export const DISCOUNT_HEADINGS = {
  discount: [
    anyHeading(
      `((sales?|item|own) )?${DISCOUNT}( (in )?(%|percent|percentage|amount|amt))?`,
      `% ${DISCOUNT}`,
    ),
  ],
  discountType: [anyHeading(`((sales?|item) )?${DISCOUNT} type`)],
};

interface Priced {
  name: string;
  pricePaise: number;
  /** The MRP or the regular price, where the price is not that itself. */
  fullPaise: number | null;
}

/** A discount in rupees comes off the price, since a product keeps only a percent. */
export function withDiscount(
  row: SheetRow<keyof typeof DISCOUNT_HEADINGS>,
  { name, pricePaise, fullPaise }: Priced,
  ask: Ask,
): { pricePaise: number; discountBp: number | null } {
  const figure = row.optional('discount', (cell) =>
    meansEmpty(cell) ? null : readAmount(String(cell).replace('%', '')),
  );
  if (!figure) return { pricePaise, discountBp: figure };
  const [cell, type] = [row.read('discount', (value) => value)!, row.read('discountType', headingKey) ?? ''];
  const words = `${type} ${row.heading('discount')} ${cell}`;
  const isPercent =
    /%|percent/.test(words) && !/amount|amt|flat/.test(type) && !/₹|\brs\b/i.test(String(cell));
  const inRupees = !isPercent && /amount|amt|flat|₹|\brs\b/i.test(words);
  const lessPercent = (paise: number) => scale(paise, Math.max(0, HUNDRED_PERCENT - figure), HUNDRED_PERCENT);
  // A list that shows the full price too is saying how much the customer saves.
  if (fullPaise && fullPaise > pricePaise && !type) return { pricePaise, discountBp: null };

  const isSure = (isPercent || inRupees) && (type !== '' || /^(sales?|own) /.test(row.heading('discount')));
  const sure = isPercent ? 'percentOff' : 'rupeesOff';
  const answer = isSure
    ? sure
    : ask('discount', () => {
        const readings: Reading<'discount'>[] = [
          { answer: 'percentOff', example: moneyExample(name, lessPercent(pricePaise)) },
          { answer: 'rupeesOff', example: moneyExample(name, Math.max(0, pricePaise - figure)) },
          { answer: 'alreadyOff', example: moneyExample(name, pricePaise) },
        ];
        const impossible = isPercent
          ? 'rupeesOff'
          : inRupees || figure > HUNDRED_PERCENT
            ? 'percentOff'
            : null;
        return { about: String(cell), readings: readings.filter((one) => one.answer !== impossible) };
      });
  if (answer === null) throw new AppError('rowAwaitsAnswer');
  if (answer === 'alreadyOff') return { pricePaise, discountBp: null };
  // One answer serves the whole column, but a cell that says 5% or ₹5 means that.
  const takesPercent = isPercent || (!inRupees && answer === 'percentOff');
  const taken = row.optional('discount', () => {
    if (takesPercent) return { pricePaise, discountBp: checkPercent(figure) };
    if (figure > pricePaise) throw new AppError('lineDiscountTooLarge');
    return { pricePaise: pricePaise - figure, discountBp: 0 };
  });
  return taken ?? { pricePaise, discountBp: null };
}
