import { z } from 'zod';
import type { DraftLine } from './bill';
import { gstinField, hsnField, lineField, linesField, percentField, phoneField, quantityField, stateField } from './fields';
import { formatForTyping, formatQuantity } from './format';
import { MAX_LENGTH } from './limits';
import { itemForm, itemFormOf } from './product';

export const buyerForm = z.object({
  customerName: lineField(MAX_LENGTH.customerName),
  customerPhone: phoneField,
  customerGstin: gstinField,
  customerAddress: linesField(MAX_LENGTH.address),
  placeOfSupply: stateField,
});

export const lineForm = itemForm.extend({ qtyMilli: quantityField, discountBp: percentField });

export type LineForm = z.input<typeof lineForm>;

export function lineFormOf(line: DraftLine): LineForm {
  return {
    ...itemFormOf(line),
    qtyMilli: formatQuantity(line.qtyMilli),
    discountBp: line.discountBp ? formatForTyping(line.discountBp) : '',
  };
}

/** What may be put right on any bill, since no amount moves. There is one code for each line. */
export const correctionForm = z.object({ customerGstin: gstinField, codes: z.array(z.object({ hsn: hsnField })) });

export type Correction = z.output<typeof correctionForm>;
