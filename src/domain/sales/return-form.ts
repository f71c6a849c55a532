// What is typed on Return items: a box for each line of the bill, which holds a quantity or rupees.
import { z } from 'zod';
import { ONE_UNIT } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import { dayField, linesField, refuse } from '@/domain/base/fields';
import { formatForTyping, formatQuantity } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { parseAmount } from '@/domain/base/typed-numbers';
import { parseMeasure } from '@/domain/products/measure';
import type { Bill, BillLine } from './bill';
import { checkCredit, NO_CREDIT, remainderOf, type Credit, type Credited } from './credit-note';

export const isBlankCredit = (text: string): boolean => /^[\s0.]*$/.test(text);

function parseCredit(text: string, byAmount: boolean, line: BillLine): Credit {
  if (isBlankCredit(text)) return NO_CREDIT;
  if (byAmount) return { qtyMilli: 0, paise: parseAmount(text) };
  const { qtyMilli, worthPaise } = parseMeasure(text, { ...line, extraGstBp: 0 });
  // "₹20" in a quantity box could mean goods of that worth or a price cut, so it is refused.
  if (worthPaise !== null) throw new AppError('quantityInvalid');
  return { qtyMilli, paise: 0 };
}

function readCredit(text: string, byAmount: boolean, line: BillLine, soFar?: Credit[]): Credit | AppError {
  return attempt(() => {
    const credit = parseCredit(text, byAmount, line);
    checkCredit(credit, remainderOf(line, soFar));
    return credit;
  });
}

export function returnForm(bill: Bill, soFar: Credited) {
  return z
    .object({
      byAmount: z.boolean(),
      lines: z.array(z.object({ typed: z.string() })),
      notes: linesField(MAX_LENGTH.notes),
      date: dayField,
    })
    .transform(({ byAmount, lines, notes, date }, context) => {
      const credits = bill.lines.map((line, position) => {
        const credit = readCredit(lines[position]?.typed ?? '', byAmount, line, soFar[position]);
        if (!(credit instanceof AppError)) return credit;
        refuse(context, `lines.${position}.typed`, credit.code, credit.params);
        return NO_CREDIT;
      });
      return { credits, notes, date };
    });
}

export type ReturnForm = z.input<ReturnType<typeof returnForm>>;

/** What a typed quantity is worth, as text for the amount box. Blank if it is refused, or worth nothing. */
export function amountForQuantity(text: string, line: BillLine, soFar: Credit[] = []): string {
  const credit = readCredit(text, false, line, soFar);
  if (credit instanceof AppError || credit.qtyMilli === 0) return '';
  const paise = remainderOf(line, soFar).paise - remainderOf(line, [...soFar, credit]).paise;
  return paise > 0 ? formatForTyping(paise) : '';
}

/**
 * The quantity box after + or −. The step is one unit, or a quarter where a loose quantity has no room for a whole
 * one. Text that cannot be read is left as it is.
 */
export function stepQuantity(text: string, direction: 1 | -1, line: BillLine, mostMilli: number): string {
  const typed = attempt(() => parseCredit(text, false, line));
  if (typed instanceof AppError) return text;
  const byUnit = typed.qtyMilli + direction * ONE_UNIT;
  const isCramped = typed.qtyMilli % ONE_UNIT !== 0 && (byUnit < 0 || byUnit > mostMilli);
  const qtyMilli = Math.min(isCramped ? typed.qtyMilli + (direction * ONE_UNIT) / 4 : byUnit, mostMilli);
  return qtyMilli > 0 ? formatQuantity(qtyMilli) : '';
}
