// Which details typed on a bill belong in the customer's or the product's record too, and which have been
// corrected in that record since the bill was written.
import { isGstinCorrection } from '@/domain/gst/gst-return';
import { looksMistyped, stateOfGstin } from '@/domain/gst/gstin';
import { nameKey, type Customer, type CustomerTerms, type TypedBuyer } from '@/domain/parties/customer';
import {
  detailKey,
  PRINTED_DETAILS,
  wasReplaced,
  type FormerDetails,
  type PrintedDetail,
} from '@/domain/parties/former-details';
import type { Product } from '@/domain/products/product';
import { buyerOf, type Buyer, type Draft, type DraftLine } from './bill';

export interface DetailChange {
  /** The customer or the product. */
  subject: { id: string; name: string };
  field: PrintedDetail | 'hsn' | 'gstBp';
  /** As the record has it. */
  from: string;
  to: string;
  /** Plainly a correction, so the owner is not asked. */
  plain: boolean;
}

export const changeKey = ({
  subject,
  field,
  to,
}: {
  subject: { id: string };
  field: DetailChange['field'] | keyof CustomerTerms;
  to: string;
}) => `${subject.id}:${detailKey(field, to)}`;

export const isAgreed = (change: DetailChange, { remember }: Pick<Draft, 'remember'>): boolean =>
  remember?.[changeKey(change)] ?? change.plain;

export const isOpenQuestion = (change: DetailChange, { remember }: Pick<Draft, 'remember'>): boolean =>
  !change.plain && remember?.[changeKey(change)] === undefined;

export function printedDetails(buyer: Buyer): Record<PrintedDetail, string> {
  const { customerName, customerPhone, customerGstin, customerAddress } = buyer;
  return { name: customerName, phone: customerPhone, gstin: customerGstin, address: customerAddress };
}

/** The answers of a copy whose buyer is as an earlier document had them, and so says nothing new. */
export function nothingToRemember(draft: Draft): Draft['remember'] {
  const { customerId: id } = draft;
  if (!id) return undefined;
  const copied = { ...printedDetails(draft), creditDays: String(draft.creditDays), sez: String(draft.sez) };
  return Object.fromEntries(
    ([...PRINTED_DETAILS, 'creditDays', 'sez'] as const).map((field) => [
      changeKey({ subject: { id }, field, to: copied[field] }),
      false,
    ]),
  );
}

/** The answers once the owner has said that `name` is the right spelling of the buyer's. */
export function withRespelling(
  { customerName, remember }: Pick<Draft, 'customerName' | 'remember'>,
  customer: Customer,
  name: string,
): Draft['remember'] {
  const keyOf = (to: string) => changeKey({ subject: customer, field: 'name', to });
  // On a bill that was moved to this customer, the name is someone else's.
  const isTheirs =
    nameKey(customerName) === nameKey(customer.name) || remember?.[keyOf(customerName)] === true;
  return { ...remember, [keyOf(name)]: isTheirs };
}

/** `earlier` is the same customer on the document that is being put right, if there is one. */
export function customerChanges(
  customer: Customer & { former: FormerDetails },
  draft: Buyer & Pick<Draft, 'remember'>,
  earlier: Buyer | null,
): DetailChange[] {
  const [typed, was] = [printedDetails(draft), earlier && printedDetails(earlier)];
  const change = (field: PrintedDetail): DetailChange => {
    const [from, to] = [customer[field], typed[field]];
    const correctsPhone = field === 'phone' && was?.phone === from;
    const correctsGstin = field === 'gstin' && to !== '' && looksMistyped(from) && !looksMistyped(to);
    return { subject: customer, field, from, to, plain: from === '' || correctsPhone || correctsGstin };
  };
  const renamed = typed.name !== customer.name && isAgreed(change('name'), draft);
  // A bill that was moved to this customer still prints someone else's details.
  const namesThem =
    nameKey(typed.name) === nameKey(customer.name) || detailKey('name', typed.name) in customer.former;
  if (!renamed && !namesThem) return [];
  return PRINTED_DETAILS.filter((field) => {
    if (field === 'name') return renamed;
    if (typed[field] === customer[field] || typed[field] === was?.[field]) return false;
    // A detail that is left off a bill is still true, but a GSTIN that is taken off may never have been theirs.
    return typed[field] !== '' || (field === 'gstin' && was?.gstin === customer.gstin);
  }).map(change);
}

/** The code and the rate of a line, where they differ from its `earlier` version's and from the product's. */
export function productChanges(product: Product, line: DraftLine, earlier: DraftLine): DetailChange[] {
  return (['hsn', 'gstBp'] as const).flatMap((field) => {
    const [from = '', to = '', was] = [product, line, earlier].map((item) => String(item[field] ?? ''));
    if (to === '' || to === was || to === from) return [];
    // More digits of the same code only say it more exactly.
    return { subject: product, field, from, to, plain: field === 'hsn' ? to.startsWith(from) : from === '' };
  });
}

/** The draft's buyer, with whatever has been corrected in the customer's record from the time `since`. */
export function correctedBuyer(
  draft: TypedBuyer,
  customer: Customer & { former: FormerDetails },
  since: number,
): TypedBuyer {
  const printed = printedDetails(draft);
  const present = (field: PrintedDetail) =>
    wasReplaced(customer.former, field, printed[field], since) ? customer[field] : printed[field];
  if (nameKey(present('name')) !== nameKey(customer.name))
    return { ...buyerOf(draft), placeOfSupply: draft.placeOfSupply, sez: draft.sez };
  const gstin = isGstinCorrection(printed.gstin, customer.gstin) ? customer.gstin : present('gstin');
  const followedGstin = gstin !== printed.gstin && draft.placeOfSupply === stateOfGstin(printed.gstin);
  const sezChanged = gstin !== printed.gstin || wasReplaced(customer.former, 'sez', String(draft.sez), since);
  return {
    customerName: present('name'),
    customerPhone: present('phone'),
    customerGstin: gstin,
    customerAddress: present('address'),
    placeOfSupply: followedGstin ? null : draft.placeOfSupply,
    sez: gstin === customer.gstin && sezChanged ? customer.sez : draft.sez,
  };
}
