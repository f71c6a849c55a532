// Single values, written as the GST portal and its offline tool want them.
import { ONE_UNIT } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';
import { firstCharacters } from '@/domain/base/text';
import type { GstReturn } from '@/domain/gst/gst-return';
import { STATES, type StateCode } from '@/domain/gst/states';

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
