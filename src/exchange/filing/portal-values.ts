// Single values, written as the GST portal and its offline tool want them.
import { ONE_UNIT } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';
import { firstCharacters } from '@/domain/base/text';
import type { GstReturn } from '@/domain/gst/gst-return';
import { STATES, type StateCode } from '@/domain/gst/states';
import type { KindRules } from '@/domain/sales/kinds';

/** A bill or a credit note that a return lists individually. */
export type Document = GstReturn['b2b'][number];

const LONGEST_DESCRIPTION = 30;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const description = (name: string) => firstCharacters(name, LONGEST_DESCRIPTION);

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
