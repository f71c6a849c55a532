// Single values, written as the GST portal and its offline tool want them.
import { ONE_UNIT } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';
import { searchKey } from '@/domain/base/text';
import type { GstReturn } from '@/domain/gst/gst-return';
import { STATES, type StateCode } from '@/domain/gst/states';
import type { KindRules } from '@/domain/sales/kinds';
import { romanise } from '@/domain/search/romanise';

/** A bill or a credit note that a return lists individually. */
export type Document = GstReturn['b2b'][number];

const LONGEST = { description: 30, receiverName: 99 };
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const inEnglishLetters = (word: string) =>
  romanise(searchKey(word))
    .replaceAll('aa', 'a')
    .replace(/^./, (first) => first.toUpperCase());

/** The offline tool drops a whole row for one character outside this set, and the portal refuses a space at an end. */
function plainText(text: string, longest: number): string {
  return text
    .replace(/[\u0900-\u0d7f][\u0900-\u0d7f\u200c\u200d]*/g, inEnglishLetters)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’`]/g, "'")
    .replace(/[‐-―]/g, '-')
    .replace(/\u2044/g, '/')
    .replace(/[^\w&'\-./,()?@!#%$~*;+=]+/g, ' ')
    .replace(/^[^a-z\d(]+/i, '')
    .slice(0, longest)
    .trimEnd();
}

/** A name of which nothing can be written, such as one in Urdu, gives way to the code. */
export function description({ name, hsn }: { name: string; hsn: string }): string {
  const plain = plainText(name, LONGEST.description);
  return /[a-z]/i.test(plain) ? plain : `HSN ${hsn}`;
}

/** It may be blank: the portal knows the buyer by their GSTIN. */
export const receiverName = (name: string) => plainText(name, LONGEST.receiverName);

/** The portal refuses a file with a third decimal. */
export const quantity = (qtyMilli: number) => Math.round((qtyMilli * 100) / ONE_UNIT) / 100;

export const percent = (basisPoints: number) => basisPoints / 100;

/** MMYYYY, of the period's last month. */
export const returnMonth = ({ period: { to } }: Pick<GstReturn, 'period'>) => to.slice(5, 7) + to.slice(0, 4);

/** 06-Jan-27 */
export const csvDate = (day: Day) =>
  `${day.slice(8)}-${MONTHS[Number(day.slice(5, 7)) - 1]}-${day.slice(2, 4)}`;
export const csvPlace = (code: StateCode | null) => code && `${code}-${STATES[code]}`;

/**
 * The portal's number and the offline tool's name for each nature of document. Of its four kinds of challan, this is
 * the one for goods that are billed later.
 */
export const NATURES: Record<NonNullable<KindRules['issuedAs']>, { number: number; name: string }> = {
  invoice: { number: 1, name: 'Invoices for outward supply' },
  creditNote: { number: 5, name: 'Credit Note' },
  challan: { number: 10, name: 'Delivery Challan for supply on approval' },
};

export const supplyType = ({ sez }: Document) =>
  sez ? { code: 'SEWP', name: 'SEZ supplies with payment' } : { code: 'R', name: 'Regular B2B' };
