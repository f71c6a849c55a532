// What is typed about stock: on the product form, and for a count, a loss or a cost.
import { z } from 'zod';
import { formatDayFirst, type Day } from '@/domain/base/dates';
import { AppError, attempt } from '@/domain/base/errors';
import { dayField, lineField, optionalField, parsedField, refuse, requiredField } from '@/domain/base/fields';
import { formatForTyping, formatQuantity } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { latinDigits } from '@/domain/base/text';
import { parseAmount, parseQuantity } from '@/domain/base/typed-numbers';
import { productForm } from '@/domain/products/product-form';
import { isSameUnit } from '@/domain/products/units';
import { costOf, type Stock, type StockNote } from './stock';

/** A quantity that may be zero. */
export function parseCount(text: string): number {
  if (/^(0+\.?0*|\.0+)$/.test(latinDigits(text).trim())) return 0;
  const qtyMilli = attempt(() => parseQuantity(text));
  if (!(qtyMilli instanceof AppError)) return qtyMilli;
  throw qtyMilli.code === 'quantityInvalid' ? new AppError('countInvalid') : qtyMilli;
}

function parseCost(text: string): number {
  const paise = parseAmount(text);
  if (paise === 0) throw new AppError('amountInvalid');
  return paise;
}

const quantityText = (qtyMilli: number | null) =>
  qtyMilli === null ? '' : `${qtyMilli < 0 ? '-' : ''}${formatQuantity(qtyMilli)}`;

export type StockFields = ReturnType<typeof stockFieldsOf>;

export function stockFieldsOf(stock: Stock | null) {
  const cost = stock && costOf(stock);
  return {
    inStock: quantityText(stock?.inStock ?? null),
    costPaise: cost === null ? '' : formatForTyping(cost),
    warnAt: quantityText(stock?.warnAt ?? null),
    packUnit: stock?.packUnit ?? '',
    packMilli: quantityText(stock?.packMilli ?? null),
  };
}

/**
 * Gives undefined while it says what was `shown`, and null once it is cleared. What was shown is never saved: it may
 * be a stock below zero, or a rounded cost.
 */
function changedField(shown: string, parse: (text: string) => number | null) {
  const read = (text: string) => (text.trim() === '' ? null : parse(text));
  return parsedField((text) => {
    if (text.trim() === shown) return undefined;
    const value = read(text);
    return value === attempt(() => read(shown)) ? undefined : value;
  });
}

/** The product form, whose stock fields began as `shown`. */
export const stockedProductForm = (shown: StockFields) =>
  productForm
    .extend({
      inStock: changedField(shown.inStock, parseCount),
      costPaise: changedField(shown.costPaise, (text) => parseAmount(text) || null),
      warnAt: optionalField<number | null>(parseCount, null),
      packUnit: lineField(MAX_LENGTH.unit),
      packMilli: optionalField<number | null>(parseQuantity, null),
    })
    .superRefine(({ unit, packUnit, packMilli }, context) => {
      if (packUnit === '' && packMilli !== null) refuse(context, 'packUnit', 'required');
      if (packUnit !== '' && packMilli === null) refuse(context, 'packMilli', 'required');
      // A pack that was left alone may be out of view, and is dropped when the unit becomes the same.
      if (
        packUnit &&
        packUnit !== shown.packUnit &&
        typeof unit === 'string' &&
        typeof packUnit === 'string' &&
        isSameUnit(unit, packUnit)
      )
        refuse(context, 'packUnit', 'packSameUnit', { unit });
    });

export type StockedProductForm = z.input<ReturnType<typeof stockedProductForm>>;
export type StockedProductInput = z.output<ReturnType<typeof stockedProductForm>>;

const PARSERS = { count: parseCount, loss: parseQuantity, cost: parseCost };

export const stockNoteForm = (kind: StockNote['kind']) =>
  z.object({ figure: requiredField(PARSERS[kind]), date: dayField, note: lineField(MAX_LENGTH.lineNote) });

export function stockNoteFormOf(saved: StockNote | undefined, today: Day) {
  if (!saved) return { figure: '', date: formatDayFirst(today), note: '' };
  const { kind, figure, date, note } = saved;
  const typed = kind === 'cost' ? formatForTyping(figure ?? 0) : quantityText(figure);
  return { figure: typed, date: formatDayFirst(date), note };
}

export const shelfCountForm = z.object({ qtyMilli: requiredField(parseCount) });
