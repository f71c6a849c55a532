import { z } from 'zod';
import { RUPEE } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import {
  dayField,
  lineField,
  linesField,
  nameField,
  percentField,
  phoneField,
  refuse,
} from '@/domain/base/fields';
import { formatForTyping } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { parseAmount, parsePercent } from '@/domain/base/typed-numbers';
import { gstinField, hsnField, stateField } from '@/domain/gst/fields';
import { formatMeasure, parseMeasure } from '@/domain/products/measure';
import { itemForm, itemFormOf } from '@/domain/products/product';
import type { Discount } from '@/domain/totals';
import type { DraftLine } from './bill';
import { measuredItemOf, type TaxMode } from './draft';

export const buyerForm = z.object({
  customerName: lineField(MAX_LENGTH.customerName),
  customerPhone: phoneField,
  customerGstin: gstinField,
  customerAddress: linesField(MAX_LENGTH.address),
  placeOfSupply: stateField,
});

export const debtorForm = buyerForm.extend({ customerName: nameField(MAX_LENGTH.customerName) });

export const namedBuyerForm = buyerForm.superRefine((buyer, context) => {
  if (!buyer.customerName) refuse(context, 'customerName', 'required');
  if (!buyer.customerAddress) refuse(context, 'customerAddress', 'required');
});

export const detailsForm = z.object({
  isEstimate: z.boolean(),
  gstInclusive: z.boolean(),
  placeOfSupply: stateField,
  notes: linesField(MAX_LENGTH.notes),
  date: dayField,
});

export const discountForm = z
  .object({ type: z.enum(['percent', 'amount']), value: z.string() })
  .transform(({ type, value }, context): Discount => {
    const figure = attempt(() =>
      value.trim() === '' ? 0 : type === 'percent' ? parsePercent(value) : parseAmount(value),
    );
    if (figure instanceof AppError) {
      refuse(context, 'value', figure.code);
      return z.NEVER;
    }
    if (figure === 0) return { type: 'none' };
    return type === 'percent' ? { type, basisPoints: figure } : { type, paise: figure };
  });

export function discountFormOf(discount: Discount): z.input<typeof discountForm> {
  if (discount.type === 'none') return { type: 'percent', value: '' };
  return {
    type: discount.type,
    value: formatForTyping(discount.type === 'percent' ? discount.basisPoints : discount.paise),
  };
}

/** A line may be only an amount, so its name can be blank. */
export function lineForm(bill: TaxMode) {
  return itemForm
    .extend({
      name: lineField(MAX_LENGTH.itemName),
      measure: z.string(),
      discountBp: percentField,
    })
    .superRefine(({ measure, ...line }, context) => {
      // A price or a unit that was refused has its own message.
      if (typeof line.unit !== 'string') return;
      const item = { ...line, ratePaise: typeof line.ratePaise === 'number' ? line.ratePaise : RUPEE };
      const refusal = attempt(() => parseMeasure(measure, measuredItemOf(item, bill)));
      if (refusal instanceof AppError) refuse(context, 'measure', refusal.code, refusal.params);
    })
    .transform(({ measure, ...line }) => ({ ...line, ...parseMeasure(measure, measuredItemOf(line, bill)) }));
}

export type LineForm = z.input<ReturnType<typeof lineForm>>;

export function lineFormOf(line: DraftLine): LineForm {
  return {
    ...itemFormOf(line),
    measure: formatMeasure(line),
    discountBp: line.discountBp ? formatForTyping(line.discountBp) : '',
  };
}

/** What may be put right on any bill, since no amount moves. There is one code for each line. */
export const correctionForm = z.object({
  customerGstin: gstinField,
  codes: z.array(z.object({ hsn: hsnField })),
});

export type Correction = z.output<typeof correctionForm>;

export function withCodes<Line extends DraftLine>(lines: Line[], codes: Correction['codes']): Line[] {
  return lines.map((line, index) => ({ ...line, hsn: codes[index]?.hsn ?? line.hsn }));
}
