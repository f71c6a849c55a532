import { distance } from 'fastest-levenshtein';
import { z } from 'zod';
import type { Day } from '@/domain/base/dates';
import { linesField, nameField, optionalField, phoneField } from '@/domain/base/fields';
import { formatForTyping } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { searchKey } from '@/domain/base/text';
import { parseAmount } from '@/domain/base/typed-numbers';
import { gstinField } from '@/domain/gst/fields';
import { stateOfGstin } from '@/domain/gst/gstin';
import type { Buyer, Draft } from '@/domain/sales/bill';

export interface CustomerDetails {
  name: string;
  phone: string;
  gstin: string;
  address: string;
  /** What they owed before their first bill here. Negative for an advance. */
  opening: number;
}

export interface Customer extends CustomerDetails {
  id: string;
  businessId: string;
  /** What they owe. Negative for an advance. */
  balance: number;
  dueSince: Day | null;
}

export const customerForm = z
  .object({
    name: nameField(MAX_LENGTH.customerName),
    phone: phoneField,
    gstin: gstinField,
    address: linesField(MAX_LENGTH.address),
    opening: optionalField(parseAmount, 0),
    openingIsAdvance: z.boolean(),
  })
  .transform(({ opening, openingIsAdvance, ...rest }): CustomerDetails => ({
    ...rest,
    opening: openingIsAdvance ? 0 - opening : opening,
  }));

export const BLANK_CUSTOMER: CustomerDetails = { name: '', phone: '', gstin: '', address: '', opening: 0 };

export function customerFormOf({
  name,
  phone,
  gstin,
  address,
  opening,
}: CustomerDetails): z.input<typeof customerForm> {
  return {
    name,
    phone,
    gstin,
    address,
    opening: opening ? formatForTyping(opening) : '',
    openingIsAdvance: opening < 0,
  };
}

export function withBlanksFilled(
  known: Customer,
  more: Pick<Customer, 'phone' | 'gstin' | 'address'>,
): Customer {
  return {
    ...known,
    phone: known.phone || more.phone,
    gstin: known.gstin || more.gstin,
    address: known.address || more.address,
  };
}

export type TypedBuyer = Buyer & Pick<Draft, 'placeOfSupply'>;

export type ChosenBuyer = TypedBuyer & Pick<Draft, 'customerId'>;

/** A known customer as a bill's buyer. What was `typed` wins, unless it is left over from the buyer `before`. */
export function buyerFor(customer: Customer, before: ChosenBuyer, typed?: TypedBuyer): TypedBuyer {
  const replacing =
    (before.customerId !== null && before.customerId !== customer.id) || namesAnother(before, customer);
  const fresh = (field: keyof Buyer) => (replacing && typed?.[field] === before[field] ? '' : typed?.[field]);
  const customerGstin = fresh('customerGstin') || customer.gstin;
  const place = typed ? typed.placeOfSupply : before.placeOfSupply;
  const chosen = place === stateOfGstin(before.customerGstin) ? null : place;
  const theirs = stateOfGstin(customerGstin);
  const withNewGstin = typed ? (chosen ?? theirs) : (theirs ?? chosen);
  return {
    customerName: customer.name,
    customerPhone: fresh('customerPhone') || customer.phone,
    customerGstin,
    customerAddress: fresh('customerAddress') || customer.address,
    placeOfSupply: customerGstin === before.customerGstin ? place : withNewGstin,
  };
}

/** Where to send a bill that is on this customer's account. If it was moved there, its print names someone else. */
export function phoneFor(buyer: Buyer, customer: Customer): string {
  return namesAnother(buyer, customer) ? customer.phone : buyer.customerPhone || customer.phone;
}

const namesAnother = ({ customerName }: Buyer, { name }: Customer) =>
  customerName !== '' && nameKey(customerName) !== nameKey(name);

/** A name without the case, spaces and punctuation that differ each time it is typed. */
export function nameKey(name: string): string {
  return searchKey(name).replace(/[\s.,'’-]/g, '') || name;
}

type Named = Pick<CustomerDetails, 'name' | 'phone'>;

/** The same name, and no phone number that says otherwise. */
export function isSamePerson(one: Named, other: Named): boolean {
  return (
    nameKey(one.name) === nameKey(other.name) && (!one.phone || !other.phone || one.phone === other.phone)
  );
}

const MAX_SLIPS = 2;
const SHORTEST_FIRST_NAME = 4;

/** Anita and Aneeta are one name in English letters. */
const bySound = (key: string) => key.replaceAll('ee', 'i').replaceAll('oo', 'u').replaceAll('aa', 'a');

/** Whether one name key may be the other, mistyped or cut short. Room 101 is not Room 102, so digits must agree. */
export function mayBeTypo(typed: string, known: string): boolean {
  if (typed.replace(/\D/g, '') !== known.replace(/\D/g, '')) return false;
  const [short = '', long = ''] = [typed, known].map(bySound).sort((a, b) => a.length - b.length);
  if (short.length >= SHORTEST_FIRST_NAME && long.startsWith(short)) return true;
  const swapped = short.length === long.length && [...short].sort().join() === [...long].sort().join();
  return distance(short, long) <= (short.length < 3 ? 0 : short.length > 6 || swapped ? MAX_SLIPS : 1);
}
