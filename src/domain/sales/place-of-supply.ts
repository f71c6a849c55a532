import type { Seller } from '@/domain/business/business';
import { stateOfGstin } from '@/domain/gst/gstin';
import type { StateCode } from '@/domain/gst/states';
import type { Draft } from './bill';

type Supply = Pick<Draft, 'placeOfSupply' | 'customerGstin'>;
type Supplier = Pick<Seller, 'gstin' | 'stateCode'>;

/** The state that the owner chose, or else that of the buyer's GSTIN, or else the seller's. Null without GST. */
export function placeOfSupplyOf(
  { placeOfSupply, customerGstin }: Supply,
  seller: Supplier,
): StateCode | null {
  return seller.gstin ? (placeOfSupply ?? stateOfGstin(customerGstin) ?? seller.stateCode) : null;
}

/** What a draft stores of a place of supply: null when it follows from the buyer, so that it goes on following. */
export function chosenPlace({ placeOfSupply, customerGstin }: Supply, seller: Supplier): StateCode | null {
  return placeOfSupply === (stateOfGstin(customerGstin) ?? seller.stateCode) ? null : placeOfSupply;
}
