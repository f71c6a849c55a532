import { z } from 'zod';
import { RUPEE } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import {
  amountField,
  dayField,
  lineField,
  linesField,
  nameField,
  optionalField,
  percentField,
  phoneField,
  refuse,
} from '@/domain/base/fields';
import { formatForTyping, formatQuantity } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { parseAmount, parsePercent, parseQuantity } from '@/domain/base/typed-numbers';
import { buyerGstinField, hsnField, stateField } from '@/domain/gst/fields';
import { formatMeasure, parseMeasure } from '@/domain/products/measure';
import type { Product } from '@/domain/products/product';
import { BLANK_ITEM_FORM, itemForm, itemFormOf } from '@/domain/products/product-form';
import { isSameUnit } from '@/domain/products/units';
import { packOf } from '@/domain/stock/packs';
import { netOf, type Discount } from '@/domain/totals';
import type { DraftLine } from './bill';
import { withChargesTaxed } from './charges';
import { measuredItemOf, type TaxMode } from './draft';
import { creditDaysField } from './due-date-form';
import { KINDS } from './kinds';

export const buyerForm = z.object({
  customerName: lineField(MAX_LENGTH.customerName),
  customerPhone: phoneField,
  customerGstin: buyerGstinField,
  customerAddress: linesField(MAX_LENGTH.address),
  placeOfSupply: stateField,
  sez: z.boolean(),
});

export const debtorForm = buyerForm.extend({ customerName: nameField(MAX_LENGTH.customerName) });

export const namedBuyerForm = buyerForm.superRefine((buyer, context) => {
  if (!buyer.customerName) refuse(context, 'customerName', 'required');
  if (!buyer.customerAddress) refuse(context, 'customerAddress', 'required');
});

export const detailsForm = z.object({
  kind: z.enum(KINDS),
  gstInclusive: z.boolean(),
  placeOfSupply: stateField,
  notes: linesField(MAX_LENGTH.notes),
  date: dayField,
  poNumber: lineField(MAX_LENGTH.poNumber),
  creditDays: creditDaysField,
  shipTo: linesField(MAX_LENGTH.address),
  supplierNumber: lineField(MAX_LENGTH.supplierNumber),
  supplierTotal: optionalField(parseAmount, null),
});

export type DetailsForm = z.input<typeof detailsForm>;

export const chargeForm = z.object({ name: nameField(MAX_LENGTH.itemName), ratePaise: amountField });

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

/**
 * A line may be only an amount, so its name can be blank. On a purchase it may be in packs of its `unit`, and `asSold`
 * is then how a new product is sold.
 */
export function lineForm(bill: TaxMode) {
  return itemForm
    .extend({
      name: lineField(MAX_LENGTH.itemName),
      measure: z.string(),
      discountBp: percentField,
      discountPaise: optionalField(parseAmount, 0),
      note: lineField(MAX_LENGTH.lineNote),
      inPacks: z.boolean(),
      packUnit: lineField(MAX_LENGTH.unit),
      packSize: z.string(),
      sellingPaise: optionalField(parseAmount, null),
    })
    .superRefine(({ measure, inPacks, packUnit, packSize, ...line }, context) => {
      // A price or a unit that was refused has its own message.
      if (typeof line.unit !== 'string' || typeof packUnit !== 'string') return;
      if (inPacks) {
        if (!packUnit || isSameUnit(packUnit, line.unit)) refuse(context, 'packUnit', 'packUnitInvalid');
        const size = attempt(() => parseQuantity(packSize));
        if (size instanceof AppError) refuse(context, 'packSize', size.code, size.params);
      }
      const item = {
        ...line,
        unit: inPacks ? packUnit : line.unit,
        ratePaise: typeof line.ratePaise === 'number' ? line.ratePaise : RUPEE,
      };
      const refusal = attempt(() => parseMeasure(measure, measuredItemOf(item, bill)));
      if (refusal instanceof AppError) refuse(context, 'measure', refusal.code, refusal.params);
    })
    .transform(({ measure, inPacks, packUnit, packSize, sellingPaise, ...typed }, context) => {
      const item = {
        ...typed,
        unit: inPacks ? packUnit : typed.unit,
        packMilli: inPacks ? parseQuantity(packSize) : null,
      };
      const line = { ...item, ...parseMeasure(measure, measuredItemOf(item, bill)) };
      const net = attempt(() => netOf(line));
      if (net instanceof AppError && net.code === 'lineDiscountTooLarge')
        refuse(context, 'discountPaise', net.code);
      return { ...line, asSold: { unit: typed.unit, ratePaise: sellingPaise } };
    });
}

export type LineForm = z.input<ReturnType<typeof lineForm>>;

const UNPACKED = { inPacks: false, packUnit: '', packSize: '', sellingPaise: '' };

export function blankLineForm(name: string): LineForm {
  return { ...BLANK_ITEM_FORM, ...UNPACKED, name, measure: '1', discountBp: '', discountPaise: '', note: '' };
}

/** The pack that the line is in, or else the product's usual one, ready to be turned on. */
function packFormOf(line: DraftLine, product: Product): Partial<LineForm> {
  const inPacks = !isSameUnit(line.unit, product.unit);
  const packMilli = inPacks ? (line.packMilli ?? packOf(line.unit, product)) : product.packMilli;
  return {
    unit: product.unit,
    inPacks,
    packUnit: inPacks ? line.unit : product.packUnit,
    packSize: packMilli ? formatQuantity(packMilli) : '',
    ...(line.ratePaise === 0 && { ratePaise: '' }),
  };
}

/** `bought` is the line's product, on a purchase. */
export function lineFormOf(line: DraftLine, bought?: Product): LineForm {
  return {
    ...itemFormOf(line),
    ...UNPACKED,
    ...(bought && packFormOf(line, bought)),
    measure: formatMeasure(line),
    discountBp: line.discountBp ? formatForTyping(line.discountBp) : '',
    discountPaise: line.discountPaise ? formatForTyping(line.discountPaise) : '',
    note: line.note,
  };
}

/** What may be put right on any bill, since no amount moves. There is one code for each line. */
export const correctionForm = z.object({
  customerGstin: buyerGstinField,
  codes: z.array(z.object({ hsn: hsnField })),
});

export type Correction = z.output<typeof correctionForm>;

export function withCodes<Line extends DraftLine>(lines: Line[], codes: Correction['codes']): Line[] {
  return withChargesTaxed(lines.map((line, index) => ({ ...line, hsn: codes[index]?.hsn ?? line.hsn })));
}
