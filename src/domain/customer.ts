import { distance } from 'fastest-levenshtein';
import type { Day } from './dates';
import { searchKey } from './text';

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
  companyId: string;
  /** What they owe. Negative for an advance. */
  balance: number;
  dueSince: Day | null;
}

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

export const MAX_SLIPS = 2;

/** Whether one name key may be the other, mistyped. Room 101 is not Room 102, so digits must agree. */
export function mayBeTypo(one: string, other: string): boolean {
  if (one.replace(/\D/g, '') !== other.replace(/\D/g, '')) return false;
  const shorter = Math.min(one.length, other.length);
  const swapped = one.length === other.length && [...one].sort().join() === [...other].sort().join();
  return distance(one, other) <= (shorter < 3 ? 0 : shorter > 6 || swapped ? MAX_SLIPS : 1);
}
