import { ONE_UNIT } from '@/domain/base/amounts';
import { dayInIndia } from '@/domain/base/dates';
import { appearanceOf, chargesGst, sellerOf, type Business } from '@/domain/business/business';
import { unpaid } from '@/domain/money/payments';
import type { MeasuredItem } from '@/domain/products/measure';
import { itemOf, type Item } from '@/domain/products/product';
import { computeTotals, grossOf } from '@/domain/totals';
import { buyerOf, NO_BUYER, type Bill, type BillLine, type Draft, type DraftLine } from './bill';
import { isPayable, type Kind } from './kinds';
import { chosenPlace, placeOfSupplyOf } from './place-of-supply';

export function blankDraft(id: string, business: Business, kind: Kind = 'bill'): Draft {
  return {
    id,
    kind,
    parentId: null,
    customerId: null,
    date: null,
    ...NO_BUYER,
    placeOfSupply: null,
    gstInclusive: business.gstInclusiveDefault,
    discount: { type: 'none' },
    notes: '',
    lines: [],
  };
}

export function lineFor(item: Item, productId: string | null): DraftLine {
  return { ...itemOf(item), productId, qtyMilli: ONE_UNIT, discountBp: 0, worthPaise: null };
}

function draftLineOf(line: DraftLine): DraftLine {
  const { productId, qtyMilli, discountBp, worthPaise } = line;
  return { ...itemOf(line), productId, qtyMilli, discountBp, worthPaise };
}

/** The bill back in the editor, to be revised. */
export function draftOf(bill: Bill): Draft {
  const { id, kind, parentId, customerId, date, gstInclusive, discount, notes } = bill;
  const placeOfSupply = chosenPlace(bill, bill.seller);
  return {
    id,
    kind,
    parentId,
    customerId,
    date,
    ...buyerOf(bill),
    placeOfSupply,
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

/** The draft with its figures and its seller: what a preview shows, and what saving stores. */
export function priceDraft(draft: Draft, business: Business, now: number): Bill {
  const taxed = chargesGst(business);
  const placeOfSupply = placeOfSupplyOf(draft, business);
  const interState = placeOfSupply !== null && placeOfSupply !== business.stateCode;
  const rounded = business.roundToRupee;
  const lines = draft.lines.map((line) => ({
    ...draftLineOf(line),
    gstBp: taxed ? line.gstBp : null,
    inclusive: isInclusive(line, draft),
  }));
  const { lines: taxParts, ...totals } = computeTotals({
    interState,
    rounded,
    discount: draft.discount,
    lines: lines.map((line) => ({ ...line, gstBp: line.gstBp ?? 0 })),
  });
  return {
    ...draft,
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
    interState,
    rounded,
    against: null,
    revision: 0,
    lines: lines.map((line, index): BillLine => ({
      ...line,
      gross: grossOf(line),
      returnOf: null,
      ...taxParts[index]!,
    })),
  };
}

/** It has no line, no note and no buyer, so discarding it loses nothing. */
export function isBlank(draft: Draft): boolean {
  return draft.lines.length === 0 && !draft.notes && !Object.values(buyerOf(draft)).some(Boolean);
}

export function sameDraft(one: Draft, other: Draft): boolean {
  const essence = (draft: Draft) => {
    const { kind, date, placeOfSupply, gstInclusive, discount, notes, lines } = draft;
    return JSON.stringify([
      kind,
      draft.customerId,
      buyerOf(draft),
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
  name: 'customer' | 'discount' | 'details' | 'newItem' | 'line';
  /** For a line, its position. */
  index?: number;
  /** For a new item that was scanned. */
  barcode?: string;
  typed: Record<string, unknown>;
}
