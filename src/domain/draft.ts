import { buyerOf, NO_BUYER, type Bill, type BillLine, type Draft, type DraftLine } from './bill';
import { chargesGst, sellerOf, type Company } from './company';
import { dayInIndia } from './dates';
import type { Measured } from './measure';
import { ONE_UNIT } from './money';
import type { Kind } from './numbering';
import { unpaid } from './payments';
import { itemOf, type Item } from './product';
import { computeTotals, grossOf } from './totals';

export function blankDraft(id: string, company: Company, kind: Kind = 'bill'): Draft {
  return {
    id,
    kind,
    parentId: null,
    customerId: null,
    date: null,
    ...NO_BUYER,
    placeOfSupply: null,
    gstInclusive: company.gstInclusiveDefault,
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
  const placeOfSupply = bill.interState ? bill.placeOfSupply : null;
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
export type Taxing = Pick<Draft, 'gstInclusive'> & { taxed: boolean };

export function measuredOn(item: Item, { taxed, gstInclusive }: Taxing): Measured {
  const extra = taxed && !(item.fixedInclusive ?? gstInclusive);
  return { unit: item.unit, ratePaise: item.ratePaise, extraGstBp: extra ? (item.gstBp ?? 0) : 0 };
}

/** The draft with its figures and its seller: what a preview shows, and what saving stores. */
export function priceDraft(draft: Draft, company: Company, now: number): Bill {
  const taxed = chargesGst(company);
  const placeOfSupply = company.gstin ? (draft.placeOfSupply ?? company.stateCode) : null;
  const interState = placeOfSupply !== null && placeOfSupply !== company.stateCode;
  const rounded = company.roundToRupee;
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
    ...unpaid(draft.kind === 'bill' ? totals.grandTotal : 0),
    companyId: company.id,
    status: 'draft',
    number: null,
    date: draft.date ?? dayInIndia(now),
    issuedAt: now,
    seller: sellerOf(company),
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

/** Nothing has been entered that would be missed. */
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
