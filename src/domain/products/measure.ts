// A quantity of something sold loose, typed as "250 g", "1½" or "₹20 worth".
import { HUNDRED_PERCENT, ONE_UNIT, scale } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import { formatForTyping, formatQuantity } from '@/domain/base/format';
import { searchKey } from '@/domain/base/text';
import { checkQuantity, parseAmount, parseQuantity, RUPEES } from '@/domain/base/typed-numbers';
import { sizeOf, unitKey } from './units';

export interface Measure {
  qtyMilli: number;
  /** The exact amount to bill, GST included. The quantity is then only shown. */
  worthPaise: number | null;
}

/** The item being weighed or measured. `extraGstBp` is the GST that comes on top of its rate. */
export interface MeasuredItem {
  unit: string;
  ratePaise: number;
  extraGstBp: number;
}

const MAX_TYPED_LENGTH = 40;
const MONEY_WORDS = new RegExp(`^(?:${RUPEES})|(?: ?(?:${RUPEES}|/-|worth|k[aie]|का|की|के))+$`, 'g');
const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;

export function parseMeasure(typed: string, item: MeasuredItem): Measure {
  if (typed.length > MAX_TYPED_LENGTH) throw new AppError('quantityInvalid');
  // The space keeps 1½ from becoming 11/2.
  const text = searchKey(typed.replace(/[¼-¾⅛-⅞]/g, ' $&')).replace(/⁄/g, '/');
  const amount = text.replace(MONEY_WORDS, '');
  if (amount !== text) return worthOf(parseAmount(amount), item);

  // "1 kg 250 g" has two parts.
  const parts = [...text.matchAll(/([\d.,/][\d.,/ ]*)([\p{L}\p{M}][\p{L}\p{M}. ]*|$)/gu)];
  if (parts.map(([whole]) => whole).join('') !== text) throw new AppError('quantityInvalid');
  let qtyMilli = 0;
  for (const [, figure = '', unit = ''] of parts) {
    if (!unit && parts.length > 1) throw new AppError('quantityInvalid');
    qtyMilli += convertUnit(parseFigure(figure.trim()), unit, item.unit);
  }
  return { qtyMilli: checkQuantity(qtyMilli), worthPaise: null };
}

/** The first figure of what was typed, without its unit: "1½" of "1½ kg". */
export const figureIn = (typed: string): string =>
  /[\d०-९.,¼-¾⅛-⅞][\d०-९.,¼-¾⅛-⅞/ ]*/.exec(typed.replace(/rs\.|रु\.|\/-/gi, ''))?.[0].trim() ?? '';

function parseFigure(text: string): number {
  const [, whole = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  if (!numerator) return / /.test(text) ? checkQuantity(null) : parseQuantity(text);
  // "11/2" is more likely 1½ without its space than five and a half.
  if (Number(numerator) >= Number(denominator)) throw new AppError('quantityInvalid');
  return checkQuantity(Number(whole) * ONE_UNIT + (Number(numerator) * ONE_UNIT) / Number(denominator));
}

export function convertUnit(qtyMilli: number, typedUnit: string, itemUnit: string): number {
  if (!typedUnit || unitKey(typedUnit) === unitKey(itemUnit)) return qtyMilli;
  const [from, to] = [sizeOf(typedUnit), sizeOf(itemUnit)];
  if (!from || !to || from.small !== to.small)
    throw new AppError('unitMismatch', { params: { unit: itemUnit } });
  return (qtyMilli * from.size) / to.size;
}

export function worthOf(worthPaise: number, { ratePaise, extraGstBp }: MeasuredItem): Measure {
  if (worthPaise === 0) throw new AppError('quantityInvalid');
  if (ratePaise === 0) throw new AppError('worthNeedsPrice');
  const qtyMilli = scale(worthPaise, ONE_UNIT * HUNDRED_PERCENT, ratePaise * (HUNDRED_PERCENT + extraGstBp));
  return { qtyMilli: checkQuantity(Math.max(1, qtyMilli)), worthPaise };
}

/** Text that `parseMeasure` reads back as the same measure. */
export function formatMeasure({ qtyMilli, worthPaise }: Measure): string {
  return worthPaise === null ? formatQuantity(qtyMilli) : `₹${formatForTyping(worthPaise)}`;
}
