import { z } from 'zod';
import type { Bill, BillLine } from './bill';
import { dayInIndia, financialYearOf, type Day } from './dates';
import { AppError, attempt } from './errors';
import { linesField, refuse } from './fields';
import { formatMoneyShort, formatQuantity } from './format';
import { taxOf, totalOf, type TaxParts } from './gst';
import { MAX_LENGTH } from './limits';
import { parseMeasure } from './measure';
import { roundToRupee, sumOf } from './money';
import { unpaid } from './payments';
import { parseAmount } from './typed-numbers';

/** What is credited of one line: a quantity that came back, and an amount off its price, GST included. */
export interface Credit {
  qtyMilli: number;
  paise: number;
}

export const NO_CREDIT: Credit = { qtyMilli: 0, paise: 0 };

export interface Return {
  /** Becomes the note's id, so that saving it twice makes one note. */
  id: string;
  /** One for each line of the bill. */
  credits: Credit[];
  notes: string;
}

const isNothing = ({ qtyMilli, paise }: Credit) => qtyMilli === 0 && paise === 0;

/** What earlier notes have taken of each of the bill's lines. */
export function creditedSoFar(bill: Bill, notes: Bill[]): Credit[] {
  const taken = notes.flatMap((note) => note.lines);
  return bill.lines.map((_, position) => {
    const lines = taken.filter((line) => line.returnOf === position);
    return {
      qtyMilli: sumOf(lines, (line) => line.qtyMilli),
      paise: sumOf(lines, (line) => line.worthPaise ?? 0),
    };
  });
}

/**
 * The line's figures times the share of it that is credited. A note takes the growth in these, and never
 * rounds a share of its own, so a line that is returned in parts nets to exactly zero.
 */
function creditedPart(line: BillLine, { qtyMilli, paise }: Credit): TaxParts & { discount: number } {
  const [sold, total] = [BigInt(line.qtyMilli), BigInt(totalOf(line) || 1)];
  const whole = sold * total;
  const taken = BigInt(qtyMilli) * total + BigInt(paise) * sold;
  const share = (figure: number) =>
    taken >= whole ? figure : Number((2n * BigInt(figure) * taken + whole) / (2n * whole));

  const tax = { cgst: share(line.cgst), sgst: share(line.sgst), igst: share(line.igst) };
  const value = line.inclusive ? totalOf(line) : line.taxable;
  return {
    ...tax,
    taxable: share(value) - (line.inclusive ? taxOf(tax) : 0),
    discount: share(line.gross - value),
  };
}

/** The most that can still be credited, as a quantity or as an amount. */
export function remainderOf(line: BillLine, soFar: Credit): Credit {
  return {
    qtyMilli: line.qtyMilli - soFar.qtyMilli,
    paise: totalOf(line) - totalOf(creditedPart(line, soFar)),
  };
}

function checkCredit({ qtyMilli, paise }: Credit, left: Credit): void {
  if (
    ![qtyMilli, paise].every((figure) => Number.isSafeInteger(figure) && figure >= 0) ||
    (qtyMilli && paise)
  )
    throw new AppError('quantityInvalid');
  if (qtyMilli > left.qtyMilli)
    throw new AppError('returnTooLarge', { params: { most: formatQuantity(left.qtyMilli) } });
  if (paise > left.paise)
    throw new AppError('returnTooLarge', { params: { most: formatMoneyShort(left.paise) } });
}

/** Section 34: after 30 November following the sale's financial year, a note no longer lowers the tax. */
export function isTooLateForTax(sale: Day, today: Day): boolean {
  return today > `${financialYearOf(sale) + 1}-11-30`;
}

/** The credit note with its figures. `soFar` is what the bill's live notes have taken. */
export function priceReturn(bill: Bill, soFar: Credit[], { id, credits, notes }: Return, now: number): Bill {
  if (bill.kind !== 'bill' || bill.status !== 'final') throw new AppError('billCancelled');
  const date = dayInIndia(now);
  const late = isTooLateForTax(bill.date, date);
  const lines: BillLine[] = [];
  let [discountTotal, exactSoFar] = [0, 0];

  for (const [position, line] of bill.lines.entries()) {
    const [earlier = NO_CREDIT, credit = NO_CREDIT] = [soFar[position], credits[position]];
    checkCredit(credit, remainderOf(line, earlier));
    const before = creditedPart(line, earlier);
    const after = creditedPart(line, {
      qtyMilli: earlier.qtyMilli + credit.qtyMilli,
      paise: earlier.paise + credit.paise,
    });
    exactSoFar += totalOf(after);
    if (isNothing(credit)) continue;

    const grown = (figure: keyof typeof after) => after[figure] - before[figure];
    const taxed = {
      taxable: grown('taxable'),
      cgst: grown('cgst'),
      sgst: grown('sgst'),
      igst: grown('igst'),
    };
    const parts = late ? { taxable: totalOf(taxed), cgst: 0, sgst: 0, igst: 0 } : taxed;
    // An amount has no quantity for a discount to come off.
    const discount = credit.paise ? 0 : grown('discount');
    const inclusive = line.inclusive || credit.paise > 0;
    discountTotal += discount;
    lines.push({
      ...line,
      ...parts,
      returnOf: position,
      qtyMilli: credit.qtyMilli,
      worthPaise: credit.paise || null,
      discountBp: credit.paise ? 0 : line.discountBp,
      gstBp: late ? null : line.gstBp,
      inclusive,
      gross: (inclusive ? totalOf(parts) : parts.taxable) + discount,
    });
  }
  if (lines.length === 0) throw new AppError('nothingReturned');

  const sum = (figure: keyof TaxParts | 'gross') => sumOf(lines, (line) => line[figure]);
  const grandTotal = (bill.rounded ? roundToRupee(exactSoFar) : exactSoFar) - bill.credited;
  return {
    ...bill,
    ...unpaid(0),
    id,
    kind: 'creditNote',
    parentId: bill.id,
    against: { number: bill.number ?? '', date: bill.date },
    status: 'draft',
    number: null,
    date,
    issuedAt: now,
    revision: 0,
    discount: { type: 'none' },
    notes,
    lines,
    subtotal: sum('gross'),
    discountTotal,
    taxableTotal: sum('taxable'),
    cgst: sum('cgst'),
    sgst: sum('sgst'),
    igst: sum('igst'),
    roundOff: grandTotal - sumOf(lines, totalOf),
    grandTotal,
  };
}

function parseCredit(text: string, byAmount: boolean, line: BillLine): Credit {
  if (/^[\s0.]*$/.test(text)) return NO_CREDIT;
  if (byAmount) return { qtyMilli: 0, paise: parseAmount(text) };
  const { qtyMilli, worthPaise } = parseMeasure(text, { ...line, extraGstBp: 0 });
  return worthPaise === null ? { qtyMilli, paise: 0 } : { qtyMilli: 0, paise: worthPaise };
}

/** A box for each line of the bill, which holds a quantity or, `byAmount`, rupees. */
export function returnForm(bill: Bill, soFar: Credit[]) {
  return z
    .object({
      byAmount: z.boolean(),
      lines: z.array(z.object({ typed: z.string() })),
      notes: linesField(MAX_LENGTH.notes),
    })
    .transform(({ byAmount, lines, notes }, context) => {
      const credits = bill.lines.map((line, position) => {
        const credit = attempt(() => {
          const typed = parseCredit(lines[position]?.typed ?? '', byAmount, line);
          checkCredit(typed, remainderOf(line, soFar[position] ?? NO_CREDIT));
          return typed;
        });
        if (!(credit instanceof AppError)) return credit;
        refuse(context, `lines.${position}.typed`, credit.code, credit.params);
        return NO_CREDIT;
      });
      return { credits, notes };
    });
}

export type ReturnForm = z.input<ReturnType<typeof returnForm>>;
