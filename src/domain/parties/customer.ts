import { distance } from 'fastest-levenshtein';
import type { Day } from '@/domain/base/dates';
import { searchKey } from '@/domain/base/text';
import { NO_BUYER, type Buyer, type Draft } from '@/domain/sales/bill';
import type { Role } from './role';

/** What each new bill of theirs starts with. */
export type CustomerTerms = Pick<Draft, 'creditDays' | 'sez'>;

export interface CustomerDetails extends CustomerTerms {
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
  role: Role;
  /** What a customer owes, or a supplier is owed. Negative for an advance. */
  balance: number;
  dueSince: Day | null;
}

export const BLANK_CUSTOMER: CustomerDetails = {
  name: '',
  phone: '',
  gstin: '',
  address: '',
  opening: 0,
  creditDays: null,
  sez: false,
};

export function withBlanksFilled(
  known: Customer,
  more: Pick<Customer, ContactDetail> & CustomerTerms,
): Customer {
  return {
    ...known,
    phone: known.phone || more.phone,
    gstin: known.gstin || more.gstin,
    address: known.address || more.address,
    creditDays: known.creditDays ?? more.creditDays,
    sez: known.gstin ? known.sez : more.sez,
  };
}

export type TypedBuyer = Buyer & Pick<Draft, 'placeOfSupply' | 'sez'>;

export const NOBODY: TypedBuyer = { ...NO_BUYER, placeOfSupply: null, sez: false };

export type ChosenBuyer = TypedBuyer & Pick<Draft, 'customerId' | 'remember'>;

/**
 * A known customer as a bill's buyer. What was `typed` wins, unless it is left over from a different buyer `before`.
 * Each `placeOfSupply` is a state that the owner chose, or null.
 */
export function buyerFor(customer: Customer, before: ChosenBuyer, typed?: TypedBuyer): TypedBuyer {
  const replacing =
    (before.customerId !== null && before.customerId !== customer.id) || namesAnother(before, customer);
  const fresh = typed && (replacing ? withoutLeftovers(typed, before) : typed);
  const customerGstin = fresh?.customerGstin || customer.gstin;
  const place = fresh ? fresh.placeOfSupply : replacing ? null : before.placeOfSupply;
  // A state that was chosen before their GSTIN was known gives way to it.
  const newGstin = customerGstin !== (fresh ?? before).customerGstin && customerGstin !== '';
  return {
    customerName: customer.name,
    customerPhone: fresh?.customerPhone || customer.phone,
    customerGstin,
    customerAddress: fresh?.customerAddress || customer.address,
    placeOfSupply: newGstin && place === before.placeOfSupply ? null : place,
    sez: fresh?.sez || (customerGstin === customer.gstin && customer.sez),
  };
}

/** What was typed for someone else, less the details that still stand in the form from the buyer `before`. */
export function withoutLeftovers(typed: TypedBuyer, before: TypedBuyer): TypedBuyer {
  const fresh = (field: keyof Buyer) => (typed[field] === before[field] ? '' : typed[field]);
  return {
    customerName: typed.customerName,
    customerPhone: fresh('customerPhone'),
    customerGstin: fresh('customerGstin'),
    customerAddress: fresh('customerAddress'),
    placeOfSupply: typed.placeOfSupply === before.placeOfSupply ? null : typed.placeOfSupply,
    sez: typed.sez && fresh('customerGstin') !== '',
  };
}

/**
 * Where to send a bill that is on this customer's account. The printed number may be out of date or someone else's,
 * so it serves only on a bill that names nobody, for a customer who has none.
 */
export function phoneFor(buyer: Buyer, customer: Customer): string {
  return customer.phone || (buyer.customerName ? '' : buyer.customerPhone);
}

export const CONTACT_DETAILS = ['phone', 'gstin', 'address'] as const;
export type ContactDetail = (typeof CONTACT_DETAILS)[number];

/** The details of which a merge can keep only one. */
export function mergeConflicts(one: CustomerDetails, other: CustomerDetails): ContactDetail[] {
  return CONTACT_DETAILS.filter((field) => one[field] && other[field] && one[field] !== other[field]);
}

const namesAnother = ({ customerName }: Buyer, { name }: Customer) =>
  customerName !== '' && nameKey(customerName) !== nameKey(name);

/** A name without the case, spaces and punctuation that differ each time it is typed. */
export function nameKey(name: string): string {
  return searchKey(name).replace(/[\s.,'’-]/g, '') || name;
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
