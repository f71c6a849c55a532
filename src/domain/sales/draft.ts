import { ONE_UNIT } from '@/domain/base/amounts';
import { dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { appearanceOf, chargesGst, sellerOf, type Business } from '@/domain/business/business';
import { unpaid } from '@/domain/money/payments';
import type { MeasuredItem } from '@/domain/products/measure';
import { DEFAULT_UNIT, itemOf, type Item, type Product } from '@/domain/products/product';
import { purchaseTaxing, withSupplierTotal } from '@/domain/purchases/purchase';
import { computeTotals, grossOf } from '@/domain/totals';
import {
  buyerOf,
  hasOrder,
  NO_BUYER,
  NO_ORDER,
  orderOf,
  type Bill,
  type BillLine,
  type Draft,
  type DraftLine,
  type SupplierBill,
} from './bill';
import { isItem, withChargesTaxed } from './charges';
import { isPayable, isWithSupplier, type Kind } from './kinds';
import { chosenPlace, placeOfSupplyOf } from './place-of-supply';

export function blankDraft(id: string, business: Business, kind: Kind = 'bill'): Draft {
  return {
    id,
    kind,
    parentId: null,
    customerId: null,
    date: null,
    ...NO_BUYER,
    ...NO_ORDER,
    placeOfSupply: null,
    sez: false,
    // A cost leaves out GST only where it can be claimed, and a purchase's lines start at their cost.
    gstInclusive: isWithSupplier({ kind }) ? !chargesGst(business) : business.gstInclusiveDefault,
    discount: { type: 'none' },
    notes: '',
    lines: [],
  };
}

export function lineFor(item: Item, productId: string | null): DraftLine {
  return {
    ...itemOf(item),
    productId,
    qtyMilli: ONE_UNIT,
    discountBp: 0,
    discountPaise: 0,
    worthPaise: null,
    note: '',
    isCharge: false,
  };
}

/** A product's line on a sale, with its own discount. */
export function lineToSell(product: Product): DraftLine {
  return { ...lineFor(product, product.id), discountBp: product.discountBp };
}

/** Pricing gives it the main item's GST rate and code. */
export function chargeFor(charge: Pick<Item, 'name' | 'ratePaise'>): DraftLine {
  const item = { ...charge, unit: DEFAULT_UNIT, gstBp: null, hsn: '', fixedInclusive: null };
  return { ...lineFor(item, null), isCharge: true };
}

function draftLineOf(line: DraftLine): DraftLine {
  const { productId, qtyMilli, discountBp, discountPaise, worthPaise, note, isCharge } = line;
  const packMilli = line.packMilli ?? null;
  return {
    ...itemOf(line),
    productId,
    qtyMilli,
    discountBp,
    discountPaise,
    worthPaise,
    note,
    isCharge,
    packMilli,
  };
}

const supplierBillOf = ({ supplierNumber = '', supplierTotal = null }: SupplierBill) => ({
  supplierNumber,
  supplierTotal,
});

/** The bill back in the editor, to be revised. */
export function draftOf(bill: Bill): Draft {
  const { id, kind, parentId, customerId, date, gstInclusive, discount, notes } = bill;
  const placeOfSupply = isWithSupplier(bill) ? null : chosenPlace(bill, bill.seller);
  return {
    id,
    kind,
    parentId,
    customerId,
    date,
    ...buyerOf(bill),
    ...orderOf(bill),
    ...(isWithSupplier(bill) && supplierBillOf(bill)),
    placeOfSupply,
    sez: bill.sez,
    gstInclusive,
    discount,
    notes,
    lines: bill.lines.map(draftLineOf),
  };
}

export function duplicateOf(bill: Bill, id: string): Draft {
  return { ...draftOf(bill), id, date: null, parentId: null };
}

export function isInclusive(line: DraftLine, draft: Pick<Draft, 'gstInclusive'>): boolean {
  return line.worthPaise !== null || (line.fixedInclusive ?? draft.gstInclusive);
}

/** How a bill taxes its lines. */
export type TaxMode = Pick<Draft, 'gstInclusive'> & { taxed: boolean };

export function measuredItemOf(item: Item, { taxed, gstInclusive }: TaxMode): MeasuredItem {
  const extra = taxed && !(item.fixedInclusive ?? gstInclusive);
  return { unit: item.unit, ratePaise: item.ratePaise, extraGstBp: extra ? (item.gstBp ?? 0) : 0 };
}

/** Whether the draft's lines bear GST, and under which heads. */
export function taxingOf(draft: Draft, business: Business) {
  if (isWithSupplier(draft)) return purchaseTaxing(draft, business);
  const taxed = chargesGst(business);
  const placeOfSupply = placeOfSupplyOf(draft, business);
  const sez = draft.sez && taxed && draft.customerGstin !== '';
  const interState = sez || (placeOfSupply !== null && placeOfSupply !== business.stateCode);
  return { taxed, placeOfSupply, sez, interState };
}

/** The draft with its figures and its seller: what a preview shows, and what saving stores. */
export function priceDraft(draft: Draft, business: Business, now: number): Bill {
  const { taxed, placeOfSupply, sez, interState } = taxingOf(draft, business);
  const rounded = business.roundToRupee;
  if (!draft.lines.some(isItem)) throw new AppError('noLines');
  const lines = withChargesTaxed(draft.lines).map((line) => ({
    ...draftLineOf(line),
    gstBp: taxed ? line.gstBp : null,
    inclusive: isInclusive(line, draft),
  }));
  const { lines: taxParts, ...summed } = computeTotals({
    interState,
    rounded,
    discount: draft.discount,
    lines: lines.map((line) => ({ ...line, gstBp: line.gstBp ?? 0 })),
  });
  const totals = withSupplierTotal(summed, draft.supplierTotal);
  return {
    ...draft,
    ...supplierBillOf(draft),
    ...totals,
    ...unpaid(isPayable(draft) ? totals.grandTotal : 0),
    businessId: business.id,
    status: 'draft',
    number: null,
    date: draft.date ?? dayInIndia(now),
    issuedAt: now,
    seller: sellerOf(business),
    ...appearanceOf(business),
    placeOfSupply,
    sez,
    interState,
    rounded,
    against: null,
    revision: 0,
    lines: lines.map((line, index): BillLine => ({
      ...line,
      gross: grossOf(line),
      returnOf: null,
      spoiled: false,
      ...taxParts[index]!,
    })),
  };
}

/** It has no line, note, buyer or order, and nothing is cooking for it, so discarding it loses nothing. */
export function isBlank(draft: Draft): boolean {
  return (
    draft.lines.length === 0 &&
    !draft.sentToKitchen?.length &&
    !draft.notes &&
    !hasOrder(draft) &&
    !draft.supplierNumber &&
    !Object.values(buyerOf(draft)).some(Boolean)
  );
}

export function sameDraft(one: Draft, other: Draft): boolean {
  const essence = (draft: Draft) => {
    const { kind, date, placeOfSupply, gstInclusive, discount, notes, lines } = draft;
    return JSON.stringify([
      kind,
      draft.customerId,
      buyerOf(draft),
      orderOf(draft),
      supplierBillOf(draft),
      draft.sez,
      date,
      placeOfSupply,
      gstInclusive,
      discount,
      notes,
      lines.map(draftLineOf),
    ]);
  };
  return essence(one) === essence(other);
}

/** A sheet of the editor, with what has been typed in it and is not on the draft yet. */
export interface OpenSheet {
  name: 'customer' | 'discount' | 'details' | 'newItem' | 'line' | 'charge';
  /** For a line, its position. */
  index?: number;
  /** For a new item that was scanned. */
  barcode?: string;
  typed: Record<string, unknown>;
}
