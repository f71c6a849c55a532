import type { StateCode } from '@/domain/gst/states';
import type { Scheme } from '@/domain/gst/tax';
import type { UpiAccount } from '@/domain/money/upi';
import { NO_BANK_ACCOUNT, type BankAccount } from './bank-account';
import { lookOf, type Look } from './look';

/** A business's details as a bill prints them. Each bill keeps them as they were when it was saved. */
export interface Seller {
  name: string;
  address: string;
  phone: string;
  gstin: string;
  stateCode: StateCode | null;
  scheme: Scheme;
  footer: string;
  /** Its standing terms of sale. */
  terms: string;
  logoImageId: string | null;
  signatureImageId: string | null;
}

/** A seller's pictures, as PNG data URIs. */
export interface Artwork {
  logo: string | null;
  signature: string | null;
}

export const NO_ARTWORK: Artwork = { logo: null, signature: null };

/** Everything about a business that the owner can edit. */
export interface BusinessSettings extends Seller, UpiAccount, BankAccount {
  billPrefix: string;
  restartEachApril: boolean;
  gstInclusiveDefault: boolean;
  roundToRupee: boolean;
  amountInQr: boolean;
  /** A language tag, or null for the app's language. */
  billLanguage: string | null;
}

export interface Business extends BusinessSettings, Look {
  id: string;
  archived: boolean;
  /** How many tables it serves. Most have none. */
  tables: number;
  /** Whether stock and purchases are shown. What was recorded stays right while they are not. */
  keepsStock: boolean;
  /** The version of the seller details that new bills print. It goes up whenever they are edited. */
  sellerVersion: number;
}

/**
 * The details that even saved bills take from the business as it is today: where to pay, so that money reaches
 * the current account.
 */
export interface Payee extends UpiAccount, BankAccount {
  name: string;
  amountInQr: boolean;
  /** A PNG data URI. Null when there is none, or when it cannot be read. */
  qrImage: string | null;
  /** There is a picture, but it cannot be read. */
  qrLost: boolean;
}

export const NO_PAYEE: Payee = {
  ...NO_BANK_ACCOUNT,
  name: '',
  upiId: '',
  merchantCode: '',
  amountInQr: false,
  qrImage: null,
  qrLost: false,
};

export function sellerOf(seller: Seller): Seller {
  const { name, address, phone, gstin, stateCode, scheme, footer, terms, logoImageId, signatureImageId } =
    seller;
  return { name, address, phone, gstin, stateCode, scheme, footer, terms, logoImageId, signatureImageId };
}

/** The look and the language that a document takes from its business, and keeps once it is saved. */
export function appearanceOf(business: Business, appLanguage?: string): Look & { language: string | null } {
  return { ...lookOf(business), language: business.billLanguage ?? appLanguage ?? null };
}

export const chargesGst = (seller: Pick<Seller, 'scheme'>): boolean => seller.scheme === 'regular';
